import * as z from 'zod';

import { id, instant } from '../fields';
import { notificationContentSchema } from '../notifications/schemas';

/** Part of the reply to an act whose news can also go to families by text. */
export const toldSchema = z.object({ bulletinId: id.optional() });
export type Told = z.infer<typeof toldSchema>;

/** What one act told families, with no child named. */
const bulletinSchema = z.object({ id, content: notificationContentSchema, createdAt: instant });
export type Bulletin = z.infer<typeof bulletinSchema>;

export const bulletinReportSchema = bulletinSchema.extend({
  hubName: z.string(),
  /** False once its days have passed, or its sessions have changed again. */
  isCurrent: z.boolean(),
  hasGateway: z.boolean(),
  leftToday: z.int(),
  /** The guardians who have it in their inbox, each counted once. */
  guardians: z.object({
    untexted: z.int(),
    optedOut: z.int(),
    queued: z.int(),
    sent: z.int(),
    failed: z.int(),
  }),
});
export type BulletinReport = z.infer<typeof bulletinReportSchema>;

export const hubTextsSchema = z.object({
  hasGateway: z.boolean(),
  dailyCap: z.int(),
  sentToday: z.int(),
  /** Both are of the last week, newest first. Bulletins that are still current stay longer. */
  bulletins: z.array(bulletinSchema),
  failures: z.array(
    bulletinSchema.extend({
      bulletinId: id.nullable(),
      phone: z.string().nullable(),
      cause: z.enum(['gateway', 'cap', 'outdated']),
    }),
  ),
});
export type HubTexts = z.infer<typeof hubTextsSchema>;

/** Sign-in codes are sent either way. */
export const textChoiceSchema = z.object({ wanted: z.boolean() });
export const textSettingSchema = textChoiceSchema.extend({ hasGateway: z.boolean() });
export type TextSetting = z.infer<typeof textSettingSchema>;
