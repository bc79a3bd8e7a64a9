import { dayOf, timeOf } from '@makerspace/domain/time';

import { seedHub } from '../support/hub';
import type { Account, TestServer } from '../support/server';

/** A Wednesday, at 9:30 in Colombo. */
export const NOW = '2027-01-06T04:00:00Z';

export const at = (day: string, from = '15:00', to = '17:00') => ({
  startsAt: `2027-${day}T${from}:00+05:30`,
  endsAt: `2027-${day}T${to}:00+05:30`,
});

/** A hub whose Pottery meets on four Tuesdays from 12 January. `parent` has two children in it. */
export async function seedTerm(server: TestServer) {
  server.clock.set(NOW);
  const world = await seedHub(server, { studentCount: 2 });
  const { coordinator, trainer, parent } = world;
  const sibling = await world.addStudent({ guardianPhones: [parent.phone], courseId: null });
  const weekly = { weekdays: [1], startTime: '15:00', endTime: '17:00', trainerId: trainer.id };
  const pottery = await world.addCourse({
    title: 'Pottery',
    startDate: '2027-01-12',
    endDate: '2027-02-02',
    weekly,
    studentIds: [...world.students, sibling].map(({ id }) => id),
  });
  const read = () => coordinator.ok('GET', `/courses/${pottery.id}`);
  return {
    ...world,
    sibling,
    weekly,
    pottery,
    read,
    neighbour: await server.signIn(world.students[1].guardianPhones[0]),
    tuesdays: (await read()).sessions,
    timetable: async () =>
      (await read()).sessions.map(
        (it) => `${dayOf(it.startsAt).slice(5)} ${timeOf(it.startsAt)} ${it.status}`,
      ),
    close: (from: string, to: string, fields = {}) =>
      coordinator.ok('POST', `/hubs/${world.hub.id}/closures`, {
        from: `2027-${from}`,
        to: `2027-${to}`,
        reason: 'Floods',
        ...fields,
      }),
  };
}

export type Term = Awaited<ReturnType<typeof seedTerm>>;

/** For each reader, the notifications that an act brings, each as its lines joined by " | ". */
export async function newsOf(readers: Account[], act: () => Promise<unknown>) {
  const inboxes = () => Promise.all(readers.map((it) => it.ok('GET', '/notifications')));
  const known = new Set((await inboxes()).flatMap(({ items }) => items.map(({ id }) => id)));
  await act();
  return (await inboxes()).map(({ items }) =>
    items
      .filter(({ id }) => !known.has(id))
      .map(({ title, body }) =>
        `${title}\n${body}`.replaceAll('\n', ' | ').replaceAll('\u00a0', ' '),
      ),
  );
}
