import type { ApiPath } from '@makerspace/domain/api/address';
import { createLocalLock } from '@makerspace/sync/local-lock';

import type { PictureContent } from '@/lib/local-file';

import { contentOf, hasCopy } from './downloads.service.web';

/** More would wait inside the browser, ahead of other requests, and time out on a slow link. */
const AT_ONCE = 3;
const inLane = createLocalLock();
let fetches = 0;

/** A picture never changes. It is kept with the downloads, since the app cannot empty a browser's cache. */
export async function loadPicture(path: ApiPath): Promise<PictureContent> {
  const unwatched = { signal: new AbortController().signal, onProgress(): void {} };
  const address = { path, version: 'only' };
  const load = async (): Promise<PictureContent> => ({
    blob: new Blob([await contentOf(address, unwatched)]),
  });
  return (await hasCopy(address)) ? load() : inLane(`${fetches++ % AT_ONCE}`, load);
}

/** They go with the downloads. */
export async function forgetPictures(): Promise<void> {}
