import type { Kysely } from 'kysely';

import { ownedBy, primaryKey, refersTo, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('certificates')
    .addColumn('id', 'text', primaryKey)
    .addColumn('studentId', 'text', ownedBy('students'))
    .addColumn('courseId', 'text', refersTo('courses'))
    .addColumn('issuedAt', 'bigint', required)
    .addColumn('verifyCode', 'text', (column) => column.notNull().unique())
    .addColumn('pdfPath', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('revokedAt', 'bigint')
    .execute();
  await db.schema
    .createIndex('certificates_studentId')
    .on('certificates')
    .columns(['studentId'])
    .execute();
  await db.schema
    .createIndex('certificates_courseId')
    .on('certificates')
    .columns(['courseId'])
    .execute();
}
