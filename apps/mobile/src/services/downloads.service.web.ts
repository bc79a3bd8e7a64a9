import type { ApiPath } from '@makerspace/domain/api/address';
import { bestEffort } from '@makerspace/sync/best-effort';
import { del, delMany, get, keys, set } from 'idb-keyval';

import {
  assertWhole,
  EDGE_BYTES,
  FILE_TYPES,
  type FileAddress,
  fileNameOf,
  type FileSource,
  type RemoteFile,
  type Transfer,
} from '@/lib/file-source';
import { downloadInto, type Part } from '@/lib/resumable-download';

import { prepareTransfer } from './api.service';
import { openTable } from './browser-database';
import { device } from './device.service';

/** Apart from the queue's database, so that a large file never delays a mark. */
const downloads = openTable('makerspace-downloads', 'files', 'default');

/** How often a download under way is stored, for a tab that is closed in the middle of it. */
const STORE_PART_MS = 5000;

type Bytes = Uint8Array<ArrayBuffer>;

interface Kept {
  /** For a part of a file, its ETag. */
  version: string;
  bytes: Bytes;
}

/** Counts the times that files were dropped, so that a download under way puts none back. */
let forgettings = 0;

const keyOf = ({ path }: FileAddress): string =>
  `${device.account.store.getState().user?.id}${path}`;

const read = (key: string): Promise<Kept | undefined> =>
  get<Kept>(key, downloads).catch(() => undefined);

async function keptCopy(address: FileAddress): Promise<Bytes | undefined> {
  const kept = await read(keyOf(address));
  return kept && kept.version === address.version ? kept.bytes : undefined;
}

async function download(source: FileAddress | RemoteFile, transfer: Transfer): Promise<Bytes> {
  const key = keyOf(source);
  const partKey = `${key}#part`;
  const forgettingsBefore = forgettings;
  const earlier = await read(partKey);
  let etag = earlier?.version;
  let chunks = earlier ? [earlier.bytes] : [];
  let size = earlier?.bytes.length ?? 0;
  let storedAt = Date.now();
  let storing: Promise<unknown> = Promise.resolve();

  const joined = async (): Promise<Bytes> => new Uint8Array(await new Blob(chunks).arrayBuffer());
  async function store(
    name: string,
    version: string | undefined,
    content: Promise<Bytes>,
  ): Promise<void> {
    const bytes = await content;
    const isWanted = source.version && key === keyOf(source) && forgettings === forgettingsBefore;
    if (version && isWanted) await bestEffort(set(name, { version, bytes }, downloads));
  }

  const part: Part = {
    etag: () => etag,
    size: () => size,
    restart: (next) => void ([etag, chunks, size] = [next, [], 0]),
    append(bytes) {
      chunks.push(bytes);
      size += bytes.length;
      if (Date.now() - storedAt < STORE_PART_MS) return;
      storedAt = Date.now();
      storing = store(partKey, etag, joined());
    },
  };
  try {
    await downloadInto(part, prepareTransfer(source.path), transfer).finally(() => storing);
  } catch (error) {
    await store(partKey, etag, joined());
    throw error;
  }

  void bestEffort(del(partKey, downloads));
  const whole = joined();
  const bytes = await whole;
  if ('type' in source)
    assertWhole(source.type, bytes.subarray(0, EDGE_BYTES), bytes.subarray(-EDGE_BYTES));
  await store(key, source.version, whole);
  return bytes;
}

/** A file's content, from the device if it is kept there. */
export async function contentOf(address: FileAddress, transfer: Transfer): Promise<Bytes> {
  return (await keptCopy(address)) ?? download(address, transfer);
}

export async function localCopy(source: FileSource, transfer: Transfer): Promise<File> {
  const bytes =
    'path' in source
      ? await contentOf(source, transfer)
      : Uint8Array.from(atob(source.base64), (byte) => byte.charCodeAt(0));
  transfer.onProgress(1);
  return new File([bytes], fileNameOf(source), { type: FILE_TYPES[source.type].mimeType });
}

export async function hasCopy(address: FileAddress): Promise<boolean> {
  return (await keptCopy(address)) !== undefined;
}

export async function forgetDownloads(keptUserId?: string): Promise<void> {
  if (!keptUserId) forgettings += 1;
  const all = await keys<string>(downloads);
  const foreign = all.filter((key) => !keptUserId || !key.startsWith(keptUserId));
  await delMany(foreign, downloads);
}

export async function forgetDownloadsUnder(path: ApiPath): Promise<void> {
  const all = await keys<string>(downloads);
  await delMany(
    all.filter((key) => key.startsWith(keyOf({ path }))),
    downloads,
  );
}
