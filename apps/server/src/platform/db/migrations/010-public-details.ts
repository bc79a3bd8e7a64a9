import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const [table, column] of [
    ['hubs', 'contact'],
    ['courses', 'summary'],
  ] as const) {
    await db.schema
      .alterTable(table)
      .addColumn(column, 'text', (it) => it.notNull().defaultTo(''))
      .execute();
  }
}
