import * as z from 'zod';

import { id, instant } from '../fields';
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

export const newInvitationSchema = invitationSchema.pick({ sessionId: true, studentId: true });

export const guestListSchema = z.object({ studentIds: z.array(id).min(1).max(5000) });

export const responseSchema = z.object({ status: z.enum(ANSWERS) });
