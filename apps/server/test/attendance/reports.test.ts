import { DAY_MS, toIso } from '@makerspace/domain/time';
import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { beforeEach, describe, expect, test } from 'vitest';

import { markItem, seedHub, sendItems, type TestHub } from '../support/hub';
import { serverForFile } from '../support/use-server';

const server = await serverForFile();
let world: TestHub;
beforeEach(async () => {
  server.clock.set('2027-01-06T04:00:00Z');
  world = await seedHub(server);
});

const daysAgo = (days: number, fields = {}) =>
  world.addSession(server.clock.now() - days * DAY_MS, fields);
const attendanceOf = (student = world.student, query = '') =>
  world.coordinator.ok('GET', `/students/${student.id}/attendance${query}`);

/** One session a day for each mark, the last of them yesterday. */
async function markDays(marks: string[], student = world.student) {
  const sessions = [];
  for (const [index, mark] of marks.entries()) {
    sessions.push(await daysAgo(marks.length - index));
    await sendItems(world.trainer, [markItem(sessions[index], student, mark)]);
  }
  return sessions;
}

describe("a child's attendance", () => {
  test.each([
    [['excused', 'excused', 'excused'], null],
    [['present', 'late', 'absent', 'excused'], 67],
    [['present', ...Array(7).fill('absent')], 13],
  ])('%j gives %j', async (marks, percentage) => {
    await markDays(marks);
    const attendance = await attendanceOf();
    expect(attendance.percentage).toBe(percentage);
    expect(attendance.items.map((item) => item.mark)).toEqual(marks);
  });

  test('leaves out cancelled, special and future sessions, and counts a reinstated one', async () => {
    const [, cancelled] = await markDays(['present', 'absent']);
    await world.coordinator.ok('PATCH', `/sessions/${cancelled.id}`, { status: 'cancelled' });
    const clientMarkedAt = toIso(server.clock.now());
    for (const session of [await daysAgo(1, { isSpecial: true }), await daysAgo(-1)]) {
      await sendItems(world.trainer, [
        markItem(session, world.student, 'absent', { clientMarkedAt }),
      ]);
    }
    expect(await attendanceOf()).toMatchObject({ percentage: 100, items: { length: 4 } });
    await world.coordinator.ok('PATCH', `/sessions/${cancelled.id}`, { status: 'scheduled' });
    expect((await attendanceOf()).percentage).toBe(50);
  });

  test("is narrowed by course, and by Colombo's days", async () => {
    const justAfterMidnight = await world.addSession('2027-01-04T19:00:00Z');
    await sendItems(world.trainer, [markItem(justAfterMidnight, world.student, 'late')]);
    const count = async (query: string) => (await attendanceOf(world.student, query)).items.length;
    expect(await count('?from=2027-01-05&to=2027-01-05')).toBe(1);
    expect(await count('?to=2027-01-04')).toBe(0);
    expect(await count(`?courseId=${(await world.addCourse()).id}`)).toBe(0);
  });
});

describe("a course's register", () => {
  test('does not count a late joiner absent before joining', async () => {
    const joiner = await world.addStudent({ startDate: '2027-01-04' });
    await daysAgo(3);
    await markDays(['present', 'late'], joiner);
    const { rows } = await world.coordinator.ok('GET', `/courses/${world.course.id}/register`);
    expect(rows.find((row) => row.student.id === joiner.id)).toMatchObject({
      cells: [null, 'present', 'late', 'unmarked'],
      counts: { present: 1, late: 1, absent: 0, excused: 0 },
      percentage: 100,
    });
  });

  test.each([
    ['en', 'Late', 'Not marked'],
    ['ta', 'தாமதம்', 'பதியப்படவில்லை'],
    ['si', 'ප්‍රමාද', 'සටහනක් නැත'],
  ])('exports in %s, with a title that stays text', async (language, late, unmarked) => {
    const title = '=HYPERLINK("x") ශ්‍රී கொ';
    await world.coordinator.ok('PATCH', `/courses/${world.course.id}`, { title });
    await markDays(['late']);
    const { bytes } = await world.coordinator.get(
      `/courses/${world.course.id}/register.xlsx?language=${language}`,
    );
    const [{ data }] = await readExcelFile(bytes);
    expect(data[0][0]).toBe(title);
    expect(data[1].slice(6)).toEqual(['2027-01-05 09:30', '2027-01-06 09:30']);
    expect(data).toContainEqual([world.student.publicCode, 100, 0, 1, 0, 0, late, unmarked]);
    expect(strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
  });
});

test('a register is missing until every child is marked, and its session is then completed', async () => {
  const { trainer, coordinator, students, hub } = world;
  const [partly] = await markDays(['present']);
  await daysAgo(-1);
  await coordinator.ok('PATCH', `/sessions/${world.session.id}`, { status: 'cancelled' });
  const missing = async () =>
    (await coordinator.ok('GET', `/hubs/${hub.id}/missing-registers`)).items;
  expect(await missing()).toMatchObject([
    {
      session: { id: partly.id, status: 'completed' },
      trainerPhone: trainer.phone,
      marked: 1,
      rosterSize: 3,
    },
  ]);
  await sendItems(
    trainer,
    students.map((student) => markItem(partly, student, 'late')),
  );
  expect(await missing()).toEqual([]);
});

describe('held marks', () => {
  const listHeld = async () =>
    (await world.coordinator.ok('GET', `/hubs/${world.hub.id}/held-marks`)).items;
  const decide = (items: { id: string }[], decision: string, { coordinator, hub } = world) =>
    coordinator.post(`/hubs/${hub.id}/held-marks/decision`, {
      itemIds: items.map((item) => item.id),
      decision,
    });

  async function askForCorrections(...marks: string[]) {
    await sendItems(world.trainer, [markItem(world.session, world.student, 'absent')]);
    server.clock.advance(8 * DAY_MS);
    const items = marks.map((mark, index) =>
      markItem(world.session, world.student, mark, {
        clientMarkedAt: toIso(server.clock.now() + index),
      }),
    );
    await sendItems(world.trainer, items);
    return items;
  }

  test("accepting writes the coordinator's own mark, once", async () => {
    const items = await askForCorrections('late');
    expect(await listHeld()).toMatchObject([
      {
        session: { id: world.session.id },
        held: [
          {
            mark: 'late',
            current: 'absent',
            reason: 'after_lock',
            student: { id: world.student.id },
          },
        ],
      },
    ]);
    const replies = await Promise.all([decide(items, 'accepted'), decide(items, 'accepted')]);
    expect(replies.map((reply) => reply.body.decided).sort()).toEqual([0, 1]);

    const history = await world.trainer.ok(
      'GET',
      `/sessions/${world.session.id}/attendance/history`,
    );
    expect(history.items).toMatchObject([
      { mark: 'absent', status: 'superseded' },
      { mark: 'late', status: 'held', decision: 'accepted', markedBy: world.trainer.id },
      { mark: 'late', status: 'applied', markedBy: world.coordinator.id },
    ]);
    expect(await listHeld()).toEqual([]);
  });

  test('accepting several for one child leaves the last that was made', async () => {
    await decide((await askForCorrections('late', 'present', 'excused')).reverse(), 'accepted');
    expect((await attendanceOf()).items[0].mark).toBe('excused');
  });

  test('declining changes nothing, and another hub cannot decide', async () => {
    const items = await askForCorrections('late');
    expect((await decide(items, 'accepted', await seedHub(server))).status).toBe(404);
    await decide(items, 'declined');
    expect([(await attendanceOf()).items[0].mark, await listHeld()]).toEqual(['absent', []]);
  });
});
