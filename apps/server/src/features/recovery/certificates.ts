import { hash } from 'node:crypto';

import { DEFAULT_THRESHOLD_PCT } from '@makerspace/domain/courses/schemas';

import type { Context } from '../../platform/context';
import type { CertificateRow } from '../../platform/db/tables/certificates';
import { announceChange } from '../../platform/events/changes';
import type { LoggedAct } from '../acts/act';
import { certificatesOf, findCertificate } from '../certificates/queries';
import { storeCertificates, storeRevocation } from '../certificates/records';
import { printCertificate } from '../certificates/render';
import { ensureChild, type Step } from './replay-step';

type Issue = LoggedAct<'certificate_issued'>;

function rowOf({ certificate }: Issue): CertificateRow {
  return { ...certificate, issueReason: null, revokeReason: null };
}

/** Stores the PDF again. The row keeps its checksum, which is that of the file that families hold. */
export async function reprint(ctx: Context, act: Issue): Promise<Issue> {
  const { certificate } = act;
  const pdf = await printCertificate(ctx, rowOf(act));
  if (hash('sha256', pdf) !== certificate.pdfSha256)
    ctx.log.warn({ id: certificate.id }, 'This release prints a recovered certificate differently');
  const pdfPath = await ctx.files.write(act.studentId, 'pdf', pdf);
  return { ...act, certificate: { ...certificate, pdfPath } };
}

async function ensureCourse({ db }: Context, row: CertificateRow): Promise<void> {
  const { courseId: id, courseTitle: title, hubId, summary, startDate, endDate } = row;
  const certThresholdPct = DEFAULT_THRESHOLD_PCT;
  await db
    .insertInto('courses')
    .values({ id, hubId, title, summary, startDate, endDate, certThresholdPct })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}

/** A child has one valid certificate for a course, so of two the later replaces the earlier. */
export const issueAgain: Step<'certificate_issued'> = async (tx, act) => {
  const { hubId, actorId, certificate } = act;
  const { studentId: id, publicCode, avatarKey } = certificate;
  const child = await ensureChild(tx, hubId, { id, publicCode, avatarKey });
  const row = { ...rowOf(act), studentId: child.id };
  await ensureCourse(tx, row);

  const other = (await certificatesOf(tx, [child.id])).find(
    (it) => it.courseId === row.courseId && it.revokedAt === null,
  );
  if (other) {
    const later = other.issuedAt > row.issuedAt ? other : row;
    const replacement = { revokedAt: later.issuedAt, revokeReason: null, replacedBy: later.id };
    if (later === other) Object.assign(row, replacement);
    else await storeRevocation(tx, actorId, other.id, replacement);
  }
  await storeCertificates(tx, actorId, [row]);
  announceChange(tx, ['certificates'], { studentIds: [child.id] });
  return 'done';
};

export const revokeAgain: Step<'certificate_revoked'> = async (tx, act) => {
  const { actorId, certificateId, revokedAt, replacedBy } = act;
  const row = await findCertificate(tx, certificateId);
  if (!row) return 'waiting';
  announceChange(tx, ['certificates'], { studentIds: [row.studentId] });
  const revocation = { revokedAt, replacedBy, revokeReason: null };
  return (await storeRevocation(tx, actorId, row.id, revocation)) ? 'done' : 'needless';
};
