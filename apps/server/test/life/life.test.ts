// Several people run a hub at random through the API, and every rule is checked after each act.
// `LIVES=20 STEPS=150` runs more and longer lives, and `FIRST_SEED=7 STEPS=150` replays one.
import { expect, onTestFinished, test } from 'vitest';

import { PUBLIC_URL } from '../certificates/support';
import { startServer } from '../support/server';
import { ACTS, runLife } from './run';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 0);
const LIVES = Number(process.env.LIVES ?? 1);
const STEPS = Number(process.env.STEPS ?? 70);

const seeds = Array.from({ length: LIVES }, (_, index) => FIRST_SEED + index);
const succeeded = new Set<string>();

test.each(seeds)("every rule holds through a hub's life, from seed %i", async (seed) => {
  const server = await startServer({ env: { PUBLIC_URL } });
  onTestFinished(() => server.stop());
  for (const name of await runLife(server, seed, STEPS)) succeeded.add(name);
});

test.runIf(LIVES >= 10)('every kind of act succeeds in some life', () => {
  expect(Object.keys(ACTS).filter((name) => !succeeded.has(name))).toEqual([]);
});
