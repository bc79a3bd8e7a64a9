import { type Kysely, sql } from 'kysely';

import { primaryKey, required } from '../columns';
import { isSqlite } from '../sqlite';

// These two tables take every mark, so they have no foreign keys and few indexes. They are written
// only under their hub's lock, which is also where students are erased.
export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('attendanceHistory')
    .addColumn('id', 'text', primaryKey)
    .addColumn('sessionId', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('value', 'text')
    .addColumn('stamp', 'bigint', required)
    .addColumn('fill', 'integer', required)
    .addColumn('doubtful', 'integer', required)
    .addColumn('markedBy', 'text', required)
    .addColumn('syncedAt', 'bigint', required)
    .addColumn('heldReason', 'text')
    .addColumn('decision', 'text')
    .execute();
  await db.schema
    .createIndex('attendanceHistory_sessionId')
    .on('attendanceHistory')
    .column('sessionId')
    .execute();
  await db.schema
    .createIndex('attendanceHistory_awaiting')
    .on('attendanceHistory')
    .column('sessionId')
    .where(sql<boolean>`"heldReason" is not null and "decision" is null`)
    .execute();

  await db.schema
    .createTable('registerEntries')
    .addColumn('sessionId', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('value', 'text')
    .addColumn('stamp', 'bigint', required)
    .addColumn('fill', 'integer', required)
    .addColumn('doubtful', 'integer', required)
    .addColumn('device', 'text', required)
    .addPrimaryKeyConstraint('registerEntries_key', ['sessionId', 'subject'])
    .modifyEnd(sql.raw(isSqlite(db) ? 'without rowid' : ''))
    .execute();
  await db.schema
    .createIndex('registerEntries_subject')
    .on('registerEntries')
    .column('subject')
    .execute();

  await sql`
    create view "marks" as
    select "sessionId", "subject" as "studentId", "value" as "mark" from "registerEntries"
    where "value" is not null and "subject" not in ('classwork', 'outcomes', 'homework')
  `.execute(db);
}
