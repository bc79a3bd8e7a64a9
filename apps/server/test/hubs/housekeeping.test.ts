import { DAY_MS } from '@makerspace/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';

import { notify } from '../../src/platform/notify';
import { markItem, newPhone, seedHub, sendItems, type TestHub } from '../support/hub';
import { openSocket } from '../support/socket';
import { serverForFile } from '../support/use-server';

const server = await serverForFile();
let world: TestHub;
beforeEach(async () => void (world = await seedHub(server, { studentCount: 1 })));

const staffPath = () => `/hubs/${world.hub.id}/staff`;

async function audited(action: string) {
  const rows = server.ctx.db.selectFrom('auditLog').selectAll().where('hubId', '=', world.hub.id);
  return rows.where('action', '=', action).execute();
}

/** After its access ends, a socket hears nothing of a change that the coordinator's does. */
async function expectSocketToLoseHub(token: string, endAccess: () => Promise<unknown>) {
  const socket = await openSocket(server.url, token);
  await endAccess();
  await expect.poll(() => socket.types).toContain('access_changed');
  const heard = socket.types.length;
  const witness = await openSocket(server.url, world.coordinator.token);
  await world.addCourse();
  await expect.poll(() => witness.types).toContain('changed');
  expect(socket.types).toHaveLength(heard);
  socket.close();
  witness.close();
}

describe('staff', () => {
  test('a removed trainer loses the hub at once, on an open socket too', async () => {
    const { coordinator, trainer, student, session } = world;
    await expectSocketToLoseHub(trainer.token, () =>
      coordinator.ok('DELETE', `${staffPath()}/${trainer.id}/trainer`),
    );
    expect((await trainer.get(`/students/${student.id}`)).status).toBe(404);
    expect((await trainer.get('/me')).body.roles).toEqual([]);
    expect(await sendItems(trainer, [markItem(session, student, 'late')])).toMatchObject([
      { status: 'held' },
    ]);
    expect(await audited('staff_removed')).toMatchObject([{ subjectId: trainer.id }]);
  });

  test('upcoming sessions can be handed over, and past ones keep their trainer', async () => {
    const { coordinator, trainer } = world;
    const upcoming = await world.addSession(server.clock.now() + DAY_MS);
    const past = await world.addSession(server.clock.now() - DAY_MS);
    const { items } = await coordinator.ok('GET', staffPath());
    expect(items.find(({ id }) => id === trainer.id).upcomingSessions).toBe(2);

    const remove = (successorId: string) =>
      coordinator.delete(`${staffPath()}/${trainer.id}/trainer?successorId=${successorId}`);
    expect((await remove(trainer.id)).body.code).toBe('successor_not_staff');
    expect((await remove(coordinator.id)).status).toBe(204);
    const trainerOf = async ({ id }) => (await coordinator.ok('GET', `/sessions/${id}`)).trainerId;
    expect(await trainerOf(upcoming)).toBe(coordinator.id);
    expect(await trainerOf(past)).toBe(trainer.id);
  });

  test('the last coordinator stays, even when two remove each other at once', async () => {
    const first = world.coordinator;
    const remove = (by, who) => by.delete(`${staffPath()}/${who.id}/coordinator`);
    expect(await remove(first, first)).toMatchObject({
      status: 409,
      body: { code: 'last_coordinator' },
    });

    const second = await world.addStaff('coordinator');
    const replies = await Promise.all([remove(first, second), remove(second, first)]);
    expect(replies.filter(({ status }) => status === 204)).toHaveLength(1);
  });

  test('removing one role leaves the other, and a role that is not held is a 404', async () => {
    const { coordinator, trainer } = world;
    const path = `${staffPath()}/${trainer.id}`;
    expect((await coordinator.delete(`${path}/coordinator`)).status).toBe(404);
    await coordinator.ok('POST', staffPath(), { phone: trainer.phone, role: 'coordinator' });
    await coordinator.ok('DELETE', `${path}/trainer`);
    expect((await trainer.get('/me')).body.roles).toEqual(['coordinator']);
  });

  test('trainers see feedback only once the hub allows it', async () => {
    expect(world.hub.trainersSeeFeedback).toBe(false);
    const settings = { trainersSeeFeedback: true };
    expect(await world.coordinator.ok('PATCH', `/hubs/${world.hub.id}`, settings)).toEqual({
      ...world.hub,
      ...settings,
    });
    expect(await audited('hub_settings_changed')).toHaveLength(1);
  });
});

test('students who are added one by one get different avatars', async () => {
  const { students } = await seedHub(server, { studentCount: 12 });
  expect(new Set(students.map(({ avatarKey }) => avatarKey)).size).toBe(12);
});

describe('guardians', () => {
  const guardiansPath = () => `/students/${world.student.id}/guardians`;

  test('a linked number sees the child, however it was spelt and however often', async () => {
    const first = await world.coordinator.ok('POST', guardiansPath(), { phone: '074 555 0199' });
    const again = await world.coordinator.ok('POST', guardiansPath(), { phone: '94745550199' });
    expect(again).toEqual(first);
    const guardian = await server.signIn('+94745550199');
    expect((await guardian.get('/students')).body.items).toMatchObject([{ id: world.student.id }]);
    expect(await audited('guardian_linked')).toHaveLength(2);
  });

  test('a landline and a seventh guardian are refused', async () => {
    const link = (phone: string) => world.coordinator.post(guardiansPath(), { phone });
    expect((await link('011 200 0107')).body.fields).toEqual(['phone']);
    for (let count = 1; count < 6; count++) expect((await link(newPhone())).status).toBe(201);
    expect((await link(newPhone())).body.code).toBe('too_many_guardians');
  });

  test('an unlinked guardian loses the child at once, with what the inbox said of them', async () => {
    const { coordinator, parent, student, course } = world;
    const about = { refId: course.id, studentId: student.id };
    await notify(server.ctx, [parent.id], { kind: 'certificate', ...about });
    await expectSocketToLoseHub(parent.token, () =>
      coordinator.ok('DELETE', `${guardiansPath()}/${parent.id}`),
    );
    expect((await parent.get(`/students/${student.id}/attendance`)).status).toBe(404);
    expect((await parent.get('/students')).body.items).toEqual([]);
    const inbox = server.ctx.db.selectFrom('notifications').where('userId', '=', parent.id);
    expect(await inbox.select('id').execute()).toEqual([]);
    expect(await audited('guardian_unlinked')).toMatchObject([{ subjectId: student.id }]);
  });

  test("a student's record holds no phone number and no roster hash", async () => {
    const record = await world.trainer.ok('GET', `/students/${world.student.id}`);
    expect(Object.keys(record).sort().join()).toBe(
      'avatarKey,enrollments,guardianIds,hubId,id,publicCode',
    );
  });
});
