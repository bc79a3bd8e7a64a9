// Installs the package outside the checkout, as an operator would. It takes minutes, so it runs only
// when TEST_INSTALL is set. The git install is of the last commit.
import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { addDays, dayOf, HOUR_MS, toIso } from '@makerspace/domain/time';
import { describe, expect, test } from 'vitest';

import { packagePath } from '../apps/server/src/platform/paths';
import { createClient } from '../apps/server/test/support/client';
import { markItem, sendItems } from '../apps/server/test/support/hub';
import { freePort, spawnServer } from '../apps/server/test/support/process';

const PHONE = '+94770000003';

async function run(cwd: string, command: string, args: string[], env = {}) {
  const options = {
    cwd,
    env: { ...process.env, NODE_ENV: undefined, ...env },
    maxBuffer: Infinity,
  };
  return (await promisify(execFile)(command, args, options)).stdout.trim();
}

async function syncMarkAndRenderCertificate(url: string, code: string) {
  const attempt = { phone: PHONE, code, deviceId: 'a phone' };
  const { token, user } = await createClient(url).ok('POST', '/auth/verify', attempt);
  const api = createClient(url, token);
  const [hubId] = user.hubIds;
  const start = Date.now() - 50 * HOUR_MS;
  const dates = { startDate: dayOf(start), endDate: addDays(dayOf(Date.now()), -1) };
  const course = await api.ok('POST', '/courses', { hubId, title: 'ශ්‍රී ரோபோ', ...dates });
  const student = await api.ok('POST', '/students', { hubId, guardianPhones: ['0771234567'] });
  await api.ok('POST', '/enrollments', { studentId: student.id, courseId: course.id });
  const times = { startsAt: toIso(start), endsAt: toIso(start + HOUR_MS) };
  const session = await api.ok('POST', '/sessions', {
    courseId: course.id,
    trainerId: user.id,
    ...times,
  });
  expect(await sendItems(api, [markItem(session, student, 'present')])).toEqual([
    { status: 'applied' },
  ]);

  const issued = await api.ok('POST', `/courses/${course.id}/certificates`, {
    studentIds: [student.id],
  });
  const { id, verifyCode } = issued.results[0].certificate;
  expect((await api.get(`/certificates/${id}/pdf`)).body).toMatch(/^%PDF-.*Sinhala/s);
  expect(await (await fetch(`${url}/verify/${verifyCode}`)).text()).toContain(course.title);

  const page = await (await fetch(url)).text();
  const assets = [...page.matchAll(/\/[\w/.-]+\.(js|woff2)/g)].map(([path]) => path);
  expect(assets.length).toBeGreaterThan(2);
  for (const path of assets) expect((await fetch(url + path)).status, path).toBe(200);
}

describe.runIf(process.env.TEST_INSTALL).concurrent('an installed makerspace', () => {
  test.for([
    [
      'a tarball',
      async (folder: string) => {
        const printed = await run(packagePath(), 'npm', [
          'pack',
          '-s',
          '--pack-destination',
          folder,
        ]);
        return join(folder, printed.split('\n').at(-1));
      },
    ],
    ['a git URL', async () => `git+file://${packagePath()}`],
  ] as const)(
    'from %s runs demo and serve',
    { timeout: 1_500_000 },
    async ([, source], { onTestFinished }) => {
      const folder = mkdtempSync(join(tmpdir(), 'makerspace-install-'));
      onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
      writeFileSync(join(folder, 'package.json'), '{}');
      await run(folder, 'npm', ['install', await source(folder)]);
      const program = join(folder, 'node_modules/.bin/makerspace');

      const settings = { DATA_DIR: join(folder, 'data'), PUBLIC_URL: 'https://hub.example' };
      await run(
        folder,
        program,
        ['hub', 'add', '--name', 'Galle', '--district', 'Galle', '--coordinator', PHONE],
        settings,
      );
      const server = await spawnServer(settings, [program, 'serve']);
      await syncMarkAndRenderCertificate(
        server.url,
        await run(folder, program, ['code', PHONE], settings),
      );
      await server.stop();

      const demo = await spawnServer(
        { PORT: String(await freePort()), LOG_LEVEL: 'info' },
        [program, 'demo'],
        folder,
      );
      const { code } = await createClient(demo.url).ok('GET', `/demo/code?phone=${PHONE.slice(1)}`);
      await syncMarkAndRenderCertificate(demo.url, code);
      await demo.stop();
    },
  );
});
