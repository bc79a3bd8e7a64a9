import type { Kysely } from 'kysely';

import { primaryKey, refersTo, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('coverRequests')
    .addColumn('id', 'text', primaryKey)
    .addColumn('hubId', 'text', refersTo('hubs'))
    .addColumn('sessionId', 'text', refersTo('sessions'))
    .addColumn('requestedBy', 'text', refersTo('users'))
    .addColumn('acceptedBy', 'text')
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema
    .createIndex('coverRequests_hubId')
    .on('coverRequests')
    .columns(['hubId', 'status'])
    .execute();
  await db.schema
    .createIndex('coverRequests_sessionId')
    .on('coverRequests')
    .columns(['sessionId'])
    .execute();

  await db.schema
    .createTable('announcements')
    .addColumn('id', 'text', primaryKey)
    .addColumn('hubId', 'text', refersTo('hubs'))
    .addColumn('authorId', 'text', refersTo('users'))
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema
    .createIndex('announcements_hubId')
    .on('announcements')
    .columns(['hubId', 'createdAt'])
    .execute();
}
