import { Worker } from 'node:worker_threads';

import type { JobReply } from './protocol';

/**
 * Runs on a thread of its own, because a job may never yield. It ends the process when it holds
 * too much memory, or when the server that would enforce the time limit has gone.
 */
const WATCHDOG = `
  const { memoryLimit, server } = require('node:worker_threads').workerData;
  setInterval(() => {
    if (process.memoryUsage.rss() > memoryLimit || process.ppid !== server)
      process.kill(process.pid, 'SIGKILL');
  }, 20);
`;

/** Call this once, at the foot of a `*.worker.ts` file. Inputs and outputs are structured clones. */
export function serveJobs<Input, Output>(job: (input: Input) => Output | Promise<Output>): void {
  const memoryLimit = Number(process.argv[2]);
  new Worker(WATCHDOG, { eval: true, workerData: { memoryLimit, server: process.ppid } }).unref();

  async function answer(input: Input): Promise<JobReply<Output>> {
    try {
      const output = await job(input);
      // WebAssembly memory never shrinks, and one job's leftovers must not count against the next.
      return { output, spent: process.memoryUsage.rss() > memoryLimit / 2 };
    } catch (error) {
      return { failure: String(error instanceof Error ? error.stack : error), spent: true };
    }
  }

  process.on('message', async ({ input }: { input: Input }) => process.send?.(await answer(input)));
  process.on('disconnect', () => process.exit());
}
