import * as z from 'zod';

import { MARKS } from '../attendance/marks';
import { termSchema } from '../attendance/report-schemas';
import { courseSchema } from '../courses/schemas';
import { courseFeedbackSchema, sessionFeedbackSchema } from '../feedback/schemas';
import { day, id, listOf } from '../fields';
import { invitationSchema } from '../invitations/schemas';
import { sessionSchema, sessionSummarySchema } from '../sessions/schemas';
import { studentBadgeSchema } from '../students/schemas';

/** Whether a guardian has said that the child will not come. */
const hasApology = z.boolean().optional();

export const childSessionSchema = sessionSchema.extend({
  mark: z.enum(MARKS).nullable(),
  hasApology,
});
export type ChildSession = z.infer<typeof childSessionSchema>;

const ownFeedback = sessionFeedbackSchema.pick({ stars: true, note: true }).nullable();

export const calendarQuerySchema = z.object({ before: day.optional() });

/**
 * Whole months of a child's sessions, newest first, from the day `next` on. The first page also has
 * all that is still to come. `terms` tallies the whole of each course that has a session on the page.
 */
export const childCalendarSchema = listOf(
  childSessionSchema.extend({ feedback: ownFeedback }),
).extend({ terms: z.array(termSchema) });
export type ChildCalendar = z.infer<typeof childCalendarSchema>;

/** `latest` is how many attended sessions to list. Without it, all are. */
export const familyQuerySchema = z.object({
  latest: z.coerce.number<number>().int().min(1).optional(),
});

const attendedSessionSchema = sessionSchema
  .pick({ id: true, courseTitle: true, title: true, startsAt: true })
  .extend({ feedback: ownFeedback });
export type AttendedSession = z.infer<typeof attendedSessionSchema>;

const endedCourseSchema = courseSchema
  .pick({ id: true, title: true, startDate: true, endDate: true })
  .extend({ feedback: courseFeedbackSchema.nullable() });
export type EndedCourse = z.infer<typeof endedCourseSchema>;

const childInvitationSchema = invitationSchema.extend({ session: sessionSummarySchema });
export type ChildInvitation = z.infer<typeof childInvitationSchema>;

/** One child's part of the home screen. The feedback in it is the caller's own. */
export const childSchema = studentBadgeSchema.extend({
  hubId: id,
  hubName: z.string(),
  hubContact: z.string(),
  /** The next few, so that a phone offline can move on, and at least one that is not cancelled. */
  upcoming: z.array(sessionSummarySchema.extend({ hasApology })),
  /** Newest first. */
  attended: z.array(attendedSessionSchema),
  attendedCount: z.int(),
  /** Those whose feedback can still be given or edited, the latest first. */
  endedCourses: z.array(endedCourseSchema),
  /** Those whose session is not over, earliest first. */
  invitations: z.array(childInvitationSchema),
});
export type Child = z.infer<typeof childSchema>;
