import { randomBytes } from 'node:crypto';

import { wordingOf } from '@makerspace/domain/notifications/wording';

import type { Context, DataContext } from '../../platform/context';
import { insertAll } from '../../platform/db/bulk';
import { writeInHub } from '../../platform/write';
import { listStaff } from '../hubs/queries';
import { summarizeRecovery, tellOfRecovery } from './summary';

function listHubs({ db }: DataContext): Promise<{ hubId: string }[]> {
  return db.selectFrom('hubs').select('id as hubId').orderBy('name').execute();
}

/** Starts a new epoch, in the transaction that loads a backup. */
export async function beginRecovery(tx: DataContext, backupAt: number): Promise<void> {
  const { db } = tx;
  // An offline cursor carries its manifest's random id, so none fits once the manifests are gone.
  for (const table of ['restores', 'unreportedHubs', 'deviceReports', 'offlineManifests'] as const)
    await db.deleteFrom(table).execute();
  const epoch = randomBytes(4).toString('hex');
  await db.insertInto('restores').values({ epoch, backupAt, restoredAt: tx.now() }).execute();
  const hubs = await listHubs(tx);
  await insertAll(db, 'unreportedHubs', hubs);
  for (const { hubId } of hubs) await tellOfRecovery(tx, hubId);
}

/** For a move in which nothing was lost, or a hub with no device left to report. */
export async function openPages(ctx: Context, onlyHubId?: string): Promise<void> {
  const hubs = (await listHubs(ctx)).filter(({ hubId }) => hubId === (onlyHubId ?? hubId));
  if (onlyHubId && hubs.length === 0) throw new Error(`No hub has the id ${onlyHubId}`);
  for (const { hubId } of ctx.epoch ? hubs : []) {
    await writeInHub(ctx, hubId, [], async (tx) => {
      await tx.db.deleteFrom('unreportedHubs').where('hubId', '=', hubId).execute();
      await tellOfRecovery(tx, hubId);
    });
  }
}

/** What each hub's coordinators are told, as text to print. */
export async function describeRecovery(ctx: Context): Promise<string> {
  if (!ctx.epoch) return 'This installation has not been restored from a backup.';
  const paragraphs: string[] = [];
  for (const { hubId } of await listHubs(ctx)) {
    const values = await summarizeRecovery(ctx, hubId);
    const named = { ...values, hubName: `${values.hubName} (${hubId})` };
    const { body } = wordingOf({ kind: 'restore', values: named }, 'en');
    const isLed = (await listStaff(ctx, hubId)).some(({ roles }) => roles.includes('coordinator'));
    paragraphs.push(
      isLed
        ? body
        : `${body}\nIt has no coordinator. Unless it is closed, use "hub add-coordinator".`,
    );
  }
  return paragraphs.join('\n\n');
}
