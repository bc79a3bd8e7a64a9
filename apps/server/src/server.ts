import { HOUR_MS } from '@makerspace/domain/time';

import { buildApp } from './app';
import { purgeSpentCredentials } from './auth/purge';
import type { Context, OpenContext } from './context';
import { removeAbandonedScratch } from './files/scratch';
import type { Api } from './http/api';
import { purgeExpiredRecords } from './privacy/retention';
import { finishErasures } from './privacy/traces';
import { removeDiscarded } from './projects/discarding';

/** Each is safe to repeat, and to run in several processes at once. */
const HOURLY_JOBS: ((ctx: Context) => Promise<unknown>)[] = [
  purgeSpentCredentials,
  purgeExpiredRecords,
  finishErasures,
  removeDiscarded,
  removeAbandonedScratch,
];

/** How long requests under way get to finish once the server is told to stop. */
const STOP_GRACE_MS = 8000;

export interface Server {
  url: string;
  /** Finishes the requests under way, then closes the data. */
  stop(): Promise<void>;
}

async function runJobs(ctx: Context): Promise<void> {
  for (const job of HOURLY_JOBS) {
    await job(ctx).catch((err: unknown) => ctx.log.error({ err, job: job.name }, 'Job failed'));
  }
}

export async function serve(ctx: OpenContext, prepare?: (app: Api) => void): Promise<Server> {
  const app = await buildApp(ctx, prepare);
  const url = await app.listen({ host: ctx.config.HOST, port: ctx.config.PORT });
  ctx.publicUrl = ctx.config.PUBLIC_URL ?? url;

  let jobs = runJobs(ctx);
  const timer = setInterval(() => (jobs = jobs.then(() => runJobs(ctx))), HOUR_MS);
  return {
    url,
    async stop() {
      clearInterval(timer);
      // Node closes idle connections only once, and would wait out any that fall idle later.
      const sweeper = setInterval(() => app.server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS);
      await Promise.all([app.close(), jobs]);
      clearInterval(sweeper);
      clearTimeout(deadline);
      await ctx.close();
    },
  };
}
