import type { Arrival } from '@makerspace/domain/attendance/judge';
import type { AttendanceItem } from '@makerspace/domain/attendance/schemas';
import { stubOf } from '@makerspace/domain/recovery/rules';

import type { DataContext } from '../../platform/context';
import { type Actor, standingAt } from '../../policy';
import type { Ruling } from './receipts';
import { deviceKey } from './registers';

export interface Submission {
  actor: Actor;
  receivedAt: number;
  deviceTime?: number;
  /** Undefined stands for a malformed item. */
  items: (AttendanceItem | undefined)[];
  /** By stub, for the items that were stored once already, before a restore. */
  rulings?: Map<string, Ruling>;
}

export interface Sender extends Submission {
  /** By hub, for each hub that takes this sender's items. */
  arrivals: Map<string, Arrival>;
}

export function firstRuling({ rulings }: Submission, item: AttendanceItem): Ruling | undefined {
  return rulings?.get(stubOf(item));
}

export function toSender(tx: DataContext, submission: Submission): Sender {
  const { actor, receivedAt: now, deviceTime } = submission;
  const common = { now, deviceTime, device: deviceKey(tx, actor), replacedAt: actor.replacedAt };
  const arrivals = new Map<string, Arrival>();
  for (const { hubId } of actor.staffRoles) {
    const standing = standingAt(actor, hubId, now);
    if (standing) arrivals.set(hubId, { ...common, fromFormerStaff: standing === 'former' });
  }
  return { ...submission, arrivals };
}
