import {
  areFewSessions,
  hangsOnCorrections,
  shortfallOf,
} from '@makerspace/domain/certificates/eligibility';
import type { Candidate, CertificateCourses } from '@makerspace/domain/certificates/schemas';
import { needsReplacing, standingOf } from '@makerspace/domain/certificates/standing';
import type { Course } from '@makerspace/domain/courses/schemas';
import { hasEnded } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { groupBy } from '../../platform/db/bulk';
import type { CertificateRow } from '../../platform/db/tables/certificates';
import { readCourseRegister } from '../attendance/course-register';
import { listWaitingMarks } from '../attendance/held';
import { readConsents } from '../consent/standing';
import { type CourseDetails, isOutdated, readCourseDetails } from './course-details';

/** All that issuing a course's certificates depends on. */
export interface CourseRoll {
  details: CourseDetails;
  sessionCount: number;
  /** By student, in the order of their IDs. */
  candidates: Map<string, Candidate>;
  /** The newest first. */
  certificates: CertificateRow[];
}

const studentsIn = (rows: { studentId: string }[]): Set<string> =>
  new Set(rows.map((row) => row.studentId));

/** Everyone on the course's register, judged on the marks as they stand now. */
export async function readRoll(ctx: Context, course: Course): Promise<CourseRoll> {
  const { db } = ctx;
  const { sessions, rows } = await readCourseRegister(ctx, course);
  const sessionIds = sessions.map(({ id }) => id);
  // Only a session with marks is known to have been taught.
  const taughtIds = sessionIds.filter((_, index) =>
    rows.some(({ cells }) => cells[index] && cells[index] !== 'unmarked'),
  );
  const details = await readCourseDetails(ctx, course, taughtIds);
  const waiting = groupBy(
    await listWaitingMarks(ctx, course.id),
    (it) => it.sessionId + it.studentId,
  );
  const consentsOf = await readConsents(
    ctx,
    rows.map(({ student }) => student.id),
  );
  const certificates = await db
    .selectFrom('certificates')
    .selectAll()
    .where('courseId', '=', course.id)
    .orderBy('issuedAt', 'desc')
    .execute();
  const certificatesOf = groupBy(certificates, (certificate) => certificate.studentId);
  const stayed = await db
    .selectFrom('enrollments')
    .select('studentId')
    .where('courseId', '=', course.id)
    .where((eb) => eb('endDate', 'is', null).or('endDate', '>=', course.endDate))
    .execute()
    .then(studentsIn);
  const heldBack = await db
    .selectFrom('certificateHolds')
    .select('studentId')
    .where('courseId', '=', course.id)
    .execute()
    .then(studentsIn);

  const candidates = rows.map(({ student, counts, percentage, cells }): Candidate => {
    const own = certificatesOf.get(student.id) ?? [];
    const shown = own.find((certificate) => certificate.revokedAt === null) ?? own[0];
    const unmarkedSessions = sessions.filter((_, index) => cells[index] === 'unmarked');
    const shortfall = shortfallOf(course, percentage, ctx.now());
    const attendedAtMost = counts.present + counts.late + unmarkedSessions.length;
    const possibleMarks = sessionIds.flatMap((sessionId, index) => {
      const cell = cells[index];
      const asked = waiting.get(sessionId + student.id)?.map(({ mark }) => mark) ?? [];
      return cell ? [[cell === 'unmarked' ? null : cell, ...asked]] : [];
    });
    return {
      ...{ student, counts, percentage, unmarkedSessions, shortfall },
      sessionCount: cells.filter(Boolean).length,
      hasFewSessions: !shortfall && areFewSessions(course, attendedAtMost, sessions.length),
      hasDecisiveCorrection: hangsOnCorrections(course, possibleMarks),
      isWithdrawn: !stayed.has(student.id),
      isHeldBack: heldBack.has(student.id),
      isRefused: consentsOf(student.id).takingPart.consent === 'refused',
      certificate: shown
        ? {
            id: shown.id,
            source: shown.source,
            status: shown.revokedAt ? 'revoked' : 'valid',
            isOutdated: !shown.revokedAt && isOutdated(shown, { ...details, ...student }),
          }
        : null,
    };
  });
  return {
    ...{ details, certificates, sessionCount: sessions.length },
    candidates: new Map(candidates.map((candidate) => [candidate.student.id, candidate])),
  };
}

async function withTallies(ctx: Context, course: Course): Promise<CertificateCourses['ended'][0]> {
  const standings = { review: 0, ready: 0, check: 0, ineligible: 0, issued: 0 };
  const candidates = [...(await readRoll(ctx, course)).candidates.values()];
  for (const candidate of candidates) standings[standingOf(candidate)] += 1;
  return { ...course, standings, outdated: candidates.filter(needsReplacing).length };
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
  for (const course of over.slice(0, endedLimit)) ended.push(await withTallies(ctx, course));
  const running = courses.filter((course) => !hasEnded(course, now));
  return { running, ended, hasMore: over.length > endedLimit };
}
