import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import type { Config } from '../../platform/config';
import type { Context, OpenContext } from '../../platform/context';
import { packagePath } from '../../platform/paths';
import type { RuledResult } from './receipts';
import type { Recorder, Reply } from './recorder';
import type { Submission } from './senders';

export interface Start {
  config: Config;
  sqliteFile?: string;
  secret: Uint8Array;
}

export interface Job {
  id: number;
  submission: Submission;
}

export type Report =
  { id: number; results: RuledResult[] } | { event: Parameters<Context['publish']> };

/**
 * Batches are judged and stored on a thread with its own connections, while this one reads the next
 * requests. Any failure ends that thread, which closes its connections and so rolls back, and the
 * next batch starts another.
 */
export function createRecorderThread(ctx: OpenContext): Recorder {
  const { config, sqliteFile, secret } = ctx;
  const workerData: Start = { config, sqliteFile, secret };
  const replies = new Map<number, Reply<RuledResult[]>>();
  let lastId = 0;
  let worker: Worker | undefined = start();

  function hear(report: Report): void {
    if ('event' in report) return ctx.publish(...report.event);
    replies.get(report.id)?.resolve(report.results);
    replies.delete(report.id);
  }

  function fail(error: unknown): void {
    worker = undefined;
    replies.forEach((reply) => reply.reject(error));
    replies.clear();
  }

  function start(): Worker {
    return new Worker(packagePath('dist', 'recorder.worker.js'), { workerData, execArgv: [] })
      .on('message', hear)
      .on('error', fail);
  }

  return {
    record: (submission) =>
      new Promise((resolve, reject) => {
        replies.set(++lastId, { resolve, reject });
        worker ??= start();
        worker.postMessage({ id: lastId, submission } satisfies Job);
      }),
    async stop() {
      worker?.postMessage(null);
      if (worker) await once(worker, 'exit');
    },
  };
}
