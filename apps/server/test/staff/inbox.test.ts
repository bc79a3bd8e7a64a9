import { DAY_MS } from '@makerspace/domain/time';
import { beforeEach, expect, test } from 'vitest';

import { PAGE_SIZE } from '../../src/features/inbox/queries';
import { seedHub, type TestHub } from '../support/hub';
import { openSocket } from '../support/socket';
import { serverForFile } from '../support/use-server';
import { inboxOf, titlesOf } from './support';

const server = await serverForFile();
let hub: TestHub;
beforeEach(async () => {
  hub = await seedHub(server, { studentCount: 1 });
});

const announce = (title: string, body = 'Details') =>
  hub.coordinator.post('/announcements', { hubId: hub.hub.id, title, body });
const cancel = () =>
  hub.coordinator.ok('PATCH', `/sessions/${hub.session.id}`, { status: 'cancelled' });
const unread = async () => (await hub.trainer.ok('GET', '/notifications')).unread;

test("an announcement reaches the staff's sockets, homes and inboxes, as it was typed", async () => {
  const socket = await openSocket(server.url, hub.trainer.token);
  const words = { title: '<b>ප්\u200dරවේශය</b>', body: 'Line one\n{{two}} $t(three)' };
  expect((await announce(words.title, words.body)).status).toBe(201);

  await expect.poll(() => socket.types).toContain('notification');
  socket.close();
  expect((await hub.trainer.ok('GET', '/announcements')).items).toMatchObject([words]);
  expect(await inboxOf(hub.trainer)).toMatchObject([{ kind: 'announcement', ...words }]);
  expect(await inboxOf(hub.parent)).toEqual([]);
  expect((await hub.parent.ok('GET', '/announcements')).items).toEqual([]);
});

test('after 14 days an announcement leaves the home screen, and stays in the inbox', async () => {
  await announce('Old news');
  server.clock.advance(14 * DAY_MS);
  expect((await hub.trainer.ok('GET', '/announcements')).items).toEqual([]);
  expect(await titlesOf(hub.trainer)).toEqual(['Old news']);
});

test.each([
  [' ', 'Details', 'title'],
  ['x'.repeat(81), 'Details', 'title'],
  ['Title', '\n', 'body'],
  ['Title', 'x'.repeat(1001), 'body'],
])('an empty or overlong announcement is refused (%#)', async (title, body, field) => {
  expect(await announce(title, body)).toMatchObject({ status: 400, body: { fields: [field] } });
});

test('a notification reads in whichever language is chosen later', async () => {
  await cancel();
  await hub.parent.ok('PATCH', '/me', { language: 'si' });
  expect(await titlesOf(hub.parent)).toEqual(['සැසිය අවලංගුයි']);
  await hub.parent.ok('PATCH', '/me', { language: 'ta' });
  expect(await titlesOf(hub.parent)).toEqual(['அமர்வு இரத்து']);
});

test('pages neither skip nor repeat when more arrives between them', async () => {
  const titles = Array.from({ length: PAGE_SIZE + 2 }, (_, index) => `No. ${index}`);
  for (const title of titles) await announce(title);
  const first = await hub.trainer.ok('GET', '/notifications');
  await announce('Latest');
  const second = await hub.trainer.ok('GET', `/notifications?before=${first.next}`);

  expect([...first.items, ...second.items].map(({ title }) => title)).toEqual(titles.reverse());
  expect(first.unread).toBe(PAGE_SIZE + 2);
  expect(second.next).toBeUndefined();
});

test('reading all leaves unread what arrived after the list was shown', async () => {
  for (const title of ['A', 'B', 'C']) await announce(title);
  const [newest, middle] = await inboxOf(hub.trainer);
  await hub.trainer.ok('POST', '/notifications/read', { id: middle.id });
  expect((await inboxOf(hub.trainer)).map(({ readAt }) => readAt !== null)).toEqual([
    false,
    true,
    false,
  ]);

  await announce('D');
  await hub.trainer.ok('POST', '/notifications/read', { upTo: newest.id });
  expect(await unread()).toBe(1);
});

test("nobody can mark another's notification as read", async () => {
  await announce('A');
  const [{ id }] = await inboxOf(hub.trainer);
  for (const reading of [{ id }, { upTo: id }]) {
    await hub.parent.ok('POST', '/notifications/read', reading);
  }
  expect(await unread()).toBe(1);
});

test('a former guardian no longer reads what was sent about the child', async () => {
  await cancel();
  await server.ctx.db.deleteFrom('guardianships').where('userId', '=', hub.parent.id).execute();
  expect(await hub.parent.ok('GET', '/notifications')).toEqual({ items: [], unread: 0 });
});
