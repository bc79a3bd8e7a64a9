import { HOUR_MS } from '@makerspace/domain/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import * as z from 'zod';

import { enqueue, type Job } from '../../src/platform/jobs/job';
import { startJobs } from '../../src/platform/jobs/runner';
import { write } from '../../src/platform/write';
import { serverForFile } from '../support/use-server';

const { ctx, clock } = await serverForFile();

const jobOf = (kind: string, more?: Partial<Job<number>>) => ({
  kind,
  input: z.number(),
  ...more,
  run: vi.fn<Job<number>['run']>().mockResolvedValue(),
});
const waiting = (kind: string) =>
  ctx.db.selectFrom('jobs').select('attempts').where('kind', '=', kind).execute();

function runnerOf(...jobs: Job<number>[]) {
  const runner = startJobs(ctx, jobs);
  onTestFinished(runner.stop);
  return runner;
}

test('a job is kept with its cause, or not at all', async () => {
  const job = jobOf('caused');
  const failing = write(ctx, async (tx) => {
    await enqueue(tx, job, [1]);
    throw new Error('The cause failed');
  });
  await expect(failing).rejects.toThrow('The cause failed');
  await write(ctx, (tx) => enqueue(tx, job, [2]));
  await runnerOf(job).runDue();
  expect(job.run.mock.calls.map(([, input]) => input)).toEqual([2]);
  expect(await waiting('caused')).toEqual([]);
});

test('runners that share a database run each job once between them', async () => {
  const job = jobOf('shared');
  const inputs = Array.from({ length: 40 }, (_, index) => index);
  await enqueue(ctx, job, inputs);
  await Promise.all([1, 2, 3].map(() => runnerOf(job).runDue()));
  expect(job.run.mock.calls.map(([, input]) => input).sort((a, b) => a - b)).toEqual(inputs);
});

test('a failure is tried again later, and recorded after the last attempt', async () => {
  const record = vi.fn().mockResolvedValue(undefined);
  const job = jobOf('failing', { giveUp: { afterAttempts: 2, record } });
  job.run.mockRejectedValue(new Error('No answer'));
  await enqueue(ctx, job, [7]);
  const runner = runnerOf(job);
  await runner.runDue();
  await runner.runDue();
  expect(await waiting('failing')).toEqual([{ attempts: 1 }]);
  expect(record).not.toHaveBeenCalled();

  clock.advance(HOUR_MS);
  await runner.runDue();
  expect(record.mock.calls.map(([, input]) => input)).toEqual([7]);
  expect(await waiting('failing')).toEqual([]);
});

test('a stuck job delays no other kind, and passes to another runner once its claim lapses', async () => {
  const [stuck, other] = [jobOf('stuck'), jobOf('other')];
  let release = () => {};
  stuck.run.mockReturnValueOnce(new Promise((resolve) => (release = resolve)));
  runnerOf(stuck, other);
  await enqueue(ctx, stuck, [1]);
  await enqueue(ctx, other, [1]);
  await vi.waitFor(
    () => expect([stuck, other].map((it) => it.run.mock.calls.length)).toEqual([1, 1]),
    10_000,
  );

  const second = runnerOf(stuck);
  await second.runDue();
  expect(stuck.run).toHaveBeenCalledTimes(1);
  clock.advance(HOUR_MS);
  await second.runDue();
  expect(stuck.run).toHaveBeenCalledTimes(2);
  release();
});

test('a kind from a newer release is left for a process that knows it', async () => {
  await enqueue(ctx, jobOf('newer'), [1]);
  await runnerOf().runDue();
  expect(await waiting('newer')).toEqual([{ attempts: 0 }]);
});
