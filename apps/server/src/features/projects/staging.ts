// Uploads that can be resumed. A file arrives in pieces and is cleaned, and then waits here until a
// save takes it, so a project is never half made. Erasing its child removes it too.
import { mkdtemp, readFile, rename, rmdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { type FileKind, MAX_UPLOAD_BYTES } from '@makerspace/domain/projects/limits';
import type {
  UploadDescription,
  UploadRef,
  UploadState,
} from '@makerspace/domain/projects/schemas';
import { DAY_MS } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { joinedPieces, namesIn, receivedBytes, writePiece } from '../../platform/files/pieces';
import { fileProblems } from '../../platform/files/problems';
import { removeFolder } from '../../platform/files/store';
import { Problem } from '../../platform/http/problem';
import { type Cleaned, cleanUpload } from './cleaning/clean';
import type { CleanFile } from './storing';

/** After this long untouched an upload is removed. A device that still wants it sends it again. */
const KEPT_MS = 3 * DAY_MS;

/** How long a request waits for the checks, well within a client's time-out. They go on without it. */
const WAIT_MS = 5000;

type Verdict = Cleaned | { refusal: ConstructorParameters<typeof Problem> };

/** The checks under way in this process, by folder. */
const checks = new Map<string, Promise<void>>();

const folderOf = ({ files }: Context, { studentId, id }: UploadRef): string =>
  join(files.uploadsRoot, studentId, id);

function checkSize(bytes: number): void {
  if (bytes === 0) throw fileProblems.file_empty();
  if (bytes > MAX_UPLOAD_BYTES)
    throw fileProblems.file_too_large({ limitMb: MAX_UPLOAD_BYTES / 2 ** 20 });
}

export function stagePiece(
  ctx: Context,
  upload: UploadRef,
  start: number,
  bytes: Uint8Array,
): Promise<void> {
  checkSize(start + bytes.length);
  return writePiece(join(folderOf(ctx, upload), 'pieces'), start, bytes);
}

async function judge(kind: FileKind, folder: string): Promise<Verdict> {
  try {
    return await cleanUpload(kind, folder);
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    return { refusal: [error.statusCode, error.code, error.message] };
  }
}

/** The results appear at once, by a rename. What was sent, which may hold a location, is not kept. */
async function check(kind: FileKind, folder: string): Promise<void> {
  const work = await mkdtemp(join(folder, 'checking-'));
  try {
    await writeFile(join(work, 'upload'), joinedPieces(join(folder, 'pieces')));
    await writeFile(join(work, 'verdict'), JSON.stringify(await judge(kind, work)));
    await removeFolder(join(work, 'upload'));
    for (const name of await namesIn(work))
      await writeFile(join(work, name), '', { flag: 'a', flush: true });
    await rename(work, join(folder, 'checked'));
    await removeFolder(join(folder, 'pieces'));
  } catch (error) {
    // Another server may have finished first.
    if (!(await verdictIn(folder))) throw error;
  } finally {
    await removeFolder(work);
  }
}

async function verdictIn(folder: string): Promise<Verdict | undefined> {
  if (!(await namesIn(folder)).includes('checked')) return undefined;
  return JSON.parse(await readFile(join(folder, 'checked', 'verdict'), 'utf8')) as Verdict;
}

/** Says how far an upload has got, checks it once it is whole, and throws if it was refused. */
export async function advanceUpload(
  ctx: Context,
  upload: UploadRef,
  { kind, bytes }: UploadDescription,
): Promise<UploadState> {
  checkSize(bytes);
  const folder = folderOf(ctx, upload);
  const received = await receivedBytes(join(folder, 'pieces'));
  if (!(await verdictIn(folder))) {
    if (received < bytes) return { status: 'incomplete', received };
    if (!checks.has(folder))
      checks.set(
        folder,
        check(kind, folder).finally(() => checks.delete(folder)),
      );
    await Promise.race([checks.get(folder), pause(WAIT_MS, undefined, { ref: false })]);
  }
  const verdict = await verdictIn(folder);
  if (verdict && 'refusal' in verdict) throw new Problem(...verdict.refusal);
  return { status: verdict ? 'ready' : 'checking', received: bytes };
}

/** Those of the uploads that are ready. */
export async function stagedFiles(ctx: Context, uploads: UploadRef[]): Promise<CleanFile[]> {
  const files = [];
  for (const upload of uploads) {
    const folder = folderOf(ctx, upload);
    const verdict = await verdictIn(folder);
    if (verdict && 'kind' in verdict)
      files.push({ ...verdict, id: upload.id, folder: join(folder, 'checked') });
  }
  return files;
}

export async function unstage(ctx: Context, uploads: UploadRef[]): Promise<void> {
  await Promise.all(uploads.map((upload) => removeFolder(folderOf(ctx, upload))));
}

export async function removeAbandonedUploads(ctx: Context): Promise<void> {
  for (const studentId of await namesIn(ctx.files.uploadsRoot)) {
    const childFolder = join(ctx.files.uploadsRoot, studentId);
    const ids = await namesIn(childFolder);
    if (ids.length === 0) await rmdir(childFolder);
    for (const id of ids) {
      const folder = folderOf(ctx, { studentId, id });
      const paths = ['.', ...(await namesIn(folder))].map((name) => join(folder, name));
      const touched = await Promise.all(paths.map(async (path) => (await stat(path)).mtimeMs));
      if (Date.now() - Math.max(...touched) > KEPT_MS) await removeFolder(folder);
    }
  }
}
