import { DAY_MS } from '@makerspace/domain/time';
import { beforeEach, expect, test } from 'vitest';

import { markItem, noteItem, seedHub, sendItems, type TestHub } from '../support/hub';
import { serverForFile } from '../support/use-server';

const server = await serverForFile();
let world: TestHub;
beforeEach(async () => {
  server.clock.set('2027-01-06T04:00:00Z');
  world = await seedHub(server);
});

const refresh = async (cursor = '') =>
  (await world.trainer.ok('GET', `/offline?cursors=${cursor}`)).hubs[0];

test("holds Colombo's days from 30 back to 30 ahead, and moves on at its midnight", async () => {
  const starts = [
    '2026-12-06T18:29Z',
    '2026-12-06T18:30Z',
    '2027-02-05T18:29Z',
    '2027-02-05T18:30Z',
  ];
  const ids = [];
  for (const start of starts) ids.push((await world.addSession(start)).id);
  const today = await refresh();
  expect(today.sessions.map((it) => it.id)).toEqual([ids[1], world.session.id, ids[2]]);

  server.clock.set('2027-01-06T18:30Z');
  expect(await refresh(today.cursor)).toMatchObject({
    sessions: [{ id: ids[3] }],
    changed: { students: [], courses: [], outlines: [], removed: [ids[1]] },
  });
});

test('costs under 1 kB, headers included, when nothing changed', async () => {
  const { cursor } = await refresh();
  const { headers, bytes, body } = await world.trainer.get(`/offline?cursors=${cursor}`);
  expect(body.hubs).toEqual([
    { hubId: world.hub.id, cursor, lastAct: expect.any(Number), sessions: [] },
  ]);
  const headerBytes = [...headers].map((pair) => pair.join(': ')).join('\r\n').length;
  expect(headerBytes + bytes.length).toBeLessThan(700);
});

test('sends only the registers that changed, and only the rosters', async () => {
  const { session, student, trainer } = world;
  await world.addSession(server.clock.now() + DAY_MS);
  const first = await refresh();
  await sendItems(trainer, [
    markItem(session, student, 'present', { fill: true }),
    noteItem(session, 'homework', 'Read'),
  ]);

  const second = await refresh(first.cursor);
  const stamp = Date.parse(session.startsAt);
  expect(second.details).toBeUndefined();
  expect(second.sessions.map((it) => it.entries)).toEqual([
    { [student.id]: { value: 'present', stamp, fill: true }, homework: { value: 'Read', stamp } },
  ]);

  const joiner = await world.addStudent({ startDate: '2027-01-07' });
  const third = await refresh(second.cursor);
  expect(third).toMatchObject({ sessions: [], changed: { students: [{ id: joiner.id }] } });
  expect(third.changed.outlines.map((it) => it.roster.includes(joiner.id))).toEqual([true]);
});

test('starts afresh from a cursor that the server never gave', async () => {
  const { cursor } = await refresh();
  for (const strange of [`${cursor}000`, `${cursor}x`, `${world.hub.id}.2027-01-06.1`, 'junk']) {
    expect((await refresh(strange)).details).toBeDefined();
  }
});
