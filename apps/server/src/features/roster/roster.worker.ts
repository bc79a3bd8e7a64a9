import { serveJobs } from '../../platform/workers/serve';
import type { ReadJob, ReadOutcome, SheetJob } from './jobs';
import { hasher, withKeys } from './keys';
import { Refusal } from './read/refusal';
import { readRoster } from './read/roster';
import { returnedSheet } from './returned-sheet';

async function read({ bytes, reading, key }: ReadJob): Promise<ReadOutcome> {
  try {
    const { entries, problems, layout } = await readRoster(bytes, reading);
    return { entries: withKeys(entries, hasher(key)), problems, layout };
  } catch (error) {
    if (error instanceof Refusal) return { refused: error.reason, row: error.row };
    throw error;
  }
}

/** Reads the file a second time, so that its names never become text in the server's process. */
async function giveBack({ bytes, reading, codes, language }: SheetJob): Promise<Buffer> {
  return returnedSheet((await readRoster(bytes, reading)).table, codes, language);
}

serveJobs<ReadJob | SheetJob, ReadOutcome | Buffer>((job) =>
  'codes' in job ? giveBack(job) : read(job),
);
