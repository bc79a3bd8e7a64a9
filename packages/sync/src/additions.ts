import type { HubDetails, OfflineSession } from '@makerspace/domain/attendance/offline-schemas';
import { isEnrolledOn } from '@makerspace/domain/attendance/roster';
import type { SessionItem } from '@makerspace/domain/attendance/schemas';
import type { HubStudent } from '@makerspace/domain/students/schemas';
import { dayOf } from '@makerspace/domain/time';
import { shallow } from 'zustand/vanilla/shallow';

import { ofKind, type OutboxItem } from './kinds/index';
import type { OfflineState } from './offline-data';
import { byStart } from './offline-updates';

/** The offline copy, with the classes and children that this device has added to it. */
export interface LocalCopy extends OfflineState {
  /** By former id: the class or child that it was merged into. */
  mergedInto: Record<string, string>;
}

export interface Additions {
  /** Queued or just delivered, oldest first. */
  items: OutboxItem[];
  /** By the id of an extra class: the one that a colleague had started too. */
  sameClasses: Record<string, string>;
  userId: string;
}

/** A child of the device's hubs, by their own id or that of a record that was merged into theirs. */
export function findStudent({ hubs, mergedInto }: LocalCopy, id: string): HubStudent | undefined {
  return hubs.flatMap(({ students }) => students).find((it) => it.id === (mergedInto[id] ?? id));
}

function extraClass(item: SessionItem, hubs: HubDetails[], trainerId: string): OfflineSession[] {
  const { sessionId: id, courseId, startsAt, endsAt, clientMarkedAt } = item;
  const course = hubs.flatMap(({ courses }) => courses).find((each) => each.id === courseId);
  if (!course) return [];
  const enrolled = course.enrollments?.filter((each) => isEnrolledOn(each, dayOf(startsAt))) ?? [];
  return [
    {
      id,
      courseId,
      courseTitle: course.title,
      hubId: course.hubId,
      trainerId,
      startsAt,
      endsAt,
      status: 'scheduled',
      isSpecial: false,
      extra: 'new',
      updatedAt: clientMarkedAt,
      roster: [...new Set(enrolled.map(({ studentId }) => studentId))],
      entries: {},
    },
  ];
}

/** Lays the device's additions over the server's copy, until that has them too. */
export function withAdditions(copy: OfflineState, additions: Additions): LocalCopy {
  const { items, sameClasses, userId } = additions;
  const held = new Set(copy.sessions.map(({ id }) => id));
  const students = copy.hubs.flatMap((details) => details.students);
  const mergedInto = Object.fromEntries([
    ...Object.entries(sameClasses).filter(([, kept]) => held.has(kept)),
    ...students.flatMap(({ id, formerly = [] }) => formerly.map((it) => [it.id, id] as const)),
  ]);
  const current = (id: string): string => mergedInto[id] ?? id;
  const known = new Set(students.map(({ id }) => id));
  const newcomers = ofKind(items, 'newcomer').filter((it) => !known.has(current(it.studentId)));
  for (const { studentId } of newcomers) known.add(studentId);
  const marks = ofKind(items, 'mark');

  /** A walk-in is on the roster for as long as they have a mark. */
  function withWalkIns(session: OfflineSession): OfflineSession {
    const expected = session.roster.filter((id) => !session.walkIns?.includes(id));
    const marked = new Set(session.walkIns);
    const note = (id: string, isMarked: unknown): unknown =>
      isMarked ? marked.add(current(id)) : marked.delete(current(id));
    for (const [id, { value }] of Object.entries(copy.acknowledged[session.id] ?? {}))
      note(id, value);
    for (const item of marks)
      if (current(item.sessionId) === session.id) note(item.studentId, item.walkIn);
    const walkIns = [...marked].filter((id) => known.has(id) && !expected.includes(id));
    const isSame = shallow(walkIns, session.walkIns ?? []);
    return isSame ? session : { ...session, roster: [...expected, ...walkIns], walkIns };
  }

  const extras = ofKind(items, 'session')
    .filter(({ sessionId }) => !held.has(current(sessionId)))
    .flatMap((item) => extraClass(item, copy.hubs, userId));
  const sessions = [...copy.sessions, ...extras].sort(byStart).map(withWalkIns);

  function withNewcomers(details: HubDetails): HubDetails {
    const added = newcomers.flatMap(({ sessionId, studentId: id, publicCode, avatarKey }) => {
      const session =
        sessions.find((it) => it.id === current(sessionId)) ?? copy.visited[sessionId]?.session;
      const isHere = session?.hubId === details.hub.id;
      return isHere ? { id, publicCode, avatarKey, isNewcomer: true as const } : [];
    });
    return added.length ? { ...details, students: [...details.students, ...added] } : details;
  }

  const visited = Object.entries(copy.visited).map(
    ([id, { details, session }]) =>
      [id, { details: withNewcomers(details), session: withWalkIns(session) }] as const,
  );
  return {
    ...copy,
    hubs: newcomers.length ? copy.hubs.map(withNewcomers) : copy.hubs,
    sessions,
    visited: Object.fromEntries(visited),
    mergedInto,
  };
}

/** Whether an item adds a class or a child, or may take a walk-in off a roster again. */
export function isAddition(item: OutboxItem): boolean {
  if (item.kind === 'mark') return !!item.walkIn || (item.mark === null && !item.isDraft);
  return item.kind === 'session' || item.kind === 'newcomer';
}
