import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import type { ItemResult } from '@makerspace/domain/attendance/schemas';

import type { Context } from '../context';
import { packagePath } from '../paths';
import type { Submission } from './batches';

export interface Start {
  sqliteFile: string;
  secret: Uint8Array;
}

export interface Job {
  submissions: Submission[];
  now: number;
}

export interface Outcome {
  results: ItemResult[][];
  events: Parameters<Context['publish']>[];
}

export interface IntakeThread {
  /** `recordBatches`, for one group at a time. */
  record(submissions: Submission[]): Promise<ItemResult[][]>;
  stop(): Promise<void>;
}

/**
 * SQLite blocks the thread that calls it, so batches are stored through a second connection on a
 * thread of their own, while this one reads the next requests. Any failure ends that thread, which
 * closes its connection and so rolls back, and the next group starts another.
 */
export function createIntakeThread(ctx: Context, sqliteFile: string): IntakeThread {
  const workerData: Start = { sqliteFile, secret: ctx.secret };
  let worker: Worker | undefined = start();

  function start(): Worker {
    const thread = new Worker(packagePath('dist', 'intake.worker.js'), {
      workerData,
      execArgv: [],
    });
    return thread.on('error', () => (worker = undefined));
  }

  return {
    async record(submissions) {
      worker ??= start();
      worker.postMessage({ submissions, now: ctx.now() } satisfies Job);
      const [{ results, events }] = (await once(worker, 'message')) as [Outcome];
      for (const event of events) ctx.publish(...event);
      return results;
    },
    async stop() {
      worker?.postMessage(null);
      if (worker) await once(worker, 'exit');
    },
  };
}
