import { chmodSync, mkdirSync, mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { backup } from '../../src/features/backup/backup';
import { restore } from '../../src/features/backup/restore';
import { readConfig } from '../../src/platform/config';
import { SQLITE_FILE } from '../../src/platform/context';
import { addProject } from '../projects/support';
import { seedHub } from '../support/hub';
import { startServer } from '../support/server';

const root = mkdtempSync(join(tmpdir(), 'makerspace-modes-'));
afterAll(() => rmSync(root, { recursive: true }));

function existingFolder(name: string, mode = 0o755) {
  const path = join(root, name);
  mkdirSync(path);
  chmodSync(path, mode);
  return path;
}

const openToOthers = (folder: string) =>
  ['.', ...readdirSync(folder)].filter((name) => statSync(join(folder, name)).mode & 0o077);

const serveFrom = (DATA_DIR: string) =>
  startServer({ env: { DATA_DIR, DATABASE_URL: undefined }, onDisk: true });

test('only their owner can read the data, a backup and a restore, in folders that existed', async () => {
  const [data, copy, restored] = ['data', 'copy', 'restored'].map((name) => existingFolder(name));
  await (await serveFrom(data)).stop();
  chmodSync(data, 0o755);
  chmodSync(join(data, SQLITE_FILE), 0o644);

  const server = await serveFrom(data);
  onTestFinished(() => server.stop());
  await addProject(await seedHub(server, { studentCount: 1 }), { photos: 1, isPublic: false });
  await backup(server.ctx.config, copy);
  await restore(readConfig({ DATA_DIR: restored }), copy);
  expect([data, copy, restored].map(openToOthers)).toEqual([[], [], []]);
});

test('a folder that everyone shares stays open, and the data in it does not', async () => {
  const shared = existingFolder('shared', 0o1777);
  const server = await serveFrom(shared);
  onTestFinished(() => server.stop());
  await addProject(await seedHub(server, { studentCount: 1 }), { photos: 1, isPublic: false });
  expect(openToOthers(shared)).toEqual(['.']);
});
