import type { RouteTable } from '../api/declare';
import { listOf } from '../fields';
import { toldSchema } from '../texts/schemas';
import { announcementSchema, newAnnouncementSchema } from './schemas';

export const ANNOUNCEMENT_ROUTES = {
  'GET /announcements': { reply: listOf(announcementSchema) },
  'POST /announcements': {
    body: newAnnouncementSchema,
    reply: announcementSchema.extend(toldSchema.shape),
    creates: true,
  },
} as const satisfies RouteTable;
