import type { Course } from '@makerspace/domain/courses/schemas';
import type { EndedCourse } from '@makerspace/domain/family/schemas';
import { COURSE_EDIT_MS, editableUntil } from '@makerspace/domain/feedback/rules';
import type { CourseFeedback, CourseRating } from '@makerspace/domain/feedback/schemas';
import { hasEnded, toIso } from '@makerspace/domain/time';
import { v4 as uuid } from 'uuid';

import type { Context } from '../../platform/context';
import type { CourseFeedbackRow } from '../../platform/db/tables/family';
import { announceFeedback, type Author } from './author';
import { feedbackProblems } from './problems';

function toFeedback(row: CourseFeedbackRow): CourseFeedback {
  return { ...row, submittedAt: toIso(row.submittedAt) };
}

/** Ended courses that the child was in for at least a day, so leaving early still gives a say. */
async function listFinished(ctx: Context, studentId: string): Promise<Course[]> {
  const courses = await ctx.db
    .selectFrom('enrollments as place')
    .innerJoin('courses', 'courses.id', 'place.courseId')
    .selectAll('courses')
    .distinct()
    .where('studentId', '=', studentId)
    .where(({ eb, ref }) =>
      eb('place.endDate', 'is', null).or(
        eb('place.endDate', '>=', ref('place.startDate')).and(
          'place.endDate',
          '>=',
          ref('courses.startDate'),
        ),
      ),
    )
    .orderBy('courses.endDate', 'desc')
    .orderBy('courses.id')
    .execute();
  return courses.filter((course) => hasEnded(course, ctx.now()));
}

/** The ended courses on which this guardian can still give or edit feedback. */
export async function listOpenCourses(ctx: Context, author: Author): Promise<EndedCourse[]> {
  const courses = await listFinished(ctx, author.studentId);
  const given = await ctx.db
    .selectFrom('courseFeedback')
    .selectAll()
    .where((eb) => eb.and({ ...author }))
    .execute();
  const feedbackOn = new Map(given.map((row) => [row.courseId, toFeedback(row)]));
  return courses
    .map((course) => ({ ...course, feedback: feedbackOn.get(course.id) ?? null }))
    .filter(({ feedback }) => !feedback || ctx.now() < editableUntil(feedback));
}

export async function rateCourse(
  ctx: Context,
  parentId: string,
  course: Course,
  { studentId, ...rating }: CourseRating,
): Promise<CourseFeedback> {
  const finished = await listFinished(ctx, studentId);
  if (!finished.some(({ id }) => id === course.id)) throw feedbackProblems.course_not_finished();

  const now = ctx.now();
  const row = await ctx.db
    .insertInto('courseFeedback')
    .values({ ...rating, id: uuid(), courseId: course.id, studentId, parentId, submittedAt: now })
    .onConflict((same) =>
      same
        .columns(['studentId', 'parentId', 'courseId'])
        .doUpdateSet(rating)
        .where('courseFeedback.submittedAt', '>', now - COURSE_EDIT_MS),
    )
    .returningAll()
    .executeTakeFirst();
  if (!row) throw feedbackProblems.feedback_locked();
  announceFeedback(ctx, course.hubId, row);
  return toFeedback(row);
}
