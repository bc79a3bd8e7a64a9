import { hash } from 'node:crypto';
import { lstat, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { DAY_MS, HOUR_MS } from '@makerspace/domain/time';

import { contentsOf } from '../backup/disk';
import { namedFiles } from '../backup/stored-files';
import type { Context } from '../context';

/** Each hour takes one share of the folders. With 24, a server that is off at night would miss some. */
export const SHARES = 25;

/** As `FileStore.write` names a file, finished or not. Anything else is the operator's. */
const WRITTEN_NAME = /^[\da-f-]{36}\.[a-z]+(\.part)?$/;

function shareOf(studentId: string): number {
  return hash('sha1', studentId, 'buffer').readUInt16BE() % SHARES;
}

/** A child whom the database does not know has none: it may be the wrong database for these files. */
async function suspectsOf({ db, files }: Context, studentId: string): Promise<string[]> {
  const student = db.selectFrom('students').select('id').where('id', '=', studentId);
  if (!(await student.executeTakeFirst())) return [];
  const certificates = await db
    .selectFrom('certificates')
    .select('pdfPath')
    .where('studentId', '=', studentId)
    .execute();
  const projectFiles = await db
    .selectFrom('projects')
    .innerJoin('projectFiles', 'projectFiles.projectId', 'projects.id')
    .select(['thumb', 'medium', 'full', 'pdf'])
    .where('studentId', '=', studentId)
    .execute();
  const own = new Set([...certificates, ...projectFiles].flatMap((row) => Object.values(row)));

  const folder = `students/${studentId}`;
  const suspects = [];
  for (const name of await contentsOf(files.locate(folder))) {
    const path = `${folder}/${name}`;
    if (own.has(path) || !WRITTEN_NAME.test(name)) continue;
    // Another server may have removed it meanwhile.
    const stats = await lstat(join(files.root, path)).catch(() => undefined);
    if (stats?.isFile() && Date.now() - stats.mtimeMs > DAY_MS) suspects.push(path);
  }
  return suspects;
}

/**
 * Removes what a crash left between writing a file and committing its row. A row follows its file
 * within moments or never, so no server is about to name a file that is a day old.
 */
export async function removeUnusedFiles(ctx: Context): Promise<void> {
  const { db, files, log } = ctx;
  const share = Math.floor(ctx.now() / HOUR_MS) % SHARES;
  const suspects = [];
  for (const studentId of await contentsOf(join(files.root, 'students'))) {
    if (shareOf(studentId) === share) suspects.push(...(await suspectsOf(ctx, studentId)));
  }
  if (suspects.length === 0) return;

  // The backup's list has the last word. It reads every row, which is why suspects are found first.
  const named = await namedFiles(db);
  const unused = suspects.filter((path) => !named.has(path));
  for (const path of unused) await rm(join(files.root, path), { force: true });
  log.info({ count: unused.length }, 'Unused files removed');
}
