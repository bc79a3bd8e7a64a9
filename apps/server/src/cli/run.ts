import { ZodError } from 'zod';

import { readConfig } from '../platform/config';
import { type OpenContext, openContext } from '../platform/context';
import { serve } from '../server';

/** Runs one command on the installation's data. Its output is the command's, so nothing is logged. */
export async function withContext<Result>(
  work: (ctx: OpenContext) => Promise<Result>,
): Promise<Result> {
  const ctx = await openContext({ ...readConfig(process.env), LOG_LEVEL: 'silent' });
  try {
    return await work(ctx);
  } finally {
    await ctx.close();
  }
}

/** Returns the address once the server listens. SIGINT or SIGTERM stops it. */
export async function serveUntilStopped(ctx: OpenContext): Promise<string> {
  const server = await serve(ctx);
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      ctx.log.info({ signal }, 'Stopping');
      stopping ??= server.stop().then(() => process.exit());
    });
  }
  return server.url;
}

export function describeFailure(error: unknown): string {
  if (error instanceof ZodError) {
    return error.issues.map((issue) => [...issue.path, issue.message].join(': ')).join('; ');
  }
  if (error instanceof AggregateError) return describeFailure(error.errors[0]);
  return (error instanceof Error ? error.message : String(error)).replace(/\s+/g, ' ');
}
