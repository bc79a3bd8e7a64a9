import type { List } from '@makerspace/domain/fields';

/** The first `size` rows of an ordered query. If more follow, `next` is the last row's cursor. */
export async function readPage<Row>(
  query: { limit(count: number): { execute(): Promise<Row[]> } },
  size: number,
  cursorOf: (row: Row) => string,
): Promise<List<Row>> {
  const rows = await query.limit(size + 1).execute();
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size), next: last === undefined ? undefined : cursorOf(last) };
}
