import type { User } from '@makerspace/domain/auth/schemas';
import { ROLES } from '@makerspace/domain/people';
import { toIso } from '@makerspace/domain/time';
import { v4 as uuid } from 'uuid';

import type { Context } from '../../platform/context';
import { chunks } from '../../platform/db/bulk';
import type { UserRow } from '../../platform/db/tables/people';
import { found } from '../../policy';

export function findUser({ db }: Context, phone: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('phone', '=', phone).executeTakeFirst();
}

/**
 * Account ids by number, making the accounts that do not exist. The numbers are sorted, so that
 * two hubs' imports lock shared families in one order.
 */
export async function ensureUsers(
  tx: Context,
  phones: string[],
): Promise<Map<string | null, string>> {
  const ids = new Map<string | null, string>();
  for (const some of chunks([...new Set(phones)].sort(), 500)) {
    const users = await tx.db
      .insertInto('users')
      .values(some.map((phone) => ({ id: uuid(), phone, language: 'en', createdAt: tx.now() })))
      .onConflict((conflict) =>
        conflict.column('phone').doUpdateSet((eb) => ({ phone: eb.ref('excluded.phone') })),
      )
      .returning(['id', 'phone'])
      .execute();
    for (const { id, phone } of users) ids.set(phone, id);
  }
  return ids;
}

export async function ensureUser(tx: Context, phone: string): Promise<string> {
  return found((await ensureUsers(tx, [phone])).get(phone));
}

export async function readUser({ db }: Context, id: string): Promise<User> {
  const [{ vacatedAt, languageSetAt, ...user }, staffRoles, child] = await Promise.all([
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
