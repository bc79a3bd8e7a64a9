import type { Hub } from '@makerspace/domain/hubs/schemas';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { isSqlite } from '../../platform/db/sqlite';
import { hubProblems } from './problems';

type Named = Pick<Hub, 'name' | 'district'>;

/** Case, spacing and invisible characters do not tell two hubs apart. */
function keyOf({ name, district }: Named): string {
  return JSON.stringify([name, district])
    .replace(/[\s\p{Cf}]/gu, '')
    .normalize('NFKC')
    .toLowerCase();
}

/**
 * Certificates name a hub by these two fields. A hub may keep those that it had `before`, since an
 * installation can already hold twins, which also rules out a unique index.
 */
export async function claimName(tx: Context, wanted: Named, before?: Named): Promise<void> {
  const key = keyOf(wanted);
  if (before && keyOf(before) === key) return;
  if (!isSqlite(tx.db))
    await sql`select pg_advisory_xact_lock(hashtext('hub names'))`.execute(tx.db);
  const hubs = await tx.db.selectFrom('hubs').select(['name', 'district']).execute();
  if (hubs.some((hub) => keyOf(hub) === key)) throw hubProblems.hub_exists();
}
