import type { ApiPath } from '@makerspace/domain/api/address';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import {
  assertWhole,
  EDGE_BYTES,
  type FileAddress,
  fileNameOf,
  type FileSource,
  type RemoteFile,
  type Transfer,
} from '@/lib/file-source';
import { downloadInto, type Part } from '@/lib/resumable-download';

import { prepareTransfer } from './api.service';
import { device } from './device.service';

type CacheAddress = Omit<FileAddress, 'path'> & { path: string };

// The layout is <cache>/downloads/<user>/<path>/<version>/<file name>. It is never the documents
// folder, which iOS shows in Files.
const root = (): Directory => new Directory(Paths.cache, 'downloads');
const asFolderName = (text: string): string => text.replace(/[^\w-]/g, '_').slice(-200);
let partsMade = 0;

function folderOf({ path, version = 'latest' }: CacheAddress): Directory {
  const userId = device.account.store.getState().user?.id ?? 'nobody';
  return new Directory(root(), userId, asFolderName(path), asFolderName(version));
}

function keptCopy(address: CacheAddress): File | undefined {
  const folder = folderOf(address);
  if (!address.version || !folder.exists) return undefined;
  return folder.list().find((entry) => entry instanceof File);
}

function assertWholeFile(file: File, { type }: RemoteFile): void {
  const handle = file.open(FileMode.ReadOnly);
  try {
    const head = handle.readBytes(EDGE_BYTES);
    handle.offset = Math.max(file.size - EDGE_BYTES, 0);
    assertWhole(type, head, handle.readBytes(EDGE_BYTES));
  } finally {
    handle.close();
  }
}

/**
 * expo-file-system's own download drops what it has at a cut, and on Android gives up on a reply
 * after 10 s. This one appends to a file that outlasts a restart of the app.
 */
async function download(source: RemoteFile, target: File, transfer: Transfer): Promise<void> {
  const folder = folderOf({ path: source.path, version: 'unfinished' });
  folder.create({ intermediates: true, idempotent: true });
  const [content, etag] = [new File(folder, 'content'), new File(folder, 'etag')];
  const part: Part = {
    etag: () => (etag.exists && etag.textSync()) || undefined,
    size: () => (content.exists ? content.size : 0),
    restart(next = '') {
      content.create({ overwrite: true });
      etag.write(next);
    },
    append: (bytes) => content.write(bytes, { append: true }),
  };
  try {
    await downloadInto(part, prepareTransfer(source.path), transfer);
  } catch (error) {
    if (!source.version || !part.etag()) folder.delete();
    throw error;
  }
  content.moveSync(new File(target.uri), { overwrite: true });
  folder.delete();
}

/** A whole copy in the app's cache, under the name that a viewer or a share sheet should show. */
export async function localCopy(source: FileSource, transfer: Transfer): Promise<File> {
  const name = fileNameOf(source);
  const address = 'path' in source ? source : { path: 'handed-over' };
  const kept = keptCopy(address);
  if (kept && kept.name.normalize() !== name) kept.moveSync(new File(kept.parentDirectory, name));
  if (kept) return kept;

  const folder = folderOf(address);
  const everyVersion = folder.parentDirectory;
  root().create({ idempotent: true });
  const part = new File(root(), `${++partsMade}.part`);
  try {
    if ('path' in source) {
      await download(source, part, transfer);
      assertWholeFile(part, source);
    } else part.write(source.base64, { encoding: 'base64' });
    transfer.onProgress(1);
    if (everyVersion.exists) everyVersion.delete();
    folder.create({ intermediates: true });
    const file = new File(folder, name);
    // Moving changes the address of the object that it is called on, and `part` must keep its own.
    new File(part.uri).moveSync(file);
    return file;
  } finally {
    if (part.exists) part.delete();
  }
}

export async function hasCopy(address: FileAddress): Promise<boolean> {
  return keptCopy(address) !== undefined;
}

/** Removes every download but one user's. Copies that were saved to a folder stay. */
export async function forgetDownloads(keptUserId?: string): Promise<void> {
  if (!root().exists) return;
  for (const entry of root().list()) if (entry.name !== keptUserId) entry.delete();
}

/** Removes the files of a record that has been deleted. */
export async function forgetDownloadsUnder(path: ApiPath): Promise<void> {
  const own = folderOf({ path }).parentDirectory.parentDirectory;
  if (!own.exists) return;
  for (const entry of own.list()) if (entry.name.startsWith(asFolderName(path))) entry.delete();
}
