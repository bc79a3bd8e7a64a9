import type { Context } from '../platform/context';
import { removeAbandonedScratch } from '../platform/files/scratch';
import type { Job } from '../platform/jobs/job';
import { tellAbsences } from './absences/job';
import { purgeOldActs } from './acts/log';
import { purgeSpentCredentials } from './auth/purge';
import { purgeSpentProofs } from './certificates/proofs';
import { reportUnheardRequests } from './network/hubs';
import { purgeExpiredRecords } from './privacy/retention';
import { emptyLog, finishErasure } from './privacy/traces';
import { removeFiles, removeProjectFolder } from './projects/discarding';
import { drawPublicPdf } from './projects/older-files';
import { removeAbandonedUploads } from './projects/staging';
import { purgeOldTexts } from './texts/bulletins';
import { sendText } from './texts/sending';

/** Every kind of work that a write can leave for later. */
export const JOBS: Job[] = [
  sendText,
  tellAbsences,
  drawPublicPdf,
  finishErasure,
  removeFiles,
  removeProjectFolder,
];

/** Run each hour. Each is safe to repeat, and to run in several processes at once. */
export const SWEEPS: ((ctx: Context) => Promise<unknown>)[] = [
  purgeSpentCredentials,
  purgeSpentProofs,
  purgeOldTexts,
  purgeOldActs,
  purgeExpiredRecords,
  reportUnheardRequests,
  emptyLog,
  removeAbandonedUploads,
  removeAbandonedScratch,
];
