import { DAY_MS, dayOf } from '@makerspace/domain/time';
import { expect, test } from 'vitest';

import { seedHub } from '../support/hub';
import { serverForFile } from '../support/use-server';

const server = await serverForFile();

test.each(['unlinked', 'erased'])(
  "the hub's news outlives a sibling who is %s, and their own does not",
  async (fate) => {
    const world = await seedHub(server, { studentCount: 1 });
    const { hub, coordinator, parent } = world;
    await world.addStudent({ guardianPhones: [parent.phone] });
    const day = dayOf((await world.addSession(server.clock.now() + DAY_MS)).startsAt);
    await coordinator.ok('PATCH', `/sessions/${world.session.id}`, { status: 'cancelled' });
    await coordinator.ok('POST', `/hubs/${hub.id}/closures`, {
      from: day,
      to: day,
      reason: 'Floods',
    });
    await coordinator.ok('POST', '/announcements', {
      hubId: hub.id,
      title: 'Fair',
      body: 'At 5 pm.',
      toFamilies: true,
    });
    const studentId = world.student.id;
    await server.ctx.db
      .updateTable('notifications')
      .set({ studentId })
      .where('userId', '=', parent.id)
      .execute();

    await coordinator.ok(
      'DELETE',
      `/students/${studentId}${fate === 'unlinked' ? `/guardians/${parent.id}` : ''}`,
    );
    const { items } = await parent.ok('GET', '/notifications');
    expect(items.map(({ kind }) => kind)).toEqual(['announcement', 'closure']);
    expect(JSON.stringify(items)).not.toContain(studentId);
  },
);
