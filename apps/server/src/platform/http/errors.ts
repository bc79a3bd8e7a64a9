import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { Problem } from './problem';
import { problems } from './problems';

function toProblem(error: FastifyError): Problem | undefined {
  if (error instanceof Problem) return error;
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
  const known = toProblem(error);
  if (!known) request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  const { statusCode, code, message, details } = known ?? problems.unavailable();
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  reply
    .status(statusCode)
    .header('cache-control', 'no-store')
    .send({ code, message, ...details });
}
