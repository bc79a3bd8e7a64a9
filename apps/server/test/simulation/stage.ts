import assert from 'node:assert/strict';
import { setImmediate as settle } from 'node:timers/promises';

import { DAY_MS } from '@makerspace/domain/time';
import type { Device } from '@makerspace/sync/create-device';

import { seedHub } from '../support/hub';
import type { TestServer } from '../support/server';
import { createHandset, type Handset } from './handset';
import { createNetwork } from './network';
import { createRandom } from './random';
import { createRules } from './rules';
import { createTapLog, userOf } from './taps';

const FAILURES_SHOWN = ['storage_failed', 'unauthorized'];

/** Runs the app until it waits for the network. Undefined if it died or told of a failure. */
export async function attempt<Result>(work: Promise<Result>): Promise<Result | undefined> {
  const told = work.catch((error) => assert.ok(FAILURES_SHOWN.includes(error.code), error));
  return (await Promise.all([Promise.race([told, settle()]), settle()]))[0];
}

/**
 * A hub with three staff, three phones and a browser. One session has just started, and the other
 * is about to lock or has. Two children are enrolled, and a third is not.
 */
export async function createStage(server: TestServer, seed: number) {
  const random = createRandom(seed);
  server.clock.stop('2027-01-06T04:00:00Z');
  const now = server.clock.now();
  const world = await seedHub(server, { studentCount: 2 });
  const users = [world.trainer, world.coordinator, await world.addStaff()];
  const sessions = [world.session, await world.addSession(now - random.pick([6, 8]) * DAY_MS)];
  const enrolledIds = world.students.map(({ id }) => id);
  world.students.push(await world.addStudent({ courseId: null }));
  const childIds = world.students.map(({ id }) => id);
  const rules = createRules(sessions, childIds, enrolledIds, world.coordinator.id, now);
  const network = createNetwork(server, rules, random);
  const handsets = (['phone', 'phone', 'phone', 'web'] as const).map((platform) =>
    createHandset(server, network, random, platform),
  );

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

  return {
    server,
    random,
    world,
    users,
    rules,
    network,
    handsets,
    log: createTapLog(),
    drain,
    signIn,
  };
}

export type Stage = Awaited<ReturnType<typeof createStage>>;
