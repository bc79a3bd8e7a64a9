import * as z from 'zod';

import { day, id, instant, listOf, text } from '../fields';
import { studentBadgeSchema } from '../students/schemas';
import { MAX_COURSE_TEXT, MAX_SESSION_NOTE, STARS } from './rules';

const stars = z.int().min(1).max(STARS.length);

export const sessionRatingSchema = z.object({
  studentId: id,
  stars,
  note: text(MAX_SESSION_NOTE).default(''),
});
export type SessionRating = z.output<typeof sessionRatingSchema>;

export const sessionFeedbackSchema = z.object({
  id,
  sessionId: id,
  studentId: id,
  parentId: id,
  stars,
  note: z.string(),
  updatedAt: instant,
});
export type SessionFeedback = z.infer<typeof sessionFeedbackSchema>;

export const courseRatingSchema = z.object({
  studentId: id,
  stars,
  text: text(MAX_COURSE_TEXT).default(''),
});
export type CourseRating = z.output<typeof courseRatingSchema>;

export const courseFeedbackSchema = z.object({
  id,
  courseId: id,
  studentId: id,
  parentId: id,
  stars,
  text: z.string(),
  submittedAt: instant,
});
export type CourseFeedback = z.infer<typeof courseFeedbackSchema>;

export const reviewFilterSchema = z.object({ courseId: id.optional(), sessionId: id.optional() });
export type ReviewFilter = z.infer<typeof reviewFilterSchema>;

const ratingsSchema = z.object({
  count: z.int(),
  average: z.number().nullable(),
  spread: z.array(z.int()),
});

export const feedbackSummarySchema = z.object({
  /** `own` is a trainer's view: their own sessions, and no course feedback. */
  scope: z.enum(['all', 'own']),
  sessionRatings: ratingsSchema,
  courseRatings: ratingsSchema,
  /** Every course with feedback, whatever the filter, the latest first. */
  courses: z.array(z.object({ id, title: z.string(), startDate: day, endDate: day })),
  /** The chosen course's rated sessions, the latest first. */
  sessions: z.array(
    z.object({ id, title: z.string().optional(), startsAt: instant, ratings: ratingsSchema }),
  ),
});
export type FeedbackSummary = z.infer<typeof feedbackSummarySchema>;

export const notesQuerySchema = reviewFilterSchema.extend({
  /** The `next` of the page before. */
  after: z
    .string()
    .regex(/^\d{1,15}_[\da-f-]{36}$/)
    .optional(),
});
export type NotesQuery = z.infer<typeof notesQuerySchema>;

/** It never says which guardian wrote it. */
export const feedbackNoteSchema = z.object({
  id,
  student: studentBadgeSchema,
  courseId: id,
  courseTitle: z.string(),
  /** A special session's own title. */
  title: z.string().optional(),
  /** Null for feedback on a whole course. */
  sessionStartsAt: instant.nullable(),
  stars,
  text: z.string(),
  writtenAt: instant,
});
export type FeedbackNote = z.infer<typeof feedbackNoteSchema>;
export const feedbackNotesSchema = listOf(feedbackNoteSchema);
