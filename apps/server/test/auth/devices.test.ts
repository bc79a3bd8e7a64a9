import { DAY_MS } from '@makerspace/domain/time';
import { expect, test, vi } from 'vitest';

import { markItem, seedHub, sendItems } from '../support/hub';
import { openSocket } from '../support/socket';
import { serverForFile } from '../support/use-server';

const server = await serverForFile();
const onPhone = (phone: string, deviceId?: string) =>
  server.signIn(phone, { platform: 'phone', deviceId });
const emptyBatch = { batchId: '00000000-0000-4000-8000-000000000000', items: [] };

test('a second phone replaces the first, and leaves browsers alone', async () => {
  const { trainer: browser } = await seedHub(server);
  const first = await onPhone(browser.phone);
  const firstSocket = await openSocket(server.url, first.token);
  const second = await onPhone(browser.phone);
  const laterBrowser = await server.signIn(browser.phone);

  await vi.waitFor(() => expect(firstSocket.types.at(-1)).toBe('device_changed'), 10_000);
  expect((await first.get('/me')).body.code).toBe('device_changed');
  expect((await openSocket(server.url, first.token)).types).toEqual(['device_changed']);
  for (const account of [second, browser, laterBrowser]) {
    expect((await account.get('/me')).body.activeDeviceId).toBe(second.deviceId);
  }
});

test('a replaced phone may send for 30 days, unless the user signs out everywhere', async () => {
  const { trainer, coordinator } = await seedHub(server);
  const [expiring, revoked] = [await onPhone(trainer.phone), await onPhone(coordinator.phone)];
  await onPhone(trainer.phone);
  await onPhone(coordinator.phone);
  await coordinator.ok('POST', '/auth/sign-out', { everywhere: true });
  expect((await revoked.post('/attendance/batch', emptyBatch)).body.code).toBe('unauthorized');

  server.clock.advance(29 * DAY_MS);
  expect((await expiring.post('/attendance/batch', emptyBatch)).status).toBe(200);
  server.clock.advance(2 * DAY_MS);
  expect((await expiring.post('/attendance/batch', emptyBatch)).body.code).toBe('device_changed');
});

test('signing out ends that session and its socket, and no other', async () => {
  const { trainer: browser } = await seedHub(server);
  const phone = await onPhone(browser.phone);
  const socket = await openSocket(server.url, phone.token);
  const headers = { 'content-type': 'application/json' };
  expect((await phone.request('POST', '/auth/sign-out', undefined, headers)).status).toBe(204);

  await vi.waitFor(() => expect(socket.types.at(-1)).toBe('signed_out'), 10_000);
  expect((await phone.get('/me')).body.code).toBe('unauthorized');
  expect((await browser.get('/me')).body.activeDeviceId).toBeNull();
});

test("a mark reaches the sockets of the hub's staff and that child's guardian, and no other", async () => {
  const { trainer, parent, students, session } = await seedHub(server);
  const otherParent = await server.signIn(students[1].guardianPhones[0]);
  const otherTrainer = (await seedHub(server)).trainer;
  const [own, staff, ...others] = await Promise.all(
    [parent, trainer, otherParent, otherTrainer].map(({ token }) => openSocket(server.url, token)),
  );
  await sendItems(trainer, [markItem(session, students[0], 'late')]);

  await vi.waitFor(
    () => expect([own.types, staff.types].map((it) => it.at(-1))).toEqual(['changed', 'changed']),
    10_000,
  );
  for (const other of others) expect(other.types).toEqual(['ready']);
});

test('a socket with a made-up token is told so and closed', async () => {
  const { types, socket } = await openSocket(server.url, 'made up');
  expect(types).toEqual(['signed_out']);
  await vi.waitFor(() => expect(socket.readyState).toBe(socket.CLOSED), 10_000);
});
