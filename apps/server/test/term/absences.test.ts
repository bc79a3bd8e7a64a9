import { DAY_MS, HOUR_MS, toIso } from '@makerspace/domain/time';
import { beforeEach, expect, test, vi } from 'vitest';

import { markItem, sendItems } from '../support/hub';
import { textingServerForFile } from '../support/use-server';
import { at, seedTerm, type Term } from './support';

const { server, gateway } = await textingServerForFile();
let term: Term;
beforeEach(async () => {
  term = await seedTerm(server);
  const place = { studentId: term.sibling.id, courseId: term.course.id };
  await term.coordinator.ok('POST', '/enrollments', place);
  gateway.texts.length = 0;
});

/** Five seconds later, when the notices are due and their texts have gone. */
async function settle() {
  server.clock.advance(5000);
  await vi.waitUntil(async () => {
    await server.runDueJobs();
    return !(await server.ctx.db.selectFrom('jobs').select('id').executeTakeFirst());
  }, 30_000);
}
async function sync(...marks) {
  const clientMarkedAt = toIso(server.clock.now());
  const items = marks.map(([session, child, mark]) =>
    markItem(session, child, mark, { clientMarkedAt }),
  );
  await sendItems(term.trainer, items);
  await settle();
  return items;
}
async function inbox(reader = term.parent) {
  const { items } = await reader.ok('GET', '/notifications');
  return items
    .filter(({ kind }) => kind === 'absence')
    .map(({ title, body }) => `${title}\n${body}`.replaceAll('\n', ' | ').replace('\u00a0', ' '));
}
const daysAgo = (days: number) => term.addSession(server.clock.now() - days * DAY_MS);
const today = (who: string) =>
  expect.stringMatching(`^Marked absent \\| ${who} \\| Robotics \\| Wed 6 Jan · 9:3\\d am$`);

test('a guardian is told once of an absence, and a correction takes it back', async () => {
  const { session, student, students } = term;
  const items = await sync([session, student, 'absent'], [session, students[1], 'excused']);
  await sendItems(term.trainer, items);
  await sync([session, student, 'absent']);
  expect(await inbox()).toEqual([today(student.publicCode)]);
  expect(await inbox(term.neighbour)).toEqual([]);

  for (const correction of ['late', null]) {
    await sync([session, student, correction]);
    expect(await inbox()).toEqual([]);
    await sync([session, student, 'absent']);
    expect(await inbox()).toHaveLength(1);
  }
  expect(gateway.texts).toEqual([]);
});

test('one sync makes one notice, which corrections cut down to what is still true', async () => {
  const { session, student, sibling } = term;
  const earlier = await daysAgo(2);
  const both = [student, sibling];
  await sync(...[session, earlier].flatMap((it) => both.map((child) => [it, child, 'absent'])));
  expect(await inbox()).toEqual([expect.stringMatching(/2 of your .* And 1 earlier session$/)]);
  await sync([earlier, student, 'present']);
  expect(await inbox()).toEqual([expect.stringMatching(/2 of your children \| See Attendance/)]);
  await sync([session, student, 'present'], [earlier, sibling, 'late']);
  expect(await inbox()).toEqual([today(sibling.publicCode)]);
});

test('nobody is told of an old, cancelled or future session', async () => {
  const [old, lastWeek, cancelled] = [await daysAgo(8), await daysAgo(7), await daysAgo(1)];
  await term.coordinator.ok('PATCH', `/sessions/${cancelled.id}`, { status: 'cancelled' });
  const items = [old, cancelled, term.tuesdays[0]].map((it) =>
    markItem(it, term.student, 'absent'),
  );
  const results = await sendItems(term.trainer, [
    ...items,
    markItem(lastWeek, term.students[1], 'absent'),
  ]);
  await settle();
  expect(results.map(({ status }) => status)).toEqual(Array(4).fill('applied'));
  expect(await inbox()).toEqual([]);
  expect(await inbox(term.neighbour)).toHaveLength(1);
});

test('a merge with a record that was present takes the notice back', async () => {
  const { session, student } = term;
  const double = await term.addStudent({ guardianPhones: [] });
  await sync([session, student, 'absent'], [session, double, 'present']);
  expect(await inbox()).toHaveLength(1);
  await term.coordinator.ok('POST', `/students/${student.id}/merge`, { intoId: double.id });
  await settle();
  expect(await inbox()).toEqual([]);
});

test('a hub can text absences, and a text that proves wrong is followed by another', async () => {
  const { session, student, students, parent } = term;
  await term.coordinator.ok('PATCH', `/hubs/${term.hub.id}`, { absenceTexts: true });
  await parent.ok('PATCH', '/me', { language: 'ta' });
  await term.neighbour.ok('PUT', '/me/texts', { wanted: false });
  await sync([session, student, 'absent'], [session, students[1], 'absent']);
  await sync([session, student, 'present'], [session, students[1], 'present']);
  expect(gateway.texts).toEqual([
    { to: parent.phone, text: expect.stringContaining('வரவில்லை எனப் பதிவாகியுள்ளது') },
    { to: parent.phone, text: expect.stringContaining('திருத்தம்') },
  ]);
  expect(await inbox()).toEqual([expect.stringContaining('திருத்தம்')]);
  expect(await inbox(term.neighbour)).toEqual([]);
});

test('staff see who missed their last three sessions, and only a coordinator the numbers', async () => {
  const { student, sibling, students, coordinator, trainer, hub } = term;
  const sessions = [await daysAgo(4), await daysAgo(3), await daysAgo(2), await daysAgo(1)];
  const rows = [
    [student, ['absent', 'absent', 'excused', 'absent']],
    [sibling, ['absent', 'absent', 'absent', 'late']],
    [students[1], ['absent', 'present', 'absent', 'absent']],
  ] as const;
  await sync(...rows.flatMap(([child, marks]) => marks.map((it, n) => [sessions[n], child, it])));
  const list = async (reader) => (await reader.ok('GET', `/hubs/${hub.id}/absentees`)).items;
  const row = {
    student: expect.objectContaining({ id: student.id }),
    missed: 3,
    since: sessions[0].startsAt,
    courseTitles: ['Robotics'],
  };
  expect(await list(trainer)).toEqual([row]);
  expect(await list(coordinator)).toEqual([{ ...row, guardianPhones: [term.parent.phone] }]);

  await sync([term.session, student, 'present'], [term.session, students[1], 'absent']);
  expect(await list(trainer)).toMatchObject([{ student: { id: students[1].id } }]);
  await coordinator.ok('PATCH', `/sessions/${sessions[3].id}`, { status: 'cancelled' });
  expect(await list(trainer)).toEqual([]);
});

const apologyPath = (session, child = term.student) =>
  `/sessions/${session.id}/apologies/${child.id}`;
async function onRegister({ id }) {
  const { hubs } = await term.trainer.ok('GET', '/offline');
  return hubs[0].sessions.find((session) => session.id === id).apologies;
}

test("an apology reaches the trainer's register, and can change until the session starts", async () => {
  const { parent, student } = term;
  const [next] = term.tuesdays;
  await Promise.all([parent.ok('PUT', apologyPath(next)), parent.ok('PUT', apologyPath(next))]);
  expect(await onRegister(next)).toEqual([student.id]);
  const { items } = await parent.ok('GET', '/family');
  const flagOf = ({ id }) =>
    items.find((it) => it.id === id).upcoming.find((it) => it.id === next.id).hasApology;
  expect([student, term.sibling].map(flagOf)).toEqual([true, undefined]);
  await parent.ok('DELETE', apologyPath(next));
  expect(await onRegister(next)).toBeUndefined();

  const outsider = await term.addStudent({ guardianPhones: [parent.phone], courseId: null });
  expect((await parent.request('PUT', apologyPath(next, outsider))).body.code).toBe('not_expected');
  await parent.ok('PUT', apologyPath(next));
  server.clock.set(Date.parse(next.startsAt) + HOUR_MS);
  await parent.ok('PUT', apologyPath(next));
  expect((await parent.request('DELETE', apologyPath(next))).body.code).toBe('apologies_closed');
});

test('an apology lapses when its session moves to another day, or its sender is unlinked', async () => {
  const { parent, coordinator, student } = term;
  const [first, second] = term.tuesdays;
  for (const session of [first, second]) await parent.ok('PUT', apologyPath(session));
  await coordinator.ok('PATCH', `/sessions/${first.id}`, at('01-13'));
  await coordinator.ok('PATCH', `/sessions/${second.id}`, at('01-19', '16:00'));
  expect([await onRegister(first), await onRegister(second)]).toEqual([undefined, [student.id]]);
  await coordinator.ok('DELETE', `/students/${student.id}/guardians/${parent.id}`);
  expect(await onRegister(second)).toBeUndefined();
});
