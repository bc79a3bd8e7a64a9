import { writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import type { FastifyRequest } from 'fastify';

import { Problem } from '../http/problem';
import { SILENCE_MS } from '../http/silence';
import { fileProblems } from './problems';

/** Room for the boundaries and headers around the file. */
const ENVELOPE_BYTES = 16 * 1024;

/** The content of the multipart field `file`. Its name and declared type are never looked at. */
async function* uploadedChunks(request: FastifyRequest, limit: number): AsyncGenerator<Buffer> {
  const tooLarge = (): Problem => fileProblems.file_too_large({ limitMb: limit / 2 ** 20 });
  if (!request.isMultipart()) throw fileProblems.file_missing();
  if (Number(request.headers['content-length']) > limit + ENVELOPE_BYTES) throw tooLarge();

  request.socket.setTimeout(SILENCE_MS);
  try {
    const part = await request.file({ limits: { fileSize: limit + ENVELOPE_BYTES, fields: 8 } });
    if (part?.fieldname !== 'file') throw fileProblems.file_missing();
    // At its limit the parser goes quiet until the end of the request, however far off that is.
    part.file.on('limit', () => part.file.destroy(tooLarge()));
    let size = 0;
    for await (const chunk of part.file) {
      size += chunk.length;
      if (size > limit) break;
      yield chunk;
    }
    if (size > limit || part.file.truncated) throw tooLarge();
    if (size === 0) throw fileProblems.file_empty();
    request.socket.setTimeout(0);
  } catch (error) {
    // The rest is discarded, not cut off: a browser reads no reply until it has sent everything.
    request.raw.unpipe().resume();
    throw error instanceof Problem ? error : fileProblems.file_incomplete();
  }
}

/** For small files, and those that must never touch the disk. */
export function receiveBytes(request: FastifyRequest, limit: number): Promise<Buffer> {
  return buffer(uploadedChunks(request, limit));
}

/** For large files, which would fill the memory while they wait for a worker. */
export function receiveToDisk(request: FastifyRequest, limit: number, path: string): Promise<void> {
  return writeFile(path, uploadedChunks(request, limit));
}
