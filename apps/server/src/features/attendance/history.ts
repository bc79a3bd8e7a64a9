import { MARKS } from '@makerspace/domain/attendance/marks';
import type { HistoryEntry } from '@makerspace/domain/attendance/schemas';
import { toIso } from '@makerspace/domain/time';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';

import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/db/tables';
import type { StudentRow } from '../../platform/db/tables/people';
import { isNoteField } from './registers';

export type HistoryFilter = (
  eb: ExpressionBuilder<Tables, 'attendanceHistory'>,
) => Expression<SqlBool>;

/** Stored items in the order of their arrival, each with the value that stands now. */
export async function listHistory(
  { db }: Context,
  filter: HistoryFilter,
): Promise<(HistoryEntry & { current: string | null })[]> {
  const rows = await db
    .selectFrom(db.selectFrom('attendanceHistory').selectAll().where(filter).as('item'))
    .innerJoin('users', 'users.id', 'item.markedBy')
    .leftJoin('registerEntries as entry', (join) =>
      join
        .onRef('entry.sessionId', '=', 'item.sessionId')
        .onRef('entry.subject', '=', 'item.subject'),
    )
    .selectAll('item')
    .select(['users.phone', 'entry.value as current'])
    .orderBy('item.syncedAt')
    .orderBy('item.stamp')
    .execute();
  return rows.map(({ subject, value, ...row }) => ({
    id: row.id,
    sessionId: row.sessionId,
    ...(isNoteField(subject)
      ? { kind: 'note', field: subject, text: value ?? '' }
      : { kind: 'mark', studentId: subject, mark: MARKS.find((mark) => mark === value) ?? null }),
    fill: Boolean(row.fill),
    doubtful: Boolean(row.doubtful),
    status: row.heldReason ? 'held' : row.stands ? 'applied' : 'superseded',
    reason: row.heldReason,
    decision: row.heldReason && row.decision,
    markedBy: row.markedBy,
    markedByPhone: row.phone,
    clientMarkedAt: toIso(row.stamp),
    syncedAt: toIso(row.syncedAt),
    current: row.current,
  }));
}

/** Everything ever stored about one child. The table is indexed by session, not by child. */
export function aboutStudent(student: Pick<StudentRow, 'id' | 'hubId'>): HistoryFilter {
  return (eb) =>
    eb('subject', '=', student.id).and(
      'sessionId',
      'in',
      eb.selectFrom('sessions').select('sessions.id').where('hubId', '=', student.hubId),
    );
}

/** The table does not cascade from `students`. Call it inside `writeInHub`. */
export async function eraseAttendance(
  { db }: Context,
  student: Pick<StudentRow, 'id' | 'hubId'>,
): Promise<void> {
  await db.deleteFrom('attendanceHistory').where(aboutStudent(student)).execute();
}
