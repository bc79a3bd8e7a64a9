import { HOUR_MS } from '@makerspace/domain/time';
import { beforeEach, expect, test } from 'vitest';

import { seedHub, type TestHub } from '../support/hub';
import type { Account } from '../support/server';
import { serverForFile } from '../support/use-server';
import { titlesOf } from './support';

const server = await serverForFile();
let hub: TestHub;
let colleague: Account;
let cover: { id: string };

const ask = (asker = hub.trainer) => asker.post('/cover-requests', { sessionId: hub.session.id });
const accept = (taker: Account) => taker.post(`/cover-requests/${cover.id}/accept`);
const withdraw = (asker: Account) => asker.post(`/cover-requests/${cover.id}/withdraw`);
const openCovers = async () => (await colleague.ok('GET', '/cover-requests')).items;
const session = () => hub.trainer.ok('GET', `/sessions/${hub.session.id}`);

beforeEach(async () => {
  hub = await seedHub(server, { studentCount: 1 });
  colleague = await hub.addStaff();
  cover = (await ask()).body;
});

test('a request reaches the rest of the staff, and no family', async () => {
  expect(await openCovers()).toMatchObject([
    {
      status: 'open',
      requestedBy: hub.trainer.id,
      acceptedBy: null,
      session: { id: hub.session.id },
    },
  ]);
  for (const reader of [colleague, hub.coordinator]) {
    expect(await titlesOf(reader)).toEqual(['Cover needed']);
  }
  for (const reader of [hub.trainer, hub.parent]) expect(await titlesOf(reader)).toEqual([]);
});

test('accepting moves the session, and tells its old trainer and the families once', async () => {
  expect((await accept(colleague)).body).toMatchObject({
    status: 'filled',
    acceptedBy: colleague.id,
  });
  expect((await accept(colleague)).status).toBe(200);

  expect((await session()).trainerId).toBe(colleague.id);
  expect(await openCovers()).toEqual([]);
  expect(await titlesOf(hub.trainer)).toEqual(['Cover found']);
  expect(await titlesOf(hub.coordinator)).toEqual(['Cover found']);
  expect(await titlesOf(colleague)).toEqual([]);
  expect(await titlesOf(hub.parent)).toEqual(['A different trainer takes this session']);
});

test('of many who accept at once, exactly one wins', async () => {
  const takers = [colleague, hub.coordinator];
  while (takers.length < 8) takers.push(await hub.addStaff());
  const replies = await Promise.all(takers.map(accept));

  const winners = takers.filter((_, index) => replies[index].status === 200);
  expect(winners.map(({ id }) => id)).toEqual([(await session()).trainerId]);
  expect(replies.filter(({ body }) => body.code === 'cover_taken')).toHaveLength(7);
});

test('of an acceptance and a withdrawal at once, only one stands', async () => {
  const [accepted, withdrawn] = await Promise.all([accept(colleague), withdraw(hub.trainer)]);
  expect([accepted.status, withdrawn.status].sort()).toEqual([200, 409]);
  expect((await session()).trainerId).toBe(accepted.status === 200 ? colleague.id : hub.trainer.id);
});

test('after a withdrawal, asking many times at once opens one new request', async () => {
  expect((await withdraw(hub.trainer)).body.status).toBe('withdrawn');
  expect(await titlesOf(colleague)).toEqual(['Cover is no longer needed']);
  expect((await accept(colleague)).body.code).toBe('cover_withdrawn');

  const replies = await Promise.all([ask(), ask(), ask(hub.coordinator), ask()]);
  const [open, ...others] = await openCovers();
  expect(others).toEqual([]);
  expect(replies.map(({ body }) => body.id)).toEqual(Array(4).fill(open.id));
});

test("a trainer cannot ask or withdraw for another's session, or cover their own", async () => {
  expect((await ask(colleague)).status).toBe(403);
  expect((await withdraw(colleague)).status).toBe(403);
  expect((await accept(hub.trainer)).body.code).toBe('cover_own_session');
});

test('cancelling the session withdraws its request, and reinstating does not reopen it', async () => {
  await hub.coordinator.ok('PATCH', `/sessions/${hub.session.id}`, { status: 'cancelled' });
  expect((await ask()).body.code).toBe('cover_too_late');
  await hub.coordinator.ok('PATCH', `/sessions/${hub.session.id}`, { status: 'scheduled' });
  expect((await accept(colleague)).body.code).toBe('cover_withdrawn');
});

test('a coordinator who picks another trainer fills the request', async () => {
  const chosen = await hub.addStaff();
  await hub.coordinator.ok('PATCH', `/sessions/${hub.session.id}`, { trainerId: chosen.id });
  expect((await accept(colleague)).body.code).toBe('cover_taken');
  expect((await session()).trainerId).toBe(chosen.id);
});

test('a request lapses when its session ends', async () => {
  server.clock.advance(2 * HOUR_MS);
  expect(await openCovers()).toEqual([]);
  expect((await accept(colleague)).body.code).toBe('cover_too_late');
  expect((await ask()).body.code).toBe('cover_too_late');
});
