import type { CertificateChange } from '@makerspace/domain/notifications/kinds/certificate';

import { audit, auditAll } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { groupBy, insertAll } from '../../platform/db/bulk';
import type { CertificateRow } from '../../platform/db/tables/certificates';
import { announceChange } from '../../platform/events/changes';
import { familyNotices, notifyEach } from '../../platform/notify';
import { writeInHub } from '../../platform/write';
import { found } from '../../policy';
import { logActs } from '../acts/log';
import { certificateProblems } from './problems';
import { findCertificate } from './queries';

/** Every certificate is stored here, inside `writeInHub` and once its PDF is on disk. */
export async function storeCertificates(
  tx: Context,
  actorId: string | null,
  rows: CertificateRow[],
): Promise<void> {
  await insertAll(tx.db, 'certificates', rows);
  await auditAll(
    tx,
    rows.map(({ id, hubId, source }) => ({
      action: source === 'manual' ? 'certificate_issued_manually' : 'certificate_issued',
      actorId,
      hubId,
      subjectId: id,
    })),
  );
  for (const [hubId, own] of groupBy(rows, (row) => row.hubId)) {
    const acts = own.map(
      ({ issueReason, revokeReason, ...certificate }) =>
        ({ kind: 'certificate_issued', studentId: certificate.studentId, certificate }) as const,
    );
    await logActs(tx, actorId, hubId, acts);
  }
}

type Revocation = { revokedAt: number } & Pick<CertificateRow, 'revokeReason' | 'replacedBy'>;

/** Every certificate is revoked here. A second time changes nothing, and returns nothing. */
export async function storeRevocation(
  tx: Context,
  actorId: string | null,
  id: string,
  revocation: Revocation,
): Promise<CertificateRow | undefined> {
  const row = await tx.db
    .updateTable('certificates')
    .set(revocation)
    .where('id', '=', id)
    .where('revokedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!row) return undefined;
  await audit(tx, { action: 'certificate_revoked', actorId, hubId: row.hubId, subjectId: id });
  const { revokedAt, replacedBy } = revocation;
  const about = { studentId: row.studentId, certificateId: id, revokedAt, replacedBy };
  await logActs(tx, actorId, row.hubId, [{ kind: 'certificate_revoked', ...about }]);
  return row;
}

export async function tellFamilies(
  tx: Context,
  change: CertificateChange,
  rows: CertificateRow[],
): Promise<void> {
  const notices = await familyNotices(tx, rows, (own, publicCode) => ({
    kind: 'certificate',
    refId: own[0].id,
    values: { courseTitle: own[0].courseTitle, publicCode, change, count: own.length },
  }));
  await notifyEach(tx, notices);
  announceChange(tx, ['certificates'], { studentIds: rows.map((row) => row.studentId) });
}

export function revokeCertificate(
  ctx: Context,
  actorId: string,
  { id, hubId }: CertificateRow,
  revokeReason: string,
): Promise<CertificateRow> {
  return writeInHub(ctx, hubId, ['certificates'], async (tx) => {
    const revocation = { revokedAt: tx.now(), revokeReason, replacedBy: null };
    const revoked = await storeRevocation(tx, actorId, id, revocation);
    if (revoked) await tellFamilies(tx, 'revoked', [revoked]);
    const row = revoked ?? found(await findCertificate(tx, id));
    // Answering "revoked" would hide that the child still holds a valid one.
    if (row.replacedBy) throw certificateProblems.certificate_replaced();
    return row;
  });
}
