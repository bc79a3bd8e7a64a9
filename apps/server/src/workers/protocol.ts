/** A worker's answer to one job. `spent` asks for a fresh process before the next one. */
export type JobReply<Output> = { spent: boolean } & ({ output: Output } | { failure: string });

/** The job was cut short, which is usually the fault of its input. */
export class JobStopped extends Error {
  constructor(readonly reason: 'time' | 'memory' | 'crash') {
    super(`The job was stopped: ${reason}`);
  }
}
