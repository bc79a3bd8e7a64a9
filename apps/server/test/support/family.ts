import { addDays, dayOf, instantOn } from '@makerspace/domain/time';

import { markItem, newPhone, seedHub, sendItems } from './hub';
import type { Account, TestServer } from './server';

/** A hub, and in it a `child` with two guardians. Days are counted from today. */
export async function seedFamily(server: TestServer) {
  const world = await seedHub(server, { studentCount: 1 });
  const child = await world.addStudent({ guardianPhones: [newPhone(), newPhone()] });
  const day = (offset: number) => addDays(dayOf(server.clock.now()), offset);
  const sessionOn = (offset: number, time = '10:00', fields = {}) =>
    world.addSession(instantOn(day(offset), time), fields);

  return {
    ...world,
    child,
    mother: await server.signIn(child.guardianPhones[0]),
    father: await server.signIn(child.guardianPhones[1]),
    day,
    sessionOn,
    async marked(offset: number, mark: string, time = '10:00', fields = {}) {
      const session = await sessionOn(offset, time, fields);
      await sendItems(world.trainer, [markItem(session, child, mark)]);
      return session;
    },
    async courseEnding(offset: number) {
      const course = await world.addCourse({ title: 'Circuits', endDate: day(offset) });
      const place = { studentId: child.id, courseId: course.id };
      await world.coordinator.ok('POST', '/enrollments', place);
      return course;
    },
    /** To a special session of a course that the child is not in. */
    async invited(offset = 3) {
      const course = await world.addCourse({ title: 'Drone Day' });
      const session = await sessionOn(offset, '10:00', { courseId: course.id, isSpecial: true });
      const about = { sessionId: session.id, studentId: child.id };
      return { session, invitation: await world.coordinator.ok('POST', '/invitations', about) };
    },
  };
}

export type TestFamily = Awaited<ReturnType<typeof seedFamily>>;

/** The home screen of a guardian's first child. */
export const homeOf = async (who: Account) => (await who.ok('GET', '/family')).items[0];
