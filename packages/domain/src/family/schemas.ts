import * as z from 'zod';

import { MARKS } from '../attendance/marks';
import { courseSchema } from '../courses/schemas';
import { courseFeedbackSchema, sessionFeedbackSchema } from '../feedback/schemas';
import { id } from '../fields';
import { invitationSchema } from '../invitations/schemas';
import { sessionSchema, sessionSummarySchema } from '../sessions/schemas';
import { studentBadgeSchema } from '../students/schemas';

export const childSessionSchema = sessionSchema.extend({ mark: z.enum(MARKS).nullable() });
export type ChildSession = z.infer<typeof childSessionSchema>;

const attendedSessionSchema = sessionSchema
  .pick({ id: true, courseTitle: true, startsAt: true })
  .extend({ feedback: sessionFeedbackSchema.pick({ stars: true, note: true }).nullable() });
export type AttendedSession = z.infer<typeof attendedSessionSchema>;

const endedCourseSchema = courseSchema
  .pick({ id: true, title: true, endDate: true })
  .extend({ feedback: courseFeedbackSchema.nullable() });
export type EndedCourse = z.infer<typeof endedCourseSchema>;

const childInvitationSchema = invitationSchema.extend({ session: sessionSummarySchema });
export type ChildInvitation = z.infer<typeof childInvitationSchema>;

/** One child's part of the home screen. The feedback in it is the caller's own. */
export const childSchema = studentBadgeSchema.extend({
  hubId: id,
  hubName: z.string(),
  /** The next few, cancelled ones included, so that a phone offline can move on to the next. */
  upcoming: z.array(sessionSummarySchema),
  /** Newest first. */
  attended: z.array(attendedSessionSchema),
  /** Those whose feedback can still be given or edited, the latest first. */
  endedCourses: z.array(endedCourseSchema),
  /** Those whose session is not over, earliest first. */
  invitations: z.array(childInvitationSchema),
});
export type Child = z.infer<typeof childSchema>;
