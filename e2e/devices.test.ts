import { afterAll, beforeAll, expect, test } from 'vitest';

import { seedHub, type TestHub } from '../apps/server/test/support/hub';
import { startServer, type TestServer } from '../apps/server/test/support/server';
import { button, shown, signIn, signOut } from './support/actions';
import { openPhone } from './support/phone';
import { expectBadge, expectMark, tapMark } from './support/register';

const BATCH = '**/api/attendance/batch';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

async function history(hub: TestHub) {
  return (await hub.coordinator.ok('GET', `/sessions/${hub.session.id}/attendance/history`)).items;
}

test('acceptance check 9: signing in on phone B returns phone A to sign-in with a banner', async () => {
  const hub = await seedHub(server);
  const browser = await openPhone(server, { as: hub.trainer });
  const phoneA = await openPhone(server, {
    as: await server.signIn(hub.trainer.phone, { platform: 'phone' }),
    path: `/session/${hub.session.id}`,
  });
  await phoneA.route(BATCH, (route) => route.abort());
  await tapMark(phoneA, hub.student, 'Late');

  await server.signIn(hub.trainer.phone, { platform: 'phone' });
  await shown(phoneA, 'signed in on another phone').waitFor();
  await shown(phoneA, '1 entry has not been sent yet').waitFor();
  await phoneA.getByLabel('Mobile number').waitFor();

  await phoneA.unroute(BATCH);
  await shown(phoneA, 'has not been sent yet').waitFor({ state: 'detached' });
  expect(await history(hub)).toMatchObject([{ mark: 'late', status: 'applied' }]);
  await shown(browser, '1 of 3 marked').waitFor();
});

test('the badge clears when the server returns, though the network never seemed to change', async () => {
  const hub = await seedHub(server);
  const page = await openPhone(server, { as: hub.trainer, path: null });
  await page.routeWebSocket(/socket/, (socket) => socket.close());
  await page.goto(`/session/${hub.session.id}`);
  await page.route(BATCH, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<p>Log in' }),
  );
  await button(page, 'Mark all present').click();
  await Promise.all([page.waitForResponse(BATCH), button(page, 'Save').click()]);
  await expectBadge(page, '3 marks');
  await page.unroute(BATCH);
  await expectBadge(page, 'All synced');
  expect(await history(hub)).toHaveLength(3);
});

test('two tabs share one queue, and one sign-out', async () => {
  const hub = await seedHub(server);
  const path = `/session/${hub.session.id}`;
  const first = await openPhone(server, { as: hub.trainer, path });
  const second = await first.context().newPage();
  await second.goto(path);
  await expectBadge(second, 'All synced');
  await first.context().route(BATCH, (route) => route.abort());

  await Promise.all([
    tapMark(first, hub.students[0], 'Late'),
    tapMark(second, hub.students[1], 'Absent'),
  ]);
  await expectMark(first, hub.students[1], 'Absent');
  await button(first, 'Save').click();
  await expectBadge(second, '2 marks');

  await first.context().unroute(BATCH);
  for (const page of [first, second]) await expectBadge(page, 'All synced');
  await expectMark(second, hub.students[0], 'Late');
  expect(await history(hub)).toHaveLength(2);

  await button(first, 'Back').click();
  await signOut(first);
  await second.getByLabel('Mobile number').waitFor();
});

test("nothing of one parent's children shows to the next, even briefly", async () => {
  const hub = await seedHub(server);
  const [child, other] = hub.students;
  const page = await openPhone(server, { as: hub.parent });
  await shown(page, child.publicCode).waitFor();
  await signOut(page);
  await page.evaluate((code) => {
    new MutationObserver(() => {
      if (document.body.innerHTML.includes(code)) document.documentElement.dataset.leak = code;
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
  }, child.publicCode);
  await signIn(page, server, other.guardianPhones[0]);
  await shown(page, other.publicCode).waitFor();
  expect(await page.locator('html').getAttribute('data-leak')).toBeNull();
});
