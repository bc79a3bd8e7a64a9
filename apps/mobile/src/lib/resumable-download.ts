import { ApiError, isNetworkFailure } from '@makerspace/sync/api-error';
import type { HttpReply } from '@makerspace/sync/ports';
import { unlessStalled } from '@makerspace/sync/stall';

import type { Transfer } from './file-source';

/** As much of a file as has arrived. */
export interface Part {
  /** Names the version that these bytes belong to. Without one, a cut download starts again. */
  etag(): string | undefined;
  size(): number;
  /** Empties it, for the first byte of this version. */
  restart(etag: string | undefined): void;
  append(bytes: Uint8Array<ArrayBuffer>): void;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  failureOf(reply: HttpReply): ApiError | null;
}

/** The waits between tries that bring nothing. After the last, the user is asked to try again. */
const WAITS_MS = [0, 1000, 2000, 4000, 8000, 15_000];

const asCut = (): Promise<never> => Promise.reject(new ApiError('offline'));

/** Leaves `part` ready for the reply's body, or throws if that is not the file. */
async function accept(part: Part, reply: Response, request: DownloadRequest): Promise<void> {
  const { status, headers } = reply;
  const etag = /^"[\w-]+"$/.exec(headers.get('etag') ?? '')?.[0];
  const isRest =
    etag === part.etag() && headers.get('content-range')?.startsWith(`bytes ${part.size()}-`);
  if (status === 206 && isRest) return;
  // A page comes from a Wi-Fi sign-in, and must not cost what has already arrived.
  if (status === 200 && !headers.get('content-type')?.includes('html')) return part.restart(etag);
  if (status === 206 || status === 416) part.restart(undefined);
  const body: unknown = await reply.json().catch(() => null);
  throw request.failureOf({ status, body }) ?? new ApiError('download_incomplete');
}

function fetchRest(part: Part, request: DownloadRequest, transfer: Transfer): Promise<void> {
  return unlessStalled(transfer.signal, async (signal, moved) => {
    const etag = part.etag();
    // If the file has changed, the server ignores the range and sends the new one whole.
    const rest = etag && part.size() > 0 && { Range: `bytes=${part.size()}-`, 'If-Range': etag };
    const reply = await fetch(request.url, {
      headers: { ...request.headers, ...rest },
      signal,
    }).catch(asCut);
    await accept(part, reply, request);

    const length = Number(reply.headers.get('content-length'));
    const total = length && part.size() + length;
    const reader = reply.body?.getReader();
    for (;;) {
      transfer.onProgress(total && part.size() / total);
      const next = await reader?.read().catch(asCut);
      if (!next?.value) break;
      moved();
      part.append(next.value);
    }
    if (part.size() < total) await asCut();
  });
}

/** Completes `part`, going on by itself after each cut for as long as the file keeps arriving. */
export async function downloadInto(
  part: Part,
  request: DownloadRequest,
  transfer: Transfer,
): Promise<void> {
  // With no signal at all, the user hears so at once.
  let waits = [0];
  for (;;) {
    const [etagBefore, sizeBefore] = [part.etag(), part.size()];
    try {
      return await fetchRest(part, request, transfer);
    } catch (error) {
      const hasAdvanced = part.etag() !== etagBefore || part.size() > sizeBefore;
      if (hasAdvanced && part.etag()) waits = [...WAITS_MS];
      const wait = waits.shift();
      if (!isNetworkFailure(error) || wait === undefined) throw error;
      await new Promise((resolve) => {
        setTimeout(resolve, wait);
        transfer.signal.addEventListener('abort', resolve);
      });
    }
  }
}
