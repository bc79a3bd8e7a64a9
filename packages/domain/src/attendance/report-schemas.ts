import * as z from 'zod';

import { courseSchema } from '../courses/schemas';
import { day, id, instant, listOf } from '../fields';
import { sessionSummarySchema } from '../sessions/schemas';
import { studentBadgeSchema } from '../students/schemas';
import { DECISIONS, MARKS, MAX_BATCH_ITEMS } from './marks';
import { historyEntrySchema } from './schemas';

const mark = z.enum(MARKS);
const tallySchema = z.object({
  counts: z.record(mark, z.int()),
  percentage: z.int().nullable(),
});

/** A child's tally in one course, with the course's days. */
export const termSchema = tallySchema.extend({
  courseId: id,
  courseTitle: z.string(),
  startDate: day,
  endDate: day,
});
export type Term = z.infer<typeof termSchema>;

export const attendanceQuerySchema = z.object({
  courseId: id.optional(),
  from: day.optional(),
  to: day.optional(),
});
export type AttendanceQuery = z.infer<typeof attendanceQuerySchema>;

/** A child's marks, oldest first. `from` and `to` narrow `items`, and never the tallies. */
export const studentAttendanceSchema = tallySchema.extend({
  items: z.array(
    z.object({
      sessionId: id,
      mark,
      courseId: id,
      courseTitle: z.string(),
      startsAt: instant,
      endsAt: instant,
      isSpecial: z.boolean(),
      isCancelled: z.boolean(),
      /** Whether it is part of the course's percentage. */
      isCounted: z.boolean(),
    }),
  ),
  /** One tally for each course with a mark, the latest course first. */
  terms: z.array(termSchema),
});
export type StudentAttendance = z.infer<typeof studentAttendanceSchema>;

export const courseRegisterSchema = z.object({
  course: courseSchema,
  /** The sessions that count towards the percentage, oldest first. */
  sessions: z.array(z.object({ id, startsAt: instant })),
  rows: z.array(
    tallySchema.extend({
      student: studentBadgeSchema,
      /** One cell for each session. Null where the child was not enrolled, or had declined. */
      cells: z.array(z.enum([...MARKS, 'unmarked']).nullable()),
    }),
  ),
  /** Marks on days that no enrolment covers, such as a walk-in's. They count towards nothing. */
  visitors: z.array(z.object({ student: studentBadgeSchema, cells: z.array(mark.nullable()) })),
});
export type CourseRegister = z.infer<typeof courseRegisterSchema>;

export const missingRegisterSchema = z.object({
  session: sessionSummarySchema,
  trainerPhone: z.string().nullable(),
  marked: z.int(),
  rosterSize: z.int(),
});
export type MissingRegister = z.infer<typeof missingRegisterSchema>;

export const heldSessionSchema = z.object({
  session: sessionSummarySchema,
  held: z.array(
    historyEntrySchema.extend({
      student: studentBadgeSchema.nullable(),
      /** The mark or note that stands now. */
      current: z.string().nullable(),
    }),
  ),
});
export type HeldSession = z.infer<typeof heldSessionSchema>;

export const heldQuerySchema = z.object({ before: id.optional() });

/** The latest session first. `next` is the `before` of the next page, and `total` counts every page. */
export const heldPageSchema = listOf(heldSessionSchema).extend({ total: z.int() });
export type HeldPage = z.infer<typeof heldPageSchema>;

export const heldDecisionSchema = z.object({
  itemIds: z.array(id).min(1).max(MAX_BATCH_ITEMS),
  decision: z.enum(['accepted', 'declined']),
});
export type HeldDecision = z.infer<typeof heldDecisionSchema>;

export const heldDecisionReplySchema = z.object({
  /** How many this call decided. The others had been decided, replaced or withdrawn before. */
  decided: z.int(),
  /** What stands for each item now. */
  results: z.array(z.object({ id, decision: z.enum(DECISIONS) })),
});
export type HeldDecisionReply = z.infer<typeof heldDecisionReplySchema>;

/** How many of each wait for a coordinator. */
export const reviewCountsSchema = z.object({
  held: z.int(),
  newcomers: z.int(),
  extraClasses: z.int(),
});
export type ReviewCounts = z.infer<typeof reviewCountsSchema>;

export const extraClassSchema = z.object({
  session: sessionSummarySchema,
  trainerPhone: z.string().nullable(),
  counts: tallySchema.shape.counts,
});
export type ExtraClass = z.infer<typeof extraClassSchema>;
