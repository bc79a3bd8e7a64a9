// Chromium, made to behave as Safari is known to.
import { expect, test } from 'vitest';

import { issuedCertificate, PUBLIC_URL } from '../apps/server/test/certificates/support';
import { seedHub } from '../apps/server/test/support/hub';
import { serverForFile } from '../apps/server/test/support/use-server';
import { button, shown } from './support/actions';
import { expectSoundScreen } from './support/checks';
import { openPhone } from './support/phone';
import { expectBadge, expectStored, queueBadge, tapMark } from './support/register';

const server = await serverForFile({ env: { PUBLIC_URL } });

async function openWith(script: string, as, path = '/') {
  const page = await openPhone(server, { as, path: null });
  await page.addInitScript(script);
  await page.goto(path);
  return page;
}

test('a database connection that is closed unannounced costs no tap', async () => {
  const hub = await seedHub(server);
  const page = await openWith(
    `const { transaction } = IDBDatabase.prototype;
    window.connections = new Set();
    IDBDatabase.prototype.transaction = function (...values) {
      connections.add(this);
      return transaction.apply(this, values);
    };`,
    hub.trainer,
    `/session/${hub.session.id}`,
  );
  const closeAll = () => page.evaluate('connections.forEach((each) => each.close())');
  for (const student of hub.students) {
    await tapMark(page, student, 'Late');
    await closeAll();
  }
  await button(page, 'Save').click();
  await expectStored(hub, Object.fromEntries(hub.students.map(({ id }) => [id, 'late'])));
  await expectBadge(page, 'All synced');
});

test('a browser that will not keep the queue leads staff to send it, and then to install', async () => {
  const hub = await seedHub(server);
  const page = await openWith(
    `navigator.storage.persist = async () => 'kept' in sessionStorage`,
    hub.trainer,
  );
  const warning = shown(page, 'This browser may delete unsent work');
  await page.getByTestId('session-row').click();
  await page.context().setOffline(true);
  await tapMark(page, hub.student, 'Late');
  await button(page, 'Back').click();
  await shown(page, /within 7 days\. Once everything is sent, add the app/).waitFor();
  await expectSoundScreen(page);

  await page.context().setOffline(false);
  await expectBadge(page, 'All synced');
  expect(await warning.count()).toBe(0);
  await queueBadge(page).click();
  await shown(page, 'Add to Home Screen').waitFor();

  await page.evaluate('sessionStorage.kept = true');
  await page.reload();
  await shown(page, 'Last sync').waitFor();
  expect(await warning.count()).toBe(0);
});

test('on a home screen Open shares the file, or downloads it if the sheet is refused', async () => {
  const hub = await seedHub(server);
  const { id } = await issuedCertificate(server, hub);
  const page = await openWith(
    `Object.defineProperty(navigator, 'pdfViewerEnabled', { value: true });
    Object.assign(navigator, { standalone: true, canShare: () => true });
    navigator.share = async ({ files: [file] }) => {
      if (window.shared) throw new DOMException('The tap was too long ago', 'NotAllowedError');
      window.shared = [file.type, await file.slice(0, 5).text()];
    };`,
    hub.parent,
    `/certificate/${id}`,
  );
  await button(page, 'Open').click();
  const shared = await page.waitForFunction(() => window.shared);
  expect(await shared.jsonValue()).toEqual(['application/pdf', '%PDF-']);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Open').click(),
  ]);
  expect(download.suggestedFilename()).toContain(hub.student.publicCode);
  expect(page.context().pages()).toEqual([page]);
});
