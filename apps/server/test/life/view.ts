import type { Person } from './person';
import type { Life } from './world';

/** Each reply that a person's app holds as a family's, by its path. */
async function readAs(life: Life, person: Person) {
  const own = life.children.filter(({ guardians }) => guardians.has(person));
  const paths = [
    '/notifications',
    ...(life.guardians.includes(person) ? ['/family', '/me/consents', '/certificates'] : []),
    ...own.flatMap(({ id }) => [`/students/${id}/calendar`, `/students/${id}/projects`]),
  ];
  const read = async (path: string) => [path, await person.account.ok('GET', path)];
  return Object.fromEntries(person.account ? await Promise.all(paths.map(read)) : []);
}

/** The server's own ids are random, and would make one seed choose differently each time. */
export const sortedBy = (key: string, items) =>
  items.toSorted((a, b) => a[key].localeCompare(b[key]));

/** All that the coordinator and each family read at one moment. */
export async function readView(life: Life) {
  const get = (path: string) => life.coordinator.account.ok('GET', path);
  const [{ details, sessions: registers }] = (await get('/offline')).hubs;
  const courses = await Promise.all(
    sortedBy('id', details.courses).map(({ id }) => get(`/courses/${id}`)),
  );
  const sessions = courses.flatMap((course) => course.sessions);
  const guestLists = await Promise.all(
    sessions.filter((it) => it.isSpecial).map(({ id }) => get(`/sessions/${id}/invitations`)),
  );
  const replies = await Promise.all(life.people.map((person) => readAs(life, person)));
  return {
    ...{ details, registers, courses, sessions },
    enrollments: courses.flatMap((course) => sortedBy('studentId', course.enrollments)),
    invitations: guestLists.flatMap((list) => sortedBy('studentId', list.invitations)),
    repliesOf: (person: Person) => replies[life.people.indexOf(person)],
  };
}

export type View = Awaited<ReturnType<typeof readView>>;
