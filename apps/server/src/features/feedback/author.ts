import type { Context } from '../../platform/context';
import { announceChange } from '../../platform/events/changes';

/** Feedback belongs to one guardian and one child. No other guardian ever reads it. */
export interface Author {
  studentId: string;
  parentId: string;
}

export function announceFeedback(ctx: Context, hubId: string, { parentId }: Author): void {
  announceChange(ctx, ['feedback'], { hubId, userIds: [parentId] });
}
