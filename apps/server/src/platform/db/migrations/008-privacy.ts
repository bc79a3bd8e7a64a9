import type { Kysely } from 'kysely';

import { ownedBy, primaryKey, refersTo, required } from '../columns';

const INDEXES = [
  ['consents', 'studentId'],
  ['dataRequests', 'studentId'],
  ['dataRequests', 'hubId'],
  ['dataRequests', 'userId'],
  // These find what is held about one person.
  ['auditLog', 'subjectId'],
  ['auditLog', 'action'],
  ['sessionFeedback', 'parentId'],
  ['courseFeedback', 'parentId'],
] as const;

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

  await db.schema
    .createTable('dataRequests')
    .addColumn('id', 'text', primaryKey)
    .addColumn('hubId', 'text', refersTo('hubs'))
    .addColumn('studentId', 'text', ownedBy('students'))
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('kind', 'text', required)
    .addColumn('note', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('status', 'text', required)
    .addColumn('answer', 'text', required)
    .addColumn('answeredAt', 'bigint')
    .execute();

  for (const [table, column] of INDEXES) {
    await db.schema.createIndex(`${table}_${column}`).on(table).column(column).execute();
  }
}
