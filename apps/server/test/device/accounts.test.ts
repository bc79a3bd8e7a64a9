import { describe, expect, test } from 'vitest';

import { markItem, sendItems } from '../support/hub';
import { createPhone, offline, online } from './phone';
import { useWorld } from './world';

const world = useWorld();
const cached = () => [...world.phone.disk.records.keys()].filter((key) => key.startsWith('cache/'));
const replacePhone = async () => (await createPhone(world.server)).signIn(world.trainer);

describe('a session that ends', () => {
  test('a 401 keeps the queue through a restart offline and a new sign-in', async () => {
    const { phone, session, students, trainer } = world;
    await phone.take(session, students, 'present');
    await phone.app.register.writeNote(session.id, 'classwork', 'Built a buzzer');
    await trainer.ok('POST', '/auth/sign-out', { everywhere: true });
    await phone.app.sync.check();
    phone.network = offline;
    await phone.restart();
    expect(phone.session()).toMatchObject({
      user: null,
      ended: { reason: 'unauthorized', unsynced: 4 },
    });
    expect([cached(), phone.keychain.records.size]).toEqual([[], 0]);

    phone.network = online;
    await phone.signIn(trainer);
    expect(phone.session().ended).toBeNull();
    expect(phone.shown(session, 'classwork')).toBe('Built a buzzer');
    expect(phone.queue().items).toEqual([]);
    expect(phone.app.offline.store.getState().sessions[0].entries).toMatchObject(
      Object.fromEntries(students.map(({ id }) => [id, { value: 'present' }])),
    );
  });

  test("the next user of a phone neither sees nor sends the last one's queue", async () => {
    const { phone, session, students, trainer, addStaff } = world;
    phone.network = offline;
    await phone.take(session, students, 'present');
    await phone.app.signOut();
    expect(phone.app.offline.store.getState().sessions).toEqual([]);
    expect([cached(), phone.keychain.records.size, phone.badge()]).toEqual([[], 0, 0]);

    phone.network = online;
    await phone.signIn(await addStaff());
    expect([phone.badge(), await world.history()]).toEqual([0, []]);

    await phone.app.signOut();
    await phone.signIn(trainer);
    expect((await world.history()).map(({ markedBy }) => markedBy)).toEqual(
      Array(3).fill(trainer.id),
    );
  });

  test("a send that outlives its user never carries the next user's items", async () => {
    const { phone, server, session, students, trainer, addStaff } = world;
    const colleague = await addStaff();
    await phone.take(session, [students[0]], 'late');
    phone.network = async (request, deliver) => {
      const reply = await deliver(request);
      phone.network = online;
      await phone.app.signOut();
      await phone.app.signIn({
        phone: colleague.phone,
        code: await server.codeFor(colleague.phone),
        platform: 'phone',
      });
      await phone.take(session, [students[1]], 'absent');
      return reply;
    };
    await phone.app.sync.sync();
    await phone.app.sync.sync();
    const authors = Object.fromEntries((await world.history()).map((it) => [it.mark, it.markedBy]));
    expect(authors).toEqual({ late: trainer.id, absent: colleague.id });
  });

  test('a refresh that lands after a sign-out stores and shows nothing', async () => {
    const { phone, addSession } = world;
    await addSession();
    phone.network = async (request, deliver) => {
      const reply = await deliver(request);
      if (request.path.startsWith('/offline')) await phone.app.signOut();
      return reply;
    };
    await phone.app.sync.sync();
    expect([cached(), phone.app.offline.store.getState().sessions]).toEqual([[], []]);
  });

  test('a late 401 for an old token leaves the new session alone', async () => {
    const { phone, server, trainer } = world;
    phone.network = async (request, deliver) => {
      phone.network = online;
      await trainer.ok('POST', '/auth/sign-out', { everywhere: true });
      await phone.app.signIn({
        phone: trainer.phone,
        code: await server.codeFor(trainer.phone),
        platform: 'phone',
      });
      return deliver(request);
    };
    await expect(phone.app.client.call('GET /me')).rejects.toMatchObject({
      status: 401,
    });
    expect(phone.session().user.id).toBe(trainer.id);
  });

  test('signing out everywhere needs the server, and otherwise changes nothing', async () => {
    const { phone, trainer } = world;
    phone.network = offline;
    await expect(phone.app.signOut({ everywhere: true })).rejects.toMatchObject({
      code: 'offline',
    });
    expect(phone.session().user.id).toBe(trainer.id);
  });
});

test('a parent who is made a trainer has the rosters after one check', async () => {
  const { phone, hub, parent, coordinator, session } = world;
  await phone.app.signOut();
  await phone.signIn(parent);
  await coordinator.ok('POST', `/hubs/${hub.id}/staff`, { phone: parent.phone, role: 'trainer' });
  await phone.app.sync.check();
  expect(phone.app.offline.store.getState().sessions).toMatchObject([{ id: session.id }]);
});

describe('a replaced phone', () => {
  test('pushes its queue before the check, then signs out and says why', async () => {
    const { phone, session, students } = world;
    await phone.take(session, students, 'present');
    await replacePhone();
    phone.requests.length = 0;
    await phone.app.sync.check();
    expect(phone.requests.map(({ path }) => path)).toEqual([
      '/attendance/batch',
      '/me',
      expect.stringMatching(/^\/offline\?/),
    ]);
    expect(await world.marks()).toEqual(['present', 'present', 'present']);
    expect(phone.session()).toMatchObject({
      user: null,
      ended: { reason: 'device_changed', unsynced: 0 },
    });
    expect([cached(), phone.keychain.records.size]).toEqual([[], 0]);
  });

  test('keeps its token only for sending what is left, unsaved taps included', async () => {
    const { phone, session, student } = world;
    await phone.app.register.mark(session.id, student.id, 'late');
    await replacePhone();
    phone.network = (request, deliver) =>
      (request.path === '/me' ? online : offline)(request, deliver);
    await phone.app.sync.check();
    await phone.restart();
    expect(phone.session()).toMatchObject({
      user: null,
      ended: { reason: 'device_changed', unsynced: 1 },
    });
    expect(phone.app.account.credentials()).toBeNull();

    phone.network = online;
    phone.requests.length = 0;
    await phone.app.sync.check();
    expect(phone.requests.map(({ path }) => path)).toEqual(['/attendance/batch']);
    expect((await world.marks())[0]).toBe('late');
    expect([phone.session().ended.unsynced, phone.keychain.records.size]).toEqual([0, 0]);
  });

  test('shows its owner, on their return, what was held', async () => {
    const { phone, server, session, student, trainer, coordinator } = world;
    await sendItems(coordinator, [markItem(session, student, 'excused')]);
    await replacePhone();
    server.clock.advance(60_000);
    await phone.take(session, [student], 'absent');
    await phone.app.sync.check();
    await phone.signIn(trainer);
    expect(phone.queue().outcomes).toMatchObject([
      { result: { status: 'held', reason: 'replaced_phone' } },
    ]);
  });

  test('a browser replaces nothing', async () => {
    const { phone, server, trainer } = world;
    await (await createPhone(server, { platform: 'web' })).signIn(trainer);
    await phone.app.sync.check();
    expect(phone.session().user.id).toBe(trainer.id);
  });
});
