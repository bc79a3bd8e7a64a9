import { readFile } from 'node:fs/promises';

import { MAX_UPLOAD_BYTES } from '@makerspace/domain/projects/limits';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { CIRCUIT, ROBOT, TRACK } from '../apps/server/src/demo/project-pictures';
import { CANARY, everythingIn, fixture, makePdf } from '../apps/server/test/projects/files';
import { addProject, answerConsent, upload } from '../apps/server/test/projects/support';
import { seedHub } from '../apps/server/test/support/hub';
import { startServer } from '../apps/server/test/support/server';
import { button, chooseFiles, screenshot, shown, tab } from './support/actions';
import { axeViolations, clippedText, expectSoundScreen } from './support/checks';
import { holdRequests } from './support/network';
import { openPhone } from './support/phone';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const pdfFile = (buffer) => ({ name: `${CANARY}.pdf`, mimeType: 'application/pdf', buffer });
const photoFile = async (svg) => ({
  name: `${CANARY}.jpg`,
  mimeType: 'image/jpeg',
  buffer: await sharp(Buffer.from(svg), { density: 180 }).jpeg().toBuffer(),
});

async function openNewProject({ trainer, student }, title) {
  const page = await openPhone(server, { as: trainer, path: `/portfolio/${student.id}` });
  await button(page, 'Add a project').click();
  await page.getByLabel('Title').fill(title);
  return page;
}

const projectsOf = async ({ trainer, student }) =>
  (await trainer.ok('GET', `/students/${student.id}/projects`)).items;

const picturesLoaded = (page) =>
  page.waitForFunction(
    () =>
      document.images.length > 0 && [...document.images].every((image) => image.naturalWidth > 0),
  );

test("a trainer's upload reaches a parent and a visitor, until consent is withdrawn", async () => {
  const world = await seedHub(server);
  const trainer = await openNewProject(world, 'Line follower');
  await trainer.getByLabel('Description').fill('It follows a black line.');
  await shown(trainer, 'No faces, no names').waitFor();
  await chooseFiles(trainer, 'Add photos', await Promise.all([CIRCUIT, ROBOT].map(photoFile)));
  await button(trainer, 'Make the cover: Photo 2').click();
  await chooseFiles(trainer, 'Choose a PDF', pdfFile(fixture('photo-with-gps.pdf')));
  await trainer.getByRole('switch').click();
  await shown(trainer, 'Waiting for consent').waitFor();
  await screenshot(trainer, 'project-editor', { whole: true });
  await expectSoundScreen(trainer);
  await button(trainer, 'Save').click();

  await shown(trainer, 'Check before publishing').waitFor({ timeout: 120_000 });
  expect(await button(trainer, 'Make public').isDisabled()).toBe(true);
  expect(await projectsOf(world)).toMatchObject([{ isPublic: false }]);
  await screenshot(trainer, 'project-preview');
  await trainer.getByRole('checkbox').click();
  await button(trainer, 'Make public').click();
  await trainer.getByTestId('project').getByText('Waiting for consent').waitFor();
  const [project] = await projectsOf(world);
  expect(project.images).toMatchObject([{ width: 1600, height: 1200 }, {}]);
  const cover = await world.trainer.get(
    `/projects/${project.id}/files/${project.images[0].id}/full`,
  );
  expect(
    (await sharp(cover.bytes).stats()).channels[0].mean,
    "the robot's pale wall",
  ).toBeGreaterThan(150);

  const parent = await openPhone(server, {
    as: world.parent,
    path: '/work',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await parent.getByRole('radio', { name: 'Projects' }).click();
  await parent.getByTestId('project').click();
  await shown(parent, /^1 page · \d+.kB$/).waitFor();
  const [download] = await Promise.all([
    parent.waitForEvent('download'),
    button(parent, 'Download').click(),
  ]);
  expect(download.suggestedFilename()).toBe('Line follower.pdf');
  const saved = await readFile(await download.path());
  expect(saved).toEqual((await world.parent.get(`/projects/${project.id}/pdf`)).bytes);
  expect(await everythingIn(saved)).not.toContain(CANARY);

  const visitor = await openPhone(server, { path: null, javaScriptEnabled: false });
  expect((await visitor.goto(project.publicUrl)).status()).toBe(404);
  await button(parent, 'Share').click();
  await screenshot(parent, 'project-consent');
  await button(parent, 'Agree and share').click();
  await expect
    .poll(() => parent.evaluate(() => navigator.clipboard.readText()), { timeout: 30_000 })
    .toBe(project.publicUrl);
  await trainer.getByTestId('project').getByText('Public').waitFor();

  const addresses = [];
  visitor.on(
    'request',
    (request) => request.url().includes('/p/') && addresses.push(request.url()),
  );
  await visitor.goto(project.publicUrl);
  await visitor.getByRole('link', { name: 'Photo 2 of 2' }).click();
  const [copy] = await Promise.all([
    visitor.waitForEvent('download'),
    visitor.getByRole('link', { name: 'Download' }).click(),
  ]);
  expect(await readFile(await copy.path())).toEqual(saved);

  await button(parent, 'Stop public pages').click();
  await parent.getByRole('dialog').getByRole('button', { name: 'Stop public pages' }).click();
  await shown(parent, 'Public pages are off').waitFor();
  const seen = new Set(addresses);
  expect(seen.size).toBeGreaterThan(6);
  for (const address of seen) expect((await visitor.goto(address)).status(), address).toBe(404);
  await trainer.getByTestId('project').getByText('No consent').waitFor();
});

test('a dropped connection or a cancel loses neither the form nor the files already sent', async () => {
  const world = await seedHub(server);
  const page = await openNewProject(world, 'Test track');
  await chooseFiles(page, 'Add photos', await Promise.all([ROBOT, TRACK, CIRCUIT].map(photoFile)));
  await shown(page, 'Photos (3 of 10)').waitFor();

  const nextUpload = await holdRequests(page, '**/images/*');
  const sent = [];
  async function upload() {
    const route = await nextUpload();
    sent.push(route.request().url());
    return route;
  }
  await button(page, 'Save').click();
  await (await upload()).continue();
  await (await upload()).abort();
  await shown(page, 'The server could not be reached').waitFor();
  expect(await page.getByText('Not sent yet').count()).toBe(2);

  await button(page, 'Try again').click();
  await (await upload()).continue();
  await upload();
  await shown(page, /file 2 of 2/).waitFor();
  await screenshot(page, 'project-uploading');
  await button(page, 'Cancel').click();
  expect(await page.getByLabel('Title').inputValue()).toBe('Test track');
  await button(page, 'Try again').click();
  await (await upload()).continue();
  await button(page, 'Add a project').waitFor({ timeout: 120_000 });

  const [project, ...others] = await projectsOf(world);
  expect(others).toEqual([]);
  expect(sent.map((url) => project.images.findIndex(({ id }) => url.endsWith(id)))).toEqual([
    0, 1, 1, 2, 2,
  ]);
});

test('an upload that takes 20 s on a slow link shows its progress and does not time out', async () => {
  const world = await seedHub(server);
  const page = await openNewProject(world, 'Slow link');
  await chooseFiles(
    page,
    'Choose a PDF',
    pdfFile(Buffer.concat([await makePdf(), Buffer.alloc(1_000_000, ' ')])),
  );
  const link = await page.context().newCDPSession(page);
  await link.send('Network.enable');
  await link.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 50_000,
  });
  await button(page, 'Save').click();
  await page
    .locator('[role=progressbar][aria-valuenow^="5"]')
    .first()
    .waitFor({ timeout: 120_000 });
  await button(page, 'Add a project').waitFor({ timeout: 120_000 });
  expect(await projectsOf(world)).toMatchObject([{ pdf: { pages: 1 } }]);
});

test('a bad file is named and the earlier one stays, and a project can be edited and deleted', async () => {
  const world = await seedHub(server);
  const project = await addProject(world, { pdf: true, photos: 2, isPublic: false });
  const page = await openPhone(server, {
    as: world.trainer,
    path: `/portfolio/${world.student.id}`,
  });
  await page.getByTestId('project').click();
  await button(page, 'Edit').click();

  await chooseFiles(page, 'Add photos', {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });
  await shown(page, '1 file could not be read as a picture').waitFor();
  await chooseFiles(page, 'Choose another PDF', pdfFile(Buffer.alloc(MAX_UPLOAD_BYTES + 1)));
  await shown(page, 'This file is larger than 20 MB').waitFor();
  await chooseFiles(page, 'Choose another PDF', pdfFile(fixture('needs-password.pdf')));
  await button(page, 'Remove: Photo 1').click();
  await page.getByLabel('Title').fill('Maze solver');
  await button(page, 'Save').click();
  await shown(page, 'This PDF is protected by a password').waitFor({ timeout: 120_000 });
  await screenshot(page, 'project-refused', { whole: true });
  expect(await projectsOf(world)).toMatchObject([
    { title: 'Maze solver', pdf: project.pdf, images: [project.images[1]] },
  ]);

  await chooseFiles(page, 'Choose another PDF', pdfFile(await makePdf(undefined, 3)));
  await button(page, 'Save').click();
  await button(page, 'Delete project').waitFor({ timeout: 120_000 });
  await shown(page, /^3 pages/).waitFor();
  await button(page, 'Delete project').click();
  await button(page, 'Delete').click();
  await shown(page, 'No projects yet').waitFor();
});

test('new words on a public project wait for the preview', async () => {
  const world = await seedHub(server);
  const { id, studentId, publicUrl } = await addProject(world);
  await answerConsent(world.parent, world.student, true);
  const page = await openPhone(server, {
    as: world.trainer,
    path: `/project-editor?id=${id}&studentId=${studentId}`,
  });
  await page.getByLabel('Description').fill('Unchecked words');
  await button(page, 'Save').click();
  await page.getByRole('checkbox').click();
  expect((await fetch(publicUrl)).status).toBe(404);
  await button(page, 'Make public').click();
  await shown(page, 'The page is public').waitFor();
  expect(await (await fetch(publicUrl)).text()).toContain('Unchecked words');
});

test('a PDF fetched once is there offline, and a parent chooses the avatar', async () => {
  const world = await seedHub(server);
  await addProject(world, { pdf: true });
  const page = await openPhone(server, { as: world.parent });
  await button(page, /Choose an avatar/).click();
  await page.getByRole('radio', { name: 'Tuk-tuk' }).click();
  await screenshot(page, 'project-avatar');
  await button(page, 'Use: Tuk-tuk').click();
  await shown(page, 'Now: Tuk-tuk').waitFor();

  await tab(page, 'Work').click();
  await page.getByRole('radio', { name: 'Projects' }).click();
  await page.getByTestId('project').click();
  const download = async () => {
    const [file] = await Promise.all([
      page.waitForEvent('download'),
      button(page, 'Download').click(),
    ]);
    return readFile(await file.path());
  };
  const online = await download();
  await page.context().setOffline(true);
  expect(await download()).toEqual(online);
});

test.each(['en', 'ta', 'si'])(
  'the page and the sheets are sound in %s on a small phone',
  async (language) => {
    const { projects: words } = await import(`../apps/mobile/src/locales/${language}/projects.ts`);
    const { common } = await import(`../apps/mobile/src/locales/${language}/common.ts`);
    const world = await seedHub(server);
    const project = await addProject(world, { pdf: true, title: 'W'.repeat(80) });
    for (const svg of [ROBOT, TRACK, CIRCUIT])
      await world.trainer.ok(
        'PUT',
        `/projects/${project.id}/images/${crypto.randomUUID()}`,
        upload((await photoFile(svg)).buffer),
      );
    const small = { language, width: 320, textScale: 2 };
    async function check(page, name) {
      await screenshot(page, `project-${name}-${language}-small`, { whole: true });
      await expectSoundScreen(page);
    }

    const parent = await openPhone(server, {
      ...small,
      as: world.parent,
      path: `/project/${project.id}`,
    });
    await picturesLoaded(parent);
    await check(parent, 'detail');
    await button(parent, new RegExp(words.photos.enlarge)).click();
    await button(parent, words.photos.next).click();
    await check(parent, 'viewer');
    await button(parent, common.close).click();
    await button(parent, common.share).click();
    await check(parent, 'consent');

    const path = `/project-editor?id=${project.id}&studentId=${project.studentId}`;
    const trainer = await openPhone(server, { ...small, as: world.trainer, path });
    await trainer.getByLabel(words.editor.name, { exact: true }).fill('Robot');
    await check(trainer, 'editor');
    await button(trainer, common.save).click();
    await trainer.getByRole('checkbox').click();
    await check(trainer, 'preview');
    await button(trainer, words.publish.confirm).click();
    await shown(trainer, words.publish.waiting).waitFor();

    await answerConsent(world.parent, world.student, true);
    const visitor = await openPhone(server, { path: null, width: 320 });
    for (const address of [project.publicUrl, `${server.url}/p/unknown`]) {
      await visitor.goto(`${address}?lang=${language}`);
      await picturesLoaded(visitor);
      expect([...(await axeViolations(visitor)), ...(await clippedText(visitor))]).toEqual([]);
    }
  },
);
