import { MAX_OPEN_REQUESTS } from '@makerspace/domain/privacy/rules';
import { expect, test } from 'vitest';

import { PUBLIC_URL } from '../certificates/support';
import { markItem, seedHub, sendItems } from '../support/hub';
import { serverForFile } from '../support/use-server';
import { fillRecord, rowsMentioning, tracesOnDisk } from './support';

const server = await serverForFile({ env: { PUBLIC_URL }, now: '2027-01-30T19:00Z', onDisk: true });

async function newHub() {
  const world = await seedHub(server, { studentCount: 1 });
  const { parent, student, coordinator, hub } = world;
  return {
    ...world,
    ask: (body) => parent.post(`/students/${student.id}/data-requests`, body),
    answer: (id, body) => coordinator.post(`/data-requests/${id}/answer`, body),
    listed: async () => (await coordinator.ok('GET', `/hubs/${hub.id}/data-requests`)).items,
  };
}

test('a request is listed with its due date, and its answer reaches the guardian', async () => {
  const { parent, ask, answer, listed } = await newHub();
  const correction = { kind: 'correction', note: 'She was there on Monday' };
  const { body: request } = await ask(correction);
  expect((await ask(correction)).body.id).toBe(request.id);
  expect(await listed()).toMatchObject([{ ...correction, status: 'open', dueDate: '2027-02-28' }]);

  expect((await answer(request.id, { status: 'declined' })).body.fields).toEqual(['answer']);
  const refusal = { status: 'declined', answer: 'The hub was closed' };
  await answer(request.id, refusal);
  expect((await answer(request.id, { status: 'done' })).body.code).toBe('request_answered');
  expect((await parent.ok('GET', '/me/data-requests')).items).toMatchObject([refusal]);
});

test('a correction needs words, and too many never stop a request to erase', async () => {
  const { ask, answer } = await newHub();
  expect((await ask({ kind: 'correction', note: ' ' })).body.fields).toEqual(['note']);
  for (let count = 0; count < MAX_OPEN_REQUESTS; count++) {
    expect((await ask({ kind: 'correction', note: `No. ${count}` })).status).toBe(201);
  }
  expect((await ask({ kind: 'correction', note: 'More' })).body.code).toBe(
    'too_many_data_requests',
  );

  const { body: erasure } = await ask({ kind: 'erasure' });
  expect((await answer(erasure.id, { status: 'done' })).body.code).toBe('erasure_not_done');
});

test("closing an account removes its number and words, and keeps the child's record", async () => {
  const world = await newHub();
  const { parent, student } = world;
  const { second } = await fillRecord(server, world);
  await parent.ok('PATCH', '/me', { email: 'amma@example.org' });

  expect((await parent.delete('/me')).status).toBe(204);
  const words = [parent.phone, 'amma@example.org', 'FIRSTWORDS'];
  expect(await rowsMentioning(server, words)).toEqual([]);
  expect(words.filter((word) => tracesOnDisk(server, word))).toEqual([]);
  expect((await parent.get('/me')).status).toBe(401);
  await expect(server.signIn(parent.phone)).rejects.toMatchObject({ code: 'unknown_phone' });
  expect((await second.ok('GET', `/students/${student.id}/attendance`)).items).toHaveLength(2);
  expect(await world.listed()).toMatchObject([{ status: 'done', phone: second.phone }]);
});

test('an open request outlasts its asker, and a child left with no guardian is listed', async () => {
  const { parent, ask, listed } = await newHub();
  await ask({ kind: 'erasure' });
  await parent.ok('DELETE', '/me');
  expect(await listed()).toMatchObject([
    { kind: 'erasure', status: 'open', phone: null },
    { kind: 'guardian_left', status: 'open' },
  ]);
});

test("a trainer's marks stay when their account closes", async () => {
  const { trainer, coordinator, session, student } = await newHub();
  await sendItems(trainer, [markItem(session, student, 'present')]);
  await trainer.ok('DELETE', '/me');
  const { items } = await coordinator.ok('GET', `/sessions/${session.id}/attendance/history`);
  expect(items).toMatchObject([{ mark: 'present', markedByPhone: null }]);
});

test('of two coordinators who close at once, one is refused and loses nothing', async () => {
  const world = await newHub();
  const both = [world.coordinator, await world.addStaff('coordinator')];
  await world.addStudent({ guardianPhones: both.map(({ phone }) => phone) });
  const replies = await Promise.all(both.map((each) => each.delete('/me')));

  expect(replies.map(({ body }) => body.code).sort()).toEqual(['last_coordinator', undefined]);
  const kept = both[replies.findIndex(({ status }) => status === 409)];
  expect((await kept.ok('GET', '/me')).roles).toEqual(['parent', 'coordinator']);
});
