import { DAY_MS, dayOf } from '@makerspace/domain/time';
import readExcelFile from 'read-excel-file/node';
import { expect, test } from 'vitest';

import { markItem, noteItem, seedHub, sendItems } from '../apps/server/test/support/hub';
import { textingServerForFile } from '../apps/server/test/support/use-server';
import { button, screenshot, shown, tab } from './support/actions';
import { expectSoundScreen } from './support/checks';
import { openPhone } from './support/phone';

const { server } = await textingServerForFile();
const inDays = (days: number) => server.clock.now() + days * DAY_MS;
const eventually = (read: () => unknown) => expect.poll(read, { timeout: 15_000 });

test("a family sees when classes resume, apologises, and follows the other child's absence", async () => {
  const world = await seedHub(server, { studentCount: 1 });
  const { hub, coordinator, trainer, parent, session, student } = world;
  const sibling = await world.addStudent({ guardianPhones: [parent.phone] });
  await coordinator.ok('PATCH', `/hubs/${hub.id}`, { contact: 'Temple Road, 081 222 3344' });
  const missed = await world.addSession(inDays(-2));
  const ahead = [];
  while (ahead.length < 10) ahead.push(await world.addSession(inDays(ahead.length + 1)));
  const closed = { from: dayOf(session.startsAt), to: dayOf(ahead[8].startsAt), reason: 'Floods' };
  await coordinator.ok('POST', `/hubs/${hub.id}/closures`, closed);
  await sendItems(trainer, [noteItem(missed, 'homework', 'Sketch the circuit')]);

  const page = await openPhone(server, { as: parent, path: '/home' });
  await page.getByTestId('latest-homework').getByText('Sketch the circuit').waitFor();
  await button(page, /^Call 081.222.3344$/).waitFor();
  await button(page, 'Tell the hub: not coming').click();
  await button(page, 'Coming after all').waitFor();
  const register = await trainer.ok('GET', `/sessions/${ahead[9].id}/register`);
  expect(register.session.apologies).toEqual([student.id]);
  await expectSoundScreen(page);

  const day = ({ startsAt }) => page.getByTestId(`day-${dayOf(startsAt)}`);
  for (let times = 0; times < 2; times++) {
    await button(page, /Classes resume/).click();
    await day(ahead[9]).waitFor();
    await page.getByTestId('day-detail').getByText('Not coming').waitFor();
    await button(page, 'Previous month').click();
    await day(ahead[9]).waitFor({ state: 'detached' });
    await tab(page, 'Home').click();
  }

  await sendItems(trainer, [markItem(missed, sibling, 'absent')]);
  await page.getByRole('radio', { name: `${sibling.publicCode}, New` }).click();
  await button(page, /Unread notices/).click();
  await button(page, /Marked absent/).click();
  await day(missed).waitFor();
  await page.getByTestId('day-detail').getByText('Absent').waitFor();
  await page.goto('/home');
  await page.getByRole('radio', { name: sibling.publicCode, checked: true }).waitFor();
});

test('a coordinator follows up a missing child, records forms, and saves the report', async () => {
  const world = await seedHub(server, { studentCount: 1 });
  const { coordinator, trainer, parent, student, course } = world;
  for (const courseId of [course.id, course.id, null])
    await world.addStudent({ consented: false, courseId });
  for (const days of [-3, -2, -1])
    await sendItems(trainer, [markItem(await world.addSession(inDays(days)), student, 'absent')]);

  const page = await openPhone(server, { as: coordinator, path: '/hub' });
  await page.getByRole('switch', { name: 'Text families about absences' }).click();
  await eventually(
    async () => (await coordinator.ok('GET', '/offline')).hubs[0].details.hub.absenceTexts,
  ).toBe(true);
  await page.getByTestId('menu-report').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save as a spreadsheet').click(),
  ]);
  expect((await readExcelFile(await download.path()))[0].data).toContainEqual(['Sessions held', 3]);
  await button(page, 'Back').click();

  await tab(page, 'Students').click();
  const listed = () => page.getByRole('button', { name: /^DS-/ }).count();
  await button(page, 'Filter').click();
  await page.getByLabel("Guardian's mobile number").fill(parent.phone.slice(-5));
  await eventually(listed).toBe(1);
  await page.getByLabel("Guardian's mobile number").fill('');
  await page.getByRole('radio', { name: 'Robotics' }).click();
  await page.getByRole('radio', { name: 'No answer yet' }).click();
  await eventually(listed).toBe(2);
  await button(page, 'Paper consent').click();
  await page.getByRole('checkbox', { name: /all/ }).click();
  await button(page, 'Save').click();
  await shown(page, 'Forms recorded: 2').waitFor();
  await eventually(listed).toBe(0);

  await button(page, /1 child missed their last 3 sessions/).click();
  await button(page, /^Call 075/).waitFor();
  await expectSoundScreen(page);
  await page.goto(`/course-register/${course.id}`);
  await shown(page, 'Under 75%: 1').waitFor();
  await expectSoundScreen(page);
  const flagged = page.getByRole('link', { name: new RegExp(`${student.publicCode}.*Under 75%`) });
  await page.setViewportSize({ width: 1280, height: 800 });
  await screenshot(page, 'wide-register');
  expect((await flagged.boundingBox()).x).toBeLessThan(50);
  await flagged.click();
  await page.getByTestId('term').getByText('Absent 3').waitFor();
});
