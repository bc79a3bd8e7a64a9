import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { seedHub } from '../support/hub';
import { startServer } from '../support/server';
import { addProject, filesOnDisk } from './support';

let server, world, trainer, parent, student;
beforeAll(
  async () => void (server = await startServer({ env: { PUBLIC_URL: 'https://hub.example' } })),
);
afterAll(() => server.stop());
beforeEach(async () => void ({ trainer, parent, student } = world = await seedHub(server)));

const list = async () => (await parent.ok('GET', `/students/${student.id}/projects`)).items;

test('a project is private unless asked, and its parent sees it, newest first', async () => {
  const created = await trainer.post('/projects', {
    studentId: student.id,
    title: ' Kite\n reel ',
  });
  expect(created.status).toBe(201);
  expect(created.body).toMatchObject({
    title: 'Kite reel',
    description: '',
    isPublic: false,
    imagePaths: [],
    pdfPath: null,
    sessionId: null,
    publicSlug: expect.stringMatching(/^[0-9a-f]{32}$/),
    publicUrl: `https://hub.example/p/${created.body.publicSlug}`,
  });
  server.clock.advance(1000);
  await addProject(world);
  await addProject({ trainer, student: world.students[1] }, { title: 'Not ours' });
  expect((await list()).map(({ title }) => title)).toEqual(['Line follower', 'Kite reel']);
});

test('a portfolio comes in pages, with none missed or repeated', async () => {
  for (let count = 0; count < 6; count++) await addProject(world);
  const pages = [];
  for (let before = ''; before !== undefined;) {
    const { items, next } = await parent.ok(
      'GET',
      `/students/${student.id}/projects?first=1&limit=3${before}`,
    );
    pages.push(items);
    before = next && `&before=${next}`;
  }
  expect(pages.map(({ length }) => length)).toEqual([1, 3, 2]);
  expect(pages.flat()).toEqual(await list());
});

test.each([
  ['title', ' '],
  ['title', 'x'.repeat(81)],
  ['description', 'x'.repeat(4001)],
  ['sessionId', randomUUID()],
])('a bad %s is named, and nothing is made', async (field, value) => {
  const reply = await trainer.post('/projects', {
    studentId: student.id,
    title: 'Kite',
    [field]: value,
  });
  expect([reply.status, reply.body.fields]).toEqual([400, [field]]);
  expect(await list()).toEqual([]);
});

test("creating again with the same id returns that project, and never another hub's", async () => {
  const id = randomUUID();
  const first = await addProject(world, { id, sessionId: world.session.id });
  expect(await addProject(world, { id, title: 'Renamed' })).toEqual(first);
  const other = await seedHub(server);
  const taking = await other.trainer.post('/projects', {
    id,
    studentId: other.student.id,
    title: 'Mine',
  });
  expect(taking.body.code).toBe('id_taken');
  expect(await list()).toEqual([{ ...first, sessionId: world.session.id }]);
});

test('a change touches only what it names, and publishing is audited', async () => {
  const project = await addProject(world);
  const path = `/projects/${project.id}`;
  expect(await trainer.ok('PATCH', path, {})).toEqual(project);
  expect(await trainer.ok('PATCH', path, { title: 'New' })).toEqual({
    ...project,
    title: 'New',
    version: expect.not.stringContaining(project.version),
  });
  await trainer.ok('PATCH', path, { isPublic: false });
  await trainer.ok('DELETE', path);

  const log = await server.ctx.db
    .selectFrom('auditLog')
    .selectAll()
    .where('actorId', '=', trainer.id)
    .orderBy('id')
    .execute();
  expect(log.map(({ action }) => action)).toEqual([
    'project_published',
    'project_unpublished',
    'project_deleted',
  ]);
});

test('any image can be made the cover', async () => {
  const { id, images, pdf } = await addProject(world, { photos: 3, pdf: true });
  const changed = await trainer.ok('PATCH', `/projects/${id}`, { coverId: images[2].id });
  expect(changed.images).toEqual([images[2], images[0], images[1]]);
  expect((await trainer.patch(`/projects/${id}`, { coverId: pdf.id })).status).toBe(400);
});

test('removed files and deleted projects leave the disk', async () => {
  const { id, images, pdf } = await addProject(world, { photos: 2, pdf: true });
  expect(await filesOnDisk(server, { id })).toHaveLength(12);

  for (const file of [images[0], images[0], pdf])
    await trainer.ok('DELETE', `/projects/${id}/files/${file.id}`);
  expect(await list()).toMatchObject([{ images: [images[1]], pdf: null, pdfPath: null }]);
  expect((await parent.get(`/projects/${id}/pdf`)).status).toBe(404);
  expect(await filesOnDisk(server, { id })).toHaveLength(3);

  expect((await trainer.delete(`/projects/${id}`)).status).toBe(204);
  expect(await list()).toEqual([]);
  expect(await filesOnDisk(server, { id })).toEqual([]);
});

test('a removal that fails is tried again', async () => {
  const { id, images } = await addProject(world, { photos: 1 });
  vi.spyOn(server.ctx.files, 'remove').mockRejectedValueOnce(new Error('The disk is busy'));
  await trainer.ok('DELETE', `/projects/${id}/files/${images[0].id}`);
  expect(await filesOnDisk(server, { id })).toHaveLength(3);
  server.clock.advance(60_000);
  expect(await filesOnDisk(server, { id })).toEqual([]);
});

test("a parent chooses the child's avatar from the set", async () => {
  const choose = (avatarKey) => parent.put(`/students/${student.id}/avatar`, { avatarKey });
  const badge = { id: student.id, publicCode: student.publicCode, avatarKey: 'tuktuk' };
  expect((await choose('tuktuk')).body).toEqual(badge);
  expect((await choose('<script>')).status).toBe(400);
  expect((await addProject(world)).student).toEqual(badge);
});
