import { randomUUID } from 'node:crypto';

import { LANGUAGES } from '@makerspace/domain/people';
import { DAY_MS } from '@makerspace/domain/time';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { markItem, seedHub, sendItems, type TestHub } from '../apps/server/test/support/hub';
import { startServer, type TestServer } from '../apps/server/test/support/server';
import { button, screenshot, shown } from './support/actions';
import { expectSoundScreen } from './support/checks';
import { writeRecords } from './support/device';
import { openPhone, type PhoneOptions } from './support/phone';
import { expectBadge, expectMark, markButton, queueBadge, tapMark } from './support/register';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const openRegister = (hub: TestHub, session = hub.session, options: PhoneOptions = {}) =>
  openPhone(server, { as: hub.trainer, path: `/session/${session.id}`, ...options });

async function stored(hub: TestHub, session = hub.session) {
  const { entries } = (await hub.trainer.ok('GET', `/sessions/${session.id}/register`)).session;
  return Object.fromEntries(Object.keys(entries).map((key) => [key, entries[key].value]));
}

test('twenty children with two absent take four taps', async () => {
  const hub = await seedHub(server, { studentCount: 20 });
  const page = await openRegister(hub);
  const absent = [hub.students[3], hub.students[17]];
  await button(page, 'Mark all present').tap();
  for (const student of absent) await tapMark(page, student, 'Absent');
  await button(page, 'Save').tap();
  const expected = hub.students.map((it) => [it.id, absent.includes(it) ? 'absent' : 'present']);
  await expect.poll(() => stored(hub), { timeout: 30_000 }).toEqual(Object.fromEntries(expected));
});

test('search, clearing and notes work, and going back queues what was not saved', async () => {
  const hub = await seedHub(server);
  const [first, second] = hub.students;
  await sendItems(hub.coordinator, [markItem(hub.session, second, 'late')]);
  const page = await openPhone(server, { as: hub.trainer });
  await page.getByTestId('session-row').click();
  await markButton(page, second, 'Late').click();
  await page
    .getByLabel('Search by student ID')
    .fill(first.publicCode.replace('-', ' ').toLowerCase());
  expect(await page.getByTestId('roster-row').count()).toBe(1);
  await tapMark(page, first, 'Excused');
  await page.getByLabel('Homework').pressSequentially('ක්‍රමය <b> 1 ');
  expect(await page.getByLabel('Homework').inputValue()).toBe('ක්‍රමය <b> 1 ');
  await button(page, 'Back').click();
  await expect
    .poll(() => stored(hub), { timeout: 30_000 })
    .toEqual({ [first.id]: 'excused', [second.id]: null, homework: 'ක්‍රමය <b> 1' });
  await shown(page, '1 of 3 marked').waitFor();
});

test('marking a session before its day asks first, once', async () => {
  const hub = await seedHub(server);
  const page = await openRegister(hub, await hub.addSession(Date.now() + 2 * DAY_MS));
  await markButton(page, hub.student, 'Excused').click();
  await button(page, 'Cancel').click();
  await shown(page, '0 of 3 marked').waitFor();
  await markButton(page, hub.student, 'Excused').click();
  await button(page, 'Mark it now').click();
  await expectMark(page, hub.student, 'Excused');
  await tapMark(page, hub.students[1], 'Excused');
});

test.each([10, 45])('a register %i days old is locked, and a correction is held', async (age) => {
  const hub = await seedHub(server);
  const session = await hub.addSession(Date.now() - age * DAY_MS);
  const page = await openRegister(hub, session);
  await shown(page, 'This register is locked').waitFor();
  expect(await markButton(page, hub.student, 'Late').isDisabled()).toBe(true);
  await button(page, 'Ask for a correction').click();
  await tapMark(page, hub.student, 'Late');
  await button(page, 'Send correction').click();
  await shown(page, 'Sent for approval').waitFor();
  expect(await stored(hub, session)).toEqual({});

  await button(page, new RegExp(`${hub.student.publicCode}.*History`)).click();
  const entry = await page.getByTestId('history-entry').innerText();
  expect(entry).toMatch(/Late[^]*Awaiting approval[^]*By you[^]*Made[^]*Received[^]*7 days/);
});

test('a tap that cannot be stored is reported, and is not shown as made', async () => {
  const hub = await seedHub(server);
  const page = await openRegister(hub);
  await tapMark(page, hub.student, 'Late');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await markButton(page, hub.student, 'Absent').click();
  await shown(page, 'That was not recorded').waitFor();
  await expectMark(page, hub.student, 'Late');
  await button(page, 'Save').click();
  await expect.poll(() => stored(hub), { timeout: 30_000 }).toEqual({ [hub.student.id]: 'late' });
});

test('a phone whose clock is a year fast says so, and shows the true day', async () => {
  const hub = await seedHub(server);
  const page = await openPhone(server, { as: hub.trainer, path: null });
  await page.clock.setSystemTime(Date.now() + 365 * DAY_MS);
  await page.goto('/');
  await shown(page, "This device's clock is wrong").waitFor();
  await page.getByTestId('session-row').click();
  await tapMark(page, hub.student, 'Present');
});

/** A trainer with one mark of each fate: lost, held, refused and waiting. */
async function troubledPhone(options: PhoneOptions = {}) {
  const hub = await seedHub(server);
  const [first, second] = hub.students;
  const old = await hub.addSession(Date.now() - 10 * DAY_MS);
  await hub.addSession(Date.now() - 2 * DAY_MS);
  await sendItems(hub.coordinator, [markItem(hub.session, first, 'absent')]);
  const now = { clientMarkedAt: new Date().toISOString() };
  const items = [
    markItem(hub.session, first, 'present', { fill: true }),
    markItem(old, second, 'late', now),
    markItem({ ...hub.session, id: randomUUID() }, second, 'excused'),
  ];
  const page = await openPhone(server, { as: hub.trainer, path: null, ...options });
  await writeRecords(page, [
    ...items.map((item) => [`queue/${hub.trainer.id}/item/${item.id}`, JSON.stringify(item)]),
    [`queue/${hub.trainer.id}/item/${randomUUID()}`, '{"id":'],
  ]);
  await page.goto('/');
  return { hub, page };
}

test('the sync screen explains what did not apply, and discards only after a warning', async () => {
  const { page } = await troubledPhone();
  await expectBadge(page, '2 to review');
  await queueBadge(page).click();
  expect(await page.getByTestId('sync-superseded').innerText()).toMatch(/Present[^]*Now: Absent/);
  expect(await page.getByTestId('sync-held').innerText()).toContain('more than 7 days');
  const refused = page.getByTestId('sync-attention');
  expect(await refused.innerText()).toContain('no such session');

  await refused.getByRole('button', { name: 'Discard' }).click();
  await shown(page, 'It will be lost for good').waitFor();
  await button(page, 'Cancel').click();
  await shown(page, '1 mark to sync').waitFor();
  await refused.getByRole('button', { name: 'Discard' }).click();
  await button(page, 'Discard').last().click();
  await refused.waitFor({ state: 'detached' });
  await page.getByTestId('sync-held').getByRole('button', { name: 'Got it' }).click();
  await page.getByTestId('sync-held').waitFor({ state: 'detached' });
  await page.reload();
  await shown(page, '1 stored entry cannot be read').waitFor();
  expect(await page.getByTestId(/^sync-/).count()).toBe(1);
});

test.each(LANGUAGES.flatMap((language) => [1, 2].map((scale) => [language, scale] as const)))(
  'the register, its history and the sync screen are sound in %s at text size %i',
  async (language, textScale) => {
    const { page } = await troubledPhone({ language, textScale, width: 320 });
    const check = async (name: string) => {
      await screenshot(page, `${name}-${language}-${textScale}`, { whole: name === 'sync' });
      await expectSoundScreen(page);
    };
    await page.getByTestId('session-row').first().waitFor();
    await check('today');
    await page.getByTestId('session-row').first().click();
    const unmarked = page
      .getByRole('radiogroup')
      .filter({ hasNot: page.getByRole('radio', { checked: true }) });
    await unmarked.first().getByRole('radio').first().click();
    await expect.poll(() => unmarked.count()).toBe(1);
    await check('register');
    const absentee = page
      .getByTestId('roster-row')
      .filter({ has: page.locator('[role=radio][aria-checked=true]:nth-child(3)') });
    await absentee.getByRole('button').click();
    await page.getByTestId('history-entry').first().waitFor();
    await check('history');
    await page.goto('/sync');
    await page.getByTestId('sync-held').waitFor();
    await check('sync');
  },
);
