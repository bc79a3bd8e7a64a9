import { createHash } from 'node:crypto';
import { mkdir, open, readdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { syncFolder } from '../../platform/files/store';

/** Each file waits for the disk once, so a few at a time is much quicker than one. */
const FILES_AT_ONCE = 8;

/** Writes a new file, readable only by its owner, to the disk itself. Returns its SHA-256. */
export async function saveFile(
  path: string,
  content: AsyncIterable<Buffer> | Buffer[],
): Promise<string> {
  const hash = createHash('sha256');
  async function* hashed(): AsyncGenerator<Buffer> {
    for await (const chunk of content) {
      hash.update(chunk);
      yield chunk;
    }
  }
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  await writeFile(path, hashed(), { flag: 'wx', mode: 0o600, flush: true });
  return hash.digest('hex');
}

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

/** Returns the copy's SHA-256, or undefined if there is nothing to copy. */
export async function copyFile(from: string, to: string): Promise<string | undefined> {
  // Once it is open, the file stays readable even if it is deleted meanwhile.
  const source = await open(from).catch(unlessMissing);
  return source && saveFile(to, source.createReadStream()).finally(() => source.close());
}

export async function hashFile(path: string): Promise<string | undefined> {
  const source = await open(path).catch(unlessMissing);
  if (!source) return undefined;
  const hash = createHash('sha256');
  for await (const chunk of source.createReadStream()) hash.update(chunk);
  return hash.digest('hex');
}

/** A failure is thrown only once nothing is being written, so that cleaning up misses nothing. */
export async function forEachFile(
  paths: string[],
  work: (path: string) => Promise<void>,
): Promise<void> {
  const queue = paths.values();
  const failures: unknown[] = [];
  async function drain(): Promise<void> {
    for (const path of queue) {
      if (failures.length > 0) return;
      await work(path).catch((error: unknown) => failures.push(error));
    }
  }
  await Promise.all(Array.from({ length: FILES_AT_ONCE }, drain));
  if (failures.length > 0) throw failures[0];
}

/** A freshly formatted volume has a `lost+found`, and still counts as empty. */
export async function contentsOf(folder: string): Promise<string[]> {
  const names = (await readdir(folder).catch(unlessMissing)) ?? [];
  return names.filter((name) => name !== 'lost+found');
}

export async function removeFrom(folder: string, names: string[]): Promise<void> {
  for (const name of names) await rm(join(folder, name), { recursive: true, force: true });
}

/** Makes every name under a folder survive a power cut. */
export async function syncTree(root: string): Promise<void> {
  const entries = await readdir(root, { recursive: true, withFileTypes: true });
  const folders = entries
    .filter((it) => it.isDirectory())
    .map((it) => join(it.parentPath, it.name));
  await forEachFile([...folders, root], syncFolder);
}
