import { File, Paths } from 'expo-file-system';

import type { LocalFile } from '@/lib/local-file';

/** Deletes the copy that a picker made in the app's cache, and never an original. */
export function discardPickedCopy({ uri }: { uri: string }): void {
  const copy = new File(uri);
  if (copy.uri.startsWith(Paths.cache.uri) && copy.exists) copy.delete();
}

export function sizeOfPicked({ uri }: LocalFile): number {
  return new File(uri).size;
}
