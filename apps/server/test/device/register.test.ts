import { describe, expect, test } from 'vitest';

import { markItem, sendItems } from '../support/hub';
import { offline, online } from './phone';
import { useWorld } from './world';

const world = useWorld();
const queueKeys = () =>
  [...world.phone.disk.records.keys()].filter((key) =>
    /^queue\/.*\/(item\/|unsaved\/|outcome\/|failures)/.test(key),
  );

describe('taps and Save', () => {
  test('a tap is kept back until Save, and the badge counts students, not taps', async () => {
    const { phone, session, student, students } = world;
    await phone.app.register.mark(session.id, student.id, 'late');
    await phone.app.sync.sync();
    expect(await world.marks()).toEqual([null, null, null]);

    await phone.take(session, students, 'present');
    await phone.take(session, [student], 'absent');
    await phone.app.register.writeNote(session.id, 'homework', 'Sketch the circuit');
    await phone.app.queue.save();
    expect(phone.badge()).toBe(3);

    await phone.app.sync.sync();
    expect(await world.marks()).toEqual(['absent', 'present', 'present']);
    expect(phone.shown(session, 'homework')).toBe('Sketch the circuit');
    expect(phone.queue().outcomes).toEqual([]);
    expect(queueKeys()).toEqual([]);
  });

  test('taps left unsaved by a killed app are queued at the next launch, offline', async () => {
    const { phone, session, student } = world;
    phone.network = offline;
    await phone.app.register.mark(session.id, student.id, 'late');
    await phone.restart();
    expect(phone.badge()).toBe(1);
    expect(phone.shown(session, student.id)).toBe('late');
    expect(phone.app.offline.store.getState().sessions[0].roster).toHaveLength(3);
  });

  test("a slip that is undone before Save cannot erase a colleague's mark", async () => {
    const { phone, session, student, coordinator } = world;
    await sendItems(coordinator, [markItem(session, student, 'excused')]);
    await phone.app.register.mark(session.id, student.id, 'absent');
    await phone.take(session, [student], null);
    await phone.app.sync.sync();
    expect(await world.history()).toHaveLength(1);
    expect(phone.shown(session, student.id)).toBe('excused');
  });

  test('"mark all present" fills only unmarked rows, and never erases an absence', async () => {
    const { phone, session, students, coordinator } = world;
    await sendItems(coordinator, [markItem(session, students[1], 'absent')]);
    await phone.app.register.mark(session.id, students[0].id, 'late');
    await phone.app.register.fill(session.id, 'present');
    await phone.app.queue.save();
    await phone.app.sync.sync();
    expect(await world.marks()).toEqual(['late', 'absent', 'present']);
    expect(phone.queue().outcomes).toMatchObject([
      { item: { studentId: students[1].id }, result: { status: 'superseded', current: 'absent' } },
    ]);

    await phone.take(session, [students[1]], 'late');
    await phone.app.sync.sync();
    expect(phone.queue().outcomes).toEqual([]);
    expect(queueKeys()).toEqual([]);
  });

  test('an acknowledged mark never shows an older value, even if the refresh fails', async () => {
    const { phone, session, student } = world;
    await phone.take(session, [student], 'absent');
    await phone.app.sync.sync();
    await phone.take(session, [student], 'late');

    const seen = new Set();
    for (const { store } of [phone.app.queue, phone.app.offline])
      store.subscribe(() => seen.add(phone.shown(session, student.id)));
    phone.network = (request, deliver) =>
      (request.path.startsWith('/offline') ? offline : online)(request, deliver);
    await phone.app.sync.sync();
    await phone.restart();
    expect([...seen, phone.shown(session, student.id), phone.badge()]).toEqual(['late', 'late', 0]);
  });

  test('a late joiner is not on the rosters of earlier sessions', async () => {
    const { phone, session, addSession, addStudent } = world;
    const earlier = await addSession('2027-01-02T04:00:00Z');
    const joiner = await addStudent({ startDate: '2027-01-05' });
    await phone.app.sync.sync();
    const onRoster = phone.app.offline.store
      .getState()
      .sessions.map((it) => [it.id, it.roster.includes(joiner.id)]);
    expect(onRoster).toEqual([
      [earlier.id, false],
      [session.id, true],
    ]);
  });
});

describe('the disk', () => {
  test('when it is full the caches give way, and then a tap fails without being shown', async () => {
    const { phone, session, students } = world;
    phone.disk.capacity = phone.disk.used();
    await phone.app.register.mark(session.id, students[0].id, 'late');

    phone.disk.capacity = phone.disk.used();
    await expect(
      phone.app.register.mark(session.id, students[1].id, 'absent'),
    ).rejects.toMatchObject({
      code: 'storage_failed',
    });
    expect(phone.shown(session, students[1].id)).toBeNull();

    await phone.app.queue.save();
    await phone.app.sync.sync();
    expect(await world.marks()).toEqual(['late', null, null]);

    phone.disk.capacity = Infinity;
    await phone.app.sync.sync();
    await phone.restart();
    expect(phone.shown(session, students[0].id)).toBe('late');
  });

  test.each(['{"id":', '{}', 'null', ''])(
    'the unreadable record %j is reported and kept',
    async (junk) => {
      const { phone, session, students } = world;
      await phone.take(session, students, 'present');
      const [damaged] = queueKeys();
      phone.disk.records.set(damaged, junk);
      await phone.restart();
      await phone.app.sync.sync();
      expect(await world.marks()).toEqual([null, 'present', 'present']);
      expect(phone.queue().unreadable).toHaveLength(1);
      expect(phone.disk.records.get(damaged)).toBe(junk);

      await phone.app.queue.discard(phone.queue().unreadable);
      expect(queueKeys()).toEqual([]);
    },
  );

  test('damaged offline data is fetched again whole', async () => {
    const { phone, session } = world;
    const key = [...phone.disk.records.keys()].find((each) =>
      each.endsWith(`session/${session.id}`),
    );
    phone.disk.records.set(key, '{"ros');
    await phone.restart();
    await phone.app.sync.sync();
    await phone.restart();
    expect(phone.app.offline.store.getState().sessions).toMatchObject([{ id: session.id }]);
  });
});

describe('two tabs', () => {
  test('neither overwrites the other, and each mark is sent once', async () => {
    const { phone, session, students } = world;
    const tabs = [phone.app, await phone.launch()];
    await Promise.all(
      tabs.map((tab, index) => tab.register.mark(session.id, students[index].id, 'late')),
    );
    await Promise.all(tabs.map((tab) => tab.queue.save()));
    phone.requests.length = 0;
    await Promise.all(tabs.map((tab) => tab.sync.send()));
    expect(phone.requests).toHaveLength(1);
    expect(await world.marks()).toEqual(['late', 'late', null]);
    expect(tabs.map((tab) => tab.queue.store.getState().items)).toEqual([[], []]);
  });

  test('undoing a tap that the other tab has already sent still takes effect', async () => {
    const { phone, session, student } = world;
    await phone.app.register.mark(session.id, student.id, 'absent');
    await (await phone.launch()).sync.send();
    await phone.take(session, [student], null);
    await phone.app.sync.sync();
    expect(await world.marks()).toEqual([null, null, null]);
    expect(await world.history()).toHaveLength(2);
  });
});
