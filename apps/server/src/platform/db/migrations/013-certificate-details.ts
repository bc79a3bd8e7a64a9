import type { Kysely } from 'kysely';

import { ownedBy, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  const certificates = db.schema.alterTable('certificates');
  await certificates.addColumn('summary', 'text', (it) => it.notNull().defaultTo('')).execute();
  await certificates.addColumn('minutesTaught', 'integer').execute();
  await certificates.addColumn('printedUrl', 'text').execute();
  await certificates.addColumn('replacedBy', 'text').execute();

  await db.schema
    .createTable('certificateHolds')
    .addColumn('studentId', 'text', ownedBy('students'))
    .addColumn('courseId', 'text', ownedBy('courses'))
    .addPrimaryKeyConstraint('certificateHolds_key', ['studentId', 'courseId'])
    .execute();
  await db.schema
    .createTable('holderProofs')
    .addColumn('certificateId', 'text', ownedBy('certificates'))
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('seed', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('wrongTries', 'integer', required)
    .addPrimaryKeyConstraint('holderProofs_key', ['certificateId', 'userId'])
    .execute();
  await db.schema
    .createIndex('certificateHolds_courseId')
    .on('certificateHolds')
    .column('courseId')
    .execute();
}
