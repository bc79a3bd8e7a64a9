import { v7 as uuid } from 'uuid';
import type { ZodType } from 'zod';

import type { Context, DataContext } from '../context';
import { anyOf, insertAll } from '../db/bulk';
import { topics } from '../events/bus';
import { write } from '../write';

/** Work for later. A crash can make it run twice, so running it again must be harmless. */
export interface Job<Input = unknown> {
  /** Stored in its rows, so it never changes. */
  kind: string;
  /** Ids only: a row may outlive an erasure, and is copied into backups. */
  input: ZodType<Input>;
  /** Throws to be tried again later. */
  run(ctx: Context, input: Input): Promise<void>;
  /** Without this it is retried for ever. */
  giveUp?: { afterAttempts: number; record(tx: Context, input: Input): Promise<void> };
}

/** Call it inside the write that causes the work, so that both are kept or neither is. */
export async function enqueue<Input>(
  tx: DataContext,
  { kind }: Pick<Job<Input>, 'kind' | 'input'>,
  inputs: Input[],
  runAt = tx.now(),
): Promise<void> {
  if (inputs.length === 0) return;
  await insertAll(
    tx.db,
    'jobs',
    inputs.map((input) => ({ id: uuid(), kind, input: JSON.stringify(input), runAt, attempts: 0 })),
  );
  tx.publish([topics.jobs], { type: 'changed', kinds: [] });
}

/** For work that is cheaper in bulk: does every job of a kind, due or not, in one transaction. */
export function runTogether<Input>(
  ctx: Context,
  job: Job<Input>,
  work: (tx: Context, inputs: Input[]) => Promise<void>,
): Promise<void> {
  return write(ctx, async (tx) => {
    const { db } = tx;
    const rows = await db.selectFrom('jobs').selectAll().where('kind', '=', job.kind).execute();
    const inputs = rows.map(({ input }) => job.input.parse(JSON.parse(input)));
    const ids = rows.map(({ id }) => id);
    await work(tx, inputs);
    await db.deleteFrom('jobs').where('id', 'in', anyOf(db, ids)).execute();
  });
}

/** For a caller that must not answer before the work is done. What fails is left to the runner. */
export async function runNow<Input>(ctx: Context, job: Job<Input>): Promise<void> {
  const { db, log } = ctx;
  // Those that the runner has claimed are done again, since it may not have finished them yet.
  const rows = await db.selectFrom('jobs').selectAll().where('kind', '=', job.kind).execute();
  for (const { id, input } of rows) {
    try {
      await job.run(ctx, job.input.parse(JSON.parse(input)));
      await db.deleteFrom('jobs').where('id', '=', id).execute();
    } catch (err) {
      log.error({ err, job: job.kind }, 'Job failed');
    }
  }
}
