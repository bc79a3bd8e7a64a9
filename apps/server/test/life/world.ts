import { addDays, dayOf } from '@makerspace/domain/time';
import { v4 as uuid } from 'uuid';

import { createHub } from '../../src/features/hubs/queries';
import { createRandom } from '../simulation/random';
import { newPhone } from '../support/hub';
import type { TestServer } from '../support/server';
import { createPerson, hearAll, type Person } from './person';
import type { View } from './view';

interface Answer {
  who: Person | 'paper' | 'left';
  about: string;
  granted: boolean;
  /** The id that the child then had. */
  record: string;
  /** Its author has been unlinked since, even if they are back. */
  wasAway?: boolean;
}

/** What the test knows of a child from its own acts, and never from the server's word. */
export interface Child {
  id: string;
  /** The id and the student ID of each record that the child has had. */
  names: string[];
  guardians: Set<Person>;
  /** By session. Null for a mark that was cleared, or only asked for. */
  marks: Map<string, string | null>;
  /** Each record's oldest first. */
  answers: Answer[];
  certificates: { id: string; courseId: string; verifyCode: string; isValid: boolean }[];
}

export function newChild({ id, publicCode }, guardians: Person[] = []): Child {
  const blank = { marks: new Map(), answers: [], certificates: [] };
  return { id, names: [id, publicCode], guardians: new Set(guardians), ...blank };
}

/** Five children in overlapping families, a course that is running, and one that has ended. */
export async function createLife(server: TestServer, seed: number) {
  server.clock.stop('2027-01-06T09:05:00+05:30');
  const random = createRandom(seed);
  const newId = () => uuid({ random: random.bytes(16) });
  const people = [
    'coordinator',
    'trainer',
    'trainer and father',
    'mother',
    'aunt',
    'neighbour',
  ].map((name) => createPerson(server, name, newPhone()));
  const [coordinator, trainer, father, mother, aunt, neighbour] = people;
  const place = { name: 'Kandy Makerspace', district: 'Kandy' };
  const { id: hubId } = await createHub(server.ctx, { ...place, coordinator: coordinator.phone });
  await coordinator.stayIn();
  const post = (path: string, body: object) => coordinator.account.ok('POST', path, body);

  for (const { phone } of [trainer, father])
    await post(`/hubs/${hubId}/staff`, { phone, role: 'trainer' });
  for (const person of [coordinator, trainer, father]) person.isStaff = true;
  const children: Child[] = [];
  for (const guardians of [[mother, father], [mother, aunt], [aunt], [neighbour], []]) {
    const guardianPhones = guardians.map(({ phone }) => phone);
    const student = await post('/students', { id: newId(), hubId, guardianPhones });
    children.push(newChild(student, guardians));
  }
  await trainer.stayIn();

  const day = (offset: number) => addDays(dayOf(server.clock.now()), offset);
  for (const [title, first, last, members] of [
    ['Robotics', -9, 20, children.slice(0, 3)],
    ['Pottery', -9, -1, children.slice(1)],
  ] as const) {
    const times = { weekdays: [1, 5], startTime: '10:00', endTime: '12:00' };
    await post('/courses', {
      ...{ id: newId(), hubId, title, startDate: day(first), endDate: day(last) },
      weekly: { id: newId(), ...times, trainerId: trainer.account.id },
      studentIds: members.map(({ id }) => id),
    });
  }
  await hearAll(server, people);

  return {
    ...{ server, random, newId, day, hubId, people, coordinator, children },
    trainers: [trainer, father],
    guardians: [father, mother, aunt, neighbour],
    staff: () => people.filter(({ isStaff }) => isStaff),
    closures: [] as { id: string; from: string; to: string }[],
    projects: [] as { id: string; publicSlug: string; isPublic: boolean; makers: Child[] }[],
    /** At least one of the items, if there is any. */
    some<Item>(items: Item[]) {
      const sure = random.pick(items);
      return items.filter((item) => item === sure || random.chance(40));
    },
  };
}

export type Life = Awaited<ReturnType<typeof createLife>>;

/** One request, and what the test expects of it. */
export interface Deed {
  /** By default, the coordinator. */
  by?: Person;
  request: [method: string, path: string, body?: object];
  /** The codes with which it may be refused. */
  refusals?: string[];
  /** The children whom it concerns, apart from those of a session or course that it changes. */
  concerns?: Child[];
  /** Notes a success in what the test knows. */
  done?(reply): unknown;
}

/** Each chooses a deed, or none if the hub has nothing to do it to. */
export type Acts = Record<
  string,
  (life: Life, view: View) => Deed | undefined | Promise<Deed | undefined>
>;
