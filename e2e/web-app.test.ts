import { afterAll, beforeAll, expect, test } from 'vitest';

import { seedHub, type TestHub } from '../apps/server/test/support/hub';
import { startServer, type TestServer } from '../apps/server/test/support/server';
import { button, shown } from './support/actions';
import { readyForOffline } from './support/device';
import { newProfile, openPhone } from './support/phone';

let server: TestServer;
let hub: TestHub;

beforeAll(async () => {
  server = await startServer();
  hub = await seedHub(server);
});
afterAll(() => server.stop());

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

// Metro adds whatever two lazy imports share to the first load, as a further script.
test('the first load is one script', async () => {
  const html = await (await fetch(server.url)).text();
  expect(html.match(/<script/g)).toHaveLength(1);
});

test('zod, which slows the start, has not run by the time Today is shown', async () => {
  const page = await openPhone(server, { as: hub.trainer });
  const hasZodRun = () => page.evaluate(() => '__zod_globalConfig' in globalThis);
  await shown(page, hub.course.title).waitFor();
  expect(await hasZodRun()).toBe(false);

  await page.goto('/project-editor');
  await button(page, 'Save').waitFor();
  expect(await hasZodRun()).toBe(true);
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
