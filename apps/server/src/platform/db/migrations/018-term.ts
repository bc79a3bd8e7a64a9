import { type Kysely, sql } from 'kysely';

import { ownedBy, primaryKey, refersTo, required } from '../columns';

async function addClosures({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('closures')
    .addColumn('id', 'text', primaryKey)
    .addColumn('hubId', 'text', refersTo('hubs'))
    .addColumn('from', 'text', required)
    .addColumn('to', 'text', required)
    .addColumn('reason', 'text', required)
    .execute();
  await schema.createIndex('closures_hubId').on('closures').columns(['hubId', 'from']).execute();

  for (const column of ['closureId', 'lastBulletinId', 'specialTitle', 'specialWords']) {
    await schema.alterTable('sessions').addColumn(column, 'text').execute();
  }
  await schema.alterTable('sessions').addColumn('plannedAt', 'bigint').execute();
  await schema
    .createIndex('sessions_closureId')
    .on('sessions')
    .column('closureId')
    .where(sql<boolean>`"closureId" is not null`)
    .execute();
}

async function addTexts({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('bulletins')
    .addColumn('id', 'text', primaryKey)
    .addColumn('hubId', 'text', refersTo('hubs'))
    .addColumn('content', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('bulletins_hubId')
    .on('bulletins')
    .columns(['hubId', 'createdAt'])
    .execute();
  await schema
    .alterTable('notifications')
    .addColumn('bulletinId', 'text', (column) =>
      column.references('bulletins.id').onDelete('set null'),
    )
    .execute();
  await schema
    .createIndex('notifications_bulletinId')
    .on('notifications')
    .column('bulletinId')
    .where(sql<boolean>`"bulletinId" is not null`)
    .execute();

  await schema
    .createTable('texts')
    .addColumn('id', 'text', primaryKey)
    .addColumn('hubId', 'text', refersTo('hubs'))
    .addColumn('notificationId', 'text', (column) =>
      column.unique().references('notifications.id').onDelete('set null'),
    )
    .addColumn('status', 'text', required)
    .addColumn('cause', 'text')
    .addColumn('queuedAt', 'bigint', required)
    .addColumn('countedAt', 'bigint')
    .execute();
  await schema.createIndex('texts_hubId').on('texts').columns(['hubId', 'countedAt']).execute();
  await schema
    .createTable('textRefusals')
    .addColumn('userId', 'text', (column) => ownedBy('users')(column).primaryKey())
    .execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await addClosures(db);
  await addTexts(db);
  await db.schema.createIndex('projects_sessionId').on('projects').column('sessionId').execute();
  await db.schema
    .alterTable('announcements')
    .addColumn('toFamilies', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
}
