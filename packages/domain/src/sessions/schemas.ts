import * as z from 'zod';

import { id, instant } from '../fields';

export const sessionSchema = z.object({
  id,
  courseId: id,
  courseTitle: z.string(),
  hubId: id,
  trainerId: id,
  startsAt: instant,
  endsAt: instant,
  status: z.enum(['scheduled', 'changed', 'cancelled', 'completed']),
  isSpecial: z.boolean(),
  classwork: z.string(),
  outcomes: z.string(),
  homework: z.string(),
  updatedAt: instant,
});
export type Session = z.infer<typeof sessionSchema>;

export const sessionSummarySchema = sessionSchema.omit({
  classwork: true,
  outcomes: true,
  homework: true,
});
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

export const newSessionSchema = z.object({
  courseId: id,
  trainerId: id,
  startsAt: instant,
  endsAt: instant,
  isSpecial: z.boolean().default(false),
});
export type NewSession = z.output<typeof newSessionSchema>;
