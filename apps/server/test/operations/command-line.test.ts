import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test, vi } from 'vitest';

import { packagePath } from '../../src/platform/paths';
import { createClient } from '../support/client';
import { createDatabase } from '../support/database';
import { freePort, runCommand, spawnServer } from '../support/process';

const database = await createDatabase();
const settings = {
  DATA_DIR: mkdtempSync(join(tmpdir(), 'makerspace-')),
  DATABASE_URL: database.url,
};
const server = await spawnServer(settings);
afterAll(async () => {
  await server.stop();
  await database.drop();
  rmSync(settings.DATA_DIR, { recursive: true });
});

test('a hub is added, and its coordinator given a code, while the server runs', async () => {
  const added = await runCommand(
    settings,
    'hub',
    'add',
    '--name',
    'ගාල්ල',
    '--district',
    'Galle',
    '--coordinator',
    '077 123 4567',
  );
  const hub = JSON.parse(added.stdout);
  expect(hub).toMatchObject({ name: 'ගාල්ල', district: 'Galle' });

  const { stdout } = await runCommand(settings, 'code', '0771234567');
  expect(stdout).toMatch(/^\d{6}\n$/);
  const api = createClient(server.url);
  const { user } = await api.ok('POST', '/auth/verify', {
    phone: '+94771234567',
    code: stdout.trim(),
    deviceId: 'a',
  });
  expect(user).toMatchObject({ roles: ['coordinator'], hubIds: [hub.id] });
  expect((await api.get('/demo/code?phone=0771234567')).status).toBe(404);
});

test.each([
  [{}, ['code', '011 200 0107'], /mobile number/],
  [{}, ['code', '077 999 9999'], /No account/],
  [{}, ['hub', 'add', '--name', 'x'], /--district/],
  [
    {},
    ['hub', 'add', '--name', ' \u200b', '--district', 'x', '--coordinator', '0771234567'],
    /name/,
  ],
  [{}, ['serf'], /unknown command/],
  [{}, ['sms-test', '0771234567'], /SMS_URL is not set/],
  [{ PORT: 'eighty' }, ['serve'], /PORT: must be a port number/],
  [{ PORT: new URL(server.url).port, LOG_LEVEL: 'silent' }, ['serve'], /address already in use/],
  [{ PUBLIC_URL: 'hub.example' }, ['serve'], /PUBLIC_URL: must be an http/],
  [{ PUBLIC_URL: 'https://hub.example/app' }, ['serve'], /PUBLIC_URL: .*no path/],
  [{ SMS_URL: 'http://127.0.0.1/send?to={to}' }, ['serve'], /SMS_URL: must hold/],
  [{ TRUST_PROXY: 'true' }, ['serve'], /TRUST_PROXY: must list/],
  [{ DATABASE_URL: 'mysql://127.0.0.1/x' }, ['serve'], /DATABASE_URL: must start/],
  [{ DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/x` }, ['serve'], /ECONNREFUSED/],
])('%j %j fails with one clear line', async (env, args, message) => {
  const { status, stdout, stderr } = await runCommand({ ...settings, ...env }, ...args);
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr).toMatch(/^.+\n$/);
  expect(stderr).toMatch(message);
});

test('a server that is told to stop finishes the request under way', async () => {
  const own = await spawnServer(settings);
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const slow = request(`${own.url}/api/auth/request-code`, { method: 'POST', headers });
  await once(slow, 'continue');

  const stopped = own.stop('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${own.url}/api/health`)).rejects.toThrow(), 5000);
  slow.end(JSON.stringify({ phone: '0770000000' }));
  const [response] = await once(slow, 'response');
  expect([response.statusCode, await stopped]).toEqual([204, 0]);
});

test('the demo leaves alone a folder of its name that it did not make', () => {
  const folder = join(settings.DATA_DIR, 'makerspace-demo');
  mkdirSync(folder);
  writeFileSync(join(folder, 'notes.txt'), 'Mine');
  const { status } = spawnSync(process.execPath, [packagePath('dist/makerspace.js'), 'demo'], {
    cwd: settings.DATA_DIR,
    env: { PORT: '0' },
    timeout: 30_000,
  });
  expect([status, readdirSync(folder)]).toEqual([1, ['notes.txt']]);
});
