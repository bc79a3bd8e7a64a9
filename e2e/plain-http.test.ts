// On a hub's own network a browser withholds locks, the clipboard, service workers and much of crypto.
import { beforeEach, expect, test } from 'vitest';

import { issuedCertificate, PUBLIC_URL } from '../apps/server/test/certificates/support';
import { fixture } from '../apps/server/test/projects/files';
import { seedHub, type TestHub } from '../apps/server/test/support/hub';
import type { Account } from '../apps/server/test/support/server';
import { serverForFile } from '../apps/server/test/support/use-server';
import { button, chooseFiles, shown } from './support/actions';
import { LAN_HOST } from './support/browser';
import { openPhone } from './support/phone';
import { expectBadge, tapMark, tile } from './support/register';

const server = await serverForFile({ env: { PUBLIC_URL } });
let world: TestHub;
beforeEach(async () => void (world = await seedHub(server)));

async function open(as: Account, path: string) {
  const page = await openPhone({ url: server.url.replace('127.0.0.1', LAN_HOST) }, { as, path });
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  return page;
}

test('a register is taken offline, and syncs', async () => {
  const page = await open(world.trainer, `/session/${world.session.id}`);
  await tile(page, world.student).waitFor();
  await page.context().setOffline(true);
  await tapMark(page, world.student, 'Late');
  await button(page, 'Save').click();
  await expectBadge(page, '1 mark to sync');
  await page.context().setOffline(false);
  await expectBadge(page, 'All synced');
  const { items } = await world.parent.ok('GET', `/students/${world.student.id}/attendance`);
  expect(items).toMatchObject([{ mark: 'late' }]);
});

test('a project is added, with a photo', async () => {
  const page = await open(world.trainer, `/portfolio/${world.student.id}`);
  await button(page, 'Add a project').click();
  await page.getByLabel('Title').fill('Kite');
  const buffer = fixture('photo-with-gps.jpg');
  await chooseFiles(page, 'Add photos', { name: 'kite.jpg', mimeType: 'image/jpeg', buffer });
  await shown(page, 'Photos (1 of 10)').waitFor();
  await button(page, 'Save').click();
  await page.getByTestId('project').waitFor({ timeout: 120_000 });
  const { items } = await world.parent.ok('GET', `/students/${world.student.id}/projects`);
  expect(items).toMatchObject([{ title: 'Kite', images: [expect.anything()] }]);
});

test('a certificate is saved, and its link is copied', async () => {
  const { id } = await issuedCertificate(server, world);
  const page = await open(world.parent, `/certificate/${id}`);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save').click(),
  ]);
  expect(download.suggestedFilename()).toContain(world.student.publicCode);
  await button(page, 'Share').click();
  await shown(page, 'Link copied').waitFor();
});
