import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';

import { standingOf } from '@makerspace/domain/certificates/standing';
import { dayOf, toIso } from '@makerspace/domain/time';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { certificatePrinter } from '../../src/features/certificates/render';
import { markItem, seedHub, sendItems, type TestHub } from '../support/hub';
import { startServer, type TestServer } from '../support/server';
import { endedCourse, issuedCertificate, PUBLIC_URL, readPdf } from './support';

let server: TestServer;
let world: TestHub;
beforeAll(async () => void (server = await startServer({ env: { PUBLIC_URL } })));
beforeEach(async () => void (world = await seedHub(server)));
afterEach(() => void vi.restoreAllMocks());
afterAll(() => server.stop());

const statuses = (results) => results.map((result) => result.status);
const filesOf = (student) => readdirSync(server.ctx.files.locate(`students/${student.id}`));
const rowsOf = (table, column, value) =>
  server.ctx.db.selectFrom(table).selectAll().where(column, '=', value).execute();

async function candidates(course, students) {
  const { items } = await world.coordinator.ok(
    'GET',
    `/courses/${course.id}/certificate-candidates`,
  );
  return students.map(({ id }) => items.find((item) => item.student.id === id));
}

test('80% against 75% earns a certificate, and a second attempt says that it exists', async () => {
  const { issue, course } = await endedCourse(server, world, ['PPLPA']);
  const [first] = await issue();
  expect(first).toMatchObject({
    studentId: world.student.id,
    status: 'issued',
    certificate: { courseId: course.id, source: 'attendance', status: 'valid', isSpecimen: false },
  });
  expect(first.certificate.verifyUrl).toBe(`${PUBLIC_URL}/verify/${first.certificate.verifyCode}`);
  expect(await issue()).toEqual([{ ...first, status: 'exists' }]);
  expect((await world.parent.ok('GET', '/certificates')).items).toEqual([
    { ...first.certificate, canRevoke: false },
  ]);

  const notifications = await rowsOf('notifications', 'refId', first.certificate.id);
  expect(notifications.map((row) => row.userId)).toEqual([world.parent.id]);
  expect(await rowsOf('auditLog', 'subjectId', first.certificate.id)).toMatchObject([
    { action: 'certificate_issued', actorId: world.coordinator.id },
  ]);
});

test('the server judges eligibility itself, on the rounded percentage', async () => {
  const registers = ['PLAE', 'EEE.', 'PAAA', '....'];
  const { issue, students, course } = await endedCourse(server, world, registers, {
    certThresholdPct: 67,
  });
  expect(await candidates(course, students)).toMatchObject([
    { percentage: 67, shortfall: null, counts: { present: 1, late: 1, absent: 1, excused: 1 } },
    { percentage: null, shortfall: 'no_marks' },
    { percentage: 25, shortfall: 'below_threshold' },
    { percentage: null, shortfall: 'no_marks' },
  ]);
  const stranger = (await seedHub(server)).student;
  const results = await issue([...students, stranger, { id: randomUUID() }, students[0]]);
  expect(statuses(results)).toEqual(['issued', ...Array(5).fill('ineligible'), 'exists']);
  expect(results.slice(2, 5).map(({ reason }) => reason)).toEqual([
    'below_threshold',
    'no_marks',
    'not_on_course',
  ]);
});

test('nobody is eligible on the last day of the course', async () => {
  const endDate = dayOf(server.clock.now());
  const { issue } = await endedCourse(server, world, ['PP'], { endDate });
  expect(statuses(await issue())).toEqual(['ineligible']);
});

test('100% of one marked session in ten is left for the coordinator to check', async () => {
  const { course, students, sessions } = await endedCourse(server, world, ['P.........']);
  const [candidate] = await candidates(course, students);
  expect(candidate).toMatchObject({ percentage: 100, sessionCount: 10 });
  expect(candidate.unmarkedSessions.map(({ id }) => id)).toEqual(
    sessions.slice(1).map(({ id }) => id),
  );
  expect(standingOf(candidate)).toBe('check');
});

test('a late joiner is ready, and a child who left is not ticked', async () => {
  const { course, sessions, students } = await endedCourse(server, world, ['PP..']);
  await server.ctx.db
    .updateTable('enrollments')
    .set({ endDate: dayOf(sessions[1].startsAt) })
    .where('courseId', '=', course.id)
    .execute();
  const joiner = await world.addStudent({
    courseId: course.id,
    startDate: dayOf(sessions[2].startsAt),
  });
  await sendItems(
    world.trainer,
    sessions.slice(2).map((it) => markItem(it, joiner, 'present')),
  );

  const both = await candidates(course, [joiner, students[0]]);
  expect(both).toMatchObject([
    { percentage: 100, sessionCount: 2, isWithdrawn: false },
    { percentage: 100, sessionCount: 2, isWithdrawn: true },
  ]);
  expect(both.map(standingOf)).toEqual(['ready', 'check']);
});

test('coordinators issuing at once make one certificate and one file for each student', async () => {
  const { issue, students } = await endedCourse(server, world, ['P', 'P', 'P']);
  const colleague = await world.addStaff('coordinator');
  const replies = await Promise.all([
    issue(),
    issue(students, colleague),
    issue(students.toReversed()),
  ]);
  for (const student of students) {
    const own = replies.flat().filter((result) => result.studentId === student.id);
    expect(statuses(own).sort()).toEqual(['exists', 'exists', 'issued']);
    expect(new Set(own.map((result) => result.certificate.verifyCode)).size).toBe(1);
    expect(filesOf(student)).toHaveLength(1);
    expect(await rowsOf('notifications', 'refId', own[0].certificate.id)).toHaveLength(1);
  }
});

test.each(['printer', 'disk'])(
  'a failed %s issues nothing and leaves no file, and a retry issues all',
  async (part) => {
    const { issue, course, students } = await endedCourse(server, world, ['P', 'P', 'P']);
    const [owner, method] =
      part === 'disk' ? [server.ctx.files, 'write'] : [certificatePrinter, 'run'];
    const real = owner[method].bind(owner);
    vi.spyOn(owner, method).mockImplementationOnce(real).mockRejectedValueOnce(new Error('Failed'));

    await expect(issue()).rejects.toThrow('503');
    expect(await rowsOf('certificates', 'courseId', course.id)).toEqual([]);
    expect(filesOf(students[0])).toEqual([]);
    const results = await issue();
    expect(statuses(results)).toEqual(['issued', 'issued', 'issued']);
    for (const { certificate } of results) {
      const { bytes } = await world.coordinator.get(`/certificates/${certificate.id}/pdf`);
      expect((await readPdf(bytes)).text).toContain(certificate.publicCode);
    }
  },
);

test('later marks revoke nothing, and the coordinator sees each change', async () => {
  const { issue, course, sessions, students } = await endedCourse(server, world, ['PPPA', 'PPAA']);
  expect(statuses(await issue())).toEqual(['issued', 'ineligible']);
  const later = { clientMarkedAt: toIso(server.clock.now()) };
  await sendItems(world.coordinator, [
    markItem(sessions[2], students[0], 'absent', later),
    markItem(sessions[2], students[1], 'present', later),
  ]);

  expect((await candidates(course, students)).map(standingOf)).toEqual(['review', 'ready']);
  const { ended, running } = await world.coordinator.ok(
    'GET',
    `/hubs/${world.hub.id}/certificate-courses`,
  );
  expect(ended).toMatchObject([{ id: course.id, standings: { review: 1, ready: 1, issued: 0 } }]);
  expect(running).toEqual([world.course]);
  expect(await issue([students[0]])).toMatchObject([
    { status: 'exists', certificate: { status: 'valid' } },
  ]);
});

test('a manual issue needs a reason and an enrolment, is audited, and is not repeated', async () => {
  const { course } = await endedCourse(server, world, ['AAAP']);
  const send = (reason, { id } = world.student) =>
    world.coordinator.post(`/courses/${course.id}/certificates/manual`, { studentId: id, reason });
  expect((await send('  ')).body).toMatchObject({ code: 'invalid_input', fields: ['reason'] });
  expect((await send('Keen', world.students[1])).body.code).toBe('not_on_course');

  const { status, body } = await send('Was in hospital');
  expect([status, body.source, body.issueReason]).toEqual([201, 'manual', 'Was in hospital']);
  expect(await rowsOf('auditLog', 'subjectId', body.id)).toMatchObject([
    { action: 'certificate_issued_manually', actorId: world.coordinator.id },
  ]);
  expect(await send('Again')).toMatchObject({ status: 409, body: { code: 'certificate_exists' } });
  expect((await candidates(course, [world.student])).map(standingOf)).toEqual(['issued']);
  for (const reader of [world.parent, world.trainer]) {
    expect(await reader.ok('GET', `/certificates/${body.id}`)).not.toHaveProperty('issueReason');
  }
});

test('a revocation keeps its first reason, and a new certificate gets a new code', async () => {
  const { issue, course } = await endedCourse(server, world, ['P']);
  const [{ certificate }] = await issue();
  const revoke = (reason) =>
    world.coordinator.post(`/certificates/${certificate.id}/revoke`, { reason });
  expect((await revoke('')).status).toBe(400);

  const { body } = await revoke('Wrong title');
  expect(body).toMatchObject({ status: 'revoked', revokeReason: 'Wrong title' });
  expect((await revoke('Another reason')).body).toEqual(body);
  const entries = await rowsOf('auditLog', 'subjectId', certificate.id);
  expect(entries.filter(({ action }) => action === 'certificate_revoked')).toHaveLength(1);
  expect((await candidates(course, [world.student])).map(standingOf)).toEqual(['check']);

  const [again] = await issue();
  expect(again.status).toBe('issued');
  expect(again.certificate.verifyCode).not.toBe(certificate.verifyCode);
  expect(statuses((await world.parent.ok('GET', '/certificates')).items)).toEqual([
    'valid',
    'revoked',
  ]);
});

test('renaming the course changes neither the certificate nor its bytes', async () => {
  const certificate = await issuedCertificate(server, world);
  const download = () => world.parent.get(`/certificates/${certificate.id}/pdf`);
  const before = await download();
  expect(before.headers.get('content-type')).toBe('application/pdf');
  await server.ctx.db
    .updateTable('courses')
    .set({ title: 'Renamed' })
    .where('id', '=', certificate.courseId)
    .execute();
  expect((await download()).bytes.equals(before.bytes)).toBe(true);
  expect(await world.parent.ok('GET', `/certificates/${certificate.id}`)).toEqual({
    ...certificate,
    canRevoke: false,
  });
});

test('without PUBLIC_URL nothing is issued, except as a specimen in the demo', async () => {
  const [bare, demo] = [await startServer(), await startServer({ demo: true })];
  try {
    const hub = await seedHub(bare);
    await expect(issuedCertificate(bare, hub)).rejects.toThrow('public_url_missing');
    const path = `/courses/${hub.course.id}/certificate`;
    const manual = { studentId: hub.student.id, reason: 'Keen' };
    expect((await hub.coordinator.post(`${path}s/manual`, manual)).status).toBe(409);
    expect((await hub.coordinator.ok('GET', `${path}-candidates`)).canIssue).toBe(false);
    expect((await issuedCertificate(demo, await seedHub(demo))).isSpecimen).toBe(true);
  } finally {
    await Promise.all([bare.stop(), demo.stop()]);
  }
});
