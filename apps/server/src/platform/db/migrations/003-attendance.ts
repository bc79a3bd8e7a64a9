import { type Kysely, sql } from 'kysely';

import { ownedBy, primaryKey, refersTo, required } from '../columns';

// The first table takes every mark, so it has no foreign keys and few indexes. It is
// written only under their hub's lock, which is also where students are erased.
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
    .addColumn('device', 'text', required)
    .addColumn('stands', 'integer', required)
    .addColumn('markedBy', 'text', required)
    .addColumn('syncedAt', 'bigint', required)
    .addColumn('heldReason', 'text')
    .addColumn('decision', 'text')
    .execute();
  await db.schema
    .createIndex('attendanceHistory_register')
    .on('attendanceHistory')
    .columns(['sessionId', 'stands', 'subject'])
    .execute();
  await db.schema
    .createIndex('attendanceHistory_awaiting')
    .on('attendanceHistory')
    .column('sessionId')
    .where(sql<boolean>`"heldReason" is not null and "decision" is null`)
    .execute();

  await sql`
    create view "registerEntries" as
    select "sessionId", "subject", "id", "value", "stamp", "fill", "doubtful", "device"
    from "attendanceHistory" where "stands" = 1
  `.execute(db);

  // An index of entries by child would cost a page written for every mark, and halve the intake.
  // A child's marks are found through their courses instead, which costs one row a term.
  await db.schema
    .createTable('markedCourses')
    .addColumn('courseId', 'text', refersTo('courses'))
    .addColumn('studentId', 'text', ownedBy('students'))
    .addPrimaryKeyConstraint('markedCourses_key', ['courseId', 'studentId'])
    .execute();
  await db.schema
    .createIndex('markedCourses_studentId')
    .on('markedCourses')
    .column('studentId')
    .execute();

  await sql`
    create view "marks" as
    select s."id" as "sessionId", c."studentId", e."value" as "mark"
    from "markedCourses" c
    join "sessions" s on s."courseId" = c."courseId"
    join "registerEntries" e on e."sessionId" = s."id" and e."subject" = c."studentId"
    where e."value" is not null
  `.execute(db);
}
