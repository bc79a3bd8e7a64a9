import { type Kysely, sql } from 'kysely';

// Stored items are found to be spent when their subject is next judged.
export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .alterTable('attendanceHistory')
    .addColumn('spent', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await db.schema
    .createIndex('attendanceHistory_rivals')
    .on('attendanceHistory')
    .columns(['sessionId', 'stands', 'spent'])
    .where(sql<boolean>`"stands" = 0 and "spent" = 0`)
    .execute();
}
