import type { Course } from '@makerspace/domain/courses/schemas';

import type { Context } from '../../platform/context';
import type { CertificateRow } from '../../platform/db/tables/certificates';
import { createWorkerPool } from '../../platform/workers/pool';
import { certificateProblems } from './problems';
import { toVerification, validCertificatesOf, verifyUrlOf } from './queries';
import type { CertificateJob, CourseFileJob } from './typeset';

/** As many as are typeset well within the worker's memory and a download's patience. */
export const MAX_IN_ONE_FILE = 500;

/** One process keeps up with the disk, and leaves the other cores to attendance. */
export const certificatePrinter = createWorkerPool<CertificateJob | CourseFileJob, Uint8Array>({
  name: 'certificate',
  timeLimitMs: 60_000,
  memoryLimitMb: 1024,
  concurrency: 1,
});

function jobOf(ctx: Context, row: CertificateRow): CertificateJob {
  return { ...toVerification(row), verifyUrl: row.printedUrl ?? verifyUrlOf(ctx, row.verifyCode) };
}

/** The same row always gives the same bytes. */
export function printCertificate(ctx: Context, row: CertificateRow): Promise<Uint8Array> {
  return certificatePrinter.run(jobOf(ctx, row));
}

/** A page for each valid certificate, and then the list by which they are handed out. */
export async function printCourseFile(ctx: Context, course: Course): Promise<Uint8Array> {
  const rows = await validCertificatesOf(ctx, course.id);
  if (rows.length === 0) throw certificateProblems.no_certificates();
  if (rows.length > MAX_IN_ONE_FILE)
    throw certificateProblems.too_many_certificates({ limit: MAX_IN_ONE_FILE });
  const certificates = rows.map((row) => jobOf(ctx, row));
  return certificatePrinter.run({ courseTitle: course.title, certificates });
}
