import { HOUR_MS, MINUTE_MS } from '@makerspace/domain/time';

import type { Context, OpenContext } from '../context';
import type { JobRow } from '../db/tables/jobs';
import { topics } from '../events/bus';
import { write } from '../write';
import type { Job } from './job';

/** Finds retries that have come due, and the rows that commands have written. */
const POLL_MS = 1000;
/** A claim is renewed while its job runs, so one this old belongs to a process that has died. */
const CLAIM_MS = MINUTE_MS;
const FIRST_RETRY_MS = 5000;

export interface JobRunner {
  /** Resolves once this process has nothing left that is due. */
  runDue(): Promise<void>;
  /** Waits for the jobs under way. The rest stay in the database. */
  stop(): Promise<void>;
}

/** Every claim raises `attempts`, so a row as it was read can be changed by one process only. */
function update(
  { db }: Context,
  row: JobRow,
  change: Partial<JobRow>,
): Promise<JobRow | undefined> {
  return db
    .updateTable('jobs')
    .set(change)
    .where((eb) => eb.and({ id: row.id, attempts: row.attempts }))
    .returningAll()
    .executeTakeFirst();
}

async function remove({ db }: Context, { id }: JobRow): Promise<void> {
  await db.deleteFrom('jobs').where('id', '=', id).execute();
}

async function whileClaimed(ctx: Context, row: JobRow, work: () => Promise<void>): Promise<void> {
  let renewal: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    renewal = update(ctx, row, { runAt: ctx.now() + CLAIM_MS }).catch((err: unknown) =>
      ctx.log.warn({ err, job: row.kind }, "A job's claim was not renewed"),
    );
  }, CLAIM_MS / 3);
  try {
    await work();
  } finally {
    clearInterval(timer);
    await renewal;
  }
}

async function attempt(ctx: Context, job: Job, row: JobRow): Promise<void> {
  const input = job.input.parse(JSON.parse(row.input));
  try {
    await whileClaimed(ctx, row, () => job.run(ctx, input));
  } catch (err) {
    ctx.log.error({ err, job: job.kind, attempts: row.attempts }, 'Job failed');
    const { giveUp } = job;
    if (giveUp && row.attempts >= giveUp.afterAttempts)
      return write(ctx, (tx) => giveUp.record(tx, input).then(() => remove(tx, row)));
    const delay = Math.min(FIRST_RETRY_MS * 4 ** (row.attempts - 1), HOUR_MS);
    await update(ctx, row, { runAt: ctx.now() + delay });
    return;
  }
  await remove(ctx, row);
}

/** Each kind runs one job at a time, beside the other kinds, so slow work delays only its own. */
export function startJobs(ctx: OpenContext, jobs: Job[]): JobRunner {
  const running = new Map<string, Promise<void>>();
  let isStopped = false;

  async function runKind(job: Job): Promise<void> {
    while (!isStopped) {
      const next = await ctx.db
        .selectFrom('jobs')
        .selectAll()
        .where('kind', '=', job.kind)
        .where('runAt', '<=', ctx.now())
        .orderBy('runAt')
        .orderBy('id')
        .limit(1)
        .executeTakeFirst();
      if (!next) return;
      const claim = { runAt: ctx.now() + CLAIM_MS, attempts: next.attempts + 1 };
      const claimed = await update(ctx, next, claim);
      if (claimed) await attempt(ctx, job, claimed);
    }
  }

  async function runDue(): Promise<void> {
    const due = await ctx.db
      .selectFrom('jobs')
      .select('kind')
      .distinct()
      .where('runAt', '<=', ctx.now())
      .execute();
    for (const job of jobs) {
      if (running.has(job.kind) || !due.some(({ kind }) => kind === job.kind)) continue;
      const run = runKind(job).finally(() => running.delete(job.kind));
      running.set(job.kind, run);
    }
    await Promise.all(running.values());
  }

  function wake(): void {
    runDue().catch((err: unknown) => ctx.log.warn({ err }, 'Jobs could not be run'));
  }

  const timer = setInterval(wake, POLL_MS);
  const unsubscribe = ctx.bus.subscribe([topics.jobs], wake);
  wake();
  return {
    runDue,
    async stop() {
      isStopped = true;
      clearInterval(timer);
      unsubscribe();
      await Promise.allSettled(running.values());
    },
  };
}
