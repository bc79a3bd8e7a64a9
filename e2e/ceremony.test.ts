import { readFile } from 'node:fs/promises';

import { dayOf, MINUTE_MS } from '@makerspace/domain/time';
import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { VERIFY_WORDS } from '../apps/server/src/features/certificates/page/words';
import {
  endedCourse,
  PUBLIC_URL,
  readPdf,
  SAMPLE_JOB,
  scanQrCode,
} from '../apps/server/test/certificates/support';
import { markItem, seedHub, sendItems, type TestHub } from '../apps/server/test/support/hub';
import { serverForFile } from '../apps/server/test/support/use-server';
import { button, screenshot, shown, tab } from './support/actions';
import { axeViolations } from './support/checks';
import { holdRequests } from './support/network';
import { openPhone } from './support/phone';

const server = await serverForFile({ env: { PUBLIC_URL, OPERATOR_NAME: 'Lanka Makers Trust' } });
let world: TestHub;
beforeEach(async () => void (world = await seedHub(server)));

const boxOf = (page, student) => page.getByRole('checkbox', { name: student.publicCode });
const openCourse = ({ id }) =>
  openPhone(server, { as: world.coordinator, path: `/issue-certificates/${id}` });

test("from issuing a course to its one PDF, each QR code's page, and a holder's proof", async () => {
  const fields = { title: 'Circuits', summary: SAMPLE_JOB.summary };
  const { students } = await endedCourse(server, world, ['PP', 'PL', 'PP', 'PP', 'AA'], fields);
  const page = await openPhone(server, { as: world.coordinator, path: '/hub' });
  await shown(page, 'Hub details').click();
  await page.getByLabel('Public contact').fill('081 222 3344');
  await button(page, 'Save').click();
  await button(page, /Hub details.*081 222 3344/).waitFor();
  await page.getByTestId('menu-certificates').click();
  await shown(page, 'Circuits').click();
  await button(page, 'Issue 4 certificates').click();
  await shown(page, '4 certificates issued.').waitFor();
  const [mistaken] = (
    await world.coordinator.ok('GET', `/certificates?studentId=${students[3].id}`)
  ).items;
  await world.coordinator.ok('POST', `/certificates/${mistaken.id}/revoke`, { reason: 'Mistake' });

  await page.goto('/today');
  await tab(page, 'Hub').click();
  await page.getByTestId('menu-certificates').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save').click(),
  ]);
  const pdf = await readFile(await download.path());
  const ids = students
    .slice(0, 3)
    .map(({ publicCode }) => publicCode)
    .sort();
  const list = await readPdf(pdf, 0, 3);
  expect([list.pages, list.text.match(/DS-\w+/g)]).toEqual([4, ids]);

  const principal = await openPhone(server, { path: null });
  const scan = async (id) => (await scanQrCode(pdf, ids.indexOf(id))).replace(PUBLIC_URL, '');
  for (const id of ids) {
    expect((await readPdf(pdf, 0, ids.indexOf(id))).text).toContain(id);
    await principal.goto(await scan(id));
    const text = await principal.locator('main').innerText();
    for (const fact of [
      'Valid certificate',
      id,
      fields.summary,
      'Hours taught\n4',
      'Lanka Makers Trust',
      '081 222 3344',
    ])
      expect(text).toContain(fact);
  }

  const parent = await openPhone(server, { as: world.parent, path: '/certificates' });
  await shown(parent, 'Circuits').click();
  await shown(parent, 'Prove it is ours').click();
  const readCode = () => shown(parent, /^\d{4} \d{4}$/).innerText();
  const code = await readCode();
  const plain = await openPhone(server, { path: null, javaScriptEnabled: false });
  async function enter(visitor, typed: string, answer: 'holderConfirmed' | 'holderRefused') {
    await visitor.goto(await scan(world.student.publicCode));
    await visitor.getByLabel(VERIFY_WORDS.en.holderCode).fill(typed);
    await visitor.keyboard.press('Enter');
    await shown(visitor, VERIFY_WORDS.en[answer]).waitFor();
    if (visitor === plain) return;
    expect(await axeViolations(visitor)).toEqual([]);
    await screenshot(visitor, answer);
  }
  await enter(principal, code, 'holderConfirmed');
  await enter(plain, code, 'holderConfirmed');
  await button(plain, 'தமிழ்').click();
  await shown(plain, VERIFY_WORDS.ta.holderConfirmed).waitFor();

  onTestFinished(() => server.clock.set(Date.now()));
  server.clock.advance(15 * MINUTE_MS);
  await parent.evaluate((ms) => {
    const { now } = Date;
    Date.now = () => now() + ms;
  }, 15 * MINUTE_MS);
  await enter(principal, code, 'holderRefused');
  await shown(parent, 'The code has expired.').waitFor();
  await button(parent, 'Get a new code').click();
  await enter(plain, await readCode(), 'holderConfirmed');
});

test('a late joiner and an unticked child are left out, and a lost reply leaves the true count', async () => {
  const { course, sessions, students } = await endedCourse(server, world, Array(21).fill('PPP'));
  const joiner = await world.addStudent({
    courseId: course.id,
    startDate: dayOf(sessions[2].startsAt),
  });
  await sendItems(world.trainer, [markItem(sessions[2], joiner, 'present')]);
  const page = await openCourse(course);
  expect(await boxOf(page, joiner).innerText()).toContain('only 1 of the course’s 3 sessions');
  await boxOf(page, students[0]).click();

  const nextIssue = await holdRequests(page, '**/api/courses/*/certificates');
  await button(page, 'Issue 20 certificates').click();
  const request = await nextIssue();
  await request.fetch();
  await request.abort();
  await shown(page, '20 certificates issued.').waitFor();

  await page.reload();
  await shown(page, 'Unticked when others were issued').waitFor();
  expect(await button(page, 'Issue certificates').isDisabled()).toBe(true);
  await button(page, 'Select all').click();
  await button(page, 'Issue 2 certificates').waitFor();
});

test("a stale screen does not undo a colleague's revocation", async () => {
  const { course, issue } = await endedCourse(server, world, ['P', 'P']);
  const [{ certificate }] = await issue();
  const page = await openCourse(course);
  await page.routeWebSocket('**/api/socket', () => undefined);
  await page.reload();
  await shown(page, 'Already issued (2)').waitFor();
  await world.coordinator.ok('POST', `/certificates/${certificate.id}/revoke`, { reason: 'Wrong' });

  await button(page, 'Issue certificates').click({ force: true });
  await shown(page, 'An earlier certificate was revoked').waitFor();
  expect(await boxOf(page, world.student).isChecked()).toBe(false);
  expect((await world.parent.ok('GET', '/certificates')).items).toMatchObject([
    { status: 'revoked' },
  ]);
});

test('a title is corrected on one certificate, and then on the rest of its course', async () => {
  const { course, issue } = await endedCourse(server, world, ['P', 'P', 'P'], {
    title: 'Circiuts',
  });
  const [own, other] = await issue();
  const parent = await openPhone(server, {
    as: world.parent,
    path: `/certificate/${own.certificate.id}`,
  });
  const page = await openPhone(server, {
    as: world.coordinator,
    path: `/certificate/${other.certificate.id}`,
  });
  await button(page, 'Correct and issue again').click();
  await page.getByLabel('Course title').fill('Circuits → 回路');
  await button(page, 'Replace 1 certificate').click();
  await shown(page, 'cannot print these characters: → 回 路').waitFor();
  await page.getByLabel('Course title').fill('Circuits');
  await button(page, 'Replace 1 certificate').click();
  await page.getByRole('heading', { name: 'Circuits' }).waitFor();

  await page.goto(`/courses/${course.id}`);
  await shown(page, '2 certificates print an old title').waitFor();
  await button(page, 'Correct and issue again').click();
  await button(page, 'Replace 2 certificates').click();
  await shown(page, '2 certificates replaced.').waitFor();
  await button(parent, 'Open the new one').waitFor();
  await screenshot(parent, 'certificate-replaced');
  await button(parent, 'Open the new one').click();
  await parent.getByRole('heading', { name: 'Circuits' }).waitFor();
});
