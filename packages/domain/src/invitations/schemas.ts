import * as z from 'zod';

import { id, instant } from '../fields';
import { sessionSummarySchema } from '../sessions/schemas';
import { studentBadgeSchema } from '../students/schemas';
import { ANSWERS, INVITATION_STATUSES } from './status';

export const invitationSchema = z.object({
  id,
  sessionId: id,
  studentId: id,
  status: z.enum(INVITATION_STATUSES),
  respondedBy: id.nullable(),
  respondedAt: instant.nullable(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const newInvitationSchema = z.object({ id: id.optional(), sessionId: id, studentId: id });

export const guestListSchema = z.object({
  session: sessionSummarySchema,
  invitations: z.array(invitationSchema),
  /** All of the hub's students, invited or not. */
  students: z.array(studentBadgeSchema),
});
export type GuestList = z.infer<typeof guestListSchema>;

export const newGuestsSchema = z.object({ studentIds: z.array(id).min(1).max(5000) });

export const responseSchema = z.object({ status: z.enum(ANSWERS) });
