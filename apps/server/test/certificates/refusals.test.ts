import { randomUUID } from 'node:crypto';

import { cautionsOf } from '@makerspace/domain/certificates/standing';
import { addDays, dayOf, toIso } from '@makerspace/domain/time';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { certificatePrinter } from '../../src/features/certificates/render';
import { markItem, seedHub, sendItems, type TestHub } from '../support/hub';
import { serverForFile } from '../support/use-server';
import { endedCourse, PUBLIC_URL } from './support';

const server = await serverForFile({ env: { PUBLIC_URL } });
let world: TestHub;
beforeEach(async () => void (world = await seedHub(server)));
afterEach(() => void vi.restoreAllMocks());

const post = (course, suffix, body) =>
  world.coordinator.post(`/courses/${course.id}/certificates${suffix}`, body);
const answer = (granted) =>
  world.parent.ok('PUT', `/students/${world.student.id}/consents/taking-part`, { granted });
const refused = { status: 'ineligible', reason: 'consent_refused' };

async function cautions(course, students) {
  const path = `/courses/${course.id}/certificate-candidates`;
  const { items } = await world.coordinator.ok('GET', path);
  return students.map(({ id }) => cautionsOf(items.find((item) => item.student.id === id)));
}

test('while a refusal of taking part stands nothing is issued, by hand or again either', async () => {
  const { course, issue } = await endedCourse(server, world, ['P', 'P']);
  await answer(false);
  expect(await issue()).toMatchObject([refused, { status: 'issued' }]);
  expect(
    await post(course, '/manual', { studentId: world.student.id, reason: 'Keen' }),
  ).toMatchObject({
    status: 409,
    body: { code: 'consent_refused', ...refused },
  });

  await answer(true);
  const [{ certificate }] = await issue();
  await answer(false);
  const { body } = await post(course, '/replace', { certificateIds: [certificate.id] });
  expect(body.results).toMatchObject([refused]);
  expect((await world.parent.ok('GET', '/certificates')).items).toMatchObject([
    { id: certificate.id, status: 'valid' },
  ]);
});

test('a refusal that arrives during the printing is obeyed', async () => {
  const { issue } = await endedCourse(server, world, ['P']);
  const print = certificatePrinter.run;
  vi.spyOn(certificatePrinter, 'run').mockImplementation((job) =>
    answer(false).then(() => print(job)),
  );
  expect(await issue()).toMatchObject([refused]);
});

test('100% of one session in eight is a caution, whether the child joined late or was excused', async () => {
  const { course, sessions, students } = await endedCourse(server, world, ['EEEEEEEP', 'EEEEPPPP']);
  const last = sessions[7];
  const joiner = await world.addStudent({ courseId: course.id, startDate: dayOf(last.startsAt) });
  await sendItems(world.trainer, [markItem(last, joiner, 'present')]);
  expect(await cautions(course, [joiner, ...students])).toEqual([
    ['few_sessions'],
    ['few_sessions'],
    [],
  ]);
});

test('a waiting correction is a caution only if it could change the result', async () => {
  const registers = ['PPPPPPAA', 'PPPPPPPP', 'APPPPPAA'];
  const { course, sessions, students } = await endedCourse(server, world, registers);
  const today = { clientMarkedAt: toIso(server.clock.now()) };
  const asked = ['absent', 'absent', 'present'].map((mark, index) =>
    markItem(sessions[0], students[index], mark, today),
  );
  expect(await sendItems(world.trainer, asked)).toMatchObject(Array(3).fill({ status: 'held' }));
  expect(await cautions(course, students)).toEqual([
    ['correction_waiting'],
    [],
    ['correction_waiting'],
  ]);
});

test('a child who was held back or revoked is not issued to by someone who has not seen that', async () => {
  const { course, students } = await endedCourse(server, world, ['P', 'P']);
  const studentIds = students.map(({ id }) => id);
  const first = await post(course, '', {
    studentIds: [studentIds[0]],
    heldBackIds: [studentIds[1], randomUUID()],
  });
  const { id } = first.body.results[0].certificate;
  await world.coordinator.ok('POST', `/certificates/${id}/revoke`, { reason: 'Wrong child' });
  const seen = await cautions(course, students);
  expect(seen).toEqual([['revoked'], ['held_back']]);

  const stale = await post(course, '', { studentIds, seenCautions: {} });
  expect(stale.body.results).toMatchObject(
    Array(2).fill({ status: 'ineligible', reason: 'changed' }),
  );
  const seenCautions = Object.fromEntries(studentIds.map((it, index) => [it, seen[index]]));
  const fresh = await post(course, '', { studentIds, seenCautions });
  expect(fresh.body.results).toMatchObject(Array(2).fill({ status: 'issued' }));
  expect(await cautions(course, students)).toEqual([[], []]);
});

test('nothing is issued by hand before a course starts, and a repeat gives the same one', async () => {
  const course = await world.addCourse({ startDate: addDays(dayOf(server.clock.now()), 2) });
  const studentId = world.student.id;
  await world.coordinator.ok('POST', '/enrollments', { studentId, courseId: course.id });
  const body = { id: randomUUID(), studentId, reason: 'Moving away' };
  expect((await post(course, '/manual', body)).body.code).toBe('course_not_started');

  const first = await post(world.course, '/manual', body);
  expect(first.body.id).toBe(body.id);
  expect(await post(world.course, '/manual', body)).toMatchObject({
    status: 201,
    body: first.body,
  });
});

test.each([
  ['Origami 折紙', '折 紙'],
  ['Robots روب', 'ر و ب'],
  ['Ages ≤ 12 → makers ≤', '≤ →'],
])('%s is refused wherever a certificate would print it, naming %s', async (text, characters) => {
  const { coordinator, course, hub } = world;
  for (const [method, path, field, rest] of [
    [
      'POST',
      '/courses',
      'title',
      { hubId: hub.id, startDate: course.startDate, endDate: course.endDate },
    ],
    ['PATCH', `/courses/${course.id}`, 'title'],
    ['PATCH', `/courses/${course.id}`, 'summary'],
    ['PATCH', `/hubs/${hub.id}`, 'name'],
    ['PATCH', `/hubs/${hub.id}`, 'district'],
  ]) {
    expect(await coordinator.request(method, path, { ...rest, [field]: text })).toMatchObject({
      status: 400,
      body: { code: 'unprintable', characters, fields: [field] },
    });
  }
});

test('a stored title that cannot be printed stops an issue, and no other change', async () => {
  const { course } = await endedCourse(server, world, ['P']);
  const title = 'Origami 折紙';
  await server.ctx.db.updateTable('courses').set({ title }).where('id', '=', course.id).execute();
  await world.coordinator.ok('PATCH', `/courses/${course.id}`, { title, certThresholdPct: 60 });
  const { body } = await post(course, '', { studentIds: [world.student.id] });
  expect(body).toMatchObject({ code: 'unprintable', characters: '折 紙' });
});
