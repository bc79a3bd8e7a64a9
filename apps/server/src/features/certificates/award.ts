import { hash, randomBytes } from 'node:crypto';

import type { IssueResult } from '@makerspace/domain/certificates/schemas';
import { VERIFY_CODE_LENGTH, verifyCodeFrom } from '@makerspace/domain/certificates/verify-code';
import type { Course } from '@makerspace/domain/courses/schemas';
import type { StudentBadge } from '@makerspace/domain/students/schemas';
import { v4 as uuid } from 'uuid';

import type { Context } from '../../platform/context';
import type { CertificateRow } from '../../platform/db/tables/certificates';
import { requirePrintable } from '../../platform/typesetting/printable';
import { writeInHub } from '../../platform/write';
import { type CourseRoll, readRoll } from './candidates';
import type { CourseDetails } from './course-details';
import { certificateProblems } from './problems';
import { verifyUrlOf } from './queries';
import { printCertificate } from './render';

export interface Outcome extends Omit<IssueResult, 'certificate'> {
  row?: CertificateRow;
}

/** A certificate that is to be made. */
export interface Grant extends Pick<CertificateRow, 'source' | 'issueReason'> {
  student: StudentBadge;
  id?: string;
}

interface Act {
  /** For each child, the certificate to make or the reason to make none. */
  judge(roll: CourseRoll): (Grant | Outcome)[];
  commit(tx: Context, rows: CertificateRow[], roll: CourseRoll): Promise<void>;
}

/** A printed address is for ever, so it is never the one that the server happens to listen on. */
export function canIssue({ config }: Context): boolean {
  return config.demo || config.PUBLIC_URL !== undefined;
}

/** Renders and stores the PDF, and returns the row that would make it a certificate. */
async function print(
  ctx: Context,
  course: Course,
  details: CourseDetails,
  { student, id = uuid(), source, issueReason }: Grant,
): Promise<CertificateRow> {
  const verifyCode = verifyCodeFrom(randomBytes(VERIFY_CODE_LENGTH));
  const draft: CertificateRow = {
    ...details,
    ...{ id, verifyCode, source, issueReason },
    studentId: student.id,
    publicCode: student.publicCode,
    avatarKey: student.avatarKey,
    courseId: course.id,
    hubId: course.hubId,
    issuedAt: ctx.now(),
    isSpecimen: Number(ctx.config.demo),
    printedUrl: verifyUrlOf(ctx, verifyCode),
    ...{ revokedAt: null, revokeReason: null, replacedBy: null, pdfPath: '', pdfSha256: '' },
  };
  const pdf = await printCertificate(ctx, draft);
  const pdfPath = await ctx.files.write(student.id, 'pdf', pdf);
  return { ...draft, pdfPath, pdfSha256: hash('sha256', pdf) };
}

/**
 * Makes all of an act's certificates or none. Printing takes too long to hold the hub's lock, so the
 * act is judged again under it: meanwhile a colleague may have issued, or a guardian refused.
 *
 * The PDFs are on disk before their rows are committed, so a crash can leave files that nothing
 * names, but never a certificate without its file. A failed commit may yet have landed, so it keeps
 * its files.
 */
export async function award(ctx: Context, course: Course, act: Act): Promise<Outcome[]> {
  if (!canIssue(ctx)) throw certificateProblems.public_url_missing();
  const before = await readRoll(ctx, course);
  const grants = act.judge(before).filter((verdict) => 'student' in verdict);
  const { courseTitle, summary, hubName, district } = before.details;
  if (grants.length > 0) requirePrintable({ courseTitle, summary, hubName, district });

  const unused = new Map<string, CertificateRow>();
  const removeUnused = (): Promise<void> =>
    ctx.files.remove(Array.from(unused.values(), (row) => row.pdfPath));
  try {
    for (const grant of grants) {
      unused.set(grant.student.id, await print(ctx, course, before.details, grant));
    }
  } catch (error) {
    await removeUnused();
    throw error;
  }

  const outcomes = await writeInHub(ctx, course.hubId, ['certificates'], async (tx) => {
    const roll = await readRoll(tx, course);
    const rows: CertificateRow[] = [];
    const settled = act.judge(roll).map((verdict): Outcome => {
      if (!('student' in verdict)) return verdict;
      const studentId = verdict.student.id;
      const row = unused.get(studentId);
      if (!row) return { studentId, status: 'ineligible', reason: 'changed' };
      unused.delete(studentId);
      rows.push(row);
      return { studentId, status: 'issued', row };
    });
    await act.commit(tx, rows, roll);
    return settled;
  });
  await removeUnused();
  return outcomes;
}
