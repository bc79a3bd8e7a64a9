import * as z from 'zod';

import { id, line, lineOrEmpty, phone } from '../fields';
import { STAFF_ROLES } from '../people';
import { askSchema } from '../sessions/schemas';

export const hubSchema = z.object({
  id,
  name: z.string(),
  district: z.string(),
  /** How the public reaches the hub. It may be empty. */
  contact: z.string(),
  trainersSeeFeedback: z.boolean(),
  /** Whether absence notices also go by text. */
  absenceTexts: z.boolean(),
});
export type Hub = z.infer<typeof hubSchema>;

export const newHubSchema = z.object({ name: line(120), district: line(60), coordinator: phone });
export type NewHub = z.output<typeof newHubSchema>;

export const newStaffSchema = z.object({ phone, role: z.enum(STAFF_ROLES) });
export type NewStaff = z.output<typeof newStaffSchema>;

/** No names are stored, so staff know each other by phone number. */
export const staffMemberSchema = z.object({
  id,
  phone: z.string().nullable(),
  roles: z.array(z.enum(STAFF_ROLES)),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const staffDutySchema = staffMemberSchema.extend({ upcomingSessions: z.int() });
export type StaffDuty = z.infer<typeof staffDutySchema>;

/** `successorId` takes over the upcoming sessions of someone who is leaving the hub. */
export const staffRemovalSchema = askSchema.extend({ successorId: id.optional() });
export type StaffRemoval = z.output<typeof staffRemovalSchema>;

export const hubSettingsSchema = newHubSchema
  .pick({ name: true, district: true })
  .extend({
    contact: lineOrEmpty(160),
    trainersSeeFeedback: z.boolean(),
    absenceTexts: z.boolean(),
  })
  .partial();
export type HubSettings = z.infer<typeof hubSettingsSchema>;
