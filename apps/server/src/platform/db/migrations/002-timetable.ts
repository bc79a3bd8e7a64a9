import type { Kysely } from 'kysely';

import { ownedBy, primaryKey, refersTo, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('courses')
    .addColumn('id', 'text', primaryKey)
    .addColumn('hubId', 'text', refersTo('hubs'))
    .addColumn('title', 'text', required)
    .addColumn('startDate', 'text', required)
    .addColumn('endDate', 'text', required)
    .addColumn('certThresholdPct', 'integer', required)
    .execute();
  await db.schema.createIndex('courses_hubId').on('courses').columns(['hubId']).execute();

  await db.schema
    .createTable('enrollments')
    .addColumn('id', 'text', primaryKey)
    .addColumn('studentId', 'text', ownedBy('students'))
    .addColumn('courseId', 'text', refersTo('courses'))
    .addColumn('startDate', 'text', required)
    .addColumn('endDate', 'text')
    .execute();
  await db.schema
    .createIndex('enrollments_courseId')
    .on('enrollments')
    .columns(['courseId', 'startDate', 'endDate', 'studentId'])
    .execute();
  await db.schema
    .createIndex('enrollments_studentId')
    .on('enrollments')
    .columns(['studentId'])
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('courseId', 'text', refersTo('courses'))
    .addColumn('hubId', 'text', refersTo('hubs'))
    .addColumn('trainerId', 'text', refersTo('users'))
    .addColumn('startsAt', 'bigint', required)
    .addColumn('endsAt', 'bigint', required)
    .addColumn('status', 'text', required)
    .addColumn('isSpecial', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('version', 'bigint', required)
    .execute();
  await db.schema
    .createIndex('sessions_hubId')
    .on('sessions')
    .columns(['hubId', 'startsAt'])
    .execute();
  await db.schema
    .createIndex('sessions_courseId')
    .on('sessions')
    .columns(['courseId', 'startsAt'])
    .execute();
}
