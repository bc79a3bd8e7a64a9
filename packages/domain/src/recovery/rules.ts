import { NIL, v5 } from 'uuid';

import type { AttendanceItem } from '../attendance/schemas';
import { DAY_MS } from '../time';

/** How long devices keep what a restored server would need from them. */
export const KEPT_DAYS = 35;
export const KEPT_MS = KEPT_DAYS * DAY_MS;

export const ACTS_PER_REPORT = 100;

/** Stands for a child where the id itself must not outlive an erasure. */
export function childTag(studentId: string): string {
  return v5(studentId, NIL).slice(-12);
}

/** What a receipt vouches for. It leaves out the child, so it still holds once one is erased. */
export function stubOf({ id, kind, sessionId, clientMarkedAt }: AttendanceItem): string {
  return `${id} ${kind} ${sessionId} ${clientMarkedAt}`;
}
