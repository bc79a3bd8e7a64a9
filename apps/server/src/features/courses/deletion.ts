import { NOTE_FIELDS } from '@makerspace/domain/attendance/marks';
import type { Course } from '@makerspace/domain/courses/schemas';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import { writeInHub } from '../../platform/write';
import { editSessions, type Order } from '../sessions/edits';
import { sessionNews } from '../sessions/news';
import { sessionsOf } from '../sessions/queries';
import type { Act } from '../sessions/questions';
import { tellOfEdits } from '../sessions/telling';
import { courseProblems } from './problems';
import { announceCourse, auditCourse, readCourse } from './queries';

/** A mark that waits for a coordinator counts as one. */
async function checkUnused({ db }: Context, courseId: string, sessionIds: string[]): Promise<void> {
  const mark = await db
    .selectFrom('attendanceHistory')
    .select('id')
    .where('sessionId', 'in', anyOf(db, sessionIds))
    .where('subject', 'not in', NOTE_FIELDS)
    .where('value', 'is not', null)
    .where((eb) =>
      eb('stands', '=', 1).or(eb('heldReason', 'is not', null).and('decision', 'is', null)),
    )
    .executeTakeFirst();
  if (mark) throw courseProblems.course_has_marks();
  const certificate = await db
    .selectFrom('certificates')
    .select('id')
    .where('courseId', '=', courseId)
    .executeTakeFirst();
  if (certificate) throw courseProblems.course_has_certificates();
}

/** Undoes a course that was a mistake. Whoever expected one of its sessions hears that it is cancelled. */
export function deleteCourse(ctx: Context, act: Act, { id, hubId }: Course): Promise<void> {
  return writeInHub(ctx, hubId, ['courses', 'sessions', 'rosters', 'covers'], async (tx) => {
    const course = await readCourse(tx, id);
    const sessions = await sessionsOf(tx, id);
    const sessionIds = sessions.map((session) => session.id);
    await checkUnused(tx, id, sessionIds);

    const orders = sessions
      .filter(({ endsAt }) => Date.parse(endsAt) > tx.now())
      .map((session): Order => ({ session, status: 'cancelled' }));
    await tellOfEdits(tx, act, await editSessions(tx, orders), (edits, reader) => {
      const { kind, values } = sessionNews(edits, reader);
      return { kind, values: { ...values, isGone: true } };
    });
    await announceCourse(tx, id);

    const { db } = tx;
    const ids = anyOf(db, sessionIds);
    await db
      .updateTable('projects')
      .set({ sessionId: null })
      .where('sessionId', 'in', ids)
      .execute();
    for (const table of [
      'attendanceHistory',
      'coverRequests',
      'invitations',
      'sessionFeedback',
    ] as const) {
      await db.deleteFrom(table).where('sessionId', 'in', ids).execute();
    }
    for (const table of ['courseFeedback', 'enrollments', 'markedCourses', 'sessions'] as const) {
      await db.deleteFrom(table).where('courseId', '=', id).execute();
    }
    await db.deleteFrom('courses').where('id', '=', id).execute();
    await auditCourse(tx, act, 'course_deleted', course);
  });
}
