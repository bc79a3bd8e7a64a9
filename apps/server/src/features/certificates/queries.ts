import type { Certificate, Verification } from '@makerspace/domain/certificates/schemas';
import { toIso } from '@makerspace/domain/time';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import type { CertificateRow } from '../../platform/db/tables/certificates';
import { announceChange } from '../../platform/events/changes';
import { write } from '../../platform/write';
import { type Actor, found, isCoordinator, type Need, studentFor } from '../../policy';

export function verifyUrlOf({ publicUrl }: Context, verifyCode: string): string {
  return `${publicUrl}/verify/${verifyCode}`;
}

/** Names each field, since anyone who holds the code is shown all of them. */
export function toVerification(row: CertificateRow): Verification {
  const { verifyCode, publicCode, avatarKey, courseTitle, hubName, district } = row;
  return {
    status: row.revokedAt === null ? 'valid' : 'revoked',
    ...{ verifyCode, publicCode, avatarKey, courseTitle, hubName, district },
    startDate: row.startDate,
    endDate: row.endDate,
    issuedAt: toIso(row.issuedAt),
    revokedAt: row.revokedAt === null ? null : toIso(row.revokedAt),
    isSpecimen: row.isSpecimen === 1,
    pdfSha256: row.pdfSha256,
  };
}

export function toCertificate(ctx: Context, actor: Actor, row: CertificateRow): Certificate {
  const { id, studentId, courseId, hubId, source } = row;
  return {
    ...{ id, studentId, courseId, hubId, source },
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

export function findCertificate(
  { db }: Context,
  key: 'id' | 'verifyCode',
  value: string,
): Promise<CertificateRow | undefined> {
  return db.selectFrom('certificates').selectAll().where(key, '=', value).executeTakeFirst();
}

export async function certificateFor(
  ctx: Context,
  actor: Actor,
  id: string,
  need: Need,
): Promise<CertificateRow> {
  const certificate = found(await findCertificate(ctx, 'id', id));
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

export function announceCertificate(tx: Context, { hubId, studentId }: CertificateRow): void {
  announceChange(tx, ['certificates'], { hubId, studentIds: [studentId] });
}

/** Revoking again changes nothing: the first date and reason stand. */
export function revokeCertificate(
  ctx: Context,
  actorId: string,
  certificate: CertificateRow,
  revokeReason: string,
): Promise<CertificateRow> {
  const { id, hubId } = certificate;
  return write(ctx, async (tx) => {
    const revoked = await tx.db
      .updateTable('certificates')
      .set({ revokedAt: tx.now(), revokeReason })
      .where('id', '=', id)
      .where('revokedAt', 'is', null)
      .returningAll()
      .executeTakeFirst();
    if (!revoked) return found(await findCertificate(tx, 'id', id));
    await audit(tx, { action: 'certificate_revoked', actorId, hubId, subjectId: id });
    announceCertificate(tx, revoked);
    return revoked;
  });
}
