// A table's file is gzipped text. Each line is a JSON array of rows, keyed by column.
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../platform/db/open';
import { isSqlite } from '../../platform/db/sqlite';
import { sqliteColumns } from './catalog';
import { saveFile } from './disk';

const ROWS_PER_LINE = 1000;

/** Reads a table through a cursor, which needs the caller's transaction. */
async function* batchesOf(db: Database, table: string): AsyncGenerator<unknown[]> {
  if (isSqlite(db)) {
    let batch: unknown[] = [];
    const everyRow = db.selectFrom(sql.table(table).as('source')).selectAll();
    for await (const row of everyRow.stream()) {
      if (batch.push(row) < ROWS_PER_LINE) continue;
      yield batch;
      batch = [];
    }
    yield batch;
    return;
  }
  await sql`declare backup no scroll cursor for select * from ${sql.table(table)}`.execute(db);
  let rows;
  do {
    ({ rows } = await sql`fetch ${sql.lit(ROWS_PER_LINE)} from backup`.execute(db));
    yield rows;
  } while (rows.length === ROWS_PER_LINE);
  await sql`close backup`.execute(db);
}

export async function dumpTable(
  snapshot: Database,
  table: string,
  path: string,
): Promise<{ rows: number; sha256: string }> {
  let rows = 0;
  async function* lines(): AsyncGenerator<string> {
    for await (const batch of batchesOf(snapshot, table)) {
      rows += batch.length;
      yield `${JSON.stringify(batch)}\n`;
    }
  }
  const gzip = createGzip({ level: 1, chunkSize: 2 ** 20 });
  const sha256 = await pipeline(lines, gzip, (packed: AsyncIterable<Buffer>) =>
    saveFile(path, packed),
  );
  return { rows, sha256 };
}

/** `readline` would also break lines at U+2028, which JSON leaves as it is, and reads far ahead. */
async function* linesOf(text: AsyncIterable<string>): AsyncGenerator<string> {
  let rest = '';
  for await (const chunk of text) {
    const lines = (rest + chunk).split('\n');
    rest = lines.pop() ?? '';
    yield* lines;
  }
}

/** Returns how many rows were inserted. The database itself parses each line. */
export async function loadTable(db: Database, table: string, path: string): Promise<number> {
  const target = sql.table(table);
  const columns = isSqlite(db) ? await sqliteColumns(db, table) : [];
  const insert = (line: string): RawBuilder<unknown> =>
    isSqlite(db)
      ? sql`insert into ${target} (${sql.join(columns.map((name) => sql.id(name)))})
            select ${sql.join(columns.map((name) => sql`value ->> ${sql.lit(name)}`))}
            from jsonb_each(${line})`
      : sql`insert into ${target} select * from json_populate_recordset(null::${target}, ${line})`;

  let rows = 0;
  const text = createGunzip({ chunkSize: 2 ** 18 }).setEncoding('utf8');
  await pipeline(createReadStream(path), text, async (chunks: AsyncIterable<string>) => {
    for await (const line of linesOf(chunks)) {
      rows += Number((await insert(line).execute(db)).numAffectedRows);
    }
  });
  return rows;
}
