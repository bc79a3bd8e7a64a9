import { ApiError } from '@makerspace/sync/api-error';
import { bestEffort } from '@makerspace/sync/best-effort';
import { unlessStalled } from '@makerspace/sync/stall';
import axios, { isAxiosError } from 'axios';
import { createStore, delMany, get, keys, set } from 'idb-keyval';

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

import { prepareTransfer } from './api.service';
import { device } from './device.service';

/** Apart from the queue's database, so that a large file never delays a mark. */
const downloads = createStore('makerspace-downloads', 'files');

type Bytes = Uint8Array<ArrayBuffer>;

const keyOf = ({ path }: FileAddress): string =>
  `${device.account.store.getState().user?.id}${path}`;

async function keptCopy(source: FileAddress): Promise<Bytes | undefined> {
  const reading = get<{ version: string; bytes: Bytes }>(keyOf(source), downloads);
  const kept = await reading.catch(() => undefined);
  return kept && kept.version === source.version ? kept.bytes : undefined;
}

async function download(source: RemoteFile, transfer: Transfer): Promise<Bytes> {
  const { url, headers, failureOf } = prepareTransfer(source.path);
  const key = keyOf(source);
  const { status, data } = await unlessStalled(transfer.signal, (signal, moved) =>
    axios.get<ArrayBuffer>(url, {
      headers,
      signal,
      responseType: 'arraybuffer',
      validateStatus: null,
      onDownloadProgress({ progress = 0 }) {
        moved();
        transfer.onProgress(progress);
      },
    }),
  ).catch((error: unknown) =>
    Promise.reject(isAxiosError(error) ? new ApiError('offline') : error),
  );
  if (status !== 200) {
    const body: unknown = await new Response(data).json().catch(() => null);
    throw failureOf({ status, body }) ?? new ApiError('download_incomplete');
  }

  const bytes = new Uint8Array(data);
  assertWhole(source.type, bytes.subarray(0, EDGE_BYTES), bytes.subarray(-EDGE_BYTES));
  const { version } = source;
  if (version && key === keyOf(source)) await bestEffort(set(key, { version, bytes }, downloads));
  return bytes;
}

export async function localCopy(source: FileSource, transfer: Transfer): Promise<File> {
  const bytes =
    'path' in source
      ? ((await keptCopy(source)) ?? (await download(source, transfer)))
      : Uint8Array.from(atob(source.base64), (byte) => byte.charCodeAt(0));
  transfer.onProgress(1);
  return new File([bytes], fileNameOf(source), { type: FILE_TYPES[source.type].mimeType });
}

export async function hasCopy(address: FileAddress): Promise<boolean> {
  return (await keptCopy(address)) !== undefined;
}

export async function forgetDownloads(keptUserId?: string): Promise<void> {
  const all = await keys<string>(downloads);
  const foreign = all.filter((key) => !keptUserId || !key.startsWith(keptUserId));
  await delMany(foreign, downloads);
}
