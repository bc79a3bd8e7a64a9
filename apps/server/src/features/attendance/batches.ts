import { type Arrival, judge } from '@makerspace/domain/attendance/judge';
import { subjectOf, valueOf } from '@makerspace/domain/attendance/marks';
import type { BatchItem, ItemResult } from '@makerspace/domain/attendance/schemas';

import type { DataContext } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import type { HistoryRow } from '../../platform/db/tables/attendance';
import { write } from '../../platform/write';
import { type Actor, standingAt } from '../../policy';
import { add, deviceKey, openRegisters, type Register, saveRegisters } from './registers';

export interface Submission {
  actor: Actor;
  receivedAt: number;
  deviceTime?: number;
  /** Undefined stands for a malformed item. */
  items: (BatchItem | undefined)[];
}

type Stored = Pick<HistoryRow, 'id' | 'sessionId' | 'subject' | 'heldReason'>;

/** What the transaction knows. Each item that is judged adds to it, for the items that follow. */
interface Ledger {
  registers: Map<string, Register>;
  stored: Map<string, Stored>;
  /** The hubs of the students who were marked and are not on the roster. */
  outsiderHubs: Map<string, string>;
}

async function openLedger(tx: DataContext, submissions: Submission[]): Promise<Ledger> {
  const { db } = tx;
  const items = submissions.flatMap((it) => it.items).filter((item) => item !== undefined);
  const hubIds = submissions.flatMap(({ actor }) => actor.staffRoles.map((role) => role.hubId));
  const sessionIds = new Set(items.map((item) => item.sessionId));
  const registers = await openRegisters(tx, sessionIds, new Set(hubIds));
  const stored = await db
    .selectFrom('attendanceHistory')
    .select(['id', 'sessionId', 'subject', 'heldReason'])
    .where(
      'id',
      'in',
      anyOf(
        db,
        items.map((item) => item.id),
      ),
    )
    .execute();
  const outsiderIds = items
    .filter((item) => isOffRoster(item, registers.get(item.sessionId)))
    .map(subjectOf);
  const outsiders = await db
    .selectFrom('students')
    .select(['id', 'hubId'])
    .where('id', 'in', anyOf(db, outsiderIds))
    .execute();
  return {
    registers,
    stored: new Map(stored.map((row) => [row.id, row])),
    outsiderHubs: new Map(outsiders.map((student) => [student.id, student.hubId])),
  };
}

function isOffRoster(item: BatchItem, register: Register | undefined): boolean {
  return item.kind === 'mark' && !register?.roster.has(item.studentId);
}

function store(register: Register, item: BatchItem, markedBy: string, arrival: Arrival): Stored {
  const { id, kind, sessionId, clockOffsetMs } = item;
  const subject = subjectOf(item);
  const value = valueOf(item);
  const stamp = Date.parse(item.clientMarkedAt);
  const fill = item.kind === 'mark' && item.fill === true;
  const offRoster = isOffRoster(item, register);
  const current = register.entries.get(subject);
  const { doubtful, heldReason, wins } = judge(
    { id, kind, value, stamp, fill, clockOffsetMs, offRoster },
    register.session,
    current,
    arrival,
  );
  const row: HistoryRow = {
    id,
    sessionId,
    subject,
    value,
    stamp,
    fill: Number(fill),
    doubtful: Number(doubtful),
    // A replaced phone that repeats another device's value does not make it its own to change.
    device: (arrival.replacedAt !== null && current?.device) || arrival.device,
    stands: Number(wins),
    markedBy,
    syncedAt: arrival.now,
    heldReason,
    decision: null,
    act: null,
    walkIn: 0,
    lost: 0,
    outcomeVersion: null,
  };
  add(register, row);
  return row;
}

/** A repeated item is answered as things stand now, so the device learns if it has since lost. */
function resultOf(row: Stored, register: Register, arrival: Arrival): ItemResult {
  if (row.heldReason) return { status: 'held', reason: row.heldReason };
  const current = register.entries.get(row.subject);
  if (current?.id === row.id) return { status: 'applied' };
  const mayRead = arrival.replacedAt === null && !arrival.fromFormerStaff;
  return { status: 'superseded', current: mayRead ? current?.value : undefined };
}

function judgeAll(tx: DataContext, ledger: Ledger, submission: Submission): ItemResult[] {
  const { actor, receivedAt: now, deviceTime } = submission;
  const device = deviceKey(tx, actor);
  const arrivals = new Map<string, Arrival>();
  for (const { hubId } of actor.staffRoles) {
    const standing = standingAt(actor, hubId, now);
    const fromFormerStaff = standing === 'former';
    const { replacedAt } = actor;
    if (standing) arrivals.set(hubId, { now, deviceTime, device, replacedAt, fromFormerStaff });
  }

  return submission.items.map((item): ItemResult => {
    if (!item) return { status: 'rejected', reason: 'malformed' };
    const subject = subjectOf(item);
    const register = ledger.registers.get(item.sessionId);
    const arrival = register && arrivals.get(register.session.hubId);
    if (!arrival) return { status: 'rejected', reason: 'unknown_session' };
    if (
      isOffRoster(item, register) &&
      ledger.outsiderHubs.get(subject) !== register.session.hubId
    ) {
      return { status: 'rejected', reason: 'unknown_student' };
    }

    const row = ledger.stored.get(item.id) ?? store(register, item, actor.userId, arrival);
    ledger.stored.set(item.id, row);
    // Acknowledging an id that was used for something else would silently drop this item.
    if (row.sessionId !== item.sessionId || row.subject !== subject) {
      return { status: 'rejected', reason: 'malformed' };
    }
    return resultOf(row, register, arrival);
  });
}

/** Judges and stores batches in order, in one transaction. */
export function recordBatches(
  ctx: DataContext,
  submissions: Submission[],
): Promise<ItemResult[][]> {
  return write(ctx, async (tx) => {
    const ledger = await openLedger(tx, submissions);
    const results = submissions.map((submission) => judgeAll(tx, ledger, submission));
    await saveRegisters(tx, ledger.registers.values());
    return results;
  });
}
