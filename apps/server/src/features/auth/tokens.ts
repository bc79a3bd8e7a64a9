import { createHash, randomBytes } from 'node:crypto';

import type { Verify } from '@makerspace/domain/auth/schemas';
import { DAY_MS, HOUR_MS } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { builtOnce } from '../../platform/db/built-once';
import { announceAccessChange } from '../../platform/notify';
import { write } from '../../platform/write';
import type { Actor } from '../../policy';
import { logAccountAct } from '../acts/log';
import { TRUSTED_MS } from './holders';

export const TOKEN_IDLE_MS = 90 * DAY_MS;

function hashOf(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Starts a session. On a phone, it replaces the account's other phone. */
export function issueToken(
  ctx: Context,
  userId: string,
  { deviceId, platform }: Pick<Verify, 'deviceId' | 'platform'>,
): Promise<string> {
  return write(ctx, async (tx) => {
    if (platform === 'phone') {
      await tx.db
        .updateTable('users')
        .set({ activeDeviceId: deviceId })
        .where('id', '=', userId)
        .execute();
      await tx.db
        .updateTable('tokens')
        .set({ replacedAt: tx.now() })
        .where((eb) => eb.and({ userId, platform }))
        .where('deviceId', '!=', deviceId)
        .where('replacedAt', 'is', null)
        .execute();
      announceAccessChange(tx, [userId]);
    }
    const token = randomBytes(32).toString('base64url');
    const times = { issuedAt: tx.now(), lastUsedAt: tx.now(), trustedUntil: tx.now() + TRUSTED_MS };
    await tx.db
      .insertInto('tokens')
      .values({ hash: hashOf(token), userId, deviceId, platform, ...times })
      .execute();
    return token;
  });
}

/** Ends one session, or with no `tokenHash` all of a user's, a replaced phone's grace included. */
export function revokeTokens(ctx: Context, userId: string, tokenHash?: string): Promise<void> {
  return write(ctx, async (tx) => {
    await tx.db
      .deleteFrom('tokens')
      .where((eb) => eb.and({ userId, hash: tokenHash }))
      .execute();
    const activePhone = tx.db
      .selectFrom('tokens')
      .select('deviceId')
      .where((eb) => eb.and({ userId, platform: 'phone' }))
      .where('replacedAt', 'is', null)
      .limit(1);
    await tx.db
      .updateTable('users')
      .set({ activeDeviceId: activePhone })
      .where('id', '=', userId)
      .execute();
    announceAccessChange(tx, [userId]);
  });
}

export function signOutEverywhere(ctx: Context, actor: Actor): Promise<void> {
  return write(ctx, async (tx) => {
    await revokeTokens(tx, actor.userId);
    await logAccountAct(tx, actor, 'signed_out');
  });
}

const readAccess = builtOnce((db, tokenHash) =>
  db
    .selectFrom('tokens')
    .leftJoin('staffRoles', 'staffRoles.userId', 'tokens.userId')
    .leftJoin('guardianships', 'guardianships.userId', 'tokens.userId')
    .leftJoin('students', 'students.id', 'guardianships.studentId')
    .select(['tokens.userId', 'deviceId', 'replacedAt', 'lastUsedAt'])
    .select(['staffRoles.hubId', 'role', 'removedAt'])
    .select(['students.id as childId', 'students.hubId as childHubId'])
    .where('hash', '=', tokenHash),
);

/** Reads a token's roles and children afresh each time, so that lost access ends at once. */
export async function findActor(ctx: Context, token: string): Promise<Actor | undefined> {
  const tokenHash = hashOf(token);
  const now = ctx.now();
  const rows = await readAccess(ctx.db, tokenHash);
  const [first] = rows;
  if (!first || now - first.lastUsedAt > TOKEN_IDLE_MS) return undefined;

  if (now - first.lastUsedAt > HOUR_MS) {
    await ctx.db
      .updateTable('tokens')
      .set({ lastUsedAt: now })
      .where('hash', '=', tokenHash)
      .execute()
      // A full disk should not stop reading.
      .catch((err: unknown) => ctx.log.error({ err }, 'A token could not be renewed'));
  }

  // The join gives one row for each pair of a role and a child.
  const staffRoles = rows.flatMap(({ hubId, role, removedAt, childId }) =>
    hubId && role && childId === first.childId ? { hubId, role, removedAt } : [],
  );
  const children = rows.flatMap(({ hubId, role, childId, childHubId }) =>
    childId && childHubId && hubId === first.hubId && role === first.role
      ? { id: childId, hubId: childHubId }
      : [],
  );
  const { userId, deviceId, replacedAt } = first;
  return { userId, tokenHash, deviceId, replacedAt, staffRoles, children };
}
