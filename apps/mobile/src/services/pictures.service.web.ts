import type { ApiPath } from '@makerspace/domain/api/address';

import type { PictureContent } from '@/lib/local-file';

import { contentOf } from './downloads.service.web';

/** A picture never changes. It is kept with the downloads, since the app cannot empty a browser's cache. */
export async function loadPicture(path: ApiPath): Promise<PictureContent> {
  const unwatched = { signal: new AbortController().signal, onProgress(): void {} };
  return { blob: new Blob([await contentOf({ path, version: 'only' }, unwatched)]) };
}

/** They go with the downloads. */
export async function forgetPictures(): Promise<void> {}
