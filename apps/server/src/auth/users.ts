import type { User } from '@makerspace/domain/auth/schemas';
import { ROLES } from '@makerspace/domain/people';
import { toIso } from '@makerspace/domain/time';
import { v4 as uuid } from 'uuid';

import type { Context } from '../context';
import type { UserRow } from '../db/tables/people';

export function findUser({ db }: Context, phone: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('phone', '=', phone).executeTakeFirst();
}

/** The id of the account with this number, which is made if there is none. */
export async function ensureUser(tx: Context, phone: string): Promise<string> {
  const user = await tx.db
    .insertInto('users')
    .values({ id: uuid(), phone, language: 'en', createdAt: tx.now() })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}

export async function readUser({ db }: Context, id: string): Promise<User> {
  const [user, staffRoles, child] = await Promise.all([
    db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
    db
      .selectFrom('staffRoles')
      .innerJoin('hubs', 'hubs.id', 'staffRoles.hubId')
      .select(['hubId', 'hubs.name as hubName', 'role'])
      .where('userId', '=', id)
      .where('removedAt', 'is', null)
      .orderBy('hubs.name')
      .execute(),
    db.selectFrom('guardianships').select('studentId').where('userId', '=', id).executeTakeFirst(),
  ]);
  return {
    ...user,
    staffRoles,
    roles: ROLES.filter((role) =>
      role === 'parent' ? child : staffRoles.some((held) => held.role === role),
    ),
    hubIds: [...new Set(staffRoles.map((held) => held.hubId))],
    createdAt: toIso(user.createdAt),
  };
}
