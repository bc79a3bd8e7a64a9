// Numbers change hands: a SIM is recycled, or an office phone goes to a successor. The account
// stays with the number, so what it is given must not reach an earlier holder, nor the reverse.
import { DAY_MS } from '@makerspace/domain/time';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { v4 as uuid } from 'uuid';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import type { Tables } from '../../platform/db/tables';
import type { UserRow } from '../../platform/db/tables/people';
import { announceAccessChange } from '../../platform/notify';

/** How long a code is taken as proof of holding its number. */
export const TRUSTED_MS = 30 * DAY_MS;

/** What belongs to a person, and goes when they leave the account. */
export const HOLDERS_TABLES = ['notifications', 'textRefusals'] as const;

/** Each table in which a guardian writes about a child, with the column that says who wrote. */
const GUARDIANS_WRITINGS = [
  ['sessionFeedback', 'parentId'],
  ['courseFeedback', 'parentId'],
  ['invitations', 'respondedBy'],
  ['apologies', 'sentBy'],
  ['consents', 'recordedBy'],
  ['dataRequests', 'userId'],
] as const;

/** Giving something to a number writes its row too, so that waits while this lock is held. */
export function lockUser({ db }: Context, id: string): Promise<UserRow> {
  return db
    .updateTable('users')
    .set((eb) => ({ language: eb.ref('language') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** An account with no child and no role. */
export function isVacant({
  and,
  not,
  exists,
  selectFrom,
}: ExpressionBuilder<Tables, 'users'>): Expression<SqlBool> {
  const children = selectFrom('guardianships').select('userId').whereRef('userId', '=', 'users.id');
  const roles = selectFrom('staffRoles').select('userId').whereRef('userId', '=', 'users.id');
  return and([not(exists(children)), not(exists(roles.where('removedAt', 'is', null)))]);
}

export async function hasNothing({ db }: Context, id: string): Promise<boolean> {
  const vacant = db.selectFrom('users').select('id').where('id', '=', id).where(isVacant);
  return (await vacant.executeTakeFirst()) !== undefined;
}

/** Call it before giving these accounts a child or a role. Doubtful sign-ins need a code again. */
export async function prepareToGive(tx: Context, userIds: string[]): Promise<void> {
  const { db } = tx;
  const ids = anyOf(db, userIds);
  await db
    .deleteFrom('tokens')
    .where('userId', 'in', ids)
    .where((eb) => eb('trustedUntil', 'is', null).or('trustedUntil', '<', tx.now()))
    .execute();
  const vacant = db.selectFrom('users').select('id').where('id', 'in', ids).where(isVacant);
  for (const table of HOLDERS_TABLES)
    await db.deleteFrom(table).where('userId', 'in', vacant).execute();
  announceAccessChange(tx, userIds);
}

/** The sign-ins that exist now keep what they have, and are given nothing more. */
export async function distrustSignIns({ db }: Context, userId: string): Promise<void> {
  await db.updateTable('tokens').set({ trustedUntil: null }).where('userId', '=', userId).execute();
}

/** The hub keeps what a guardian wrote, under a new account that nobody can sign in to. */
async function disownWritings({ db, now }: Context, userId: string): Promise<void> {
  const id = uuid();
  await db.insertInto('users').values({ id, language: 'en', createdAt: now() }).execute();
  const children = db
    .selectFrom('formerGuardians')
    .select('studentId')
    .where('userId', '=', userId);
  for (const [table, author] of GUARDIANS_WRITINGS) {
    await db
      .updateTable(table)
      .set({ [author]: id })
      .where('studentId', 'in', children)
      .where(author, '=', userId)
      .execute();
  }
}

/** Call it after taking a child or a role from these accounts. */
export async function recordLoss(tx: Context, userIds: string[]): Promise<void> {
  for (const id of userIds.toSorted()) {
    if ((await lockUser(tx, id)).phone === null) continue;
    await distrustSignIns(tx, id);
    const vacated = await tx.db
      .updateTable('users')
      .set({ email: null, vacatedAt: tx.now() })
      .where('id', '=', id)
      .where(isVacant)
      .returning('id')
      .executeTakeFirst();
    if (!vacated) continue;
    for (const table of HOLDERS_TABLES)
      await tx.db.deleteFrom(table).where('userId', '=', id).execute();
    await disownWritings(tx, id);
  }
  announceAccessChange(tx, userIds);
}
