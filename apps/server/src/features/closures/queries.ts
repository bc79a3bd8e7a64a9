import { closureOn } from '@makerspace/domain/closures/rules';
import type { Closure, NewClosure } from '@makerspace/domain/closures/schemas';
import type { ValuesOf } from '@makerspace/domain/notifications/kinds';
import type { Told } from '@makerspace/domain/texts/schemas';
import { addDays, DAY_MS, dayOf, instantOn } from '@makerspace/domain/time';
import type { SelectQueryBuilder } from 'kysely';
import { v4 as uuid } from 'uuid';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/db/tables';
import { isRepeat } from '../../platform/repeats';
import { writeInHub } from '../../platform/write';
import { found } from '../../policy';
import { editSessions, type Order } from '../sessions/edits';
import type { Compose } from '../sessions/news';
import { closuresOf, listSessionSummaries } from '../sessions/queries';
import { tellOfEdits } from '../sessions/telling';

const LISTED_DAYS_BACK = 366;

function selectClosures({ db }: Context): SelectQueryBuilder<Tables, 'closures', Closure> {
  return db
    .selectFrom('closures')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('sessions')
        .select((count) => count.fn.countAll<number>().as('count'))
        .whereRef('closureId', '=', 'closures.id')
        .as('cancelled'),
    )
    .$narrowType<{ cancelled: number }>();
}

export async function readClosure(ctx: Context, id: string): Promise<Closure> {
  return found(await selectClosures(ctx).where('id', '=', id).executeTakeFirst());
}

/** Those of the past year and those to come, latest first. */
export function listClosures(ctx: Context, hubId: string): Promise<Closure[]> {
  return selectClosures(ctx)
    .where('hubId', '=', hubId)
    .where('to', '>=', addDays(dayOf(ctx.now()), -LISTED_DAYS_BACK))
    .orderBy('from', 'desc')
    .execute();
}

function closureNews(values: Omit<ValuesOf<'closure'>, 'day'>): Compose {
  return ([{ after }], { publicCode }) => ({
    kind: 'closure',
    values: { ...values, day: dayOf(after.startsAt), publicCode },
  });
}

/** Cancels those days' sessions, except any that has been held: its marks go on counting. */
export function closeHub(
  ctx: Context,
  actorId: string,
  hubId: string,
  { id = uuid(), from, to, reason }: NewClosure,
): Promise<Closure & Told> {
  return writeInHub(ctx, hubId, ['sessions'], async (tx) => {
    const earlier = await selectClosures(tx).where('id', '=', id).executeTakeFirst();
    if (isRepeat(earlier, { hubId })) {
      const session = await tx.db
        .selectFrom('sessions')
        .select('lastBulletinId')
        .where('closureId', '=', id)
        .executeTakeFirst();
      return { ...earlier, bulletinId: session?.lastBulletinId ?? undefined };
    }
    await tx.db.insertInto('closures').values({ id, hubId, from, to, reason }).execute();

    const sessions = await listSessionSummaries(tx, (eb) =>
      eb('sessions.hubId', '=', hubId)
        .and('sessions.startsAt', '>=', instantOn(from))
        .and('sessions.startsAt', '<', instantOn(to) + DAY_MS),
    );
    const orders = sessions
      .filter(({ status }) => status !== 'cancelled' && status !== 'completed')
      .map((session): Order => ({ session, status: 'cancelled', closureId: id }));
    const edits = await editSessions(tx, orders);
    await audit(tx, {
      action: 'hub_closed',
      actorId,
      hubId,
      details: { from, to, total: edits.length },
    });
    const told = await tellOfEdits(
      tx,
      { actorId },
      edits,
      closureNews({ change: 'closed', from, to, reason }),
    );
    return { ...(await readClosure(tx, id)), ...told };
  });
}

/** Reinstates the sessions that a closure cancelled, unless another covers their day. */
export function reopenHub(ctx: Context, actorId: string, { id, hubId }: Closure): Promise<Told> {
  return writeInHub(ctx, hubId, ['sessions'], async (tx) => {
    const { from, to } = await readClosure(tx, id);
    const others = (await closuresOf(tx, hubId)).filter((other) => other.id !== id);
    const sessions = await listSessionSummaries(tx, (eb) => eb('sessions.closureId', '=', id));
    const orders = sessions.map((session): Order => {
      const closureId = closureOn(others, dayOf(session.startsAt))?.id;
      return { session, closureId, status: closureId ? 'cancelled' : 'scheduled' };
    });
    const edits = await editSessions(tx, orders);
    await tx.db.deleteFrom('closures').where('id', '=', id).execute();
    await audit(tx, { action: 'hub_reopened', actorId, hubId, details: { from, to } });
    const isPartlyClosed = others.some((other) => other.from <= to && from <= other.to);
    const news = isPartlyClosed ? undefined : closureNews({ change: 'reopened', from, to });
    return tellOfEdits(tx, { actorId }, edits, news);
  });
}
