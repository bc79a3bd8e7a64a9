// What becomes of a group's public page when one of its children's records changes.
import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { addProject, answerConsent } from '../projects/support';
import { newPhone, seedHub, type TestHub } from '../support/hub';
import { openSocket } from '../support/socket';
import { serverForFile } from '../support/use-server';

const server = await serverForFile();
let world: TestHub;
let teammate, theirMother, project;
beforeEach(async () => {
  world = await seedHub(server);
  teammate = world.students[1];
  theirMother = await server.signIn(teammate.guardianPhones[0]);
  project = await addProject(world, { studentIds: [teammate.id] });
  await answerConsent(world.parent, world.student, true);
});

const pageStatus = async () => (await fetch(project.publicUrl)).status;
const takePart = (guardian, granted: boolean, { id } = teammate) =>
  guardian.ok('PUT', `/students/${id}/consents/taking-part`, { granted });
const unlink = ({ id }, query = '') =>
  world.coordinator.ok('DELETE', `/students/${teammate.id}/guardians/${id}${query}`);

test.each([
  ['stays down if the mother has withdrawn since', [false, true], 404],
  ['is back if she has not', [true], 200],
])('a page that a wrong number took down %s', async (_, answers, status) => {
  const phone = newPhone();
  await world.coordinator.ok('POST', `/students/${teammate.id}/guardians`, { phone });
  const stranger = await server.signIn(phone);
  await answerConsent(theirMother, teammate, true);
  await takePart(stranger, false);
  for (const granted of answers) await takePart(theirMother, granted);
  await unlink(stranger, '?wrongNumber=true');
  expect(await pageStatus()).toBe(status);
});

async function mergeWithRefusal() {
  const duplicate = world.students[2];
  await takePart(await server.signIn(duplicate.guardianPhones[0]), false, duplicate);
  await world.coordinator.ok('POST', `/students/${duplicate.id}/merge`, { intoId: teammate.id });
}

test.each([
  ['a withdrawal', () => takePart(theirMother, false)],
  ['unlinking', () => unlink(theirMother)],
  ['a merge', mergeWithRefusal],
])("the other family's app is told when %s takes the page down", async (_, act) => {
  await answerConsent(theirMother, teammate, true);
  const { types, close } = await openSocket(server.url, world.parent.token);
  onTestFinished(close);
  await act();
  expect(await pageStatus()).toBe(404);
  await expect.poll(() => types, { timeout: 30_000 }).toContain('changed');
});
