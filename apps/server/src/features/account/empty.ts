import type { Context } from '../../platform/context';
import type { UserRow } from '../../platform/db/tables/people';
import { keyedHash } from '../../platform/secret';
import { HOLDERS_TABLES } from '../auth/holders';
import { revokeTokens } from '../auth/tokens';

/** The row stays, since marks and consents refer to it, but nothing in it leads to a person. */
export async function emptyAccount(tx: Context, { id, phone }: UserRow): Promise<void> {
  const { db } = tx;
  await revokeTokens(tx, id);
  for (const table of HOLDERS_TABLES) await db.deleteFrom(table).where('userId', '=', id).execute();
  for (const table of ['sessionFeedback', 'courseFeedback'] as const) {
    await db.deleteFrom(table).where('parentId', '=', id).execute();
  }
  await db
    .deleteFrom('dataRequests')
    .where('userId', '=', id)
    .where('status', '!=', 'open')
    .execute();
  if (phone) {
    await db
      .deleteFrom('signInCodes')
      .where('phoneKey', '=', keyedHash(tx.secret, phone))
      .execute();
  }
  await db
    .updateTable('users')
    .set({ phone: null, email: null, language: 'en' })
    .where('id', '=', id)
    .execute();
}
