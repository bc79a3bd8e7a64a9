// Sessions that an earlier act left moved, cancelled or without a trainer, met by a later act.
import { DAY_MS, dayOf } from '@makerspace/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';

import { markItem, sendItems } from '../support/hub';
import { extraClassItem } from '../support/items';
import { serverForFile } from '../support/use-server';
import { at, seedTerm, type Term } from './support';

const server = await serverForFile();
let term: Term;
beforeEach(async () => {
  term = await seedTerm(server);
});

const change = ({ id }, fields, suffix = '') =>
  term.coordinator.patch(`/sessions/${id}${suffix}`, fields);
const endOn = (endDate: string) =>
  term.coordinator.ok('PATCH', `/courses/${term.pottery.id}`, { endDate });
const reopen = ({ id }) => term.coordinator.ok('DELETE', `/closures/${id}`);
const removeTrainer = () =>
  term.coordinator.ok('DELETE', `/hubs/${term.hub.id}/staff/${term.trainer.id}/trainer`);

describe('adding weekly sessions', () => {
  async function daysAdded(fields = {}) {
    const path = `/courses/${term.pottery.id}/weekly-sessions`;
    const { items } = await term.coordinator.ok('POST', path, { ...term.weekly, ...fields });
    return items.map(({ startsAt }) => dayOf(startsAt).slice(5));
  }

  async function moveAsReleased(session, day: string) {
    const { body } = await change(session, at(day));
    await server.ctx.db
      .updateTable('sessions')
      .set({ plannedAt: null })
      .where('id', '=', body.id)
      .execute();
    return body;
  }

  test.each([
    ['within its week', 1, '01-21'],
    ['into the next week', 1, '01-28'],
    ['into the week before', 2, '01-22'],
    ['past the last week', 1, '02-11'],
    ['by whole weeks', 1, '02-23'],
    ['from the last week into the one before', 3, '01-29'],
  ])('does not double one that release 1.0.0 moved %s', async (_, week, day) => {
    await moveAsReleased(term.tuesdays[week], day);
    await endOn('2027-02-16');
    expect(await daysAdded()).toEqual(['02-09', '02-16']);
    expect(await daysAdded({ weekdays: [5] })).toHaveLength(5);
  });

  test('does not bring back the day of one that has since been held', async () => {
    const moved = await moveAsReleased(term.tuesdays[1], '01-28');
    server.clock.set(moved.endsAt);
    await sendItems(term.trainer, [markItem(moved, term.student, 'present')]);
    expect(await daysAdded()).toEqual([]);
  });

  test('fills a week that a closure had left out of a series that was then moved', async () => {
    const closure = await term.close('02-09', '02-09');
    await endOn('2027-02-16');
    await daysAdded();
    await change(term.tuesdays[0], at('01-13'), '/series');
    await reopen(closure);
    expect(await daysAdded({ weekdays: [2] })).toEqual(['02-10']);
  });
});

describe('a session that a closure cancelled', () => {
  test.each([
    ['its course now ends before it', () => endOn('2027-01-31')],
    ['it was then cancelled by itself', () => change(term.tuesdays[3], { status: 'cancelled' })],
    ['it was moved to another day', () => change(term.tuesdays[3], at('02-01'))],
  ])('stays cancelled when the hub opens, if %s', async (_, act) => {
    const closure = await term.close('02-02', '02-02');
    await act();
    await reopen(closure);
    expect((await term.read()).sessions[3].status).toBe('cancelled');
  });

  test('has its children when its series moves to before the first day', async () => {
    await term.close('01-12', '01-12');
    const { body } = await change(term.tuesdays[0], at('01-11'), '/series');
    const { session } = await term.trainer.ok('GET', `/sessions/${body.id}/register`);
    expect([session.status, session.roster.length]).toEqual(['changed', 3]);
  });
});

describe('after a trainer has left', () => {
  test('a past session of theirs moves ahead only with another trainer', async () => {
    const past = await term.addSession(server.clock.now() - DAY_MS);
    await removeTrainer();
    expect((await change(past, at('01-20'))).body.code).toBe('not_staff');
    const handedOver = { ...at('01-20'), trainerId: term.coordinator.id };
    expect((await change(past, handedOver)).status).toBe(200);
  });

  test('their held class reaches families when it is reinstated, and only then counts', async () => {
    await removeTrainer();
    const start = extraClassItem(term.course, server.clock.now() - DAY_MS);
    await sendItems(term.trainer, [start]);
    const id = start.sessionId;
    const count = () => term.coordinator.put(`/sessions/${id}/counted`, { counted: true });
    expect((await count()).status).toBe(404);

    await change({ id }, { status: 'scheduled' });
    const { items } = await term.parent.ok('GET', `/students/${term.student.id}/sessions`);
    expect(items[0]).toMatchObject({ id, status: 'scheduled', extra: 'new' });
    expect((await count()).body.extra).toBe('counted');
  });
});
