import * as z from 'zod';

import { MARKS } from '../attendance/marks';
import { id, instant, phone } from '../fields';
import { studentBadgeSchema } from '../students/schemas';

export const newcomerSchema = z.object({
  student: studentBadgeSchema,
  /** The sessions at which the child was marked, oldest first. */
  visits: z.array(
    z.object({
      sessionId: id,
      courseId: id,
      courseTitle: z.string(),
      startsAt: instant,
      mark: z.enum(MARKS),
    }),
  ),
});
export type Newcomer = z.infer<typeof newcomerSchema>;

/** The child is new to the hub. An enrolment starts with their first visit to that course. */
export const admissionSchema = z.object({
  guardianPhone: phone.optional(),
  courseId: id.optional(),
});
export type Admission = z.output<typeof admissionSchema>;

/** `intoId` is the child who is kept, with their student ID and avatar. */
export const mergeSchema = z.object({ intoId: id });
