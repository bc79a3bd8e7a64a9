import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

export type Extension = 'pdf' | 'jpg' | 'webp';
type Content = Uint8Array | AsyncIterable<Uint8Array>;

/** The suffix of a file that is still being written. A backup leaves those out. */
const UNFINISHED = '.part';

const STORED_PATH = /^(students|projects)\/[\w-]+(\/[\w-]+\.[a-z]+)?$/;

/**
 * The files under `<dataDir>/files`. A file never changes and its name is never used again, so
 * several servers can share the folder and a backup can copy it at any time. Write a file before
 * committing the row that names it, and remove it after committing the row's removal.
 */
export class FileStore {
  readonly root: string;
  /** Uploads that no record has taken yet, in a folder for each child. They are not backed up. */
  readonly uploadsRoot: string;

  constructor(dataDir: string) {
    this.root = resolve(dataDir, 'files');
    this.uploadsRoot = resolve(dataDir, 'uploads');
  }

  /** Where a stored path, as `write` returned it, is on this machine. */
  locate(path: string): string {
    if (!STORED_PATH.test(path)) throw new Error(`Not a stored path: ${path}`);
    return join(this.root, path);
  }

  /** A file about one child, which goes with that child's folder. */
  write(studentId: string, extension: Extension, content: Content): Promise<string> {
    return this.writeIn(`students/${studentId}`, extension, content);
  }

  /** A project may outlive any one of its children, so it has a folder of its own. */
  writeForProject(projectId: string, extension: Extension, content: Content): Promise<string> {
    return this.writeIn(`projects/${projectId}`, extension, content);
  }

  /** Resolves with the stored path once the whole file would survive a power cut. */
  private async writeIn(place: string, extension: Extension, content: Content): Promise<string> {
    const path = `${place}/${randomUUID()}.${extension}`;
    const target = this.locate(path);
    const folder = dirname(target);
    await mkdir(folder, { recursive: true, mode: 0o700 });
    try {
      await writeFile(target + UNFINISHED, content, { flag: 'wx', mode: 0o600, flush: true });
      await rename(target + UNFINISHED, target);
    } finally {
      await rm(target + UNFINISHED, { force: true });
    }
    await Promise.all([folder, dirname(folder), this.root, dirname(this.root)].map(syncFolder));
    return path;
  }

  /** Files that are already gone are no error. */
  async remove(paths: readonly string[]): Promise<void> {
    await Promise.all(paths.map((path) => rm(this.locate(path), { force: true })));
  }

  async removeStudent(studentId: string): Promise<void> {
    await removeFolder(this.locate(`students/${studentId}`));
    await removeFolder(join(this.uploadsRoot, studentId));
  }

  removeProject(projectId: string): Promise<void> {
    return removeFolder(this.locate(`projects/${projectId}`));
  }
}

export function removeFolder(path: string): Promise<void> {
  return rm(path, { recursive: true, force: true, maxRetries: 3 });
}

/** A new name is durable only once its folder is. Windows can neither sync a folder nor needs to. */
export async function syncFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}
