import type { ChangeKind } from '@makerspace/domain/events';

import type { Context, DataContext } from './context';
import { announceChange } from './events/changes';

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

/** The last writer in each hub's line. */
const lines = new Map<string, Promise<unknown>>();

/** A hub's writers wait here, so that a locked hub takes up one connection and not the whole pool. */
function inTurn<Result>(hubId: string, work: () => Promise<Result>): Promise<Result> {
  const turn = (lines.get(hubId) ?? Promise.resolve()).then(work, work);
  lines.set(hubId, turn);
  return turn.finally(() => lines.get(hubId) === turn && lines.delete(hubId));
}

/**
 * A write that takes its turn among a hub's writers: it starts by bumping the hub's version, which
 * on both databases makes the others wait, and has its offline copy compared afresh. The hub's
 * staff are told of `kinds`. Families are not, so `work` tells those whom its change concerns.
 */
export function writeInHub<Ctx extends DataContext, Result>(
  ctx: Ctx,
  hubId: string,
  kinds: ChangeKind[],
  work: (tx: Ctx) => Promise<Result>,
): Promise<Result> {
  async function locked(tx: Ctx): Promise<Result> {
    await tx.db
      .updateTable('hubs')
      .set((eb) => ({ version: eb('version', '+', 1), detailsVersion: eb('version', '+', 1) }))
      .where('id', '=', hubId)
      .execute();
    announceChange(tx, kinds, { hubId });
    return work(tx);
  }
  return ctx.db.isTransaction ? locked(ctx) : inTurn(hubId, () => write(ctx, locked));
}
