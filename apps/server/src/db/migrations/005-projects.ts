import type { Kysely } from 'kysely';

import { ownedBy, primaryKey, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('projects')
    .addColumn('id', 'text', primaryKey)
    .addColumn('studentId', 'text', ownedBy('students'))
    .addColumn('sessionId', 'text')
    .addColumn('title', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('isPublic', 'integer', required)
    .addColumn('publicSlug', 'text', (column) => column.notNull().unique())
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('projects_studentId').on('projects').columns(['studentId']).execute();
}
