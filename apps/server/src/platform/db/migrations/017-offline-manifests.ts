import type { Kysely } from 'kysely';

import { ownedBy, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('offlineManifests')
    .addColumn('hubId', 'text', (column) => ownedBy('hubs')(column).primaryKey())
    .addColumn('serial', 'bigint', required)
    .addColumn('manifest', 'text', required)
    .execute();
}
