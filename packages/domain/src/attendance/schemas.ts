import * as z from 'zod';

import { AVATAR_KEYS } from '../avatars/keys';
import { id, instant, text } from '../fields';
import { epoch } from '../recovery/schemas';
import { MAX_SESSION_MS } from '../sessions/limits';
import { newSessionSchema } from '../sessions/schemas';
import { PUBLIC_CODE } from '../students/public-code';
import {
  DECISIONS,
  HOLD_REASONS,
  MARKS,
  MAX_BATCH_ITEMS,
  MAX_NOTE_LENGTH,
  NOTE_FIELDS,
  REJECT_REASONS,
} from './marks';

const stamped = {
  id,
  sessionId: id,
  clientMarkedAt: instant,
  /** The correction that was added to the device's clock to make `clientMarkedAt`. */
  clockOffsetMs: z.number().optional(),
};

/** The items that compete for a place in a register. */
export const batchItemSchema = z.discriminatedUnion('kind', [
  z.object({
    ...stamped,
    kind: z.literal('mark'),
    studentId: id,
    mark: z.enum(MARKS).nullable(),
    /** From "Mark all present" or "Rest absent". With a null mark, it undoes the sender's fill. */
    fill: z.boolean().optional(),
    /** Adds a child of the hub to this one session. */
    walkIn: z.boolean().optional(),
    /** A coordinator means this mark for a locked register, so the lock does not hold it. */
    approved: z.boolean().optional(),
  }),
  z.object({
    ...stamped,
    kind: z.literal('note'),
    field: z.enum(NOTE_FIELDS),
    text: text(MAX_NOTE_LENGTH),
  }),
]);
export type BatchItem = z.infer<typeof batchItemSchema>;

/** An extra class, which the sender teaches. `sessionId` is the device's choice. */
export const sessionItemSchema = z
  .object({
    ...stamped,
    kind: z.literal('session'),
    courseId: id,
    startsAt: newSessionSchema.shape.startsAt,
    endsAt: newSessionSchema.shape.endsAt,
  })
  .refine(({ startsAt, endsAt }) => {
    const length = Date.parse(endsAt) - Date.parse(startsAt);
    return length > 0 && length <= MAX_SESSION_MS;
  });
export type SessionItem = z.infer<typeof sessionItemSchema>;

/** A child new to the session's hub. `publicCode` is one of the device's spare student IDs. */
const newcomerItemSchema = z.object({
  ...stamped,
  kind: z.literal('newcomer'),
  studentId: id,
  publicCode: z.string().regex(PUBLIC_CODE),
  avatarKey: z.enum(AVATAR_KEYS),
});
export type NewcomerItem = z.infer<typeof newcomerItemSchema>;

/** Takes back the sender's earlier marks for this child that still wait for a coordinator. */
const withdrawalItemSchema = z.object({ ...stamped, kind: z.literal('withdrawal'), studentId: id });
export type WithdrawalItem = z.infer<typeof withdrawalItemSchema>;

/** Everything that a batch may carry. */
export const attendanceItemSchema = z.discriminatedUnion('kind', [
  ...batchItemSchema.options,
  sessionItemSchema,
  newcomerItemSchema,
  withdrawalItemSchema,
]);
export type AttendanceItem = z.infer<typeof attendanceItemSchema>;

/** An earlier reply's `receipt`, with the `stubOf` each item that it did not reject, in order. */
const receiptSchema = z.object({
  sealed: z.string(),
  stubs: z.array(z.string()).max(MAX_BATCH_ITEMS),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** Items are checked one by one, so that a bad one cannot fail its batch. */
export const batchSchema = z.object({
  batchId: z.guid(),
  /** The device's uncorrected clock at sending, in ISO 8601 or epoch milliseconds. */
  deviceTime: z.union([instant, z.number()]).optional(),
  items: z.array(z.unknown()),
  /** For items that are sent again after a restore, which are then judged as they first were. */
  receipts: z.array(receiptSchema).max(MAX_BATCH_ITEMS).optional(),
});
export type Batch = z.infer<typeof batchSchema>;

export const itemResultSchema = z.discriminatedUnion('status', [
  /** An extra class that a colleague had started too is answered with that one's `sessionId`. */
  z.object({ status: z.literal('applied'), sessionId: id.optional() }),
  /** `current` is the value that won. A replaced phone is not told. */
  z.object({ status: z.literal('superseded'), current: z.string().nullable().optional() }),
  /** With a `decision`, it no longer waits. */
  z.object({
    status: z.literal('held'),
    reason: z.enum(HOLD_REASONS),
    decision: z.enum(DECISIONS).optional(),
  }),
  z.object({ status: z.literal('rejected'), reason: z.enum(REJECT_REASONS) }),
]);
export type ItemResult = z.infer<typeof itemResultSchema>;

export const batchReplySchema = z.object({
  batchId: z.string(),
  serverTime: instant,
  results: z.array(itemResultSchema),
  epoch,
  receipt: z.string().optional(),
});
export type BatchReply = z.infer<typeof batchReplySchema>;

export const historyEntrySchema = z.object({
  id,
  sessionId: id,
  kind: z.enum(['mark', 'note', 'session', 'newcomer', 'withdrawal']),
  studentId: id.optional(),
  mark: z.enum(MARKS).nullable().optional(),
  field: z.enum(NOTE_FIELDS).optional(),
  text: z.string().optional(),
  fill: z.boolean(),
  doubtful: z.boolean(),
  /** `applied` for the item that stands now. */
  status: z.enum(['applied', 'superseded', 'held']),
  reason: z.enum(HOLD_REASONS).nullable(),
  /** How a held item stopped waiting. */
  decision: z.enum(DECISIONS).nullable(),
  markedBy: id,
  markedByPhone: z.string().nullable(),
  clientMarkedAt: instant,
  syncedAt: instant,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** Narrows the history to one child's marks, or to one note. */
export const historyQuerySchema = z.object({
  studentId: id.optional(),
  field: z.enum(NOTE_FIELDS).optional(),
});
