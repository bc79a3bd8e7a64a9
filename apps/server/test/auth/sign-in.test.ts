import { DAY_MS, MINUTE_MS } from '@makerspace/domain/time';
import { expect, test, vi } from 'vitest';

import { purgeSpentCredentials } from '../../src/features/auth/purge';
import { CODE_MESSAGES } from '../../src/features/auth/sms';
import { createClient } from '../support/client';
import { newPhone, seedHub } from '../support/hub';
import { textingServerForFile } from '../support/use-server';

const { server, gateway } = await textingServerForFile();
const messages = gateway.texts;
const world = await seedHub(server);

const knownPhone = async () => (await world.addStudent()).guardianPhones[0];
const requestCode = (phone: string, fields = {}) =>
  server.anonymous.post('/auth/request-code', { phone, ...fields });
const verify = (phone: string, code: string) =>
  server.anonymous.post('/auth/verify', { phone, code, deviceId: 'a phone' });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

async function codeBySms(phone: string, fields = {}) {
  messages.length = 0;
  expect((await requestCode(phone, fields)).status).toBe(204);
  await vi.waitFor(() => expect(messages).toHaveLength(1), 10_000);
  return /\d{6}/.exec(messages[0].text)[0];
}

test('a code from the gateway signs in once', async () => {
  const phone = await knownPhone();
  const code = await codeBySms(phone);
  expect(messages[0].to).toBe(phone);

  const { status, body } = await verify(phone, code);
  expect(status).toBe(200);
  expect(body.user).toMatchObject({ phone, roles: ['parent'], activeDeviceId: 'a phone' });
  expect((await createClient(server.url, body.token).get('/me')).body).toEqual(body.user);
  expect((await verify(phone, code)).status).toBe(401);
});

test('every usual spelling of a number is one account, and a pasted code may hold a space', async () => {
  await world.addStudent({ guardianPhones: ['074 123 4567'] });
  const ids = new Set();
  for (const typed of [
    '074 123 4567',
    '94741234567',
    '+94 74-123 4567',
    '\u202a0741234567\u202c',
  ]) {
    const code = await server.codeFor('+94741234567');
    ids.add((await verify(typed, `${code.slice(0, 3)} ${code.slice(3)}`)).body.user.id);
  }
  expect(ids.size).toBe(1);
});

test('a landline is refused, and the field is named', async () => {
  const { status, body } = await requestCode('011 200 0107');
  expect([status, body.code, body.fields]).toEqual([400, 'invalid_input', ['phone']]);
});

test('the message is in the chosen language, and each fits one SMS', async () => {
  const code = await codeBySms(await knownPhone(), { language: 'si' });
  expect(messages[0].text).toBe(CODE_MESSAGES.si(code));
  for (const write of Object.values(CODE_MESSAGES))
    expect(write(code).length).toBeLessThanOrEqual(70);
});

test('each code lasts its own 10 minutes, whatever was sent since, until one is used', async () => {
  const phone = await knownPhone();
  const expired = await codeBySms(phone);
  server.clock.advance(6 * MINUTE_MS);
  const slow = await codeBySms(phone);
  server.clock.advance(4 * MINUTE_MS);
  const latest = await codeBySms(phone);
  expect((await verify(phone, expired)).status).toBe(401);
  expect((await verify(phone, slow)).status).toBe(200);
  expect((await verify(phone, latest)).status).toBe(401);
});

test('a first sign-in takes the language on the screen, and a later one keeps its own', async () => {
  const phone = await knownPhone();
  for (const shownLanguage of ['ta', 'si']) {
    const code = await codeBySms(phone, { shownLanguage });
    expect(messages[0].text).toBe(CODE_MESSAGES.ta(code));
    const attempt = { phone, code, shownLanguage, deviceId: 'a phone' };
    expect((await server.anonymous.ok('POST', '/auth/verify', attempt)).user.language).toBe('ta');
    server.clock.advance(MINUTE_MS);
  }
});

test("the operator's code is outside the throttle, and survives a request from the app", async () => {
  const phone = await knownPhone();
  const code = await server.codeFor(phone);
  await codeBySms(phone);
  expect((await verify(phone, code)).status).toBe(200);
});

test.each([
  ['a known', knownPhone, 3],
  ['an unknown', async () => newPhone(), 0],
])('%s number is throttled, then locked by the fifth wrong code', async (_, getPhone, smsCount) => {
  const phone = await getPhone();
  const sent = () => messages.filter((message) => message.to === phone);
  const wrong = async () => (await verify(phone, otherThan(sent().at(-1)?.text.slice(0, 6)))).body;

  expect((await requestCode(phone)).status).toBe(204);
  const tooSoon = await requestCode(phone);
  expect([tooSoon.status, tooSoon.body.code]).toEqual([429, 'too_soon']);
  expect(tooSoon.body.retryAfterSeconds).toBeGreaterThan(40);
  expect([(await wrong()).attemptsLeft, (await wrong()).attemptsLeft]).toEqual([4, 3]);

  server.clock.advance(MINUTE_MS);
  expect((await requestCode(phone)).status).toBe(204);
  expect([(await wrong()).attemptsLeft, (await wrong()).attemptsLeft]).toEqual([2, 1]);
  expect(await wrong()).toMatchObject({ code: 'locked', retryAfterSeconds: 900 });

  server.clock.advance(14 * MINUTE_MS);
  expect((await requestCode(phone)).body.code).toBe('locked');
  server.clock.advance(MINUTE_MS);
  expect((await requestCode(phone)).status).toBe(204);
  expect((await wrong()).attemptsLeft).toBe(4);
  await vi.waitFor(() => expect(sent()).toHaveLength(smsCount), 10_000);
});

test('wrong codes sent at once get five tries in all, and the lock ends no session', async () => {
  const phone = await knownPhone();
  const account = await server.signIn(phone);
  const code = await server.codeFor(phone);
  const replies = await Promise.all(
    Array.from({ length: 20 }, () => verify(phone, otherThan(code))),
  );
  expect(replies.filter((reply) => reply.status === 401)).toHaveLength(4);
  expect((await verify(phone, code)).status).toBe(429);
  expect((await account.get('/me')).status).toBe(200);
});

test('neither the database nor the log holds a code or a token, and the log no number', async () => {
  const phone = await knownPhone();
  const code = await codeBySms(phone);
  const { db } = server.ctx;
  expect(JSON.stringify(await db.selectFrom('signInCodes').select('hash').execute())).not.toContain(
    code,
  );
  const { token } = (await verify(phone, code)).body;
  await createClient(server.url, token).get(`/no-such-route?phone=${phone}`);
  expect(JSON.stringify(await db.selectFrom('tokens').selectAll().execute())).not.toContain(token);
  for (const secret of [`"${code}`, token, phone.slice(3)]) {
    expect(server.logLines.join('')).not.toContain(secret);
  }
});

test('a token lasts 90 days from its last use, and spent credentials are purged', async () => {
  const account = await server.signIn(await knownPhone());
  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [91, 401],
  ]) {
    server.clock.advance(days * DAY_MS);
    expect((await account.get('/me')).status).toBe(status);
  }
  await purgeSpentCredentials(server.ctx);
  for (const table of ['tokens', 'signInCodes', 'signInLimits', 'codeCounts'] as const) {
    expect(await server.ctx.db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});
