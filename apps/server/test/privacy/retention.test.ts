import { addDays, DAY_MS, dayOf } from '@makerspace/domain/time';
import { expect, onTestFinished, test } from 'vitest';

import { purgeExpiredRecords } from '../../src/features/privacy/retention';
import { removeStaff } from '../../src/features/staff/queries';
import { PUBLIC_URL } from '../certificates/support';
import { filesOnDisk } from '../projects/support';
import { markItem, newPhone, seedHub, sendItems } from '../support/hub';
import { startServer } from '../support/server';
import { everyRow, fillRecord, rowsMentioning, statusOf } from './support';

/** The hub's course ends 60 days from the start, so a year later is about day 425. */
async function hubWith(settings: Record<string, string>, studentCount = 1) {
  const server = await startServer({ env: { PUBLIC_URL, ...settings } });
  onTestFinished(() => server.stop());
  const world = await seedHub(server, { studentCount });
  async function purgeAfter(days: number) {
    server.clock.advance(days * DAY_MS);
    await Promise.all([purgeExpiredRecords(server.ctx), purgeExpiredRecords(server.ctx)]);
    return (await everyRow(server.ctx.db)).students.map(({ id }) => id);
  }
  return { server, world, purgeAfter };
}

test('nothing is purged until the operator sets a period', async () => {
  const { world, purgeAfter } = await hubWith({});
  expect(await purgeAfter(5000)).toEqual([world.student.id]);
});

test('a child is erased once the period has passed since their last course', async () => {
  const { server, world, purgeAfter } = await hubWith({ RETENTION_MONTHS: '12' });
  const { student, parent } = world;
  await fillRecord(server, world, { certified: false });

  expect(await purgeAfter(420)).toEqual([student.id]);
  expect(await purgeAfter(10)).toEqual([]);
  expect(await rowsMentioning(server, [student.id, parent.phone])).toMatchObject([
    { action: 'student_erased', actorId: null },
  ]);
  expect(await filesOnDisk(server, student)).toEqual([]);
});

test('certificates and their pages outlast the purge, and nothing else does', async () => {
  const { server, world, purgeAfter } = await hubWith({ RETENTION_MONTHS: '12' });
  const { student, parent } = world;
  const { certificate, project } = await fillRecord(server, world);
  const pdfPath = `/certificates/${certificate.id}/pdf`;
  const pdf = (await parent.get(pdfPath)).bytes;

  await purgeAfter(430);
  const left = await rowsMentioning(server, [student.id, parent.phone, 'WORDS']);
  expect(left.map(({ table }) => table).sort()).toEqual(['auditLog', 'certificates', 'students']);
  expect(await filesOnDisk(server, student)).toHaveLength(1);
  expect(await statusOf(server, `/verify/${certificate.verifyCode}`)).toBe(200);
  expect(await statusOf(server, `/p/${project.publicSlug}`)).toBe(404);

  const coordinator = await server.signIn(world.coordinator.phone);
  const phone = newPhone();
  await coordinator.ok('POST', `/students/${student.id}/guardians`, { phone });
  await purgeAfter(1);
  expect((await (await server.signIn(phone)).get(pdfPath)).bytes.equals(pdf)).toBe(true);
});

test('a new course, mark or project, or an open request, keeps a child', async () => {
  const { server, world, purgeAfter } = await hubWith({ RETENTION_MONTHS: '12' }, 5);
  const [asking, enrolled, marked, maker] = world.students;
  await world.parent.ok('POST', `/students/${asking.id}/data-requests`, { kind: 'erasure' });
  const course = await world.addCourse({ endDate: addDays(dayOf(server.clock.now()), 200) });
  await world.coordinator.ok('POST', '/enrollments', {
    studentId: enrolled.id,
    courseId: course.id,
  });
  await sendItems(world.trainer, [markItem(world.session, marked, 'present')]);
  server.clock.advance(80 * DAY_MS);
  const now = server.clock.now();
  await server.ctx.db
    .updateTable('sessions')
    .set({ startsAt: now, endsAt: now + 1 })
    .execute();
  const project = { studentId: maker.id, title: 'Kite', description: '', isPublic: false };
  await world.trainer.ok('POST', '/projects', project);

  expect((await purgeAfter(350)).sort()).toEqual(
    [asking.id, enrolled.id, marked.id, maker.id].sort(),
  );
});

test('the numbers of former guardians and staff go after the period, unless they are back', async () => {
  const { server, world, purgeAfter } = await hubWith({ RETENTION_MONTHS: '2' });
  const { coordinator, hub, student, parent } = world;
  const [gone, back] = [await world.addStaff(), await world.addStaff()];
  for (const { id } of [gone, back]) {
    await removeStaff(server.ctx, coordinator.id, hub.id, id, 'trainer');
  }
  await coordinator.ok('POST', `/students/${student.id}/guardians`, { phone: back.phone });
  await coordinator.ok('DELETE', `/students/${student.id}/guardians/${parent.id}`);
  const phones = [parent.phone, gone.phone, back.phone];

  await purgeAfter(50);
  expect(await rowsMentioning(server, phones)).toHaveLength(3);
  await purgeAfter(20);
  expect(await rowsMentioning(server, phones)).toMatchObject([{ phone: back.phone }]);
});
