import { randomUUID } from 'node:crypto';

import { degrees, PDFDocument, PDFName, PDFRawStream, rgb } from '@cantoo/pdf-lib';
import { MAX_PUBLIC_PAGES } from '@makerspace/domain/projects/limits';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { drawPublicPdf } from '../../src/features/projects/older-files';
import { enqueue } from '../../src/platform/jobs/job';
import { seedHub } from '../support/hub';
import { startServer } from '../support/server';
import {
  CANARY,
  everythingIn,
  fixture,
  greyPages,
  lookOf,
  makePdf,
  makePhoto,
  photoReport,
} from './files';
import { addProject, answerConsent, upload } from './support';

let server, world, trainer, parent;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  ({ trainer, parent } = world = await seedHub(server, { studentCount: 1 }));
  await answerConsent(parent, world.student, true);
});

async function publish(pdf) {
  const { id } = await addProject(world);
  return trainer.ok('PUT', `/projects/${id}/pdf`, upload(pdf));
}

const publicCopy = async ({ publicUrl }) =>
  Buffer.from(await (await fetch(`${publicUrl}/pdf`)).arrayBuffer());

/** What the QR codes say, in each picture that the file holds. */
async function codesIn(bytes) {
  const { context } = await PDFDocument.load(bytes);
  const codes = [];
  for (const [, object] of context.enumerateIndirectObjects()) {
    if (!(object instanceof PDFRawStream) || !object.dict.has(PDFName.of('Width'))) continue;
    const picture = sharp(object.contents).toColourspace('srgb').ensureAlpha().raw();
    const { data, info } = await picture.toBuffer({ resolveWithObject: true });
    codes.push(jsQR(data, info.width, info.height)?.data ?? '');
  }
  return codes.join();
}

async function expectSameLook(copy, original) {
  const [drawn, pages] = [await greyPages(copy), await greyPages(original)];
  expect(drawn.map(({ size }) => size)).toEqual(pages.map(({ size }) => size));
  for (const [index, { pixels }] of pages.entries()) {
    const furthest = Math.max(...pixels.map((it, at) => Math.abs(it - drawn[index].pixels[at])));
    expect(furthest).toBeLessThan(40);
  }
}

test('what is covered or cropped away stays with the family, and is not in the public copy', async () => {
  const project = await publish(fixture('covered-and-cropped.pdf'));
  const whole = (await parent.get(`/projects/${project.id}/pdf`)).bytes;
  expect((await lookOf(whole))[0].text).toContain(CANARY);
  expect(await codesIn(whole)).toContain(CANARY);

  const copy = await publicCopy(project);
  expect((await lookOf(copy))[0].text).toBe('');
  expect((await everythingIn(copy)) + (await codesIn(copy))).not.toContain(CANARY);
  await expectSameLook(copy, whole);
});

test('white and off-page words are left out, and every page is there as it looks', async () => {
  const original = await makePdf((pdf) => {
    const [white, cropped, turned] = pdf.getPages();
    white.drawText(CANARY, { x: 40, y: 40, color: rgb(1, 1, 1) });
    cropped.drawText(CANARY, { x: 40, y: 20 });
    cropped.setCropBox(0, 100, 300, 100);
    turned.drawText(CANARY, { x: 900, y: 40 });
    turned.setRotation(degrees(90));
  }, 3);
  const project = await publish(original);
  const copy = await publicCopy(project);
  expect(await everythingIn(copy)).not.toMatch(/CANARYKID|BaseFont|Producer|CreationDate/);
  await expectSameLook(copy, original);

  const page = (number, fileId = project.pdf.id) =>
    trainer.get(`/projects/${project.id}/files/${fileId}/pages/${number}`);
  expect(await sharp((await page(3)).bytes).metadata()).toMatchObject({ width: 933, height: 1400 });
  expect([(await page(4)).status, (await page(1, randomUUID())).status]).toEqual([404, 404]);
});

test('the light copy is the smaller of the file and its pages drawn', async () => {
  const light = async ({ id }) => (await parent.get(`/projects/${id}/pdf?copy=light`)).bytes;
  const words = await publish(await makePdf());
  expect(await light(words)).toEqual((await parent.get(`/projects/${words.id}/pdf`)).bytes);

  const photos = await publish(await photoReport());
  expect((await light(photos)).equals(await publicCopy(photos))).toBe(true);
  expect(await light(photos)).toHaveLength(photos.pdf.lightBytes);
  expect(photos.pdf.lightBytes).toBeLessThan(photos.pdf.bytes / 5);
});

test('a PDF of too many pages is kept, and its public page does without it', async () => {
  const project = await publish(await makePdf(undefined, MAX_PUBLIC_PAGES + 1));
  expect(project.pdf).toMatchObject({ publicCopy: 'none', lightBytes: project.pdf.bytes });
  expect((await parent.get(`/projects/${project.id}/pdf?copy=light`)).status).toBe(200);
  expect(await (await fetch(project.publicUrl)).text()).not.toContain(project.pdf.id);
  for (const below of ['/pdf', `/files/${project.pdf.id}/full`])
    expect((await fetch(project.publicUrl + below)).status).toBe(404);
});

test('a PDF from before the upgrade is not public until a job has drawn it', async () => {
  const { id, publicUrl } = await publish(fixture('covered-and-cropped.pdf'));
  for (const table of ['publicPdfs', 'publicPdfPages'])
    await server.ctx.db.deleteFrom(table).where('projectId', '=', id).execute();
  expect((await trainer.ok('GET', `/projects/${id}`)).pdf.publicCopy).toBe('pending');
  expect([(await fetch(publicUrl)).status, (await fetch(`${publicUrl}/pdf`)).status]).toEqual([
    200, 404,
  ]);

  await enqueue(server.ctx, drawPublicPdf, [{ projectId: id }, { projectId: id }]);
  await server.runDueJobs();
  expect(await lookOf(await publicCopy({ publicUrl }))).toMatchObject([{ text: '' }]);
});

test.each([
  ['words', (path) => world.coordinator.ok('PATCH', path, { description: `By ${CANARY}` })],
  [
    'a photo',
    async (path) =>
      world.coordinator.ok('PUT', `${path}/images/${randomUUID()}`, upload(await makePhoto())),
  ],
])('a preview from before a colleague added %s publishes nothing', async (_, edit) => {
  const { id, version, publicUrl } = await addProject(world, { isPublic: false });
  const path = `/projects/${id}`;
  const edited = await edit(path);
  const refused = await trainer.patch(path, { isPublic: true, version });
  expect([refused.status, refused.body.code]).toEqual([409, 'preview_outdated']);
  expect((await fetch(publicUrl)).status).toBe(404);

  await trainer.ok('PATCH', path, { isPublic: true, version: edited.version });
  await trainer.ok('PATCH', path, { isPublic: true, version: edited.version });
  expect((await fetch(publicUrl)).status).toBe(200);
});

test('a link with the punctuation that followed it in a chat opens', async () => {
  const { publicUrl } = await publish(await makePdf());
  for (const end of ['.', ')', ').', ',', '%E2%80%9D', '/.'])
    expect(await (await fetch(publicUrl + end)).text(), end).toContain('Line follower');
  expect((await fetch(`${publicUrl}/pdf).`)).headers.get('content-type')).toBe('application/pdf');
});
