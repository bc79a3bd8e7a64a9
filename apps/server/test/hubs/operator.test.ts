import { DAY_MS } from '@makerspace/domain/time';
import { expect, test } from 'vitest';

import { closeDown } from '../../src/features/network/closing';
import { addHub, reportUnheardRequests } from '../../src/features/network/hubs';
import { issuedCertificate, PUBLIC_URL } from '../certificates/support';
import { markItem, newPhone, seedHub, sendItems } from '../support/hub';
import { runCommand } from '../support/process';
import { serverForFile } from '../support/use-server';

const server = await serverForFile({ env: { PUBLIC_URL }, onDisk: true });

async function hubCommand(...args: string[]) {
  const { stdout, stderr } = await runCommand(server.settings, 'hub', ...args);
  expect(stderr).toBe('');
  return stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

test('a name and district are taken once, however they are typed', async () => {
  const add = (name: string, district = 'Galle') =>
    addHub(server.ctx, { name, district, coordinator: newPhone() });
  const tries = await Promise.allSettled(
    ['Fort Lab', 'fort lab', 'FortLab\u200b'].map((name) => add(name)),
  );
  expect(tries.map((it) => (it.status === 'rejected' ? it.reason.code : 'added')).sort()).toEqual([
    'added',
    'hub_exists',
    'hub_exists',
  ]);
  await add('Fort Lab', 'Jaffna');

  const options = ['--name', 'Fort Lab', '--district', 'Galle', '--coordinator', newPhone()];
  expect(await runCommand(server.settings, 'hub', 'add', ...options)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('has this name and district'),
  });
});

test('twins from before the rule keep working, and a rename makes no new one', async () => {
  await seedHub(server, { studentCount: 1 });
  const { hub, coordinator } = await seedHub(server, { studentCount: 1 });
  const { name, district } = hub;
  const path = `/hubs/${hub.id}`;
  await coordinator.ok('PATCH', path, { name, district, contact: 'By the lake' });
  await coordinator.ok('PATCH', path, { name: 'Lake Lab' });
  expect(await coordinator.patch(path, { name })).toMatchObject({
    status: 409,
    body: { code: 'hub_exists' },
  });
});

test('a closed hub keeps its records and certificates, and a new coordinator reopens it', async () => {
  const world = await seedHub(server, { studentCount: 1 });
  const { hub, parent, trainer, coordinator, student } = world;
  const certificate = await issuedCertificate(server, world);
  const coming = await world.addSession(server.clock.now() + DAY_MS);
  await trainer.ok('POST', '/cover-requests', { sessionId: coming.id });
  const attendance = await parent.ok('GET', `/students/${student.id}/attendance`);

  const closed = { id: hub.id, status: 'closed', coordinators: [], students: 1 };
  expect(await hubCommand('close', hub.id)).toMatchObject([closed]);
  expect(await closeDown(server.ctx, hub.id), 'a repeat').toMatchObject(closed);

  const page = await fetch(`${server.url}/verify/${certificate.verifyCode}`, {
    headers: { accept: 'application/json' },
  });
  expect(await page.json()).toMatchObject({ status: 'valid' });
  expect((await parent.get(`/certificates/${certificate.id}/pdf`)).status).toBe(200);
  expect(await parent.ok('GET', `/students/${student.id}/attendance`)).toEqual(attendance);
  const inboxOf = async (reader) => (await reader.ok('GET', '/notifications')).items;
  expect((await inboxOf(parent))[0].title).toMatch(/cancelled/i);
  for (const former of [trainer, coordinator]) {
    expect((await former.get(`/students/${student.id}/attendance`)).status).toBe(404);
    expect(await inboxOf(former)).toMatchObject([{ kind: 'role_ended' }]);
  }
  const queued = markItem(world.session, student, 'present');
  expect(await sendItems(trainer, [queued])).toMatchObject([{ status: 'held' }]);

  await parent.ok('POST', `/students/${student.id}/data-requests`, { kind: 'erasure' });
  await reportUnheardRequests(server.ctx);
  expect(server.logLines.join('')).toContain('A closed hub has data requests');
  expect(await hubCommand('list')).toContainEqual(
    expect.objectContaining({ ...closed, openDataRequests: 1 }),
  );

  expect(await hubCommand('add-coordinator', hub.id, '077 123 4567')).toMatchObject([
    { status: 'open', coordinators: ['+94771234567'] },
  ]);
  const successor = await server.signIn('+94771234567');
  expect((await successor.ok('GET', `/hubs/${hub.id}/data-requests`)).items).toHaveLength(1);
  await expect(closeDown(server.ctx, hub.id)).rejects.toThrow('open data requests: 1');
  await expect(closeDown(server.ctx, 'Kandy')).rejects.toThrow('No hub has the id Kandy');
});
