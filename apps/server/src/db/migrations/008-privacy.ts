import type { Kysely } from 'kysely';

import { ownedBy, primaryKey, refersTo, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('consents')
    .addColumn('id', 'text', primaryKey)
    .addColumn('studentId', 'text', ownedBy('students'))
    .addColumn('purpose', 'text', required)
    .addColumn('granted', 'integer', required)
    .addColumn('method', 'text', required)
    .addColumn('recordedBy', 'text', refersTo('users'))
    .addColumn('noticeVersion', 'integer', required)
    .addColumn('language', 'text', required)
    .addColumn('at', 'bigint', required)
    .execute();
  await db.schema.createIndex('consents_studentId').on('consents').columns(['studentId']).execute();
}
