import { MAX_UPLOAD_BYTES } from '@makerspace/domain/projects/limits';
import { expect, test } from 'vitest';

import { CANARY, fixture, makePdf, makePhoto } from '../apps/server/test/projects/files';
import { addProject, answerConsent } from '../apps/server/test/projects/support';
import { seedHub } from '../apps/server/test/support/hub';
import { serverForFile } from '../apps/server/test/support/use-server';
import { button, chooseFiles, screenshot, shown } from './support/actions';
import { holdRequests } from './support/network';
import { openPhone } from './support/phone';
import { pdfFile, projectsOf, SMALL_PHONE } from './support/projects';

const server = await serverForFile();

async function openPortfolio(fields?) {
  const world = await seedHub(server, { studentCount: 1 });
  await answerConsent(world.parent, world.student, true);
  const project = fields && (await addProject(world, fields));
  const page = await openPhone(server, {
    ...SMALL_PHONE,
    as: world.trainer,
    path: `/portfolio/${world.student.id}`,
  });
  return { world, project, page };
}

async function discard(page) {
  await button(page, 'Discard changes').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
}

test('photos as phones make them are kept or named, and a discarded project is never left', async () => {
  const { world, page } = await openPortfolio();
  const picked = (name, mimeType = 'image/jpeg', buffer = fixture(name)) => ({
    name,
    mimeType,
    buffer,
  });
  await button(page, 'Add a project').click();
  await page.getByLabel('Title').fill('Kite');
  await chooseFiles(page, 'Add photos', [
    picked('IMG_0001.HEIC', ''),
    picked('photo-beside.jpg'),
    picked('panorama.jpg'),
  ]);
  await shown(page, 'IMG_0001.HEIC is in HEIC format').waitFor();
  await shown(page, 'Photos (2 of 10)').waitFor();
  const small = await makePhoto('red', 40, 30);
  await chooseFiles(page, 'Add photos', Array(11).fill(picked('a.jpg', 'image/jpeg', small)));
  await shown(page, '3 were left out').waitFor();
  await screenshot(page, 'project-surplus');

  await page.reload();
  await shown(page, 'Photos (10 of 10)').waitFor();
  expect(await page.getByLabel('Title').inputValue()).toBe('Kite');

  // The server makes the project, and its reply never comes.
  await page.route('**/api/projects', async (route) => {
    const response = await route.fetch();
    if (!response.ok()) await route.fulfill({ response });
  });
  await button(page, 'Save').click();
  await expect.poll(() => projectsOf(world), { timeout: 120_000 }).toHaveLength(1);
  await page.getByTestId('queue-badge').click();
  await button(page, 'Edit project').click();
  await discard(page);
  await shown(page, 'All synced').waitFor();
  await expect.poll(() => projectsOf(world), { timeout: 30_000 }).toEqual([]);
  expect(page.url()).toContain('/sync');
});

test('a refused PDF is named and leaves the page up, and new content waits for the preview', async () => {
  const { world, project, page } = await openPortfolio({ pdf: true, photos: 2 });
  await page.getByTestId('project').click();
  await button(page, 'Edit').click();
  await chooseFiles(page, 'Choose another PDF', pdfFile(Buffer.alloc(MAX_UPLOAD_BYTES + 1)));
  await shown(page, 'This file is larger than 20 MB').waitFor();
  await chooseFiles(page, 'Choose another PDF', pdfFile(fixture('needs-password.pdf')));
  await button(page, 'Remove: Photo 1').click();
  await page.getByLabel('Title').fill('Maze solver');
  await button(page, 'Save').click();
  await shown(page, 'This PDF is protected by a password').waitFor({ timeout: 120_000 });
  await screenshot(page, 'project-refused', { whole: true });
  expect(await projectsOf(world)).toEqual([project]);

  await page.goto('/sync');
  await page.getByTestId('sync-attention').getByText(`${CANARY}.pdf`).waitFor();
  await screenshot(page, 'project-sync-refused', { whole: true });
  await button(page, 'Edit project').click();
  await chooseFiles(page, 'Choose another PDF', pdfFile(await makePdf(undefined, 3)));
  await button(page, 'Save').click();
  await button(page, /^PDF page 3 of 3/).waitFor({ timeout: 120_000 });
  expect((await fetch(project.publicUrl)).status).toBe(404);
  await page.getByRole('checkbox').click();
  await button(page, 'Make public').click();
  await shown(page, 'The page is public').waitFor();
  expect(await projectsOf(world)).toMatchObject([
    { title: 'Maze solver', isPublic: true, images: [project.images[1]] },
  ]);

  await page.goto(`/portfolio/${world.student.id}`);
  await page.getByTestId('project').click();
  await button(page, 'Delete project').click();
  await button(page, 'Delete').click();
  await shown(page, 'No projects yet').waitFor();
});

test('stale screens publish nothing unchecked, unpublish nothing unasked, and tell the true state', async () => {
  const { world, project, page } = await openPortfolio({ photos: 2, isPublic: false });
  const colleague = (change) => world.coordinator.ok('PATCH', `/projects/${project.id}`, change);
  await page.routeWebSocket('**/api/socket', () => {});
  await page.reload();
  await page.getByTestId('project').click();
  await button(page, 'Publish').click();
  await page.getByRole('checkbox').click();
  await colleague({ description: `By ${CANARY}` });
  await button(page, 'Make public').click();
  await page.getByRole('dialog').getByText(`By ${CANARY}`).waitFor();
  await shown(page, 'Someone has just changed this project').waitFor();
  await screenshot(page, 'project-outdated');
  expect(await button(page, 'Make public').isDisabled()).toBe(true);
  expect((await fetch(project.publicUrl)).status).toBe(404);

  const nextRequest = await holdRequests(page, `**/api/projects/${project.id}`);
  await page.getByRole('checkbox').click();
  await button(page, 'Make public').click();
  const publishing = await nextRequest();
  await button(page, 'Close').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  expect(await page.getByText('stays private').count()).toBe(0);
  await publishing.continue();
  await shown(page, 'The page is public').waitFor();
  await page.unrouteAll();

  await colleague({ isPublic: false });
  await page.reload();
  await button(page, 'Publish').waitFor();
  await button(page, 'Edit').click();
  await button(page, 'Make the cover: Photo 2').click();
  await colleague({ isPublic: true });
  await button(page, 'Save').click();
  await page
    .getByTestId('pending-project')
    .getByText('A colleague made this project public')
    .click();
  await button(page, 'Save').click();
  await button(page, 'Save anyway').click();
  await expect
    .poll(() => projectsOf(world), { timeout: 30_000 })
    .toMatchObject([{ isPublic: true, images: project.images.toReversed() }]);
});
