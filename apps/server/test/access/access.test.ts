import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { loadAccessTable } from '../support/access';
import { seedHub, type TestHub } from '../support/hub';
import { startServer, type TestServer } from '../support/server';

const rules = await loadAccessTable();

let server: TestServer;
let otherHub: TestHub;
beforeAll(async () => {
  server = await startServer({ env: { PUBLIC_URL: 'https://hub.example' } });
  otherHub = await seedHub(server);
});
afterAll(() => server.stop());

async function everyRow() {
  const { db } = server.ctx;
  const names = (await db.introspection.getTables()).map((table) => table.name);
  const read = (name: string) => sql`select * from ${sql.table(name)}`.execute(db);
  return (await Promise.all(names.map(read))).map(({ rows }) => rows);
}

test('the table has exactly the routes that the server has', () => {
  expect(Object.keys(rules).sort()).toEqual([...server.routes].sort());
});

describe.each(Object.entries(rules))('%s', (route, rule) => {
  const [method, pattern] = route.split(' ');

  if (rule === 'public') {
    test('needs no token', async () => {
      const { status } = await fetch(server.url + pattern, { method });
      expect(status).not.toBe(401);
      expect(status).toBeLessThan(500);
    });
  } else if (rule.allow === 'own') {
    test("refuses a stranger, and shows an outsider nothing of another's child", async () => {
      const world = await seedHub(server, { studentCount: 2 });
      const { path, body } = await rule.call(world, server);
      expect((await server.anonymous.request(method, path, body)).status).toBe(401);

      const otherParent = await server.signIn(world.students[1].guardianPhones[0]);
      for (const outsider of [otherParent, await otherHub.addStaff()]) {
        const reply = await outsider.request(method, path, body);
        expect(reply.status).toBeLessThan(500);
        expect(reply.bytes.toString()).not.toContain(world.student.id);
        expect(reply.bytes.toString()).not.toContain(world.student.publicCode);
        rule.outsider?.(reply);
      }
    });
  } else {
    test(`serves only: ${rule.allow.join(', ')}`, async () => {
      const world = await seedHub(server, { studentCount: 1 });
      const { path, body } = await rule.call(world, server);
      const otherChild = await world.addStudent({ courseId: null });
      const otherParent = await server.signIn(otherChild.guardianPhones[0]);
      const statusFor = async (caller) => (await caller.request(method, path, body)).status;

      const before = await everyRow();
      expect(await statusFor(server.anonymous), 'a stranger').toBe(401);
      expect(await statusFor(otherHub.trainer), "another hub's trainer").toBe(404);
      expect(await statusFor(otherHub.coordinator), "another hub's coordinator").toBe(404);
      expect(await statusFor(otherParent), "another child's parent").toBeOneOf([403, 404]);
      for (const member of ['parent', 'trainer', 'coordinator'] as const) {
        if (rule.allow.includes(member)) continue;
        expect(await statusFor(world[member]), member).toBeOneOf([403, 404]);
      }
      expect(await everyRow()).toEqual(before);

      for (const member of rule.allow) {
        const fresh = await seedHub(server, { studentCount: 1 });
        const call = await rule.call(fresh, server);
        const reply = await fresh[member].request(method, call.path, call.body);
        expect(reply.status, `${member}: ${reply.bytes.subarray(0, 200)}`).toBeLessThan(300);
      }
    });
  }
});
