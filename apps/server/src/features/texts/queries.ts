import type { HubTexts, TextSetting } from '@makerspace/domain/texts/schemas';
import { DAY_MS } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { announceChange } from '../../platform/events/changes';
import { toBulletin } from './bulletins';
import { textsCountedToday } from './sending';

const LISTED = { forMs: 7 * DAY_MS, bulletins: 50, failures: 500 };

export async function readHubTexts(ctx: Context, hubId: string): Promise<HubTexts> {
  const since = ctx.now() - LISTED.forMs;
  const bulletins = await ctx.db
    .selectFrom('bulletins')
    .selectAll()
    .where('hubId', '=', hubId)
    .where((eb) => eb('createdAt', '>', since).or('expiresAt', '>', ctx.now()))
    .orderBy('createdAt', 'desc')
    .limit(LISTED.bulletins)
    .execute();
  const failures = await ctx.db
    .selectFrom('texts')
    .innerJoin('notifications', 'notifications.id', 'texts.notificationId')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .select(['texts.id', 'content', 'queuedAt as createdAt', 'bulletinId', 'phone', 'cause'])
    .where((eb) => eb.and({ 'texts.hubId': hubId, status: 'failed' }))
    .where('queuedAt', '>', since)
    .orderBy('texts.id', 'desc')
    .limit(LISTED.failures)
    .execute();
  return {
    hasGateway: Boolean(ctx.config.SMS_URL),
    dailyCap: ctx.config.SMS_DAILY_CAP,
    sentToday: await textsCountedToday(ctx, hubId),
    bulletins: bulletins.map(toBulletin),
    failures: failures.map((row) => ({
      ...row,
      ...toBulletin(row),
      cause: row.cause ?? 'gateway',
    })),
  };
}

export async function readTextSetting(
  { db, config }: Context,
  userId: string,
): Promise<TextSetting> {
  const refusal = await db
    .selectFrom('textRefusals')
    .select('userId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return { wanted: !refusal, hasGateway: Boolean(config.SMS_URL) };
}

export async function chooseTexts(ctx: Context, userId: string, wanted: boolean): Promise<void> {
  const change = wanted
    ? ctx.db.deleteFrom('textRefusals').where('userId', '=', userId)
    : ctx.db
        .insertInto('textRefusals')
        .values({ userId })
        .onConflict((same) => same.doNothing());
  await change.execute();
  announceChange(ctx, ['texts'], { userIds: [userId] });
}
