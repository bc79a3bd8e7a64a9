import { type ChildProcess, fork } from 'node:child_process';
import { setPriority } from 'node:os';

import pLimit from 'p-limit';

import { packagePath } from '../paths';
import { type JobReply, JobStopped } from './protocol';

export interface PoolOptions {
  /** `certificate` for `certificate.worker.ts`. */
  name: string;
  /** From a job's turn, which may include starting its process, to its answer. */
  timeLimitMs: number;
  /** All the resident memory of one process, of which Node itself takes about 60 MB. */
  memoryLimitMb: number;
  concurrency: number;
  idleMs?: number;
}

export interface WorkerPool<Input, Output> {
  /** Waits for its turn. Rejects with `JobStopped` at a limit, or an `Error` if the job threw. */
  run(input: Input): Promise<Output>;
}

const NICENESS = 5;

/**
 * Runs jobs in child processes. Threads would not do: their limits cover neither WebAssembly nor
 * native memory, native code in one cannot be interrupted, and its crash would take the server.
 *
 * A process starts when a job needs it and stops when idle, so a pool needs no closing and can
 * be a module's constant.
 */
export function createWorkerPool<Input, Output>(options: PoolOptions): WorkerPool<Input, Output> {
  const { name, timeLimitMs, memoryLimitMb, concurrency, idleMs = 20_000 } = options;
  const inTurn = pLimit(concurrency);
  const idle = new Map<ChildProcess, NodeJS.Timeout>();

  function claim(child: ChildProcess): ChildProcess {
    clearTimeout(idle.get(child));
    idle.delete(child);
    return child;
  }

  function stop(child: ChildProcess): void {
    claim(child).kill('SIGKILL');
  }

  function start(): ChildProcess {
    const child = fork(packagePath('dist', `${name}.worker.js`), [`${memoryLimitMb * 2 ** 20}`], {
      serialization: 'advanced',
      execArgv: [],
      // A worker reads untrusted files, so it gets none of the server's settings. Libraries quote
      // those files in their warnings, so its output stays out of the log.
      env: { MALLOC_ARENA_MAX: '2' },
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    child.on('exit', () => claim(child)).on('error', () => claim(child));
    if (child.pid !== undefined) lowerPriority(child.pid);
    // While a job runs, it is the job's timer that keeps the server alive.
    child.unref();
    child.channel?.unref();
    return child;
  }

  async function runNow(input: Input): Promise<Output> {
    const [waiting] = idle.keys();
    const child = waiting ? claim(waiting) : start();
    let reply: JobReply<Output> | undefined;
    try {
      reply = await ask<Output>(child, input, timeLimitMs);
    } finally {
      if (reply?.spent === false) idle.set(child, setTimeout(stop, idleMs, child).unref());
      else stop(child);
    }
    if ('failure' in reply) throw new Error(`The ${name} job failed. ${reply.failure}`);
    return reply.output;
  }

  return { run: (input) => inTurn(runNow, input) };
}

function lowerPriority(pid: number): void {
  try {
    setPriority(pid, NICENESS);
  } catch {
    // The server itself runs at a lower priority than this, which the child has inherited.
  }
}

function ask<Output>(
  child: ChildProcess,
  input: unknown,
  timeLimitMs: number,
): Promise<JobReply<Output>> {
  let cleanUp: () => void;
  return new Promise<JobReply<Output>>((resolve, reject) => {
    const timer = setTimeout(() => reject(new JobStopped('time')), timeLimitMs);
    const onExit = (_: number | null, signal: string | null): void =>
      reject(new JobStopped(signal === 'SIGKILL' ? 'memory' : 'crash'));
    cleanUp = () => {
      clearTimeout(timer);
      child.off('message', resolve).off('exit', onExit).off('error', reject);
    };
    child.on('message', resolve).on('exit', onExit).on('error', reject);
    // A send fails only when the process has died, and its exit says why.
    child.send({ input }, () => undefined);
  }).finally(() => cleanUp());
}
