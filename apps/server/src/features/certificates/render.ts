import { createWorkerPool } from '../../platform/workers/pool';
import type { CertificateJob } from './typeset';

/** One process keeps up with the disk, and leaves the other cores to attendance. */
export const certificatePrinter = createWorkerPool<CertificateJob, Uint8Array>({
  name: 'certificate',
  timeLimitMs: 60_000,
  memoryLimitMb: 600,
  concurrency: 1,
});
