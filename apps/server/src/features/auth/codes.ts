import { randomInt } from 'node:crypto';

import {
  CODE_VALID_MS,
  LOCK_MS,
  MAX_WRONG_CODES,
  RESEND_AFTER_MS,
} from '@makerspace/domain/auth/limits';

import type { Context } from '../../platform/context';
import type { SignInCodeRow, SignInLimitRow } from '../../platform/db/tables/people';
import type { Problem } from '../../platform/http/problem';
import { keyedHash } from '../../platform/secret';
import { write } from '../../platform/write';
import { authProblems } from './problems';

/** A number has at most one live code for each purpose, so a resend spares the operator's code. */
type Purpose = SignInCodeRow['purpose'];

function waitFor(ms: number): { retryAfterSeconds: number } {
  return { retryAfterSeconds: Math.ceil(ms / 1000) };
}

/** Writing the number's row first makes its other requests wait, in any process. */
async function takeLimits(tx: Context, phone: string): Promise<SignInLimitRow> {
  const updatedAt = tx.now();
  const limits = await tx.db
    .insertInto('signInLimits')
    .values({
      phoneKey: keyedHash(tx.secret, phone),
      sentAt: 0,
      wrongCount: 0,
      lockedUntil: 0,
      updatedAt,
    })
    .onConflict((conflict) => conflict.column('phoneKey').doUpdateSet({ updatedAt }))
    .returningAll()
    .executeTakeFirstOrThrow();
  if (limits.lockedUntil > updatedAt)
    throw authProblems.locked(waitFor(limits.lockedUntil - updatedAt));
  return limits;
}

async function setLimits(
  tx: Context,
  phoneKey: string,
  change: Partial<SignInLimitRow>,
): Promise<void> {
  await tx.db.updateTable('signInLimits').set(change).where('phoneKey', '=', phoneKey).execute();
}

/** Makes a code and returns it, to be sent. Only the operator's are outside the throttle. */
export function issueCode(ctx: Context, phone: string, purpose: Purpose): Promise<string> {
  return write(ctx, async (tx) => {
    const { phoneKey, sentAt, updatedAt: now } = await takeLimits(tx, phone);
    if (purpose !== 'operator') {
      const wait = sentAt + RESEND_AFTER_MS - now;
      if (wait > 0) throw authProblems.too_soon(waitFor(wait));
      await setLimits(tx, phoneKey, { sentAt: now });
    }
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const fresh = { hash: keyedHash(tx.secret, phone, code), expiresAt: now + CODE_VALID_MS };
    await tx.db
      .insertInto('signInCodes')
      .values({ phoneKey, purpose, ...fresh })
      .onConflict((conflict) => conflict.columns(['phoneKey', 'purpose']).doUpdateSet(fresh))
      .execute();
    return code;
  });
}

/**
 * Spends a code, or counts a wrong one and throws. Call it outside any other write, whose rollback
 * would undo the count.
 */
export async function redeemCode(
  ctx: Context,
  phone: string,
  code: string,
  purposes: Purpose[],
): Promise<void> {
  const refusal = await write(ctx, async (tx): Promise<Problem | undefined> => {
    const { phoneKey, wrongCount, updatedAt: now } = await takeLimits(tx, phone);
    const codes = tx.db.deleteFrom('signInCodes').where('phoneKey', '=', phoneKey);
    const { numDeletedRows: spent } = await codes
      .where('purpose', 'in', purposes)
      .where('hash', '=', keyedHash(tx.secret, phone, code))
      .where('expiresAt', '>', now)
      .executeTakeFirst();
    const attemptsLeft = MAX_WRONG_CODES - wrongCount - 1;
    if (!spent && attemptsLeft > 0) {
      await setLimits(tx, phoneKey, { wrongCount: wrongCount + 1 });
      return authProblems.wrong_code({ attemptsLeft });
    }
    await codes.execute();
    await setLimits(tx, phoneKey, { wrongCount: 0, lockedUntil: spent ? 0 : now + LOCK_MS });
    return spent ? undefined : authProblems.locked(waitFor(LOCK_MS));
  });
  if (refusal) throw refusal;
}
