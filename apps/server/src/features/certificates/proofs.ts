import { randomUUID } from 'node:crypto';

import {
  HOLDER_CODE_DIGITS,
  HOLDER_CODE_MINUTES,
} from '@makerspace/domain/certificates/holder-code';
import type { HolderProof } from '@makerspace/domain/certificates/schemas';
import { MINUTE_MS, toIso } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import type { CertificateRow } from '../../platform/db/tables/certificates';
import { guardianIdsOf } from '../../platform/notify';
import { keyedHash } from '../../platform/secret';
import { write } from '../../platform/write';
import { certificateProblems } from './problems';

/** From all visitors together. It leaves a guesser one chance in ten million at each code. */
export const MAX_WRONG_TRIES = 10;

function codeOf({ secret }: Context, seed: string): string {
  const number = Buffer.from(keyedHash(secret, 'holder', seed), 'base64url').readUIntBE(0, 6);
  return String(number % 10 ** HOLDER_CODE_DIGITS).padStart(HOLDER_CODE_DIGITS, '0');
}

/** Asking again gives the same code while it lasts, so one that was read out keeps working. */
export async function startProof(
  ctx: Context,
  userId: string,
  certificate: CertificateRow,
): Promise<HolderProof> {
  if (certificate.revokedAt !== null) throw certificateProblems.certificate_not_valid();
  const key = { certificateId: certificate.id, userId };
  const now = ctx.now();
  const { seed, expiresAt } = await write(ctx, async ({ db }) => {
    await db
      .deleteFrom('holderProofs')
      .where((eb) => eb.and(key))
      .where((eb) => eb('expiresAt', '<=', now).or('wrongTries', '>=', MAX_WRONG_TRIES))
      .execute();
    const fresh = { seed: randomUUID(), expiresAt: now + HOLDER_CODE_MINUTES * MINUTE_MS };
    return db
      .insertInto('holderProofs')
      .values({ ...key, ...fresh, wrongTries: 0 })
      .onConflict((live) => live.columns(['certificateId', 'userId']).doUpdateSet(key))
      .returningAll()
      .executeTakeFirstOrThrow();
  });
  const secondsLeft = Math.ceil((expiresAt - now) / 1000);
  return { code: codeOf(ctx, seed), expiresAt: toIso(expiresAt), secondsLeft };
}

/** Whether this is the live code of someone who is still the child's guardian. */
export function checkProof(ctx: Context, row: CertificateRow, code: string): Promise<boolean> {
  return write(ctx, async (tx) => {
    const proofs = tx.db.updateTable('holderProofs').where('certificateId', '=', row.id);
    // The try is counted before it is judged, so that tries sent together cannot pass the limit.
    const live = await proofs
      .set((eb) => ({ wrongTries: eb('wrongTries', '+', 1) }))
      .where('expiresAt', '>', tx.now())
      .where('wrongTries', '<', MAX_WRONG_TRIES)
      .returning(['userId', 'seed'])
      .execute();
    const proof = live.find(({ seed }) => codeOf(tx, seed) === code);
    if (!proof) return false;
    await proofs
      .set((eb) => ({ wrongTries: eb('wrongTries', '-', 1) }))
      .where(
        'userId',
        'in',
        live.map(({ userId }) => userId),
      )
      .execute();
    return (await guardianIdsOf(tx, [row.studentId])).includes(proof.userId);
  });
}

export async function purgeSpentProofs({ db, now }: Context): Promise<void> {
  await db.deleteFrom('holderProofs').where('expiresAt', '<=', now()).execute();
}
