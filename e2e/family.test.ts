import { MARKS } from '@makerspace/domain/attendance/marks';
import type { Page } from 'playwright-core';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { seedFamily, type TestFamily } from '../apps/server/test/support/family';
import { markItem, noteItem, sendItems } from '../apps/server/test/support/hub';
import { startServer, type TestServer } from '../apps/server/test/support/server';
import { button, screenshot, shown, tab } from './support/actions';
import { expectSoundScreen } from './support/checks';
import { storedText } from './support/device';
import { openPhone } from './support/phone';

let server: TestServer;
let family: TestFamily;

beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => void (family = await seedFamily(server)));

const stars = (page: Page, count: number) => page.getByRole('radio', { name: `${count} of 5` });
const fillsOf = (page: Page, day: string) =>
  page
    .getByTestId(`day-${day}`)
    .getByTestId('day-fill')
    .evaluateAll((fills) => fills.map((fill) => getComputedStyle(fill).backgroundColor));

test('acceptance check 2: a rating of 4 stars and a note shows at the top of the card', async () => {
  await family.marked(-3, 'late');
  await family.marked(-1, 'present');
  const page = await openPhone(server, { as: family.mother });
  const top = page.getByTestId('attended-session').first();
  await top.click();
  await page.getByLabel('Note (optional)').fill('She loved the motors');
  await button(page, 'Save').click();
  await shown(page, 'Choose 1 to 5 stars.').waitFor();
  await stars(page, 4).click();
  await expectSoundScreen(page);

  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await shown(page, 'The server could not be reached').waitFor();
  await page.context().setOffline(false);
  await shown(page, 'You are offline').waitFor({ state: 'hidden' });
  await button(page, 'Save').click();

  await top.getByLabel('4 of 5 stars').waitFor();
  expect(await top.innerText()).toContain('She loved the motors');
  const { attended } = (await family.mother.ok('GET', '/family')).items[0];
  expect(attended.map(({ feedback }) => feedback?.stars)).toEqual([4, undefined]);
});

test('a rating shows, and reopens whole, before any refresh has answered', async () => {
  for (let day = -7; day < 0; day++) await family.marked(day, 'present');
  const page = await openPhone(server, { as: family.mother });
  await button(page, 'Show more (2)').click();
  await page.route(/\/api\/(cache|family|students)/, () => {});

  const sessions = page.getByTestId('attended-session');
  for (const session of [sessions.first(), sessions.nth(6)]) {
    await session.click();
    await stars(page, 4).click();
    await page.getByLabel('Note (optional)').fill('She loved the motors');
    await button(page, 'Save').click();
    await session.getByLabel('4 of 5 stars').click();
    expect(await page.getByLabel('Note (optional)').inputValue()).toBe('She loved the motors');
    await button(page, 'Close').click();
  }
});

test("opening Home once keeps every child's calendar, summary and homework for offline", async () => {
  const course = await family.addCourse({ title: 'Pottery', startDate: family.day(-200) });
  const guardianPhones = [family.mother.phone];
  const sibling = await family.addStudent({ guardianPhones, courseId: course.id });
  await family.sessionOn(-150, '10:00', { courseId: course.id });
  const taught = await family.sessionOn(-1, '10:00', { courseId: course.id });
  await sendItems(family.trainer, [
    markItem(taught, sibling, 'late'),
    noteItem(taught, 'homework', 'Bring clay'),
  ]);
  const page = await openPhone(server, { as: family.mother, width: 360 });
  await expect.poll(() => storedText(page), { timeout: 30_000 }).toContain('Bring clay');

  await page.route('**/api/**', (route) => route.abort());
  await page.goto(`/attendance?child=${sibling.id}&day=${family.day(-1)}`);
  await page.getByTestId('day-detail').getByText('Late').waitFor();
  await page.getByTestId('term').getByText('Late 1').waitFor();
  await tab(page, 'Work').click();
  await shown(page, 'Bring clay').waitFor();

  await page.goto(`/attendance?child=${sibling.id}&day=${family.day(-150)}`);
  await shown(page, 'Not on this device yet').waitFor();
  await screenshot(page, 'calendar-month-not-stored', { whole: true });
  await page.unroute('**/api/**');
  await page.getByTestId('day-detail').getByText('Pottery').waitFor();
});

test('acceptance check 3: a session marked absent is not in the feedback card', async () => {
  await family.marked(-1, 'absent');
  const page = await openPhone(server, { as: family.mother });
  await shown(page, 'No feedback yet').waitFor();

  await family.marked(-2, 'present');
  await page.getByTestId('attended-session').waitFor();
  expect(await page.getByTestId('attended-session').count()).toBe(1);
  expect(await page.getByTestId('leaf').count()).toBe(1);
});

test('acceptance check 4: the course prompt goes once answered, and the answer can be edited', async () => {
  await family.courseEnding(-1);
  const page = await openPhone(server, { as: family.mother });
  await page.getByTestId('course-prompt').click();
  await stars(page, 5).click();
  await page.getByLabel('Your thoughts (optional)').fill('Well run');
  await button(page, 'Submit').click();
  await page.getByTestId('course-prompt').waitFor({ state: 'detached' });

  await page.getByTestId('course-feedback').click();
  expect(await page.getByLabel('Your thoughts (optional)').inputValue()).toBe('Well run');
  await stars(page, 3).click();
  await button(page, 'Save').click();
  await page.getByTestId('course-feedback').getByLabel('3 of 5 stars').waitFor();
});

test('acceptance check 5: one guardian accepts, and the other sees it answered', async () => {
  await family.invited();
  const hers = await openPhone(server, { as: family.mother });
  const his = await openPhone(server, { as: family.father });
  await button(his, 'Accept').waitFor();

  await button(hers, 'Accept').click();
  await shown(hers, 'Accepted').waitFor();
  await shown(his, 'Answered by another guardian').waitFor();
  expect(await his.getByTestId('invitation').innerText()).toContain('Accepted');
  expect(await button(his, 'Decline').count()).toBe(0);
});

test('offline, an invitation says "Connect to respond"', async () => {
  await family.invited();
  const page = await openPhone(server, { as: family.mother });
  await button(page, 'Accept').waitFor();
  await page.context().setOffline(true);
  await shown(page, 'Connect to respond').waitFor();
  expect(await button(page, 'Accept').isDisabled()).toBe(true);
});

test('acceptance check 7: each of the four marks has its own colour and symbol', async () => {
  // Five past days that share a month, whatever today is.
  const first = Number(family.day(0).slice(8)) > 5 ? -5 : -12;
  for (const [index, mark] of MARKS.entries()) await family.marked(first + index, mark);
  const double = family.day(first + 4);
  await family.marked(first + 4, 'present');
  const afternoon = await family.sessionOn(first + 4, '15:00');
  const page = await openPhone(server, { as: family.mother, path: `/attendance?day=${double}` });
  await page.getByTestId('day-detail').getByText('Not marked').waitFor();

  const days = MARKS.map((_, index) => family.day(first + index));
  const fills = (await Promise.all(days.map((day) => fillsOf(page, day)))).flat();
  const texts = await Promise.all(days.map((day) => page.getByTestId(`day-${day}`).innerText()));
  expect(new Set(fills).size).toBe(4);
  expect(new Set(texts.map((text) => text.trim().at(-1))).size).toBe(4);

  await sendItems(family.trainer, [markItem(afternoon, family.child, 'absent')]);
  await page.getByTestId('day-detail').getByText('Absent').waitFor();
  expect(await fillsOf(page, double)).toEqual([fills[0], fills[2]]);
  await page.getByTestId('term').getByText('60%').waitFor();
  await page.getByTestId(`day-${days[1]}`).click();
  await page.getByTestId('day-detail').getByText('Late').waitFor();
});

test('a link chooses the child and the day, and the choice holds on every tab', async () => {
  const course = await family.addCourse({ title: 'Pottery' });
  const guardianPhones = [family.mother.phone];
  const sibling = await family.addStudent({ guardianPhones, courseId: course.id });
  const taught = await family.sessionOn(-1, '10:00', { courseId: course.id });
  await sendItems(family.trainer, [noteItem(taught, 'homework', 'Bring clay')]);
  const { id } = await family.sessionOn(40, '10:00', { courseId: course.id });
  await family.coordinator.ok('PATCH', `/sessions/${id}`, { status: 'cancelled' });

  const path = `/attendance?child=${sibling.id}&day=${family.day(40)}`;
  const page = await openPhone(server, { as: family.mother, path });
  await page.getByTestId('day-detail').getByText('Cancelled').waitFor();
  await tab(page, 'Work').click();
  await shown(page, 'Bring clay').waitFor();
  await page.getByRole('radio', { name: family.child.publicCode }).click();
  await shown(page, 'No classwork yet').waitFor();
  await tab(page, 'Attendance').click();
  await page.getByTestId(`day-${family.day(0)}`).click();
  await page.getByTestId('day-detail').getByText('Robotics').waitFor();
});

test('a coordinator invites a student and sees the answer arrive', async () => {
  const { id } = await family.sessionOn(2, '10:00', { isSpecial: true });
  const page = await openPhone(server, { as: family.coordinator, path: `/invite/${id}` });
  await button(page, 'Choose students').click();
  await page.getByRole('checkbox', { name: family.child.publicCode }).click();
  await button(page, 'Send invitations').click();
  await page.getByTestId('answer').getByText('Waiting').waitFor();

  const [invitation] = (await family.father.ok('GET', '/family')).items[0].invitations;
  await family.father.ok('POST', `/invitations/${invitation.id}/response`, { status: 'declined' });
  await page.getByTestId('answer').getByText('Declined').waitFor();
});

test('a coordinator narrows feedback to a session, and a trainer is told why there is none', async () => {
  for (const [offset, given] of [5, 2].entries()) {
    const { id } = await family.marked(-1 - offset, 'present');
    const rating = { studentId: family.child.id, stars: given, note: `Worth ${given}` };
    await family.mother.ok('PUT', `/sessions/${id}/feedback`, rating);
  }
  const page = await openPhone(server, { as: family.coordinator, path: '/feedback' });
  await page.getByTestId('ratings').getByText('3.5').waitFor();
  await button(page, 'Course: All courses').click();
  await page.getByRole('radio', { name: 'Robotics' }).click();
  await button(page, 'Session: All sessions').click();
  await page.getByRole('radio', { name: /2\.0/ }).click();
  await page.getByTestId('ratings').getByText('2.0').waitFor();
  await shown(page, 'Worth 2').waitFor();
  expect(await page.getByTestId('note').count()).toBe(1);

  const trainers = await openPhone(server, { as: family.trainer, path: '/feedback' });
  await shown(trainers, 'Feedback is for coordinators at this hub').waitFor();
});
