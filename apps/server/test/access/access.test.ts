import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';

import { loadAccessTable } from '../support/access';
import type { Reply } from '../support/client';
import { startGateway } from '../support/gateway';
import { seedHub, type TestHub } from '../support/hub';
import type { Account } from '../support/server';
import { serverForFile } from '../support/use-server';

const rules = await loadAccessTable();

const gateway = await startGateway();
afterAll(() => gateway.stop());
const server = await serverForFile({
  env: { PUBLIC_URL: 'https://hub.example', SMS_URL: gateway.url },
});
const otherHub = await seedHub(server);

async function everyRow() {
  const { db } = server.ctx;
  const names = (await db.introspection.getTables()).map((table) => table.name);
  const read = (name: string) => sql`select * from ${sql.table(name)}`.execute(db);
  return (await Promise.all(names.map(read))).map(({ rows }) => rows);
}

const familySecrets = ({ student, parent }: TestHub) => [
  student.id,
  student.publicCode,
  parent.id,
  parent.phone,
];
const hubSecrets = (world: TestHub) => [...familySecrets(world), world.hub.id, world.trainer.id];

function textOf({ headers, bytes }: Reply) {
  if (headers.get('content-type') !== 'application/zip') return bytes.toString();
  return Buffer.concat(Object.values(unzipSync(bytes))).toString();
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
    async function callAs(choose: (world: TestHub) => Account | Promise<Account>) {
      const world = await seedHub(server, { studentCount: 2 });
      const { path, body } = await rule.call(world, server);
      const caller = await choose(world);
      expect((await server.anonymous.request(method, path, body)).status).toBe(401);
      const before = await everyRow();
      const reply = await caller.request(method, path, body);
      const refusal =
        rule.staffOnly && caller.user.hubIds.length === 0 ? 'forbidden' : rule.refusal;
      if (refusal) expect(reply.body.code).toBe(refusal);
      else expect(reply.status, `${reply.bytes.subarray(0, 200)}`).toBeLessThan(300);
      return { world, reply, before };
    }

    test('serves its owners', async () => {
      const shown = [];
      for (const member of ['parent', 'trainer'] as const) {
        const { world, reply } = await callAs((hub) => hub[member]);
        rule.owner?.(reply);
        shown.push(...hubSecrets(world).filter((secret) => textOf(reply).includes(secret)));
      }
      // Otherwise there would be nothing for an outsider's reply to give away.
      if (method === 'GET' && !rule.owner) expect(shown).not.toEqual([]);
    });

    test("shows an outsider nothing of another's, and changes nothing of it", async () => {
      for (const [outsider, secretsOf] of [
        [({ students }) => server.signIn(students[1].guardianPhones[0]), familySecrets],
        [() => otherHub.addStaff(), hubSecrets],
      ]) {
        const { world, reply, before } = await callAs(outsider);
        const tells = (text: string) => secretsOf(world).some((secret) => text.includes(secret));
        const theirs = (tables) =>
          tables
            .flat()
            .map((row) => JSON.stringify(row))
            .filter(tells)
            .sort();
        expect(tells(textOf(reply))).toBe(false);
        expect(theirs(await everyRow())).toEqual(theirs(before));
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
