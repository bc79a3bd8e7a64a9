import { randomUUID } from 'node:crypto';

import { LANGUAGES } from '@makerspace/domain/people';
import { DAY_MS } from '@makerspace/domain/time';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { markItem, noteItem, seedHub, sendItems } from '../apps/server/test/support/hub';
import { startServer, type TestServer } from '../apps/server/test/support/server';
import { button, screenshot, shown } from './support/actions';
import { expectSoundScreen } from './support/checks';
import { writeRecords } from './support/device';
import { openPhone, type PhoneOptions } from './support/phone';
import { expectBadge, queueBadge, tile } from './support/register';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

/** A trainer with one mark of each fate: lost, held, refused and waiting. */
async function troubledPhone(options: PhoneOptions = {}) {
  const hub = await seedHub(server);
  const [first, second] = hub.students;
  const old = await hub.addSession(Date.now() - 10 * DAY_MS);
  await hub.addSession(Date.now() - 2 * DAY_MS);
  const now = { clientMarkedAt: new Date().toISOString() };
  await sendItems(hub.coordinator, [
    markItem(hub.session, first, 'absent'),
    noteItem(hub.session, 'homework', 'Bring a torch', now),
  ]);
  const items = [
    markItem(hub.session, first, 'present', { fill: true }),
    noteItem(hub.session, 'homework', 'Sketch the circuit'),
    markItem(old, second, 'late', now),
    markItem({ ...hub.session, id: randomUUID() }, second, 'excused'),
  ];
  const page = await openPhone(server, { as: hub.trainer, path: null, ...options });
  await writeRecords(page, [
    ...items.map((item) => [`queue/${hub.trainer.id}/item/${item.id}`, JSON.stringify(item)]),
    [`queue/${hub.trainer.id}/item/${randomUUID()}`, '{"id":'],
  ]);
  await page.goto('/');
  return { hub, page, old };
}

test('the sync screen explains what did not apply, and discards only after a warning', async () => {
  const { page } = await troubledPhone();
  await expectBadge(page, '2 to review');
  await queueBadge(page).click();
  expect(await page.getByTestId('sync-superseded').innerText()).toMatch(/Present[^]*Now: Absent/);
  expect(await page.getByTestId('sync-held').innerText()).toContain('more than 7 days');
  const refused = page.getByTestId('sync-attention');
  expect(await refused.innerText()).toContain('no such session');

  await refused.getByRole('button', { name: 'Discard' }).click();
  await shown(page, 'It will be lost for good').waitFor();
  await button(page, 'Cancel').click();
  await shown(page, '1 mark to sync').waitFor();
  await refused.getByRole('button', { name: 'Discard' }).click();
  await button(page, 'Discard').last().click();
  await refused.waitFor({ state: 'detached' });
  await button(page, 'Got it').click();
  await page.getByTestId('sync-superseded').waitFor({ state: 'detached' });
  await page.reload();
  await shown(page, '1 stored entry cannot be read').waitFor();
  expect(await page.getByTestId(/^sync-/).count()).toBe(1);
});

test.each(LANGUAGES.flatMap((language) => [1, 2].map((scale) => [language, scale] as const)))(
  'the register, its sheets and the sync screen are sound in %s at text size %i',
  async (language, textScale) => {
    const { hub, page, old } = await troubledPhone({ language, textScale, width: 320 });
    const check = async (name: string) => {
      await screenshot(page, `${name}-${language}-${textScale}`, {
        whole: name === 'sync' || name === 'rows',
      });
      await expectSoundScreen(page);
    };
    await page.getByTestId('session-row').first().waitFor();
    await check('today');
    const checkSheet = async (testId: string) => {
      await page.getByTestId(testId).click();
      await page.getByTestId('sheet-handle').waitFor();
      await check(testId);
      await page.getByTestId('sheet-handle').getByRole('button').click();
    };
    await checkSheet('extra-class');
    await page.getByTestId('session-row').first().click();
    await tile(page, hub.students[1]).click();
    await check('register');
    for (const sheet of ['register-scan', 'register-add', 'history-homework', 'session-menu'])
      await checkSheet(sheet);
    await page.getByTestId('register-view').click();
    await check('rows');
    await page.getByTestId('register-view').click();
    await page.goto(`/session/${old.id}`);
    await page.getByTestId('register-correct').click();
    await check('correction');
    await page.goto('/sync');
    await page.getByTestId('sync-held').waitFor();
    await check('sync');
  },
);
