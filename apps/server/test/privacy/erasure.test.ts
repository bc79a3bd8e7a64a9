import { join } from 'node:path';

import { DAY_MS } from '@makerspace/domain/time';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';

import { SQLITE_FILE } from '../../src/platform/context';
import { PUBLIC_URL } from '../certificates/support';
import { addProject, filesOnDisk } from '../projects/support';
import { POSTGRES_URL } from '../support/database';
import { markItem, newPhone, seedHub, sendItems } from '../support/hub';
import { openSocket } from '../support/socket';
import { serverForFile } from '../support/use-server';
import { fillRecord, finishErasures, rowsMentioning, statusOf, tracesOnDisk } from './support';

const server = await serverForFile({ env: { PUBLIC_URL }, onDisk: true });

/** SQLite holds the one audit entry, and that entry's place in an index. */
const ID_IN_AUDIT_ENTRY = POSTGRES_URL ? 0 : 2;

test('erasure leaves one audit entry, and nothing else in the database or on disk', async () => {
  const world = await seedHub(server);
  const { coordinator, parent, student } = world;
  const { second, certificate, project } = await fillRecord(server, world);
  await coordinator.ok('DELETE', `/students/${student.id}/guardians/${second.id}`);
  await parent.ok('POST', `/students/${student.id}/data-requests`, { kind: 'erasure' });
  const pages = [`/verify/${certificate.verifyCode}`, `/p/${project.publicSlug}`];
  pages.push(`/p/${project.publicSlug}/pdf`);
  for (const page of pages) expect(await statusOf(server, page)).toBe(200);
  const { socket, types } = await openSocket(server.url, parent.token);

  expect((await coordinator.delete(`/students/${student.id}`)).status).toBe(204);

  const words = [
    ...[certificate.id, certificate.verifyCode, project.id, project.publicSlug],
    ...[parent.phone, second.phone, 'FIRSTWORDS', 'SECONDWORDS', 'PROJECTWORDS'],
  ];
  expect(words.filter((word) => tracesOnDisk(server, word))).toEqual([]);
  expect(await rowsMentioning(server, [student.id, student.publicCode, ...words])).toMatchObject([
    { table: 'auditLog', action: 'student_erased', actorId: coordinator.id },
  ]);
  expect(tracesOnDisk(server, student.id)).toBe(ID_IN_AUDIT_ENTRY);
  for (const page of pages) expect(await statusOf(server, page)).toBe(404);
  expect((await parent.get('/me')).status).toBe(401);
  await expect.poll(() => types).toContain('signed_out');
  socket.close();
  expect((await coordinator.delete(`/students/${student.id}`)).status).toBe(404);
});

test('no stale copy stays in the pages that SQLite rearranged as they filled', async () => {
  const world = await seedHub(server, { studentCount: 30 });
  for (let count = 0; count < 20; count++) {
    const session = await world.addSession();
    const marks = world.students.map((student) => markItem(session, student, 'present'));
    await sendItems(world.trainer, marks);
  }
  for (const student of world.students) {
    await world.coordinator.ok('DELETE', `/students/${student.id}`);
    expect(tracesOnDisk(server, student.guardianPhones[0])).toBe(0);
    expect(tracesOnDisk(server, student.id)).toBe(ID_IN_AUDIT_ENTRY);
  }
});

test('a late offline mark is rejected, and the rest of its batch applies', async () => {
  const { coordinator, trainer, session, students } = await seedHub(server);
  const sentBefore = markItem(session, students[0], 'late');
  await sendItems(trainer, [sentBefore]);
  await coordinator.ok('DELETE', `/students/${students[0].id}`);

  const late = students.map((student) => markItem(session, student, 'present'));
  const unknown = { status: 'rejected', reason: 'unknown_student' };
  expect(await sendItems(trainer, [sentBefore, ...late])).toEqual([
    unknown,
    unknown,
    { status: 'applied' },
    { status: 'applied' },
  ]);
  expect(await rowsMentioning(server, [students[0].id])).toHaveLength(1);
});

test('a write that races an erasure succeeds or is a 404, and leaves nothing', async () => {
  for (let lead = 0; lead < 8; lead++) {
    const world = await seedHub(server, { studentCount: 1 });
    const { coordinator, trainer, parent, session, student } = world;
    await world.addStudent({ guardianPhones: [parent.phone] });
    await sendItems(trainer, [markItem(session, student, 'present')]);
    const project = await addProject(world, { isPublic: false });
    const special = await world.addSession(server.clock.now() + DAY_MS, { isSpecial: true });
    const courseId = (await world.addCourse()).id;
    const [path, studentId] = [`/students/${student.id}`, student.id];
    const acts = [
      () => coordinator.post('/enrollments', { studentId, courseId }),
      () => parent.put(`${path}/consents/taking-part`, { granted: false }),
      () => coordinator.post('/invitations', { studentId, sessionId: special.id }),
      () => parent.post(`${path}/data-requests`, { kind: 'erasure' }),
      () => parent.put(`/sessions/${session.id}/feedback`, { studentId, stars: 3 }),
      () => parent.put(`${path}/avatar`, { avatarKey: 'peacock' }),
      () => trainer.patch(`/projects/${project.id}`, { title: 'B' }),
      () => trainer.post('/projects', { studentId, title: 'A', isPublic: true }),
      () => parent.put(`${path}/consents/public-projects`, { granted: true }),
      () => coordinator.post(`${path}/guardians`, { phone: newPhone() }),
      () =>
        trainer.post('/attendance/batch', {
          batchId: studentId,
          items: [markItem(session, student, 'late')],
        }),
    ].toSpliced(lead, 0, () => coordinator.delete(path));
    const replies = await Promise.all(acts.map((act) => act()));

    const failed = replies.flatMap(({ status }, index) =>
      status < 300 || status === 404 ? [] : `${status} ${acts[index]}`,
    );
    expect(failed).toEqual([]);
    expect(await rowsMentioning(server, [studentId])).toMatchObject([{ action: 'student_erased' }]);
  }
});

test('an erasure whose files could not be removed is finished later', async () => {
  const { coordinator, student } = await seedHub(server, { studentCount: 1 });
  await server.ctx.files.write(student.id, 'pdf', Buffer.from('STUCKFILE'));
  const removal = vi.spyOn(server.ctx.files, 'removeStudent').mockRejectedValue(new Error('EIO'));
  await coordinator.ok('DELETE', `/students/${student.id}`);
  await finishErasures(server);
  expect(tracesOnDisk(server, 'STUCKFILE')).toBe(1);

  removal.mockRestore();
  await finishErasures(server);
  expect(tracesOnDisk(server, 'STUCKFILE')).toBe(0);
});

test('a guardian with another child or a role keeps their account', async () => {
  const world = await seedHub(server);
  const { parent, trainer, coordinator } = world;
  const sibling = await world.addStudent({ guardianPhones: [parent.phone, trainer.phone] });
  await coordinator.ok('DELETE', `/students/${sibling.id}`);

  expect((await parent.ok('GET', '/students')).items).toMatchObject([{ id: world.student.id }]);
  expect(await trainer.ok('GET', '/me')).toMatchObject({
    phone: trainer.phone,
    roles: ['trainer'],
  });
});

test("a job removes a file that arrived late, and no other child's", async () => {
  const { coordinator, students } = await seedHub(server);
  await coordinator.ok('DELETE', `/students/${students[0].id}`);
  for (const { id } of students) await server.ctx.files.write(id, 'pdf', Buffer.from('late'));

  await finishErasures(server);
  expect(tracesOnDisk(server, students[0].id)).toBe(ID_IN_AUDIT_ENTRY);
  expect(await filesOnDisk(server, students[1])).toHaveLength(1);
});

test.skipIf(POSTGRES_URL)('what a running backup holds on to goes once it has ended', async () => {
  const { coordinator, parent, student } = await seedHub(server);
  const reader = new Sqlite(join(server.ctx.config.DATA_DIR, SQLITE_FILE));
  reader.exec('begin; select * from users');
  await coordinator.ok('DELETE', `/students/${student.id}`);
  await finishErasures(server);
  expect(tracesOnDisk(server, parent.phone)).toBeGreaterThan(0);
  reader.close();

  await finishErasures(server);
  expect(tracesOnDisk(server, parent.phone)).toBe(0);
  expect((await sql`pragma busy_timeout`.execute(server.ctx.db)).rows).toEqual([
    { timeout: 10_000 },
  ]);
});
