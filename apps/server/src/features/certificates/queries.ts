import type { Certificate, Verification } from '@makerspace/domain/certificates/schemas';
import type { List } from '@makerspace/domain/fields';
import { toIso } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import { readPage } from '../../platform/db/page';
import type { CertificateRow } from '../../platform/db/tables/certificates';
import { type Actor, found, isCoordinator, type Need, studentFor } from '../../policy';

export function verifyUrlOf({ publicUrl }: Context, verifyCode: string): string {
  return `${publicUrl}/verify/${verifyCode}`;
}

export function toHours(minutes: number | null): number | null {
  return minutes && Math.round((minutes * 100) / 60) / 100;
}

/** Names each field, since anyone who holds the code is shown all of them. */
export function toVerification(row: CertificateRow): Verification {
  const { verifyCode, publicCode, avatarKey, courseTitle, summary, hubName, district } = row;
  return {
    status: row.revokedAt === null ? 'valid' : 'revoked',
    ...{ verifyCode, publicCode, avatarKey, courseTitle, summary, hubName, district },
    hoursTaught: toHours(row.minutesTaught),
    startDate: row.startDate,
    endDate: row.endDate,
    issuedAt: toIso(row.issuedAt),
    revokedAt: row.revokedAt === null ? null : toIso(row.revokedAt),
    isReplaced: row.replacedBy !== null,
    isSpecimen: row.isSpecimen === 1,
    pdfSha256: row.pdfSha256,
  };
}

export function toCertificate(ctx: Context, actor: Actor, row: CertificateRow): Certificate {
  const { id, studentId, courseId, hubId, source, replacedBy } = row;
  return {
    ...{ id, studentId, courseId, hubId, source, replacedBy },
    ...toVerification(row),
    verifyUrl: verifyUrlOf(ctx, row.verifyCode),
    pdfPath: `/api/certificates/${id}/pdf`,
    canRevoke: isCoordinator(actor, hubId) && row.revokedAt === null,
    ...(isCoordinator(actor, hubId) && {
      issueReason: row.issueReason ?? undefined,
      revokeReason: row.revokeReason ?? undefined,
    }),
  };
}

export function findCertificate({ db }: Context, id: string): Promise<CertificateRow | undefined> {
  return db.selectFrom('certificates').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function certificateFor(
  ctx: Context,
  actor: Actor,
  id: string,
  need: Need,
): Promise<CertificateRow> {
  const certificate = found(await findCertificate(ctx, id));
  await studentFor(ctx, actor, certificate.studentId, need);
  return certificate;
}

/** The newest first. */
export function certificatesOf({ db }: Context, studentIds: string[]): Promise<CertificateRow[]> {
  return db
    .selectFrom('certificates')
    .selectAll()
    .where('studentId', 'in', anyOf(db, studentIds))
    .orderBy('issuedAt', 'desc')
    .execute();
}

const PAGE_SIZE = 30;

export function readCertificatePage(
  { db }: Context,
  studentIds: string[],
  { first, before }: { first: number; before?: string },
): Promise<List<CertificateRow>> {
  const [time, id = ''] = before?.split('_') ?? [];
  const current = db
    .selectFrom('certificates')
    .selectAll()
    .where('studentId', 'in', anyOf(db, studentIds))
    .where('replacedBy', 'is', null)
    .$if(before !== undefined, (query) =>
      query.where(({ eb, refTuple, tuple }) =>
        eb(refTuple('issuedAt', 'id'), '<', tuple(Number(time), id)),
      ),
    )
    .orderBy('issuedAt', 'desc')
    .orderBy('id', 'desc');
  return readPage(current, before ? PAGE_SIZE : first, (last) => `${last.issuedAt}_${last.id}`);
}

/** In the order of their student IDs. */
export function validCertificatesOf({ db }: Context, courseId: string): Promise<CertificateRow[]> {
  return db
    .selectFrom('certificates')
    .selectAll()
    .where('courseId', '=', courseId)
    .where('revokedAt', 'is', null)
    .orderBy('publicCode')
    .execute();
}
