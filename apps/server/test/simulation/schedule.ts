import assert from 'node:assert/strict';
import { setImmediate as settle } from 'node:timers/promises';

import { MARKS } from '@makerspace/domain/attendance/marks';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@makerspace/domain/time';
import type { Device } from '@makerspace/sync/create-device';
import { findSession } from '@makerspace/sync/offline-data';

import { seedHub } from '../support/hub';
import type { TestServer } from '../support/server';
import { createHandset, type Handset } from './handset';
import { createNetwork } from './network';
import { createRandom } from './random';
import { createRules } from './rules';
import { createTapLog, queueOf, shownOn, userOf } from './taps';

const STEPS = 120;
const CLOCK_ERRORS = [0, 0, 2 * MINUTE_MS, -HOUR_MS, HOUR_MS, -400 * DAY_MS, 365 * DAY_MS];
const PAUSES = [MINUTE_MS, 10 * MINUTE_MS, 5 * HOUR_MS, 2 * DAY_MS, 9 * DAY_MS];
const FAILURES_SHOWN = ['storage_failed', 'unauthorized'];

/** One seeded life of a hub: three staff, three phones and a browser, and everything going wrong. */
export async function runSchedule(server: TestServer, seed: number) {
  const random = createRandom(seed);
  server.clock.stop('2027-01-06T04:00:00Z');
  const world = await seedHub(server);
  const users = [world.trainer, world.coordinator, await world.addStaff()];
  const sessions = [world.session, await world.addSession(server.clock.now() - 6 * DAY_MS)];
  const subjects = [...world.students.map(({ id }) => id), 'homework'];
  const rules = createRules(sessions, server.clock.now());
  const network = createNetwork(server, rules, random);
  const handsets = (['phone', 'phone', 'phone', 'web'] as const).map((platform) =>
    createHandset(server, network, random, platform),
  );
  const log = createTapLog();

  /** Runs the app until it waits for the network. Undefined if it died or told of a failure. */
  async function attempt<Result>(work: Promise<Result>): Promise<Result | undefined> {
    const told = work.catch((error) => assert.ok(FAILURES_SHOWN.includes(error.code), error));
    return (await Promise.all([Promise.race([told, settle()]), settle()]))[0];
  }

  async function drain() {
    for (await settle(); !network.isIdle(); await settle()) await network.step(false);
  }

  async function signIn(handset: Handset, tab: Device, { phone }: { phone: string }) {
    if (userOf(tab)) await attempt(tab.signOut());
    const code = await server.codeFor(phone);
    let done = false;
    void attempt(
      tab.signIn({ phone, code, platform: handset.platform }).finally(() => (done = true)),
    );
    while (!done && handset.tabs.length > 0) await settle();
  }

  async function tap(handset: Handset, tab: Device, evenIfNotLoaded = false) {
    const userId = userOf(tab);
    const { id } = random.pick(sessions);
    const isLoaded = findSession(tab.offline.store.getState(), id) !== undefined;
    if (!userId || handset.tabs.length === 0 || !(isLoaded || evenIfNotLoaded)) return;
    const fills = isLoaded && random.chance(15);
    const subject = random.pick(subjects);
    const value =
      subject === 'homework' ? `Page ${random.below(3)}` : random.pick([...MARKS, null]);
    const touched = fills ? subjects.slice(0, -1).filter((it) => !shownOn(tab, id, it)) : [subject];
    const items = await attempt(
      fills
        ? tab.register.fill(id, 'present')
        : subject === 'homework'
          ? tab.register.writeNote(id, subject, value)
          : tab.register.mark(id, subject, value),
    );
    log.credit(handset, userId);
    if (items || handset.tabs.length === 0)
      log.retap(
        handset,
        userId,
        touched.map((it) => `${id} ${it}`),
      );
    if (!items) return;
    log.confirm(handset, userId, items);
    for (const it of touched)
      assert.equal(shownOn(tab, id, it), fills ? 'present' : value, 'the tap is not shown');
  }

  async function save(handset: Handset, tab: Device) {
    if (await attempt(tab.queue.save().then(() => true))) log.save(handset, userOf(tab));
    void tab.sync.sync();
  }

  /** One user passes the handset to another while a send is still under way. */
  async function handOver(handset: Handset, tab: Device) {
    await tap(handset, tab);
    await save(handset, tab);
    await signIn(handset, tab, random.pick(users));
    if (handset.tabs.length === 0 || !userOf(tab)) return;
    await tap(handset, tab, true);
    await save(handset, tab);
  }

  /** With a working network, every tab that is signed in comes to show what the rules say stands. */
  async function checkConvergence() {
    const tabs = handsets.flatMap((handset) => handset.tabs);
    for (const tab of [...tabs, ...tabs]) {
      await attempt(tab.queue.save());
      void tab.sync.check();
      await drain();
    }
    for (const tab of tabs.filter(userOf)) {
      for (const { id } of tab.offline.store.getState().sessions) {
        const shown = subjects.map((subject) => shownOn(tab, id, subject));
        assert.deepEqual(
          shown,
          subjects.map((subject) => rules.standing(`${id} ${subject}`)),
          'diverged',
        );
      }
    }
  }

  const actions: [weight: number, act: (handset: Handset, tab: Device) => unknown][] = [
    [26, tap],
    [10, save],
    [3, handOver],
    [6, (_, tab) => void tab.sync[random.pick(['send', 'check', 'catchUp'] as const)]()],
    [40, () => network.step(true)],
    [3, (handset) => (handset.writesLeft = 1 + random.below(4))],
    [1, (handset) => handset.kill()],
    [
      3,
      ({ disk }) =>
        (disk.capacity = disk.capacity === Infinity ? disk.used() + random.below(600) : Infinity),
    ],
    [2, (handset) => (handset.clockError = random.pick(CLOCK_ERRORS))],
    [2, () => server.clock.advance(random.pick(PAUSES))],
    [1, (_, tab) => attempt(tab.signOut())],
    [
      4,
      (handset, tab) => signIn(handset, tab, random.pick(users)).then(() => void tab.sync.check()),
    ],
  ];
  const deck = actions.flatMap(([weight, act]) => Array(weight).fill(act));

  for (const [index, handset] of handsets.entries()) {
    await handset.launch();
    await signIn(handset, handset.tabs[0], users[index % users.length]);
    void handset.tabs[0].sync.check();
  }
  await drain();

  for (let step = 0; step < STEPS; step++) {
    server.clock.advance(random.below(3) * 1000);
    const handset = random.pick(handsets);
    if (handset.tabs.length === 0) await attempt(handset.launch());
    else await random.pick(deck)(handset, random.pick(handset.tabs));
    await settle();
    handsets.flatMap(({ tabs }) => tabs).forEach(log.checkOwnership);
  }

  // The faults stop. Each user returns to each handset, and finds there whatever has not arrived.
  for (const handset of handsets) {
    Object.assign(handset, { writesLeft: Infinity }).disk.capacity = Infinity;
    if (handset.tabs.length === 0) await handset.launch();
  }
  await checkConvergence();
  for (const handset of handsets) {
    const [tab] = handset.tabs;
    const hasRecords = (user) =>
      [...handset.disk.records.keys()].some((key) => key.includes(user.id));
    const taps = [...log.confirmed.values()].filter((it) => it.handset === handset);
    for (const user of users.filter(
      (it) => hasRecords(it) || taps.some(({ userId }) => userId === it.id),
    )) {
      await signIn(handset, tab, user);
      const visible = queueOf(tab).map(({ id }) => id);
      for (const { item } of taps.filter(({ userId }) => userId === user.id)) {
        assert.ok(
          rules.history.has(item.id) || visible.includes(item.id),
          'a confirmed tap is lost',
        );
      }
      void tab.sync.send();
      await drain();
      assert.deepEqual(queueOf(tab), [], 'the queue does not empty');
    }
  }

  const stored = [];
  for (const { id } of sessions) {
    stored.push(...(await world.coordinator.ok('GET', `/sessions/${id}/attendance/history`)).items);
  }
  assert.deepEqual(stored.map(({ id }) => id).sort(), [...rules.history.keys()].sort());
  for (const { id, markedBy } of stored)
    assert.equal(markedBy, log.makers.get(id), 'credited to another user');
  for (const id of log.confirmed.keys())
    assert.ok(rules.history.has(id), 'a confirmed tap never arrived');

  await checkConvergence();
  return {
    taps: log.confirmed.size,
    statuses: stored.map(({ status, reason }) => reason ?? status),
  };
}
