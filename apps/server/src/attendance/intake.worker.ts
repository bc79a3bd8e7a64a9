import { parentPort, workerData } from 'node:worker_threads';

import { Kysely } from 'kysely';

import { sqliteDialect } from '../db/sqlite';
import type { Tables } from '../db/tables';
import { recordBatches } from './batches';
import type { Job, Outcome, Start } from './intake-thread';

const { sqliteFile, secret }: Start = workerData;
const db = new Kysely<Tables>({ dialect: sqliteDialect(sqliteFile) });

async function record({ submissions, now }: Job): Promise<void> {
  const events: Outcome['events'] = [];
  const results = await recordBatches(
    { db, secret: Buffer.from(secret), now: () => now, publish: (...event) => events.push(event) },
    submissions,
  );
  parentPort?.postMessage({ results, events } satisfies Outcome);
}

/** Ends the thread, which tells the server. SQLite's own errors would arrive without a stack. */
function fail({ code, stack }: NodeJS.ErrnoException): never {
  throw Object.assign(new Error(), { code, stack });
}

parentPort?.on('message', (job: Job | null) =>
  job ? record(job).catch(fail) : parentPort?.close(),
);
