import { readFile } from 'node:fs/promises';

import { expect, onTestFinished, test } from 'vitest';

import { ROBOT } from '../apps/server/src/demo/project-pictures';
import { CANARY, photoReport } from '../apps/server/test/projects/files';
import { openDroppingLink } from '../apps/server/test/support/dropping-link';
import { seedHub } from '../apps/server/test/support/hub';
import { serverForFile } from '../apps/server/test/support/use-server';
import { button, chooseFiles, screenshot, shown } from './support/actions';
import { expectSoundScreen } from './support/checks';
import { readyForOffline } from './support/device';
import { newProfile, openPhone } from './support/phone';
import { pdfFile, photoFile, picturesLoaded, projectsOf, SMALL_PHONE } from './support/projects';

const server = await serverForFile();

async function fileAfter(page, act) {
  const [file] = await Promise.all([page.waitForEvent('download', { timeout: 60_000 }), act()]);
  return readFile(await file.path());
}

test('a group project made with no signal reaches each family over a link that keeps dropping', async () => {
  const world = await seedHub(server, { studentCount: 3 });
  const team = world.students.slice(0, 2);
  const link = await openDroppingLink(server.url, { roundTripMs: 20 });
  onTestFinished(link.close);
  const profileDir = newProfile();
  let page = await openPhone(link, {
    ...SMALL_PHONE,
    as: world.trainer,
    profileDir,
    path: `/session/${world.session.id}`,
  });
  async function restart(path) {
    await page.context().close();
    page = await openPhone(link, { ...SMALL_PHONE, profileDir, offline: true, path });
  }
  await button(page, 'Add a project').waitFor();
  await readyForOffline(page);
  await page.context().setOffline(true);
  // The browser's own switch does not stop a service worker that it starts at launch.
  link.cutEveryBytes = 0;

  await button(page, 'Add a project').click();
  for (const { publicCode } of team) await page.getByRole('checkbox', { name: publicCode }).click();
  await screenshot(page, 'project-makers');
  await button(page, 'Done').click();
  await page.getByLabel('Title').fill('Line follower');
  await shown(page, 'No faces, no names').waitFor();
  await chooseFiles(page, 'Camera', await photoFile(ROBOT));
  await chooseFiles(page, 'Choose a PDF', pdfFile(await photoReport()));
  await shown(page, 'Photos (1 of 10)').waitFor();
  await shown(page, `${CANARY}.pdf`).waitFor();

  await restart('/sync');
  await page.getByTestId('pending-project').getByText('Line follower').click();
  await picturesLoaded(page);
  await expectSoundScreen(page);
  await button(page, 'Save').click();
  await shown(page, '1 upload waiting').waitFor();

  await restart('/sync');
  await shown(page, /Project with 2 new files/).waitFor();
  await screenshot(page, 'project-sync');
  Object.assign(link, { cutEveryBytes: 400_000, kbitPerSecond: 4000 });
  await page.context().setOffline(false);
  await page.getByRole('progressbar', { name: /^(Sending|Paused)/ }).waitFor();
  await shown(page, 'All synced').waitFor({ timeout: 120_000 });
  expect(link.cuts).toBeGreaterThan(2);
  const [project, ...others] = await projectsOf(world);
  expect([project, others]).toMatchObject([
    { sessionId: world.session.id, images: [{}], isPublic: false },
    [],
  ]);

  const pdfPath = `/projects/${project.id}/pdf`;
  for (const child of team) {
    const parent = await server.signIn(child.guardianPhones[0]);
    Object.assign(link, { cutEveryBytes: Infinity, kbitPerSecond: Infinity });
    page = await openPhone(link, { ...SMALL_PHONE, as: parent, path: null });
    // Without a viewer, Open hands its file over as a download, which can be read here.
    await page.addInitScript(() =>
      Object.defineProperty(navigator, 'pdfViewerEnabled', { value: false }),
    );
    await page.goto('/work');
    await page.getByRole('radio', { name: 'Projects' }).click();
    await page.getByTestId('project').getByText('Group of 2').click();
    await shown(page, 'Made together by').waitFor();
    await button(page, /Show full screen/)
      .locator('img')
      .waitFor();
    expect(await page.content()).not.toContain(team.find((other) => other !== child).publicCode);

    Object.assign(link, { cutEveryBytes: 30_000, kbitPerSecond: 400 });
    const opened = await fileAfter(page, () => button(page, 'Open').click());
    expect(opened.equals((await parent.get(`${pdfPath}?copy=light`)).bytes)).toBe(true);
    expect(opened.length).toBeLessThan(project.pdf.bytes / 5);
  }

  Object.assign(link, { cutEveryBytes: 300_000, kbitPerSecond: 4000 });
  const whole = await fileAfter(page, async () => {
    await button(page, /^Download 1\.\d.MB$/).click();
    await button(page, 'Back').click();
  });
  expect(whole.equals((await world.trainer.get(pdfPath)).bytes)).toBe(true);

  await page.context().setOffline(true);
  await page.getByTestId('project').click();
  await button(page, /Show full screen/).click();
  const photo = page.getByRole('dialog').getByTestId('project-picture').locator('img');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBe(840);
});
