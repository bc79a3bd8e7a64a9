import type { Context } from '../platform/context';
import { removeAbandonedScratch } from '../platform/files/scratch';
import type { Job } from '../platform/jobs/job';
import { purgeSpentCredentials } from './auth/purge';
import { purgeExpiredRecords } from './privacy/retention';
import { finishErasures } from './privacy/traces';
import { removeDiscarded } from './projects/discarding';

/** Every kind of work that a write can leave for later. */
export const JOBS: Job[] = [];

/** Run each hour. Each is safe to repeat, and to run in several processes at once. */
export const SWEEPS: ((ctx: Context) => Promise<unknown>)[] = [
  purgeSpentCredentials,
  purgeExpiredRecords,
  finishErasures,
  removeDiscarded,
  removeAbandonedScratch,
];
