import type { Report } from '@makerspace/domain/recovery/schemas';

import type { Context } from '../../platform/context';
import { writeInHub } from '../../platform/write';
import { type Actor, found, isStaff } from '../../policy';
import { forgetErased, openAct, toActRow } from '../acts/log';
import { ERASED_KINDS } from '../privacy/erasure';
import { openPagesIfReported } from './pages';
import { replayWaiting } from './replay';
import { tellOfRecovery } from './summary';

/** A damaged or forged act is dropped, and one that the hub knows is left as it is. */
async function storeActs(tx: Context, hubId: string, sealed: string[]): Promise<void> {
  const acts = sealed.flatMap((text) => openAct(tx, hubId, text) ?? []);
  if (acts.length < sealed.length) tx.log.warn({ hubId }, 'A device handed back a damaged act');
  for (const act of acts) {
    await tx.db
      .insertInto('acts')
      .values({ ...toActRow(tx, act), replayedIn: tx.epoch, outcome: 'waiting' })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .execute();
  }
  await forgetErased(tx, hubId);
}

/**
 * Acts prove themselves, so they are taken from former staff too: someone whom the restore gave their
 * role back cannot keep it by removing the colleagues who know better.
 */
export async function takeReport(
  ctx: Context,
  actor: Actor,
  hubId: string,
  { sealed, isLast }: Report,
): Promise<void> {
  const { userId, tokenHash, staffRoles } = actor;
  found(staffRoles.find((held) => held.hubId === hubId));
  if (!ctx.epoch) return;
  await writeInHub(ctx, hubId, [], async (tx) => {
    await storeActs(tx, hubId, sealed);
    if (!isLast || !isStaff(actor, hubId)) return;
    // It is stored before the replay, which may find that it does not count.
    await tx.db
      .insertInto('deviceReports')
      .values({ hubId, tokenHash, userId, counts: 1 })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
  if (!isLast) return;
  await replayWaiting(ctx, hubId);
  await writeInHub(ctx, hubId, [...ERASED_KINDS, 'courses', 'acts'], async (tx) => {
    await openPagesIfReported(tx, hubId);
    await tellOfRecovery(tx, hubId);
  });
}
