/** A failure that the caller can act on. It becomes the reply `{code, message, ...details}`. */
export class Problem extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

type ProblemMaker = (details?: Record<string, unknown>) => Problem;

/** Names each of a feature's failures once. The app translates the code. */
export function defineProblems<Code extends string>(
  table: Record<Code, [status: number, message: string]>,
): Record<Code, ProblemMaker> {
  const makers = Object.entries<[number, string]>(table).map(([code, [status, message]]) => [
    code,
    (details?: Record<string, unknown>) => new Problem(status, code, message, details),
  ]);
  return Object.fromEntries(makers);
}
