import { HOUR_MS } from '@makerspace/domain/time';

import { buildApp } from './app';
import { JOBS, SWEEPS } from './features/jobs';
import type { Context, OpenContext } from './platform/context';
import type { Api } from './platform/http/api';
import { startJobs } from './platform/jobs/runner';

/** How long requests under way get to finish once the server is told to stop. */
const STOP_GRACE_MS = 8000;

export interface Server {
  url: string;
  runDueJobs(): Promise<void>;
  /** Finishes the requests under way, then closes the data. */
  stop(): Promise<void>;
}

async function sweep(ctx: Context): Promise<void> {
  for (const step of SWEEPS) {
    await step(ctx).catch((err: unknown) => ctx.log.error({ err, job: step.name }, 'Job failed'));
  }
}

export async function serve(ctx: OpenContext, prepare?: (app: Api) => void): Promise<Server> {
  const app = await buildApp(ctx, prepare);
  const url = await app.listen({ host: ctx.config.HOST, port: ctx.config.PORT });
  ctx.publicUrl = ctx.config.PUBLIC_URL ?? url;

  const jobs = startJobs(ctx, JOBS);
  let sweeping = sweep(ctx);
  const timer = setInterval(() => (sweeping = sweeping.then(() => sweep(ctx))), HOUR_MS);
  return {
    url,
    runDueJobs: jobs.runDue,
    async stop() {
      clearInterval(timer);
      // Node closes idle connections only once, and would wait out any that fall idle later.
      const sweeper = setInterval(() => app.server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS);
      await Promise.all([app.close(), jobs.stop(), sweeping]);
      clearInterval(sweeper);
      clearTimeout(deadline);
      await ctx.close();
    },
  };
}
