import { hash } from 'node:crypto';

import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { findCertificate, toVerification } from '../../src/features/certificates/queries';
import { printCertificate } from '../../src/features/certificates/render';
import { typesetCertificate } from '../../src/features/certificates/typeset';
import { openReleased } from '../release/released';
import { seedHub, type TestHub } from '../support/hub';
import { serverForFile } from '../support/use-server';
import { endedCourse, issuedCertificate, PUBLIC_URL, scanQrCode, visitPage } from './support';

const server = await serverForFile({ env: { PUBLIC_URL } });
let world: TestHub;
beforeEach(async () => void (world = await seedHub(server, { studentCount: 1 })));

const revoke = ({ id }) =>
  world.coordinator.post(`/certificates/${id}/revoke`, { reason: 'Mistake' });
const inbox = async () =>
  (await world.parent.ok('GET', '/notifications')).items.filter((it) => it.kind === 'certificate');

async function replace(...certificates) {
  const path = `/courses/${certificates[0].courseId}/certificates/replace`;
  const body = { certificateIds: certificates.map(({ id }) => id) };
  return (await world.coordinator.ok('POST', path, body)).results;
}

async function outdated() {
  const { ended } = await world.coordinator.ok('GET', `/hubs/${world.hub.id}/certificate-courses`);
  return ended[0].outdated;
}

test("a course's certificates are replaced in one act, of which a parent of two hears once", async () => {
  world.students.push(await world.addStudent({ guardianPhones: world.student.guardianPhones }));
  const { course, issue } = await endedCourse(server, world, ['P', 'P'], { title: 'Robotcs' });
  const old = (await issue()).map(({ certificate }) => certificate);
  expect(await outdated()).toBe(0);
  await world.coordinator.ok('PATCH', `/courses/${course.id}`, { title: 'Robotics 2' });
  expect(await outdated()).toBe(2);

  const results = await replace(...old);
  expect(results).toMatchObject(
    Array(2).fill({ status: 'issued', certificate: { courseTitle: 'Robotics 2' } }),
  );
  expect(await replace(...old)).toEqual(results.map((it) => ({ ...it, status: 'exists' })));
  expect(await outdated()).toBe(0);
  expect(await inbox()).toMatchObject([
    { title: 'Certificate replaced', body: expect.stringContaining('For 2 of your children') },
    { title: 'New certificate' },
  ]);

  const { id, verifyCode, verifyUrl } = results[0].certificate;
  const page = await visitPage(server, old[0].verifyUrl);
  expect(page).toMatchObject({ status: 200, heading: 'Replaced certificate' });
  expect(page.html).toContain('Robotcs');
  const json = (await visitPage(server, old[0].verifyUrl, { accept: 'application/json' })).html;
  expect(JSON.parse(json)).toMatchObject({ status: 'revoked', isReplaced: true });
  expect((page.html + json).replaceAll('-', '')).not.toContain(verifyCode);
  expect((await visitPage(server, verifyUrl)).heading).toBe('Valid certificate');
  expect((await world.parent.ok('GET', `/certificates/${old[0].id}`)).replacedBy).toBe(id);
});

test('a new hub name outdates certificates, and a new contact does not', async () => {
  const certificate = await issuedCertificate(server, world);
  await world.coordinator.ok('PATCH', `/hubs/${world.hub.id}`, { contact: '081 222 3344' });
  expect(await outdated()).toBe(0);
  await world.coordinator.ok('PATCH', `/hubs/${world.hub.id}`, { name: 'Hill Makers' });
  expect(await outdated()).toBe(1);
  expect(await replace(certificate)).toMatchObject([{ certificate: { hubName: 'Hill Makers' } }]);
});

test('a revocation is told once, and neither undoes a replacement nor is undone by one', async () => {
  const revoked = await issuedCertificate(server, world);
  await Promise.all([revoke(revoked), revoke(revoked)]);
  expect(await replace(revoked)).toEqual([
    { studentId: world.student.id, status: 'ineligible', reason: 'changed' },
  ]);
  expect((await inbox()).map(({ title }) => title)).toEqual([
    'Certificate revoked',
    'New certificate',
  ]);

  const replaced = await issuedCertificate(server, world);
  const both = (await Promise.all([replace(replaced), replace(replaced)])).flat();
  expect(both.map(({ status }) => status).sort()).toEqual(['exists', 'issued']);
  expect((await revoke(replaced)).body.code).toBe('certificate_replaced');
});

test("a family's list comes in pages, without the replaced", async () => {
  const ids = [];
  while (ids.length < 3) ids.unshift((await issuedCertificate(server, world)).id);
  ids.unshift((await replace(await issuedCertificate(server, world)))[0].certificate.id);
  const first = await world.parent.ok('GET', '/certificates?first=1');
  const rest = await world.parent.ok('GET', `/certificates?first=1&before=${first.next}`);
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(ids);
  expect([first.items.length, rest.next]).toEqual([1, undefined]);
});

test('the hours are those of the sessions that have marks and were not cancelled', async () => {
  const { sessions, issue } = await endedCourse(server, world, ['PP.PPA']);
  await server.ctx.db
    .updateTable('sessions')
    .set({ status: 'cancelled' })
    .where('id', '=', sessions[0].id)
    .execute();
  expect(await issue()).toMatchObject([{ certificate: { hoursTaught: 8 } }]);
});

test('a row gives its PDF again, byte for byte, in another process and at another address', async () => {
  const certificate = await issuedCertificate(server, world, { summary: 'Built a lamp' });
  await replace(certificate);
  const row = await findCertificate(server.ctx, certificate.id);
  const moved = { ...server.ctx, publicUrl: 'https://moved.example' };
  expect(hash('sha256', await printCertificate(moved, row))).toBe(row.pdfSha256);
  const here = typesetCertificate({ ...toVerification(row), verifyUrl: row.printedUrl });
  expect(hash('sha256', here)).toBe(row.pdfSha256);
});

test('a course with no valid certificate has no file', async () => {
  const certificate = await issuedCertificate(server, world);
  await revoke(certificate);
  const { body } = await world.coordinator.get(`/courses/${certificate.courseId}/certificates/pdf`);
  expect(body.code).toBe('no_certificates');
});

test("a certificate from 1.0.0 keeps its bytes and its page, and is in its course's file", async () => {
  const released = await openReleased('backup');
  onTestFinished(released.stop);
  const coordinator = released.as('coordinator');
  const row = await released.ctx.db
    .selectFrom('certificates')
    .selectAll()
    .where('revokedAt', 'is', null)
    .orderBy('publicCode')
    .executeTakeFirstOrThrow();
  const { bytes } = await coordinator.get(`/certificates/${row.id}/pdf`);
  expect(hash('sha256', bytes)).toBe(row.pdfSha256);
  expect((await visitPage(released, `/verify/${row.verifyCode}`)).heading).toBe(
    'Valid certificate',
  );

  const { items } = await coordinator.ok('GET', `/courses/${row.courseId}/certificate-candidates`);
  expect(items.find((it) => it.certificate?.id === row.id).certificate.isOutdated).toBe(false);
  const file = await coordinator.get(`/courses/${row.courseId}/certificates/pdf`);
  expect(await scanQrCode(file.bytes)).toBe(await scanQrCode(bytes));
});
