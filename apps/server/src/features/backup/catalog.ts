// A backup asks the database what it holds, so that it serves every release's tables unchanged.
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../platform/db/open';
import { isSqlite } from '../../platform/db/sqlite';

async function namesFrom(db: Database, query: RawBuilder<{ name: string }>): Promise<string[]> {
  return (await query.execute(db)).rows.map(({ name }) => name).sort();
}

export function allTables(db: Database): Promise<string[]> {
  return namesFrom(
    db,
    isSqlite(db)
      ? sql`select name from sqlite_schema where type = 'table' and name not like 'sqlite%'`
      : sql`select tablename as name from pg_tables where schemaname = current_schema()`,
  );
}

export function appliedMigrations(db: Database): Promise<string[]> {
  return namesFrom(db, sql`select name from kysely_migration`);
}

function parentsOf(db: Database, table: string): Promise<string[]> {
  return namesFrom(
    db,
    isSqlite(db)
      ? sql`select "table" as name from pragma_foreign_key_list(${table})`
      : sql`select relname as name from pg_constraint join pg_class on pg_class.oid = confrelid
            where conrelid = quote_ident(${table})::regclass`,
  );
}

/** The tables that hold records, each after those that it refers to. */
export async function dataTables(db: Database): Promise<string[]> {
  const seen = new Set<string>();
  const ordered: string[] = [];
  async function visit(table: string): Promise<void> {
    if (seen.has(table) || table.startsWith('kysely_')) return;
    seen.add(table);
    for (const parent of await parentsOf(db, table)) await visit(parent);
    ordered.push(table);
  }
  for (const table of await allTables(db)) await visit(table);
  return ordered;
}

export function sqliteColumns(db: Database, table: string): Promise<string[]> {
  return namesFrom(db, sql`select name from pragma_table_info(${table})`);
}
