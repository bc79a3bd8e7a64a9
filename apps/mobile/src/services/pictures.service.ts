import { Image } from 'expo-image';

/** A phone keeps project pictures for offline use, but not past the end of a session. */
export async function forgetPictures(): Promise<void> {
  await Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
