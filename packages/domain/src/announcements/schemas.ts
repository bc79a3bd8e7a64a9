import * as z from 'zod';

import { id, instant, line, text } from '../fields';

export const ANNOUNCEMENT_LIMITS = { title: 80, body: 1000 };

export const newAnnouncementSchema = z.object({
  id: id.optional(),
  hubId: id,
  title: line(ANNOUNCEMENT_LIMITS.title),
  body: text(ANNOUNCEMENT_LIMITS.body).min(1),
  /** The staff get it either way. */
  toFamilies: z.boolean().optional(),
});
export type NewAnnouncement = z.output<typeof newAnnouncementSchema>;

export const announcementSchema = newAnnouncementSchema.extend({
  id,
  toFamilies: z.boolean(),
  authorId: id,
  createdAt: instant,
});
export type Announcement = z.infer<typeof announcementSchema>;
