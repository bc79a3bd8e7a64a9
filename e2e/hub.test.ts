import { LANGUAGES } from '@makerspace/domain/people';
import { formatPhone } from '@makerspace/domain/phone';
import { addDays, DAY_MS, dayOf } from '@makerspace/domain/time';
import type { Page } from 'playwright-core';
import { readSheet } from 'read-excel-file/node';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { hub as en } from '../apps/mobile/src/locales/en/hub';
import { hub as si } from '../apps/mobile/src/locales/si/hub';
import { hub as ta } from '../apps/mobile/src/locales/ta/hub';
import { createHub } from '../apps/server/src/features/hubs/queries';
import { fixture } from '../apps/server/test/roster/files';
import { newPhone, seedHub, type TestHub } from '../apps/server/test/support/hub';
import { startServer, type TestServer } from '../apps/server/test/support/server';
import { button, screenshot, shown, tab } from './support/actions';
import { screenFaults } from './support/checks';
import { chooseFile, importRoster, pickDay } from './support/coordinator';
import { openPhone } from './support/phone';

let server: TestServer;
let world: TestHub;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => void (world = await seedHub(server)));

const open = (path: string, options = {}) =>
  openPhone(server, { as: world.coordinator, path, ...options });
const today = () => dayOf(server.clock.now());
const row = (page: Page, text: string) => page.getByRole('button').filter({ hasText: text });
const gone = (page: Page, text: string) => shown(page, text).waitFor({ state: 'detached' });
const students = async () => (await world.coordinator.ok('GET', '/students')).items;

test('a roster is previewed, imported into a course, and given back with IDs', async () => {
  const page = await open('/hub');
  await page.getByTestId('menu-roster').click();
  await chooseFile(page, 'Choose a file', 'photo.pdf', Buffer.from('%PDF-1.7\n'));
  await shown(page, 'This is not a roster').waitFor();
  await chooseFile(page, 'Choose a file', 'problems.csv', fixture('with-problems.csv'));
  await shown(page, 'Excel rounded the phone number').waitFor();
  await chooseFile(page, 'Another file', 'roster.csv', fixture('excel-semicolons.csv'));
  await page.getByRole('radio', { name: 'Robotics' }).click();
  await shown(page, 'New enrolments').waitFor();
  expect(await students()).toHaveLength(3);

  await button(page, 'Import').click();
  await shown(page, 'The roster is imported.').waitFor();
  const { enrollments } = await world.coordinator.ok('GET', `/courses/${world.course.id}`);
  expect(enrollments).toHaveLength(8);

  await button(page, 'Done').click();
  await button(page, 'Leave').click();
  await page.getByTestId('menu-roster').click();
  const sheet = await readSheet(await importRoster(page, 'again.csv', fixture('clean.csv')));
  expect(sheet[3]).toEqual(['ළමයා 3', '074 000 0103', null, expect.stringMatching(/^DS-/)]);
  await button(page, 'Done').click();
  await tab(page, 'Students').click();
  await shown(page, '8 students').waitFor();
  await page.getByLabel('Search by student ID').fill(`${sheet[3][3]}`.slice(3).toLowerCase());
  await shown(page, '1 student').waitFor();
});

test('a course is added with weekly sessions and students, then shortened', async () => {
  const page = await open('/courses');
  await button(page, 'Add a course').click();
  await page.getByLabel('Title').fill('Kite making');
  await button(page, 'Save').click();
  await shown(page, 'Choose at least one day.').waitFor();

  await pickDay(page, 'Last day', addDays(today(), 27));
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('radio', { name: 'You' }).click();
  await page.getByRole('checkbox', { name: 'Select all 3' }).click();
  await button(page, 'Save').click();
  await page.waitForURL(/courses\/[\w-]{36}/);
  await shown(page, '3 students').waitFor();
  await shown(page, '4 sessions').waitFor();

  await button(page, 'Edit course').click();
  await pickDay(page, 'Last day', addDays(today(), 13));
  await button(page, 'Save').click();
  await button(page, 'Cancel them').click();
  await button(page, 'Share the notice').waitFor();
  await button(page, 'Back').click();
  await shown(page, '2 sessions').waitFor();
  await button(page, 'Back').click();
  await row(page, 'Kite making').waitFor();
});

test('a student is added, linked, enrolled, withdrawn and unlinked', async () => {
  const [first, second] = [newPhone(), newPhone()];
  const page = await open('/students');
  await button(page, 'Add a student').click();
  await page.getByLabel("Guardian's mobile number").fill('011 200 0107');
  await button(page, 'Add').click();
  await shown(page, 'Enter a Sri Lankan mobile number').waitFor();
  await page.getByLabel("Guardian's mobile number").fill(first);
  await button(page, 'Add').click();
  const code = await page.getByTestId('student-code').innerText();

  await button(page, 'Link a guardian').click();
  await page.getByLabel("Guardian's mobile number").fill(second);
  await button(page, 'Link').click();
  await button(page, `Unlink ${formatPhone(first)}`).click();
  await page.getByRole('radio', { name: 'Wrong number' }).click();
  await button(page, 'Unlink').click();
  await gone(page, formatPhone(first));
  const childrenOf = async (phone) => (await (await server.signIn(phone)).get('/students')).body;
  expect((await childrenOf(first)).items).toEqual([]);
  const [child] = (await childrenOf(second)).items;
  expect(child.publicCode).toBe(code);

  await button(page, 'Enrol in a course').click();
  await page.getByRole('radio', { name: 'Robotics' }).click();
  await button(page, 'Enrol').click();
  await row(page, 'Robotics').click();
  await page.getByRole('switch', { name: /^Withdrawn/ }).click();
  await pickDay(page, 'Last day', addDays(today(), 3));
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await row(page, 'Withdrawn').waitFor();
  expect((await world.coordinator.ok('GET', `/students/${child.id}`)).enrollments).toMatchObject([
    { startDate: today(), endDate: addDays(today(), 3) },
  ]);
});

test('a removed trainer loses the screen that they have open', async () => {
  const upcoming = await world.addSession(server.clock.now() + DAY_MS);
  const trainerPage = await open(`/student/${world.student.id}`, { as: world.trainer });
  await shown(trainerPage, world.student.publicCode).waitFor();
  expect(await trainerPage.getByText('Guardians').count()).toBe(0);

  const page = await open('/staff');
  await row(page, formatPhone(world.trainer.phone)).click();
  await button(page, 'Remove as trainer').click();
  await button(page, 'Remove').click();
  await gone(page, formatPhone(world.trainer.phone));
  await gone(trainerPage, world.student.publicCode);
  const { trainerId } = await world.coordinator.ok('GET', `/sessions/${upcoming.id}`);
  expect(trainerId).toBe(world.coordinator.id);

  await row(page, 'You').click();
  await shown(page, 'A hub needs a coordinator').waitFor();
  expect(await button(page, 'Remove as coordinator').count()).toBe(0);
});

test('a save that fails offline keeps what was typed', async () => {
  const page = await open('/staff');
  await button(page, 'Add staff').click();
  await page.getByLabel('Mobile number').fill('074 123 4567');
  await page.context().setOffline(true);
  await button(page, 'Add').click();
  await shown(page, 'could not be reached').waitFor();
  await page.context().setOffline(false);
  await gone(page, 'You are offline');
  await button(page, 'Add').click();
  await row(page, '074 123 4567').waitFor();
});

test('a coordinator of two hubs works on the chosen one, after a reload too', async () => {
  const fields = { name: 'Mannar Makers', district: 'Mannar' };
  const other = await createHub(server.ctx, { ...fields, coordinator: world.coordinator.phone });
  const page = await open('/hub', { as: await server.signIn(world.coordinator.phone) });
  await page.getByRole('radio', { name: other.name }).click();
  await shown(page, 'Set up your hub').waitFor();
  await page.reload();
  await shown(page, 'Set up your hub').waitFor();
  await page.getByRole('switch', { name: /^Trainers see feedback/ }).click();
  const allowing = server.ctx.db
    .selectFrom('hubs')
    .select('id')
    .where('trainersSeeFeedback', '=', 1);
  await expect.poll(() => allowing.execute()).toEqual([{ id: other.id }]);
});

test('ID cards download as a PDF', async () => {
  const page = await open('/id-cards');
  const download = page.waitForEvent('download');
  await button(page, 'Save').click();
  expect((await download).suggestedFilename()).toBe('ID cards Kandy Makerspace.pdf');
});

test.each(LANGUAGES)(
  'sheets are sound in %s, with large text',
  async (language) => {
    const words = { en, ta, si }[language];
    await world.addSession(server.clock.now() + DAY_MS);
    await world.addStudent({ courseId: null });
    await world.addCourse({ title: 'Clay and wood' });
    const size = process.env.SCREENSHOTS === undefined ? { width: 320, textScale: 2 } : {};
    const page = await open('/hub', { language, ...size });
    const faults = {};
    async function check(name: string) {
      const found = await screenFaults(page);
      if (found.length > 0) faults[name] = found;
      await screenshot(page, `hub-${name}-${language}`, { whole: true });
    }
    await check('menu');

    const [course, student] = [`/courses/${world.course.id}`, `/student/${world.student.id}`];
    const sheets = {
      'add-staff': ['/staff', () => button(page, words.staff.add)],
      member: ['/staff', () => row(page, formatPhone(world.trainer.phone))],
      'add-student': ['/students', () => button(page, words.students.add)],
      link: [student, () => button(page, words.guardians.link)],
      join: [student, () => button(page, words.enrollment.add)],
      enrollment: [student, () => row(page, 'Robotics')],
      'edit-course': [course, () => button(page, words.courses.edit)],
      weekly: [course, () => button(page, words.weekly.add)],
      enrol: [course, () => button(page, words.enrollment.addStudents)],
    } as const;
    for (const [name, [path, opener]] of Object.entries(sheets)) {
      await page.goto(path);
      await opener().click();
      // Hovering waits until the sheet has stopped sliding.
      await page.getByTestId('sheet-handle').hover();
      await check(name);
    }

    expect(faults).toEqual({});
  },
  180_000,
);
