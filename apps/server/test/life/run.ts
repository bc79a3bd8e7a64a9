import { HOUR_MS, instantOn, timeOf } from '@makerspace/domain/time';
import { expect } from 'vitest';

import { GATHER_MS } from '../../src/features/absences/job';
import { everyRow } from '../privacy/support';
import type { TestServer } from '../support/server';
import { CHILD_ACTS, forgetFormerHolders } from './acts/children';
import { PUBLISHING_ACTS } from './acts/publishing';
import { REGISTER_ACTS } from './acts/registers';
import { ROSTER_ACTS } from './acts/rosters';
import { STAFF_ACTS } from './acts/staff';
import { TIMETABLE_ACTS } from './acts/timetable';
import { hearAll } from './person';
import { checkConsent, checkOwnRecordsOnly, checkVerification } from './rules/privacy';
import { checkNotifications, checkSockets, momentOf } from './rules/telling';
import {
  checkCalendars,
  checkCourseGrid,
  checkRegisters,
  checkSessions,
  refreshDevice,
} from './rules/timetable';
import { readView } from './view';
import { createLife, type Deed, type Life } from './world';

export const ACTS = {
  ...TIMETABLE_ACTS,
  ...STAFF_ACTS,
  ...ROSTER_ACTS,
  ...REGISTER_ACTS,
  ...CHILD_ACTS,
  ...PUBLISHING_ACTS,
};

const WAIT = 'wait';

/** Dealt in a random order, and then again. What other acts build on is in it more than once. */
const DECK = [
  ...Object.keys(ACTS),
  ...['add a special session', 'invite', 'ask for cover', 'add a project', 'link a guardian'],
  ...[WAIT, 'take a register', 'answer an invitation', 'allow pages'].flatMap((it) => [it, it, it]),
];

const RULES = [
  checkRegisters,
  checkSessions,
  checkCalendars,
  checkCourseGrid,
  checkOwnRecordsOnly,
  checkConsent,
  checkVerification,
];

async function look(life: Life) {
  const checkDevice = await refreshDevice(life);
  const view = await readView(life);
  checkDevice(view);
  for (const rule of RULES) await rule(life, view);
  return momentOf(life, view);
}

/** To five past an hour, so that no session starts or ends in the seconds that acts take. */
function wait({ random, day, server: { clock } }: Life) {
  const thisHour = instantOn(day(0), `${timeOf(clock.now()).slice(0, 2)}:05`);
  clock.set(thisHour + random.pick([1, 2, 24, 49]) * HOUR_MS);
}

/** A hub's version is its lock. Asking a family again puts an equal notice in the last one's place. */
async function stored({ server }: Life) {
  const { hubs, notifications, ...tables } = await everyRow(server.ctx.db);
  return {
    ...tables,
    hubs: hubs.map((hub) => ({ ...hub, version: 0, detailsVersion: 0 })),
    notifications: notifications.map((it) => JSON.stringify({ ...it, id: '' })).sort(),
  };
}

async function perform(life: Life, { by = life.coordinator, request, refusals = [], done }: Deed) {
  const { status, body } = await by.account.request(...request);
  if (status >= 300) expect(refusals, JSON.stringify(body)).toContain(body.code);
  else await done?.(body);
  forgetFormerHolders(life);

  if (life.random.chance(30)) {
    const first = await stored(life);
    expect((await by.account.request(...request)).status).toBeLessThan(500);
    expect(await stored(life), 'the database after a repeat').toEqual(first);
  }
  life.server.clock.advance(GATHER_MS);
  await life.server.runDueJobs();
  return status < 300;
}

/** Lives through `steps` acts, checks every rule after each, and returns those that succeeded. */
export async function runLife(server: TestServer, seed: number, steps: number) {
  const life = await createLife(server, seed);
  const story: string[] = [];
  const succeeded = new Set<string>();
  const deck: string[] = [];
  let before = await look(life);

  try {
    while (story.length < steps) {
      if (deck.length === 0) deck.push(...DECK);
      const name = life.random.take(deck);
      if (name === WAIT) {
        story.push(name);
        wait(life);
        before = await look(life);
        continue;
      }
      const deed = await ACTS[name](life, before.view);
      if (!deed) continue;
      story.push(`${name}: ${JSON.stringify(deed.request).slice(0, 200)}`);
      if (await perform(life, deed)) succeeded.add(name);
      const heard = await hearAll(server, life.people);
      const after = await look(life);
      checkSockets(before, after, deed.concerns ?? [], heard);
      checkNotifications(life, before, after);
      before = after;
    }
  } catch (error) {
    error.message += `\nAt step ${story.length}, after:\n${story.slice(-4).join('\n')}`;
    throw error;
  }
  expect(server.logLines.filter((line) => line.includes('"level":50'))).toEqual([]);
  return succeeded;
}
