import { rm, rmdir } from 'node:fs/promises';
import { dirname } from 'node:path';

import { sql } from 'kysely';

import type { Database } from '../../platform/db/open';
import type { Tables } from '../../platform/db/tables';
import type { FileStore } from '../../platform/files/store';
import { allTables } from './catalog';
import { contentsOf, copyFile, forEachFile } from './disk';

/** Every column that names a stored file. A file that no row names is not backed up. */
const FILE_COLUMNS: { [Table in keyof Tables]?: (keyof Tables[Table] & string)[] } = {
  certificates: ['pdfPath'],
  projectFiles: ['thumb', 'medium', 'full', 'pdf'],
  publicPdfs: ['path'],
  publicPdfPages: ['path'],
};

export async function namedFiles(db: Database): Promise<Set<string>> {
  const tables = await allTables(db);
  const paths = new Set<string>();
  for (const [table, columns] of Object.entries(FILE_COLUMNS)) {
    if (!tables.includes(table)) continue;
    for (const column of columns) {
      const query = sql<{ path: string | null }>`
        select ${sql.id(column)} as path from ${sql.table(table)}`;
      for (const { path } of (await query.execute(db)).rows) if (path) paths.add(path);
    }
  }
  return paths;
}

/** The backup's copy of the file store. Stored files never change, so each is copied once. */
export class FileCopies {
  readonly hashes = new Map<string, string>();

  constructor(
    private readonly from: FileStore,
    private readonly to: FileStore,
  ) {}

  /** Makes the copy hold just these files, and returns those that the store does not have. */
  async match(paths: Set<string>): Promise<string[]> {
    for (const path of this.hashes.keys()) if (!paths.has(path)) await this.drop(path);
    const wanted = [...paths].filter((path) => !this.hashes.has(path));
    await forEachFile(wanted, async (path) => {
      const hash = await copyFile(this.from.locate(path), this.to.locate(path));
      if (hash) this.hashes.set(path, hash);
    });
    return wanted.filter((path) => !this.hashes.has(path));
  }

  /** A folder is named after its child, who may have been erased, so it goes with its last file. */
  private async drop(path: string): Promise<void> {
    const copy = this.to.locate(path);
    this.hashes.delete(path);
    await rm(copy);
    if ((await contentsOf(dirname(copy))).length === 0) await rmdir(dirname(copy));
  }
}
