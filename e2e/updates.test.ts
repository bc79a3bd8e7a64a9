import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';

import { markItem, seedHub } from '../apps/server/test/support/hub';
import { serverForFile } from '../apps/server/test/support/use-server';
import { button, shown } from './support/actions';
import { expectSoundScreen } from './support/checks';
import { readyForOffline, storedText, writeRecords } from './support/device';
import { built, startFront } from './support/front';
import { newProfile, openPhone } from './support/phone';
import { expectBadge, expectStored, tapMark, tile } from './support/register';

const server = await serverForFile();

const NEXT_VERSION = {
  '/sw.js': built('sw.js').replace(/(?<=url:"index.html",revision:")\w+/, 'next'),
  '/index.html': built('index.html').replace('<body', '<body data-version="next"'),
};
const versionOf = (page: Page) => page.getAttribute('body', 'data-version');
const runsNextVersion = (page: Page) => page.locator('body[data-version=next]').waitFor();

/** A register with one mark saved, which cannot be sent, and a new version on the server. */
async function openBeforeUpgrade(files = {}) {
  const hub = await seedHub(server);
  const front = Object.assign(await startFront(server), { files });
  const profileDir = newProfile();
  const page = await openPhone(front, { as: hub.trainer, profileDir });
  await page.getByTestId('session-row').click();
  await tile(page, hub.student).waitFor();
  await readyForOffline(page);
  front.apiUp = false;
  await tapMark(page, hub.student, 'Late');
  await button(page, 'Save').click();
  await expectBadge(page, '1 mark');
  front.files = NEXT_VERSION;
  return { hub, front, profileDir, page };
}

const fetchUpdate = (page: Page, until: ServiceWorkerState) =>
  page.evaluate(async (state) => {
    const registration = await (await navigator.serviceWorker.ready).update();
    const worker = registration.installing ?? registration.waiting ?? registration.active;
    while (worker.state !== state) await new Promise((resolve) => setTimeout(resolve, 50));
  }, until);

test('an update is offered outside the register, and keeps the queue and other tabs', async () => {
  const { hub, front, page } = await openBeforeUpgrade();
  await fetchUpdate(page, 'installed');
  expect(await button(page, 'Update').count()).toBe(0);
  const other = await page.context().newPage();
  await other.goto('/');
  await shown(other, 'A new version is ready').waitFor();

  await page.bringToFront();
  await tapMark(page, hub.students[1], 'Absent');
  await button(page, 'Back').click();
  await button(page, 'Update').waitFor();
  await expectSoundScreen(page);
  await button(page, 'Update').click();
  await runsNextVersion(page);
  await expectBadge(page, '2 marks');
  expect(await button(page, 'Update').count()).toBe(0);

  expect(await versionOf(other)).toBeNull();
  await button(other, 'Update').click();
  await runsNextVersion(other);
  front.apiUp = true;
  await expectStored(hub, { [hub.student.id]: 'late', [hub.students[1].id]: 'absent' });
});

test('an update that is not accepted comes when the app is next started', async () => {
  const { front, page, profileDir } = await openBeforeUpgrade();
  await fetchUpdate(page, 'installed');
  expect(await versionOf(page)).toBeNull();
  await page.context().close();
  const restarted = await openPhone(front, { profileDir });
  await runsNextVersion(restarted);
  await expectBadge(restarted, '1 mark');
});

test('after 1.0.0, whose pages make no offer, a reload brings the new version', async () => {
  const [workboxAlone] = built('sw.js').split(';const SERVER_PATHS');
  const { page } = await openBeforeUpgrade({ '/sw.js': workboxAlone });
  await fetchUpdate(page, 'activated');
  expect(await versionOf(page)).toBeNull();
  await page.reload();
  await runsNextVersion(page);
  await expectBadge(page, '1 mark');
});

test('nothing is queued where a tab of 1.0.0 would look, and what that tab queues is sent', async () => {
  const hub = await seedHub(server);
  const front = await startFront(server);
  const page = await openPhone(front, { as: hub.trainer, path: `/session/${hub.session.id}` });
  const [first, second] = hub.students;
  const seenByOldTab = async () => (await storedText(page)).match(/^queue\/.*/gm);
  await tile(page, first).waitFor();
  front.apiUp = false;
  await tapMark(page, first, 'Late');
  expect(await seenByOldTab()).toBeNull();

  const item = markItem(hub.session, second, 'absent');
  const record = [`queue/${hub.trainer.id}/item/${item.id}`, JSON.stringify(item)];
  await writeRecords(await page.context().newPage(), [record]);
  front.apiUp = true;
  await page.reload();
  await expectStored(hub, { [first.id]: 'late', [second.id]: 'absent' });
  await expectBadge(page, 'All synced');
  expect(await seenByOldTab()).toBeNull();
});
