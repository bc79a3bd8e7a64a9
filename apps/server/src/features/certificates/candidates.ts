import { shortfallOf } from '@makerspace/domain/certificates/eligibility';
import type { Candidate, CertificateCourses } from '@makerspace/domain/certificates/schemas';
import { type CandidateStatus, standingOf } from '@makerspace/domain/certificates/standing';
import type { Course } from '@makerspace/domain/courses/schemas';
import { hasEnded } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { groupBy } from '../../platform/db/bulk';
import { readCourseRegister } from '../attendance/course-register';

/** Everyone on the course's register, judged on the marks as they stand now. */
export async function readCandidates(ctx: Context, course: Course): Promise<Candidate[]> {
  const { sessions, rows } = await readCourseRegister(ctx, course);
  const certificates = await ctx.db
    .selectFrom('certificates')
    .select(['id', 'studentId', 'source', 'revokedAt'])
    .where('courseId', '=', course.id)
    .orderBy('issuedAt', 'desc')
    .execute();
  const certificatesOf = groupBy(certificates, (certificate) => certificate.studentId);
  const openEnrollments = await ctx.db
    .selectFrom('enrollments')
    .select('studentId')
    .where('courseId', '=', course.id)
    .where((eb) => eb('endDate', 'is', null).or('endDate', '>=', course.endDate))
    .execute();
  const stayed = new Set(openEnrollments.map((enrollment) => enrollment.studentId));

  return rows.map(({ student, counts, percentage, cells }) => {
    const own = certificatesOf.get(student.id) ?? [];
    const shown = own.find((certificate) => certificate.revokedAt === null) ?? own[0];
    return {
      student,
      counts,
      percentage,
      sessionCount: cells.filter(Boolean).length,
      unmarkedSessions: sessions.filter((_, index) => cells[index] === 'unmarked'),
      isWithdrawn: !stayed.has(student.id),
      shortfall: shortfallOf(course, percentage, ctx.now()),
      certificate: shown
        ? { id: shown.id, source: shown.source, status: shown.revokedAt ? 'revoked' : 'valid' }
        : null,
    };
  });
}

async function countStandings(
  ctx: Context,
  course: Course,
): Promise<Record<CandidateStatus, number>> {
  const standings = { review: 0, ready: 0, check: 0, ineligible: 0, issued: 0 };
  for (const candidate of await readCandidates(ctx, course)) standings[standingOf(candidate)] += 1;
  return standings;
}

/** Each ended course costs a reading of its register, so only the latest few are listed. */
export async function readCertificateCourses(
  ctx: Context,
  hubId: string,
  endedLimit: number,
): Promise<CertificateCourses> {
  const courses = await ctx.db
    .selectFrom('courses')
    .selectAll()
    .where('hubId', '=', hubId)
    .orderBy('endDate', 'desc')
    .orderBy('title')
    .execute();
  const now = ctx.now();
  const over = courses.filter((course) => hasEnded(course, now));
  const ended = [];
  for (const course of over.slice(0, endedLimit)) {
    ended.push({ ...course, standings: await countStandings(ctx, course) });
  }
  const running = courses.filter((course) => !hasEnded(course, now));
  return { running, ended, hasMore: over.length > endedLimit };
}
