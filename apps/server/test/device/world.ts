import { afterEach, beforeEach } from 'vitest';

import { seedHub, type TestHub } from '../support/hub';
import { startServer, type TestServer } from '../support/server';
import { createPhone } from './phone';

/** Before each test: a server, a hub, and its trainer's phone, signed in and up to date. */
export function useWorld({ studentCount = 3, now = '2027-01-06T04:00:00Z' } = {}) {
  const world = {
    /** What the server holds for each of the hub's students, in their order. */
    async marks(session = world.session) {
      const path = `/sessions/${session.id}/register`;
      const { entries } = (await world.coordinator.ok('GET', path)).session;
      return world.students.map(({ id }) => entries[id]?.value ?? null);
    },
    async history(session = world.session) {
      const path = `/sessions/${session.id}/attendance/history`;
      return (await world.coordinator.ok('GET', path)).items;
    },
  } as TestHub & {
    server: TestServer;
    phone: Awaited<ReturnType<typeof createPhone>>;
    marks: (session?: { id: string }) => Promise<(string | null)[]>;
    history: (session?: { id: string }) => Promise<Record<string, unknown>[]>;
  };

  beforeEach(async () => {
    const server = await startServer({ now });
    Object.assign(world, await seedHub(server, { studentCount }), { server });
    world.phone = await createPhone(server);
    await world.phone.signIn(world.trainer);
  });
  afterEach(() => world.server.stop());
  return world;
}
