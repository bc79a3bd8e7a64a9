import * as z from 'zod';

import { id, instant, listOf } from '../fields';

const aboutSession = { courseTitle: z.string(), startsAt: instant };

/** A notification is stored as its kind and values, so that it reads in any language later. */
export const notificationContentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('session_change'),
    values: z.object({
      ...aboutSession,
      change: z.enum(['added', 'moved', 'reassigned', 'cancelled', 'reinstated']),
      endsAt: instant,
      /** The reader's child, when the reader is a guardian. */
      publicCode: z.string().optional(),
      /** Whether the reader teaches it now, when the reader is a trainer. */
      yours: z.boolean().optional(),
    }),
  }),
  z.object({
    kind: z.literal('cover_request'),
    values: z.object({ ...aboutSession, sessionId: id, filled: z.boolean() }),
  }),
  z.object({
    kind: z.literal('announcement'),
    values: z.object({ hubId: id, title: z.string(), body: z.string() }),
  }),
  z.object({
    kind: z.literal('invitation'),
    values: z.object({ ...aboutSession, publicCode: z.string() }),
  }),
  z.object({
    kind: z.literal('certificate'),
    values: z.object({ courseTitle: z.string(), publicCode: z.string() }),
  }),
]);
export type NotificationContent = z.infer<typeof notificationContentSchema>;

export const notificationSchema = z
  .object({
    id,
    userId: id,
    refId: id,
    /** Set when the reader gets it as this child's guardian, and null when as staff. */
    studentId: id.nullable(),
    /** In the account's language. The app words them afresh from `values`. */
    title: z.string(),
    body: z.string(),
    createdAt: instant,
    readAt: instant.nullable(),
  })
  .and(notificationContentSchema);
export type Notification = z.infer<typeof notificationSchema>;

/** Newest first. `unread` counts the whole inbox, and `next` is the `before` of the next page. */
export const inboxPageSchema = listOf(notificationSchema).extend({ unread: z.int() });
export type InboxPage = z.infer<typeof inboxPageSchema>;

export const inboxQuerySchema = z.object({ before: id.optional() });

/** `upTo` also takes every older notification, but none that the reader has yet to be shown. */
export const readingSchema = z.union([z.object({ id }), z.object({ upTo: id })]);
export type Reading = z.infer<typeof readingSchema>;
