import type { Kysely } from 'kysely';

import { ownedBy, primaryKey, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('restores')
    .addColumn('epoch', 'text', primaryKey)
    .addColumn('backupAt', 'bigint', required)
    .addColumn('restoredAt', 'bigint', required)
    .execute();
  await db.schema
    .createTable('unreportedHubs')
    .addColumn('hubId', 'text', (column) => ownedBy('hubs')(column).primaryKey())
    .execute();
  await db.schema
    .createTable('deviceReports')
    .addColumn('hubId', 'text', ownedBy('hubs'))
    .addColumn('tokenHash', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('counts', 'integer', required)
    .addPrimaryKeyConstraint('deviceReports_key', ['hubId', 'tokenHash'])
    .execute();

  await db.schema
    .createTable('acts')
    .addColumn('id', 'text', primaryKey)
    .addColumn('hubId', 'text', ownedBy('hubs'))
    .addColumn('kind', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('storedAt', 'bigint', required)
    .addColumn('serial', 'bigint', required)
    .addColumn('about', 'text')
    .addColumn('subject', 'text')
    .addColumn('sealed', 'text')
    .addColumn('replayedIn', 'text')
    .addColumn('outcome', 'text')
    .execute();
  for (const column of ['serial', 'about', 'subject']) {
    await db.schema.createIndex(`acts_${column}`).on('acts').columns(['hubId', column]).execute();
  }

  await db.schema
    .alterTable('tokens')
    .addColumn('issuedAt', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
}
