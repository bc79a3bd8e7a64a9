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

  await db.schema
    .createTable('projectFiles')
    .addColumn('projectId', 'text', ownedBy('projects'))
    .addColumn('id', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('thumb', 'text', required)
    .addColumn('medium', 'text', required)
    .addColumn('full', 'text', required)
    .addColumn('pdf', 'text')
    .addColumn('width', 'integer', required)
    .addColumn('height', 'integer', required)
    .addColumn('pages', 'integer', required)
    .addColumn('bytes', 'integer', required)
    .addPrimaryKeyConstraint('projectFiles_key', ['projectId', 'id'])
    .execute();

  await db.schema.createTable('discardedFiles').addColumn('path', 'text', primaryKey).execute();
}
