import type { ActsReply, CarriedAct } from '@makerspace/domain/recovery/schemas';

import type { Context } from '../../platform/context';
import { fromCursor, toCursor } from '../../platform/epoch';
import { write } from '../../platform/write';
import { UNNUMBERED } from './log';

/** It differs from what a device last read whenever the hub's log has more. */
export async function readLastAct({ db }: Context, hubId: string): Promise<number | undefined> {
  const { last } = await db
    .selectFrom('acts')
    .select((eb) => eb.fn.max('serial').as('last'))
    .where('hubId', '=', hubId)
    .executeTakeFirstOrThrow();
  return last || undefined;
}

/**
 * Not every act holds the hub's lock, so numbers given as they are written could commit out of
 * order, and a device would pass one over. They are given here, to what has been committed.
 */
function numberNewActs(ctx: Context, hubId: string): Promise<void> {
  return write(ctx, async ({ db }) => {
    const { version } = await db
      .updateTable('hubs')
      .set((eb) => ({ version: eb('version', '+', 1) }))
      .where('id', '=', hubId)
      .returning('version')
      .executeTakeFirstOrThrow();
    await db
      .updateTable('acts')
      .set({ serial: version })
      .where((eb) => eb.and({ hubId, serial: UNNUMBERED }))
      .execute();
  });
}

export async function listActs(ctx: Context, hubId: string, after?: string): Promise<ActsReply> {
  const lastAct = await readLastAct(ctx, hubId);
  if (lastAct === UNNUMBERED) {
    await numberNewActs(ctx, hubId);
    return listActs(ctx, hubId, after);
  }
  const rows = await ctx.db
    .selectFrom('acts')
    .select(['kind', 'about', 'sealed'])
    .where('hubId', '=', hubId)
    .where('serial', '>', fromCursor(ctx, after) ?? 0)
    .where('serial', '<=', lastAct ?? 0)
    .execute();
  const items = rows.flatMap(({ kind, about, sealed }): CarriedAct[] =>
    sealed
      ? [{ sealed, about: about ?? undefined, isErasure: kind === 'child_erased' || undefined }]
      : [],
  );
  return { items, cursor: toCursor(ctx, lastAct ?? 0), lastAct };
}
