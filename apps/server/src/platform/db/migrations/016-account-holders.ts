import { hash } from 'node:crypto';

import { type Kysely, sql } from 'kysely';
import { v4 as uuid } from 'uuid';

import { ownedBy } from '../columns';
import { isSqlite } from '../sqlite';

const WRITINGS = [
  ['sessionFeedback', 'parentId'],
  ['courseFeedback', 'parentId'],
  ['invitations', 'respondedBy'],
  ['consents', 'recordedBy'],
  ['dataRequests', 'userId'],
] as const;

/** These facts used to be read from the audit log. */
async function copyFromAuditLog(db: Kysely<unknown>): Promise<void> {
  const guardian = isSqlite(db) ? sql`details ->> 'userId'` : sql`details::json ->> 'userId'`;
  await sql`insert into "formerGuardians" ("studentId", "userId")
    select distinct "subjectId", ${guardian} from "auditLog"
    where action = 'guardian_unlinked' and "subjectId" in (select id from students)`.execute(db);
  await sql`update students set "activeAt" = (
    select max(at) from "auditLog" where "subjectId" = students.id)`.execute(db);
  await sql`update users set "vacatedAt" = departures.at
    from (
      select coalesce(${guardian}, "subjectId") as "userId", max(at) as at from "auditLog"
      where action in ('guardian_unlinked', 'staff_removed') group by 1
    ) as departures
    where departures."userId" = users.id and phone is not null
      and id not in (select "userId" from guardianships)
      and id not in (select "userId" from "staffRoles" where "removedAt" is null)`.execute(db);
}

/** Any of them may have been cut short just before the upgrade. */
async function finishErasures(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ subjectId: string }>`
    select "subjectId" from "auditLog" where action = 'student_erased'`.execute(db);
  if (rows.length === 0) return;
  const digests = rows.map(({ subjectId }) => hash('sha256', subjectId, 'base64url'));
  await sql`insert into jobs (id, kind, input, "runAt", attempts)
    values (${uuid()}, 'finish_erasure', ${JSON.stringify(digests)}, 0, 0)`.execute(db);
}

/** Does for those who have already left what is now done as they leave. */
async function settleDepartures(db: Kysely<unknown>): Promise<void> {
  const ofAsker = sql`"studentId" = "dataRequests"."studentId" and "userId" = "dataRequests"."userId"`;
  await sql`update "dataRequests" set status = 'lapsed',
      "answeredAt" = (select "activeAt" from students where students.id = "studentId")
    where status = 'open' and "userId" in (select id from users where phone is not null)
      and exists (select 1 from "formerGuardians" where ${ofAsker})
      and not exists (select 1 from guardianships where ${ofAsker})`.execute(db);

  const vacant = await sql<{ id: string }>`update users set email = null
    where "vacatedAt" is not null returning id`.execute(db);
  for (const { id } of vacant.rows) {
    const nobody = uuid();
    await sql`delete from notifications where "userId" = ${id}`.execute(db);
    await sql`insert into users (id, language, "createdAt")
      select ${nobody}, 'en', "vacatedAt" from users where id = ${id}`.execute(db);
    for (const [table, author] of WRITINGS) {
      await sql`update ${sql.table(table)} set ${sql.ref(author)} = ${nobody}
        where ${sql.ref(author)} = ${id} and "studentId" in (
          select "studentId" from "formerGuardians" where "userId" = ${id})`.execute(db);
    }
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('tokens').addColumn('trustedUntil', 'bigint').execute();
  await db.schema.alterTable('users').addColumn('vacatedAt', 'bigint').execute();
  await db.schema.alterTable('students').addColumn('activeAt', 'bigint').execute();
  await db.schema
    .createTable('formerGuardians')
    .addColumn('studentId', 'text', ownedBy('students'))
    .addColumn('userId', 'text', ownedBy('users'))
    .addPrimaryKeyConstraint('formerGuardians_key', ['studentId', 'userId'])
    .execute();
  await db.schema
    .createIndex('formerGuardians_userId')
    .on('formerGuardians')
    .column('userId')
    .execute();

  await copyFromAuditLog(db);
  await finishErasures(db);
  await settleDepartures(db);
  await db.schema.dropIndex('auditLog_action').execute();
}
