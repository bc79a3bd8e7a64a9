// Files go into the store before the rows that name them are committed.
import { createReadStream } from 'node:fs';
import { join } from 'node:path';

import type { Context } from '../../platform/context';
import { insertAll } from '../../platform/db/bulk';
import type { ProjectFileRow } from '../../platform/db/tables/projects';
import type { Extension } from '../../platform/files/store';
import type { Cleaned } from './cleaning/clean';

/** Copies a file into the project's folder, and resolves with its stored path. */
export type Keep = (source: string, extension: Extension) => Promise<string>;

/** An upload that has been cleaned, and the folder where the results lie. */
export interface CleanFile extends Cleaned {
  id: string;
  folder: string;
}

export interface PublicCopy {
  path: string | null;
  bytes: number;
  pages: string[];
}

export interface KeptFile {
  row: Omit<ProjectFileRow, 'projectId' | 'position'>;
  copy: PublicCopy | null;
}

async function namedPaths({ db }: Context, projectId: string): Promise<unknown[]> {
  const values = [];
  for (const table of ['projectFiles', 'publicPdfs', 'publicPdfPages'] as const) {
    const rows = await db
      .selectFrom(table)
      .selectAll()
      .where('projectId', '=', projectId)
      .execute();
    values.push(...rows.flatMap((row) => Object.values(row)));
  }
  return values;
}

/** Lets `work` store files, and afterwards removes those that no row has come to name. */
export async function withNewFiles<Result>(
  ctx: Context,
  projectId: string,
  work: (keep: Keep) => Promise<Result>,
): Promise<Result> {
  const written: string[] = [];
  try {
    return await work(async (source, extension) => {
      const path = await ctx.files.writeForProject(projectId, extension, contentOf(source));
      written.push(path);
      return path;
    });
  } finally {
    if (written.length > 0) {
      const named = await namedPaths(ctx, projectId);
      await ctx.files.remove(written.filter((path) => !named.includes(path)));
    }
  }
}

/** Opens the file only once it is read, so that a missing one fails its reader and not the process. */
async function* contentOf(path: string): AsyncGenerator<Buffer> {
  yield* createReadStream(path, { highWaterMark: 2 ** 20 });
}

export async function keepPublicCopy(
  keep: Keep,
  { folder, pages: count, publicBytes: bytes }: Pick<CleanFile, 'folder' | 'pages' | 'publicBytes'>,
): Promise<PublicCopy> {
  if (bytes === 0) return { path: null, bytes, pages: [] };
  const pages = [];
  for (let page = 1; page <= count; page++)
    pages.push(await keep(join(folder, `page-${page}`), 'webp'));
  return { path: await keep(join(folder, 'public'), 'pdf'), bytes, pages };
}

export async function keepFile(keep: Keep, file: CleanFile): Promise<KeptFile> {
  const { id, kind, folder, width, height, pages, bytes } = file;
  const paths = {
    thumb: await keep(join(folder, 'thumb'), 'webp'),
    medium: await keep(join(folder, 'medium'), 'webp'),
    full: await keep(join(folder, 'full'), 'jpg'),
    pdf: kind === 'pdf' ? await keep(join(folder, 'pdf'), 'pdf') : null,
  };
  return {
    row: { id, width, height, pages, bytes, ...paths },
    copy: kind === 'pdf' ? await keepPublicCopy(keep, file) : null,
  };
}

export async function insertPublicCopy(
  { db }: Context,
  projectId: string,
  { path, bytes, pages }: PublicCopy,
): Promise<void> {
  await insertAll(db, 'publicPdfs', [{ projectId, path, bytes }]);
  const rows = pages.map((path, index) => ({ projectId, page: index + 1, path }));
  await insertAll(db, 'publicPdfPages', rows);
}
