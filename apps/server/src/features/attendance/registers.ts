import type { CurrentEntry } from '@makerspace/domain/attendance/judge';
import { NOTE_FIELDS } from '@makerspace/domain/attendance/marks';

import type { DataContext } from '../../platform/context';
import { anyOf, groupBy, insertAll } from '../../platform/db/bulk';
import type { EntryRow, HistoryRow } from '../../platform/db/tables/attendance';
import type { SessionRow } from '../../platform/db/tables/timetable';
import { topics } from '../../platform/events/bus';
import { keyedHash } from '../../platform/secret';
import type { Actor } from '../../policy';
import { rostersOf } from '../sessions/rosters';

/** A session's register, as a transaction that holds its hub's lock sees and changes it. */
export interface Register {
  session: Pick<SessionRow, 'id' | 'hubId' | 'courseId' | 'startsAt' | 'endsAt' | 'createdAt'>;
  roster: Set<string>;
  /** What stands, by subject. */
  entries: Map<string, CurrentEntry>;
  added: HistoryRow[];
  /** Items that stood, and no longer do. */
  displacedIds: string[];
}

export function deviceKey(ctx: DataContext, actor: Actor): string {
  return keyedHash(ctx.secret, actor.userId, actor.deviceId).slice(0, 12);
}

export function isNoteField(subject: string): subject is (typeof NOTE_FIELDS)[number] {
  return NOTE_FIELDS.some((field) => field === subject);
}

export function toStanding({ id, value, stamp, fill, doubtful, device }: EntryRow): CurrentEntry {
  return { id, value, stamp, fill: fill === 1, doubtful: doubtful === 1, device };
}

/** Hubs are locked in one order, so that two transactions cannot wait for each other. */
async function lockHubs(tx: DataContext, hubIds: string[]): Promise<void> {
  for (const id of [...new Set(hubIds)].sort()) {
    await tx.db
      .updateTable('hubs')
      .set((eb) => ({ version: eb('version', '+', 1) }))
      .where('id', '=', id)
      .execute();
  }
}

/** Locks and loads the registers of those sessions that exist and are in one of `hubIds`. */
export async function openRegisters(
  tx: DataContext,
  sessionIds: Iterable<string>,
  hubIds: Set<string>,
): Promise<Map<string, Register>> {
  const { db } = tx;
  const named = await db
    .selectFrom('sessions')
    .select(['id', 'hubId', 'courseId', 'startsAt', 'endsAt', 'createdAt'])
    .where('id', 'in', anyOf(db, sessionIds))
    .execute();
  const sessions = named.filter((session) => hubIds.has(session.hubId));
  await lockHubs(
    tx,
    sessions.map((session) => session.hubId),
  );
  const rosters = await rostersOf(tx, sessions);
  const entries = await db
    .selectFrom('registerEntries')
    .selectAll()
    .where('sessionId', 'in', anyOf(db, rosters.keys()))
    .execute();

  const entriesOf = groupBy(entries, (entry) => entry.sessionId);
  return new Map(
    sessions.map((session) => [
      session.id,
      {
        session,
        roster: rosters.get(session.id) ?? new Set(),
        entries: new Map(entriesOf.get(session.id)?.map((row) => [row.subject, toStanding(row)])),
        added: [],
        displacedIds: [],
      },
    ]),
  );
}

/** Adds an item to the history. One that stands takes the place of the one that stood. */
export function add(register: Register, row: HistoryRow): void {
  register.added.push(row);
  if (!row.stands) return;
  const previous = register.entries.get(row.subject);
  if (previous) register.displacedIds.push(previous.id);
  register.entries.set(row.subject, toStanding(row));
}

/** Staff hear of any new item. Guardians hear of their child's mark, and of a note. */
function audienceOf({ session, roster, added }: Register): string[] {
  const subjects = added.filter((row) => row.stands).map((row) => row.subject);
  const students = subjects.some(isNoteField) ? [...roster, ...subjects] : subjects;
  return [topics.staff(session.hubId), ...students.map(topics.student)];
}

export async function saveRegisters(tx: DataContext, opened: Iterable<Register>): Promise<void> {
  const { db } = tx;
  const registers = [...opened].filter((register) => register.added.length > 0);
  const sessionIds = registers.map((register) => register.session.id);
  const displacedIds = registers.flatMap((register) => register.displacedIds);
  await insertAll(
    db,
    'attendanceHistory',
    registers.flatMap((register) => register.added),
  );
  await db
    .updateTable('attendanceHistory')
    .set({ stands: 0 })
    .where('id', 'in', anyOf(db, displacedIds))
    .execute();
  await db
    .insertInto('markedCourses')
    .columns(['courseId', 'studentId'])
    .expression(
      db
        .selectFrom('sessions')
        .innerJoin('registerEntries', 'sessionId', 'sessions.id')
        .select(['courseId', 'subject'])
        .where('sessions.id', 'in', anyOf(db, sessionIds))
        .where('subject', 'not in', NOTE_FIELDS),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db
    .updateTable('sessions')
    .set((eb) => ({
      version: eb.selectFrom('hubs').select('hubs.version').whereRef('hubs.id', '=', 'hubId'),
      updatedAt: tx.now(),
    }))
    .where('id', 'in', anyOf(db, sessionIds))
    .execute();
  tx.publish(registers.flatMap(audienceOf), { type: 'changed', kinds: ['registers'] });
}
