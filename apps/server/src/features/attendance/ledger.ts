import type { RejectReason } from '@makerspace/domain/attendance/marks';
import type { AttendanceItem } from '@makerspace/domain/attendance/schemas';

import type { DataContext } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import { resolveStudentIds } from '../students/aliases';
import { addNewcomer } from '../students/newcomers';
import { startExtraClass } from './extra-class-start';
import { openRegisters, type Register, toItem } from './registers';
import type { Sender } from './senders';

/** What a transaction needs to judge its items without a further query. */
export interface Ledger {
  /** By each id that the items know a session by. */
  registers: Map<string, Register>;
  /** The ids that stored items have, in any session. */
  usedIds: Set<string>;
  /** The children who are not expected where they were named, by the id that named them. */
  outsiders: Map<string, { id: string; hubId: string }>;
  /** The extra classes and newcomers that could not be added, by item. */
  refusals: Map<string, RejectReason>;
}

async function findRegisters(
  tx: DataContext,
  items: AttendanceItem[],
  hubIds: string[],
): Promise<Ledger['registers']> {
  const named = new Set(items.map((item) => item.sessionId));
  const registers = await openRegisters(tx, named, hubIds);
  if (registers.size === named.size) return registers;

  const aliases = await tx.db
    .selectFrom('sessionAliases')
    .selectAll()
    .where('id', 'in', anyOf(tx.db, named))
    .execute();
  const unopened = aliases.map(({ sessionId }) => sessionId).filter((id) => !registers.has(id));
  for (const entry of await openRegisters(tx, unopened, hubIds)) registers.set(...entry);
  for (const { id, sessionId } of aliases) {
    const register = registers.get(sessionId);
    if (register) registers.set(id, register);
  }
  return registers;
}

async function findOutsiders(
  tx: DataContext,
  items: AttendanceItem[],
  registers: Ledger['registers'],
): Promise<Ledger['outsiders']> {
  const named = items
    .filter((item) => 'studentId' in item)
    .filter((item) => !registers.get(item.sessionId)?.expected.has(item.studentId))
    .map((item) => item.studentId);
  if (named.length === 0) return new Map();
  const keptIds = await resolveStudentIds(tx, named);
  const students = await tx.db
    .selectFrom('students')
    .select(['id', 'hubId'])
    .where('id', 'in', anyOf(tx.db, [...named, ...keptIds.values()]))
    .execute();
  const outsiders = new Map(students.map((student) => [student.id, student]));
  for (const [formerId, keptId] of keptIds) {
    const kept = outsiders.get(keptId);
    if (kept) outsiders.set(formerId, kept);
  }
  return outsiders;
}

/** Adds the extra classes and newcomers, and loads what the items name. The hubs are locked. */
export async function openLedger(
  tx: DataContext,
  senders: Sender[],
  hubIds: string[],
): Promise<Ledger> {
  const items = senders.flatMap((sender) => sender.items).filter((item) => item !== undefined);
  const itemIds = items.map((item) => item.id);
  const stored = await tx.db
    .selectFrom('attendanceHistory')
    .selectAll()
    .where('id', 'in', anyOf(tx.db, itemIds))
    .execute();
  const usedIds = new Set(stored.map(({ id }) => id));
  const isNew = (item: AttendanceItem): boolean =>
    !usedIds.has(item.id) && items[itemIds.indexOf(item.id)] === item;

  const refusals: Ledger['refusals'] = new Map();
  for (const sender of senders) {
    for (const item of sender.items) {
      const refusal =
        item?.kind === 'session' && isNew(item) && (await startExtraClass(tx, sender, item));
      if (refusal) refusals.set(item.id, refusal);
    }
  }
  const registers = await findRegisters(tx, items, hubIds);
  for (const row of stored) {
    if (row.spent) registers.get(row.sessionId)?.spent.set(row.id, toItem(row));
  }
  for (const { actor, arrivals, items: own } of senders) {
    for (const item of own) {
      if (item?.kind !== 'newcomer' || !isNew(item)) continue;
      const hubId = registers.get(item.sessionId)?.session.hubId ?? '';
      const refusal = arrivals.has(hubId) && (await addNewcomer(tx, actor.userId, hubId, item));
      if (refusal) refusals.set(item.id, refusal);
    }
  }
  return { registers, usedIds, refusals, outsiders: await findOutsiders(tx, items, registers) };
}
