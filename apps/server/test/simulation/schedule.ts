import { setImmediate as settle } from 'node:timers/promises';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@makerspace/domain/time';
import type { Device } from '@makerspace/sync/create-device';

import type { TestServer } from '../support/server';
import { checkTheEnd } from './checks';
import { createDesk } from './desk';
import { createHands } from './hands';
import type { Handset } from './handset';
import { createOperator } from './operator';
import { attempt, createStage } from './stage';
import { userOf } from './taps';

const STEPS = 200;
/** A restore starts a new server, so only one schedule in this many has any. */
const RESTORE_EVERY = 4;
const CLOCK_ERRORS = [0, 0, 2 * MINUTE_MS, -HOUR_MS, HOUR_MS, -400 * DAY_MS, 365 * DAY_MS];
const PAUSES = [MINUTE_MS, 10 * MINUTE_MS, 5 * HOUR_MS, 2 * DAY_MS, 9 * DAY_MS];

/** One seeded life of a hub, with everything going wrong. Returns the rules that it reached. */
export async function runSchedule(server: TestServer, seed: number): Promise<string[]> {
  const stage = await createStage(server, seed);
  const { random, world, users, network, handsets, log, drain, signIn } = stage;
  const hands = createHands(stage);
  const desk = createDesk(stage);
  const operator = seed % RESTORE_EVERY === 1 ? createOperator(stage, STEPS) : undefined;

  /** One user passes the handset to another while a send is still under way. */
  async function handOver(handset: Handset, tab: Device) {
    await hands.tap(handset, tab);
    await hands.save(handset, tab);
    await signIn(handset, tab, random.pick(users));
    if (handset.tabs.length === 0 || !userOf(tab)) return;
    await hands.tap(handset, tab, world.session.id, desk.children()[0]);
    await hands.save(handset, tab);
  }

  const actions: [weight: number, act: (handset: Handset, tab: Device) => unknown][] = [
    [22, hands.tap],
    [4, hands.fill],
    [3, hands.undoFill],
    [2, hands.withdraw],
    [2, hands.startClass],
    [1, hands.addNewcomer],
    [10, hands.save],
    [2, handOver],
    [3, desk.decide],
    // The rules do not say when a lost merge is replayed.
    [1, () => (random.chance(70) && !operator?.hasBackup() ? desk.merge() : desk.move())],
    [6, (_, tab) => void tab.sync[random.pick(['send', 'check', 'catchUp'] as const)]()],
    [3, (handset) => attempt(handset.wake())],
    [55, () => network.step(true)],
    [3, (handset) => (handset.writesLeft = 1 + random.below(4))],
    [1, (handset) => handset.kill()],
    [
      // A full disk gives up what a restore would need.
      operator ? 0 : 3,
      ({ disk }) =>
        (disk.capacity = disk.capacity === Infinity ? disk.used() + random.below(600) : Infinity),
    ],
    [2, (handset) => (handset.clockError = random.pick(CLOCK_ERRORS))],
    [1, () => server.clock.advance(random.pick(PAUSES))],
    [1, (_, tab) => attempt(tab.signOut())],
    [
      3,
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
    await operator?.act(step);
    const handset = random.pick(handsets);
    if (handset.tabs.length > 0) await random.pick(deck)(handset, random.pick(handset.tabs));
    else await attempt(random.chance(30) ? handset.wake() : handset.launch());
    await settle();
    handsets.flatMap(({ tabs }) => tabs).forEach(log.checkOwnership);
  }

  for (const handset of handsets) {
    Object.assign(handset, { writesLeft: Infinity }).disk.capacity = Infinity;
    if (handset.tabs.length === 0) await handset.launch();
  }
  return checkTheEnd(stage, desk, { wasRestored: !!operator });
}
