import { dayOf, instantOn, toIso } from '@makerspace/domain/time';

import { markItem, noteItem } from '../../support/hub';
import { extraClassItem, newcomerItem } from '../../support/items';
import { rosterOf } from '../rules/timetable';
import { sortedBy, type View } from '../view';
import { type Acts, type Child, type Deed, type Life, newChild } from '../world';

const anyMark = ({ random }: Life) =>
  random.pick(['present', 'present', 'present', 'late', 'absent', 'absent', 'excused']);

/** Most often one that has marks, so that they get corrected too. */
function anyMarkable({ random, day }: Life, { sessions }: View) {
  const due = sessions.filter(({ startsAt }) => dayOf(startsAt) <= day(0));
  const marked = due.filter(({ status }) => status === 'completed');
  return random.pick([...due, ...marked, ...marked]);
}

const namedIn = ({ children }: Life, sessionId: string) =>
  children.filter(({ marks }) => marks.has(sessionId));

/** Each item is a tap made now, so it stands unless it is held. */
function sending(life: Life, drafts, concerns: Child[], by = life.random.pick(life.staff())): Deed {
  const clientMarkedAt = toIso(life.server.clock.now());
  const items = drafts.map((item) => ({ ...item, id: life.newId(), clientMarkedAt }));
  return {
    by,
    concerns,
    request: ['POST', '/attendance/batch', { batchId: life.newId(), items }],
    done({ results }) {
      const sessionId = results[0].sessionId ?? items[0].sessionId;
      for (const [place, { kind, studentId: id, mark, publicCode }] of items.entries()) {
        const { status, reason } = results[place];
        if (status !== 'applied' && status !== 'held') throw new Error(`${status} ${reason}`);
        if (kind === 'newcomer') life.children.push(newChild({ id, publicCode }));
        if (kind !== 'mark') continue;
        const { marks } = life.children.find(({ names }) => names.includes(id));
        marks.set(sessionId, status === 'applied' ? mark : (marks.get(sessionId) ?? null));
      }
    },
  };
}

const startingClass = (isStaff: boolean) => (life: Life, view: View) => {
  const { random } = life;
  const by = random.pick(life.trainers.filter((it) => it.account && it.isStaff === isStaff));
  const startsAt = instantOn(life.day(-random.below(2)), '07:00');
  const start = extraClassItem(random.pick(view.courses), startsAt, { sessionId: life.newId() });
  const came = life.some(life.children);
  const session = { id: start.sessionId };
  const marks = came.map((child) => markItem(session, child, anyMark(life), { walkIn: true }));
  return by && sending(life, [start, ...marks], came, by);
};

export const REGISTER_ACTS: Acts = {
  'start an extra class': startingClass(true),
  'send a class after leaving': startingClass(false),

  'take a register'(life, view) {
    const session = anyMarkable(life, view);
    const roster = session ? rosterOf(life, view, session) : [];
    if (roster.length === 0) return;
    // A phone that is behind knows a merged child by their former id.
    const marks = roster.map(({ names }) => markItem(session, { id: names.at(-2) }, anyMark(life)));
    return sending(life, marks, roster);
  },

  'clear a mark'(life, { sessions }) {
    const child = life.random.pick(life.children.filter(({ marks }) => marks.size));
    const session = life.random.pick(sessions.filter(({ id }) => child?.marks.get(id)));
    return session && sending(life, [markItem(session, child, null)], [child]);
  },

  'mark a walk-in'(life, view) {
    const session = anyMarkable(life, view);
    const child = life.random.pick(life.children);
    return session && sending(life, [markItem(session, child, 'late', { walkIn: true })], [child]);
  },

  async 'add a newcomer'(life, view) {
    const session = anyMarkable(life, view);
    if (!session || life.children.length > 6) return;
    const by = life.random.pick(life.staff());
    const [code] = (await by.account.ok('POST', '/spare-student-ids')).items;
    const newcomer = { ...newcomerItem(session, code), studentId: life.newId() };
    const mark = markItem(session, { id: newcomer.studentId }, 'present', { walkIn: true });
    return sending(life, [newcomer, mark], [], by);
  },

  'set homework'(life, view) {
    const session = anyMarkable(life, view);
    if (!session) return;
    const note = noteItem(session, 'homework', `Page ${life.random.below(99)}`);
    return sending(life, [note], [...rosterOf(life, view, session), ...namedIn(life, session.id)]);
  },

  async 'decide a held item'(life) {
    const path = `/hubs/${life.hubId}/held-marks`;
    const { items } = await life.coordinator.account.ok('GET', path);
    const item = life.random.pick(
      sortedBy(
        'id',
        items.flatMap(({ held }) => held),
      ),
    );
    if (!item) return;
    const decision = life.random.pick(['accepted', 'accepted', 'declined']);
    const concerns = life.children.filter(({ id }) => id === item.studentId);
    return {
      request: ['POST', `${path}/decision`, { itemIds: [item.id], decision }],
      concerns,
      done: () => decision === 'accepted' && concerns[0]?.marks.set(item.sessionId, item.mark),
    };
  },

  'count an extra class'(life, view) {
    const session = life.random.pick(view.sessions.filter(({ extra }) => extra));
    return (
      session && {
        request: ['PUT', `/sessions/${session.id}/counted`, { counted: life.random.chance(75) }],
        refusals: session.extra === 'held' ? ['not_found'] : [],
        concerns: rosterOf(life, view, session),
      }
    );
  },
};
