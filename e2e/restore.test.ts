import { DAY_MS, toIso } from '@makerspace/domain/time';
import { expect, onTestFinished, test } from 'vitest';

import { backUp } from '../apps/server/test/support/disaster';
import { seedHub } from '../apps/server/test/support/hub';
import { startServer } from '../apps/server/test/support/server';
import { button, screenshot, shown } from './support/actions';
import { openPhone } from './support/phone';
import { expectBadge, tapMark } from './support/register';

test('an open app mends a restore, and its marks for a lost session are moved', async () => {
  const server = await startServer({ onDisk: true });
  onTestFinished(() => server.stop());
  server.clock.stop(toIso(Date.now()));
  const hub = await seedHub(server);
  const { coordinator, students } = hub;
  const loseDisk = await backUp(server);
  const lost = await hub.addSession(server.clock.now() - DAY_MS);
  await coordinator.ok('DELETE', `/students/${students[2].id}`);
  const page = await openPhone(server, { as: coordinator, path: `/session/${lost.id}` });
  await tapMark(page, students[0], 'Late');
  await button(page, 'Save').click();
  await expectBadge(page, 'All synced');
  // The register itself goes with its session.
  await page.goto('/today');
  await expectBadge(page, 'All synced');

  await loseDisk();
  const again = await hub.addSession(lost.startsAt);
  await expectBadge(page, 'Needs attention');
  await page.getByTestId('queue-badge').filter({ visible: true }).click();
  await shown(page, 'restored from an older backup').waitFor();
  await screenshot(page, 'restore-attention', { whole: true });
  await button(page, 'Move to another session').click();
  await expect.poll(() => page.getByTestId('move-choice').count(), { timeout: 30_000 }).toBe(2);
  await page.getByTestId('move-choice').first().click();
  await button(page, 'Move').click();
  await shown(page, 'All synced').waitFor();
  const { session } = await coordinator.ok('GET', `/sessions/${again.id}/register`);
  expect(session.entries[students[0].id].value).toBe('late');

  await page.goto('/inbox');
  await shown(page, 'Children erased again: 1').waitFor();
});
