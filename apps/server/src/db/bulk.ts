import { type InsertObject, type RawBuilder, sql } from 'kysely';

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
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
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
const ROWS_PER_INSERT = 60;

/** Inserts any number of rows. */
export async function insertAll<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly InsertObject<Tables, Table>[],
): Promise<void> {
  for (const some of chunks(rows, ROWS_PER_INSERT))
    await db.insertInto(table).values(some).execute();
}
