import type { ProblemBody } from '@makerspace/domain/fields';

/**
 * Every failure that a screen may have to explain. `code` is the server's, or one of the app's:
 * `offline`, `timeout`, `server_error` (a gateway answered for our server) and `storage_failed`.
 */
export class ApiError extends Error {
  readonly code: string;
  /** The HTTP status, or 0 when our server did not answer. */
  readonly status: number;
  /** The names of the invalid inputs. */
  readonly fields: string[];
  /** The whole reply, with `attemptsLeft`, `retryAfterSeconds` and the like. */
  readonly problem: ProblemBody;

  constructor(problem: ProblemBody | string, status = 0) {
    const body = typeof problem === 'string' ? { code: problem, message: problem } : problem;
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.status = status;
    this.fields = body.fields ?? [];
    this.problem = body;
  }
}

export function errorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unknown';
}

export function isNetworkFailure(error: unknown): boolean {
  return ['offline', 'timeout'].includes(errorCode(error));
}
