import { open } from 'node:fs/promises';
import { extname, parse } from 'node:path';

import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import isFresh from 'fresh';
import parseRanges, { type Range } from 'range-parser';

import { problems } from '../http/problems';
import type { FileStore } from './store';

export interface SendOptions {
  /** What the file is called when saved, without its extension. Any text will do. */
  name?: string;
  /** Save the file, where the default is to show it. */
  download?: boolean;
  /** By default a browser may keep a copy, but must ask before each use. */
  cacheControl?: string;
}

const MEDIA_TYPES: Record<string, string> = {
  '.pdf': 'application/pdf',
  '.jpg': 'image/jpeg',
  '.webp': 'image/webp',
};

/** Paths, control characters, text direction overrides, and what Windows forbids in a name. */
const UNSAFE_IN_NAMES = /[\p{Cc}\p{Cs}\p{Bidi_Control}\s/\\:*?"<>|%]+/gu;

function disposition({ name = '', download }: SendOptions, extension: string): string {
  const words = name.replace(UNSAFE_IN_NAMES, ' ').replace(/^[. ]+|[. ]+$/g, '');
  // Sixty characters of any script stay under the 255 bytes that file systems allow.
  const fileName = ([...words].slice(0, 60).join('') || 'file') + extension;
  return contentDisposition(fileName, {
    type: download ? 'attachment' : 'inline',
    fallback: /^[ -~]+$/.test(fileName) ? fileName : `file${extension}`,
  });
}

const UNSATISFIABLE = -1;

/** The one range asked for. Several ranges, or a malformed one, get the whole file (RFC 9110). */
function askedRange(header: string, size: number): Range | typeof UNSATISFIABLE | undefined {
  if (!header.startsWith('bytes=')) return undefined;
  const ranges = parseRanges(size, header);
  // The parser also refuses a tail that is longer than the file, which asks for all of it.
  if (ranges === UNSATISFIABLE && !header.startsWith('bytes=-')) return ranges;
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

/**
 * Sends a stored file, after the route has authorised it. The file's unique name is a strong ETag,
 * which lets a download resume, is the same on every server and after a restore, and tells no date.
 */
export async function sendStoredFile(
  reply: FastifyReply,
  store: FileStore,
  path: string,
  options: SendOptions = {},
): Promise<FastifyReply> {
  const { headers } = reply.request;
  const etag = `"${parse(path).name}"`;
  const caching = { etag, 'cache-control': options.cacheControl ?? 'private, no-cache' };
  // `fetch` adds `no-cache` to every conditional request, so the other headers are left out.
  if (isFresh({ 'if-none-match': headers['if-none-match'] }, caching))
    return reply.code(304).headers(caching).send();

  // Once it is open, the file stays readable even if it is replaced meanwhile.
  const file = await open(store.locate(path)).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? problems.not_found() : error;
  });
  const { size } = await file.stat();
  const sameFile = (headers['if-range'] ?? etag) === etag;
  const range = sameFile ? askedRange(headers.range ?? '', size) : undefined;
  if (range === UNSATISFIABLE) {
    await file.close();
    return reply.code(416).header('content-range', `bytes */${size}`).send();
  }

  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  const content = file.createReadStream({ ...range, highWaterMark: 256 * 1024 });
  reply.raw.once('close', () => content.destroy());
  return reply
    .headers({
      ...caching,
      'accept-ranges': 'bytes',
      'content-type': MEDIA_TYPES[extname(path)],
      'content-length': range ? range.end - range.start + 1 : size,
      'content-disposition': disposition(options, extname(path)),
    })
    .send(content);
}
