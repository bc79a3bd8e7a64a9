import { hash, randomBytes } from 'node:crypto';

import type { IssueResult } from '@makerspace/domain/certificates/schemas';
import { VERIFY_CODE_LENGTH, verifyCodeFrom } from '@makerspace/domain/certificates/verify-code';
import type { Course } from '@makerspace/domain/courses/schemas';
import type { StudentBadge } from '@makerspace/domain/students/schemas';
import { v4 as uuid } from 'uuid';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import type { CertificateRow } from '../../platform/db/tables/certificates';
import { guardianIdsOf, notify } from '../../platform/notify';
import { write } from '../../platform/write';
import { readCandidates } from './candidates';
import { certificateProblems } from './problems';
import { announceCertificate, toVerification, verifyUrlOf } from './queries';
import { certificatePrinter } from './render';

interface Order {
  actorId: string;
  course: Course;
  /** Makes it a manual issue. */
  reason?: string;
}

interface Outcome {
  studentId: string;
  status: IssueResult['status'];
  row?: CertificateRow;
}

/** A printed address is for ever, so it is never the one that the server happens to listen on. */
export function canIssue({ config }: Context): boolean {
  return config.demo || config.PUBLIC_URL !== undefined;
}

/** Renders and stores the PDF, and returns the row that would make it a certificate. */
async function print(ctx: Context, order: Order, student: StudentBadge): Promise<CertificateRow> {
  const { course, reason } = order;
  const hub = await ctx.db
    .selectFrom('hubs')
    .select(['id as hubId', 'name as hubName', 'district'])
    .where('id', '=', course.hubId)
    .executeTakeFirstOrThrow();
  const draft: CertificateRow = {
    ...hub,
    id: uuid(),
    verifyCode: verifyCodeFrom(randomBytes(VERIFY_CODE_LENGTH)),
    studentId: student.id,
    publicCode: student.publicCode,
    avatarKey: student.avatarKey,
    courseId: course.id,
    courseTitle: course.title,
    startDate: course.startDate,
    endDate: course.endDate,
    issuedAt: ctx.now(),
    isSpecimen: Number(ctx.config.demo),
    source: reason === undefined ? 'attendance' : 'manual',
    issueReason: reason ?? null,
    revokedAt: null,
    revokeReason: null,
    pdfPath: '',
    pdfSha256: '',
  };
  const verifyUrl = verifyUrlOf(ctx, draft.verifyCode);
  const pdf = await certificatePrinter.run({ ...toVerification(draft), verifyUrl });
  const pdfPath = await ctx.files.write(student.id, 'pdf', pdf);
  return { ...draft, pdfPath, pdfSha256: hash('sha256', pdf) };
}

/** False if another coordinator was quicker, or the child was erased during the printing. */
function record(ctx: Context, actorId: string, row: CertificateRow): Promise<boolean> {
  const { id, studentId, hubId, source, courseTitle, publicCode } = row;
  return write(ctx, async (tx) => {
    const student = tx.db.selectFrom('students').select('id').where('id', '=', studentId);
    if (!(await student.executeTakeFirst())) return false;
    const inserted = await tx.db
      .insertInto('certificates')
      .values(row)
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted) return false;

    const action = source === 'manual' ? 'certificate_issued_manually' : 'certificate_issued';
    await audit(tx, { action, actorId, hubId, subjectId: id });
    await notify(tx, await guardianIdsOf(tx, [studentId]), {
      kind: 'certificate',
      values: { courseTitle, publicCode },
      refId: id,
      studentId,
    });
    announceCertificate(tx, row);
    return true;
  });
}

async function existing(ctx: Context, courseId: string, studentId: string): Promise<Outcome> {
  const row = await ctx.db
    .selectFrom('certificates')
    .selectAll()
    .where((eb) => eb.and({ studentId, courseId }))
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
  return { studentId, status: row ? 'exists' : 'ineligible', row };
}

/**
 * The PDF is on disk before its row is committed, so a crash can leave a file that nothing names,
 * but never a certificate without its file. A failed commit may yet have landed, so it keeps its file.
 */
async function issue(ctx: Context, order: Order, student: StudentBadge): Promise<Outcome> {
  const before = await existing(ctx, order.course.id, student.id);
  if (before.row) return before;

  const row = await print(ctx, order, student);
  if (await record(ctx, order.actorId, row))
    return { studentId: student.id, status: 'issued', row };
  await ctx.files.remove([row.pdfPath]);
  return existing(ctx, order.course.id, student.id);
}

/** Each certificate is committed alone, so repeating an interrupted request finishes the rest. */
export async function issueFromAttendance(
  ctx: Context,
  order: Omit<Order, 'reason'>,
  studentIds: string[],
): Promise<Outcome[]> {
  if (!canIssue(ctx)) throw certificateProblems.public_url_missing();
  const eligible = (await readCandidates(ctx, order.course)).filter((it) => !it.shortfall);
  const students = new Map(eligible.map(({ student }) => [student.id, student]));
  const outcomes = [];
  for (const studentId of studentIds) {
    const student = students.get(studentId);
    outcomes.push(
      await (student ? issue(ctx, order, student) : existing(ctx, order.course.id, studentId)),
    );
  }
  return outcomes;
}

export async function issueManually(
  ctx: Context,
  order: Required<Order>,
  studentId: string,
): Promise<CertificateRow> {
  if (!canIssue(ctx)) throw certificateProblems.public_url_missing();
  const candidates = await readCandidates(ctx, order.course);
  const candidate = candidates.find(({ student }) => student.id === studentId);
  const { status, row } = candidate ? await issue(ctx, order, candidate.student) : {};
  if (!row) throw certificateProblems.not_on_course();
  if (status === 'exists') throw certificateProblems.certificate_exists();
  return row;
}
