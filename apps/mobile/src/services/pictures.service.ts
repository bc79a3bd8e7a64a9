import type { ApiPath } from '@makerspace/domain/api/address';
import { Image } from 'expo-image';

import type { PictureContent } from '@/lib/local-file';

import { prepareTransfer } from './api.service';

/** expo-image fetches it, and keeps it on the disk. */
export async function loadPicture(path: ApiPath): Promise<PictureContent> {
  const { url, headers } = prepareTransfer(path);
  return { uri: url, headers };
}

/** A phone keeps project pictures for offline use, but not past the end of a session. */
export async function forgetPictures(): Promise<void> {
  await Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
