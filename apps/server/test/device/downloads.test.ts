import { afterAll, beforeAll, expect, test } from 'vitest';

import { assertWhole, EDGE_BYTES, type FileType } from '@/lib/file-source';

import { issuedCertificate, PUBLIC_URL } from '../certificates/support';
import { addProject } from '../projects/support';
import { seedHub, type TestHub } from '../support/hub';
import { startServer, type TestServer } from '../support/server';

let server: TestServer;
let world: TestHub;
beforeAll(async () => {
  server = await startServer({ env: { PUBLIC_URL } });
  world = await seedHub(server);
});
afterAll(() => server.stop());

function isTakenAsWhole(type: FileType, bytes: Uint8Array) {
  try {
    assertWhole(type, bytes.subarray(0, EDGE_BYTES), bytes.subarray(-EDGE_BYTES));
    return true;
  } catch {
    return false;
  }
}

const certificate = async () => `/certificates/${(await issuedCertificate(server, world)).id}/pdf`;
const project = async () => `/projects/${(await addProject(world, { pdf: true })).id}/pdf`;

test.each([
  ['a certificate', 'pdf', 'parent', certificate],
  ['a project', 'pdf', 'parent', project],
  ['the ID cards', 'pdf', 'coordinator', () => `/hubs/${world.hub.id}/id-cards`],
  ['a register', 'xlsx', 'coordinator', () => `/courses/${world.course.id}/register.xlsx`],
  ["a family's archive", 'zip', 'parent', () => certificate().then(() => '/me/export')],
] as const)('the app keeps %s only whole, wherever it is cut', async (_, type, user, pathOf) => {
  const { bytes } = await world[user].get(await pathOf());
  const lengths = Array.from({ length: bytes.length + 1 }, (_, length) => length);
  const kept = lengths.filter((length) => isTakenAsWhole(type, bytes.subarray(0, length)));
  expect(kept.at(-1)).toBe(bytes.length);
  // Only a final line break can be lost, and no reader needs it.
  expect(bytes.subarray(kept[0]).toString().trim()).toBe('');
});
