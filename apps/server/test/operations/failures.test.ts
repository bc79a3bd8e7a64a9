import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createPhone } from '../device/phone';
import { administer, POSTGRES_URL } from '../support/database';
import { markItem, noteItem, seedHub, sendItems } from '../support/hub';
import { startSending } from '../support/load';
import { startServer } from '../support/server';
import { openSocket } from '../support/socket';

async function start({ onDisk = true } = {}) {
  const server = await startServer({ onDisk });
  onTestFinished(() => server.stop());
  return { server, world: await seedHub(server) };
}

test.skipIf(POSTGRES_URL)(
  'a full disk acknowledges nothing, and the phone sends again',
  async () => {
    // The limit on pages holds for one connection, and a database in memory has only that one.
    const { server, world } = await start({ onDisk: false });
    const phone = await createPhone(server);
    await phone.signIn(world.trainer);
    const limitPages = (pages: number) =>
      sql.raw(`pragma max_page_count = ${pages}`).execute(server.ctx.db);

    await limitPages(1);
    const long = 'අ'.repeat(4000);
    const items = [
      markItem(world.session, world.student, 'late'),
      noteItem(world.session, 'outcomes', long),
    ];
    const refused = await world.trainer.post('/attendance/batch', { batchId: randomUUID(), items });
    expect([refused.status, refused.body.code]).toEqual([503, 'unavailable']);
    expect(server.logLines.join('')).toContain('SQLITE_FULL');

    await phone.app.register.writeNote(world.session.id, 'homework', long);
    await phone.take(world.session, world.students, 'present');
    await phone.app.sync.send();
    const history = () =>
      world.coordinator.ok('GET', `/sessions/${world.session.id}/attendance/history`);
    expect([phone.badge(), (await history()).items]).toEqual([3, []]);

    await limitPages(1e9);
    await phone.app.sync.send();
    expect([phone.badge(), (await history()).items.length]).toEqual([0, 4]);
  },
);

test.skipIf(POSTGRES_URL)(
  "a failure on the recorder's thread keeps nothing and is logged, and the retry reaches the parent",
  async () => {
    const { server, world } = await start();
    const parent = await openSocket(server.url, world.parent.token);
    const items = [markItem(world.session, world.student, 'late')];
    const history = () =>
      world.coordinator.ok('GET', `/sessions/${world.session.id}/attendance/history`);

    await sql`create trigger fault before update on sessions
      begin select raise(fail, 'Planted fault'); end`.execute(server.ctx.db);
    for (let attempt = 0; attempt < 3; attempt++) {
      const batch = { batchId: randomUUID(), items };
      expect((await world.trainer.post('/attendance/batch', batch)).status).toBe(503);
    }
    expect(server.logLines.join('')).toMatch(/SQLITE_CONSTRAINT_TRIGGER.*Planted fault/);
    expect([(await history()).items, parent.types]).toEqual([[], ['ready']]);

    await sql`drop trigger fault`.execute(server.ctx.db);
    await sendItems(world.trainer, items);
    expect((await history()).items).toMatchObject([{ mark: 'late', status: 'applied' }]);
    await vi.waitFor(() => expect(parent.types).toContain('changed'), 15_000);
  },
);

test("marks and the hub's other writes take turns, and all succeed", async () => {
  const { server, world } = await start();
  const load = startSending(world, () => server.url);
  for (let added = 0; added < 20; added++) {
    await load.progress(2);
    await world.coordinator.ok('POST', '/students', { hubId: world.hub.id, guardianPhones: [] });
  }
  expect(await load.stopAndFindLost()).toEqual([]);
  expect(server.logLines.filter((line) => line.includes('"status":503'))).toEqual([]);
});

test.runIf(POSTGRES_URL)(
  'a lost database signs nobody out, and all works once it is back',
  async () => {
    const { server, world } = await start();
    const phone = await createPhone(server);
    await phone.signIn(world.trainer);
    const parent = await openSocket(server.url, world.parent.token);
    const name = new URL(server.settings.DATABASE_URL).pathname.slice(1);

    await administer(`alter database ${name} allow_connections false`);
    await administer(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
    );
    await phone.take(world.session, world.students, 'present');
    await phone.app.sync.check();
    expect([phone.badge(), phone.session().user?.id]).toEqual([3, world.trainer.id]);
    expect((await world.parent.get('/me')).status).toBe(503);

    await administer(`alter database ${name} allow_connections true`);
    await vi.waitFor(() => expect(parent.types).toContain('access_changed'), 15_000);
    await phone.app.sync.check();
    expect(phone.badge()).toBe(0);
    await sendItems(world.coordinator, [noteItem(world.session, 'homework', 'Read')]);
    await vi.waitFor(() => expect(parent.types).toContain('changed'), 15_000);
  },
);
