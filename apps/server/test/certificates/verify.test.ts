import { hash } from 'node:crypto';

import { groupVerifyCode } from '@makerspace/domain/certificates/verify-code';
import { formatDay, formatDayRange } from '@makerspace/domain/format-date';
import { LANGUAGES } from '@makerspace/domain/people';
import { dayOf } from '@makerspace/domain/time';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { VERIFY_WORDS } from '../../src/features/certificates/page/words';
import { PRINTED_WORDS } from '../../src/features/certificates/printed-words';
import { PUBLIC_REQUESTS_A_MINUTE } from '../../src/platform/pages/public';
import { seedHub, type TestHub } from '../support/hub';
import { startServer, type TestServer } from '../support/server';
import { issuedCertificate, PUBLIC_URL, scanQrCode, visitPage } from './support';

let server: TestServer;
let world: TestHub;
let certificate;
beforeAll(async () => {
  server = await startServer({
    env: {
      PUBLIC_URL,
      TRUST_PROXY: '127.0.0.1',
      OPERATOR_NAME: 'Lanka Makers Trust',
      OPERATOR_CONTACT: 'office@hub.example',
    },
  });
  world = await seedHub(server);
  certificate = await issuedCertificate(server, world, { summary: 'Built a line follower' });
});
afterAll(() => server.stop());

const visit = (address: string, headers = {}) => visitPage(server, address, headers);
const asJson = async (address: string) => {
  const { status, html } = await visit(address, { accept: 'application/json' });
  return { status, body: JSON.parse(html) };
};

test('the QR code leads a signed-out visitor to the valid page, and later to the revoked one', async () => {
  const { id } = await issuedCertificate(server, world);
  const { bytes } = await world.parent.get(`/certificates/${id}/pdf`);
  const address = await scanQrCode(bytes);
  expect(address).toMatch(/^https:\/\/hub\.example\/verify\/\w{16}$/);
  expect(await visit(address)).toMatchObject({ status: 200, heading: 'Valid certificate' });
  expect((await asJson(address)).body).toMatchObject({
    status: 'valid',
    pdfSha256: hash('sha256', bytes),
  });

  await world.coordinator.ok('POST', `/certificates/${id}/revoke`, { reason: 'A private reason' });
  const revoked = await visit(address);
  expect(revoked).toMatchObject({ status: 200, heading: 'Revoked certificate' });
  expect(revoked.html).not.toMatch(/A private reason|has completed/);
  expect(await asJson(address)).toMatchObject({ status: 200, body: { status: 'revoked' } });
});

test.each(LANGUAGES)('the %s page shows every printed field', async (language) => {
  const { html, heading } = await visit(`${certificate.verifyUrl}?lang=${language}`);
  expect(heading).toBe(VERIFY_WORDS[language].valid);
  for (const field of [
    `<html lang="${language}">`,
    world.student.publicCode,
    'Robotics',
    'Built a line follower',
    `${PRINTED_WORDS.hoursTaught[language]}</dt><dd>2<`,
    'Kandy Makerspace, Kandy',
    formatDayRange(certificate.startDate, certificate.endDate, language),
    formatDay(dayOf(certificate.issuedAt), language),
    groupVerifyCode(certificate.verifyCode),
    VERIFY_WORDS[language].proves,
    VERIFY_WORDS[language].provesNot,
  ]) {
    expect(html).toContain(field);
  }
});

test('a visitor is told nothing but what is printed, and who issued it', async () => {
  const { body } = await asJson(certificate.verifyUrl);
  expect(Object.keys(body).sort().join(' ')).toBe(
    'avatarKey courseTitle district endDate hoursTaught hubName isReplaced isSpecimen issuedAt issuer pdfSha256 publicCode revokedAt startDate status summary verifyCode',
  );
  expect((await visit(certificate.verifyUrl)).html).not.toMatch(/[\da-f]{8}-[\da-f]{4}-/);
});

test.each([
  ['', 'en'],
  ['ta-LK,en;q=0.8', 'ta'],
  ['en;q=0.5, SI;q=0.9', 'si'],
  ['fr,si;q=0,ta;q=0.1', 'ta'],
  ['*;q=x,,', 'en'],
])('Accept-Language %j gives %s, unless the switch says otherwise', async (accepted, language) => {
  const languageOf = async (query: string) =>
    (await visit(`/verify${query}`, { 'accept-language': accepted })).headers.get(
      'content-language',
    );
  expect(await languageOf('?lang=xx')).toBe(language);
  expect(await languageOf('?lang=si')).toBe('si');
});

test('a typed code is forgiven its case, spaces and letter O', async () => {
  const typed = groupVerifyCode(certificate.verifyCode).replaceAll('-', ' ').replaceAll('0', 'O');
  const code = encodeURIComponent(typed.toLowerCase());
  expect(await visit(`/verify?code=${code}&lang=ta`)).toMatchObject({
    url: `${server.url}/verify/${certificate.verifyCode}?lang=ta`,
    heading: VERIFY_WORDS.ta.valid,
  });
  expect((await visit(`/verify/${code}`)).heading).toBe('Valid certificate');
});

test.each([
  ['/verify/7K2M9QXD4TB0HW3E', '7K2M9QXD4TB0HW3E', VERIFY_WORDS.en.unknownText],
  ['/verify?code=7K2M', '7K2M', VERIFY_WORDS.en.malformedText],
  ['/verify/%22%3E%3Cb%3E', '&quot;>&lt;b>', VERIFY_WORDS.en.malformedText],
])('%s is a 404 that keeps what was typed', async (address, kept, advice) => {
  const page = await visit(address);
  expect(page).toMatchObject({ status: 404, heading: 'No certificate found' });
  expect(page.html).toContain(`value="${kept}"`);
  expect(page.html).toContain(advice);
});

test.each([
  (code) => `/verify?code=Code: ${groupVerifyCode(code)}`,
  (code) => `/verify?code=code ${groupVerifyCode(code).replaceAll('-', ' ')} from Amma`,
  (code) => `/verify?code=Certificate: Robotics ${PUBLIC_URL}/verify/${code} please check`,
  (code) => `/verify?code=සහතිකය ${code}එක`,
  (code) => `/Verify?code=${code}`,
  (code) => `/VERIFY/${code}`,
  (code) => `/verify/${code} thank you`,
])('words around a code, or capitals in the address, still find it (%#)', async (addressOf) => {
  const { heading, html } = await visit(addressOf(certificate.verifyCode));
  expect(heading).toBe('Valid certificate');
  expect(html).toContain(groupVerifyCode(certificate.verifyCode));
});

test("the page names the organisation, and the hub's present name and contact", async () => {
  const hub = await seedHub(server);
  const { verifyUrl } = await issuedCertificate(server, hub);
  expect((await visit(verifyUrl)).html).toMatch(/Lanka Makers Trust.*office@hub\.example/);

  const change = { name: 'Peradeniya Makers', contact: '081 222 <b>3344</b>' };
  expect(await hub.coordinator.ok('PATCH', `/hubs/${hub.hub.id}`, change)).toEqual({
    ...hub.hub,
    ...change,
  });
  const { html } = await visit(verifyUrl);
  expect(html).toMatch(/Kandy Makerspace, Kandy.*Peradeniya Makers.*081 222 &lt;b>3344/);
  expect(html).not.toContain('office@hub.example');
});

test.each(['/', '.', ').'])(
  'an address that ends in %j still finds its certificate',
  async (end) => {
    expect((await visit(certificate.verifyUrl + end)).heading).toBe('Valid certificate');
  },
);

test.each(['a/b', 'A'.repeat(150)])('a mangled address gets the form again', async (rest) => {
  expect(await visit(`/verify/${rest}`)).toMatchObject({
    status: 404,
    heading: 'No certificate found',
  });
});

test.each([
  ['Application/JSON; charset=utf-8', 'application/json'],
  ['application/json, text/plain, */*', 'application/json'],
  ['text/html;q=0.5, application/json', 'application/json'],
  ['text/html, application/json;q=0.1', 'text/html'],
  ['application/json;q=0, */*', 'text/html'],
  ['*/*', 'text/html'],
])('Accept %j gives %s', async (accept, type) => {
  const { headers } = await visit(certificate.verifyUrl, { accept });
  expect(headers.get('content-type')).toContain(type);
});

test('an unknown code is a 404 in JSON too', async () => {
  expect(await asJson('/verify/7K2M9QXD4TB0HW3E')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

test('a title stays text, and the longest details leave the page under 20 kB', async () => {
  const title = `<img src=x>"${'ணௌ'.repeat(74)}`;
  const hub = await seedHub(server);
  const [name, district, contact, summary] = [120, 60, 160, 240].map((length) =>
    'ணௌ'.repeat(length / 2),
  );
  await hub.coordinator.ok('PATCH', `/hubs/${hub.hub.id}`, { name, district, contact });
  const { verifyUrl } = await issuedCertificate(server, hub, { title, summary });
  for (const language of LANGUAGES) {
    const { html } = await visit(`${verifyUrl}?lang=${language}`);
    expect(html).not.toContain('<img src=x>');
    expect(html).toContain('&lt;img src=x>&quot;');
    expect(Buffer.byteLength(html)).toBeLessThan(20_000);
  }
});

test('the page is never indexed, cached or referred from, and has a link preview', async () => {
  const { headers, html } = await visit(certificate.verifyUrl);
  expect(Object.fromEntries(headers)).toMatchObject({
    'x-robots-tag': 'noindex, nofollow',
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
  });
  expect(headers.has('set-cookie')).toBe(false);
  expect(html).toContain('<meta property="og:title" content="Certificate: Robotics"');
  const image = await visit(/og:image" content="(.*?)"/.exec(html)[1]);
  expect([image.status, image.headers.get('content-type')]).toEqual([200, 'image/png']);
});

test('an outage is never shown as an unknown certificate', async () => {
  vi.spyOn(server.ctx.db, 'executeQuery').mockImplementationOnce(() => {
    throw new Error('The database has gone');
  });
  expect(await visit(certificate.verifyUrl, { accept: 'text/html' })).toMatchObject({
    status: 500,
    heading: 'This page could not be shown',
  });
});

test('one busy address is asked to wait, and others are served', async () => {
  const busy = { 'x-forwarded-for': '192.0.2.1' };
  for (let count = 0; count < PUBLIC_REQUESTS_A_MINUTE; count++) await visit('/verify', busy);
  const refused = await visit(certificate.verifyUrl, busy);
  expect(refused).toMatchObject({ status: 429, heading: 'Please wait a moment' });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await visit(certificate.verifyUrl)).status).toBe(200);
});
