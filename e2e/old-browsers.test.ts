// Today's Chromium, less whatever Chrome 85 or Safari 15 lacks.
import { readdirSync } from 'node:fs';

import { transform } from 'esbuild';
import { expect, test } from 'vitest';

import { FILE_CHECK_SCRIPT } from '../apps/server/src/features/certificates/page/FileCheck';
import { issuedCertificate, PUBLIC_URL } from '../apps/server/test/certificates/support';
import { makePhoto } from '../apps/server/test/projects/files';
import { seedHub } from '../apps/server/test/support/hub';
import { serverForFile } from '../apps/server/test/support/use-server';
import { button, chooseFiles, screenshot, shown, signIn } from './support/actions';
import { fireSync } from './support/background';
import { cameraShowingCards } from './support/camera';
import { readyForOffline, uncaughtErrors } from './support/device';
import { built, startFront, WEB_DIR } from './support/front';
import {
  NEWER_METHODS,
  removalScript,
  WITHOUT_ASPECT_RATIO,
  WITHOUT_CANCEL_EVENT,
} from './support/old-browser';
import { newProfile, openPhone, type PhoneOptions } from './support/phone';
import { expectBadge, expectStored, SMALL_PHONE } from './support/register';

const server = await serverForFile({ env: { PUBLIC_URL } });
const scripts = readdirSync(WEB_DIR, { recursive: true }).filter((path) => path.endsWith('.js'));

async function openOldPhone(
  origin: { url: string },
  { path = '/', ...options }: PhoneOptions = {},
) {
  const page = await openPhone(origin, { ...SMALL_PHONE, ...options, path: null });
  await page.addInitScript(removalScript() + WITHOUT_ASPECT_RATIO + WITHOUT_CANCEL_EVENT);
  await page.goto(path!);
  expect(await page.evaluate(`'BroadcastChannel' in window || 'locks' in navigator`)).toBe(false);
  return page;
}

test('no script has syntax that would need rewriting for Chrome 85 or Safari 15', async () => {
  // Chrome has parsed `?.` since 80. esbuild counts from 91, for a fault in rare spread calls.
  const old = { target: ['chrome85', 'safari15'], supported: { 'optional-chain': true } };
  const sources = [
    ...scripts.map((path) => [path, built(path)]),
    ['file check', FILE_CHECK_SCRIPT],
  ];
  const linesOf = async (source: string, options = {}) =>
    (await transform(source, options)).code.replace(/[()]/g, '').split('\n');
  for (const [name, source] of sources) {
    const rewritten = new Set(await linesOf(source, old));
    expect(
      (await linesOf(source)).find((line) => !rewritten.has(line)),
      name,
    ).toBeUndefined();
  }
  expect(await linesOf('class A { static { a() } }', old)).not.toContain('  static {');
});

test('every newer method that a script calls has been filled in', async () => {
  const page = await openOldPhone(server);
  await page.getByLabel('Mobile number').waitFor();
  const code = scripts.map(built).join();
  const called = Object.entries(NEWER_METHODS)
    .flatMap(([owner, names]) => names.map((name) => `${owner}.${name}`))
    .filter((method) => code.includes(`${method.replace(/.*\.prototype/, '')}(`));
  expect(called).toContain('Array.prototype.at');
  for (const method of called)
    expect(await page.evaluate(`typeof ${method}`), method).toBe('function');
});

test('cards are scanned with no WebAssembly, and the worker sends the marks', async () => {
  const hub = await seedHub(server);
  const front = await startFront(server);
  // Only Chrome wakes a worker, and it has these two.
  front.files['/sw.js'] = removalScript(['locks', 'BroadcastChannel']) + built('sw.js');
  front.policy = (policy) => policy.replace("'wasm-unsafe-eval'", '');
  const profileDir = newProfile();
  const args = await cameraShowingCards(hub, profileDir);
  const permissions = ['camera', 'background-sync'];
  const page = await openOldPhone(front, { as: hub.trainer, profileDir, args, permissions });
  await readyForOffline(page);
  await page.getByTestId('session-row').tap();
  front.apiUp = false;
  await button(page, 'Scan ID cards').tap();
  await shown(page, '3 of 3 here').waitFor({ timeout: 60_000 });
  await button(page, 'Done').tap();
  await expectBadge(page, '3 marks');
  expect(uncaughtErrors.get(page)).toEqual([]);

  const context = page.context();
  await context.newPage();
  await page.close();
  front.apiUp = true;
  await fireSync(context, front.url);
  await expectStored(hub, Object.fromEntries(hub.students.map(({ id }) => [id, 'present'])));
});

test('a project is saved after pickers that closed in silence, and its photo has a height', async () => {
  const { trainer, student } = await seedHub(server);
  const page = await openOldPhone(server, { as: trainer, path: `/portfolio/${student.id}` });
  await button(page, 'Add a project').click();
  await page.getByLabel('Title').fill('Kite');
  const photo = { name: 'kite.jpg', mimeType: 'image/jpeg', buffer: await makePhoto() };
  await chooseFiles(page, 'Add photos', photo);
  await shown(page, 'Photos (1 of 10)').waitFor();
  for (const picker of ['Add photos', 'Choose a PDF'])
    await Promise.all([page.waitForEvent('filechooser'), button(page, picker).click()]);
  await button(page, 'Save').click();

  await page.getByTestId('project').click({ timeout: 120_000 });
  const { width, height } = (await button(page, /^Photo 1 of 1/).boundingBox())!;
  expect(height / width).toBeGreaterThan(0.7);
  await screenshot(page, 'old-project');
  expect(uncaughtErrors.get(page)).toEqual([]);
});

test('a parent signs in and opens a certificate, whose page knows the file', async () => {
  const hub = await seedHub(server);
  const { id, verifyCode } = await issuedCertificate(server, hub);
  const page = await openOldPhone(server);
  await signIn(page, server, hub.parent.user.phone);
  await page.getByTestId('branch-hero').waitFor();
  await screenshot(page, 'old-home');
  await page.goto(`/certificate/${id}`);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Open').click(),
  ]);
  await page.goto(`/verify/${verifyCode}`);
  await page.locator('#file').setInputFiles(await download.path());
  await page.locator('#same').waitFor();
  expect(uncaughtErrors.get(page)).toEqual([]);
});

test('only a browser that is older still is told so, in three languages', async () => {
  const front = await startFront(server);
  front.files['/'] = built('index.html');
  const page = await openPhone(front, { ...SMALL_PHONE, path: null });
  await page.route('**/*.js', (route) => route.abort());
  await page.goto('/');
  const messages = page.getByText('Chrome 85').filter({ visible: true });
  expect(await messages.count()).toBe(0);

  front.files['/'] = built('index.html').replace(/content-visibility|aspect-ratio/g, 'unknown');
  await page.reload();
  expect(await messages.allInnerTexts()).toEqual(
    [/too old/, /\p{sc=Sinhala}/u, /\p{sc=Tamil}/u].map((words) => expect.stringMatching(words)),
  );
});
