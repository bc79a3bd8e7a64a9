import type { LocalFile } from './upload.service';

/** A browser makes no copy, but holds on to a picked file for as long as its address is valid. */
export function discardPickedCopy({ uri }: LocalFile): void {
  URL.revokeObjectURL(uri);
}
