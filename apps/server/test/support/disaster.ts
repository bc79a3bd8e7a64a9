import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { toIso } from '@makerspace/domain/time';
import { onTestFinished } from 'vitest';

import { backup } from '../../src/features/backup/backup';
import { restore } from '../../src/features/backup/restore';
import { readConfig } from '../../src/platform/config';
import { createDatabase } from './database';
import { startServer, type TestServer } from './server';

const newFolder = () => mkdtempSync(join(tmpdir(), 'makerspace-disaster-'));
const remove = (folder: string) => rmSync(folder, { recursive: true, force: true });

/**
 * Backs up a server that is `onDisk`, and whose clock is stopped. Returns the function that loses its
 * disk: `server` then becomes one that was restored from the backup, at the same address.
 */
export async function backUp(server: TestServer) {
  const dir = newFolder();
  onTestFinished(() => remove(dir));
  await backup(server.ctx.config, dir, server.clock.now);
  server.clock.advance(1000);

  return async function loseDisk() {
    const now = server.clock.now() + 1000;
    await server.stop();
    const database = await createDatabase();
    const place = { DATA_DIR: newFolder(), DATABASE_URL: database.url };
    const env = { ...server.settings, ...place, PORT: new URL(server.url).port };
    const output = await restore(readConfig(env), dir, () => now);
    const next = await startServer({ env, now: toIso(now), onDisk: true });
    next.clock.stop(toIso(now + 1000));
    async function stop() {
      await next.stop();
      await database.drop();
      remove(place.DATA_DIR);
    }
    Object.assign(server, next, { stop });
    return output;
  };
}
