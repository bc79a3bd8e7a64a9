import { gzipSync } from 'node:zlib';

import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@makerspace/domain/time';
import { beforeEach, expect, test } from 'vitest';

import { createRandom } from '../simulation/random';
import { markItem, noteItem, seedHub, sendItems, type TestHub } from '../support/hub';
import { serverForFile } from '../support/use-server';
import { createPhone } from './phone';

const server = await serverForFile();
beforeEach(() => server.clock.stop('2027-01-06T04:00:00Z'));

async function phoneOf(account: { phone: string }) {
  const phone = await createPhone(server, { platform: 'web' });
  await phone.signIn(account);
  return phone;
}

async function expectUpToDate(phone: Awaited<ReturnType<typeof phoneOf>>, world: TestHub) {
  await phone.app.sync.sync();
  const [{ details, sessions }] = (await world.coordinator.ok('GET', '/offline')).hubs;
  const held = phone.app.offline.store.getState();
  const sorted = (hub) => ({
    ...hub,
    courses: hub.courses.toSorted((a, b) => (a.id < b.id ? -1 : 1)),
  });
  // An edit that changes nothing else is not sent for its time alone.
  expect(held.sessions).toEqual(sessions.map((it) => ({ ...it, updatedAt: expect.any(String) })));
  expect(held.hubs.map(sorted)).toEqual([sorted(details)]);
}

test.each([1, 2, 3])(
  'changes add up to the whole copy, whatever happens (seed %i)',
  async (seed) => {
    const random = createRandom(seed);
    const world = await seedHub(server);
    const { coordinator, students, hub } = world;
    const sessions = [world.session];
    const phones = [await phoneOf(world.trainer), await phoneOf(coordinator)];
    const someTime = () => server.clock.now() + (random.below(80) - 40) * DAY_MS;
    const stamped = () => ({ clientMarkedAt: toIso(server.clock.now()) });
    const patchSession = (change) =>
      coordinator.patch(`/sessions/${random.pick(sessions).id}`, change);
    const move = (start = someTime()) =>
      patchSession({ startsAt: toIso(start), endsAt: toIso(start + HOUR_MS) });
    const mark = (value = random.pick(['present', 'late', null])) =>
      sendItems(coordinator, [
        markItem(random.pick(sessions), random.pick(students), value, stamped()),
      ]);
    const acts = [
      move,
      move,
      mark,
      mark,
      () =>
        sendItems(coordinator, [noteItem(random.pick(sessions), 'homework', 'Read', stamped())]),
      async () => sessions.push(await world.addSession(someTime())),
      () => patchSession({ status: random.pick(['cancelled', 'scheduled']) }),
      async () => students.push(await world.addStudent()),
      () =>
        students.length > 1 && coordinator.ok('DELETE', `/students/${random.take(students).id}`),
      () =>
        coordinator.ok('PATCH', `/courses/${world.course.id}`, { title: `C${random.below(2)}` }),
      () => coordinator.ok('PATCH', `/hubs/${hub.id}`, { name: `Hub ${seed} ${random.below(2)}` }),
      () => world.addCourse(),
      () => world.addStaff(),
      () => server.clock.advance(random.pick([1, 3]) * DAY_MS),
    ];
    for (let step = 0; step < 80; step++) {
      server.clock.advance(1000);
      await random.pick(acts)();
      if (random.chance(10)) await phones[0].restart();
      if (random.chance(20)) await Promise.all(phones.map((phone) => phone.app.sync.sync()));
      if (random.chance(70)) await expectUpToDate(phones[0], world);
    }
    for (const phone of phones) await expectUpToDate(phone, world);
  },
);

test('a write that tells nobody still arrives, within five minutes', async () => {
  const world = await seedHub(server);
  const spare = await world.addCourse();
  const session = await world.addSession(server.clock.now() + DAY_MS, { courseId: spare.id });
  const phone = await phoneOf(world.trainer);
  const { db } = server.ctx;
  await db.deleteFrom('enrollments').where('studentId', '=', world.student.id).execute();
  await db.deleteFrom('sessions').where('id', '=', session.id).execute();
  await db.deleteFrom('courses').where('id', '=', spare.id).execute();

  server.clock.advance(5 * MINUTE_MS);
  await expectUpToDate(phone, world);
  expect(phone.app.offline.store.getState().sessions.map((it) => it.roster.length)).toEqual([2]);
  expect([...phone.disk.records].join()).not.toContain(spare.id);
});

test('an erased child leaves the disk of every staff device', async () => {
  const world = await seedHub(server);
  await sendItems(world.trainer, [markItem(world.session, world.student, 'late')]);
  const phone = await phoneOf(world.trainer);
  expect([...phone.disk.records].join()).toContain(world.student.id);

  await world.coordinator.ok('DELETE', `/students/${world.student.id}`);
  const manifests = await server.ctx.db.selectFrom('offlineManifests').selectAll().execute();
  await phone.app.sync.sync();
  const left = JSON.stringify([...phone.disk.records, manifests]);
  for (const trace of [world.student.id, world.student.publicCode])
    expect(left).not.toContain(trace);
});

test("another class's change, a cover request and a new day each cost under 2 kB", async () => {
  const world = await seedHub(server, { studentCount: 25 });
  const { coordinator, students } = world;
  const sessions = [];
  for (const days of [-30, -23, -16, -9, -2, 5, 12, 19, 26, 31])
    sessions.push(await world.addSession(server.clock.now() + days * DAY_MS));
  const take = (session) =>
    sendItems(
      world.trainer,
      students.map((it) => markItem(session, it, 'late')),
    );
  for (const session of sessions.slice(1, 5)) await take(session);
  const colleague = await world.addStaff();
  let [{ cursor }] = (await colleague.ok('GET', '/offline')).hubs;

  const changes = {
    cover: () => world.trainer.ok('POST', '/cover-requests', { sessionId: sessions[5].id }),
    cancellation: () =>
      coordinator.ok('PATCH', `/sessions/${sessions[6].id}`, { status: 'cancelled' }),
    enrolment: () => world.addStudent(),
    register: () => take(world.session),
    newDay: () => server.clock.advance(DAY_MS),
  };
  for (const [name, change] of Object.entries(changes)) {
    await change();
    const { body, bytes, headers } = await colleague.get(`/offline?cursors=${cursor}`);
    [{ cursor }] = body.hubs;
    expect(gzipSync(bytes).length + [...headers].join().length, name).toBeLessThan(2000);
  }
});

test('an old register that was opened loses an erased child, and goes with the role', async () => {
  const { trainer, coordinator, hub, session, student } = await seedHub(server);
  const { offline, sync } = (await phoneOf(trainer)).app;
  offline.visit(await trainer.ok('GET', `/sessions/${session.id}/register`));

  await coordinator.ok('DELETE', `/students/${student.id}`);
  await sync.sync();
  const { details } = offline.store.getState().visited[session.id];
  expect(details.students.map(({ id }) => id)).not.toContain(student.id);

  await coordinator.ok('DELETE', `/hubs/${hub.id}/staff/${trainer.id}/trainer`);
  await sync.check();
  expect(offline.store.getState().visited).toEqual({});
});
