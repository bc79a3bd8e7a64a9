import { DAY_MS } from '@makerspace/domain/time';
import { expect, test } from 'vitest';

import { endedCourse } from '../certificates/support';
import { everyRow, rowsMentioning } from '../privacy/support';
import { answerConsent } from '../projects/support';
import { backUp } from '../support/disaster';
import { runCommand } from '../support/process';
import { openHub, sync, textOn } from './support';

test('the phones mend a restore', async () => {
  const world = await openHub({ studentCount: 5 });
  const { server, hub, coordinator, trainer, session, students } = world;
  const [certified, erased, refusing, unlinked, shown] = students;
  const leaver = await world.addStaff('coordinator');
  const guardians = await Promise.all(students.map(world.guardianOf));
  const [{ certificate: revoked }] = await (await endedCourse(server, world, ['P'])).issue();
  const pages = [];
  for (const student of [shown, shown, shown, shown, refusing])
    pages.push(await world.publish(student));
  const [, withdrawn, deleted, edited] = pages;
  const [phone, colleague] = [await world.phoneOf(trainer), await world.phoneOf(coordinator)];
  const loseDisk = await backUp(server);

  await phone.take(session, students, 'late');
  await sync(phone);
  // Neither this course nor its second child is in the backup.
  const later = await endedCourse(server, { ...world, students: [certified] }, ['P', 'P']);
  const issued = (await later.issue()).map(({ certificate }) => certificate);
  const pdfOf = async ({ id }) => (await coordinator.get(`/certificates/${id}/pdf`)).bytes;
  const pdfs = await Promise.all(issued.map(pdfOf));
  await coordinator.ok('POST', `/certificates/${revoked.id}/revoke`, { reason: 'THEREASON' });
  await trainer.ok('PATCH', `/projects/${withdrawn.id}`, { isPublic: false });
  await trainer.ok('PATCH', `/projects/${edited.id}`, { description: 'With the name taken out' });
  await trainer.ok('DELETE', `/projects/${deleted.id}`);
  await answerConsent(guardians[2], refusing, false);
  await coordinator.ok('DELETE', `/students/${erased.id}`);
  await coordinator.ok('DELETE', `/students/${unlinked.id}/guardians/${guardians[3].id}`);
  await coordinator.ok('DELETE', `/hubs/${hub.id}/staff/${leaver.id}/coordinator`);
  await guardians[4].ok('POST', '/auth/sign-out', { everywhere: true });
  await guardians[0].ok('DELETE', '/me');
  await sync(phone, colleague);
  const secrets = [erased.id, erased.publicCode, 'THEREASON', issued[0].verifyCode];
  for (const secret of [...secrets, ...guardians.map((it) => it.phone)])
    expect(textOn(phone)).not.toContain(secret);

  expect(await loseDisk()).toContain('as they were at 2027-01-06T04:00:00.000Z');
  expect(await Promise.all(pages.map(world.isServed))).not.toContain(true);
  expect((await world.notices())[0].body).toContain('Public project pages are down');

  // The hub's version passes the one in the first phone's cursor.
  for (let count = 0; count < 40; count++) await world.addSession(server.clock.now() + DAY_MS);
  await sync(colleague);
  expect(await Promise.all(pages.map(world.isServed))).toEqual([true, false, false, false, false]);
  expect(await Promise.all([revoked, ...issued].map(world.verify))).toEqual([
    'revoked',
    'valid',
    'valid',
  ]);
  for (const [index, certificate] of issued.entries())
    expect((await pdfOf(certificate)).equals(pdfs[index])).toBe(true);
  expect((await leaver.ok('GET', '/me')).roles).toEqual([]);
  expect((await guardians[3].ok('GET', '/students')).items).toEqual([]);
  expect((await guardians[4].get('/me')).status).toBe(401);
  expect((await trainer.get(`/projects/${deleted.id}`)).status).toBe(404);
  expect(await rowsMentioning(server, [guardians[0].phone])).toEqual([]);

  await sync(phone);
  expect(await world.history()).toMatchObject(Array(4).fill({ mark: 'late', status: 'applied' }));
  expect(phone.queue()).toMatchObject({ items: [], outcomes: [] });
  expect(phone.shown(session, shown.id)).toBe('late');
  expect(await rowsMentioning(server, [erased.id])).toMatchObject([{ action: 'student_erased' }]);
  for (const each of [phone, colleague]) expect(textOn(each)).not.toContain(erased.id);

  const [notice, ...others] = await world.notices();
  expect(others).toEqual([]);
  expect(notice.values).toMatchObject({ arePagesDown: false, silent: [] });
  expect(notice.values.counts).toEqual({
    ...{ entries: 4, certificate_issued: 2, certificate_revoked: 1, child_erased: 1 },
    ...{ consent_refused: 1, guardian_unlinked: 2, page_withdrawn: 2, project_deleted: 1 },
    ...{ signed_out: 1, account_closed: 1, staff_removed: 1 },
  });
  const { stdout } = await runCommand(server.settings, 'recovery');
  expect(stdout).toContain('Certificates that came back: 2');

  const before = await everyRow(server.ctx.db);
  const report = colleague.requests.find((it) => it.body?.isLast);
  await colleague.app.client.call('POST /hubs/:id/acts', { params: hub, body: report.body });
  expect(await everyRow(server.ctx.db)).toEqual({ ...before, hubs: expect.anything() });

  await phone.restart();
  phone.requests.length = 0;
  await phone.app.sync.sync();
  expect(phone.requests.map(({ path }) => path.split('?')[0])).toEqual(['/offline']);
});
