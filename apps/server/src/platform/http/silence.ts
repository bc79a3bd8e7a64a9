import type { FastifyRequest } from 'fastify';

import type { Api } from './api';

/** A phone that loses its signal never closes its connection. */
export const SILENCE_MS = 60_000;

function limitSilence({ method, socket }: FastifyRequest, ms: number): void {
  if (method !== 'GET' && method !== 'HEAD') socket.setTimeout(ms);
}

/** Closes a connection whose body stops arriving. A slow body, or a slow handler, has no limit. */
export function closeStalledBodies(app: Api): void {
  app.addHook('preParsing', (request, _reply, payload, done) => {
    limitSilence(request, SILENCE_MS);
    done(null, payload);
  });
  app.addHook('preValidation', (request, _reply, done) => {
    limitSilence(request, 0);
    done();
  });
}
