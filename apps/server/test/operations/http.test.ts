import { once } from 'node:events';
import { request } from 'node:http';
import { Socket } from 'node:net';

import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { SILENCE_MS } from '../../src/platform/http/silence';
import { newPhone } from '../support/hub';
import { startServer } from '../support/server';
import { serverForFile } from '../support/use-server';

describe('the limit for one address', () => {
  /** Uses up an address's allowance, and returns how two further clients fare. */
  async function exhaust(env: Record<string, string>) {
    const server = await startServer({ env });
    onTestFinished(() => server.stop());
    const from = (address: string, phone = 'not a number') =>
      server.anonymous.request(
        'POST',
        '/auth/request-code',
        { phone },
        { 'x-forwarded-for': address },
      );
    for (let sent = 0; sent < 600; sent++) {
      const { status } = await from('203.0.113.1', sent < 100 ? newPhone() : undefined);
      expect(status).toBe(sent < 100 ? 204 : 400);
    }
    return [await from('203.0.113.2, 203.0.113.1'), await from('203.0.113.2')].map(
      ({ body }) => body.code,
    );
  }

  test('lets a whole hub share it, and sees the real client behind a trusted proxy', async () => {
    expect(await exhaust({ TRUST_PROXY: '127.0.0.1' })).toEqual(['rate_limited', 'invalid_input']);
  });

  test('ignores a forwarded address from anyone else', async () => {
    expect(await exhaust({})).toEqual(['rate_limited', 'rate_limited']);
  });
});

const server = await serverForFile();

test('the OpenAPI description has every route of the API', async () => {
  const { paths } = await server.anonymous.ok('GET', '/openapi.json');
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  const served = [...server.routes].filter(
    (route) => route.includes(' /api/') && !route.endsWith('/socket'),
  );
  expect(described.sort()).toEqual(served.sort());

  const batch = paths['/api/attendance/batch'].post;
  expect(batch.security).toEqual([{ token: [] }]);
  expect(JSON.stringify(batch.requestBody)).toContain('clientMarkedAt');
  expect(Object.keys(batch.responses)).toEqual(['200', 'default']);
  expect(paths['/api/auth/verify'].post.security).toEqual([]);
});

test.each(['/api/nothing', '/api/sessions/%zz', '/nothing.js'])(
  '%s fails as {code, message}',
  async (path) => {
    const response = await fetch(server.url + path);
    expect(response.status).toBeOneOf([400, 404]);
    expect(await response.json()).toEqual({
      code: expect.any(String),
      message: expect.any(String),
    });
  },
);

test.each([
  ['/verify/%E0', '/verify/nothing'],
  ['/verify/100%?lang=ta', '/verify/nothing?lang=ta'],
  ['/p/%E0', '/p/nothing'],
  ['/p/%zz/pdf?lang=si', '/p/nothing/pdf?lang=si'],
  ['/p/nothing/files/%C0%AF/full', '/p/nothing'],
  [`/p/${'%E0'.repeat(200)}`, '/p/nothing'],
])('the broken address %s gets the same page as %s', async (broken, unknown) => {
  async function visit(path: string) {
    const response = await fetch(server.url + path, { headers: { accept: 'text/html' } });
    const headers = { ...Object.fromEntries(response.headers), date: '', 'content-length': '' };
    const heading = /<h1.*<\/h1>/.exec(await response.text())![0];
    return { status: response.status, headers, heading };
  }
  expect(await visit(broken)).toEqual({ ...(await visit(unknown)), status: 404 });
});

test('each log line is JSON, and names a route by its pattern', async () => {
  await server.anonymous.get('/students/077-123-4567/attendance');
  await expect
    .poll(() => server.logLines.map((line) => JSON.parse(line)).at(-1))
    .toMatchObject({ route: '/api/students/:id/attendance', status: 401 });
  expect(server.logLines.join('')).not.toContain('077-123');
});

test('a JSON body that stalls is closed, and one that ends is freed of the limit', async () => {
  const limits = vi.spyOn(Socket.prototype, 'setTimeout');
  onTestFinished(() => limits.mockRestore());
  async function sendHalf() {
    limits.mockClear();
    const headers = { 'content-type': 'application/json' };
    const call = request(`${server.url}/api/auth/request-code`, {
      method: 'POST',
      headers,
      agent: false,
    });
    call.write('{"phone":');
    const nth = await vi.waitUntil(
      () => limits.mock.calls.findIndex(([ms]) => ms === SILENCE_MS) + 1,
      10_000,
    );
    return { call, serversEnd: limits.mock.contexts[nth - 1] as Socket };
  }

  const slow = await sendHalf();
  const [response] = await once(slow.call.end(`"${newPhone()}"}`), 'response');
  expect([response.statusCode, slow.serversEnd.timeout]).toEqual([204, 0]);

  const stalled = await sendHalf();
  stalled.serversEnd.setTimeout(1);
  expect(await once(stalled.call, 'error')).toMatchObject([{ code: 'ECONNRESET' }]);
});
