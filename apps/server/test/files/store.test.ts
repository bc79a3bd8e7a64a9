import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { afterEach, beforeEach, expect, test } from 'vitest';

import { FileStore } from '../../src/platform/files/store';

let dataDir, store;
beforeEach(async () => {
  dataDir = await mkdtemp(join(tmpdir(), 'store-'));
  store = new FileStore(dataDir);
});
afterEach(() => rm(dataDir, { recursive: true }));

test('each write gets a name of its own, and removal is repeatable', async () => {
  const first = await store.write('child', 'pdf', Buffer.from('one'));
  const second = await store.write('child', 'pdf', Readable.from(['t', 'wo']));
  await store.remove([first]);
  await store.remove([first]);
  expect(await readFile(store.locate(second), 'utf8')).toBe('two');
  expect(await readdir(join(dataDir, 'files/students/child'))).toHaveLength(1);
});

test('a failed write leaves nothing', async () => {
  async function* breaking() {
    yield 'half';
    throw new Error('cut');
  }
  await expect(store.write('child', 'pdf', Readable.from(breaking()))).rejects.toThrow('cut');
  expect(await readdir(join(dataDir, 'files/students/child'))).toEqual([]);
});

test("removing a student's folder leaves the others", async () => {
  await store.write('gone', 'jpg', Buffer.from('a'));
  await store.write('kept', 'jpg', Buffer.from('b'));
  await store.removeStudent('gone');
  await expect(store.removeStudent('')).rejects.toThrow('Not a stored path');
  await expect(store.removeStudent('..')).rejects.toThrow('Not a stored path');
  expect(await readdir(join(dataDir, 'files/students'))).toEqual(['kept']);
});
