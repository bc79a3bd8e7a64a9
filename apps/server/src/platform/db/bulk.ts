import { CompiledQuery, type Insertable, type RawBuilder, sql } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { Database } from './open';
import { isSqlite } from './sqlite';
import type { Tables } from './tables';

export function chunks<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export function groupBy<Item>(
  items: Iterable<Item>,
  keyOf: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/**
 * The right side of `in`, for a list of any length, an empty one included. It is one parameter,
 * so the statement is the same each time.
 */
export function anyOf(db: Database, values: Iterable<string>): RawBuilder<string> {
  const list = [...values];
  return isSqlite(db)
    ? sql`(select value from json_each(${JSON.stringify(list)}))`
    : sql`(select unnest(${list}::text[]))`;
}

/** Few enough that SQLite's cache holds a statement for each count. */
const SQLITE_ROWS_PER_INSERT = 60;
const POSTGRES_ROWS_PER_INSERT = 1000;

type Rows = readonly Record<string, unknown>[];

/** By table, columns and count. Building an insert costs nearly as much as running it. */
const inserts = new LRUCache<string, string>({ max: 200 });

function insertText(db: Database, table: keyof Tables, columns: string[], count: number): string {
  const key = [table, columns, count].join();
  const blank = Object.fromEntries(columns.map((column) => [column, null]));
  const text =
    inserts.get(key) ?? db.insertInto(table).values(Array(count).fill(blank)).compile().sql;
  inserts.set(key, text);
  return text;
}

function columnsOf(rows: Rows): string[] {
  return Object.keys(Object.assign({}, ...rows));
}

function sqliteInsert(db: Database, table: keyof Tables, rows: Rows): CompiledQuery {
  const columns = columnsOf(rows);
  const values: unknown[] = [];
  for (const row of rows) for (const column of columns) values.push(row[column] ?? null);
  return CompiledQuery.raw(insertText(db, table, columns, rows.length), values);
}

/** The rows are one parameter, so a commit's marks take one round trip and no planning. */
function postgresInsert(db: Database, table: keyof Tables, rows: Rows): CompiledQuery {
  const columns = sql.join(columnsOf(rows).map((column) => sql.id(column)));
  const given = sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`;
  return sql`insert into ${sql.table(table)} (${columns}) select ${columns} from ${given}`.compile(
    db,
  );
}

/** Inserts any number of rows. What a row leaves out is null. */
export async function insertAll<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const [insert, size] = isSqlite(db)
    ? [sqliteInsert, SQLITE_ROWS_PER_INSERT]
    : [postgresInsert, POSTGRES_ROWS_PER_INSERT];
  for (const some of chunks(rows, size)) await db.executeQuery(insert(db, table, some));
}
