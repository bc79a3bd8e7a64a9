import { MAX_CODES_A_DAY, RESEND_AFTER_MS } from '@makerspace/domain/auth/limits';
import { addDays, dayOf, instantOn } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import type { SignInLimitRow } from '../../platform/db/tables/people';
import { keyedHash } from '../../platform/secret';
import { authProblems } from './problems';

export function waitFor(ms: number): { retryAfterSeconds: number } {
  return { retryAfterSeconds: Math.ceil(ms / 1000) };
}

/** Writing the number's row first makes its other requests wait, in any process. */
export async function takeLimits(tx: Context, phone: string): Promise<SignInLimitRow> {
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

export async function setLimits(
  tx: Context,
  phoneKey: string,
  change: Partial<SignInLimitRow>,
): Promise<void> {
  await tx.db.updateTable('signInLimits').set(change).where('phoneKey', '=', phoneKey).execute();
}

/** Returns today's count with the addition. Other requests wait for the row, in any process. */
async function addToCount({ db, now }: Context, key: string, added: number): Promise<number> {
  const { sent } = await db
    .insertInto('codeCounts')
    .values({ day: dayOf(now()), key, sent: added })
    .onConflict((conflict) =>
      conflict
        .columns(['day', 'key'])
        .doUpdateSet((eb) => ({ sent: eb('codeCounts.sent', '+', added) })),
    )
    .returning('sent')
    .executeTakeFirstOrThrow();
  return sent;
}

/**
 * Counts a request for a code, or throws, which undoes the write. One that is not texted meets the
 * same refusals but spends none of the installation's day, so made-up numbers cannot stop sign-in.
 */
export async function admitRequest(
  tx: Context,
  phone: string,
  { isTexted }: { isTexted: boolean },
): Promise<void> {
  const { phoneKey, sentAt, updatedAt: now } = await takeLimits(tx, phone);
  const wait = sentAt + RESEND_AFTER_MS - now;
  if (wait > 0) throw authProblems.too_soon(waitFor(wait));
  await setLimits(tx, phoneKey, { sentAt: now });

  const { SMS_URL, SMS_DAILY_CODES } = tx.config;
  if (!SMS_URL) return;
  const untilTomorrow = waitFor(instantOn(addDays(dayOf(now), 1)) - now);
  if ((await addToCount(tx, phoneKey, 1)) > MAX_CODES_A_DAY) {
    throw authProblems.number_capped(untilTomorrow);
  }
  const cost = Number(isTexted);
  const sentBefore = (await addToCount(tx, 'installation', cost)) - cost;
  if (sentBefore >= SMS_DAILY_CODES) throw authProblems.codes_capped(untilTomorrow);
  if (sentBefore + cost === SMS_DAILY_CODES) {
    tx.log.error('SMS_DAILY_CODES is reached, so no more codes are texted today');
  }
}

/** After a text that failed, so that a retry is not told that a code has just been sent. */
export function liftThrottle(ctx: Context, phone: string): Promise<void> {
  return setLimits(ctx, keyedHash(ctx.secret, phone), { sentAt: 0 });
}
