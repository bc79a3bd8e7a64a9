import { competes, type Fate, fatesOf, type StoredItem } from '@makerspace/domain/attendance/fates';
import { NOTE_FIELDS, type NoteField } from '@makerspace/domain/attendance/marks';
import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';

import type { DataContext } from '../../platform/context';
import { anyOf, groupBy } from '../../platform/db/bulk';
import type { HistoryRow } from '../../platform/db/tables/attendance';
import type { SessionRow } from '../../platform/db/tables/timetable';
import { keyedHash } from '../../platform/secret';
import type { Actor } from '../../policy';
import { expectedAt } from '../sessions/rosters';

export type Item = StoredItem & Pick<HistoryRow, 'sessionId' | 'subject' | 'outcomeVersion'>;

/** A session's register, as a transaction that holds its hub's lock sees and changes it. */
export interface Register {
  session: Pick<
    SessionRow,
    'id' | 'hubId' | 'courseId' | 'startsAt' | 'endsAt' | 'createdAt' | 'movedAt'
  >;
  /** The hub's version in this transaction. */
  version: number;
  /** The roster without its walk-ins. */
  expected: Set<string>;
  /** The children who already had an entry in its course. */
  markedInCourse: Set<string>;
  /** The history by subject, without its spent items. */
  items: Map<string, Item[]>;
  /** By id, the spent items that this transaction has met. */
  spent: Map<string, Item>;
  added: Set<Item>;
  /** Items that were stored before, and whose fate has changed. */
  changed: Set<Item>;
  /** The subjects for which another item has come to stand. */
  overturned: Set<string>;
}

export function deviceKey(ctx: DataContext, actor: Actor): string {
  return keyedHash(ctx.secret, actor.userId, actor.deviceId).slice(0, 12);
}

export function isNoteField(subject: string): subject is NoteField {
  return NOTE_FIELDS.some((field) => field === subject);
}

export function toItem(row: HistoryRow): Item {
  const { fill, doubtful, stands, lost, spent, walkIn } = row;
  return {
    ...row,
    fill: !!fill,
    doubtful: !!doubtful,
    stands: !!stands,
    lost: !!lost,
    spent: !!spent,
    walkIn: !!walkIn,
  };
}

const MARKED_IN_COURSE = sql<string | null>`(
  select string_agg("studentId", ',') from "markedCourses"
  where "markedCourses"."courseId" = "sessions"."courseId"
)`.as('marked');

/** Loads the registers of those sessions that are in `hubIds`, whose locks the caller holds. */
export async function openRegisters(
  tx: DataContext,
  sessionIds: Iterable<string>,
  hubIds: string[],
): Promise<Map<string, Register>> {
  const { db } = tx;
  const named = await db
    .selectFrom('sessions')
    .innerJoin('hubs', 'hubs.id', 'sessions.hubId')
    .select(['sessions.id', 'hubId', 'courseId', 'startsAt', 'endsAt', 'sessions.createdAt'])
    .select(['movedAt', 'hubs.version', MARKED_IN_COURSE])
    .where('sessions.id', 'in', anyOf(db, sessionIds))
    .execute();
  const sessions = named.filter((session) => hubIds.includes(session.hubId));
  const expected = await expectedAt(tx, sessions);
  const history = db
    .selectFrom('attendanceHistory')
    .selectAll()
    .where('sessionId', 'in', anyOf(db, expected.keys()));
  // Each half has an index that passes over spent items.
  const rows = await history
    .where(sql<boolean>`"stands" = 1`)
    .unionAll(history.where(sql<boolean>`"stands" = 0 and "spent" = 0`))
    .execute();

  const itemsOf = groupBy(rows.map(toItem), (item) => item.sessionId);
  return new Map(
    sessions.map(({ version, marked, ...session }) => [
      session.id,
      {
        session,
        version,
        expected: expected.get(session.id) ?? new Set(),
        markedInCourse: new Set(marked?.split(',')),
        items: groupBy(itemsOf.get(session.id) ?? [], (item) => item.subject),
        spent: new Map(),
        added: new Set(),
        changed: new Set(),
        overturned: new Set(),
      },
    ]),
  );
}

export function itemsAbout(register: Register, subject: string): Item[] {
  return register.items.get(subject) ?? [];
}

export function findStored(
  register: Register,
  { id, subject, act }: Pick<Item, 'id' | 'subject' | 'act'>,
): Item | undefined {
  const item = register.spent.get(id) ?? itemsAbout(register, subject).find((it) => it.id === id);
  return item?.subject === subject && item.act === act ? item : undefined;
}

export function standingFor(register: Register, subject: string): Item | undefined {
  return itemsAbout(register, subject).find((item) => item.stands);
}

function noteChange(register: Register, item: Item): void {
  if (!register.added.has(item)) register.changed.add(item);
}

/** Notes that an item's author has something new to learn about it. */
export function tellAuthor(register: Register, item: Item): void {
  item.outcomeVersion = register.version;
  noteChange(register, item);
}

/** Works out afresh what becomes of each item about one subject. */
export function settle(register: Register, subject: string): void {
  const items = itemsAbout(register, subject);
  const fates = fatesOf(items);
  const before = standingFor(register, subject);
  const after = items.find((_, index) => fates[index]?.stands);
  if (after !== before) register.overturned.add(subject);

  for (const [index, item] of items.entries()) {
    const { stands, lost, decision } = item;
    Object.assign(item, fates[index]);
    const lostAnew = item.lost && after?.value !== before?.value;
    if (lostAnew || item.lost !== lost || item.decision !== decision) tellAuthor(register, item);
    else if (item.stands !== stands || item.spent) noteChange(register, item);
    if (item.spent) register.spent.set(item.id, item);
  }
  register.items.set(
    subject,
    items.filter((item) => !item.spent),
  );
}

/** Adds an item to the history, and works out its fate and what it does to the others'. */
export function add(
  register: Register,
  fields: Omit<Item, 'sessionId' | keyof Fate | 'outcomeVersion'>,
): Item {
  const sessionId = register.session.id;
  const item: Item = Object.assign(fields, {
    sessionId,
    stands: false,
    lost: false,
    spent: false,
    decision: null,
    outcomeVersion: null,
  });
  const earlier = itemsAbout(register, item.subject);
  register.items.set(item.subject, [...earlier, item]);
  register.added.add(item);
  if (item.heldReason) tellAuthor(register, item);
  // Most marks are the first about their child, and have nothing to be weighed against.
  item.stands = earlier.length === 0 && competes(item);
  if (item.stands) register.overturned.add(item.subject);
  else settle(register, item.subject);
  return item;
}

/** Adds a tap of the actor's own that outranks all that is stored, stamped `notBefore` at least. */
export function overrule(
  tx: DataContext,
  actor: Actor,
  register: Register,
  { subject, value }: Pick<Item, 'subject' | 'value'>,
  notBefore: number,
): void {
  const sound = itemsAbout(register, subject).filter((item) => !item.doubtful);
  add(register, {
    id: uuid(),
    subject,
    value,
    stamp: sound.reduce((latest, item) => Math.max(latest, item.stamp + 1), notBefore),
    fill: false,
    doubtful: false,
    walkIn: value !== null && !isNoteField(subject) && !register.expected.has(subject),
    device: deviceKey(tx, actor),
    markedBy: actor.userId,
    syncedAt: tx.now(),
    heldReason: null,
    act: null,
  });
}
