import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';

import { bundle } from '@/locales/en';

import { makePhoto } from '../apps/server/test/projects/files';
import { seedHub } from '../apps/server/test/support/hub';
import { serverForFile } from '../apps/server/test/support/use-server';
import { button, chooseFiles, shown } from './support/actions';
import { fireSync, openLink } from './support/background';
import { readyForOffline } from './support/device';
import { newProfile, openPhone } from './support/phone';
import { expectBadge, queueBadge, tapMark } from './support/register';

const server = await serverForFile();

const syncTags = (page: Page) =>
  page.evaluate(async () => (await navigator.serviceWorker.ready).sync.getTags());

test('marks, saved or not, and a project with its photo reach the server with no page open', async () => {
  const { trainer, coordinator, session, students } = await seedHub(server);
  const link = await openLink(server);
  const path = `/session/${session.id}`;
  const page = await openPhone(link, { as: trainer, path, profileDir: newProfile() });
  const context = page.context();
  await expectBadge(page, 'All synced');
  await readyForOffline(page);

  link.setUp(false);
  await page.goto(`/portfolio/${students[0].id}`);
  await button(page, 'Add a project').click();
  await page.getByLabel('Title').fill('Kite');
  const photo = { name: 'kite.jpg', mimeType: 'image/jpeg', buffer: await makePhoto() };
  await chooseFiles(page, 'Add photos', photo);
  await shown(page, 'Photos (1 of 10)').waitFor();
  await button(page, 'Save').click();
  await page.getByTestId('pending-project').waitFor();
  await page.goto(path);
  await tapMark(page, students[0], 'Late');
  await button(page, 'Save').click();
  await expectBadge(page, '1 mark');
  await tapMark(page, students[1], 'Absent');
  await expect.poll(() => syncTags(page), { timeout: 30_000 }).toEqual(['outbox']);
  const blank = await context.newPage();
  await page.close();
  const stored = async () => {
    const { items } = await coordinator.ok('GET', `/sessions/${session.id}/attendance/history`);
    return items.map(({ mark }) => mark).sort();
  };
  expect(await stored()).toEqual([]);

  link.setUp(true);
  await fireSync(context, link.url);
  await expect.poll(stored, { timeout: 30_000 }).toEqual(['absent', 'late']);
  const projects = async () =>
    (await coordinator.ok('GET', `/students/${students[0].id}/projects`)).items;
  await expect.poll(projects, { timeout: 60_000 }).toMatchObject([{ images: [expect.anything()] }]);
  expect(context.pages().map((each) => each.url())).toEqual(['about:blank']);

  await blank.goto(path);
  await expectBadge(blank, 'All synced');
  link.setUp(false);
  await tapMark(blank, students[2], 'Late');
  await queueBadge(blank).click();
  await shown(blank, /With the app closed that can take a while/).waitFor();
});

test('where nothing can wake the app it says so, and signing out warns and keeps count', async () => {
  const { trainer, students } = await seedHub(server);
  const page = await openPhone(server, { as: trainer });
  await page.getByTestId('session-row').click();
  await tapMark(page, students[0], 'Late');
  await page.context().setOffline(true);
  await queueBadge(page).click();
  await shown(page, /open the app when you have signal/).waitFor();

  await page.evaluate(() => history.go(-2));
  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await shown(page, /Signing in again needs signal/).waitFor();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByLabel('Mobile number').waitFor();
  await shown(page, /^1 entry has not been sent yet/).waitFor();
  expect(await shown(page, bundle.common.errors.unauthorized).count()).toBe(0);
});
