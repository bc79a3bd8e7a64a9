import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { createClient } from '../support/client';
import { POSTGRES_URL } from '../support/database';
import { markItem, newPhone, seedHub, sendItems, type TestHub } from '../support/hub';
import { startSending } from '../support/load';
import { spawnServer } from '../support/process';
import { startServer, type TestServer } from '../support/server';
import { openSocket } from '../support/socket';

describe.runIf(POSTGRES_URL)('two processes on one PostgreSQL and one files directory', () => {
  let setup: TestServer;
  let world: TestHub;
  let servers: Awaited<ReturnType<typeof spawnServer>>[];
  beforeAll(async () => {
    setup = await startServer();
    world = await seedHub(setup);
    servers = await Promise.all([spawnServer(setup.settings), spawnServer(setup.settings)]);
  });
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await setup.stop();
  });
  const via = (index: number, token?: string) => createClient(servers[index % 2].url, token);

  test('a sign-in on one signs out a phone that is connected to the other', async () => {
    const { phone } = world.trainer;
    const signIn = async (index: number) =>
      via(index).ok('POST', '/auth/verify', {
        phone,
        code: await setup.codeFor(phone),
        deviceId: `phone ${index}`,
      });
    const socket = await openSocket(servers[0].url, (await signIn(0)).token);
    await signIn(1);
    await vi.waitFor(() => expect(socket.types.at(-1)).toBe('device_changed'), 10_000);
  });

  test("a mark on one reaches a parent's socket on the other", async () => {
    const socket = await openSocket(servers[0].url, world.parent.token);
    await sendItems(via(1, world.trainer.token), [markItem(world.session, world.student, 'late')]);
    await vi.waitFor(() => expect(socket.types).toContain('changed'), 10_000);
  });

  test('the throttle and the count of wrong codes hold across both', async () => {
    const phone = newPhone();
    const statuses = async (path: string, body: object) => {
      const replies = await Promise.all(
        Array.from({ length: 12 }, (_, index) => via(index).post(path, body)),
      );
      return replies.map(({ status }) => status).filter((status) => status !== 429);
    };
    expect(await statuses('/auth/request-code', { phone })).toEqual([204]);
    expect(await statuses('/auth/verify', { phone, code: '000000', deviceId: 'a' })).toEqual([
      401, 401, 401, 401,
    ]);
  });

  test('killing either under load loses nothing, and leaves the right mark standing', async () => {
    let turn = 0;
    const load = startSending(world, () => servers[turn++ % 2].url);
    for (const index of [0, 1, 0, 1]) {
      await load.progress(200);
      await servers[index].stop('SIGKILL');
      await load.progress();
      servers[index] = await spawnServer(setup.settings);
    }
    expect(await load.stopAndFindLost()).toEqual([]);

    // Every stamp is the same, so the greatest id must stand.
    const path = `/sessions/${world.session.id}/attendance/history?studentId=${world.student.id}`;
    const { items } = await world.trainer.ok('GET', path);
    const standing = items.filter(({ status }) => status === 'applied').map(({ id }) => id);
    expect(standing).toEqual([
      items
        .map(({ id }) => id)
        .sort()
        .at(-1),
    ]);
  });
});
