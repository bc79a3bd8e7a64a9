import { rm } from 'node:fs/promises';

import { build } from 'esbuild';
import { beforeAll, expect, test, vi } from 'vitest';

import { packagePath } from '../../src/platform/paths';
import { createWorkerPool } from '../../src/platform/workers/pool';

const pool = (options = {}) =>
  createWorkerPool<string, { pid: number; priority: number; settings: string[] }>({
    name: 'trial',
    timeLimitMs: 60_000,
    memoryLimitMb: 200,
    concurrency: 1,
    ...options,
  });

beforeAll(async () => {
  const outfile = packagePath('dist/trial.worker.js');
  const entryPoints = [packagePath('apps/server/test/workers/trial.worker.ts')];
  await build({ entryPoints, outfile, bundle: true, platform: 'node', format: 'esm' });
  return () => rm(outfile);
});

test('jobs share as many processes as the pool allows, at low priority and without settings', async () => {
  const workers = pool({ concurrency: 2 });
  const answers = await Promise.all(Array.from({ length: 6 }, () => workers.run('describe')));
  expect(new Set(answers.map(({ pid }) => pid)).size).toBe(2);
  expect(answers[0].priority).toBeGreaterThan(0);
  expect(answers[0].settings).not.toContain('PATH');
});

test.each([
  ['hoard', { reason: 'memory' }],
  ['exit', { reason: 'crash' }],
  ['throw', { message: expect.stringContaining('no such glyph') }],
])('the job "%s" fails alone', async (job, failure) => {
  const workers = pool();
  const [bad, next] = [workers.run(job), workers.run('describe')];
  await expect(bad).rejects.toMatchObject(failure);
  await expect(next).resolves.toHaveProperty('pid');
});

test('a job that never yields is stopped', async () => {
  await expect(pool({ timeLimitMs: 500 }).run('spin')).rejects.toMatchObject({ reason: 'time' });
});

test('an idle process stops, and the next job starts another', async () => {
  const workers = pool({ idleMs: 10 });
  const { pid } = await workers.run('describe');
  await vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow('ESRCH'), 30_000);
  expect((await workers.run('describe')).pid).not.toBe(pid);
});
