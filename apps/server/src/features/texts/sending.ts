import type { NotificationContent } from '@makerspace/domain/notifications/kinds';
import { notificationContentSchema } from '@makerspace/domain/notifications/schemas';
import { textOf } from '@makerspace/domain/texts/wording';
import { dayOf, instantOn } from '@makerspace/domain/time';
import { v7 as uuid } from 'uuid';
import * as z from 'zod';

import type { Context, DataContext } from '../../platform/context';
import { anyOf, insertAll } from '../../platform/db/bulk';
import type { TextRow } from '../../platform/db/tables/texts';
import { enqueue, type Job } from '../../platform/jobs/job';
import { notify } from '../../platform/notify';
import { sendSms } from '../../platform/sms';
import { writeInHub } from '../../platform/write';
import { listStaff } from '../hubs/queries';

type Queued = Pick<TextRow, 'id' | 'hubId' | 'notificationId'> & { hubName: string };

export function parseContent(json: string): NotificationContent {
  return notificationContentSchema.parse(JSON.parse(json));
}

export async function textsCountedToday({ db, now }: Context, hubId: string): Promise<number> {
  const { count } = await db
    .selectFrom('texts')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('hubId', '=', hubId)
    .where('countedAt', '>=', instantOn(dayOf(now())))
    .executeTakeFirstOrThrow();
  return count;
}

function readQueued({ db }: Context, id: string): Promise<Queued | undefined> {
  return db
    .selectFrom('texts')
    .innerJoin('hubs', 'hubs.id', 'texts.hubId')
    .select(['texts.id', 'hubId', 'notificationId', 'name as hubName'])
    .where('texts.id', '=', id)
    .where('status', '=', 'queued')
    .executeTakeFirst();
}

async function update({ db }: Context, { id }: Queued, change: Partial<TextRow>): Promise<void> {
  await db.updateTable('texts').set(change).where('id', '=', id).execute();
}

/** A coordinator who has yet to read of an earlier failure is not told again. */
function fail(ctx: Context, text: Queued, cause: TextRow['cause']): Promise<void> {
  const { hubId, hubName } = text;
  return writeInHub(ctx, hubId, ['texts'], async (tx) => {
    await update(tx, text, { status: 'failed', cause, countedAt: null });
    const content = { kind: 'texts_failed', values: { hubName } } as const;
    const staff = await listStaff(tx, hubId);
    const coordinators = staff.flatMap(({ id, roles }) =>
      roles.includes('coordinator') ? id : [],
    );
    const told = await tx.db
      .selectFrom('notifications')
      .select('userId')
      .where('userId', 'in', anyOf(tx.db, coordinators))
      .where((eb) => eb.and({ refId: hubId, content: JSON.stringify(content), readAt: null }))
      .execute();
    const untold = coordinators.filter((id) => !told.some(({ userId }) => userId === id));
    await notify(tx, untold, { ...content, refId: hubId });
  });
}

/** Under the hub's lock, so that several processes cannot pass the cap between them. */
function takePlaceUnderCap(ctx: Context, text: Queued): Promise<boolean> {
  return writeInHub(ctx, text.hubId, [], async (tx) => {
    await update(tx, text, { countedAt: null });
    if ((await textsCountedToday(tx, text.hubId)) >= tx.config.SMS_DAILY_CAP) return false;
    await update(tx, text, { countedAt: tx.now() });
    return true;
  });
}

async function send(ctx: Context, text: Queued): Promise<void> {
  const notice = await ctx.db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .leftJoin('textRefusals', 'textRefusals.userId', 'users.id')
    .leftJoin('bulletins', 'bulletins.id', 'notifications.bulletinId')
    .select(['notifications.content', 'phone', 'language', 'bulletins.expiresAt'])
    .where('notifications.id', '=', text.notificationId)
    .where('textRefusals.userId', 'is', null)
    .executeTakeFirst();
  if (!notice?.phone || !ctx.config.SMS_URL) {
    await writeInHub(ctx, text.hubId, ['texts'], (tx) =>
      tx.db.deleteFrom('texts').where('id', '=', text.id).execute(),
    );
    return;
  }
  if ((notice.expiresAt ?? Infinity) <= ctx.now()) return fail(ctx, text, 'outdated');
  if (!(await takePlaceUnderCap(ctx, text))) return fail(ctx, text, 'cap');
  const words = textOf(parseContent(notice.content), text.hubName, notice.language);
  await sendSms(ctx.config, notice.phone, words);
  await writeInHub(ctx, text.hubId, ['texts'], (tx) => update(tx, text, { status: 'sent' }));
}

/** A gateway cannot be asked what it has taken, so a text whose reply was lost may go twice. */
export const sendText: Job<string> = {
  kind: 'send_text',
  input: z.string(),
  async run(ctx, id) {
    const text = await readQueued(ctx, id);
    if (text) await send(ctx, text);
  },
  giveUp: {
    afterAttempts: 6,
    async record(tx, id) {
      const text = await readQueued(tx, id);
      if (text) await fail(tx, text, 'gateway');
    },
  },
};

/**
 * Also sends these notifications by text, each in its reader's language, at the hub's cost. Nothing
 * goes without a gateway, to someone who turned texts off, or for a notification since deleted.
 */
export async function queueTexts(
  tx: DataContext,
  hubId: string,
  notificationIds: string[],
): Promise<void> {
  const queued = { hubId, status: 'queued', queuedAt: tx.now() } as const;
  const rows = notificationIds.map((notificationId) => ({ ...queued, id: uuid(), notificationId }));
  await insertAll(tx.db, 'texts', rows);
  await enqueue(
    tx,
    sendText,
    rows.map(({ id }) => id),
  );
}
