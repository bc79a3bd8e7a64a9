import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { gunzipSync } from 'node:zlib';

import { DAY_MS } from '@makerspace/domain/time';
import { ApiError } from '@makerspace/sync/api-error';
import { needsAttention } from '@makerspace/sync/queue-items';
import { createTransport } from '@makerspace/sync/transport';
import { describe, expect, onTestFinished, test } from 'vitest';

import { offline, online } from './phone';
import { useWorld } from './world';

const world = useWorld({ studentCount: 20 });
const itemsIn = (request) => JSON.parse(gunzipSync(request.body).toString()).items;
const attention = () => Object.values(world.phone.queue().failures).filter(needsAttention).length;

describe('sending', () => {
  test('one refused mark does not block the others, and waits for a retry or a discard', async () => {
    const { phone, session, students } = world;
    await phone.take({ id: randomUUID() }, [students[0]], 'present');
    await phone.take(session, students.slice(1), 'present');
    await phone.app.sync.sync();
    expect((await world.marks()).filter(Boolean)).toHaveLength(19);

    await phone.restart();
    const [refused] = phone.queue().items;
    expect(phone.queue().failures).toEqual({
      [refused.id]: { attempts: 1, lastError: 'unknown_session', rejected: true },
    });
    phone.requests.length = 0;
    await phone.app.sync.catchUp();
    expect(phone.requests).toEqual([]);

    await phone.app.queue.retryRejected();
    await phone.app.sync.send();
    expect(phone.requests.flatMap(itemsIn)).toEqual([refused]);
    await phone.app.queue.discard([refused.id]);
    await phone.restart();
    expect([phone.badge(), attention()]).toEqual([0, 0]);
  });

  test('a mark made on the day applies nine days later', async () => {
    const { phone, server, session, student } = world;
    await phone.take(session, [student], 'late');
    server.clock.advance(9 * DAY_MS);
    await phone.app.sync.sync();
    expect((await world.marks())[0]).toBe('late');
  });

  test('a correction after the lock is held, and shown until its value stands', async () => {
    const { phone, server, session, student } = world;
    server.clock.advance(9 * DAY_MS);
    await phone.take(session, [student], 'late');
    await phone.app.sync.sync();
    await phone.restart();
    expect(phone.queue().outcomes).toMatchObject([
      { result: { status: 'held', reason: 'after_lock' } },
    ]);
    expect([phone.badge(), phone.shown(session, student.id)]).toEqual([0, null]);
  });

  test('a lost reply leaves one mark and one history entry', async () => {
    const { phone, session, student } = world;
    await phone.take(session, [student], 'late');
    phone.network = (request, deliver) =>
      deliver(request).then(() => Promise.reject(new ApiError('timeout')));
    await phone.app.sync.sync();
    expect(phone.badge()).toBe(1);
    phone.network = online;
    await phone.app.sync.catchUp();
    expect(phone.badge()).toBe(0);
    expect(await world.history()).toMatchObject([{ mark: 'late' }]);
  });

  test('a change made while its mark is in flight ends on the server', async () => {
    const { phone, session, student } = world;
    await phone.take(session, [student], 'absent');
    phone.network = async (request, deliver) => {
      phone.network = offline;
      await phone.take(session, [student], 'late');
      return deliver(request);
    };
    await phone.app.sync.sync();
    expect(phone.queue().items).toMatchObject([{ mark: 'late' }]);
    expect(phone.shown(session, student.id)).toBe('late');
    phone.network = online;
    await phone.app.sync.catchUp();
    expect((await world.marks())[0]).toBe('late');
  });

  test('being offline is no failed attempt, but the fifth failure needs attention', async () => {
    const { phone, session, student } = world;
    await phone.take(session, [student], 'late');
    phone.network = offline;
    for (let run = 0; run < 6; run++) await phone.app.sync.catchUp();
    expect(phone.queue().failures).toEqual({});

    phone.network = async () => ({ status: 502, body: '<h1>Bad gateway</h1>' });
    const flagged = [];
    for (let run = 0; run < 5; run++) {
      await phone.restart();
      await phone.app.sync.catchUp();
      flagged.push(attention());
    }
    expect(flagged).toEqual([0, 0, 0, 0, 1]);

    phone.network = online;
    await phone.app.sync.catchUp();
    expect([phone.badge(), attention()]).toEqual([0, 0]);
  });

  test('a queue that cannot be sent does not keep the rosters from a new sign-in', async () => {
    const { phone, session, student, trainer } = world;
    await phone.take(session, [student], 'late');
    await phone.app.signOut();
    phone.network = (request, deliver) =>
      request.path === '/attendance/batch'
        ? Promise.reject(new ApiError('timeout'))
        : deliver(request);
    await phone.signIn(trainer);
    expect(phone.badge()).toBe(1);
    expect(phone.app.offline.store.getState().sessions).toHaveLength(1);
  });

  test('after a time-out the batches are smaller', async () => {
    const { phone, session, students } = world;
    await phone.take(session, students, 'present');
    phone.requests.length = 0;
    phone.network = (request, deliver) =>
      itemsIn(request).length > 10 ? Promise.reject(new ApiError('timeout')) : deliver(request);
    for (let run = 0; run < 2; run++) await phone.app.sync.send();
    expect(phone.requests.map((request) => itemsIn(request).length)).toEqual([20, 10, 10]);
    expect(phone.badge()).toBe(0);
  });

  test('600 marks go in one request of under 25 kB, with ids that sort by time', async () => {
    const { phone, server, students, addSession } = world;
    for (let count = 0; count < 30; count++) {
      server.clock.advance(DAY_MS / 4);
      await phone.take(await addSession(), students, 'present');
    }
    phone.requests.length = 0;
    await phone.app.sync.send();
    expect(phone.requests).toHaveLength(1);
    expect(phone.requests[0].body.length).toBeLessThan(25_000);
    const times = itemsIn(phone.requests[0]).map(({ id }) => id.slice(0, 15));
    expect(times).toHaveLength(600);
    expect(times).toEqual(times.toSorted());
    expect(phone.queue()).toMatchObject({ items: [], outcomes: [] });
  });
});

describe("replies that are not our server's", () => {
  const json = (status, body) => (response) =>
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  const applied = {
    batchId: randomUUID(),
    serverTime: '2020-01-01T00:00:00Z',
    results: [{ status: 'applied' }],
  };

  test.each([
    ['a sign-in page', (response) => response.end('<html>Log in to the Wi-Fi</html>')],
    ['a redirect', (response) => response.writeHead(302, { location: '/portal' }).end()],
    ['silence', () => {}],
    ['an empty success', (response) => response.writeHead(204).end()],
    ['a foreign 401', json(401, { error: 'Pay first' })],
    ['a 401 with a foreign code', json(401, { code: 'login', message: 'Pay first' })],
    ["another batch's reply", json(200, applied)],
  ])('%s leaves the queue, the rosters and the session whole', async (_, answer) => {
    const { phone, session, student, trainer } = world;
    const portal = createServer((_request, response) => answer(response)).listen(0, '127.0.0.1');
    await once(portal, 'listening');
    onTestFinished(() => void portal.close().closeAllConnections());
    phone.network = createTransport(() => `http://127.0.0.1:${portal.address().port}`, 200);

    await phone.app.sync.check();
    await phone.app.sync.sync();
    await phone.take(session, [student], 'late');
    await phone.app.sync.check();
    expect(phone.app.sync.store.getState().error).not.toBeNull();
    await phone.restart();
    expect(phone.badge()).toBe(1);
    expect(phone.session().user.id).toBe(trainer.id);
    expect(phone.app.offline.store.getState().sessions).toHaveLength(1);
    expect(phone.app.clock.store.getState().offsetMs).toBe(0);
  });
});
