import type { Kysely } from 'kysely';

import { ownedBy, primaryKey, refersTo, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('sessionFeedback')
    .addColumn('id', 'text', primaryKey)
    .addColumn('sessionId', 'text', refersTo('sessions'))
    .addColumn('studentId', 'text', ownedBy('students'))
    .addColumn('parentId', 'text', ownedBy('users'))
    .addColumn('stars', 'integer', required)
    .addColumn('note', 'text', required)
    .addColumn('updatedAt', 'bigint', required)
    .execute();
  await db.schema
    .createIndex('sessionFeedback_studentId')
    .unique()
    .on('sessionFeedback')
    .columns(['studentId', 'parentId', 'sessionId'])
    .execute();
  await db.schema
    .createIndex('sessionFeedback_sessionId')
    .on('sessionFeedback')
    .columns(['sessionId'])
    .execute();

  await db.schema
    .createTable('courseFeedback')
    .addColumn('id', 'text', primaryKey)
    .addColumn('courseId', 'text', refersTo('courses'))
    .addColumn('studentId', 'text', ownedBy('students'))
    .addColumn('parentId', 'text', ownedBy('users'))
    .addColumn('stars', 'integer', required)
    .addColumn('text', 'text', required)
    .addColumn('submittedAt', 'bigint', required)
    .execute();
  await db.schema
    .createIndex('courseFeedback_studentId')
    .unique()
    .on('courseFeedback')
    .columns(['studentId', 'parentId', 'courseId'])
    .execute();
  await db.schema
    .createIndex('courseFeedback_courseId')
    .on('courseFeedback')
    .columns(['courseId'])
    .execute();

  await db.schema
    .createTable('invitations')
    .addColumn('id', 'text', primaryKey)
    .addColumn('sessionId', 'text', refersTo('sessions'))
    .addColumn('studentId', 'text', ownedBy('students'))
    .addColumn('status', 'text', required)
    .addColumn('respondedBy', 'text')
    .addColumn('respondedAt', 'bigint')
    .execute();
  await db.schema
    .createIndex('invitations_sessionId')
    .unique()
    .on('invitations')
    .columns(['sessionId', 'studentId'])
    .execute();
  await db.schema
    .createIndex('invitations_studentId')
    .on('invitations')
    .columns(['studentId'])
    .execute();
}
