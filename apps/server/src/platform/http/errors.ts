import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { Problem } from './problem';
import { problems } from './problems';

/** PostgreSQL's code, and SQLite's. */
const BROKEN_REFERENCE = ['23503', 'SQLITE_CONSTRAINT_FOREIGNKEY'];

function toProblem(error: FastifyError, { method }: FastifyRequest): Problem | undefined {
  if (error instanceof Problem) return error;
  // What the write was about was there when access was checked, and has been erased since.
  if (BROKEN_REFERENCE.includes(error.code) && method !== 'DELETE') return problems.not_found();
  if (error.validation) {
    const fields = error.validation.map((issue) => issue.instancePath.split('/')[1]);
    return problems.invalid_input({
      message: error.message,
      fields: [...new Set(fields.filter(Boolean))],
    });
  }
  const status = error.statusCode ?? 500;
  if (status >= 500) return undefined;
  if (status === 403 || status === 404) return problems.not_found();
  if (status === 413) return problems.too_large();
  if (status === 406 || status === 415) return problems.unsupported_type();
  return problems.invalid_input({ message: error.message });
}

/** Answers every failure as `{code, message}`. An unforeseen one is logged, and may be retried. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const known = toProblem(error, request);
  if (!known) request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  const { statusCode, code, message, details } = known ?? problems.unavailable();
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  reply
    .status(statusCode)
    .header('cache-control', 'no-store')
    .send({ code, message, ...details });
}
