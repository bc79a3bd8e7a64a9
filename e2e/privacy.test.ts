import { readFileSync } from 'node:fs';

import { LANGUAGES } from '@makerspace/domain/people';
import { formatPhone } from '@makerspace/domain/phone';
import { DAY_MS } from '@makerspace/domain/time';
import { unzipSync } from 'fflate';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';

import { privacy as en } from '@/locales/en/privacy';
import { privacy as si } from '@/locales/si/privacy';
import { privacy as ta } from '@/locales/ta/privacy';

import { PUBLIC_URL } from '../apps/server/test/certificates/support';
import {
  fillRecord,
  rowsMentioning,
  statusOf,
  tracesOnDisk,
} from '../apps/server/test/privacy/support';
import { filesOnDisk } from '../apps/server/test/projects/support';
import { newPhone, seedHub } from '../apps/server/test/support/hub';
import { serverForFile } from '../apps/server/test/support/use-server';
import { button, screenshot, shown, signIn, tab } from './support/actions';
import { expectSoundScreen } from './support/checks';
import { importRoster } from './support/coordinator';
import { openPhone } from './support/phone';
import { tapMark, tile } from './support/register';

const server = await serverForFile({
  onDisk: true,
  env: {
    PUBLIC_URL,
    OPERATOR_NAME: 'Makers Lanka',
    OPERATOR_CONTACT: 'privacy@hub.example',
    RETENTION_MONTHS: '24',
  },
});

async function newFamily(childCount = 1) {
  const world = await seedHub(server, { studentCount: 1 });
  const guardianPhones = [newPhone()];
  const children = [];
  while (children.length < childCount) {
    children.push(await world.addStudent({ guardianPhones, consented: false }));
  }
  children.sort((a, b) => (a.publicCode < b.publicCode ? -1 : 1));
  return { ...world, children, parent: await server.signIn(guardianPhones[0]) };
}

const sheetAbout = (page: Page, { publicCode }) =>
  page.getByRole('dialog').filter({ hasText: publicCode });

test('a child goes from import to erasure, and leaves only an audit entry', async () => {
  const world = await seedHub(server, { studentCount: 1 });
  const phone = newPhone();
  const office = await openPhone(server, { as: world.coordinator, path: '/hub' });
  await button(office, /Import a roster/).click();
  const roster = `Name,Guardian phone,Course\nCHILDNAME,${phone},Robotics\n`;
  await importRoster(office, 'roster.csv', Buffer.from(roster));
  await button(office, 'Done').click();

  const parent = await server.signIn(phone);
  const [student] = (await parent.ok('GET', '/students')).items;
  const home = await openPhone(server);
  await signIn(home, server, phone);
  await sheetAbout(home, student).getByText('Robotics').waitFor();
  await button(home, 'I agree').click();
  await sheetAbout(home, student).waitFor({ state: 'detached' });
  expect((await parent.ok('GET', '/me/consents')).items[0].takingPart.consent).toBe('granted');

  const { second, certificate, project } = await fillRecord(server, {
    ...world,
    parent,
    student,
    students: [student],
  });
  const pages = [`/verify/${certificate.verifyCode}`, `/p/${project.publicSlug}`];
  for (const page of pages) expect(await statusOf(server, page)).toBe(200);

  const classroom = await openPhone(server, {
    as: world.trainer,
    path: `/session/${world.session.id}`,
  });
  await tile(classroom, student).waitFor();
  await classroom.context().setOffline(true);
  for (const child of [student, world.student]) await tapMark(classroom, child, 'Excused');
  await button(classroom, 'Save').click();

  await button(home, 'Profile').click();
  await button(home, 'My data and consent').click();
  const download = home.waitForEvent('download');
  await button(home, 'Download my data').click();
  const archive = unzipSync(readFileSync(await (await download).path()));
  expect(Object.keys(archive)).toContain(`${student.publicCode}/projects/1/project.pdf`);
  await button(home, 'Ask for erasure').click();
  await button(home, 'Send request').click();
  await shown(home, /^Due /).waitFor();

  await button(office, /Data requests/).click();
  await button(office, 'Erase child’s data').click();
  const confirmation = office.getByLabel(`Type ${student.publicCode} to confirm`);
  await confirmation.fill(world.student.publicCode);
  await button(office, 'Erase for good').click();
  await shown(office, 'That is not this child’s ID.').waitFor();
  await confirmation.fill(student.publicCode.toLowerCase());
  await button(office, 'Erase for good').click();
  await shown(office, 'No open requests').waitFor();
  await home.waitForURL('/sign-in');

  await classroom.context().setOffline(false);
  const marksOfClassmate = async () =>
    (await world.parent.ok('GET', `/students/${world.student.id}/attendance`)).items;
  await expect
    .poll(marksOfClassmate, { timeout: 60_000 })
    .toContainEqual(expect.objectContaining({ mark: 'excused' }));
  await shown(classroom, /needs? attention/i).waitFor();

  const words = ['CHILDNAME', phone, second.phone, certificate.verifyCode, project.publicSlug];
  words.push('FIRSTWORDS', 'SECONDWORDS', 'PROJECTWORDS');
  expect(await rowsMentioning(server, [student.id, student.publicCode, ...words])).toMatchObject([
    { table: 'auditLog', action: 'student_erased' },
  ]);
  expect(words.filter((word) => tracesOnDisk(server, word))).toEqual([]);
  expect(await filesOnDisk(server, student)).toEqual([]);
  for (const page of pages) expect(await statusOf(server, page)).toBe(404);

  await button(office, 'Back').click();
  await button(office, /Audit log/).click();
  await shown(office, 'Child’s data erased').waitFor();
});

test('the notice is readable before sign-in, with the operator, in each language', async () => {
  const page = await openPhone(server);
  await button(page, 'Privacy notice').click();
  await shown(page, 'privacy@hub.example').waitFor();
  await shown(page, 'erased 24 months after').waitFor();
  for (const [name, { notice }] of [
    ['தமிழ்', ta],
    ['සිංහල', si],
  ] as const) {
    await page.getByRole('radio', { name }).click();
    await shown(page, notice.rights.text).waitFor();
  }
});

test('a parent who refuses, puts it off or cannot reach the server is never trapped', async () => {
  const { parent, coordinator, children } = await newFamily(2);
  const page = await openPhone(server, { as: parent });
  await sheetAbout(page, children[0]).waitFor();
  await button(page, 'I do not agree').click();

  await sheetAbout(page, children[1]).waitFor();
  await page.route('**/consents/taking-part', (route) => route.abort());
  await button(page, 'I agree').click();
  await shown(page, 'The server could not be reached').waitFor();
  await button(page, 'Not now').click();
  await tab(page, 'Work').click();

  await page.reload();
  await sheetAbout(page, children[1]).waitFor();
  await page.context().setOffline(true);
  await tab(page, 'Home').click();

  const office = await openPhone(server, { as: coordinator, path: '/data-requests' });
  await shown(office, 'Consent refused').waitFor();
  await shown(office, children[0].publicCode).waitFor();
});

test('each question starts with its child in view, however far the last was scrolled', async () => {
  const { parent, children } = await newFamily(2);
  const page = await openPhone(server, { as: parent, width: 320, textScale: 2 });
  await button(page, 'I agree').click();
  const sheet = sheetAbout(page, children[1]);
  const id = await sheet.getByText(children[1].publicCode).boundingBox();
  const head = await sheet.getByTestId('sheet-handle').boundingBox();
  expect(id.y).toBeGreaterThanOrEqual(head.y + head.height);
});

test('the question waits while the parent has another sheet open', async () => {
  const { parent, children } = await newFamily();
  const page = await openPhone(server, { as: parent });
  await sheetAbout(page, children[0]).waitFor();
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await button(page, /avatar/).click();

  await page.context().setOffline(false);
  await shown(page, 'You are offline').waitFor({ state: 'hidden' });
  await page.waitForTimeout(1000);
  expect(await shown(page, 'I agree').count()).toBe(0);
  await button(page, 'Close').click();
  await button(page, 'I agree').waitFor();
});

test('consent given on paper can be withdrawn in the app', async () => {
  const { parent, trainer, children } = await newFamily();
  const classroom = await openPhone(server, { as: trainer, path: `/student/${children[0].id}` });
  await button(classroom, 'Record a paper form').click();
  await button(classroom, 'Save').click();
  await shown(classroom, /^Last recorded/).waitFor();
  expect(await button(classroom, 'Erase child’s data').count()).toBe(0);

  const page = await openPhone(server, { as: parent, path: '/my-data' });
  await page.getByRole('switch', { name: /Taking part/, checked: true }).click();
  await button(page, 'Withdraw').click();
  await shown(classroom, 'Refused or withdrawn').waitFor();
});

test('one request is taken back, and another is counted on Hub and answered', async () => {
  const { parent, coordinator } = await seedHub(server, { studentCount: 1 });
  const page = await openPhone(server, { as: parent, path: '/my-data' });
  await button(page, 'Ask for erasure').click();
  await button(page, 'Send request').click();
  await button(page, 'Take back').click();
  await shown(page, 'Taken back').waitFor();
  await button(page, 'Ask for a correction').click();
  await page.getByLabel('What is wrong?').fill('She was there on Monday');
  await button(page, 'Send request').click();

  const office = await openPhone(server, { as: coordinator, path: '/hub' });
  await office.getByTestId('menu-requests').getByText('1', { exact: true }).click();
  await button(office, 'Answer').click();
  await office.getByLabel('Message to the guardian').fill('Changed to present');
  await button(office, 'Send answer').click();
  await shown(office, 'No open requests').waitFor();
  await shown(page, 'Changed to present').waitFor();
});

test('an account closes, unless it is the last coordinator’s', async () => {
  const { parent, coordinator } = await seedHub(server, { studentCount: 1 });
  for (const [account, outcome] of [
    [coordinator, 'A hub needs a coordinator'],
    [parent, 'Your account is closed'],
  ] as const) {
    const page = await openPhone(server, { as: account, path: '/my-data' });
    await button(page, 'Close my account').click();
    await button(page, 'Close account').click();
    await shown(page, outcome).waitFor();
  }
  expect((await coordinator.get('/me')).status).toBe(200);
  expect((await parent.get('/me')).status).toBe(401);
});

test.each([
  ...LANGUAGES.map((language) => ({ language, width: 360, textScale: 1 })),
  { language: 'ta', width: 320, textScale: 2 } as const,
])('sheets and full lists are sound in $language at $width dp', async (device) => {
  const words = { en, ta, si }[device.language];
  const { parent, coordinator, children } = await newFamily();
  const requests = `/students/${children[0].id}/data-requests`;
  server.clock.advance(-40 * DAY_MS);
  await parent.ok('POST', requests, { kind: 'correction', note: 'She was there on Monday' });
  server.clock.advance(40 * DAY_MS);
  await parent.ok('POST', requests, { kind: 'erasure' });

  async function check(page: Page, name: string, tap?: string) {
    await page.setViewportSize({ width: device.width, height: 640 });
    if (tap) await button(page, tap).click();
    await expectSoundScreen(page);
    await screenshot(page, `${name}-${device.language}-${device.width}`, {
      whole: (await page.getByRole('dialog').count()) === 0,
    });
  }
  const page = await openPhone(server, { as: parent, ...device });
  await button(page, words.consent.agree).waitFor();
  await check(page, 'consent');
  await check(page, 'consent-notice', words.consent.read);
  await page.goto('/my-data');
  await check(page, 'my-data');
  await check(page, 'ask-erasure', words.ask.erasure.title);

  const office = await openPhone(server, { as: coordinator, path: '/hub', ...device });
  await check(office, 'hub');
  await office.getByTestId('menu-requests').click();
  await check(office, 'data-requests');
  await check(office, 'answer', words.requests.answer);
  await office.goto(`/student/${children[0].id}`);
  await check(office, 'student');
  await check(office, 'paper', words.paper.record);
  await office.reload();
  await check(office, 'erase', words.erase.open);
  await office.reload();
  await office.getByRole('button', { name: formatPhone(parent.phone) }).click();
  await office.getByRole('radio', { name: words.unlink.wrongNumber.label }).click();
  await check(office, 'unlink');
  await office.goto('/audit-log');
  await check(office, 'audit-log');
});
