import { gzipSync, strToU8 } from 'fflate';

/** The body of a request that says `Content-Encoding: gzip`. */
export function gzipBody(text: string): Uint8Array | string {
  return gzipSync(strToU8(text), { mtime: 0 });
}
