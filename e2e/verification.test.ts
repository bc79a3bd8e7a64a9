import { PDFDocument } from '@cantoo/pdf-lib';
import { groupVerifyCode } from '@makerspace/domain/certificates/verify-code';
import { LANGUAGES } from '@makerspace/domain/people';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { VERIFY_WORDS } from '../apps/server/src/features/certificates/page/words';
import { issuedCertificate, readPdf, SAMPLE_JOB } from '../apps/server/test/certificates/support';
import { seedHub, type TestHub } from '../apps/server/test/support/hub';
import { startServer, type TestServer } from '../apps/server/test/support/server';
import { button, shown } from './support/actions';
import { axeViolations, clippedText } from './support/checks';
import { openPhone } from './support/phone';

let server: TestServer;
let world: TestHub;
let valid;
let revoked;
beforeAll(async () => {
  server = await startServer({
    env: { PUBLIC_URL: 'https://hub.example', OPERATOR_NAME: 'Lanka Makers Trust' },
  });
  world = await seedHub(server);
  valid = await issuedCertificate(server, world, {
    title: 'Robotics and Electronics',
    summary: SAMPLE_JOB.summary,
  });
  await world.coordinator.ok('PATCH', `/hubs/${world.hub.id}`, { contact: '081 222 3344' });
  revoked = await issuedCertificate(server, world, { title: 'ත්‍රිමාණ මුද්‍රණය' });
  await world.coordinator.ok('POST', `/certificates/${revoked.id}/revoke`, { reason: 'Mistake' });
});
afterAll(() => server.stop());

const pdfOf = async ({ id }) => (await world.parent.get(`/certificates/${id}/pdf`)).bytes;

test.each(LANGUAGES)(
  'each page passes axe at 320 px in %s, and looks unlike the others',
  async (language) => {
    const page = await openPhone(server, { path: null, width: 320 });
    const origins = new Set();
    const complaints = [];
    page.on('request', (request) => origins.add(new URL(request.url()).origin));
    page.on(
      'console',
      (message) => /Content.Security/i.test(message.text()) && complaints.push(message.text()),
    );
    const looks = new Set();

    for (const [name, path] of Object.entries({
      valid: `/verify/${valid.verifyCode}`,
      revoked: `/verify/${revoked.verifyCode}`,
      unknown: '/verify/7K2M9QXD4TB0HW3E',
      formTitle: '/verify',
    })) {
      await page.goto(`${path}?lang=${language}`);
      await page.evaluate(() => document.fonts.ready.then(() => undefined));
      expect(await page.locator('h1').textContent()).toBe(VERIFY_WORDS[language][name]);
      expect(complaints).toEqual([]);
      expect([...(await clippedText(page)), ...(await axeViolations(page))]).toEqual([]);
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
      const firstPart = page.locator('main > *').first();
      looks.add(await firstPart.evaluate((part) => getComputedStyle(part).backgroundColor));
      if (process.env.SCREENSHOTS) {
        await page.screenshot({
          path: `${process.env.SCREENSHOTS}/verify-${name}-${language}.png`,
          fullPage: true,
        });
      }
      // What axe and the screenshot inject is refused too.
      complaints.length = 0;
    }
    expect(looks.size).toBe(4);
    expect([...origins]).toEqual([server.url]);
  },
);

test('with no JavaScript a visitor types a code, and keeps it through each switch of language', async () => {
  const page = await openPhone(server, {
    path: '/Verify',
    locale: 'si-LK',
    javaScriptEnabled: false,
  });
  const heading = (name: string) => page.getByRole('heading', { name }).waitFor();
  const { en, si, ta } = VERIFY_WORDS;
  const typed = `Code: ${groupVerifyCode(valid.verifyCode).toLowerCase()}`;
  await page.getByLabel(si.code).fill(typed.slice(0, -1));
  await button(page, 'தமிழ்').click();
  await heading(ta.formTitle);
  await page.getByLabel(ta.code).press('Enter');
  await heading(ta.unknown);
  await button(page, 'සිංහල').click();
  await heading(si.unknown);
  expect(await page.getByLabel(si.code).inputValue()).toBe(typed.slice(0, -1));

  await page.getByLabel(si.code).fill(typed);
  await button(page, si.submit).click();
  await heading(si.valid);
  await button(page, 'தமிழ்').click();
  await page.getByLabel(ta.holderCode).fill('1234');
  expect(page.url()).toBe(`${server.url}/verify/${valid.verifyCode}?lang=ta`);
  await button(page, 'English').click();
  expect(await page.getByLabel(en.holderCode).inputValue()).toBe('1234');

  expect(await page.getByLabel('Choose the PDF').isVisible()).toBe(false);
  expect(await shown(page, valid.pdfSha256).count()).toBe(0);
  await shown(page, en.fingerprint).click();
  expect(await shown(page, valid.pdfSha256).isVisible()).toBe(true);
});

test('the file check tells the issued PDF from an edited copy, and uploads neither', async () => {
  const original = await pdfOf(valid);
  const copy = await PDFDocument.load(original);
  copy.getPage(0).drawText('Advanced Aerospace', { x: 300, y: 220 });
  const page = await openPhone(server, { path: `/verify/${valid.verifyCode}` });
  const sent = [];
  page.on(
    'request',
    (request) => request.url().includes('/page-assets/') || sent.push(request.url()),
  );
  async function verdictOn(content: Uint8Array, expected: string) {
    const file = {
      name: 'certificate.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from(content),
    };
    await page.getByLabel('Choose the PDF').setInputFiles(file);
    await expect.poll(() => page.getByRole('status').innerText()).toBe(expected);
  }

  await verdictOn(original, VERIFY_WORDS.en.fileSame);
  await verdictOn(await copy.save(), VERIFY_WORDS.en.fileDiffers);
  expect(await page.getByRole('heading', { name: 'Robotics and Electronics' }).count()).toBe(1);
  expect(await axeViolations(page)).toEqual([]);
  expect(sent).toEqual([]);

  await page.goto(`/verify/${revoked.verifyCode}`);
  await verdictOn(await pdfOf(revoked), VERIFY_WORDS.en.fileSameRevoked);
});

test.each(LANGUAGES)('the %s page prints on one sheet, with its address', async (language) => {
  const page = await openPhone(server, { path: `/verify/${valid.verifyCode}?lang=${language}` });
  const path = process.env.SCREENSHOTS && `${process.env.SCREENSHOTS}/printed-${language}.pdf`;
  const { pages, text } = await readPdf(await page.pdf({ format: 'A4', path }));
  expect(pages).toBe(1);
  expect(text.replace(/\s/g, '')).toContain(valid.verifyUrl);
  expect(text).not.toContain('English');
});
