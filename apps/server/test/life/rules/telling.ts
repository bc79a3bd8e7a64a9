import { addDays, dayOf } from '@makerspace/domain/time';
import { expect } from 'vitest';

import type { Person } from '../person';
import type { View } from '../view';
import type { Child, Life } from '../world';
import { invitationOf, rosterOf } from './timetable';

/** By the end of its path: the events on which the app reads a reply again. */
const TIMETABLE = ['courses', 'feedback', 'invitations', 'registers', 'rosters', 'sessions'];
const REFRESHED_BY = {
  notifications: ['notification', 'inbox'],
  calendar: TIMETABLE,
  family: [...TIMETABLE, 'hub', 'students'],
  consents: ['consents', 'guardians', 'hub', 'students', 'rosters', 'courses'],
  certificates: ['certificates'],
  projects: ['projects', 'consents', 'guardians', 'students'],
};

/** A view with a copy of what the test then knew. */
export function momentOf(life: Life, view: View) {
  return {
    view,
    staff: life.staff(),
    groups: life.projects.map(({ makers }) => makers.map(({ id }) => id)),
    children: life.children.map((child) => ({
      ...child,
      guardians: new Set(child.guardians),
      marks: new Map(child.marks),
    })),
  };
}

type Moment = ReturnType<typeof momentOf>;

/**
 * A reply without what is no news to a family: that a classmate's mark has updated and completed a
 * session, and whether a private project's other families would allow a page.
 */
const gist = (reply: unknown) =>
  JSON.stringify(reply, (key, value) => {
    if (key === 'updatedAt') return undefined;
    if (value?.isPublic === false) return { ...value, othersAgreed: undefined };
    return key === 'status' && ['changed', 'completed'].includes(value) ? 'scheduled' : value;
  });

const twinOf = ({ id }, others) => others.find((other) => other.id === id);

/** The children with a part, at one moment, in a session or a course that differs at the other. */
function touchedAt(moment: Moment, other: Moment) {
  const { view, children } = moment;
  const header = (course) => gist({ ...course, sessions: undefined, enrollments: undefined });
  const courses = view.courses.filter(
    (it) => header(it) !== header(twinOf(it, other.view.courses)),
  );
  const sessions = view.sessions.filter((it) => gist(it) !== gist(twinOf(it, other.view.sessions)));
  const isIn = (child: Child, session) =>
    rosterOf(moment, view, session).includes(child) || invitationOf(view, child, session);
  const wasEverIn = (child: Child, course) =>
    course.enrollments.some(({ studentId }) => studentId === child.id) ||
    course.sessions.some((it) => isIn(child, it) || child.marks.has(it.id));
  return children.filter(
    (child) => sessions.some((it) => isIn(child, it)) || courses.some((it) => wasEverIn(child, it)),
  );
}

function guardiansConcerned(before: Moment, after: Moment, named: Child[]) {
  const groups = [...before.groups, ...after.groups];
  const ids = [
    ...[...named, ...touchedAt(before, after), ...touchedAt(after, before)].map(({ id }) => id),
    ...groups.filter((group) => named.some(({ id }) => group.includes(id))).flat(),
  ];
  const children = [...before.children, ...after.children].filter(({ id }) => ids.includes(id));
  return children.flatMap(({ guardians }) => [...guardians]);
}

function newsFor(person: Person, before: Moment, after: Moment) {
  const inbox = ({ view }: Moment) => view.repliesOf(person)['/notifications']?.items ?? [];
  const newest = inbox(before)[0]?.id ?? '';
  return inbox(after).filter(({ id }) => id > newest);
}

export function checkSockets(
  before: Moment,
  after: Moment,
  named: Child[],
  heard: Map<Person, string[]>,
) {
  const concerned = [...before.staff, ...after.staff, ...guardiansConcerned(before, after, named)];
  for (const [person, events] of heard) {
    if (!concerned.includes(person)) expect(events, `what the ${person.name} heard`).toEqual([]);
    if (events.includes('access_changed') || events.includes('signed_out')) continue;
    for (const [path, held] of Object.entries(before.view.repliesOf(person))) {
      if (REFRESHED_BY[path.split('/').at(-1)].some((kind) => events.includes(kind))) continue;
      const fresh = after.view.repliesOf(person)[path] ?? null;
      const message = `${path}, of which the ${person.name} heard nothing`;
      expect(JSON.parse(gist(fresh)), message).toEqual(JSON.parse(gist(held)));
    }
  }
}

/** The children of a session that was moved, cancelled or reinstated. */
function rescheduled(before: Moment, after: Moment) {
  return before.view.sessions.flatMap((was) => {
    const now = twinOf(was, after.view.sessions);
    const when = (it) => it.status !== 'cancelled' && it.startsAt + it.endsAt;
    if (!now || was.extra === 'held' || when(was) === when(now)) return [];
    return [...rosterOf(before, before.view, was), ...rosterOf(after, after.view, now)];
  });
}

const isMissed = (child: Child | undefined, session) =>
  child?.marks.get(session?.id) === 'absent' && session.status !== 'cancelled';

/** Not by a merge, since the other record's guardians were told at the time. */
function newlyAbsent(today: string, before: Moment, after: Moment) {
  const recent = after.view.sessions.filter(({ startsAt }) => dayOf(startsAt) > addDays(today, -7));
  return after.children.filter((child) => {
    const records = before.children.filter(({ id }) => child.names.includes(id));
    const wasKnown = (it) => records.some((was) => isMissed(was, twinOf(it, before.view.sessions)));
    return recent.some((it) => isMissed(child, it) && !wasKnown(it));
  });
}

export function checkNotifications({ people, day }: Life, before: Moment, after: Moment) {
  const owed = [...rescheduled(before, after), ...newlyAbsent(day(0), before, after)];
  for (const person of people) {
    const counts = owed.some(({ guardians }) => guardians.has(person)) ? [1] : [0, 1];
    const message = `the ${person.name}'s new notifications`;
    expect(counts, message).toContain(newsFor(person, before, after).length);

    const inbox = after.view.repliesOf(person)['/notifications']?.items ?? [];
    const untrue = inbox
      .filter(({ kind }) => kind === 'absence')
      .filter(
        ({ studentId: id }) =>
          ![...twinOf({ id }, after.children).marks.values()].includes('absent'),
      );
    expect(untrue, 'notices of an absence that does not stand').toEqual([]);
  }
}
