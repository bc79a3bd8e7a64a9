import { addDays, dayOf, weekdayOf } from '@makerspace/domain/time';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';

import { createHub } from '../apps/server/src/features/hubs/queries';
import { seedHub } from '../apps/server/test/support/hub';
import { textingServerForFile } from '../apps/server/test/support/use-server';
import { button, shown, tab } from './support/actions';
import { expectSoundScreen } from './support/checks';
import { pickDay } from './support/coordinator';
import { openPhone } from './support/phone';

const { server, gateway } = await textingServerForFile();
const inDays = (count: number) => addDays(dayOf(server.clock.now()), count);
const eventually = (read: () => unknown) => expect.poll(read, { timeout: 15_000 });
const follow = async (page: Page, title: string) => {
  await button(page, /^Notifications/).click();
  await button(page, new RegExp(title)).click();
};

/** Pottery meets four times, from 40 days ahead. */
async function seedPottery() {
  const world = await seedHub(server, { studentCount: 2 });
  const { id } = await world.addCourse({
    title: 'Pottery',
    startDate: inDays(40),
    endDate: inDays(61),
    studentIds: world.students.map((student) => student.id),
    weekly: {
      weekdays: [weekdayOf(inDays(40))],
      startTime: '09:00',
      endTime: '11:00',
      trainerId: world.trainer.id,
    },
  });
  const read = (courseId = id) => world.coordinator.ok('GET', `/courses/${courseId}`);
  return { ...world, read, pottery: await read() };
}

test('a closure is texted to those who want texts, shared, and leads each reader to its day', async () => {
  const { coordinator, trainer, parent, students } = await seedPottery();
  const family = await openPhone(server, { as: parent, path: '/profile' });
  await family.getByRole('switch', { checked: true }).click();
  await family.getByRole('switch', { checked: false }).waitFor();

  const page = await openPhone(server, { as: coordinator, path: '/hub' });
  await page.getByTestId('menu-closures').click();
  await button(page, 'Close the hub').click();
  await pickDay(page, 'First day', inDays(47));
  await page.getByLabel('Reason').fill('Poya day');
  await button(page, 'Save').click();
  await shown(page, 'Texts turned off: 1').waitFor();
  expect(gateway.texts).toEqual([]);
  await button(page, 'Send 1 text').click();
  await shown(page, 'Sent: 1').waitFor();
  expect(gateway.texts).toEqual([
    { to: students[1].guardianPhones[0], text: expect.stringContaining('Poya day') },
  ]);
  await expectSoundScreen(page);
  await page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ text }) => void (window.name = text);
  });
  await button(page, 'Share the notice').click();
  await eventually(() => page.evaluate(() => window.name)).toMatch(/Hub closed.*நிலையம்.*මධ්/s);

  await button(family, 'Back').click();
  await follow(family, 'Hub closed');
  await family.getByTestId('day-detail').getByText('Poya day').waitFor();
  const staff = await openPhone(server, { as: trainer, path: '/today' });
  for (let times = 0; times < 2; times++) {
    await follow(staff, 'Hub closed');
    await staff.getByRole('dialog').getByText('Poya day').waitFor();
    await button(staff, 'Close').click();
    await button(staff, 'Previous month').click();
  }
});

test('a course moves to another weekday in one form, is repeated, and the repeat is deleted', async () => {
  const { coordinator, pottery, read, addSession } = await seedPottery();
  await addSession(`${inDays(55)}T10:00:00+05:30`);
  const page = await openPhone(server, { as: coordinator, path: `/courses/${pottery.id}` });
  await button(page, /9:00/).nth(1).click();
  await page.getByRole('radio', { name: 'This and all later' }).click();
  await pickDay(page, 'Date', inDays(48));
  await button(page, 'Save').click();
  await shown(page, 'Two sessions at once?').waitFor();
  await button(page, 'Yes, go ahead').click();
  await button(page, 'Send 2 texts').waitFor();
  const daysOf = ({ sessions }) => sessions.map(({ startsAt }) => dayOf(startsAt));
  expect(daysOf(await read())).toEqual([40, 48, 55, 62].map(inDays));

  await button(page, 'Back').click();
  await button(page, /^Repeat for next term/).click();
  await shown(page, 'Sessions to add: 3').waitFor();
  await button(page, 'Save').click();
  await page.waitForURL(/courses\/[\da-f-]{36}$/);
  const repeat = await read(page.url().split('/').at(-1));
  expect([daysOf(repeat), repeat.enrollments.length]).toEqual([[69, 76, 83].map(inDays), 2]);

  await button(page, 'Delete course').click();
  await shown(page, /^Pottery \(/).waitFor();
  await button(page, 'Delete course').last().click();
  await shown(page, 'The course is deleted').waitFor();
  expect((await coordinator.get(`/courses/${repeat.id}`)).status).toBe(404);
});

test('staff at twelve hubs choose from a list, and a leaver reads that their role ended', async () => {
  const { hub, coordinator, trainer } = await seedHub(server, { studentCount: 1 });
  for (let count = 2; count <= 12; count++) {
    await createHub(server.ctx, {
      name: `Lab ${count}`,
      district: 'Galle',
      coordinator: coordinator.phone,
    });
  }
  const page = await openPhone(server, {
    as: await server.signIn(coordinator.phone),
    path: '/today',
  });
  await shown(page, '12 hubs').waitFor();
  await tab(page, 'Hub').click();
  await button(page, /^Hub: /).click();
  await page.getByRole('radio', { name: 'Lab 7' }).click();
  await button(page, 'Hub: Lab 7').waitFor();
  expect(await page.getByRole('radio').count()).toBe(0);

  const leaver = await openPhone(server, { as: trainer, path: '/today' });
  await shown(leaver, hub.name).waitFor();
  await coordinator.ok('DELETE', `/hubs/${hub.id}/staff/${trainer.id}/trainer`);
  await shown(leaver, 'Your role as trainer has ended').waitFor();
});
