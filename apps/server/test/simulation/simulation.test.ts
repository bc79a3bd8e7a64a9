// Runs the app's own queue and sync code against the real server, through seeded faults.
// `FIRST_SEED=137 SCHEDULES=1` replays one schedule.
import { expect, test, vi } from 'vitest';

import { startServer } from '../support/server';
import { runSchedule } from './schedule';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 0);
const SCHEDULES = Number(process.env.SCHEDULES ?? 40);
/** Each group gets a new server, which keeps sign-ins under the limit for one address. */
const GROUP = 20;

// The app logs each failure that it carries on after, and the schedules cause thousands.
vi.spyOn(console, 'warn').mockImplementation(() => {});

const seeds = Array.from({ length: SCHEDULES }, (_, index) => FIRST_SEED + index);
const reached = new Set<string>();

test.each(seeds.filter((_, index) => index % GROUP === 0))(
  'no tap is lost or miscredited, devices converge, and every loser is told, from seed %i',
  async (first) => {
    // On disk, SQLite's batches are stored by the thread that stores them in production.
    const server = await startServer({ onDisk: true });
    try {
      for (const seed of seeds.filter((it) => it >= first && it < first + GROUP)) {
        const rules = await runSchedule(server, seed).catch((error) => {
          throw Object.assign(error, { message: `Seed ${seed}: ${error.message}` });
        });
        for (const rule of rules) reached.add(rule);
      }
    } finally {
      await server.stop();
    }
  },
);

test.runIf(SCHEDULES >= 40)('the schedules reach the rules that they are meant to try', () => {
  const meant = [
    ...['walk-in', 'newcomer', 'session', 'same class', 'merged', 'clear', 'undo', 'approved'],
    ...[
      'after_lock',
      'session_moved',
      'doubtful_clock',
      'replaced_phone',
      'replaced',
      'withdrawal',
    ],
    ...['told lost', 'told held', 'told accepted', 'told declined', 'sent again', 'held again'],
  ];
  expect(meant.filter((rule) => !reached.has(rule))).toEqual([]);
});
