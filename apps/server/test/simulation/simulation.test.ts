// Runs the app's own queue and sync code against the real server, through seeded faults.
// `FIRST_SEED=137 SCHEDULES=1` replays one schedule.
import { expect, test } from 'vitest';

import { startServer } from '../support/server';
import { runSchedule } from './schedule';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 0);
const SCHEDULES = Number(process.env.SCHEDULES ?? 200);
/** Each group gets a new server, which keeps sign-ins under the limit for one address. */
const GROUP = 20;

const seeds = Array.from({ length: SCHEDULES }, (_, index) => FIRST_SEED + index);
const outcomes = new Set<string>();

test.each(seeds.filter((_, index) => index % GROUP === 0))(
  'no tap is lost or miscredited, and devices converge, from seed %i',
  async (first) => {
    const server = await startServer();
    try {
      for (const seed of seeds.filter((it) => it >= first && it < first + GROUP)) {
        const { statuses } = await runSchedule(server, seed).catch((error) => {
          throw Object.assign(error, { message: `Seed ${seed}: ${error.message}` });
        });
        for (const status of statuses) outcomes.add(status);
      }
    } finally {
      await server.stop();
    }
  },
);

test.runIf(SCHEDULES >= 200)('the schedules reach the rules that they are meant to try', () => {
  expect([...outcomes]).toEqual(
    expect.arrayContaining([
      'applied',
      'superseded',
      'after_lock',
      'doubtful_clock',
      'replaced_phone',
    ]),
  );
});
