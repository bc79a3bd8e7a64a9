import { parentPort, workerData } from 'node:worker_threads';

import { Kysely } from 'kysely';

import { sqliteDialect } from '../../platform/db/sqlite';
import type { Tables } from '../../platform/db/tables';
import { createRecorder } from './recorder';
import type { Job, Report, Start } from './recorder-thread';

const { sqliteFile, secret }: Start = workerData;
const report = (message: Report): void => parentPort?.postMessage(message);
/** The server's clock, as it stood at the latest batch. */
let now = 0;

const recorder = createRecorder({
  db: new Kysely<Tables>({ dialect: sqliteDialect(sqliteFile) }),
  secret: Buffer.from(secret),
  now: () => now,
  publish: (...event) => report({ event }),
});

async function record({ id, submission }: Job): Promise<void> {
  now = submission.receivedAt;
  report({ id, results: await recorder.record(submission) });
}

/** Ends the thread, which tells the server. SQLite's own errors would arrive without a stack. */
function fail({ code, stack }: NodeJS.ErrnoException): never {
  throw Object.assign(new Error(), { code, stack });
}

parentPort?.on('message', (job: Job | null) =>
  job ? record(job).catch(fail) : recorder.stop().then(() => parentPort?.close()),
);
