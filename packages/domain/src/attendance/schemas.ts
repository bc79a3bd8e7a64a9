import * as z from 'zod';

import { id, instant, text } from '../fields';
import { HOLD_REASONS, MARKS, MAX_NOTE_LENGTH, NOTE_FIELDS, REJECT_REASONS } from './marks';

const stamped = {
  id,
  sessionId: id,
  clientMarkedAt: instant,
  /** The correction that was added to the device's clock to make `clientMarkedAt`. */
  clockOffsetMs: z.number().optional(),
};

export const batchItemSchema = z.discriminatedUnion('kind', [
  z.object({
    ...stamped,
    kind: z.literal('mark'),
    studentId: id,
    mark: z.enum(MARKS).nullable(),
    fill: z.boolean().optional(),
  }),
  z.object({
    ...stamped,
    kind: z.literal('note'),
    field: z.enum(NOTE_FIELDS),
    text: text(MAX_NOTE_LENGTH),
  }),
]);
export type BatchItem = z.infer<typeof batchItemSchema>;

/** Items are checked one by one, so that a bad one cannot fail its batch. */
export const batchSchema = z.object({
  batchId: z.guid(),
  /** The device's uncorrected clock at sending, in ISO 8601 or epoch milliseconds. */
  deviceTime: z.union([instant, z.number()]).optional(),
  items: z.array(z.unknown()),
});
export type Batch = z.infer<typeof batchSchema>;

export const itemResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('applied') }),
  /** `current` is the value that won. A replaced phone is not told. */
  z.object({ status: z.literal('superseded'), current: z.string().nullable().optional() }),
  z.object({ status: z.literal('held'), reason: z.enum(HOLD_REASONS) }),
  z.object({ status: z.literal('rejected'), reason: z.enum(REJECT_REASONS) }),
]);
export type ItemResult = z.infer<typeof itemResultSchema>;

export const batchReplySchema = z.object({
  batchId: z.string(),
  serverTime: instant,
  results: z.array(itemResultSchema),
});
export type BatchReply = z.infer<typeof batchReplySchema>;

export const historyEntrySchema = z.object({
  id,
  sessionId: id,
  kind: z.enum(['mark', 'note']),
  studentId: id.optional(),
  mark: z.enum(MARKS).nullable().optional(),
  field: z.enum(NOTE_FIELDS).optional(),
  text: z.string().optional(),
  fill: z.boolean(),
  doubtful: z.boolean(),
  /** `applied` for the item that stands now. */
  status: z.enum(['applied', 'superseded', 'held']),
  reason: z.enum(HOLD_REASONS).nullable(),
  /** What a coordinator decided about a held item. */
  decision: z.enum(['accepted', 'declined']).nullable(),
  markedBy: id,
  markedByPhone: z.string().nullable(),
  clientMarkedAt: instant,
  syncedAt: instant,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const historyQuerySchema = z.object({ studentId: id.optional() });
