import { MINUTE_MS } from '@makerspace/domain/time';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { seedHub } from '../apps/server/test/support/hub';
import { startServer, type TestServer } from '../apps/server/test/support/server';
import { button, screenshot, shown } from './support/actions';
import { fireSync, openLink } from './support/background';
import { cameraShowingCards, readyToScan } from './support/camera';
import { expectSoundScreen } from './support/checks';
import { readyForOffline } from './support/device';
import { newProfile, openPhone } from './support/phone';
import { expectBadge, expectStored, SMALL_PHONE, tapMark } from './support/register';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

test('25 printed cards and a walk-in are marked offline in four taps, and sent with no page open', async () => {
  const hub = await seedHub(server, { studentCount: 25 });
  const visitor = await hub.addStudent({ courseId: null });
  const profileDir = newProfile();
  const args = await cameraShowingCards(hub, profileDir);
  const link = await openLink(server);
  const before = await openPhone(link, { as: hub.trainer, profileDir });
  await readyForOffline(before);
  await readyToScan(before);
  await (await before.context().newCDPSession(before)).send('Network.clearBrowserCache');
  await before.context().close();

  const permissions = ['camera', 'background-sync'];
  link.setUp(false);
  const page = await openPhone(link, {
    ...SMALL_PHONE,
    profileDir,
    args,
    permissions,
    offline: true,
  });
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.evaluate(`window.buzzes = 0; navigator.vibrate = () => !!++window.buzzes; 0`);
  await page.getByTestId('session-row').tap();
  await button(page, 'Scan ID cards').tap();
  await shown(page, '25 of 25 here').waitFor({ timeout: 100_000 });
  const add = button(page, `Add for today: ${visitor.publicCode}`);
  await add.waitFor();
  await screenshot(page, 'scan');
  await expectSoundScreen(page);
  await add.tap();
  // The film starts again, and a card that is shown twice changes nothing.
  await shown(page, 'Already marked: Present').waitFor();
  const stream = await page.evaluateHandle(() => document.querySelector('video')!.srcObject);
  await button(page, 'Done').tap();
  await expectBadge(page, '26 marks');
  expect(await page.evaluate('window.buzzes')).toBe(26);
  expect(await stream.evaluate((it) => (it as MediaStream).active)).toBe(false);
  expect([...origins]).toEqual([link.url]);

  const context = page.context();
  await context.newPage();
  await page.close();
  await expectStored(hub, {});
  await context.setOffline(false);
  link.setUp(true);
  await fireSync(context, link.url);
  const everyone = [...hub.students, visitor];
  await expectStored(hub, Object.fromEntries(everyone.map(({ id }) => [id, 'present'])));
}, 200_000);

test('a refused camera breaks nothing, and a class well under way is offered "late"', async () => {
  const hub = await seedHub(server);
  const { id } = await hub.addSession(Date.now() - 20 * MINUTE_MS);
  const args = ['--use-fake-device-for-media-stream', '--deny-permission-prompts'];
  const path = `/session/${id}`;
  const page = await openPhone(server, { as: hub.trainer, profileDir: newProfile(), args, path });
  await button(page, 'Scan ID cards').click();
  await shown(page, 'The camera is not allowed').waitFor();
  await page.getByLabel('Mark the next cards as').getByRole('radio', { name: 'Late' }).waitFor();
  await button(page, 'Done').click();
  await tapMark(page, hub.student, 'Present');
});

test('the scanner adds nothing to the first load, and a family never fetches it', async () => {
  const hub = await seedHub(server);
  const page = await openPhone(server, { as: hub.parent, path: null });
  const loaded: string[] = [];
  page.on('request', (request) => loaded.push(request.url()));
  await page.goto('/');
  await shown(page, hub.student.publicCode).waitFor();
  expect(loaded.filter((url) => /wasm|qr-decoder/.test(url))).toEqual([]);

  const scripts = loaded.filter((url) => url.endsWith('.js'));
  const [first, ...later] = await Promise.all(scripts.map(async (it) => (await fetch(it)).text()));
  expect(/getUserMedia|zxing/i.test(first)).toBe(false);
  expect(later.some((text) => text.includes('getUserMedia'))).toBe(true);
  expect(later.some((text) => text.includes('readBarcodes'))).toBe(false);
});
