import { DAY_MS } from '@makerspace/domain/time';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import { issueCode } from '../../src/features/auth/codes';
import { createHub } from '../../src/features/hubs/queries';
import { createPhone, offline, online } from '../device/phone';
import { fileBody } from '../support/client';
import { seedHub } from '../support/hub';
import { openSocket } from '../support/socket';
import { serverForFile } from '../support/use-server';
import { fillRecord } from './support';

const server = await serverForFile({ env: { PUBLIC_URL: 'https://hub.example' } });
const newHub = () => seedHub(server, { studentCount: 1 });
const statusFor = async (caller) => (await caller.get('/me')).status;
const unlink = ({ coordinator, student, parent }) =>
  coordinator.ok('DELETE', `/students/${student.id}/guardians/${parent.id}`);

async function exportOf(caller) {
  const files = unzipSync((await caller.get('/me/export')).bytes);
  return JSON.parse(strFromU8(files['account.json']));
}

const GIFTS = {
  'a new student': (world, phone) => world.addStudent({ guardianPhones: [phone] }),
  'a link': ({ coordinator, student }, phone) =>
    coordinator.ok('POST', `/students/${student.id}/guardians`, { phone }),
  'a roster': ({ coordinator, hub }, phone) =>
    coordinator.ok('POST', `/hubs/${hub.id}/roster`, fileBody(`Name,Phone\nA,${phone}`, 'a.csv')),
  'a role': ({ coordinator, hub }, phone) =>
    coordinator.ok('POST', `/hubs/${hub.id}/staff`, { phone, role: 'coordinator' }),
  'a new hub': (_, coordinator) =>
    createHub(server.ctx, { name: coordinator, district: 'Galle', coordinator }),
};

test.each(Object.keys(GIFTS))('%s never reaches a sign-in from before a loss', async (gift) => {
  const [world, next] = [await newHub(), await newHub()];
  const { parent } = world;
  await unlink(world);
  const { socket, types } = await openSocket(server.url, parent.token);
  const newHolder = await server.signIn(parent.phone);

  await GIFTS[gift](next, parent.phone);
  expect(await statusFor(parent)).toBe(401);
  await expect.poll(() => types.at(-1)).toBe('signed_out');
  socket.close();
  expect((await newHolder.ok('GET', '/me')).roles).toHaveLength(1);
});

test('every kind of loss counts, also when the account keeps something', async () => {
  const world = await newHub();
  const { coordinator, trainer, parent, hub, student } = world;
  await world.addStudent({ guardianPhones: [trainer.phone, parent.phone] });
  await coordinator.ok('DELETE', `/hubs/${hub.id}/staff/${trainer.id}/trainer`);
  await coordinator.ok('DELETE', `/students/${student.id}`);
  expect([await statusFor(trainer), await statusFor(parent)]).toEqual([200, 200]);

  await world.addStudent({ guardianPhones: [trainer.phone, parent.phone] });
  expect([await statusFor(trainer), await statusFor(parent)]).toEqual([401, 401]);
});

test("a removed coordinator stays powerless when the office's number goes to a successor", async () => {
  const world = await newHub();
  const { coordinator, hub, student } = world;
  const first = await world.addStaff('coordinator');
  const replaced = await server.signIn(first.phone, { platform: 'phone' });
  await server.signIn(first.phone, { platform: 'phone' });
  await first.ok('POST', '/announcements', { hubId: hub.id, title: 'Farewell', body: 'Bye' });
  await coordinator.ok('DELETE', `/hubs/${hub.id}/staff/${first.id}/coordinator`);
  await GIFTS['a role'](world, first.phone);

  expect((await first.delete(`/students/${student.id}`)).status).toBe(401);
  expect((await replaced.post('/attendance/batch', { batchId: hub.id, items: [] })).status).toBe(
    401,
  );
  const successor = await server.signIn(first.phone);
  expect(await exportOf(successor)).toMatchObject({
    notifications: [],
    work: { announcements: [] },
  });
});

test('after 30 days a gift asks for a code again, and the phone keeps its queue', async () => {
  const world = await newHub();
  const { trainer, coordinator, hub, student } = world;
  const phone = await createPhone(server);
  await phone.signIn(trainer);
  server.clock.advance(29 * DAY_MS);
  await GIFTS['a new student'](world, trainer.phone);
  server.clock.advance(2 * DAY_MS);
  await coordinator.ok('POST', `/hubs/${hub.id}/staff`, { phone: trainer.phone, role: 'trainer' });
  expect(await statusFor(trainer)).toBe(200);

  const session = await world.addSession();
  await phone.app.sync.sync();
  phone.network = offline;
  await phone.take(session, [student], 'late');
  await GIFTS['a role'](world, trainer.phone);
  phone.network = online;
  await phone.app.sync.sync();
  expect(phone.session()).toMatchObject({ user: null, ended: { unsynced: 1 } });

  await phone.signIn(trainer);
  await phone.app.sync.sync();
  const { items } = await coordinator.ok('GET', `/sessions/${session.id}/attendance/history`);
  expect(items).toMatchObject([{ mark: 'late', status: 'applied' }]);
});

test("the next holder sees nothing of the last one's, even as a guardian of the same child", async () => {
  const world = await newHub();
  const { parent, coordinator, hub } = world;
  await fillRecord(server, world, { certified: false });
  await parent.ok('PATCH', '/me', { email: 'amma@example.org' });
  await coordinator.ok('POST', '/announcements', {
    hubId: hub.id,
    title: 'Open day',
    body: 'Come',
  });
  await unlink(world);
  expect((await parent.patch('/me', { email: 'amma@example.org' })).body.code).toBe(
    'account_unused',
  );

  const next = await server.signIn(parent.phone);
  const nothing = {
    account: { email: null },
    devices: [{ deviceId: next.deviceId }],
    notifications: [],
    feedback: { sessions: [], courses: [] },
    requests: [],
  };
  expect(await exportOf(next)).toMatchObject(nothing);
  await GIFTS['a link'](world, parent.phone);
  expect(await exportOf(next)).toMatchObject(nothing);
  expect((await next.get('/family')).bytes.toString()).not.toContain('FIRSTWORDS');
  expect((await next.ok('GET', '/me/consents')).items).toMatchObject([
    { takingPart: { ownConsent: null }, publicProjects: { consent: 'waiting' } },
  ]);
  expect((await coordinator.get(`/hubs/${hub.id}/feedback/notes`)).bytes.toString()).toContain(
    'FIRSTWORDS',
  );
});

test('a change of phone takes over an unused number, and only that sign-in has proved it', async () => {
  const [old, world] = [await newHub(), await newHub()];
  const { phone } = old.parent;
  await unlink(old);
  const otherBrowser = await server.signIn(world.parent.phone);
  const code = await issueCode(server.ctx, phone, 'change_phone');
  await world.parent.ok('PUT', '/me/phone', { phone, code });
  expect([await statusFor(old.parent), await statusFor(otherBrowser)]).toEqual([401, 200]);

  await GIFTS['a new student'](world, phone);
  expect([await statusFor(world.parent), await statusFor(otherBrowser)]).toEqual([200, 401]);
});
