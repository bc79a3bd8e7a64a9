import { competes, isSaidAfter } from '@makerspace/domain/attendance/fates';
import { type Arrival, judge } from '@makerspace/domain/attendance/judge';
import { valueOf } from '@makerspace/domain/attendance/marks';
import type { AttendanceItem, ItemResult } from '@makerspace/domain/attendance/schemas';

import type { DataContext } from '../../platform/context';
import { write } from '../../platform/write';
import { type Actor, isCoordinator } from '../../policy';
import { lockHubs, type WhenLocked } from './hub-locks';
import { type Ledger, openLedger } from './ledger';
import { isSameRuling, type RuledResult, type Ruling } from './receipts';
import { add, findStored, type Item, itemsAbout, type Register, standingFor } from './registers';
import { saveRegisters } from './saving';
import { firstRuling, type Sender, type Submission, toSender } from './senders';

/** Where an item belongs, and how it came. */
interface Place {
  register: Register;
  subject: string;
  actor: Actor;
  arrival: Arrival;
  /** How it was judged before a restore lost it. */
  ruling?: Ruling;
}

/** Undefined for a child whom the session's hub does not have. */
function subjectIn(ledger: Ledger, register: Register, item: AttendanceItem): string | undefined {
  if (item.kind === 'note') return item.field;
  if (item.kind === 'session') return 'session';
  if (register.expected.has(item.studentId)) return item.studentId;
  const outsider = ledger.outsiders.get(item.studentId);
  return outsider?.hubId === register.session.hubId ? outsider.id : undefined;
}

function actOf({ kind }: AttendanceItem): Item['act'] {
  return kind === 'mark' || kind === 'note' ? null : kind;
}

function store(item: AttendanceItem, { register, subject, actor, arrival, ruling }: Place): Item {
  const { id, kind, clockOffsetMs } = item;
  const { session } = register;
  const mark = item.kind === 'mark' ? item : undefined;
  const value = item.kind === 'mark' || item.kind === 'note' ? valueOf(item) : null;
  const stamp = Date.parse(item.clientMarkedAt);
  const fill = mark?.fill === true;
  const walkIn = mark?.walkIn === true;
  const markedBy = actor.userId;
  const earlier = itemsAbout(register, subject);
  const offRoster =
    !register.expected.has(subject) &&
    !walkIn &&
    !earlier.some((it) => it.walkIn && !it.heldReason);
  const approved = mark?.approved === true && isCoordinator(actor, session.hubId);
  const { doubtful, heldReason } =
    ruling ??
    judge(
      { id, kind, value, stamp, fill, markedBy, clockOffsetMs, offRoster, approved },
      session,
      earlier.filter(competes),
      arrival,
    );
  // A replaced phone that repeats another device's value does not make it its own to change.
  const current = arrival.replacedAt === null ? undefined : standingFor(register, subject);
  const device = current?.value === value ? current.device : arrival.device;
  return add(register, {
    id,
    subject,
    value,
    stamp,
    fill,
    doubtful,
    walkIn,
    device: ruling?.device ?? device,
    markedBy,
    syncedAt: ruling?.syncedAt ?? arrival.now,
    heldReason,
    act: actOf(item),
  });
}

/** Whether a coordinator had already decided the request that a withdrawal came after. */
function isTooLate(withdrawal: Item, all: Item[]): boolean {
  const asked = all.filter((item) => item.heldReason && isSaidAfter(withdrawal, item));
  const last = asked.find((item) => !asked.some((other) => isSaidAfter(other, item)));
  return last?.decision === 'accepted' || last?.decision === 'declined';
}

/** A repeated item is answered as things stand now, so the device learns if it has since lost. */
function resultOf(
  item: AttendanceItem,
  stored: Item,
  { register, subject, arrival }: Place,
): ItemResult {
  const { heldReason, decision, act, sessionId } = stored;
  if (heldReason) return { status: 'held', reason: heldReason, decision: decision ?? undefined };
  if (act === 'session' && sessionId !== item.sessionId) return { status: 'applied', sessionId };
  const isApplied =
    act === 'withdrawal' ? !isTooLate(stored, itemsAbout(register, subject)) : act || stored.stands;
  if (isApplied) return { status: 'applied' };
  const mayRead = arrival.replacedAt === null && !arrival.fromFormerStaff;
  const current = standingFor(register, subject)?.value ?? null;
  return { status: 'superseded', current: mayRead ? current : undefined };
}

function take(ledger: Ledger, sender: Sender, item?: AttendanceItem, last?: Ruling): RuledResult {
  const { actor, arrivals } = sender;
  if (!item) return { status: 'rejected', reason: 'malformed' };
  const refusal = ledger.refusals.get(item.id);
  if (refusal) return { status: 'rejected', reason: refusal };
  const register = ledger.registers.get(item.sessionId);
  const arrival = register && arrivals.get(register.session.hubId);
  if (!arrival) return { status: 'rejected', reason: 'unknown_session' };
  const subject = subjectIn(ledger, register, item);
  if (!subject) return { status: 'rejected', reason: 'unknown_student' };

  const place = { register, subject, actor, arrival, ruling: firstRuling(sender, item) };
  const stored = ledger.usedIds.has(item.id)
    ? findStored(register, { id: item.id, subject, act: actOf(item) })
    : store(item, place);
  ledger.usedIds.add(item.id);
  // Acknowledging an id that was used for something else would silently drop this item.
  if (!stored) return { status: 'rejected', reason: 'malformed' };
  const result = resultOf(item, stored, place);
  if (isSameRuling(stored, last)) return result;
  const { doubtful, heldReason, syncedAt, device } = stored;
  return { ...result, ruling: { doubtful, heldReason, syncedAt, device } };
}

function takeAll(ledger: Ledger, sender: Sender): RuledResult[] {
  let last: Ruling | undefined;
  return sender.items.map((item) => {
    const result = take(ledger, sender, item, last);
    last = result.ruling ?? last;
    return result;
  });
}

/** A batch's results, or the hub whose lock kept it out of this commit. */
export type Attempt = RuledResult[] | { lockedHubId: string };

/** Judges and stores batches in order, in one transaction. */
export function recordBatches(
  ctx: DataContext,
  submissions: Submission[],
  whenLocked: WhenLocked = 'wait',
): Promise<Attempt[]> {
  return write(ctx, async (tx) => {
    const senders = submissions.map((submission) => toSender(tx, submission));
    const { hubIds, skipped } = await lockHubs(tx.db, senders, whenLocked);
    const ledger = await openLedger(
      tx,
      senders.filter((it) => !skipped.has(it)),
      hubIds,
    );
    const attempts = senders.map((sender) => {
      const lockedHubId = skipped.get(sender);
      return lockedHubId ? { lockedHubId } : takeAll(ledger, sender);
    });
    await saveRegisters(tx, new Set(ledger.registers.values()));
    return attempts;
  });
}
