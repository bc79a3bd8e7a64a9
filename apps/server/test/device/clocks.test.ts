import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@makerspace/domain/time';
import { clockFault } from '@makerspace/sync/clock';
import { expect, test } from 'vitest';

import { planDay } from '@/lib/day-plan';

import { markItem, sendItems } from '../support/hub';
import { createPhone } from './phone';
import { useWorld } from './world';

const YEAR_MS = 365 * DAY_MS;
const world = useWorld({ now: '2027-01-05T19:00:00Z' });
const faultOf = ({ app: { clock } }) => clockFault(clock.store.getState(), clock.now());

test.each([YEAR_MS, -YEAR_MS, 6 * MINUTE_MS])(
  'a clock that is known to be %i ms off is reported, and its stamps are corrected',
  async (clockError) => {
    const { server, session, student, trainer } = world;
    const phone = await createPhone(server, { clockError });
    await phone.signIn(trainer);
    await phone.restart();
    expect(faultOf(phone)).toBe('corrected');
    await phone.take(session, [student], 'late');
    await phone.app.sync.sync();
    const [entry] = await world.history();
    expect(entry).toMatchObject({ status: 'applied', doubtful: false });
    expect(entry.clientMarkedAt).toMatch(/^2027-01-05T19:0/);
  },
);

test("a clock that jumps a year ahead offline cannot outrank the coordinator's later mark", async () => {
  const { phone, server, session, student, coordinator } = world;
  expect(faultOf(phone)).toBeNull();
  phone.clockError = YEAR_MS;
  expect(faultOf(phone)).toBe('implausible');
  await phone.take(session, [student], 'absent');
  await phone.app.sync.sync();

  const desk = await createPhone(server, { platform: 'web' });
  await desk.signIn(coordinator);
  await desk.take(session, [student], 'present');
  await desk.app.sync.sync();
  await phone.app.sync.sync();
  expect(phone.shown(session, student.id)).toBe('present');
  const history = Object.fromEntries((await world.history()).map((it) => [it.mark, it.doubtful]));
  expect(history).toEqual({ absent: true, present: false });
});

test('a change outranks the mark that it replaces, even when that one is stamped later', async () => {
  const { phone, server, session, student, coordinator } = world;
  const clientMarkedAt = toIso(server.clock.now() + 4 * MINUTE_MS);
  await sendItems(coordinator, [markItem(session, student, 'absent', { clientMarkedAt })]);
  await phone.app.sync.sync();
  await phone.take(session, [student], 'late');
  await phone.app.sync.sync();
  expect((await world.marks())[0]).toBe('late');
});

test('the last tap wins although a dead battery reset the clock between taps', async () => {
  const { phone, server, session, student } = world;
  await phone.take(session, [student], 'absent');
  phone.clockError = -server.clock.now();
  await phone.restart();
  expect(faultOf(phone)).toBe('implausible');
  await phone.take(session, [student], 'late');
  await phone.app.sync.sync();
  expect((await world.marks())[0]).toBe('late');
});

test('today is the day in Colombo, where 19:00 UTC is already tomorrow', async () => {
  const { phone, server, session, trainer, addSession } = world;
  const yesterday = await addSession(server.clock.now() - HOUR_MS);
  const tomorrow = await addSession('2027-01-06T18:30:00Z');
  await phone.app.sync.sync();
  const { sessions } = phone.app.offline.store.getState();
  expect(planDay(sessions, trainer.id, phone.app.clock.now())).toMatchObject({
    today: [{ id: session.id }],
    open: [{ id: yesterday.id }],
    next: { id: tomorrow.id },
  });
});
