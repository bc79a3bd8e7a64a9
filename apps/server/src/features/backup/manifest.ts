import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import * as z from 'zod';

import { MIGRATIONS } from '../../platform/db/migrate';

/** Written last, so a folder without it is an unfinished backup. */
export const MANIFEST_FILE = 'manifest.json';

/** The layout's number. Releases must go on reading every earlier one. */
export const FORMAT = 1;

const sha256 = z.hash('sha256');

const manifestSchema = z.object({
  format: z.literal(FORMAT),
  createdAt: z.iso.datetime(),
  /** The migrations that had been applied, which say what the tables looked like. */
  migrations: z.array(z.string()).min(1),
  tables: z.record(z.string().regex(/^\w+$/), z.object({ rows: z.int(), sha256 })),
  /** By stored path. */
  files: z.record(z.string(), sha256),
  secret: sha256,
});
export type Manifest = z.infer<typeof manifestSchema>;

export function tableFile(backupDir: string, table: string): string {
  return join(backupDir, 'tables', `${table}.jsonl.gz`);
}

export function damaged(detail: string): Error {
  return new Error(`The backup is damaged: ${detail}`);
}

export async function readManifest(backupDir: string): Promise<Manifest> {
  const json = await readFile(join(backupDir, MANIFEST_FILE), 'utf8')
    .then((text): unknown => JSON.parse(text))
    .catch((error: NodeJS.ErrnoException) => {
      if (error instanceof SyntaxError) throw damaged(`${MANIFEST_FILE} cannot be read`);
      if (error.code !== 'ENOENT') throw error;
      throw new Error(`${backupDir} is not a finished backup: it has no ${MANIFEST_FILE}`);
    });
  const newer = new Error('The backup was made by a newer release. Restore it with that one.');
  if (z.object({ format: z.int().gt(FORMAT) }).safeParse(json).success) throw newer;
  const manifest = manifestSchema.safeParse(json).data;
  if (!manifest) throw damaged(`${MANIFEST_FILE} cannot be read`);
  if (manifest.migrations.some((name) => !Object.hasOwn(MIGRATIONS, name))) throw newer;
  return manifest;
}

export function summarize({ tables, files }: Manifest): string {
  const rows = Object.values(tables).reduce((sum, table) => sum + table.rows, 0);
  return `${rows} rows and ${Object.keys(files).length} files`;
}
