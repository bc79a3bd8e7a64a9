/** A worker's answer to one job. `spent` asks for a fresh process before the next one. */
export type JobReply<Output> = { spent: boolean } & ({ output: Output } | { failure: string });

/** The job was cut short, which is usually the fault of its input. */
export class JobStopped extends Error {
  constructor(readonly reason: 'time' | 'memory' | 'crash') {
    super(`The job was stopped: ${reason}`);
  }
}

/** Whether a job ran out of time or memory, where a crash would be the server's own fault. */
export function hitLimit(error: unknown): boolean {
  return error instanceof JobStopped && error.reason !== 'crash';
}
