import * as z from 'zod';

import { id, instant, listOf } from '../fields';
import { cursorQuerySchema } from '../recovery/schemas';
import { studentBadgeSchema } from '../students/schemas';
import { HOLD_REASONS } from './marks';
import { batchItemSchema, sessionItemSchema } from './schemas';

/** What has become of one of the caller's items. It replaces any earlier word on that item's id. */
export const itemOutcomeSchema = z.object({
  /** As it is stored now: after a merge it names the child who was kept. */
  item: z.discriminatedUnion('kind', [...batchItemSchema.options, sessionItemSchema]),
  /**
   * `held` waits for a coordinator. `lost` gave way to a different value. `closed` has nothing left
   * to tell: its author withdrew it or said something later, or its value stands again.
   */
  status: z.enum(['held', 'accepted', 'declined', 'lost', 'closed']),
  /** Why it was held, if it was. */
  reason: z.enum(HOLD_REASONS).nullable(),
  /** The mark or note that stands now. */
  current: z.string().nullable(),
  session: z.object({ id, courseTitle: z.string(), startsAt: instant, endsAt: instant }),
  student: studentBadgeSchema.nullable(),
});
export type ItemOutcome = z.infer<typeof itemOutcomeSchema>;

/** Without `after`: what still waits, and the outcomes of what was sent in the last 90 days. */
export const outcomesQuerySchema = cursorQuerySchema;

/** `cursor` is the `after` of the next call, which is due at once if there is a `next`. */
export const outcomesReplySchema = listOf(itemOutcomeSchema).extend({ cursor: z.string() });
export type OutcomesReply = z.infer<typeof outcomesReplySchema>;
