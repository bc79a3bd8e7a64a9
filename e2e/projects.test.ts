import { readFile } from 'node:fs/promises';

import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { CIRCUIT, ROBOT, TRACK } from '../apps/server/src/demo/project-pictures';
import { CANARY, everythingIn, fixture, lookOf } from '../apps/server/test/projects/files';
import { addProject, answerConsent, upload } from '../apps/server/test/projects/support';
import { seedHub } from '../apps/server/test/support/hub';
import { startServer } from '../apps/server/test/support/server';
import { button, chooseFiles, screenshot, shown, tab } from './support/actions';
import { axeViolations, clippedText, expectSoundScreen } from './support/checks';
import { openPhone } from './support/phone';
import { pdfFile, photoFile, picturesLoaded, projectsOf, SMALL_PHONE } from './support/projects';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

test("a trainer's upload reaches a parent and a visitor, until consent is withdrawn", async () => {
  const world = await seedHub(server);
  const trainer = await openPhone(server, {
    as: world.trainer,
    path: `/portfolio/${world.student.id}`,
  });
  await button(trainer, 'Add a project').click();
  await trainer.getByLabel('Title').fill('Line follower');
  await trainer.getByLabel('Description').fill('It follows a black line.');
  await shown(trainer, 'No faces, no names').waitFor();
  await chooseFiles(trainer, 'Add photos', await Promise.all([CIRCUIT, ROBOT].map(photoFile)));
  await button(trainer, 'Make the cover: Photo 2').click();
  await chooseFiles(trainer, 'Choose a PDF', pdfFile(fixture('photo-with-gps.pdf')));
  await trainer.getByRole('switch').click();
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
  const [download] = await Promise.all([
    parent.waitForEvent('download'),
    button(parent, /^Download \d+.kB$/).click(),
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
  expect(await lookOf(await readFile(await copy.path()))).toMatchObject([{ text: '' }]);

  await button(parent, 'Stop public pages').click();
  await parent.getByRole('dialog').getByRole('button', { name: 'Stop public pages' }).click();
  await shown(parent, 'Public pages are off').waitFor();
  const seen = new Set(addresses);
  expect(seen.size).toBeGreaterThan(6);
  for (const address of seen) expect((await visitor.goto(address)).status(), address).toBe(404);
  await trainer.getByTestId('project').getByText('No consent').waitFor();
});

test('a PDF fetched once is there offline, and a parent chooses the avatar', async () => {
  const world = await seedHub(server);
  await addProject(world, { pdf: true });
  const page = await openPhone(server, { as: world.parent });
  await shown(page, 'the hub needs to reprint the ID card').waitFor();
  await button(page, 'Pick another').click();
  await page.getByRole('radio', { name: 'Tuk-tuk' }).click();
  await screenshot(page, 'project-avatar');
  await button(page, 'Use: Tuk-tuk').click();
  await shown(page, 'Now: Tuk-tuk').waitFor();
  await button(page, 'Pick another').waitFor({ state: 'detached' });

  await tab(page, 'Work').click();
  await page.getByRole('radio', { name: 'Projects' }).click();
  await page.getByTestId('project').click();
  const download = async () => {
    const [file] = await Promise.all([
      page.waitForEvent('download'),
      button(page, /^Download/).click(),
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

    const family = await openPhone(server, { ...SMALL_PHONE, language, as: world.parent });
    await button(family, words.avatar.another).scrollIntoViewIfNeeded();
    await screenshot(family, `project-offer-${language}`);
    await family.goto(`/project/${project.id}`);
    const { y, height } = await button(family, /kB$/).boundingBox();
    expect(y + height).toBeLessThan((await button(family, common.share).boundingBox()).y);
    await picturesLoaded(family);
    await screenshot(family, `project-detail-${language}`);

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
    await shown(trainer, words.publish.outcome.waiting).waitFor();

    await answerConsent(world.parent, world.student, true);
    const visitor = await openPhone(server, { path: null, width: 320 });
    for (const address of [project.publicUrl, `${server.url}/p/unknown`]) {
      await visitor.goto(`${address}?lang=${language}`);
      await picturesLoaded(visitor);
      expect([...(await axeViolations(visitor)), ...(await clippedText(visitor))]).toEqual([]);
    }
  },
);
