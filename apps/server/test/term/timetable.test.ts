import { randomUUID } from 'node:crypto';

import { weeklyOf } from '@makerspace/domain/courses/weekly';
import { HOUR_MS } from '@makerspace/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';

import { markItem, sendItems } from '../support/hub';
import { serverForFile } from '../support/use-server';
import { at, newsOf, seedTerm, type Term } from './support';

const server = await serverForFile();
let term: Term;
beforeEach(async () => {
  term = await seedTerm(server);
});

const change = ({ id }, fields, suffix = '') =>
  term.coordinator.patch(`/sessions/${id}${suffix}`, fields);
const addWeekly = (fields = {}) =>
  term.coordinator.ok('POST', `/courses/${term.pottery.id}/weekly-sessions`, {
    ...term.weekly,
    ...fields,
  });
const extend = () =>
  term.coordinator.ok('PATCH', `/courses/${term.pottery.id}`, { endDate: '2027-02-16' });

describe('a closure', () => {
  test('cancels its days, tells each person once, and can be repeated', async () => {
    const id = randomUUID();
    const news = await newsOf([term.parent, term.trainer, term.coordinator], async () => {
      const closure = await term.close('01-12', '01-19', { id });
      expect(closure).toMatchObject({ id, cancelled: 2 });
      expect(await term.close('01-12', '01-19', { id })).toEqual(closure);
    });
    const notice = 'Hub closed: sessions cancelled | 12 January – 19 January 2027 | Floods';
    expect(news).toEqual([[notice], [notice], []]);
    expect(await term.parent.ok('GET', `/sessions/${term.tuesdays[1].id}`)).toMatchObject({
      status: 'cancelled',
      closureReason: 'Floods',
    });
  });

  test('spares a session that has been held', async () => {
    await sendItems(term.trainer, [markItem(term.session, term.student, 'present')]);
    server.clock.advance(3 * HOUR_MS);
    await term.addSession(server.clock.now() + HOUR_MS);
    expect((await term.close('01-06', '01-06')).cancelled).toBe(1);
    expect(
      (await term.parent.ok('GET', `/students/${term.student.id}/attendance`)).percentage,
    ).toBe(100);
  });

  test('when taken back, restores only what it alone cancelled', async () => {
    await change(term.tuesdays[0], { status: 'cancelled' });
    const { id } = await term.close('01-12', '01-26');
    await term.close('01-26', '01-27');
    const [news] = await newsOf([term.parent], () =>
      term.coordinator.ok('DELETE', `/closures/${id}`),
    );
    expect(news).toEqual(['Session is back on | Pottery | Tue 19 Jan · 3:00 – 5:00 pm']);
    expect(await term.timetable()).toEqual([
      '01-12 15:00 cancelled',
      '01-19 15:00 scheduled',
      '01-26 15:00 cancelled',
      '02-02 15:00 scheduled',
    ]);
  });

  test.each([['2027-01-11'], ['2072-01-12']])('cannot end on %s', async (to) => {
    const closure = { from: '2027-01-12', to, reason: 'Floods' };
    expect(await term.coordinator.post(`/hubs/${term.hub.id}/closures`, closure)).toMatchObject({
      status: 400,
      body: { fields: ['to'] },
    });
  });
});

describe('weekly sessions', () => {
  test('add only the new weeks, with one notice, whatever was cancelled or moved', async () => {
    await change(term.tuesdays[1], { status: 'cancelled' });
    await change(term.tuesdays[3], at('02-03'));
    await change(term.tuesdays[3], at('02-04'));
    await extend();
    const id = randomUUID();
    const news = await newsOf([term.parent, term.trainer], async () => {
      const added = await addWeekly({ id });
      expect(added.items).toHaveLength(2);
      expect(await addWeekly({ id })).toEqual(added);
    });
    const notice = 'New session | Pottery | Tue 9 Feb · 3:00 – 5:00 pm | And 1 more, until 16 Feb';
    expect(news).toEqual([[notice], [notice]]);
    expect(await term.timetable()).toHaveLength(6);
    expect(weeklyOf((await term.read()).sessions)).toEqual({ ...term.weekly, from: '2027-01-12' });
  });

  test('skip days when the hub is closed', async () => {
    await term.close('02-09', '02-09');
    await extend();
    expect((await addWeekly()).items).toMatchObject([{ startsAt: '2027-02-16T09:30:00.000Z' }]);
  });
});

describe('this and all later sessions', () => {
  test('move as one act, and leave the other weekday alone', async () => {
    await addWeekly({ weekdays: [3], from: '2027-01-25' });
    const move = () => change(term.tuesdays[1], at('01-20', '14:00', '16:00'), '/series');
    const news = await newsOf([term.parent, term.trainer], () => move().then(move));
    const notice =
      'New time for a session | Pottery | Wed 20 Jan · 2:00 – 4:00 pm | Was: Tue 19 Jan · 3:00 – 5:00 pm | And 2 more, until 3 Feb';
    expect(news).toEqual([[notice], [notice]]);
    expect(await term.timetable()).toEqual([
      '01-12 15:00 scheduled',
      '01-20 14:00 changed',
      '01-27 14:00 changed',
      '01-28 15:00 scheduled',
      '02-03 14:00 changed',
    ]);
    const { endDate, sessions } = await term.read();
    expect(endDate).toBe('2027-02-03');
    expect(weeklyOf(sessions)).toMatchObject({ weekdays: [2], from: '2027-01-20' });
  });

  test("keep their children when they move to before the course's first day", async () => {
    await change(term.tuesdays[0], at('01-11'), '/series');
    const { session } = await term.trainer.ok('GET', `/sessions/${term.tuesdays[0].id}/register`);
    expect(session.roster).toHaveLength(3);
  });

  test('leave closed days behind, and meet others', async () => {
    await term.close('01-19', '01-19');
    await term.close('01-27', '01-27');
    const [news] = await newsOf([term.parent], () =>
      change(term.tuesdays[0], at('01-13'), '/series'),
    );
    expect(news).toEqual([
      expect.stringContaining('And 2 more, until 3 Feb | No session on: 27 Jan'),
    ]);
    expect(await term.timetable()).toEqual([
      '01-13 15:00 changed',
      '01-20 15:00 changed',
      '01-27 15:00 cancelled',
      '02-03 15:00 changed',
    ]);
  });

  test('skip a closed day that the first of them moves to', async () => {
    await term.close('01-27', '01-27');
    await change(term.tuesdays[2], at('01-27'), '/series?ask=hub_closed');
    expect((await term.timetable()).slice(2)).toEqual([
      '01-27 15:00 cancelled',
      '02-03 15:00 changed',
    ]);
  });

  test('are cancelled and reinstated, except on a closed day', async () => {
    await term.close('01-26', '01-26');
    await change(term.tuesdays[1], { status: 'cancelled' }, '/series');
    expect((await term.timetable()).filter((it) => it.endsWith('cancelled'))).toHaveLength(3);
    await change(term.tuesdays[1], { status: 'scheduled' }, '/series');
    expect((await term.timetable()).filter((it) => it.endsWith('cancelled'))).toEqual([
      '01-26 15:00 cancelled',
    ]);
  });
});

describe('one session', () => {
  test('is not "changed" by a new trainer', async () => {
    const { body } = await change(term.tuesdays[0], { trainerId: term.coordinator.id });
    expect([body.status, body.bulletinId]).toEqual(['scheduled', undefined]);
  });

  test('cannot last for decades, or take its marks to a future day', async () => {
    expect((await change(term.session, { endsAt: '2072-01-06T06:00:00Z' })).body.code).toBe(
      'session_too_long',
    );
    await sendItems(term.trainer, [markItem(term.session, term.student, 'absent')]);
    expect((await change(term.session, at('01-07'))).body.code).toBe('marked_session_moved');
    expect((await change(term.session, at('01-05'))).status).toBe(200);
  });

  test('raises the questions that were asked for, and changes nothing until then', async () => {
    await term.close('01-13', '01-13');
    const ask = '?ask=trainer_busy,hub_closed';
    const [news] = await newsOf([term.parent], async () => {
      expect((await change(term.session, at('01-12', '16:00', '18:00'), ask)).body).toMatchObject({
        code: 'trainer_busy',
        count: 1,
      });
      expect((await change(term.session, at('01-13'), ask)).body).toMatchObject({
        code: 'hub_closed',
        reason: 'Floods',
      });
    });
    expect(news).toEqual([]);
    expect((await change(term.session, at('01-12', '17:00', '18:00'), ask)).status).toBe(200);
    expect((await change(term.session, at('01-12'))).status).toBe(200);
  });
});

test("a leaver's sessions, the one under way too, go to a coordinator with one notice each", async () => {
  const { coordinator, trainer, parent, hub } = term;
  const news = await newsOf([parent, trainer, coordinator], () =>
    coordinator.ok('DELETE', `/hubs/${hub.id}/staff/${trainer.id}/trainer`),
  );
  expect(news).toEqual([
    [expect.stringMatching(/^A different trainer.*Robotics, Pottery.*And 4 more, until 2 Feb$/)],
    ['Your role as trainer has ended | Kandy Makerspace'],
    [],
  ]);
  expect((await parent.ok('GET', `/sessions/${term.session.id}`)).trainerId).toBe(coordinator.id);
});

test("a colleague who is also a guardian hears that their child's session is off, not of its cover", async () => {
  const { coordinator, trainer, parent, hub, session } = term;
  await coordinator.ok('POST', `/hubs/${hub.id}/staff`, { phone: parent.phone, role: 'trainer' });
  await trainer.ok('POST', '/cover-requests', { sessionId: session.id });
  const [news] = await newsOf([parent], () => change(session, { status: 'cancelled' }));
  expect(news).toEqual([expect.stringMatching(/^Session cancelled/)]);
});
