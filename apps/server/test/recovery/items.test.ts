import { stubOf } from '@makerspace/domain/recovery/rules';
import { DAY_MS, HOUR_MS } from '@makerspace/domain/time';
import { moveToSession } from '@makerspace/sync/moving';
import { expect, test, vi } from 'vitest';

import { backUp } from '../support/disaster';
import { markItem, sendItems } from '../support/hub';
import { openHub, sync, textOn } from './support';

test('a month later, on a clock that has moved, items come out as they first did', async () => {
  const world = await openHub();
  const { server, session, students } = world;
  const locked = await world.addSession(server.clock.now() - 9 * DAY_MS);
  const phone = await world.phoneOf(world.trainer);
  const loseDisk = await backUp(server);
  await phone.take(session, students, 'present');
  await phone.take(locked, [students[0]], 'absent');
  await phone.app.register.writeNote(session.id, 'homework', 'Read');
  await phone.app.queue.save();
  await sync(phone);
  const before = [await world.history(), await world.history(locked)];

  for (const days of [34, 30]) {
    server.clock.advance(days * DAY_MS);
    phone.clockError += HOUR_MS;
    await sync(phone);
    await loseDisk();
    await sync(phone);
    expect([await world.history(), await world.history(locked)]).toEqual(before);
    expect(phone.queue().outcomes).toMatchObject([{ result: { reason: 'after_lock' } }]);
  }

  server.clock.advance(36 * DAY_MS);
  await sync(phone);
  expect(textOn(phone)).not.toContain(before[0][0].id);
});

test('a send alone brings the rest back, and the queue is never empty before that', async () => {
  const world = await openHub();
  const phone = await world.phoneOf(world.trainer);
  const loseDisk = await backUp(world.server);
  await phone.take(world.session, world.students.slice(1), 'late');
  await sync(phone);
  await loseDisk();

  await phone.take(world.session, [world.student], 'late');
  const badges = [];
  phone.app.queue.store.subscribe(
    () => badges.at(-1) !== phone.badge() && badges.push(phone.badge()),
  );
  await phone.app.sync.send();
  expect(badges).toEqual([1, 3, 2, 0]);
  expect(await world.history()).toHaveLength(3);
});

test("a newcomer keeps the ID, and a colleague's earlier report fits by itself", async () => {
  const world = await openHub();
  const { server, coordinator } = world;
  const colleague = await world.phoneOf(coordinator);
  const loseDisk = await backUp(server);
  const phone = await world.phoneOf(world.trainer, 'phone');
  const startsAt = server.clock.now() + 3 * HOUR_MS;
  const extra = { courseId: world.course.id, startsAt, endsAt: startsAt + HOUR_MS };
  const session = { id: await phone.app.turnUps.startClass(extra) };
  const newcomer = await phone.app.turnUps.addNewcomer(session.id, 'present');
  await phone.app.queue.save();
  await sync(phone, colleague);
  await colleague.take(session, [newcomer], 'late');
  await sync(colleague);
  const before = await world.history(session);

  await loseDisk();
  await sync(colleague, phone);
  expect(Object.values(colleague.queue().failures)).toMatchObject([{ rejected: true }]);
  // Its sign-in is newer than the backup.
  expect(phone.session().user).toBeNull();
  await phone.signIn(world.trainer);
  await sync(colleague);
  expect(colleague.queue().items).toEqual([]);
  expect(await world.history(session)).toEqual(before);
  expect(await coordinator.ok('GET', `/students/${newcomer.id}`)).toMatchObject(newcomer);
});

test('marks for a session that was lost need attention, and can be moved', async () => {
  const world = await openHub();
  const phone = await world.phoneOf(world.trainer);
  const loseDisk = await backUp(world.server);
  const lost = await world.addSession();
  await sync(phone);
  await phone.take(lost, world.students, 'late');
  await sync(phone);

  await loseDisk();
  world.server.clock.advance(10 * DAY_MS);
  await sync(phone);
  await phone.restart();
  expect(phone.badge()).toBe(3);
  expect(phone.queue().items[0].resent).toMatchObject({
    session: { courseTitle: 'Robotics', startsAt: lost.startsAt },
    publicCode: world.student.publicCode,
  });

  const again = await world.addSession(lost.startsAt);
  await moveToSession(phone.app, lost.id, again.id);
  await sync(phone);
  expect(phone.queue()).toMatchObject({ items: [], outcomes: [] });
  expect(await world.history(again)).toMatchObject(Array(3).fill({ status: 'applied' }));
});

test('a trainer who has since left still brings their marks back, and they are not held', async () => {
  const world = await openHub();
  const { trainer, coordinator } = world;
  const [phone, colleague] = [await world.phoneOf(trainer), await world.phoneOf(coordinator)];
  const loseDisk = await backUp(world.server);
  await phone.take(world.session, [world.student], 'late');
  await sync(phone);
  await coordinator.ok('DELETE', `/hubs/${world.hub.id}/staff/${trainer.id}/trainer`);
  await sync(phone, colleague);

  await loseDisk();
  await sync(colleague, phone);
  expect(await world.history()).toMatchObject([{ status: 'applied', markedBy: trainer.id }]);
});

test('a trainer who joined after the backup brings their marks back once added again', async () => {
  const world = await openHub();
  const colleague = await world.phoneOf(world.coordinator);
  const loseDisk = await backUp(world.server);
  const joiner = await world.addStaff();
  const phone = await world.phoneOf(joiner);
  await phone.take(world.session, [world.student], 'late');
  await sync(phone, colleague);

  await loseDisk();
  await sync(phone, colleague);
  expect((await world.notices())[0].values.counts).toEqual({ staff_joined: 1 });
  const again = { phone: joiner.phone, role: 'trainer' };
  await world.coordinator.ok('POST', `/hubs/${world.hub.id}/staff`, again);
  await phone.signIn(joiner);
  expect(await world.history()).toMatchObject([{ status: 'applied', markedBy: joiner.id }]);
});

test('a full disk loses nothing that is owed, and gives up its copies for a tap', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  const world = await openHub();
  const phone = await world.phoneOf(world.trainer);
  const loseDisk = await backUp(world.server);
  await phone.take(world.session, world.students, 'late');
  await sync(phone);
  await loseDisk();

  phone.disk.capacity = phone.disk.used();
  await phone.app.sync.sync();
  expect(phone.app.sync.store.getState().owed).toBe(3);
  phone.disk.capacity = Infinity;
  await phone.app.sync.catchUp();
  expect(phone.app.sync.store.getState().owed).toBe(0);
  expect(await world.history()).toHaveLength(3);

  await phone.disk.remove(await phone.disk.keys('cache/'));
  phone.disk.capacity = phone.disk.used();
  await phone.take(world.session, [world.student], 'absent');
  expect(phone.badge()).toBe(1);
});

test("a receipt does nothing for another item, or in another user's hands", async () => {
  const { server, trainer, coordinator, session, students } = await openHub();
  const loseDisk = await backUp(server);
  const items = students.map((student) => markItem(session, student, 'late'));
  const batch = { batchId: session.id, items };
  const { receipt: sealed } = await trainer.ok('POST', '/attendance/batch', batch);
  server.clock.advance(32 * DAY_MS);
  await loseDisk();

  const other = markItem(session, students[2], 'absent');
  const statusOf = async (sender, item, listed = items) =>
    (await sendItems(sender, [item], { receipts: [{ sealed, stubs: listed.map(stubOf) }] }))[0]
      .status;
  expect(await statusOf(trainer, items[0])).toBe('applied');
  expect(await statusOf(coordinator, items[1])).toBe('held');
  expect(await statusOf(trainer, other, items.with(2, other))).toBe('held');
});

test('a cursor for outcomes from before a restore starts over', async () => {
  const world = await openHub();
  const { server, trainer, hub } = world;
  const locked = await world.addSession(server.clock.now() - 40 * DAY_MS);
  const loseDisk = await backUp(server);
  const moveOn = () => Promise.all([1, 2, 3].map(() => world.addCourse()));
  await moveOn();
  const { cursor } = await trainer.ok('GET', `/hubs/${hub.id}/outcomes`);

  await loseDisk();
  await sendItems(trainer, [markItem(locked, world.student, 'late')]);
  await moveOn();
  const { items } = await trainer.ok('GET', `/hubs/${hub.id}/outcomes?after=${cursor}`);
  expect(items).toMatchObject([{ status: 'held' }]);
});
