import { rosterOf } from '../rules/timetable';
import type { View } from '../view';
import type { Acts, Life } from '../world';

const childOf = ({ children }: Life, { studentId }) => children.find(({ id }) => id === studentId);
const comingIn = ({ server }: Life, { sessions }: View) =>
  sessions.filter(
    (it) => it.status !== 'cancelled' && Date.parse(it.startsAt) > server.clock.now(),
  );

/** A coordinator's act on any one enrolment or invitation. */
const onAny =
  (list: 'enrollments' | 'invitations', requestFor, refusals: string[]) =>
  (life: Life, view: View) => {
    const row = life.random.pick(view[list]);
    if (!row) return;
    const request = requestFor(`/${list}/${row.id}`, life);
    return { request, refusals, concerns: [childOf(life, row)] };
  };

export const ROSTER_ACTS: Acts = {
  enrol(life, { courses }) {
    const concerns = life.some(life.children);
    const startDate = life.random.pick([undefined, life.day(life.random.below(9) - 5)]);
    const body = { id: life.newId(), studentIds: concerns.map(({ id }) => id), startDate };
    return {
      request: ['POST', `/courses/${life.random.pick(courses).id}/enrollments`, body],
      refusals: ['starts_after_course'],
      concerns,
    };
  },

  'move an enrolment': onAny(
    'enrollments',
    (path: string, { random, day }: Life) => {
      const edge = random.pick(['startDate', 'endDate', 'endDate']);
      return ['PATCH', path, { [edge]: day(random.below(12) - 7) }];
    },
    ['last_day_before_first', 'starts_after_course', 'enrollments_overlap'],
  ),
  'undo an enrolment': onAny('enrollments', (path) => ['DELETE', path], ['enrollment_has_marks']),

  invite(life, view) {
    const session = life.random.pick(comingIn(life, view).filter(({ isSpecial }) => isSpecial));
    const concerns = life.some(life.children);
    const body = { studentIds: concerns.map(({ id }) => id) };
    return session && { request: ['POST', `/sessions/${session.id}/invitations`, body], concerns };
  },

  'answer an invitation'(life, { invitations }) {
    const invitation = life.random.pick(
      invitations.filter((it) => it.status !== 'expired' && childOf(life, it).guardians.size),
    );
    if (!invitation) return;
    const child = childOf(life, invitation);
    const status = life.random.pick(['accepted', 'declined']);
    return {
      by: life.random.pick([...child.guardians]),
      request: ['POST', `/invitations/${invitation.id}/response`, { status }],
      concerns: [child],
    };
  },

  'ask again': onAny('invitations', (path) => ['POST', `${path}/renewal`], ['invitations_closed']),
  'withdraw an invitation': onAny('invitations', (path) => ['DELETE', path], [
    'invitations_closed',
    'invitation_declined',
  ]),

  apologise(life, view) {
    const { random } = life;
    const session = random.pick(comingIn(life, view));
    const child = session && random.pick(rosterOf(life, view, session));
    if (!child?.guardians.size) return;
    return {
      by: random.pick([...child.guardians]),
      request: ['PUT', `/sessions/${session.id}/apologies/${child.id}`],
      refusals: ['not_expected'],
      concerns: [child],
    };
  },

  'take an apology back'(life, { registers }) {
    const session = life.random.pick(registers.filter(({ apologies }) => apologies));
    const child = session && childOf(life, { studentId: session.apologies[0] });
    if (!child?.guardians.size) return;
    return {
      by: life.random.pick([...child.guardians]),
      request: ['DELETE', `/sessions/${session.id}/apologies/${child.id}`],
      refusals: ['apologies_closed', 'not_expected'],
      concerns: [child],
    };
  },
};
