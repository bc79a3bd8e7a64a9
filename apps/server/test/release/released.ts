// 1.0.0/ is what that release wrote for one small hub, and what it answered. It is never edited.
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { restore } from '../../src/features/backup/restore';
import { openPages } from '../../src/features/recovery/operator';
import { readConfig } from '../../src/platform/config';
import { createClient } from '../support/client';
import { createDatabase } from '../support/database';
import { startServer } from '../support/server';

const pathOf = (name: string) => fileURLToPath(new URL(`1.0.0/${name}`, import.meta.url));
const read = (name: string) => readFileSync(pathOf(name), 'utf8');

/** The hub's ids, its people's tokens, and the time at which the release was asked. */
export const world = JSON.parse(read('world.json'));
/** The trainer's phone, killed while offline. */
export const device = JSON.parse(read('device.json'));
export const answers = read('answers.jsonl')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

/** Today's server on a copy. The backup goes into PostgreSQL when the tests run on that. */
export async function openReleased(
  source: 'data-folder' | 'backup',
  env = {},
  { isMove = true } = {},
) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'makerspace-released-'));
  const database = source === 'backup' ? await createDatabase() : undefined;
  const settings = { DATA_DIR, DATABASE_URL: database?.url, PUBLIC_URL: world.publicUrl, ...env };
  if (source === 'backup') await restore(readConfig(settings), pathOf(source));
  else cpSync(pathOf(source), DATA_DIR, { recursive: true });

  const server = await startServer({ env: settings, now: world.now, onDisk: true });
  await server.runDueJobs();
  if (isMove) await openPages(server.ctx);
  return {
    ...server,
    /** With the token that the release gave them. */
    as: (who: string) => createClient(server.url, world.people[who].token),
    async stop() {
      await server.stop();
      await database?.drop();
      rmSync(DATA_DIR, { recursive: true, force: true });
    },
  };
}
