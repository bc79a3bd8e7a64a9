import { mkdir, rename } from 'node:fs/promises';
import { join, relative } from 'node:path';

import { lines } from '@makerspace/domain/notifications/kind';
import { KEPT_DAYS, KEPT_MS } from '@makerspace/domain/recovery/rules';
import { Migrator, sql } from 'kysely';

import type { Config } from '../../platform/config';
import { makeDataPrivate, SQLITE_FILE } from '../../platform/context';
import { MIGRATIONS } from '../../platform/db/migrate';
import type { Database } from '../../platform/db/open';
import { isSqlite } from '../../platform/db/sqlite';
import { FileStore, syncFolder } from '../../platform/files/store';
import { loadSecret, SECRET_FILE } from '../../platform/secret';
import { beginRecovery } from '../recovery/operator';
import { allTables, dataTables } from './catalog';
import { withDatabase } from './database';
import { contentsOf, copyFile, forEachFile, hashFile, removeFrom, syncTree } from './disk';
import { damaged, type Manifest, readManifest, summarize, tableFile } from './manifest';
import { loadTable } from './rows';

/** Everything is built here first. What a killed restore leaves is cleared by the next. */
const STAGING = 'restoring';

/** Indexes on random ids are written all over, so they load far faster when they stay in memory. */
const SQLITE_CACHE_KB = 128 * 1024;

interface Backup extends Manifest {
  dir: string;
}

function expectHash({ dir }: Backup, path: string, expected: string, actual?: string): void {
  if (actual === expected) return;
  throw damaged(`${relative(dir, path)} ${actual ? 'has changed' : 'is missing'}`);
}

async function stageFiles(backup: Backup, staging: string): Promise<void> {
  for (const [table, { sha256 }] of Object.entries(backup.tables)) {
    const path = tableFile(backup.dir, table);
    expectHash(backup, path, sha256, await hashFile(path));
  }
  const secret = join(backup.dir, SECRET_FILE);
  expectHash(backup, secret, backup.secret, await copyFile(secret, join(staging, SECRET_FILE)));

  const [from, to] = [new FileStore(backup.dir), new FileStore(staging)];
  await forEachFile(Object.keys(backup.files), async (path) => {
    const source = from.locate(path);
    expectHash(backup, source, backup.files[path] ?? '', await copyFile(source, to.locate(path)));
  });
  await syncTree(staging);
}

async function migrateThrough(db: Database, names: string[]): Promise<void> {
  const chosen = Object.entries(MIGRATIONS).filter(([name]) => names.includes(name));
  const provider = { getMigrations: async () => Object.fromEntries(chosen) };
  const { error } = await new Migrator({
    db,
    provider,
    disableTransactions: true,
  }).migrateToLatest();
  if (error) throw error;
}

/** Builds the tables as they were when the backup was made, fills them, and migrates from there. */
async function loadRows(db: Database, backup: Backup): Promise<void> {
  await migrateThrough(db, backup.migrations);
  const tables = await dataTables(db);
  if (tables.toSorted().join() !== Object.keys(backup.tables).sort().join()) {
    throw damaged('its tables are not those of its release');
  }
  for (const table of tables) {
    const rows = await loadTable(db, table, tableFile(backup.dir, table));
    if (rows !== backup.tables[table]?.rows) throw damaged(`${table} has the wrong number of rows`);
  }
  await migrateThrough(db, Object.keys(MIGRATIONS));
}

/** Kysely's migrator refuses Kysely's own transactions. Closing the connection rolls this back. */
function inOneTransaction(db: Database, work: (own: Database) => Promise<void>): Promise<void> {
  return db.connection().execute(async (own) => {
    if (isSqlite(own)) await sql`pragma cache_size = ${sql.lit(-SQLITE_CACHE_KB)}`.execute(own);
    await sql`begin`.execute(own);
    await work(own);
    await sql`commit`.execute(own);
  });
}

/** Adds each name to `placed`, so that a failure takes back only what this restore put there. */
async function moveIntoPlace(dataDir: string, placed: string[]): Promise<void> {
  const staging = join(dataDir, STAGING);
  for (const folder of [staging, dataDir]) makeDataPrivate(folder);
  // The database comes last, so it is never there without its files.
  const names = await contentsOf(staging);
  for (const name of ['files', SECRET_FILE, SQLITE_FILE].filter((it) => names.includes(it))) {
    await rename(join(staging, name), join(dataDir, name));
    placed.push(name);
  }
  await syncFolder(dataDir);
}

async function restoreInto(
  config: Config,
  backup: Backup,
  placed: string[],
  now: () => number,
): Promise<void> {
  const { DATA_DIR, DATABASE_URL } = config;
  const staging = join(DATA_DIR, STAGING);
  await mkdir(staging, { recursive: true, mode: 0o700 });
  await withDatabase(config, staging, async (db) => {
    if ((await allTables(db)).length > 0) {
      throw new Error('The database at DATABASE_URL is not empty. Restore into a new one.');
    }
    await stageFiles(backup, staging);
    await inOneTransaction(db, async (own) => {
      await loadRows(own, backup);
      const tx = { db: own, secret: loadSecret(staging), now, publish: (): void => {} };
      await beginRecovery(tx, Date.parse(backup.createdAt));
      if (!DATABASE_URL) return;
      for (const table of await dataTables(own))
        await sql`analyze ${sql.table(table)}`.execute(own);
      await moveIntoPlace(DATA_DIR, placed);
    });
    // The log is left behind, so this must fail if the disk has no room for the rows in it.
    if (!DATABASE_URL) await sql`pragma wal_checkpoint(truncate)`.execute(db);
  });
  await moveIntoPlace(DATA_DIR, placed);
}

/** Restores a backup into an empty installation, wholly or not at all. Returns text to print. */
export async function restore(config: Config, dir: string, now = Date.now): Promise<string> {
  const { DATA_DIR } = config;
  const manifest = await readManifest(dir);
  if ((await contentsOf(DATA_DIR)).some((name) => name !== STAGING)) {
    throw new Error(`${DATA_DIR} is not empty. Restore into an empty DATA_DIR.`);
  }
  await removeFrom(DATA_DIR, [STAGING]);
  const placed: string[] = [];
  try {
    await restoreInto(config, { ...manifest, dir }, placed, now);
  } catch (error) {
    await removeFrom(DATA_DIR, placed);
    throw error;
  } finally {
    await removeFrom(DATA_DIR, [STAGING]);
  }
  return lines(
    `Restored ${summarize(manifest)}, as they were at ${manifest.createdAt}`,
    'Staff devices bring back later marks, certificates, erasures, refusals and removals as they sync.',
    "A hub's public project pages are down until one of its staff devices has reported.",
    'Run "makerspace recovery" to see what has come back.',
    now() - Date.parse(manifest.createdAt) > KEPT_MS &&
      `The backup is older than the ${KEPT_DAYS} days that devices keep, so repeat any earlier erasures, refusals, revocations and removals by hand.`,
  );
}
