import { parentPort, workerData } from 'node:worker_threads';

import { openDatabase } from '../../platform/db/open';
import { createLog } from '../../platform/log';
import { createRecorder } from './recorder';
import type { Job, Report, Start } from './recorder-thread';

const { config, sqliteFile = '', secret }: Start = workerData;
const db = openDatabase({ postgresUrl: config.DATABASE_URL, sqliteFile }, createLog(config));
const report = (message: Report): void => parentPort?.postMessage(message);
/** The server's clock, as it stood at the latest batch. */
let now = 0;

const recorder = createRecorder({
  db,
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

async function stop(): Promise<void> {
  await recorder.stop();
  await db.destroy();
  parentPort?.close();
}

parentPort?.on('message', (job: Job | null) => (job ? record(job).catch(fail) : stop()));
