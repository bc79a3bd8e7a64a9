import { DAY_MS, toIso } from '@makerspace/domain/time';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { markItem, noteItem, seedHub, sendItems } from '../apps/server/test/support/hub';
import { startServer, type TestServer } from '../apps/server/test/support/server';
import { button, shown } from './support/actions';
import { openPhone } from './support/phone';
import {
  expectBadge,
  expectMark,
  expectStored,
  queueBadge,
  tapMark,
  tile,
} from './support/register';
import { doubleTap } from './support/taps';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

test.each([10, 45])(
  'a register %i days old is corrected by asking, and each result shows',
  async (age) => {
    const hub = await seedHub(server);
    const [first, second, third] = hub.students;
    const session = await hub.addSession(Date.now() - age * DAY_MS);
    const path = `/session/${session.id}`;
    const page = await openPhone(server, { as: hub.trainer, path });
    const news = ({ publicCode }) =>
      page.getByTestId('roster-news').filter({ hasText: publicCode });
    const expectNews = (student, text: RegExp) => news(student).filter({ hasText: text }).waitFor();
    async function waiting() {
      const { items } = await hub.trainer.ok('GET', `/sessions/${session.id}/attendance/history`);
      return items.filter(({ status, decision }) => status === 'held' && !decision);
    }

    await doubleTap(button(page, 'Ask for a correction'));
    await tapMark(page, first, 'Absent');
    await button(page, 'Back').click();
    await queueBadge(page).click();
    await page.getByTestId('sync-draft').getByRole('button', { name: 'Open register' }).click();
    await page.waitForURL(path);
    await page.reload();
    await expectNews(first, /Draft, not sent/);
    await expectMark(page, second, 'Not marked');
    expect(await waiting()).toEqual([]);

    await tapMark(page, second, 'Late');
    await tapMark(page, third, 'Late');
    await button(page, 'Send correction').click();
    await expectNews(first, /Sent for approval.*Absent/);
    await button(page, 'Ask for a correction').click();
    await tapMark(page, first, 'Excused');
    await button(page, 'Send correction').click();
    await expectNews(first, /Sent for approval.*Excused/);
    await news(third).getByRole('button', { name: 'Withdraw' }).click();
    const asked = async () => (await waiting()).map(({ mark }) => mark).sort();
    await expect.poll(asked, { timeout: 30_000 }).toEqual(['excused', 'late']);
    await expectStored(hub, {}, session);

    for (const { id, mark } of await waiting()) {
      const body = { itemIds: [id], decision: mark === 'late' ? 'declined' : 'accepted' };
      await hub.coordinator.ok('POST', `/hubs/${hub.hub.id}/held-marks/decision`, body);
    }
    await expectMark(page, first, 'Excused, Accepted');
    await expectMark(page, second, 'Not marked, Declined');
    await tile(page, second).click();
    const entry = await page.getByTestId('history-entry').innerText();
    expect(entry).toMatch(/Late[^]*Declined[^]*By you[^]*Made[^]*Received[^]*7 days/);
  },
);

test('a coordinator types in a locked register directly', async () => {
  const hub = await seedHub(server);
  const session = await hub.addSession(Date.now() - 45 * DAY_MS);
  const page = await openPhone(server, { as: hub.coordinator, path: `/session/${session.id}` });
  await tapMark(page, hub.student, 'Present');
  await button(page, 'Rest absent').click();
  await button(page, 'Save').click();
  const marks = hub.students.map(({ id }, index) => [id, index ? 'absent' : 'present']);
  await expectStored(hub, Object.fromEntries(marks), session);
});

test('whoever synced first learns of a later change, and can read and restore her text', async () => {
  const hub = await seedHub(server);
  const { session, student } = hub;
  const page = await openPhone(server, { as: hub.trainer, path: `/session/${session.id}` });
  const openHistory = () => tile(page, student).click({ button: 'right' });
  await tapMark(page, student, 'Present');
  await page.getByLabel('Homework').fill('Sketch the circuit');
  await button(page, 'Save').click();
  await expectBadge(page, 'All synced');
  await openHistory();
  await shown(page, 'Current').waitFor();
  await button(page, 'Close').click();

  const later = { clientMarkedAt: toIso(Date.now() + 1000) };
  await sendItems(hub.coordinator, [
    markItem(session, student, 'absent', later),
    noteItem(session, 'homework', 'Bring a torch', later),
  ]);
  await expectBadge(page, '2 to review');
  await expectMark(page, student, 'Absent, Changed by someone else');
  await shown(page, 'You wrote: Sketch the circuit').waitFor();

  await page.context().setOffline(true);
  await openHistory();
  await shown(page, 'It may have changed since').waitFor();
  expect(await page.getByTestId('history-entry').innerText()).toMatch(/Present\s+Replaced/);
  await button(page, 'Close').click();
  await button(page, 'Restore my text').click();
  await page.context().setOffline(false);
  await expectStored(hub, { [student.id]: 'absent', homework: 'Sketch the circuit' });

  await page.getByTestId('history-homework').click();
  const theirs = page.getByTestId('history-entry').filter({ hasText: 'Bring a torch' });
  await theirs.getByRole('button', { name: 'Restore this text' }).click();
  await expectStored(hub, { [student.id]: 'absent', homework: 'Bring a torch' });
});
