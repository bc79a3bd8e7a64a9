import { type Insertable, type RawBuilder, sql } from 'kysely';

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

/** Rows as a query. They travel as one JSON parameter, which is faster than one for each value. */
function selectRows(
  db: Database,
  table: string,
  columns: string[],
  rows: readonly object[],
): RawBuilder<unknown> {
  const json = JSON.stringify(rows);
  if (isSqlite(db)) {
    const values = sql.join(columns.map((column) => sql`value ->> ${sql.lit(column)}`));
    return sql`select ${values} from jsonb_each(${json}) where true`;
  }
  const values = sql.join(columns.map((column) => sql.ref(column)));
  return sql`select ${values} from json_populate_recordset(null::${sql.table(table)}, ${json})`;
}

/** Inserts any number of rows. A column that only some rows give is null in the others. */
export async function insertAll<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
  onConflict: RawBuilder<unknown> = sql``,
): Promise<void> {
  for (const some of chunks(rows, 2000)) {
    const columns = Object.keys(Object.assign({}, ...some));
    const names = sql.join(columns.map((column) => sql.ref(column)));
    const query = selectRows(db, table, columns, some);
    await sql`insert into ${sql.table(table)} (${names}) ${query} ${onConflict}`.execute(db);
  }
}
