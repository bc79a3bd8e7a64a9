import type { Mark } from '@makerspace/domain/attendance/marks';
import type { HeldPage, ReviewCounts } from '@makerspace/domain/attendance/report-schemas';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { anyOf, groupBy } from '../../platform/db/bulk';
import { listSessionSummaries } from '../sessions/queries';
import { badgesOf } from '../students/queries';
import { contentOf, listHistory } from './history';

/** A page takes no further session once it has this many items. */
const PAGE_ITEMS = 25;

const WAITS = sql<boolean>`"heldReason" is not null and "decision" is null`;

/** How many items wait in each session that has any, the latest session first. */
function countBySession(
  { db }: Context,
  hubId: string,
): Promise<{ id: string; startsAt: number; count: number }[]> {
  return db
    .selectFrom('attendanceHistory')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .select((eb) => ['sessions.id', 'startsAt', eb.fn.countAll<number>().as('count')])
    .where('hubId', '=', hubId)
    .where(WAITS)
    .groupBy('sessions.id')
    .orderBy('startsAt', 'desc')
    .orderBy('sessions.id', 'desc')
    .execute();
}

const totalOf = (counts: { count: number }[]): number =>
  counts.reduce((sum, { count }) => sum + count, 0);

/** The items that wait for a coordinator, in whole sessions that come before the session `before`. */
export async function listHeld(ctx: Context, hubId: string, before?: string): Promise<HeldPage> {
  const { db } = ctx;
  const all = await countBySession(ctx, hubId);
  const edge = await db
    .selectFrom('sessions')
    .select(['id', 'startsAt'])
    .where((eb) => eb.and({ id: before ?? '', hubId }))
    .executeTakeFirst();
  const rest = all.filter(
    ({ id, startsAt }) =>
      !edge || startsAt < edge.startsAt || (startsAt === edge.startsAt && id < edge.id),
  );
  let size = 0;
  const ids = rest.filter(({ count }) => (size += count) - count < PAGE_ITEMS).map(({ id }) => id);

  const held = await listHistory(ctx, (eb) => eb('sessionId', 'in', anyOf(db, ids)).and(WAITS));
  const heldOf = groupBy(held, (item) => item.sessionId);
  const sessions = await listSessionSummaries(ctx, (eb) => eb('sessions.id', 'in', anyOf(db, ids)));
  const students = await badgesOf(
    ctx,
    held.flatMap((item) => item.studentId ?? []),
  );
  const items = sessions.reverse().map((session) => ({
    session,
    held: (heldOf.get(session.id) ?? []).map((item) => ({
      ...item,
      student: students.get(item.studentId ?? '') ?? null,
    })),
  }));
  return { items, total: totalOf(all), next: ids.length < rest.length ? ids.at(-1) : undefined };
}

/** The marks of a course that wait for a coordinator. */
export async function listWaitingMarks(
  { db }: Context,
  courseId: string,
): Promise<{ sessionId: string; studentId: string; mark: Mark | null }[]> {
  const rows = await db
    .selectFrom('attendanceHistory')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .select(['sessionId', 'subject', 'value'])
    .where('courseId', '=', courseId)
    .where('act', 'is', null)
    .where(WAITS)
    .orderBy('stamp')
    .execute();
  return rows
    .map((row) => ({ sessionId: row.sessionId, ...contentOf(row) }))
    .filter((it) => it.kind === 'mark');
}

export async function countReviews(ctx: Context, hubId: string): Promise<ReviewCounts> {
  const { db } = ctx;
  const count = db.fn.countAll<number>().as('count');
  const [held, newcomers, extraClasses] = await Promise.all([
    countBySession(ctx, hubId),
    db
      .selectFrom('newcomers')
      .innerJoin('students', 'students.id', 'studentId')
      .select(count)
      .where('hubId', '=', hubId)
      .execute(),
    db
      .selectFrom('sessions')
      .select(count)
      .where('hubId', '=', hubId)
      .where('extra', '=', 'new')
      .where('status', '!=', 'cancelled')
      .execute(),
  ]);
  return {
    held: totalOf(held),
    newcomers: totalOf(newcomers),
    extraClasses: totalOf(extraClasses),
  };
}
