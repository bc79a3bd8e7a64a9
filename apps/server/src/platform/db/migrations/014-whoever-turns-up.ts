import { type Kysely, sql } from 'kysely';

import { ownedBy, primaryKey, required } from '../columns';

async function extendHistory(db: Kysely<unknown>): Promise<void> {
  const history = db.schema.alterTable('attendanceHistory');
  await history.addColumn('act', 'text').execute();
  await history.addColumn('walkIn', 'integer', (it) => it.notNull().defaultTo(0)).execute();
  await history.addColumn('lost', 'integer', (it) => it.notNull().defaultTo(0)).execute();
  await history.addColumn('outcomeVersion', 'bigint').execute();
  await db.schema
    .createIndex('attendanceHistory_outcomes')
    .on('attendanceHistory')
    .columns(['markedBy', 'outcomeVersion'])
    .where('outcomeVersion', 'is not', null)
    .execute();
}

export async function mendHistory(db: Kysely<unknown>): Promise<void> {
  // An offset could carry a stamp into the year 0 or 9999, which no reply can hold.
  const earliest = sql.lit(Date.parse('0001-01-01T00:00:00Z'));
  const latest = sql.lit(Date.parse('9998-12-31T23:59:59.999Z'));
  await sql`
    update "attendanceHistory"
    set "stamp" = case when "stamp" < ${earliest} then ${earliest} else ${latest} end
    where "stamp" not between ${earliest} and ${latest}
  `.execute(db);

  // A later fill now beats a clear. One that lost to a clear under the old rule stays beaten.
  await sql`
    update "attendanceHistory" as item set "decision" = 'replaced'
    where "fill" = 1 and "stands" = 0 and "heldReason" is null and exists (
      select 1 from "registerEntries" e
      where e."sessionId" = item."sessionId" and e."subject" = item."subject" and e."value" is null
    )
  `.execute(db);

  await sql`
    update "attendanceHistory" as item set "decision" = 'replaced'
    where "heldReason" is not null and "decision" is null and exists (
      select 1 from "attendanceHistory" later
      where later."sessionId" = item."sessionId" and later."subject" = item."subject"
        and later."markedBy" = item."markedBy" and later."heldReason" is not null
        and later."doubtful" = item."doubtful" and later."fill" <= item."fill"
        and later."stamp" > item."stamp"
    )
  `.execute(db);

  // Phones still show these as sent for approval, and now learn what became of them.
  await sql`
    update "attendanceHistory" set "outcomeVersion" = 0 where "heldReason" is not null
  `.execute(db);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await extendHistory(db);
  await mendHistory(db);
  await db.schema.alterTable('sessions').addColumn('extra', 'text').execute();

  await db.schema
    .createTable('sessionAliases')
    .addColumn('id', 'text', primaryKey)
    .addColumn('sessionId', 'text', ownedBy('sessions'))
    .execute();
  await db.schema
    .createTable('studentAliases')
    .addColumn('id', 'text', primaryKey)
    .addColumn('publicCode', 'text', (column) => column.notNull().unique())
    .addColumn('studentId', 'text', ownedBy('students'))
    .execute();
  await db.schema
    .createTable('newcomers')
    .addColumn('studentId', 'text', (column) => ownedBy('students')(column).primaryKey())
    .execute();
  await db.schema.createTable('admissions').addColumn('key', 'text', primaryKey).execute();
  await db.schema
    .createTable('spareCodes')
    .addColumn('publicCode', 'text', primaryKey)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('reservedAt', 'bigint', required)
    .execute();

  for (const [table, column] of [
    ['sessionAliases', 'sessionId'],
    ['studentAliases', 'studentId'],
    ['spareCodes', 'userId'],
  ] as const) {
    await db.schema.createIndex(`${table}_${column}`).on(table).column(column).execute();
  }
}
