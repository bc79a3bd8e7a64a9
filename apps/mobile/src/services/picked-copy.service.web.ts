import type { LocalFile } from '@/lib/local-file';

/** A browser makes no copy, but holds on to a picked file for as long as its address is valid. */
export function discardPickedCopy({ uri }: { uri: string }): void {
  URL.revokeObjectURL(uri);
}

export function sizeOfPicked({ blob }: LocalFile): number {
  return blob?.size ?? 0;
}
