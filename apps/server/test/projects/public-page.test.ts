import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { newPhone, seedHub } from '../support/hub';
import { startServer } from '../support/server';
import { addProject, answerConsent } from './support';

let server, world, trainer, student, mother, father;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  ({ trainer } = world = await seedHub(server, { studentCount: 1 }));
  student = await world.addStudent({ guardianPhones: [newPhone(), newPhone()] });
  mother = await server.signIn(student.guardianPhones[0]);
  father = await server.signIn(student.guardianPhones[1]);
});

async function visit(address, headers = {}) {
  const reply = await fetch(new URL(address, server.url), { headers });
  return { status: reply.status, headers: reply.headers, text: await reply.text() };
}

const addressesOf = ({ publicUrl, images, pdf }) => [
  publicUrl,
  `${publicUrl}/`,
  `${publicUrl}/pdf`,
  ...[...images, pdf].flatMap(({ id }) =>
    ['thumb', 'medium', 'full'].map((size) => `${publicUrl}/files/${id}/${size}`),
  ),
];

async function expectServed(project) {
  for (const address of addressesOf(project)) {
    const { status, headers } = await visit(address);
    expect(status, address).toBe(200);
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': expect.stringContaining('noindex'),
    });
  }
}

async function expectGone(project, headers = {}) {
  const unknown = await visit(`/p/${'0'.repeat(32)}`);
  for (const address of addressesOf(project)) {
    const { status, text } = await visit(address, headers);
    expect([status, text], address).toEqual([404, unknown.text]);
  }
}

test('a page and its files are served only while public, agreed to and not refused', async () => {
  const project = await addProject({ trainer, student }, { photos: 1, pdf: true });
  const path = `/projects/${project.id}`;
  expect(project.consent).toBe('waiting');
  await expectGone(project);

  expect(await answerConsent(mother, student, true)).toEqual({
    consent: 'granted',
    ownConsent: true,
  });
  await expectServed(project);
  const etag = (await visit(`${project.publicUrl}/pdf`)).headers.get('etag');

  await trainer.ok('PATCH', path, { isPublic: false });
  await expectGone(project, { 'if-none-match': etag });
  await trainer.ok('PATCH', path, { isPublic: true });
  await expectServed(project);

  await answerConsent(father, student, false);
  expect(await answerConsent(mother, student, true)).toEqual({
    consent: 'refused',
    ownConsent: true,
  });
  expect(await trainer.ok('GET', path)).toMatchObject({ consent: 'refused', ownConsent: null });
  await expectGone(project, { range: 'bytes=0-9' });

  await answerConsent(father, student, true);
  await expectServed(project);
  await trainer.ok('DELETE', path);
  await expectGone(project);
});

test('unlinking a guardian never brings a page up, and ends their agreement', async () => {
  const { publicUrl } = await addProject({ trainer, student });
  const unlink = ({ id }) =>
    server.ctx.db.deleteFrom('guardianships').where('userId', '=', id).execute();
  await answerConsent(mother, student, true);
  await answerConsent(father, student, false);
  await unlink(father);
  expect((await visit(publicUrl)).status).toBe(404);
  await answerConsent(mother, student, true);
  expect((await visit(publicUrl)).status).toBe(200);
  await unlink(mother);
  expect((await visit(publicUrl)).status).toBe(404);
});

test("agreeing for one child publishes nothing of another, nor another project's files", async () => {
  const shown = await addProject({ trainer, student });
  const hidden = await addProject({ trainer, student }, { photos: 1, isPublic: false });
  await answerConsent(mother, student, true);
  expect((await visit((await addProject(world)).publicUrl)).status).toBe(404);
  for (const below of [`/files/${hidden.images[0].id}/full`, '/pdf', '%00'])
    expect((await visit(shown.publicUrl + below)).status).toBe(404);
});

test('the page shows the work and the avatar, and nothing that finds the child', async () => {
  await mother.ok('PUT', `/students/${student.id}/avatar`, { avatarKey: 'owl' });
  await answerConsent(mother, student, true);
  const title = '<script>alert("x")</script>';
  const project = await addProject({ trainer, student }, { title, photos: 2, pdf: true });
  const { text } = await visit(project.publicUrl);

  expect(text).toContain('<strong>Owl</strong>');
  expect(text).toContain('It follows a black line.');
  expect(text).toContain(
    `og:image" content="${project.publicUrl}/files/${project.images[0].id}/full"`,
  );
  expect(text).not.toContain('<script');
  const { hub } = world;
  for (const secret of [
    student.id,
    student.publicCode,
    project.id,
    hub.id,
    hub.name,
    hub.district,
    project.createdAt.slice(0, 10),
  ])
    expect(text).not.toContain(secret);

  expect((await visit(`${project.publicUrl}?photo=2`)).text).toContain(
    `${project.images[1].id}/medium`,
  );
  expect((await visit(`${project.publicUrl}?photo=99`)).text).toContain(
    `${project.images[0].id}/medium`,
  );
  expect((await visit(`${project.publicUrl}?lang=ta`)).text).toContain('ஆந்தை');
  expect((await visit(project.publicUrl, { 'accept-language': 'si-LK' })).text).toContain('බකමූණා');

  const download = await visit(`${project.publicUrl}/pdf?download=true`);
  expect(download.headers.get('content-disposition')).toMatch(
    /^attachment; filename="script alert/,
  );
  expect(download.headers.get('last-modified')).toBeNull();
});

test.each(['x/y', 'a'.repeat(150)])(
  'a mangled address gets the page for an unknown one',
  async (rest) => {
    const unknown = await visit(`/p/${'0'.repeat(32)}`);
    expect(await visit(`/p/${rest}`)).toMatchObject({ status: 404, text: unknown.text });
  },
);

test.each(['😀', 'ශ්‍රී'])('a link preview is never cut inside %s', async (letter) => {
  const start = 'a'.repeat(159);
  const project = await addProject({ trainer, student }, { description: start + letter.repeat(2) });
  await answerConsent(mother, student, true);
  expect((await visit(project.publicUrl)).text).toContain(`content="${start}…"`);
});
