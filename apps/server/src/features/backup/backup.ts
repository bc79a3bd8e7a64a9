import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { toIso } from '@makerspace/domain/time';

import type { Config } from '../../platform/config';
import { SQLITE_FILE } from '../../platform/context';
import type { Database } from '../../platform/db/open';
import { makePrivate } from '../../platform/files/private';
import { FileStore, syncFolder } from '../../platform/files/store';
import { SECRET_FILE } from '../../platform/secret';
import { allTables, appliedMigrations, dataTables } from './catalog';
import { withDatabase } from './database';
import { contentsOf, copyFile, removeFrom, saveFile, syncTree } from './disk';
import { FORMAT, type Manifest, MANIFEST_FILE, summarize, tableFile } from './manifest';
import { dumpTable } from './rows';
import { FileCopies, namedFiles } from './stored-files';

interface Snapshot extends Pick<Manifest, 'createdAt' | 'migrations' | 'tables'> {
  /** Files that a row names, and that the installation itself had lost. */
  lost: string[];
}

/**
 * Dumps the tables as they were at one moment, with the files that they named then. A file that is
 * deleted just after that moment cannot be copied, so a later moment is tried. A row goes before
 * its file does, so a file that is still named the next time was not deleted but lost.
 */
async function takeSnapshot(
  db: Database,
  dir: string,
  copies: FileCopies,
  now: () => number,
): Promise<Snapshot> {
  // Copying most files beforehand keeps the transaction short.
  let missing = await copies.match(await namedFiles(db));
  const transaction = db.transaction().setIsolationLevel('repeatable read');
  for (;;) {
    const missedBefore = new Set(missing);
    const snapshot = await transaction.setAccessMode('read only').execute(async (frozen) => {
      const createdAt = toIso(now());
      missing = await copies.match(await namedFiles(frozen));
      if (missing.some((path) => !missedBefore.has(path))) return undefined;
      const tables: Manifest['tables'] = {};
      for (const table of await dataTables(frozen)) {
        tables[table] = await dumpTable(frozen, table, tableFile(dir, table));
      }
      return { createdAt, migrations: await appliedMigrations(frozen), tables, lost: missing };
    });
    if (snapshot) return snapshot;
  }
}

async function writeBackup(
  db: Database,
  dataDir: string,
  dir: string,
  now: () => number,
): Promise<{ manifest: Manifest; lost: string[] }> {
  const secret = await copyFile(join(dataDir, SECRET_FILE), join(dir, SECRET_FILE));
  if (!secret) throw new Error(`There is nothing to back up: ${dataDir} has no ${SECRET_FILE}`);
  const copies = new FileCopies(new FileStore(dataDir), new FileStore(dir));
  const { lost, ...snapshot } = await takeSnapshot(db, dir, copies, now);
  await syncTree(dir);

  const files = Object.fromEntries(copies.hashes);
  const manifest: Manifest = { format: FORMAT, ...snapshot, secret, files };
  await saveFile(join(dir, MANIFEST_FILE), [Buffer.from(JSON.stringify(manifest, null, 2))]);
  await syncFolder(dir);
  return { manifest, lost };
}

/** Copies a running installation into a new or empty folder, and returns a line to print. */
export async function backup(config: Config, dir: string, now = Date.now): Promise<string> {
  const { DATA_DIR, DATABASE_URL } = config;
  if (!DATABASE_URL && !existsSync(join(DATA_DIR, SQLITE_FILE))) {
    throw new Error(`There is nothing to back up: ${DATA_DIR} has no database`);
  }
  if ((await contentsOf(dir)).length > 0) {
    throw new Error(`${dir} is not empty. Back up into a new folder.`);
  }

  const { manifest, lost } = await withDatabase(config, DATA_DIR, async (db) => {
    if (!(await allTables(db)).includes('kysely_migration')) {
      throw new Error('There is nothing to back up: the database is empty');
    }
    await mkdir(dir, { recursive: true, mode: 0o700 });
    makePrivate(dir);
    // Making this folder claims `dir`: a second backup into it stops here, and removes nothing.
    await mkdir(join(dir, 'tables'), { mode: 0o700 });
    return writeBackup(db, DATA_DIR, dir, now).catch(async (error: unknown) => {
      await removeFrom(dir, [MANIFEST_FILE, SECRET_FILE, 'files', 'tables']);
      throw error;
    });
  });

  const done = `Backed up ${summarize(manifest)} to ${dir}`;
  if (lost.length === 0) return done;
  throw new Error(`${done}, but ${DATA_DIR} has lost ${lost.length}, such as files/${lost[0]}`);
}
