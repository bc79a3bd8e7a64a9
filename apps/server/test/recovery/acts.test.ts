import { DAY_MS } from '@makerspace/domain/time';
import { expect, test } from 'vitest';

import { describeRecovery, openPages } from '../../src/features/recovery/operator';
import { endedCourse } from '../certificates/support';
import { rowsMentioning } from '../privacy/support';
import { answerConsent } from '../projects/support';
import { backUp } from '../support/disaster';
import { newPhone } from '../support/hub';
import { openHub, sync, textOn } from './support';

const digits = ({ phone }) => `…${phone.slice(-4)}`;

test('a stale device and a fresh one give the same result in either order', async () => {
  const world = await openHub();
  const { server, hub, coordinator, parent, student, students } = world;
  const returner = await world.addStaff();
  const [page, guardian] = [await world.publish(student), await world.guardianOf(students[1])];
  const { issue } = await endedCourse(server, world, ['P', 'P', 'P']);
  const [stale, fresh] = [await world.phoneOf(world.trainer), await world.phoneOf(coordinator)];
  const loseDisk = await backUp(server);

  const takePart = (granted) =>
    parent.ok('PUT', `/students/${student.id}/consents/taking-part`, { granted });
  const newcomer = await stale.app.turnUps.addNewcomer(world.session.id, 'present');
  await stale.app.queue.save();
  const certificates = (await issue()).map(({ certificate }) => certificate);
  await takePart(false);
  await coordinator.ok('DELETE', `/hubs/${hub.id}/staff/${returner.id}/trainer`);
  await coordinator.ok('DELETE', `/students/${students[1].id}/guardians/${guardian.id}`);
  await sync(stale);
  await takePart(true);
  await coordinator.ok('POST', `/hubs/${hub.id}/staff`, { phone: returner.phone, role: 'trainer' });
  await coordinator.ok('POST', `/students/${students[1].id}/guardians`, { phone: guardian.phone });
  await coordinator.ok('POST', `/certificates/${certificates[1].id}/revoke`, { reason: 'Wrong' });
  for (const { id } of [students[2], newcomer]) await coordinator.ok('DELETE', `/students/${id}`);
  await sync(fresh);

  const disks = new Map([stale, fresh].map((phone) => [phone, [...phone.disk.records]]));
  for (const order of [[stale, fresh], [fresh, stale], 'together']) {
    await loseDisk();
    for (const [phone, records] of disks) {
      phone.disk.records.clear();
      await phone.disk.write(records);
      await phone.restart();
    }
    await (order === 'together' ? Promise.all([sync(stale), sync(fresh)]) : sync(...order));
    await sync(stale, fresh);

    expect(await Promise.all(certificates.map(world.verify))).toEqual(['valid', 'revoked', 404]);
    const { items: staff } = await coordinator.ok('GET', `/hubs/${hub.id}/staff`);
    expect(staff.map(({ id }) => id)).toContain(returner.id);
    const { guardianIds } = await coordinator.ok('GET', `/students/${students[1].id}`);
    expect(guardianIds).toEqual([guardian.id]);
    // Pages that a withdrawal took down do not come back by themselves.
    const { takingPart } = await coordinator.ok('GET', `/students/${student.id}/consents`);
    expect([takingPart, await world.isServed(page)]).toEqual(['granted', false]);
    expect((await coordinator.ok('GET', `/hubs/${hub.id}/data-requests`)).items).toEqual([]);
    const traces = await rowsMentioning(server, [students[2].id, newcomer.id]);
    expect(traces.filter(({ action }) => action !== 'student_erased')).toEqual([]);
    expect(textOn(stale)).not.toContain(newcomer.id);
  }
});

test('a late report undoes nothing that was done since, even after a second restore', async () => {
  const world = await openHub();
  const { server, hub, coordinator, trainer, parent, student } = world;
  const returner = await world.addStaff();
  const page = await world.publish(student);
  const { issue } = await endedCourse(server, world, ['P']);
  const late = await world.phoneOf(trainer);
  const loseDisk = await backUp(server);
  async function withdraw() {
    await coordinator.ok('DELETE', `/hubs/${hub.id}/staff/${returner.id}/trainer`);
    await trainer.ok('PATCH', `/projects/${page.id}`, { isPublic: false });
    await answerConsent(parent, student, false);
  }
  await withdraw();
  await parent.ok('POST', '/auth/sign-out', { everywhere: true });
  const [{ certificate: first }] = await issue();
  await sync(late);

  await loseDisk();
  await withdraw();
  await coordinator.ok('POST', `/hubs/${hub.id}/staff`, { phone: returner.phone, role: 'trainer' });
  await trainer.ok('PATCH', `/projects/${page.id}`, { isPublic: true });
  const signedInSince = await world.guardianOf(student);
  await answerConsent(signedInSince, student, true);
  const [{ certificate: second }] = await issue();

  await (
    await backUp(server)
  )();
  await sync(late);
  expect(await world.isServed(page)).toBe(true);
  expect((await server.signIn(returner.phone)).user.roles).toEqual(['trainer']);
  expect([(await parent.get('/me')).status, (await signedInSince.get('/me')).status]).toEqual([
    401, 200,
  ]);
  expect(await world.verify(second)).toBe('valid');
  expect((await coordinator.ok('GET', `/certificates/${first.id}`)).replacedBy).toBe(second.id);
  expect((await world.notices())[0].values.counts.overruled).toBe(2);
});

test("a merge comes back, so a refusal reaches the duplicate's page", async () => {
  const world = await openHub();
  const [kept, duplicate] = world.students;
  const page = await world.publish(duplicate);
  const phone = await world.phoneOf(world.trainer);
  const loseDisk = await backUp(world.server);
  await world.coordinator.ok('POST', `/students/${duplicate.id}/merge`, { intoId: kept.id });
  await answerConsent(await world.guardianOf(kept), kept, false);
  await sync(phone);

  await loseDisk();
  await sync(phone);
  expect(await world.isServed(page)).toBe(false);
  expect((await world.trainer.ok('GET', `/students/${duplicate.id}`)).id).toBe(kept.id);
});

test("a removed coordinator's report is found out, even if they remove the witness", async () => {
  const world = await openHub();
  const { server, hub, coordinator: leaver, trainer } = world;
  const bystander = await world.addStaff();
  const page = await world.publish(world.student);
  const [own, witness] = [await world.phoneOf(leaver), await world.phoneOf(trainer)];
  const loseDisk = await backUp(server);
  const phone = newPhone();
  await leaver.ok('POST', `/hubs/${hub.id}/staff`, { phone, role: 'coordinator' });
  await (await server.signIn(phone)).ok('DELETE', `/hubs/${hub.id}/staff/${leaver.id}/coordinator`);
  await sync(witness);

  await loseDisk();
  await sync(own);
  expect(await describeRecovery(server.ctx)).toContain(`Devices that reported: ${digits(leaver)}`);
  await leaver.ok('DELETE', `/hubs/${hub.id}/staff/${trainer.id}/trainer`);

  await sync(witness);
  expect((await leaver.ok('GET', '/me')).roles).toEqual([]);
  expect(await world.isServed(page)).toBe(false);
  const [{ values, body }] = await world.notices(bystander);
  expect(values).toMatchObject({ reporters: [], discounted: [digits(leaver)] });
  expect(body).toContain('Check the audit log');
  expect(await describeRecovery(server.ctx)).toContain('It has no coordinator');
});

test('pages stay down for a device that knows nothing, until the operator opens them', async () => {
  const world = await openHub();
  const { server, hub, coordinator } = world;
  const leaver = await world.addStaff('coordinator');
  const [page, own] = [await world.publish(world.student), await world.phoneOf(leaver)];
  const loseDisk = await backUp(server);
  await coordinator.ok('DELETE', `/hubs/${hub.id}/staff/${leaver.id}/coordinator`);
  await sync(own);

  server.clock.advance(36 * DAY_MS);
  expect(await loseDisk()).toContain('older than the 35 days');
  await sync(own, await world.phoneOf(world.trainer));
  expect(await world.isServed(page)).toBe(false);
  await expect(openPages(server.ctx, page.id)).rejects.toThrow('No hub has the id');
  await openPages(server.ctx, hub.id);
  expect(await world.isServed(page)).toBe(true);
});

test('an act that was altered is dropped, and the rest are replayed', async () => {
  const { server, hub, coordinator, trainer, students } = await openHub();
  const loseDisk = await backUp(server);
  for (const { id } of students.slice(1)) await coordinator.ok('DELETE', `/students/${id}`);
  const [sound, other] = (await trainer.ok('GET', `/hubs/${hub.id}/acts`)).items.filter(
    (act) => act.isErasure,
  );
  const altered = Buffer.from(other.sealed, 'base64url');
  altered[40] ^= 1;

  await loseDisk();
  const sealed = [altered.toString('base64url'), '', 'nonsense', sound.sealed];
  await trainer.ok('POST', `/hubs/${hub.id}/acts`, { sealed, isLast: true });
  const [{ details }] = (await trainer.ok('GET', '/offline')).hubs;
  expect(details.students).toHaveLength(2);
});
