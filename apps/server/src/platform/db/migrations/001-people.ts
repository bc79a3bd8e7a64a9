import type { Kysely } from 'kysely';

import { ownedBy, primaryKey, refersTo, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('phone', 'text', (column) => column.unique())
    .addColumn('email', 'text')
    .addColumn('language', 'text', required)
    .addColumn('activeDeviceId', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('signInLimits')
    .addColumn('phoneKey', 'text', primaryKey)
    .addColumn('sentAt', 'bigint', required)
    .addColumn('wrongCount', 'integer', required)
    .addColumn('lockedUntil', 'bigint', required)
    .addColumn('updatedAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('signInCodes')
    .addColumn('phoneKey', 'text', required)
    .addColumn('purpose', 'text', required)
    .addColumn('hash', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('signInCodes_key', ['phoneKey', 'purpose'])
    .execute();

  await db.schema
    .createTable('tokens')
    .addColumn('hash', 'text', primaryKey)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('deviceId', 'text', required)
    .addColumn('platform', 'text', required)
    .addColumn('lastUsedAt', 'bigint', required)
    .addColumn('replacedAt', 'bigint')
    .execute();
  await db.schema.createIndex('tokens_userId').on('tokens').columns(['userId']).execute();

  await db.schema
    .createTable('hubs')
    .addColumn('id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('district', 'text', required)
    .addColumn('trainersSeeFeedback', 'integer', required)
    .addColumn('version', 'bigint', required)
    .addColumn('detailsVersion', 'bigint', required)
    .execute();

  await db.schema
    .createTable('staffRoles')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('hubId', 'text', refersTo('hubs'))
    .addColumn('role', 'text', required)
    .addColumn('removedAt', 'bigint')
    .addPrimaryKeyConstraint('staffRoles_key', ['userId', 'hubId', 'role'])
    .execute();
  await db.schema.createIndex('staffRoles_hubId').on('staffRoles').columns(['hubId']).execute();

  await db.schema
    .createTable('students')
    .addColumn('id', 'text', primaryKey)
    .addColumn('hubId', 'text', refersTo('hubs'))
    .addColumn('publicCode', 'text', (column) => column.notNull().unique())
    .addColumn('avatarKey', 'text', required)
    .addColumn('rosterKey', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('students_hubId').on('students').columns(['hubId']).execute();

  await db.schema
    .createTable('guardianships')
    .addColumn('studentId', 'text', ownedBy('students'))
    .addColumn('userId', 'text', ownedBy('users'))
    .addPrimaryKeyConstraint('guardianships_key', ['studentId', 'userId'])
    .execute();
  await db.schema
    .createIndex('guardianships_userId')
    .on('guardianships')
    .columns(['userId'])
    .execute();

  await db.schema
    .createTable('auditLog')
    .addColumn('id', 'text', primaryKey)
    .addColumn('at', 'bigint', required)
    .addColumn('hubId', 'text')
    .addColumn('actorId', 'text')
    .addColumn('action', 'text', required)
    .addColumn('subjectId', 'text')
    .addColumn('details', 'text', required)
    .execute();
  await db.schema.createIndex('auditLog_hubId').on('auditLog').columns(['hubId', 'id']).execute();

  await db.schema
    .createTable('notifications')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('studentId', 'text', (column) =>
      column.references('students.id').onDelete('cascade'),
    )
    .addColumn('refId', 'text', required)
    .addColumn('content', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('readAt', 'bigint')
    .execute();
  await db.schema
    .createIndex('notifications_userId')
    .on('notifications')
    .columns(['userId', 'id'])
    .execute();
  await db.schema
    .createIndex('notifications_studentId')
    .on('notifications')
    .columns(['studentId'])
    .execute();
}
