import { bestEffort } from '@makerspace/sync/best-effort';
import { OFFLINE_CACHE, QUERY_CACHE } from '@makerspace/sync/caches';
import { createLocalLock } from '@makerspace/sync/local-lock';
import type { Storage, StoredRecord } from '@makerspace/sync/ports';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

// A write-ahead log would need free space even to read.
const SETUP = `
  PRAGMA journal_mode = TRUNCATE;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS records (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);`;

// A list goes in as JSON, so that a change of any size is one statement, and so all or nothing.
const WRITE = 'INSERT OR REPLACE INTO records SELECT value ->> 0, value ->> 1 FROM json_each(?)';
const LISTED = 'FROM records WHERE key IN (SELECT value FROM json_each(?))';

/** How far the move from the earlier storage has come, kept as the database's `user_version`. */
const COPIED = 1;
const EMPTIED = 2;

/**
 * Moves in what version 1.0.0 stored. Nothing else is written until the copy is whole, and nothing
 * is deleted before then, so an app that is killed midway just repeats the step that it was at.
 */
async function carryOver(earlier: Storage, db: SQLiteDatabase): Promise<void> {
  const [row] = await db.getAllAsync<{ user_version: number }>('PRAGMA user_version');
  const stage = row?.user_version ?? 0;
  if (stage >= EMPTIED) return;

  async function copy(keys: string[]): Promise<void> {
    const values = await earlier.read(keys);
    await db.runAsync(WRITE, JSON.stringify(keys.map((key, index) => [key, values[index] ?? ''])));
  }

  const all = await earlier.keys('');
  if (stage < COPIED) {
    const isCache = (key: string): boolean =>
      key.startsWith(OFFLINE_CACHE) || key.startsWith(QUERY_CACHE);
    await copy(all.filter((key) => !isCache(key)));
    await bestEffort(copy(all.filter(isCache)));
    await db.execAsync(`PRAGMA user_version = ${COPIED}`);
  }
  await bestEffort(
    earlier.remove(all).then(() => db.execAsync(`PRAGMA user_version = ${EMPTIED}`)),
  );
}

export function createSqliteStorage(name: string, earlier: Storage): Storage {
  const lock = createLocalLock();
  let connection: SQLiteDatabase | undefined;
  let isReady = false;

  /** expo-sqlite runs calls in no set order. A failure to get ready is tried again by the next. */
  function inTurn<Result>(work: (db: SQLiteDatabase) => Promise<Result>): Promise<Result> {
    return lock(name, async () => {
      connection ??= await openDatabaseAsync(name);
      if (!isReady) {
        await connection.execAsync(SETUP);
        await carryOver(earlier, connection);
        isReady = true;
      }
      return work(connection);
    });
  }

  async function change(statement: string, list: string[] | StoredRecord[]): Promise<void> {
    await inTurn((db) => db.runAsync(statement, JSON.stringify(list)));
  }

  return {
    async keys(prefix) {
      const rows = await inTurn((db) =>
        db.getAllAsync<{ key: string }>(
          'SELECT key FROM records WHERE key BETWEEN ? AND ?',
          prefix,
          `${prefix}\uffff`,
        ),
      );
      return rows.map(({ key }) => key);
    },
    async read(keys) {
      const rows = await inTurn((db) =>
        db.getAllAsync<{ key: string; value: string }>(`SELECT * ${LISTED}`, JSON.stringify(keys)),
      );
      const found = new Map(rows.map(({ key, value }) => [key, value]));
      return keys.map((key) => found.get(key) ?? null);
    },
    write: (records) => change(WRITE, records),
    remove: (keys) => change(`DELETE ${LISTED}`, keys),
  };
}
