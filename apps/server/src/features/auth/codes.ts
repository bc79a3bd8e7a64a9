import { randomInt } from 'node:crypto';

import { CODE_VALID_MS, LOCK_MS, MAX_WRONG_CODES } from '@makerspace/domain/auth/limits';

import type { Context } from '../../platform/context';
import type { SignInCodeRow } from '../../platform/db/tables/people';
import { Problem } from '../../platform/http/problem';
import { keyedHash } from '../../platform/secret';
import { write } from '../../platform/write';
import { setLimits, takeLimits, waitFor } from './limits';
import { authProblems } from './problems';

type Purpose = SignInCodeRow['purpose'];

/** Makes a code and returns it. Earlier ones stay good, since texts arrive late and out of order. */
export function issueCode(ctx: Context, phone: string, purpose: Purpose): Promise<string> {
  return write(ctx, async (tx) => {
    const { phoneKey, updatedAt: now } = await takeLimits(tx, phone);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const expiresAt = now + CODE_VALID_MS;
    await tx.db
      .insertInto('signInCodes')
      .values({ phoneKey, purpose, hash: keyedHash(tx.secret, phone, code), expiresAt })
      .onConflict((conflict) =>
        conflict.columns(['phoneKey', 'purpose', 'hash']).doUpdateSet({ expiresAt }),
      )
      .execute();
    return code;
  });
}

/**
 * Does `work` and spends the number's codes, or counts a wrong code and throws. If `work` throws,
 * the code stays good. Call it outside any other write, whose rollback would undo the count.
 */
export async function redeemCode<Result>(
  ctx: Context,
  { phone, code, purpose }: { phone: string; code: string; purpose: Purpose },
  work: (tx: Context) => Promise<Result>,
): Promise<Result> {
  const outcome = await write(ctx, async (tx): Promise<Result | Problem> => {
    const { phoneKey, wrongCount, updatedAt: now } = await takeLimits(tx, phone);
    const codes = tx.db.deleteFrom('signInCodes').where('phoneKey', '=', phoneKey);
    const { numDeletedRows: spent } = await codes
      .where('purpose', '=', purpose)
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
    return spent ? work(tx) : authProblems.locked(waitFor(LOCK_MS));
  });
  if (outcome instanceof Problem) throw outcome;
  return outcome;
}
