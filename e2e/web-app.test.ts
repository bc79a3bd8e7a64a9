import { readFileSync } from 'node:fs';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';

import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { seedHub, type TestHub } from '../apps/server/test/support/hub';
import { startServer, type TestServer } from '../apps/server/test/support/server';
import { button, shown } from './support/actions';
import { readyForOffline } from './support/device';
import { newProfile, openPhone } from './support/phone';
import { tile } from './support/register';

let server: TestServer;
let hub: TestHub;

beforeAll(async () => {
  server = await startServer();
  hub = await seedHub(server);
});
afterAll(() => server.stop());

/** Stands before the server. It can serve a new version of the app, and take the API down. */
async function startFront() {
  const built = (name: string) =>
    readFileSync(new URL(`../dist/web/${name}`, import.meta.url), 'utf8');
  const state = { released: false, apiUp: true };
  const front = createServer((incoming, outgoing) => {
    const path = incoming.url!.split('?')[0]!;
    if (path.startsWith('/api/') && !state.apiUp) return outgoing.writeHead(502).end();
    if (state.released && path === '/sw.js') {
      const worker = built('sw.js').replace(/(?<=url:"index.html",revision:")\w+/, 'next');
      return outgoing.writeHead(200, { 'content-type': 'text/javascript' }).end(worker);
    }
    if (state.released && path === '/index.html') {
      const page = built('index.html').replace('<body', '<body data-version="next"');
      return outgoing.writeHead(200, { 'content-type': 'text/html' }).end(page);
    }
    const { method, headers } = incoming;
    const onward = request(server.url + incoming.url, { method, headers }, (reply) =>
      reply.pipe(outgoing.writeHead(reply.statusCode!, reply.headers)),
    );
    incoming.pipe(onward.on('error', () => outgoing.destroy()));
  });
  await new Promise<void>((resolve) => front.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => void front.close().closeAllConnections());
  return Object.assign(state, { url: `http://127.0.0.1:${(front.address() as AddressInfo).port}` });
}

test('the app can be installed, and leaves the server’s own pages alone', async () => {
  const page = await openPhone(server, { profileDir: newProfile() });
  await readyForOffline(page);
  const devtools = await page.context().newCDPSession(page);
  expect((await devtools.send('Page.getInstallabilityErrors')).installabilityErrors).toEqual([]);

  for (const path of ['/verify', '/verify?code=x', '/verify/x', '/p/x', '/api/config']) {
    expect((await page.goto(path))?.fromServiceWorker(), path).toBe(false);
  }
  expect((await page.goto('/privacy-notice'))?.fromServiceWorker()).toBe(true);
});

test('after a restart with no network, any screen opens, in a language not used before', async () => {
  const profileDir = newProfile();
  const first = await openPhone(server, { as: hub.trainer, profileDir });
  await readyForOffline(first);
  await first.context().close();

  const page = await openPhone(server, { profileDir, offline: true, path: '/profile' });
  await page.getByRole('radio', { name: 'தமிழ்' }).click();
  await button(page, 'வெளியேறு').waitFor();
  await page.reload();
  await shown(page, 'இணைப்பு இல்லை').waitFor();
});

test('an update waits for the app to close, and keeps its queued marks', async () => {
  const front = await startFront();
  const profileDir = newProfile();
  const old = await openPhone(front, {
    as: hub.trainer,
    profileDir,
    path: `/session/${hub.session.id}`,
  });
  await tile(old, hub.student).waitFor();
  await readyForOffline(old);

  front.apiUp = false;
  await button(old, /^Mark all present/).click();
  await button(old, /^Save/).click();
  front.released = true;
  await old.evaluate(async () => {
    const registration = await (await navigator.serviceWorker.ready).update();
    while (!registration.waiting) await new Promise((resolve) => setTimeout(resolve, 50));
  });
  expect(await old.getAttribute('body', 'data-version')).toBeNull();
  await old.context().close();

  const updated = await openPhone(front, { profileDir });
  await updated.locator('body[data-version=next]').waitFor();
  const history = async () =>
    (await hub.trainer.ok('GET', `/sessions/${hub.session.id}/attendance/history`)).items;
  expect(await history()).toHaveLength(0);
  front.apiUp = true;
  await expect.poll(history, { timeout: 60_000 }).toHaveLength(3);
});

// Metro adds whatever two lazy imports share to the first load, as a further script.
test('the first load is one script', async () => {
  const html = await (await fetch(server.url)).text();
  expect(html.match(/<script/g)).toHaveLength(1);
});

test("the router's list of routes for developers is left out", async () => {
  const page = await openPhone(server, { as: hub.trainer, path: '/_sitemap' });
  await button(page, 'Go to the start').click();
  await shown(page, hub.course.title).waitFor();
  expect(page.url()).toBe(`${server.url}/today`);
});

test('screens that fail to download offer a retry', async () => {
  const page = await openPhone(server, { as: hub.trainer, path: null });
  await page.route('**/all-routes-*.js', (route) => route.abort());
  await page.goto('/');
  await shown(page, 'Something went wrong').waitFor();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await shown(page, hub.course.title).waitFor();
});
