import * as z from 'zod';

import * as fields from '../fields';
import { KINDS, type NotificationContent } from './kinds';

const { id, instant, listOf } = fields;

export const notificationContentSchema = z.union(
  Object.entries(KINDS).map(([name, kind]) =>
    z.object({ kind: z.literal(name), values: kind.values({ ...fields, z }) }),
  ),
) as z.ZodType<NotificationContent, NotificationContent>;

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
