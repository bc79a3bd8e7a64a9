import { randomUUID } from 'node:crypto';
import { readdir, utimes } from 'node:fs/promises';
import { join } from 'node:path';

import { MAX_UPLOAD_BYTES } from '@makerspace/domain/projects/limits';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { removeAbandonedUploads } from '../../src/features/projects/staging';
import { seedHub } from '../support/hub';
import { startServer } from '../support/server';
import { fixture, makePdf, makePhoto } from './files';
import { addProject, answerConsent, filesOnDisk, upload } from './support';

let server, world, trainer, student;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  ({ trainer, student } = world = await seedHub(server, { studentCount: 1 }));
  await answerConsent(world.parent, student, true);
});

function begin(kind, content) {
  const ref = { studentId: student.id, id: randomUUID() };
  const path = `/students/${student.id}/uploads/${ref.id}`;
  const type = { 'content-type': 'application/octet-stream' };
  const put = (start = 0, end = content.length) =>
    trainer.request('PUT', `${path}/${start}`, content.subarray(start, end), type);
  async function ask() {
    const { body } = await trainer.post(path, { kind, bytes: content.length });
    return body.status === 'checking' ? ask() : body;
  }
  return { ref, put, ask, send: () => put().then(ask) };
}

const waiting = () =>
  readdir(join(server.ctx.files.uploadsRoot, student.id), { recursive: true }).catch(() => []);
const portfolio = async () => (await trainer.ok('GET', `/students/${student.id}/projects`)).items;

test('pieces in any order, overlapping and repeated, make the same file as one upload', async () => {
  const photo = fixture('photo-with-gps.jpg');
  const { id } = await addProject(world);
  const stored = async (fileId) =>
    (await trainer.get(`/projects/${id}/files/${fileId}/full`)).bytes;
  const wholeId = randomUUID();
  await trainer.ok('PUT', `/projects/${id}/images/${wholeId}`, upload(photo));

  const piece = fc.tuple(fc.nat(photo.length - 1), fc.integer({ min: 1, max: 1500 }));
  const resumed = fc.asyncProperty(fc.array(piece, { maxLength: 8 }), async (pieces) => {
    const file = begin('image', photo);
    const sent = Buffer.alloc(photo.length + 1);
    for (const [start, length] of pieces) {
      await file.put(start, start + length);
      sent.fill(1, start, Math.min(start + length, photo.length));
    }
    const { received } = await file.ask();
    expect(received).toBe(sent.indexOf(0));
    if (received < photo.length) await file.put(received);
    expect((await file.ask()).status).toBe('ready');
    await trainer.ok('PATCH', `/projects/${id}`, { uploads: [file.ref] });
    expect(await stored(file.ref.id)).toEqual(await stored(wholeId));
  });
  await fc.assert(resumed, { seed: 3, numRuns: 9 });
});

test('a project appears whole or not at all, and asking again needs no file again', async () => {
  const [photo, pdf] = [begin('image', await makePhoto()), begin('pdf', await makePdf())];
  const body = {
    id: randomUUID(),
    studentId: student.id,
    title: 'Kite',
    uploads: [photo.ref, pdf.ref],
  };
  await photo.send();
  expect((await trainer.post('/projects', body)).body).toMatchObject({
    code: 'uploads_missing',
    ids: [pdf.ref.id],
  });
  expect([await portfolio(), await filesOnDisk(server, body)]).toEqual([[], []]);

  await pdf.send();
  const made = await trainer.ok('POST', '/projects', body);
  expect(made).toMatchObject({
    images: [{ id: photo.ref.id }],
    pdf: { id: pdf.ref.id, publicCopy: 'ready' },
  });
  expect(await trainer.ok('POST', '/projects', body)).toEqual(made);
  expect([await portfolio(), await waiting()]).toEqual([[made], []]);
});

test('a refused file leaves a page up, and an accepted one takes it down until it is checked', async () => {
  const { id, publicUrl } = await addProject(world);
  const save = (file) =>
    trainer.patch(`/projects/${id}`, { title: 'New', uploads: [file.ref], seenPublic: true });
  const locked = begin('pdf', fixture('needs-password.pdf'));
  expect([(await locked.send()).code, (await locked.ask()).code]).toEqual([
    'pdf_password',
    'pdf_password',
  ]);
  expect((await save(locked)).status).toBe(409);
  expect(await (await fetch(publicUrl)).text()).toContain('Line follower');

  const photo = begin('image', await makePhoto());
  await photo.send();
  expect((await save(photo)).body.isPublic).toBe(false);
});

test('an editor that was opened before a colleague published is refused until it knows', async () => {
  const { id, images } = await addProject(world, { photos: 2 });
  const save = (change) => trainer.patch(`/projects/${id}`, change);
  const uploads = [begin('image', await makePhoto()).ref];
  for (const change of [{ coverId: images[1].id }, { title: 'New' }, { uploads }])
    expect((await save({ ...change, seenPublic: false })).body.code).toBe('published_meanwhile');
  expect(await portfolio()).toMatchObject([{ images, isPublic: true, title: 'Line follower' }]);

  for (const seenPublic of [true, false])
    expect((await save({ coverId: images[1].id, seenPublic })).body).toMatchObject({
      images: images.toReversed(),
      isPublic: true,
    });
});

test('taking back a PDF that has already replaced the earlier one is refused', async () => {
  const { id, pdf } = await addProject(world, { pdf: true });
  const takeBack = (fileId) =>
    trainer.patch(`/projects/${id}`, { removedIds: [fileId], keepsPdf: true });
  expect((await takeBack(randomUUID())).body.pdf).toEqual(pdf);
  expect((await takeBack(pdf.id)).body.code).toBe('pdf_replaced');
});

test('a file over the limit is refused before any of it is sent', async () => {
  const file = begin('pdf', Buffer.alloc(MAX_UPLOAD_BYTES + 1));
  expect((await file.ask()).code).toBe('file_too_large');
  expect((await file.put(MAX_UPLOAD_BYTES)).status).toBe(413);
  expect(await waiting()).toEqual([]);
});

test('an upload that no save takes goes after three days, or with its child', async () => {
  const [stale, fresh] = [begin('pdf', await makePdf()), begin('pdf', await makePdf())];
  await Promise.all([stale.put(0, 10), fresh.put(0, 10)]);
  for (const name of (await waiting()).filter((it) => it.startsWith(stale.ref.id)))
    await utimes(join(server.ctx.files.uploadsRoot, student.id, name), 0, 0);
  await removeAbandonedUploads(server.ctx);
  expect([(await stale.ask()).received, (await fresh.ask()).received]).toEqual([0, 10]);

  await world.coordinator.ok('DELETE', `/students/${student.id}`);
  expect([(await fresh.put(10)).status, await waiting()]).toEqual([404, []]);
});
