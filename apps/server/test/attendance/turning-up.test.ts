import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@makerspace/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';

import { markItem, newPhone, seedHub, sendItems, type TestHub } from '../support/hub';
import { extraClassItem, newcomerItem } from '../support/items';
import { serverForFile } from '../support/use-server';

const server = await serverForFile({ onDisk: true });
let world: TestHub;
beforeEach(async () => {
  server.clock.set('2027-01-06T08:00:00Z');
  world = await seedHub(server, { studentCount: 2 });
});

const applied = { status: 'applied' };
const walkIn = { walkIn: true };
const later = (seconds: number) => ({ clientMarkedAt: toIso(server.clock.now() + seconds * 1000) });
const get = (path: string) => world.coordinator.ok('GET', path);
const rosterOf = async ({ id }) => (await get(`/sessions/${id}/register`)).session.roster;
const attendanceOf = ({ id }) => get(`/students/${id}/attendance`);
const reviews = () => get(`/hubs/${world.hub.id}/reviews`);
const spareIds = async (staff = world.trainer) =>
  (await staff.ok('POST', '/spare-student-ids')).items;
const sessionOf = ({ sessionId, startsAt }) => ({ id: sessionId, startsAt });

describe('a roster', () => {
  const familySees = async (child, { id }) => {
    const parent = await server.signIn(child.guardianPhones[0]);
    const { items } = await parent.ok('GET', `/students/${child.id}/sessions`);
    return items.some((session) => session.id === id);
  };

  test('has a walk-in until their mark is cleared, and the mark counts once they are enrolled', async () => {
    const { trainer, coordinator, session, course } = world;
    const visitor = await world.addStudent({ courseId: null });
    const listed = async () => [
      (await rosterOf(session)).includes(visitor.id),
      await familySees(visitor, session),
    ];

    expect(await sendItems(trainer, [markItem(session, visitor, 'present', walkIn)])).toEqual([
      applied,
    ]);
    expect(await listed()).toEqual([true, true]);
    await sendItems(trainer, [markItem(session, visitor, null, later(1))]);
    expect(await listed()).toEqual([false, false]);
    expect(await sendItems(coordinator, [markItem(session, visitor, 'late', later(2))])).toEqual([
      applied,
    ]);

    expect(await attendanceOf(visitor)).toMatchObject({
      items: [{ mark: 'late' }],
      percentage: null,
    });
    const register = await get(`/courses/${course.id}/register`);
    expect([register.rows.length, register.visitors]).toMatchObject([2, [{ cells: ['late'] }]]);
    await coordinator.ok('POST', '/enrollments', { studentId: visitor.id, courseId: course.id });
    expect((await attendanceOf(visitor)).percentage).toBe(100);
  });

  test('leaves out an enrolled child who declined, for staff and family alike', async () => {
    const { coordinator, parent, student } = world;
    const outing = await world.addSession(server.clock.now() + HOUR_MS, { isSpecial: true });
    const { id } = await coordinator.ok('POST', '/invitations', {
      sessionId: outing.id,
      studentId: student.id,
    });
    const listed = async () => [
      (await rosterOf(outing)).includes(student.id),
      await familySees(student, outing),
    ];
    expect(await listed()).toEqual([true, true]);
    await parent.ok('POST', `/invitations/${id}/response`, { status: 'declined' });
    expect(await listed()).toEqual([false, false]);
  });
});

test('absences that no enrolment covers stay in the calendar, and stop counting', async () => {
  const { trainer, student, session, course, addSession } = world;
  const earlier = [await addSession('2027-01-01T04:00Z'), await addSession('2027-01-02T04:00Z')];
  await sendItems(trainer, [
    ...earlier.map((it) => markItem(it, student, 'absent')),
    markItem(session, student, 'present'),
  ]);
  await server.ctx.db
    .updateTable('enrollments')
    .set({ startDate: '2027-01-03' })
    .where('studentId', '=', student.id)
    .execute();

  const { items, percentage } = await attendanceOf(student);
  expect([items.map((it) => it.isCounted), percentage]).toEqual([[false, false, true], 100]);
  const { rows } = await get(`/courses/${course.id}/register`);
  expect(rows.find((row) => row.student.id === student.id)).toMatchObject({
    percentage: 100,
    cells: [null, null, 'present'],
  });
});

test('a mark made before its session moved to another day is held, and a later one is not', async () => {
  const { coordinator, trainer, session, student } = world;
  server.clock.advance(HOUR_MS);
  const start = Date.parse(session.startsAt) + 3 * DAY_MS;
  await coordinator.ok('PATCH', `/sessions/${session.id}`, {
    startsAt: toIso(start),
    endsAt: toIso(start + HOUR_MS),
  });
  expect(await sendItems(trainer, [markItem(session, student, 'absent')])).toEqual([
    { status: 'held', reason: 'session_moved' },
  ]);
  expect((await attendanceOf(student)).items).toEqual([]);

  server.clock.set(start);
  expect(await sendItems(trainer, [markItem(session, student, 'present', later(0))])).toEqual([
    applied,
  ]);
  expect((await reviews()).held).toBe(0);
});

describe('an extra class', () => {
  test('is left out of percentages until a coordinator counts it', async () => {
    const { coordinator, trainer, course, student } = world;
    const start = extraClassItem(course, server.clock.now() - HOUR_MS);
    const items = [start, markItem(sessionOf(start), student, 'absent')];
    expect([await sendItems(trainer, items), await sendItems(trainer, items)].flat()).toEqual(
      Array(4).fill(applied),
    );
    expect(await get(`/sessions/${start.sessionId}`)).toMatchObject({
      trainerId: trainer.id,
      extra: 'new',
    });
    expect((await get(`/sessions/${start.sessionId}/attendance/history`)).items).toHaveLength(2);
    expect([(await attendanceOf(student)).percentage, (await reviews()).extraClasses]).toEqual([
      null,
      1,
    ]);

    for (const [counted, percentage] of [
      [true, 0],
      [false, null],
    ]) {
      await coordinator.ok('PUT', `/sessions/${start.sessionId}/counted`, { counted });
      expect([(await attendanceOf(student)).percentage, (await reviews()).extraClasses]).toEqual([
        percentage,
        0,
      ]);
    }
    expect(
      (await coordinator.put(`/sessions/${world.session.id}/counted`, { counted: false })).status,
    ).toBe(404);
  });

  test('that two people start is one, under both their ids, and the next one is another', async () => {
    const { coordinator, trainer, course, students, hub } = world;
    const [first, second, next] = [0, 20, 85].map((minutes) =>
      extraClassItem(course, server.clock.now() - 2 * HOUR_MS + minutes * MINUTE_MS),
    );
    await sendItems(trainer, [first, markItem(sessionOf(first), students[0], 'present')]);
    expect(await sendItems(coordinator, [second, next])).toEqual([
      { ...applied, sessionId: first.sessionId },
      applied,
    ]);
    expect(
      await sendItems(coordinator, [markItem(sessionOf(second), students[1], 'late')]),
    ).toEqual([applied]);

    expect((await get(`/hubs/${hub.id}/extra-classes`)).items).toMatchObject([
      { session: { id: next.sessionId } },
      { session: { id: first.sessionId }, counts: { present: 1, late: 1 } },
    ]);
    expect((await get(`/sessions/${second.sessionId}`)).id).toBe(first.sessionId);
  });

  test('is refused for an unknown course, with impossible times, or under a used id', async () => {
    const { trainer, course, session } = world;
    const now = server.clock.now();
    const results = await sendItems(trainer, [
      extraClassItem((await seedHub(server, { studentCount: 1 })).course, now),
      extraClassItem({ id: randomUUID() }, now),
      extraClassItem(course, now, { endsAt: toIso(now) }),
      extraClassItem(course, now, { endsAt: toIso(now + 2 * DAY_MS) }),
      extraClassItem(course, now, { startsAt: 'soon' }),
      extraClassItem(course, 0),
      extraClassItem(await world.addCourse(), now, { sessionId: session.id }),
    ]);
    expect(results.map(({ reason }) => reason)).toEqual([
      ...Array(2).fill('unknown_course'),
      ...Array(5).fill('malformed'),
    ]);
    expect((await reviews()).extraClasses).toBe(0);
  });

  test('from someone who has left waits, cancelled, until one of its items is accepted', async () => {
    const { coordinator, course, student, hub } = world;
    const leaver = await world.addStaff();
    await coordinator.ok('DELETE', `/hubs/${hub.id}/staff/${leaver.id}/trainer`);
    const start = extraClassItem(course, server.clock.now());
    const mark = markItem(sessionOf(start), student, 'present');
    expect(await sendItems(leaver, [start, mark])).toEqual(
      Array(2).fill({ status: 'held', reason: 'former_staff' }),
    );
    expect((await get(`/sessions/${start.sessionId}`)).status).toBe('cancelled');

    await coordinator.ok('POST', `/hubs/${hub.id}/held-marks/decision`, {
      itemIds: [start.id, mark.id],
      decision: 'accepted',
    });
    expect(await reviews()).toEqual({ held: 0, newcomers: 0, extraClasses: 1 });
    expect((await attendanceOf(student)).items).toMatchObject([
      { mark: 'present', isCancelled: false },
    ]);
  });
});

describe('a newcomer', () => {
  async function arrive() {
    const item = newcomerItem(world.session, (await spareIds())[0]);
    const items = [item, markItem(world.session, { id: item.studentId }, 'present', walkIn)];
    expect(await sendItems(world.trainer, items)).toEqual([applied, applied]);
    return { id: item.studentId, publicCode: item.publicCode, items };
  }

  test('keeps the ID that the device gave, and is admitted from the first visit', async () => {
    const { id, publicCode, items } = await arrive();
    expect(await sendItems(world.trainer, items)).toEqual([applied, applied]);
    expect((await get(`/hubs/${world.hub.id}/newcomers`)).items).toMatchObject([
      { student: { id, publicCode, avatarKey: 'owl' }, visits: [{ mark: 'present' }] },
    ]);

    server.clock.advance(2 * DAY_MS);
    const admission = { guardianPhone: newPhone(), courseId: world.course.id };
    const admit = () => world.coordinator.ok('POST', `/students/${id}/admission`, admission);
    const record = await admit();
    expect(record).toMatchObject({ publicCode, enrollments: [{ startDate: '2027-01-06' }] });
    expect([await admit(), (await reviews()).newcomers]).toEqual([record, 0]);
    const guardian = await server.signIn(admission.guardianPhone);
    expect((await guardian.ok('GET', `/students/${id}/attendance`)).percentage).toBe(100);
  });

  test("cannot take a child's ID, or one that is reserved for a colleague", async () => {
    const pools = [await spareIds(), await spareIds(), await spareIds(world.coordinator)];
    expect(new Set(pools.flat()).size).toBe(120);
    const codes = [world.student.publicCode, pools[2][0], 'Nimal', pools[0][0], pools[0][0]];
    const results = await sendItems(
      world.trainer,
      codes.map((code) => newcomerItem(world.session, code)),
    );
    expect(results.map(({ reason }) => reason)).toEqual([
      'code_taken',
      'code_taken',
      'malformed',
      undefined,
      'code_taken',
    ]);
    expect((await world.parent.post('/spare-student-ids')).status).toBe(403);
  });

  test('who was erased is not brought back by a repeated upload', async () => {
    const { id, items } = await arrive();
    await world.coordinator.ok('DELETE', `/students/${id}`);
    expect(await sendItems(world.trainer, items)).toEqual(
      Array(2).fill({ status: 'rejected', reason: 'unknown_student' }),
    );
    expect((await world.coordinator.get(`/students/${id}`)).status).toBe(404);
  });
});
