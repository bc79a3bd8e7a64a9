import * as z from 'zod';

import { id, instant } from '../fields';
import { studentBadgeSchema } from '../students/schemas';

export const apologySchema = z.object({ sessionId: id, studentId: id, hasApology: z.boolean() });
export type Apology = z.infer<typeof apologySchema>;

export const absenteeSchema = z.object({
  student: studentBadgeSchema,
  missed: z.int(),
  /** The start of the first of those sessions. */
  since: instant,
  courseTitles: z.array(z.string()),
  /** For coordinators only. */
  guardianPhones: z.array(z.string()).optional(),
});
export type Absentee = z.infer<typeof absenteeSchema>;
