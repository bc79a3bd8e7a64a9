import type { Language } from '@makerspace/domain/people';
import type { RosterLayout } from '@makerspace/domain/roster/schemas';

import { createWorkerPool } from '../../platform/workers/pool';
import { hitLimit } from '../../platform/workers/protocol';
import type { KeyedEntry } from './keys';
import { rosterProblems } from './problems';
import type { RefusalReason } from './read/refusal';
import type { Reading } from './read/roster';
import type { Fault } from './remarks';

export interface Upload {
  bytes: Buffer;
  reading: Reading;
}

export interface ReadJob extends Upload {
  key: Uint8Array;
}

export interface SheetJob extends Upload {
  /** Student IDs by row number. */
  codes: Map<number, string>;
  language: Language;
}

export interface KeyedRoster {
  entries: KeyedEntry[];
  problems: Fault[];
  layout: RosterLayout;
}

export type ReadOutcome = KeyedRoster | { refused: RefusalReason; row?: number };

const pool = createWorkerPool<ReadJob | SheetJob, ReadOutcome | Buffer>({
  name: 'roster',
  timeLimitMs: 30_000,
  memoryLimitMb: 768,
  concurrency: 1,
});

function run(job: ReadJob): Promise<ReadOutcome>;
function run(job: SheetJob): Promise<Buffer>;
function run(job: ReadJob | SheetJob): Promise<ReadOutcome | Buffer> {
  return pool.run(job);
}

export async function readInWorker(job: ReadJob): Promise<KeyedRoster> {
  const outcome = await run(job).catch((error: unknown) => {
    throw hitLimit(error) ? rosterProblems.roster_too_large() : error;
  });
  if (!('refused' in outcome)) return outcome;

  const problem = rosterProblems[`roster_${outcome.refused}`]({ row: outcome.row });
  if (outcome.row) problem.message = `Row ${outcome.row}: ${problem.message}`;
  throw problem;
}

export function writeSheetInWorker(job: SheetJob): Promise<Buffer> {
  return run(job);
}
