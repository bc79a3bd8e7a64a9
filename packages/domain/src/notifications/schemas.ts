import * as z from 'zod';

import { id, instant } from '../fields';

const aboutSession = { courseTitle: z.string(), startsAt: instant };

/** A notification is stored as its kind and values, so that it reads in any language later. */
export const notificationContentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('session_change'),
    values: z.object({ ...aboutSession, cancelled: z.boolean() }),
  }),
  z.object({ kind: z.literal('cover_request'), values: z.object(aboutSession) }),
  z.object({
    kind: z.literal('announcement'),
    values: z.object({ title: z.string(), body: z.string() }),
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
    studentId: id.nullable(),
    createdAt: instant,
    readAt: instant.nullable(),
  })
  .and(notificationContentSchema);
export type Notification = z.infer<typeof notificationSchema>;
