// A device files a user's queue and sent items under their account's id. Staff who joined after a
// backup must therefore get the same id again, or nothing that they marked could come back.
import type { Context } from '../../platform/context';
import { keyedHash } from '../../platform/secret';
import { openAct } from './log';

export function numberKeyOf({ secret }: Context, phone: string): string {
  return keyedHash(secret, 'staff number', phone);
}

/** Call it before giving a role to a number. */
export async function reopenLostAccount(tx: Context, hubId: string, phone: string): Promise<void> {
  if (!tx.epoch) return;
  const row = await tx.db
    .updateTable('acts')
    .set({ outcome: 'needless' })
    .where((eb) => eb.and({ hubId, subject: numberKeyOf(tx, phone), outcome: 'done' }))
    .returning('sealed')
    .executeTakeFirst();
  const act = openAct(tx, hubId, row?.sealed ?? '');
  const holder = tx.db.selectFrom('users').select('id').where('phone', '=', phone);
  if (act?.kind !== 'staff_joined' || (await holder.executeTakeFirst())) return;
  await tx.db
    .insertInto('users')
    .values({ id: act.userId, phone, language: 'en', createdAt: act.at })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ phone }).where('users.phone', 'is', null),
    )
    .execute();
}
