import { HOUR_MS } from '@makerspace/domain/time';
import { findSession } from '@makerspace/sync/offline-data';
import { expect, test } from 'vitest';

import { createPhone, offline, online } from './phone';
import { useWorld } from './world';

const world = useWorld();

const rosterOf = (id: string) =>
  findSession(world.phone.app.local.getState(), id)?.roster.toSorted();
const idsOf = (students: { id: string }[]) => students.map(({ id }) => id).sort();

function afternoon(minutes = 0) {
  const startsAt = world.server.clock.now() + 4 * HOUR_MS + minutes * 60_000;
  return { courseId: world.course.id, startsAt, endsAt: startsAt + HOUR_MS };
}

test('an extra class and its newcomer show through a restart, a send and a refresh', async () => {
  const { phone, students } = world;
  // Neither of these is expected at an extra class today.
  await phone.take(world.session, [await world.addStudent({ courseId: null })], 'present');
  await world.addStudent({ startDate: '2027-02-01' });
  await phone.app.sync.sync();

  const id = await phone.app.turnUps.startClass(afternoon());
  const newcomer = await phone.app.turnUps.addNewcomer(id, 'late');
  const expectShown = () => {
    expect(rosterOf(id)).toEqual(idsOf([...students, newcomer]));
    expect(phone.shown({ id }, newcomer.id)).toBe('late');
    const [{ students: known }] = phone.app.local.getState().hubs;
    expect(known.filter((it) => it.id === newcomer.id)).toMatchObject([newcomer]);
  };
  await phone.restart();
  expectShown();
  await phone.app.sync.send();
  expect(phone.queue().items).toEqual([]);
  await phone.restart();
  expectShown();
  await phone.app.sync.sync();
  expectShown();
});

test('a class that the device or a colleague has already started is that same class', async () => {
  const { phone, server, student } = world;
  const colleague = await createPhone(server);
  await colleague.signIn(await world.addStaff());
  const theirs = await colleague.app.turnUps.startClass(afternoon());
  expect(await colleague.app.turnUps.startClass(afternoon(5))).toBe(theirs);
  await colleague.app.sync.sync();

  const mine = await phone.app.turnUps.startClass(afternoon(10));
  await phone.app.register.mark(mine, student.id, 'late');
  await phone.app.sync.sync();
  expect(rosterOf(mine)).toBeUndefined();
  expect(phone.shown({ id: theirs }, student.id)).toBe('late');
  await phone.app.queue.save(mine);
  await phone.app.sync.sync();
  expect(await world.marks({ id: theirs })).toEqual(['late', null, null]);
});

test.each([false, true])(
  'a walk-in who is cleared is not filled (synced: %s)',
  async (isSynced) => {
    const { phone, session, students } = world;
    const visitor = await world.addStudent({ courseId: null });
    await phone.app.sync.sync();
    await phone.take(session, [visitor], 'present');
    if (isSynced) await phone.app.sync.sync();
    expect(rosterOf(session.id)).toContain(visitor.id);
    await phone.app.register.mark(session.id, visitor.id, null);
    expect(await phone.app.register.fill(session.id, 'absent')).toHaveLength(3);
    await phone.app.queue.save();
    await phone.app.sync.sync();
    expect(rosterOf(session.id)).toEqual(idsOf(students));
    expect(phone.queue().outcomes).toEqual([]);
  },
);

test('no ID is given twice, and a device that runs out gets more at its next sync', async () => {
  const { phone, session, coordinator } = world;
  const add = () => phone.app.turnUps.addNewcomer(session.id, 'present');
  phone.network = offline;
  const given = await Promise.all(Array.from({ length: 40 }, add));
  expect(await add()).toBeNull();
  phone.network = online;
  await phone.app.queue.save();
  await phone.app.sync.sync();
  const { items } = await coordinator.ok('GET', '/students');
  expect(items).toEqual(expect.arrayContaining(given.map((it) => expect.objectContaining(it))));
  expect(await add()).not.toBeNull();
});
