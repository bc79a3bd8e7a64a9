import { type Kysely, sql } from 'kysely';

import { required } from '../columns';

/** SQLite cannot change a primary key, so the table is made anew. */
async function allowSeveralCodes(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('signInCodes').renameTo('singleCodes').execute();
  await db.schema
    .createTable('signInCodes')
    .addColumn('phoneKey', 'text', required)
    .addColumn('purpose', 'text', required)
    .addColumn('hash', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('signInCodes_code', ['phoneKey', 'purpose', 'hash'])
    .execute();
  await sql`insert into "signInCodes" ("phoneKey", purpose, hash, "expiresAt")
    select "phoneKey", replace(purpose, 'operator', 'sign_in'), hash, max("expiresAt")
    from "singleCodes" group by 1, 2, 3`.execute(db);
  await db.schema.dropTable('singleCodes').execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await allowSeveralCodes(db);
  await db.schema
    .createTable('codeCounts')
    .addColumn('day', 'text', required)
    .addColumn('key', 'text', required)
    .addColumn('sent', 'integer', required)
    .addPrimaryKeyConstraint('codeCounts_key', ['day', 'key'])
    .execute();

  await db.schema.alterTable('users').addColumn('languageSetAt', 'bigint').execute();
  await sql`update users set "languageSetAt" = "createdAt"
    where language <> 'en' or id in (select "userId" from tokens)
      or id in (select "recordedBy" from consents)`.execute(db);
}
