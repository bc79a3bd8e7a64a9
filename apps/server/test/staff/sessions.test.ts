import { randomUUID } from 'node:crypto';

import { formatDateTimeRange } from '@makerspace/domain/format-date';
import { beforeEach, expect, test } from 'vitest';

import { markItem, seedHub, sendItems, type TestHub } from '../support/hub';
import { serverForFile } from '../support/use-server';
import { inboxOf, titlesOf } from './support';

const server = await serverForFile({ now: '2027-01-06T04:00:00Z' });
let hub: TestHub;
beforeEach(async () => {
  hub = await seedHub(server, { studentCount: 1 });
});

const change = (fields: object, { id } = hub.session) =>
  hub.coordinator.patch(`/sessions/${id}`, fields);
const NEXT_WEEK = { startsAt: '2027-01-13T15:30:00+05:30', endsAt: '2027-01-13T17:00:00+05:30' };

test('moving a session marks it changed, and tells the guardians and the trainer', async () => {
  const { body } = await change(NEXT_WEEK);
  expect(body).toMatchObject({ status: 'changed', startsAt: '2027-01-13T10:00:00.000Z' });

  const news = { kind: 'session_change', refId: body.id, title: 'New time for a session' };
  const when =
    'Wed 13 Jan · 3:30 – 5:00\u00a0pm\nWas: ' +
    formatDateTimeRange(hub.session.startsAt, hub.session.endsAt, 'en');
  expect(await inboxOf(hub.trainer)).toMatchObject([
    { ...news, studentId: null, body: `Robotics\n${when}` },
  ]);
  expect(await inboxOf(hub.parent)).toMatchObject([
    { ...news, studentId: hub.student.id, body: `Robotics\n${hub.student.publicCode}\n${when}` },
  ]);
  expect(await inboxOf(hub.coordinator)).toEqual([]);
});

test('cancelling takes its marks out of the percentage, and reinstating puts them back', async () => {
  await sendItems(hub.trainer, [markItem(hub.session, hub.student, 'present')]);
  const percentage = async () =>
    (await hub.parent.ok('GET', `/students/${hub.student.id}/attendance`)).percentage;

  expect((await change({ status: 'cancelled' })).body.status).toBe('cancelled');
  expect(await percentage()).toBeNull();
  expect((await change({ status: 'scheduled' })).body.status).toBe('scheduled');
  expect(await percentage()).toBe(100);
  expect(await titlesOf(hub.parent)).toEqual(['Session is back on', 'Session cancelled']);
});

test('a cancelled session stays cancelled when it is moved, and nobody is told', async () => {
  await change({ status: 'cancelled' });
  expect((await change(NEXT_WEEK)).body.status).toBe('cancelled');
  expect(await titlesOf(hub.parent)).toEqual(['Session cancelled']);
});

test('the same change, sent many times at once, notifies once', async () => {
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => change({ status: 'cancelled' })));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
  expect(await titlesOf(hub.trainer)).toEqual(['Session cancelled']);
});

test('changes to different fields at once both stand', async () => {
  const colleague = await hub.addStaff();
  await Promise.all([change(NEXT_WEEK), change({ trainerId: colleague.id })]);
  expect(await hub.trainer.ok('GET', `/sessions/${hub.session.id}`)).toMatchObject({
    trainerId: colleague.id,
    startsAt: '2027-01-13T10:00:00.000Z',
  });
});

test('a change of trainer tells the old one and the new, and no other', async () => {
  const [successor, bystander] = [await hub.addStaff(), await hub.addStaff()];
  await change({ trainerId: successor.id });
  expect(await titlesOf(successor)).toEqual(['This session is now yours']);
  expect(await titlesOf(hub.trainer)).toEqual(['A different trainer takes this session']);
  expect(await titlesOf(bystander)).toEqual([]);
});

test("a move reaches the old day's roster and the new day's, and nobody else", async () => {
  const guardianOf = async (fields: object) =>
    server.signIn((await hub.addStudent(fields)).guardianPhones[0]);
  const joiner = await guardianOf({ startDate: '2027-01-10' });
  const later = await guardianOf({ startDate: '2027-02-01' });
  const unenrolled = await guardianOf({ courseId: null });
  await change(NEXT_WEEK);
  expect(await titlesOf(joiner)).toEqual(['New time for a session']);
  expect([...(await titlesOf(later)), ...(await titlesOf(unenrolled))]).toEqual([]);
});

test('a guest who has yet to answer hears of a cancellation', async () => {
  const guest = await hub.addStudent({ courseId: null });
  const special = await hub.addSession(NEXT_WEEK.startsAt, { isSpecial: true });
  await hub.coordinator.ok('POST', '/invitations', { sessionId: special.id, studentId: guest.id });
  await change({ status: 'cancelled' }, special);
  expect(await titlesOf(await server.signIn(guest.guardianPhones[0]))).toEqual([
    'Session cancelled',
    'Invitation to a special session',
  ]);
});

test('an added session is announced only if it lies ahead', async () => {
  await hub.addSession('2027-01-02T04:00:00Z');
  await hub.addSession(NEXT_WEEK.startsAt);
  expect(await titlesOf(hub.parent)).toEqual(['New session']);
  expect(await titlesOf(hub.trainer)).toEqual(['New session']);
});

test.each([
  [{ startsAt: NEXT_WEEK.startsAt }, 'ends_before_start'],
  [{ trainerId: randomUUID() }, 'not_staff'],
  [{ status: 'completed' }, 'invalid_input'],
  [{ endsAt: '9999-12-31T23:59:59-12:00' }, 'invalid_input'],
  [{ endsAt: 'tomorrow' }, 'invalid_input'],
])('%j is refused, and changes nothing', async (fields, code) => {
  expect(await change(fields)).toMatchObject({ status: 400, body: { code } });
  expect(await hub.trainer.ok('GET', `/sessions/${hub.session.id}`)).toEqual(hub.session);
});

test("a range of days is Colombo's, and lists only the caller's hubs", async () => {
  const starts = ['02-28T23:59', '03-01T00:00', '03-31T23:59', '04-01T00:00'];
  const ids = [];
  for (const start of starts) ids.push((await hub.addSession(`2027-${start}:00+05:30`)).id);
  await (await seedHub(server)).addSession('2027-03-10T04:00:00Z');

  const march = '/sessions?from=2027-03-01&to=2027-03-31';
  expect((await hub.trainer.ok('GET', march)).items.map(({ id }) => id)).toEqual(ids.slice(1, 3));
  expect((await hub.parent.ok('GET', march)).items).toEqual([]);
});

test.each([
  '',
  'from=2027-01-01',
  'from=2027-02-01&to=2027-01-01',
  'from=2027-01-01&to=2028-01-01',
  'from=x&to=y',
])('the list refuses "%s"', async (query) => {
  expect((await hub.trainer.get(`/sessions?${query}`)).status).toBe(400);
});
