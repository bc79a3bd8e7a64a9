import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';

import { expect, onTestFinished, test } from 'vitest';

import { createClient } from '../support/client';
import { seedHub } from '../support/hub';
import { spawnWithSetup } from '../support/process';
import { endedCourse, PUBLIC_URL } from './support';

test('a server killed in mid-issue leaves all or none, and after a retry each has its PDF', async () => {
  const { url, child, setup, stop } = await spawnWithSetup({ PUBLIC_URL });
  onTestFinished(stop);
  const world = await seedHub(setup);
  const { course, students, issue } = await endedCourse(setup, world, Array(60).fill('P'));
  const stored = () => setup.ctx.db.selectFrom('certificates').select('id').execute();

  const interrupted = createClient(url, world.coordinator.token)
    .post(`/courses/${course.id}/certificates`, { studentIds: students.map(({ id }) => id) })
    .catch(() => 'cut off');
  const isPrinting = () => existsSync(setup.ctx.files.locate(`students/${students[0].id}`));
  await expect.poll(isPrinting, { interval: 5, timeout: 60_000 }).toBe(true);
  child.kill('SIGKILL');
  expect(await interrupted).toBe('cut off');

  const results = await issue();
  expect(new Set(results.map(({ status }) => status)).size).toBe(1);
  expect(await stored()).toHaveLength(students.length);
  for (const { certificate } of results) {
    const { bytes } = await world.coordinator.get(`/certificates/${certificate.id}/pdf`);
    expect(hash('sha256', bytes)).toBe(certificate.pdfSha256);
  }
});
