import type { Context, DataContext } from './context';
import { topics } from './events/bus';

/**
 * Runs `work` in one transaction, or in the caller's if there is one. Use only the context that
 * `work` is given: SQLite has one connection, so a query on the outer one would wait for ever.
 * For the same reason, do slow things (files, workers, the network) before or after.
 */
export async function write<Ctx extends DataContext, Result>(
  ctx: Ctx,
  work: (tx: Ctx) => Promise<Result>,
): Promise<Result> {
  if (ctx.db.isTransaction) return work(ctx);
  const events: Parameters<Context['publish']>[] = [];
  const result = await ctx.db
    .transaction()
    .execute((db) => work({ ...ctx, db, publish: (...event) => events.push(event) }));
  for (const event of events) ctx.publish(...event);
  return result;
}

/**
 * A write that changes a hub's staff, students, courses, sessions or rosters. It starts by bumping
 * the hub's version, which on both databases makes the hub's other writers wait, and makes its
 * devices fetch their offline data again.
 */
export function writeInHub<Result>(
  ctx: Context,
  hubId: string,
  work: (tx: Context) => Promise<Result>,
): Promise<Result> {
  return write(ctx, async (tx) => {
    await tx.db
      .updateTable('hubs')
      .set((eb) => ({ version: eb('version', '+', 1), detailsVersion: eb('version', '+', 1) }))
      .where('id', '=', hubId)
      .execute();
    tx.publish([topics.hub(hubId)], { type: 'changed' });
    return work(tx);
  });
}
