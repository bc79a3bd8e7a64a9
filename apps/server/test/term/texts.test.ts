import { MAX_TEXT_UNITS, sharedTextOf } from '@makerspace/domain/texts/wording';
import { DAY_MS, HOUR_MS } from '@makerspace/domain/time';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

import { sendTestMessages } from '../../src/features/auth/sms';
import { purgeOldTexts } from '../../src/features/texts/bulletins';
import { readConfig } from '../../src/platform/config';
import { startGateway } from '../support/gateway';
import { serverForFile } from '../support/use-server';
import { at, newsOf, seedTerm, type Term } from './support';

const gateway = await startGateway();
afterAll(() => gateway.stop());
const server = await serverForFile({
  env: { SMS_URL: gateway.url, SMS_OK: '^1$', SMS_DAILY_CAP: '3' },
});
let term: Term;
beforeEach(async () => {
  term = await seedTerm(server);
  gateway.answerWith('1\n');
  gateway.texts.length = 0;
});

const report = ({ bulletinId }) => term.coordinator.ok('GET', `/bulletins/${bulletinId}`);
const failures = async () =>
  (await term.coordinator.ok('GET', `/hubs/${term.hub.id}/texts`)).failures;
const change = (fields) => term.coordinator.ok('PATCH', `/sessions/${term.tuesdays[0].id}`, fields);
async function text({ bulletinId }) {
  await term.coordinator.ok('POST', `/bulletins/${bulletinId}/texts`);
  await server.runDueJobs();
}
const retryUntilSettled = (told) =>
  vi.waitUntil(async () => {
    server.clock.advance(HOUR_MS);
    await server.runDueJobs();
    return (await report(told)).guardians.queued === 0;
  }, 30_000);

test("nothing is texted until it is chosen, and then once, in each guardian's language", async () => {
  await term.neighbour.ok('PATCH', '/me', { language: 'si' });
  const told = await change(at('01-13'));
  await server.runDueJobs();
  expect(gateway.texts).toEqual([]);
  expect(await report(told)).toMatchObject({ guardians: { untexted: 2 }, leftToday: 3 });

  await Promise.all([text(told), text(told)]);
  await retryUntilSettled(told);
  const textsTo = ({ phone }) => gateway.texts.flatMap((it) => (it.to === phone ? it.text : []));
  expect(textsTo(term.parent)).toEqual([
    'Kandy Makerspace\nNew time for a session\nPottery\nWed 13 Jan, 3:00 - 5:00 pm\nWas: Tue 12 Jan, 3:00 - 5:00 pm',
  ]);
  expect(textsTo(term.neighbour)).toEqual([expect.stringContaining('සැසියේ වේලාව වෙනස් විය')]);
  expect(await report(told)).toMatchObject({ guardians: { untexted: 0, sent: 2 }, leftToday: 1 });
});

test('a guardian who turns texts off gets none, even one that was waiting', async () => {
  gateway.answerWith('2008');
  const told = await term.close('01-12', '01-12');
  await text(told);
  await term.parent.ok('PUT', '/me/texts', { wanted: false });
  await server.runDueJobs();
  gateway.texts.length = 0;
  gateway.answerWith('1');
  await retryUntilSettled(told);
  expect(gateway.texts.map(({ to }) => to)).toEqual([term.neighbour.phone]);
  expect((await report(told)).guardians).toMatchObject({ sent: 1, optedOut: 1, untexted: 0 });
});

test('"no credit" is retried, then shown to the coordinator once, who can try again', async () => {
  gateway.answerWith('2008');
  const told = await term.close('01-12', '01-12');
  const [news] = await newsOf([term.coordinator], () =>
    text(told).then(() => retryUntilSettled(told)),
  );
  expect(news).toEqual(['Some texts were not sent | Kandy Makerspace']);
  expect(gateway.texts).toHaveLength(12);
  expect(await failures()).toContainEqual(
    expect.objectContaining({ phone: term.parent.phone, cause: 'gateway' }),
  );
  expect(server.logLines.join()).not.toContain(term.parent.phone.slice(3));

  gateway.answerWith('1');
  await text(told);
  await retryUntilSettled(told);
  expect([(await report(told)).guardians.sent, await failures()]).toEqual([2, []]);
});

test("texts past the day's cap are not sent, and can go tomorrow", async () => {
  await text(await term.close('01-12', '01-12'));
  const told = await term.close('01-19', '01-19');
  await text(told);
  await retryUntilSettled(told);
  expect(gateway.texts).toHaveLength(3);
  expect(await failures()).toMatchObject([{ cause: 'cap' }]);
  server.clock.advance(DAY_MS);
  await text(told);
  await retryUntilSettled(told);
  expect(gateway.texts).toHaveLength(4);
});

test('a cancellation that was undone is never texted', async () => {
  gateway.answerWith('2008');
  const cancelled = await change({ status: 'cancelled' });
  await text(cancelled);
  const reinstated = await change({ status: 'scheduled' });
  await server.runDueJobs();
  gateway.texts.length = 0;
  await retryUntilSettled(cancelled);
  expect(gateway.texts).toEqual([]);
  expect((await term.coordinator.post(`/bulletins/${cancelled.bulletinId}/texts`)).body.code).toBe(
    'bulletin_outdated',
  );
  expect((await report(reinstated)).isCurrent).toBe(true);
});

test('an announcement reaches the families of the last half year, and its text is cut to size', async () => {
  const fields = { hubId: term.hub.id, title: 'Open day', body: 'Come along. '.repeat(80) };
  const announce = (toFamilies?) =>
    term.coordinator.ok('POST', '/announcements', { ...fields, toFamilies });
  expect(await newsOf([term.parent], announce)).toEqual([[]]);
  const told = await announce(true);
  await text(told);
  await retryUntilSettled(told);
  expect(gateway.texts).toHaveLength(2);
  expect(gateway.texts[0].text).toMatch(/^Kandy Makerspace\nOpen day\nCome along.*\.\.\.$/);
  expect(gateway.texts[0].text.length).toBeLessThanOrEqual(MAX_TEXT_UNITS);

  server.clock.advance(300 * DAY_MS);
  term.coordinator = await server.signIn(term.coordinator.phone);
  expect((await report(await announce(true))).guardians.untexted).toBe(0);
  await purgeOldTexts(server.ctx);
  expect(await server.ctx.db.selectFrom('texts').selectAll().execute()).toEqual([]);
});

test('a notice for sharing is in three languages, and names no child', async () => {
  const { content, hubName } = await report(await term.close('01-12', '01-12'));
  const shared = sharedTextOf(content, hubName);
  expect(shared).toMatch(/^Kandy Makerspace\n\nHub closed.*நிலையம்.*මධ්‍යස්ථානය/s);
  for (const { publicCode } of term.students) expect(shared).not.toContain(publicCode);
});

test.each([
  ['{to}', '+94771234567'],
  ['{to_digits}', '94771234567'],
  ['{to_local}', '0771234567'],
])("sms-test fills %s, and gives the gateway's reply", async (form, to) => {
  const config = readConfig({ SMS_URL: gateway.url.replace('{to}', form), SMS_OK: '^1$' });
  const lines = sendTestMessages(config, '+94771234567');
  expect((await lines.next()).value).toBe('en: the gateway replied "1"');
  expect(gateway.texts).toMatchObject([{ to }]);
  gateway.answerWith('2008');
  await expect(lines.next()).rejects.toThrow('does not match SMS_OK: "2008"');
});
