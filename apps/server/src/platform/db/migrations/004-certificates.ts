import { type Kysely, sql } from 'kysely';

import { ownedBy, primaryKey, refersTo, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('certificates')
    .addColumn('id', 'text', primaryKey)
    .addColumn('studentId', 'text', ownedBy('students'))
    .addColumn('courseId', 'text', refersTo('courses'))
    .addColumn('hubId', 'text', refersTo('hubs'))
    .addColumn('issuedAt', 'bigint', required)
    .addColumn('verifyCode', 'text', (column) => column.notNull().unique())
    .addColumn('publicCode', 'text', required)
    .addColumn('avatarKey', 'text', required)
    .addColumn('courseTitle', 'text', required)
    .addColumn('hubName', 'text', required)
    .addColumn('district', 'text', required)
    .addColumn('startDate', 'text', required)
    .addColumn('endDate', 'text', required)
    .addColumn('isSpecimen', 'integer', required)
    .addColumn('pdfPath', 'text', required)
    .addColumn('pdfSha256', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('issueReason', 'text')
    .addColumn('revokedAt', 'bigint')
    .addColumn('revokeReason', 'text')
    .execute();
  for (const column of ['studentId', 'courseId']) {
    await db.schema
      .createIndex(`certificates_${column}`)
      .on('certificates')
      .column(column)
      .execute();
  }
  // This is what refuses a duplicate when two coordinators, or two servers, issue at once.
  await db.schema
    .createIndex('certificates_one_valid')
    .unique()
    .on('certificates')
    .columns(['studentId', 'courseId'])
    .where(sql.ref('revokedAt'), 'is', null)
    .execute();
}
