import type { ApiPath } from '@makerspace/domain/api/address';
import { ApiError } from '@makerspace/sync/api-error';

// `start` opens every file of the format, and `end` is its trailer, up to the very last byte.
// `%%EOF` alone would not do, since each font's character map inside a PDF ends with it too.
const PDF = { start: '%PDF-', end: /startxref\s+\d+\s+%%EOF\s*$/ };
const ZIP = { start: 'PK', end: /PK\x05\x06[^]{16}\0\0$/ };

export const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', ...PDF },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive', ...ZIP },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
    ...ZIP,
  },
};
export type FileType = keyof typeof FILE_TYPES;

interface Named {
  /** What the file is called, without its extension. Any text will do. */
  name: string;
  type: FileType;
}

export interface FileAddress {
  path: ApiPath;
  /** Changes whenever the content does. A file without one is fetched afresh each time. */
  version?: string;
}

export type RemoteFile = Named & FileAddress;

export type FileSource = RemoteFile | (Named & { base64: string });

export interface Transfer {
  signal: AbortSignal;
  /** From 0 to 1. It stays at 0 while the size is unknown. */
  onProgress(fraction: number): void;
}

/** Where Save put a file. `folder` is the name of the one that the user chose. */
export type SavedPlace =
  | { place: 'appFolder' | 'downloads' | 'unnamedFolder' }
  | { place: 'chosenFolder'; folder: string };

/** At four bytes a character, this leaves room within the 255 that file systems allow. */
const MAX_NAME_LENGTH = 60;

/**
 * A name that every file system takes. A later `copy` of it gets its number. iOS lists a name with
 * its Tamil and Sinhala vowel signs taken apart, so normalise one before comparing it with this.
 */
export function fileNameOf({ name, type }: Named, copy = 1): string {
  const words = name
    .normalize()
    .replace(/[^\p{L}\p{M}\p{N}\u200d()-]+/gu, ' ')
    .trim();
  const stem = [...words].slice(0, MAX_NAME_LENGTH).join('').trim() || 'Makerspace';
  return `${stem}${copy > 1 ? ` (${copy})` : ''}.${type}`;
}

/** How much of each end of a file `assertWhole` looks at. */
export const EDGE_BYTES = 64;

/** Refuses a Wi-Fi sign-in page that came with a 200, and a download that stopped early. */
export function assertWhole(type: FileType, head: Uint8Array, tail: Uint8Array): void {
  const { start, end } = FILE_TYPES[type];
  const opens = String.fromCharCode(...head).startsWith(start);
  if (!opens || !end.test(String.fromCharCode(...tail))) throw new ApiError('download_incomplete');
}
