import { DAY_MS, toIso } from '@makerspace/domain/time';
import readExcelFile from 'read-excel-file/node';
import { expect, test } from 'vitest';

import { markItem, newPhone, seedHub, sendItems } from '../apps/server/test/support/hub';
import { extraClassItem, newcomerItem } from '../apps/server/test/support/items';
import { serverForFile } from '../apps/server/test/support/use-server';
import { button, shown } from './support/actions';
import { openPhone } from './support/phone';
import { tile } from './support/register';

const server = await serverForFile();

test('a coordinator finds held marks from Today, and is told what each decision really did', async () => {
  const { hub, coordinator, trainer, students, addSession } = await seedHub(server, {
    studentCount: 4,
  });
  const locked = await addSession(server.clock.now() - 9 * DAY_MS);
  const items = students.map((student, index) =>
    markItem(locked, student, 'late', { clientMarkedAt: toIso(server.clock.now() + index) }),
  );
  await sendItems(trainer, items);

  const page = await openPhone(server, { as: coordinator, path: '/today' });
  await shown(page, '4 corrections or held marks to decide').click();
  const decision = `/hubs/${hub.id}/held-marks/decision`;
  const colleagueIsQuicker = async (route) => {
    await coordinator.ok('POST', decision, { itemIds: [items[1].id], decision: 'declined' });
    await route.continue();
  };
  await page.route(`**${decision}`, colleagueIsQuicker, { times: 1 });
  await button(page, `Accept: ${students[1].publicCode}`).click();
  await shown(page, 'Not accepted: it had already been declined.').waitFor();

  await button(page, `Decline: ${students[0].publicCode}`).click();
  await shown(page, students[0].publicCode).waitFor({ state: 'detached' });
  await button(page, 'Accept all').click();
  await shown(page, 'Accept all 2 for this session?').waitFor();
  await button(page, 'Accept all').last().click();
  await shown(page, 'Nothing is waiting for you').waitFor();

  const { session } = await trainer.ok('GET', `/sessions/${locked.id}/register`);
  expect(students.map(({ id }) => session.entries[id]?.value)).toEqual([
    undefined,
    undefined,
    'late',
    'late',
  ]);
});

test('a coordinator counts an extra class, merges one of its newcomers and admits the other', async () => {
  const { coordinator, trainer, course, student } = await seedHub(server);
  const start = extraClassItem(course, server.clock.now() - DAY_MS);
  const session = { id: start.sessionId, startsAt: start.startsAt };
  const { items: codes } = await trainer.ok('POST', '/spare-student-ids');
  const [known, fresh] = codes.slice(0, 2).map((code) => newcomerItem(session, code));
  const marks = [known, fresh].map(({ studentId: id }) =>
    markItem(session, { id }, 'present', { walkIn: true }),
  );
  await sendItems(trainer, [start, known, fresh, ...marks]);

  const page = await openPhone(server, { as: coordinator, path: '/hub' });
  await shown(page, '1 extra class to review').click();
  await button(page, /^Count it/).click();
  await shown(page, 'Counts towards percentages').waitFor();
  await page.goBack();

  await shown(page, '2 newcomers to review').click();
  await button(page, `Already known: ${known.publicCode}`).click();
  await shown(page, student.publicCode).click();
  await button(page, 'Merge').click();
  await shown(page, `Merged into ${student.publicCode}`).waitFor();
  await button(page, `New child: ${fresh.publicCode}`).click();
  await page.getByRole('textbox').fill(newPhone());
  await button(page, 'Save').click();
  await shown(page, 'No newcomers to review').waitFor();

  for (const id of [student.id, fresh.studentId]) {
    expect((await coordinator.ok('GET', `/students/${id}/attendance`)).percentage).toBe(100);
  }
  await page.goto(`/student/${student.id}`);
  await shown(page, `Also found by ${known.publicCode}`).click();
  await shown(page, fresh.publicCode).click();
  await page.getByRole('radio', { name: fresh.publicCode }).click();
  await button(page, 'Merge').click();
  await page.waitForURL(`**/student/${fresh.studentId}`);
  expect((await coordinator.ok('GET', `/students/${fresh.studentId}`)).guardianIds).toHaveLength(2);
});

test('a register that was not taken leads to its session', async () => {
  const { coordinator, student } = await seedHub(server);
  const page = await openPhone(server, { as: coordinator, path: '/missing-registers' });
  await shown(page, '0 of 3 marked').click();
  await expect.poll(() => tile(page, student).isVisible(), { timeout: 15_000 }).toBe(true);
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
