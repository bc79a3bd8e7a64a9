import { competes, type Fate, fatesOf, type StoredItem } from '@makerspace/domain/attendance/fates';
import { NOTE_FIELDS, type NoteField } from '@makerspace/domain/attendance/marks';
import { v7 as uuid } from 'uuid';

import type { DataContext } from '../../platform/context';
import { anyOf, groupBy } from '../../platform/db/bulk';
import type { HistoryRow } from '../../platform/db/tables/attendance';
import type { SessionRow } from '../../platform/db/tables/timetable';
import { keyedHash } from '../../platform/secret';
import type { Actor } from '../../policy';
import { expectedAt } from '../sessions/rosters';

export type Item = StoredItem &
  Pick<HistoryRow, 'sessionId' | 'subject' | 'outcomeVersion'> & { walkIn: boolean };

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
  /** The whole history, by subject. */
  items: Map<string, Item[]>;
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

function toItem(row: HistoryRow): Item {
  const { fill, doubtful, stands, lost, walkIn } = row;
  return {
    ...row,
    fill: !!fill,
    doubtful: !!doubtful,
    stands: !!stands,
    lost: !!lost,
    walkIn: !!walkIn,
  };
}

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
    .select(['movedAt', 'hubs.version'])
    .where('sessions.id', 'in', anyOf(db, sessionIds))
    .execute();
  const sessions = named.filter((session) => hubIds.includes(session.hubId));
  const expected = await expectedAt(tx, sessions);
  const rows = await db
    .selectFrom('attendanceHistory')
    .selectAll()
    .where('sessionId', 'in', anyOf(db, expected.keys()))
    .execute();

  const itemsOf = groupBy(rows.map(toItem), (item) => item.sessionId);
  return new Map(
    sessions.map(({ version, ...session }) => [
      session.id,
      {
        session,
        version,
        expected: expected.get(session.id) ?? new Set(),
        items: groupBy(itemsOf.get(session.id) ?? [], (item) => item.subject),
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

export function standingFor(register: Register, subject: string): Item | undefined {
  return itemsAbout(register, subject).find((item) => item.stands);
}

/** Notes that an item's author has something new to learn about it. */
export function tellAuthor(register: Register, item: Item): void {
  item.outcomeVersion = register.version;
  if (!register.added.has(item)) register.changed.add(item);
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
    else if (item.stands !== stands && !register.added.has(item)) register.changed.add(item);
  }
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
