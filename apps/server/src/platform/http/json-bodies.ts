import { promisify } from 'node:util';
import { gunzipSync } from 'node:zlib';

import type { FastifyRequest } from 'fastify';

import type { Api } from './api';
import { problems } from './problems';

/** Unzipping at once costs less than a stream, and lets batches that arrive together share a commit. */
function unzip(body: Buffer, maxOutputLength: number): Buffer {
  try {
    return gunzipSync(body, { maxOutputLength });
  } catch (error) {
    if (error instanceof RangeError) throw problems.too_large();
    throw problems.invalid_input({ message: 'The body is not valid gzip.' });
  }
}

/** Takes JSON plain or gzipped, within the route's limit either way. */
export function acceptJsonBodies(app: Api): void {
  const parseJson = promisify(app.getDefaultJsonParser('error', 'error'));
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    async (request: FastifyRequest, body: Buffer) => {
      // Some clients name JSON as the type of every request, with a body or without.
      if (body.length === 0) return undefined;
      const isZipped = request.headers['content-encoding'] === 'gzip';
      const bytes = isZipped ? unzip(body, request.routeOptions.bodyLimit) : body;
      return parseJson(request, bytes.toString());
    },
  );
}
