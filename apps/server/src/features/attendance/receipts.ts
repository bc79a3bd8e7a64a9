// A batch's receipt holds how its items were judged. A device that sends them again after a restore
// hands it back, so that they come out as they first did, however much later that is.
import type { AttendanceItem, ItemResult, Receipt } from '@makerspace/domain/attendance/schemas';
import { stubOf } from '@makerspace/domain/recovery/rules';

import { seal, unseal } from '../../platform/seal';
import type { Item } from './registers';

/** All that is decided once, on an item's arrival. */
export type Ruling = Pick<Item, 'doubtful' | 'heldReason' | 'syncedAt' | 'device'>;

/** The ruling is left out while it is the same as that of the batch's previous stored item. */
export type RuledResult = ItemResult & { ruling?: Ruling };

/** A ruling holds from its place among the stubs until the next one's. */
type Run = [
  from: number,
  doubtful: boolean,
  heldReason: Ruling['heldReason'],
  syncedAt: number,
  device: string,
];

function purposeOf(userId: string, stubs: string[]): string {
  return `receipt ${userId} ${stubs.length} ${stubs.join()}`;
}

export function isSameRuling(one: Ruling, other?: Ruling): boolean {
  return (
    one.doubtful === other?.doubtful &&
    one.heldReason === other.heldReason &&
    one.syncedAt === other.syncedAt &&
    one.device === other.device
  );
}

export function writeReceipt(
  secret: Buffer,
  userId: string,
  items: (AttendanceItem | undefined)[],
  results: RuledResult[],
): string | undefined {
  const stubs: string[] = [];
  const runs: Run[] = [];
  for (const [index, { status, ruling }] of results.entries()) {
    const item = items[index];
    if (ruling)
      runs.push([stubs.length, ruling.doubtful, ruling.heldReason, ruling.syncedAt, ruling.device]);
    if (item && status !== 'rejected') stubs.push(stubOf(item));
  }
  return stubs.length > 0 ? seal(secret, purposeOf(userId, stubs), runs) : undefined;
}

/** By stub. A receipt that is damaged, or another user's, vouches for nothing. */
export function readReceipts(
  secret: Buffer,
  userId: string,
  receipts: Receipt[],
): Map<string, Ruling> {
  const rulings = new Map<string, Ruling>();
  for (const { sealed, stubs } of receipts) {
    const runs = unseal<Run[]>(secret, purposeOf(userId, stubs), sealed) ?? [];
    for (const [index, [from, doubtful, heldReason, syncedAt, device]] of runs.entries()) {
      for (const stub of stubs.slice(from, runs[index + 1]?.[0]))
        rulings.set(stub, { doubtful, heldReason, syncedAt, device });
    }
  }
  return rulings;
}
