import { isLocked } from '@makerspace/domain/attendance/windows';
import type { Course } from '@makerspace/domain/courses/schemas';
import { dayOf, timeOf } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { createWorkerPool } from '../../platform/workers/pool';
import { expectedAt } from '../sessions/rosters';
import { badgesOf } from '../students/queries';
import type { BlankRegisterJob } from './blank-register.worker';
import { attendanceProblems } from './problems';

const MAX_SESSIONS = 30;
const MAX_STUDENTS = 500;

const printer = createWorkerPool<BlankRegisterJob, Uint8Array>({
  name: 'blank-register',
  timeLimitMs: 60_000,
  memoryLimitMb: 1024,
  concurrency: 1,
});

/** A PDF to mark by hand: the course's students, against its next sessions and those still open. */
export async function printBlankRegister(ctx: Context, course: Course): Promise<Uint8Array> {
  const { db } = ctx;
  const now = ctx.now();
  const all = await db
    .selectFrom('sessions')
    .select(['id', 'courseId', 'startsAt', 'endsAt'])
    .where('courseId', '=', course.id)
    .where('status', '!=', 'cancelled')
    .orderBy('startsAt')
    .execute();
  const sessions = all.filter(({ endsAt }) => !isLocked(endsAt, now)).slice(0, MAX_SESSIONS);
  const expected = await expectedAt(ctx, sessions);
  const staying = await db
    .selectFrom('enrollments')
    .select('studentId')
    .where('courseId', '=', course.id)
    .where('endDate', 'is', null)
    .execute();
  const ids = new Set([
    ...staying.map((it) => it.studentId),
    ...[...expected.values()].flatMap((it) => [...it]),
  ]);
  if (ids.size > MAX_STUDENTS) throw attendanceProblems.register_too_long({ limit: MAX_STUDENTS });

  const students = [...(await badgesOf(ctx, ids)).values()];
  return printer.run({
    title: course.title,
    sessions: sessions.map(({ startsAt }) => ({ day: dayOf(startsAt), time: timeOf(startsAt) })),
    students: students.map((student) => ({
      ...student,
      expected: sessions.map(({ id }) => expected.get(id)?.has(student.id) === true),
    })),
    now,
  });
}
