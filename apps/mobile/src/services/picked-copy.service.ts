import { File, Paths } from 'expo-file-system';

import type { LocalFile } from './upload.service';

/** Deletes the copy that the document picker made in the app's cache, and never an original. */
export function discardPickedCopy({ uri }: LocalFile): void {
  const copy = new File(uri);
  if (copy.uri.startsWith(Paths.cache.uri) && copy.exists) copy.delete();
}
