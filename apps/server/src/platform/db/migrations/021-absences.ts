import type { CreateTableBuilder, Kysely } from 'kysely';

import { ownedBy, refersTo, required } from '../columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const aboutChildAtSession = (table: string): CreateTableBuilder<string, string> =>
    schema
      .createTable(table)
      .addColumn('sessionId', 'text', ownedBy('sessions'))
      .addColumn('studentId', 'text', ownedBy('students'))
      .addPrimaryKeyConstraint(`${table}_key`, ['sessionId', 'studentId']);

  await aboutChildAtSession('apologies')
    .addColumn('sentBy', 'text', refersTo('users'))
    .addColumn('sentAt', 'bigint', required)
    .addColumn('day', 'text', required)
    .execute();
  await aboutChildAtSession('toldAbsences').addColumn('refId', 'text', required).execute();
  for (const table of ['apologies', 'toldAbsences']) {
    await schema.createIndex(`${table}_studentId`).on(table).column('studentId').execute();
  }
  await schema
    .alterTable('hubs')
    .addColumn('absenceTexts', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
}
