import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { openReleased, world as released } from '../release/released';
import { seedHub } from '../support/hub';
import { startServer } from '../support/server';
import { openSocket } from '../support/socket';
import { addProject, answerConsent, filesOnDisk } from './support';

let server, world, trainer, team, families, project, path;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  ({ trainer } = world = await seedHub(server, { studentCount: 4 }));
  team = world.students.slice(0, 3);
  families = await Promise.all(world.students.map((it) => server.signIn(it.guardianPhones[0])));
  project = await addProject(world, { studentIds: team.map(({ id }) => id), photos: 1 });
  path = `/projects/${project.id}`;
});

const erase = (coordinator, { id }) => coordinator.ok('DELETE', `/students/${id}`);

test("it is stored once, is in each portfolio, and shows a family no other child's ID", async () => {
  expect(await filesOnDisk(server, project)).toHaveLength(3);
  expect(project.students.map(({ id }) => id)).toEqual(team.map(({ id }) => id));
  for (const [place, child] of team.entries()) {
    const { items } = await families[place].ok('GET', `/students/${child.id}/projects`);
    expect(items).toEqual([await families[place].ok('GET', path)]);
    expect(items).toMatchObject([
      { studentId: child.id, avatarKeys: team.map(({ avatarKey }) => avatarKey) },
    ]);
    for (const other of team.filter((it) => it !== child))
      expect(JSON.stringify(items)).not.toMatch(new RegExp(`${other.id}|${other.publicCode}`));
  }
  expect((await families[3].get(path)).status).toBe(404);
});

test('its page needs the consent of every family, and credits every avatar', async () => {
  for (const [place, avatarKey] of ['owl', 'tuktuk', 'elephant'].entries()) {
    expect((await fetch(project.publicUrl)).status).toBe(404);
    expect((await families[0].ok('GET', path)).othersAgreed).toBe(false);
    await families[place].ok('PUT', `/students/${team[place].id}/avatar`, { avatarKey });
    await answerConsent(families[place], team[place], true);
  }
  expect(await (await fetch(project.publicUrl)).text()).toContain('Owl, Tuk-tuk, Elephant');
  await answerConsent(families[2], team[2], false);
  expect((await fetch(project.publicUrl)).status).toBe(404);
  expect(await families[0].ok('GET', path)).toMatchObject({
    consent: 'granted',
    othersAgreed: false,
  });
});

const allAgree = () =>
  Promise.all(team.map((child, place) => answerConsent(families[place], child, true)));

test.each([
  ['a refusal of pages', () => answerConsent(families[2], team[2], false)],
  [
    'a refusal to take part',
    () => families[2].ok('PUT', `/students/${team[2].id}/consents/taking-part`, { granted: false }),
  ],
  [
    'an unlinking',
    () =>
      world.coordinator.ok('DELETE', `/students/${team[2].id}/guardians/${families[2].user.id}`),
  ],
])("a teammate's open app hears when %s takes the page down", async (_, act) => {
  await allAgree();
  const { types, close } = await openSocket(server.url, families[0].token);
  onTestFinished(close);
  await act();
  expect((await fetch(project.publicUrl)).status).toBe(404);
  await expect.poll(() => types, { timeout: 10_000 }).toContain('changed');
});

describe.each([
  ['erased', () => erase(world.coordinator, team[2])],
  ['left out', () => trainer.ok('PATCH', path, { studentIds: [team[0].id, team[1].id] })],
])('when a child is %s', (_, remove) => {
  test.each([true, false])('the page is up only if their family agreed: %s', async (granted) => {
    await allAgree();
    await answerConsent(families[2], team[2], granted);
    await remove();
    expect((await fetch(project.publicUrl)).ok).toBe(granted);
    expect((await trainer.ok('GET', path)).isPublic).toBe(granted);
  });
});

test('erasing one child leaves it to the others, and erasing the last removes it', async () => {
  const picture = project.imagePaths[0].replace('/api', '');
  await Promise.all(team.slice(0, 2).map((child) => erase(world.coordinator, child)));
  expect(await filesOnDisk(server, project)).toHaveLength(3);
  expect((await families[2].get(picture)).status).toBe(200);
  expect((await trainer.ok('GET', path)).avatarKeys).toEqual([team[2].avatarKey]);

  await erase(world.coordinator, team[2]);
  expect((await trainer.get(path)).status).toBe(404);
  expect(await filesOnDisk(server, project)).toEqual([]);
});

test("its children can be changed, to any of the hub's and no others", async () => {
  const strangers = [(await seedHub(server, { studentCount: 1 })).student.id, randomUUID()];
  const refused = await trainer.patch(path, { studentIds: [team[0].id, ...strangers] });
  expect([refused.status, refused.body.ids]).toEqual([404, strangers]);
  expect((await trainer.patch(path, { studentIds: [] })).status).toBe(400);

  await trainer.ok('PATCH', path, { studentIds: [world.students[3].id] });
  const statuses = await Promise.all(families.map(async (it) => (await it.get(path)).status));
  expect(statuses).toEqual([404, 404, 404, 200]);
});

test("a project of release 1.0.0 that gains a child outlives its first child's erasure", async () => {
  const old = await openReleased('backup');
  onTestFinished(() => old.stop());
  const coordinator = old.as('coordinator');
  const { projectId } = await old.ctx.db.selectFrom('publicPdfs').selectAll().executeTakeFirst();
  const at = `/projects/${projectId}`;
  const { student } = await coordinator.ok('GET', at);
  const before = (await coordinator.get(`${at}/pdf`)).bytes;

  const studentIds = [student.id, released.studentIds.find((id) => id !== student.id)];
  await coordinator.ok('PATCH', at, { studentIds });
  await erase(coordinator, student);
  await old.runDueJobs();
  expect((await coordinator.get(`${at}/pdf`)).bytes).toEqual(before);
});
