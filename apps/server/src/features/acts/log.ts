import { childTag, KEPT_MS } from '@makerspace/domain/recovery/rules';
import { v7 as uuid } from 'uuid';

import type { Context } from '../../platform/context';
import { anyOf, insertAll } from '../../platform/db/bulk';
import type { ActRow } from '../../platform/db/tables/recovery';
import { announceChange } from '../../platform/events/changes';
import { seal, unseal } from '../../platform/seal';
import type { Actor } from '../../policy';
import { type Act, isGrant, type LoggedAct, subjectOf } from './act';

/** The serial of an act that no device has fetched yet. */
export const UNNUMBERED = 10 ** 14;

export function openAct({ secret }: Context, hubId: string, sealed: string): LoggedAct | undefined {
  return unseal(secret, `act ${hubId}`, sealed);
}

export function toActRow({ secret, now }: Context, act: LoggedAct, isCarried = true): ActRow {
  const { id, hubId, kind, at } = act;
  return {
    ...{ id, hubId, kind, at },
    storedAt: now(),
    serial: isCarried ? UNNUMBERED : 0,
    about: 'studentId' in act ? childTag(act.studentId) : null,
    subject: subjectOf(secret, act),
    sealed: isCarried ? seal(secret, `act ${hubId}`, act) : null,
    replayedIn: null,
    outcome: null,
  };
}

/** Of an erased child, only the erasure stays. */
export async function forgetErased({ db }: Context, hubId: string): Promise<void> {
  const erased = db
    .selectFrom('acts')
    .select('about')
    .where((eb) => eb.and({ hubId, kind: 'child_erased' }));
  await db
    .deleteFrom('acts')
    .where('hubId', '=', hubId)
    .where('about', 'in', erased)
    .where('kind', '!=', 'child_erased')
    .execute();
}

/** The grants that reverse a logged withdrawal. A page is left out: a backup has other content. */
async function findReversals({ db, secret }: Context, hubId: string, acts: Act[]): Promise<Act[]> {
  const grants = acts.filter((act) => isGrant(act) && act.kind !== 'page_published');
  if (grants.length === 0) return [];
  const bySubject = new Map(grants.map((act) => [subjectOf(secret, act) ?? '', act]));
  const withdrawn = await db
    .selectFrom('acts')
    .select(['subject', 'kind'])
    .where('hubId', '=', hubId)
    .where('subject', 'in', anyOf(db, bySubject.keys()))
    .execute();
  return withdrawn.flatMap((row) => (isGrant(row) ? [] : (bySubject.get(row.subject ?? '') ?? [])));
}

/** Adds to the log that the hub's staff devices carry. Call it inside the write that it records. */
export async function logActs(
  tx: Context,
  actorId: string | null,
  hubId: string,
  acts: Act[],
): Promise<void> {
  if (tx.isReplay) return;
  const reversals = await findReversals(tx, hubId, acts);
  const rows = acts.flatMap((act) => {
    const isCarried = !isGrant(act) || reversals.includes(act);
    // After a restore, any grant may reverse a withdrawal that is still on its way back.
    if (!isCarried && !tx.epoch) return [];
    return toActRow(tx, { ...act, id: uuid(), hubId, actorId, at: tx.now() }, isCarried);
  });
  await insertAll(tx.db, 'acts', rows);
  if (acts.some(({ kind }) => kind === 'child_erased')) await forgetErased(tx, hubId);
  if (rows.some(({ sealed }) => sealed)) announceChange(tx, ['acts'], { hubId });
}

/** Logs an act on the actor's own account at each hub where they have a child, or have had a role. */
export async function logAccountAct(
  tx: Context,
  { userId, staffRoles, children }: Actor,
  kind: 'signed_out' | 'account_closed',
): Promise<void> {
  for (const hubId of new Set([...staffRoles, ...children].map((it) => it.hubId)))
    await logActs(tx, userId, hubId, [{ kind, userId }]);
}

export async function purgeOldActs({ db, now }: Context): Promise<void> {
  await db
    .updateTable('acts')
    .set((eb) => ({
      sealed: null,
      // A hash of a number must not outlast its account.
      subject: eb.case().when('kind', '!=', 'staff_joined').then(eb.ref('subject')).end(),
    }))
    .where('sealed', 'is not', null)
    .where('storedAt', '<', now() - KEPT_MS)
    .execute();
}
