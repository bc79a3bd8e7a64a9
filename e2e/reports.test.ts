import { DAY_MS, toIso } from '@makerspace/domain/time';
import readExcelFile from 'read-excel-file/node';
import { expect, test } from 'vitest';

import { markItem, seedHub, sendItems } from '../apps/server/test/support/hub';
import { serverForFile } from '../apps/server/test/support/use-server';
import { button, shown } from './support/actions';
import { openPhone } from './support/phone';

const server = await serverForFile();

test('a coordinator declines one held mark, and accepts the rest of its session', async () => {
  const { coordinator, trainer, students, addSession } = await seedHub(server);
  const locked = await addSession(server.clock.now() - 9 * DAY_MS);
  const clientMarkedAt = toIso(server.clock.now());
  await sendItems(
    trainer,
    students.map((student) => markItem(locked, student, 'late', { clientMarkedAt })),
  );

  const page = await openPhone(server, { as: coordinator, path: '/held-marks' });
  await button(page, `Decline: ${students[0].publicCode}`).click();
  await shown(page, students[0].publicCode).waitFor({ state: 'detached' });
  await button(page, 'Accept all').click();
  await shown(page, 'Accept all 2 for this session?').waitFor();
  await button(page, 'Accept all').last().click();
  await shown(page, 'Nothing is waiting for you').waitFor();

  const { session } = await trainer.ok('GET', `/sessions/${locked.id}/register`);
  expect(students.map(({ id }) => session.entries[id]?.value)).toEqual([undefined, 'late', 'late']);
});

test('a register that was not taken leads to its session', async () => {
  const { coordinator, student } = await seedHub(server);
  const page = await openPhone(server, { as: coordinator, path: '/missing-registers' });
  await shown(page, '0 of 3 marked').click();
  await expect
    .poll(() => shown(page, student.publicCode).isVisible(), { timeout: 15_000 })
    .toBe(true);
});

test("a course's grid shows counts and percentages, and downloads as a spreadsheet", async () => {
  const { coordinator, trainer, course, student, session, addSession } = await seedHub(server);
  const earlier = await addSession(server.clock.now() - DAY_MS);
  await sendItems(trainer, [
    markItem(earlier, student, 'absent'),
    markItem(session, student, 'late'),
  ]);

  const page = await openPhone(server, { as: coordinator, path: `/course-register/${course.id}` });
  await page
    .getByLabel(`${student.publicCode}, 50%, Present 0, Late 1, Absent 1, Excused 0`)
    .waitFor();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save as a spreadsheet').click(),
  ]);
  const [{ data }] = await readExcelFile(await download.path());
  expect(download.suggestedFilename()).toBe('Robotics.xlsx');
  expect(data).toContainEqual([student.publicCode, 50, 0, 1, 1, 0, 'Absent', 'Late']);
});
