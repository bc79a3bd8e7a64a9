import { weekdayNames } from '@makerspace/domain/format-date';
import { formatPhone } from '@makerspace/domain/phone';
import { addDays, dayOf, weekdayOf } from '@makerspace/domain/time';
import type { Page } from 'playwright-core';
import { readSheet } from 'read-excel-file/node';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { createHub } from '../apps/server/src/features/hubs/queries';
import { fixture } from '../apps/server/test/roster/files';
import { newPhone, seedHub } from '../apps/server/test/support/hub';
import { startServer, type TestServer } from '../apps/server/test/support/server';
import { button, shown, signIn, tab } from './support/actions';
import { openLink } from './support/background';
import { importRoster, pickDay } from './support/coordinator';
import { readyForOffline } from './support/device';
import { newProfile, openPhone } from './support/phone';
import { expectBadge, expectMark, tapMark, tiles } from './support/register';

const MARKS = ['Late', 'Absent', 'Present'];

let server: TestServer;
beforeEach(async () => void (server = await startServer()));
afterEach(() => server.stop());

const today = () => dayOf(server.clock.now());

async function takeRegisterOffline(page: Page, students: { publicCode: string }[]) {
  await page.context().setOffline(true);
  for (const [index, mark] of MARKS.entries()) await tapMark(page, students[index], mark);
  await button(page, 'Save').click();
  await expectBadge(page, '3 marks');
}

function expectCalendarMark(page: Page, mark: string) {
  const label = () => page.getByTestId(`day-${today()}`).getAttribute('aria-label');
  return expect.poll(label, { timeout: 30_000 }).toContain(mark);
}

test('acceptance check 1: marks made offline sync, and appear in an open parent calendar', async () => {
  const hub = await seedHub(server);
  const parent = await openPhone(server, { as: hub.parent, path: '/attendance' });
  const trainer = await openPhone(server, { as: hub.trainer });
  await trainer.getByTestId('session-row').click();
  await tiles(trainer).first().waitFor();
  await takeRegisterOffline(trainer, hub.students);
  await button(trainer, 'Back').click();
  await expectBadge(trainer, '3 marks');
  expect(await parent.getByTestId(`day-${today()}`).getAttribute('aria-label')).not.toContain(
    'Late',
  );

  await trainer.context().setOffline(false);
  await expectBadge(trainer, 'All synced');
  await expectCalendarMark(parent, 'Late');
});

/** As the coordinator: imports the roster, and adds a trainer and a course that meets today. */
async function setUpHub(coordinatorPhone: string, trainerPhone: string) {
  const page = await openPhone(server);
  await signIn(page, server, coordinatorPhone);
  await tab(page, 'Hub').click();
  await page.getByTestId('menu-roster').click();
  const sheet = await importRoster(page, 'roster.csv', fixture('excel-semicolons.csv'));
  await button(page, 'Done').click();

  await page.getByTestId('menu-staff').click();
  await button(page, 'Add staff').click();
  await page.getByLabel('Mobile number').fill(trainerPhone);
  await button(page, 'Add').click();
  await shown(page, formatPhone(trainerPhone)).waitFor();
  await button(page, 'Back').click();

  await page.getByTestId('menu-courses').click();
  await button(page, 'Add a course').click();
  await page.getByLabel('Title').fill('Kite making');
  await pickDay(page, 'Last day', addDays(today(), 27));
  await page.getByRole('checkbox', { name: weekdayNames('en')[weekdayOf(today())] }).click();
  await page.getByRole('radio', { name: formatPhone(trainerPhone) }).click();
  await page.getByRole('checkbox', { name: 'Select all 5' }).click();
  await button(page, 'Save').click();
  await shown(page, '4 sessions').waitFor();

  const codes = (await readSheet(sheet)).flat().filter((cell) => /^DS-/.test(String(cell)));
  return codes.map((code) => ({ publicCode: String(code) }));
}

test('from an empty database: a register is taken offline, survives a restart and reaches the parent', async () => {
  const [coordinator, trainerPhone] = [newPhone(), newPhone()];
  await createHub(server.ctx, { name: 'Galle Makerspace', district: 'Galle', coordinator });
  const students = await setUpHub(coordinator, trainerPhone);
  expect(students).toHaveLength(5);

  const profileDir = newProfile();
  // The browser's offline mode does not bind the service worker, which would send the marks.
  const link = await openLink(server);
  const before = await openPhone(link, { profileDir });
  await signIn(before, server, trainerPhone);
  await before.getByTestId('session-row').waitFor();
  await readyForOffline(before);
  link.setUp(false);
  await before.getByTestId('session-row').click();
  await takeRegisterOffline(before, students);
  await before.context().close();

  const after = await openPhone(link, { profileDir, offline: true });
  await shown(after, 'Galle Makerspace').waitFor();
  await expectBadge(after, '3 marks');
  await after.getByTestId('session-row').click();
  await expectMark(after, students[1], 'Absent');
  link.setUp(true);
  await after.context().setOffline(false);
  await expectBadge(after, 'All synced');

  const parent = await openPhone(server);
  // A guardian's first sign-in asks for consent, once for each child.
  await parent.addLocatorHandler(button(parent, 'I agree'), (agree) => agree.click(), {
    noWaitAfter: true,
  });
  await signIn(parent, server, '+94770000101');
  await tab(parent, 'Attendance').click();
  await parent.getByRole('radio', { name: students[0].publicCode }).click();
  await expectCalendarMark(parent, 'Late');
});
