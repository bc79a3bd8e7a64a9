import type { Context } from '../context';
import { topics } from '../events/bus';

/** Feedback belongs to one guardian and one child. No other guardian ever reads it. */
export interface Author {
  studentId: string;
  parentId: string;
}

export function announceFeedback(ctx: Context, hubId: string, { parentId }: Author): void {
  ctx.publish([topics.user(parentId), topics.staff(hubId)], { type: 'changed' });
}
