import { expect, test } from 'vitest';

import { PUBLIC_URL } from '../certificates/support';
import { seedHub } from '../support/hub';
import { serverForFile } from '../support/use-server';
import { fillRecord } from './support';

const server = await serverForFile({ env: { PUBLIC_URL } });

test('an entry says who did what to whom, until an account closes', async () => {
  const world = await seedHub(server, { studentCount: 1 });
  const { hub, coordinator, parent, student } = world;
  await fillRecord(server, world);
  await parent.ok('GET', '/me/export');
  const read = async () => (await coordinator.ok('GET', `/hubs/${hub.id}/audit-log`)).items;
  const { publicCode } = student;
  const byCoordinator = { publicCode, actor: { phone: coordinator.phone } };

  const items = await read();
  expect(items[0]).toMatchObject({
    action: 'data_exported',
    publicCode,
    actor: { phone: parent.phone },
  });
  expect(items.at(-1)).toMatchObject({ action: 'staff_added', actor: null });
  for (const entry of [
    { action: 'guardian_linked', ...byCoordinator, person: { phone: parent.phone } },
    { action: 'certificate_issued', ...byCoordinator, person: null },
  ]) {
    expect(items).toContainEqual(expect.objectContaining(entry));
  }

  await parent.ok('DELETE', '/me');
  expect(JSON.stringify(await read())).not.toContain(parent.phone);
  await coordinator.ok('DELETE', `/students/${student.id}`);
  expect((await read()).filter((item) => item.publicCode)).toMatchObject([
    { action: 'student_erased', ...byCoordinator },
  ]);
});

test('pages hold every entry once, the newest first', async () => {
  const { hub, coordinator } = await seedHub(server, { studentCount: 30 });
  const first = await coordinator.ok('GET', `/hubs/${hub.id}/audit-log`);
  const second = await coordinator.ok('GET', `/hubs/${hub.id}/audit-log?before=${first.next}`);
  const stored = await server.ctx.db
    .selectFrom('auditLog')
    .select('id')
    .where('hubId', '=', hub.id)
    .orderBy('id', 'desc')
    .execute();
  expect([...first.items, ...second.items]).toMatchObject(stored);
  expect(second.next).toBeUndefined();
});
