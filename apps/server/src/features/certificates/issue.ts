import type { IssueRequest, ManualIssue } from '@makerspace/domain/certificates/schemas';
import { cautionsOf } from '@makerspace/domain/certificates/standing';
import type { Course } from '@makerspace/domain/courses/schemas';
import { dayOf } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf, insertAll } from '../../platform/db/bulk';
import type { CertificateRow } from '../../platform/db/tables/certificates';
import { isRepeat } from '../../platform/repeats';
import { found } from '../../policy';
import { award, type Grant, type Outcome } from './award';
import type { CourseRoll } from './candidates';
import { certificateProblems } from './problems';
import { findCertificate } from './queries';
import { storeCertificates, storeRevocation, tellFamilies } from './records';

interface Order {
  actorId: string;
  course: Course;
}

function refusal(studentId: string, reason: Outcome['reason']): Outcome {
  return { studentId, status: 'ineligible', reason };
}

function existing({ certificates }: CourseRoll, studentId: string): Outcome | undefined {
  const row = certificates.find((it) => it.studentId === studentId && it.revokedAt === null);
  return row && { studentId, status: 'exists', row };
}

/** What every way of issuing asks: the child is on the course, and nobody has refused. */
function grant(roll: CourseRoll, studentId: string, how: Omit<Grant, 'student'>): Grant | Outcome {
  const candidate = roll.candidates.get(studentId);
  if (!candidate) return refusal(studentId, 'not_on_course');
  if (candidate.isRefused) return refusal(studentId, 'consent_refused');
  return { ...how, student: candidate.student };
}

async function recordIssue(tx: Context, order: Order, rows: CertificateRow[]): Promise<void> {
  const studentIds = rows.map((row) => row.studentId);
  await tx.db
    .deleteFrom('certificateHolds')
    .where('courseId', '=', order.course.id)
    .where('studentId', 'in', anyOf(tx.db, studentIds))
    .execute();
  await storeCertificates(tx, order.actorId, rows);
  await tellFamilies(tx, 'issued', rows);
}

export async function issueFromAttendance(
  ctx: Context,
  order: Order,
  { studentIds, heldBackIds = [], seenCautions }: IssueRequest,
): Promise<Outcome[]> {
  function judge(roll: CourseRoll, studentId: string): Grant | Outcome {
    const verdict =
      existing(roll, studentId) ??
      grant(roll, studentId, { source: 'attendance', issueReason: null });
    if (!('student' in verdict)) return verdict;
    const candidate = found(roll.candidates.get(studentId));
    if (candidate.shortfall) return refusal(studentId, candidate.shortfall);
    const isAsSeen =
      !seenCautions || cautionsOf(candidate).every((it) => seenCautions[studentId]?.includes(it));
    return isAsSeen ? verdict : refusal(studentId, 'changed');
  }

  const outcomes = await award(ctx, order.course, {
    judge: (roll) => [...new Set(studentIds)].map((studentId) => judge(roll, studentId)),
    async commit(tx, rows, roll) {
      const holds = [...new Set(heldBackIds)]
        .filter((id) => roll.candidates.get(id)?.isHeldBack === false && !existing(roll, id))
        .map((studentId) => ({ studentId, courseId: order.course.id }));
      await insertAll(tx.db, 'certificateHolds', holds);
      await recordIssue(tx, order, rows);
    },
  });
  return studentIds.map((id, place) => {
    const outcome = found(outcomes.find(({ studentId }) => studentId === id));
    return outcome.row && studentIds.indexOf(id) < place
      ? { ...outcome, status: 'exists' }
      : outcome;
  });
}

export async function issueManually(
  ctx: Context,
  order: Order,
  { id, studentId, reason }: ManualIssue,
): Promise<CertificateRow> {
  const { course } = order;
  const earlier = id ? await findCertificate(ctx, id) : undefined;
  if (isRepeat(earlier, { studentId, courseId: course.id })) return earlier;
  if (course.startDate > dayOf(ctx.now())) throw certificateProblems.course_not_started();

  const how = { id, source: 'manual', issueReason: reason } as const;
  const [outcome] = await award(ctx, course, {
    judge: (roll) => [existing(roll, studentId) ?? grant(roll, studentId, how)],
    commit: (tx, rows) => recordIssue(tx, order, rows),
  });
  if (outcome?.reason === 'consent_refused')
    throw certificateProblems.consent_refused({ status: outcome.status, reason: outcome.reason });
  if (!outcome?.row) throw certificateProblems.not_on_course();
  if (outcome.status === 'exists' && outcome.row.id !== id)
    throw certificateProblems.certificate_exists();
  return outcome.row;
}

/**
 * Corrects what is printed, and does not judge the award again. Naming the certificates makes a
 * repeat harmless, and brings back none that a colleague has revoked.
 */
export function replaceCertificates(
  ctx: Context,
  { actorId, course }: Order,
  certificateIds: string[],
): Promise<Outcome[]> {
  function judge(roll: CourseRoll, id: string): Grant | Outcome {
    const old = found(roll.certificates.find((row) => row.id === id));
    const { studentId, source, issueReason } = old;
    if (old.revokedAt === null) return grant(roll, studentId, { source, issueReason });
    return (old.replacedBy && existing(roll, studentId)) || refusal(studentId, 'changed');
  }

  return award(ctx, course, {
    judge: (roll) => [...new Set(certificateIds)].map((id) => judge(roll, id)),
    async commit(tx, rows, roll) {
      for (const { id, studentId } of rows) {
        const revocation = { revokedAt: tx.now(), revokeReason: null, replacedBy: id };
        await storeRevocation(tx, actorId, found(existing(roll, studentId)?.row).id, revocation);
      }
      await storeCertificates(tx, actorId, rows);
      await tellFamilies(tx, 'replaced', rows);
    },
  });
}
