import { type Mark, MARKS, type NoteField } from '@makerspace/domain/attendance/marks';
import type { HistoryEntry } from '@makerspace/domain/attendance/schemas';
import { toIso } from '@makerspace/domain/time';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';

import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/db/tables';
import type { EntryRow } from '../../platform/db/tables/attendance';
import type { StudentRow } from '../../platform/db/tables/people';
import { resolveStudentIds } from '../students/aliases';
import { isNoteField } from './registers';

export type HistoryFilter = (
  eb: ExpressionBuilder<Tables, 'attendanceHistory'>,
) => Expression<SqlBool>;

export function contentOf({
  subject,
  value,
}: Pick<EntryRow, 'subject' | 'value'>):
  | { kind: 'note'; field: NoteField; text: string }
  | { kind: 'mark'; studentId: string; mark: Mark | null } {
  return isNoteField(subject)
    ? { kind: 'note', field: subject, text: value ?? '' }
    : { kind: 'mark', studentId: subject, mark: MARKS.find((mark) => mark === value) ?? null };
}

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
  return rows.map((row) => ({
    id: row.id,
    sessionId: row.sessionId,
    ...(row.act
      ? { kind: row.act, studentId: row.act === 'session' ? undefined : row.subject }
      : contentOf(row)),
    fill: Boolean(row.fill),
    doubtful: Boolean(row.doubtful),
    status: row.heldReason ? 'held' : row.stands || row.act ? 'applied' : 'superseded',
    reason: row.heldReason,
    decision: row.heldReason && row.decision,
    markedBy: row.markedBy,
    markedByPhone: row.phone,
    clientMarkedAt: toIso(row.stamp),
    syncedAt: toIso(row.syncedAt),
    current: row.current,
  }));
}

/** A session's stored items, or only its marks for one child, or the versions of one note. */
export async function listSessionHistory(
  ctx: Context,
  sessionId: string,
  about?: string,
): Promise<HistoryEntry[]> {
  if (about === undefined) return listHistory(ctx, (eb) => eb.and({ sessionId }));
  const subject = (await resolveStudentIds(ctx, [about])).get(about) ?? about;
  return listHistory(ctx, (eb) => eb.and({ sessionId, subject }).and('act', 'is', null));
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
