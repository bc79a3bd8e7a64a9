import type { Kysely } from 'kysely';

import { primaryKey, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('jobs')
    .addColumn('id', 'text', primaryKey)
    .addColumn('kind', 'text', required)
    .addColumn('input', 'text', required)
    .addColumn('runAt', 'bigint', required)
    .addColumn('attempts', 'integer', required)
    .execute();
  await db.schema.createIndex('jobs_runAt').on('jobs').columns(['runAt', 'id']).execute();
  await db.schema.createIndex('jobs_kind').on('jobs').columns(['kind', 'runAt', 'id']).execute();
}
