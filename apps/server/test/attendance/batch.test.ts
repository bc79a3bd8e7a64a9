import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@makerspace/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';

import { markItem, noteItem, seedHub, sendItems, type TestHub } from '../support/hub';
import { serverForFile } from '../support/use-server';

const server = await serverForFile();
let world: TestHub;
beforeEach(async () => {
  server.clock.set('2027-01-06T04:00:00Z');
  world = await seedHub(server);
});

/** A mark for the first student, stamped some time from the server's now. */
const tap = (mark: string | null, fromNow = 0, fields = {}) =>
  markItem(world.session, world.student, mark, {
    clientMarkedAt: toIso(server.clock.now() + fromNow),
    ...fields,
  });
const send = async (item: unknown, sender = world.trainer, fields = {}) =>
  (await sendItems(sender, [item], fields))[0];
const history = async () =>
  (await world.trainer.ok('GET', `/sessions/${world.session.id}/attendance/history`)).items;
const standing = async () =>
  (await world.parent.ok('GET', `/students/${world.student.id}/attendance`)).items[0]?.mark;

const applied = { status: 'applied' };
const held = (reason: string) => ({ status: 'held', reason });
const rejected = (reason: string) => ({ status: 'rejected', reason });

describe('a batch', () => {
  test('may be gzipped, and its reply echoes its id', async () => {
    const batch = {
      batchId: randomUUID(),
      items: [tap('late'), noteItem(world.session, 'homework', 'ක්‍රෝ')],
    };
    const headers = { 'content-type': 'application/json', 'content-encoding': 'gzip' };
    const { body } = await world.trainer.request(
      'POST',
      '/attendance/batch',
      gzipSync(JSON.stringify(batch)),
      headers,
    );
    expect(body).toEqual({
      batchId: batch.batchId,
      serverTime: expect.any(String),
      receipt: expect.any(String),
      results: [applied, applied],
    });
    expect(await standing()).toBe('late');
    expect((await world.parent.ok('GET', `/sessions/${world.session.id}`)).homework).toBe('ක්‍රෝ');
  });

  test('is not failed by a bad item, and stores none', async () => {
    const foreign = await seedHub(server);
    const results = await sendItems(world.trainer, [
      null,
      tap('asleep'),
      tap('present', 0, { clientMarkedAt: 'yesterday' }),
      noteItem(world.session, 'homework', 'x'.repeat(4001)),
      tap('present', 0, { sessionId: randomUUID() }),
      markItem(foreign.session, foreign.student, 'present'),
      tap('present', 0, { studentId: randomUUID() }),
      tap('present', 0, { studentId: foreign.student.id }),
      tap('present', 0, { markedBy: world.coordinator.id }),
    ]);
    expect(results).toEqual([
      ...Array(4).fill(rejected('malformed')),
      ...Array(2).fill(rejected('unknown_session')),
      ...Array(2).fill(rejected('unknown_student')),
      applied,
    ]);
    expect(await history()).toMatchObject([{ mark: 'present', markedBy: world.trainer.id }]);
  });

  test.each([
    ['2027-01-06T09:30+05:30', 'applied'],
    ['1970-01-01T00:00:00Z', 'applied'],
    ['9999-12-31T23:59:59-05:00', 'rejected'],
    ['0001-01-01T00:00:00Z', 'applied'],
    ['9998-12-31T23:59:59.999Z', 'applied'],
    ['0001-01-01T00:00:00+05:30', 'rejected'],
    ['9998-12-31T23:59:59-05:00', 'rejected'],
    ['0000-01-01T00:00:00+05:30', 'rejected'],
  ])('with a stamp of %s is %s, and its history stays readable', async (clientMarkedAt, status) => {
    expect((await send(tap('late', 0, { clientMarkedAt }))).status).toBe(status);
    expect(await history()).toHaveLength(status === 'applied' ? 1 : 0);
  });

  test('holds up to 1,000 items', async () => {
    const items = Array.from({ length: 1001 }, (_, index) => tap('present', index));
    const tooMany = await world.trainer.post('/attendance/batch', { batchId: randomUUID(), items });
    expect([tooMany.status, await history()]).toEqual([413, []]);
    await sendItems(world.trainer, items.slice(1));
    expect(await history()).toHaveLength(1000);
  });

  test.each([
    ['broken JSON', Buffer.from('{"batchId":'), {}, 400],
    ['broken gzip', Buffer.from('not gzip'), { 'content-encoding': 'gzip' }, 400],
    [
      'too much once unzipped',
      gzipSync(Buffer.alloc(20e6, ' ')),
      { 'content-encoding': 'gzip' },
      413,
    ],
  ])('of %s is refused', async (_, bytes, headers, status) => {
    const reply = await world.trainer.request('POST', '/attendance/batch', bytes, {
      'content-type': 'application/json',
      ...headers,
    });
    expect([reply.status, typeof reply.body.code]).toEqual([status, 'string']);
  });

  test('keeps a note whole but for what a database cannot store', async () => {
    await send(noteItem(world.session, 'classwork', "a\0b\ud800 🤖\n'); --"));
    expect((await history())[0].text).toBe("ab 🤖\n'); --");
  });
});

describe('a repeated id', () => {
  test('changes nothing, also when sent many times at once', async () => {
    const item = tap('absent');
    const results = await Promise.all(
      Array.from({ length: 10 }, () => sendItems(world.trainer, [item, item])),
    );
    expect(results.flat()).toEqual(Array(20).fill(applied));
    expect(await send({ ...item, mark: 'present' })).toEqual(applied);
    expect([await standing(), (await history()).length]).toEqual(['absent', 1]);
  });

  test('is told if it has since lost', async () => {
    const item = tap('absent');
    await sendItems(world.trainer, [item, tap('late', 1000)]);
    expect(await send(item)).toEqual({ status: 'superseded', current: 'late' });
  });

  test('is not acknowledged for another child', async () => {
    const item = tap('absent');
    await send(item);
    expect(await send({ ...item, studentId: world.students[1].id })).toEqual(rejected('malformed'));
  });
});

describe('rank', () => {
  test('goes to the latest stamp, then the greater id', async () => {
    const late = tap('late', 1000, { id: '80000000-0000-4000-8000-000000000000' });
    await send(late);
    const lost = { status: 'superseded', current: 'late' };
    expect(await send(tap('absent'))).toEqual(lost);
    expect(await send({ ...late, mark: 'absent', id: late.id.replace('8', '7') })).toEqual(lost);
    expect(await send({ ...late, mark: 'excused', id: late.id.replace('8', '9') })).toEqual(
      applied,
    );
  });

  test("keeps a colleague's later fill from erasing an absence", async () => {
    await send(tap('absent'));
    const fill = tap('present', MINUTE_MS, { fill: true });
    expect(await send(fill, world.coordinator)).toEqual({
      status: 'superseded',
      current: 'absent',
    });
  });

  test('lets a mark be cleared', async () => {
    await sendItems(world.trainer, [tap('absent'), tap(null, 2000)]);
    expect(await standing()).toBeUndefined();
    expect(await send(tap('late', 1000))).toEqual({ status: 'superseded', current: null });
  });

  test('does not let a phone that is a year fast win for ever', async () => {
    expect(await send(tap('absent', 365 * DAY_MS))).toEqual(applied);
    expect(await send(tap('present'), world.coordinator)).toEqual(applied);
    expect(await standing()).toBe('present');
    expect(
      (await history()).map((entry) => [entry.mark, entry.doubtful, entry.status]).sort(),
    ).toEqual([
      ['absent', true, 'superseded'],
      ['present', false, 'applied'],
    ]);
  });

  test('settles concurrent batches on the highest-ranked item', async () => {
    const marks = Array.from({ length: 24 }, (_, index) =>
      tap(index === 7 ? 'excused' : 'late', index === 7 ? MINUTE_MS : index),
    );
    await Promise.all(marks.map((item) => send(item)));
    expect([await standing(), (await history()).length]).toEqual(['excused', 24]);
  });
});

describe('held', () => {
  test('the lock judges when a mark was made, and not when it arrived', async () => {
    const madeOnTheDay = tap('absent');
    server.clock.advance(9 * DAY_MS);
    expect(await send(madeOnTheDay)).toEqual(applied);
    expect(await send(tap('late'))).toEqual(held('after_lock'));
    expect(await standing()).toBe('absent');
  });

  test('the lock starts 7 days after the end, to the millisecond', async () => {
    const limit = Date.parse(world.session.endsAt) + 7 * DAY_MS;
    server.clock.set(limit + HOUR_MS);
    expect(await send(tap('late', 0, { clientMarkedAt: toIso(limit) }))).toEqual(applied);
    expect(await send(tap('late', 0, { clientMarkedAt: toIso(limit + 1) }))).toEqual(
      held('after_lock'),
    );
  });

  test('a stamp from before the session existed does not get round the lock', async () => {
    server.clock.advance(9 * DAY_MS);
    expect(await send(tap('late', -400 * DAY_MS))).toEqual(held('after_lock'));
  });

  test('a mark that arrives after 30 days, again when repeated', async () => {
    const item = tap('absent');
    server.clock.advance(31 * DAY_MS);
    expect([await send(item), await send(item)]).toEqual([
      held('arrived_late'),
      held('arrived_late'),
    ]);
    expect([await standing(), (await history()).length]).toEqual([undefined, 1]);
  });

  test('a child of the hub who is not on the roster', async () => {
    const joinsTomorrow = await world.addStudent({ startDate: '2027-01-07' });
    expect(await send(markItem(world.session, joinsTomorrow, 'present'))).toEqual(
      held('not_on_roster'),
    );
  });

  test('a doubtful tap that loses to a different mark', async () => {
    await send(tap('present'), world.coordinator);
    expect(await send(tap('absent', HOUR_MS))).toEqual(held('doubtful_clock'));
    expect((await send(tap('present', HOUR_MS))).status).toBe('superseded');

    const deviceTime = toIso(server.clock.now() - HOUR_MS);
    const sendWith = (clockOffsetMs: number) =>
      send(tap('late', 1000, { clockOffsetMs }), world.trainer, { deviceTime });
    expect(await sendWith(0)).toEqual(held('doubtful_clock'));
    expect(await sendWith(HOUR_MS)).toEqual(applied);
  });

  test('from a replaced phone: what it made afterwards, or what would change a value from elsewhere', async () => {
    const old = await server.signIn(world.trainer.phone, { platform: 'phone' });
    const [, second, third] = world.students.map(({ id }) => ({ studentId: id }));
    await send(tap('present', 0, second), old);
    await send(tap('present', 0, third), world.coordinator);
    const queued = [
      tap('absent', 1000),
      tap('late', 1000, second),
      tap('present', 1000, third),
      tap('late', 2000, third),
      tap('late', -1000, third),
    ];
    server.clock.advance(HOUR_MS);
    await server.signIn(world.trainer.phone, { platform: 'phone' });

    expect(await sendItems(old, [...queued, tap('excused', 1000)])).toEqual([
      applied,
      applied,
      applied,
      held('replaced_phone'),
      { status: 'superseded' },
      held('replaced_phone'),
    ]);
  });

  test('from someone who left the staff, for 30 days', async () => {
    await world.coordinator.ok('DELETE', `/hubs/${world.hub.id}/staff/${world.trainer.id}/trainer`);
    expect(await send(tap('late'))).toEqual(held('former_staff'));
    server.clock.advance(31 * DAY_MS);
    expect(await send(tap('late'))).toEqual(rejected('unknown_session'));
  });
});

test('only coordinators see the number of a marker who has left the staff', async () => {
  const leaver = await world.addStaff();
  await send(tap('late'), leaver);
  expect((await history())[0].markedByPhone).toBe(leaver.phone);
  await world.coordinator.ok('DELETE', `/hubs/${world.hub.id}/staff/${leaver.id}/trainer`);
  expect((await history())[0].markedByPhone).toBeNull();
  const { items } = await world.coordinator.ok(
    'GET',
    `/sessions/${world.session.id}/attendance/history`,
  );
  expect(items[0].markedByPhone).toBe(leaver.phone);
});
