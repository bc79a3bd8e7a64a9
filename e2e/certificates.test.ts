import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { groupVerifyCode } from '@makerspace/domain/certificates/verify-code';
import { LANGUAGES } from '@makerspace/domain/people';
import { toIso } from '@makerspace/domain/time';
import type { Page } from 'playwright-core';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { certificates as en } from '../apps/mobile/src/locales/en/certificates';
import { certificates as si } from '../apps/mobile/src/locales/si/certificates';
import { certificates as ta } from '../apps/mobile/src/locales/ta/certificates';
import {
  endedCourse,
  issuedCertificate,
  PUBLIC_URL,
  SAMPLE_JOB,
} from '../apps/server/test/certificates/support';
import { markItem, seedHub, sendItems, type TestHub } from '../apps/server/test/support/hub';
import { startServer, type TestServer } from '../apps/server/test/support/server';
import { button, screenshot, shown, signOut } from './support/actions';
import { expectSoundScreen } from './support/checks';
import { holdRequests } from './support/network';
import { openPhone } from './support/phone';

let server: TestServer;
let world: TestHub;
beforeAll(async () => void (server = await startServer({ env: { PUBLIC_URL } })));
beforeEach(async () => void (world = await seedHub(server)));
afterAll(() => server.stop());

const PDF_ROUTE = '**/api/certificates/*/pdf';
const named = (student) => new RegExp(student.publicCode);

async function openCertificate(options = {}) {
  const certificate = await issuedCertificate(server, world, { title: 'රොබෝ තාක්‍ෂණය: 1/2' });
  const page = await openPhone(server, { as: world.parent, path: '/certificates', ...options });
  await shown(page, groupVerifyCode(certificate.verifyCode)).click();
  await button(page, 'Save').waitFor();
  return { certificate, page };
}

async function save(page: Page, name = 'Save') {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  const sha256 = hash('sha256', await readFile(await download.path()));
  return { name: download.suggestedFilename(), sha256 };
}

test('acceptance check 12: 80% earns a certificate, and a second attempt says that it exists', async () => {
  await endedCourse(server, world, ['PPLPA'], { title: 'Circuits' });
  const page = await openPhone(server, { as: world.coordinator, path: '/issue-certificates' });
  await shown(page, 'Circuits').click();
  const box = page.getByRole('checkbox', { name: `${world.student.publicCode} · 80%` });
  expect(await box.isChecked()).toBe(true);

  await button(page, 'Issue 1 certificate').click();
  await shown(page, '1 certificate issued.').waitFor();
  await button(page, 'Issue certificates').click();
  await shown(page, '1 certificate already exists.').waitFor();
  const { items } = await world.parent.ok('GET', '/certificates');
  expect(items).toMatchObject([{ courseTitle: 'Circuits', source: 'attendance' }]);
});

test('acceptance check 8: Save downloads the issued PDF under a good name, offline too', async () => {
  const { certificate, page } = await openCertificate();
  const saved = await save(page);
  expect(saved.sha256).toBe(certificate.pdfSha256);
  expect(saved.name).toMatch(
    new RegExp(`^Certificate ${certificate.publicCode} රොබෝ .+ 1 2\\.pdf$`),
  );
  await shown(page, 'Find it in your downloads.').waitFor();

  await page.context().setOffline(true);
  expect(await save(page)).toEqual(saved);
});

test('a certificate that was only listed opens with the server out of reach', async () => {
  const certificate = await issuedCertificate(server, world);
  const page = await openPhone(server, { as: world.parent, path: '/certificates' });
  const row = shown(page, groupVerifyCode(certificate.verifyCode));
  await row.waitFor();
  await page.route('**/api/**', (route) => route.abort());
  await row.click();
  await button(page, 'Save').click();
  await shown(page, 'The server could not be reached').waitFor();
  expect(await shown(page, 'Kandy Makerspace, Kandy').isVisible()).toBe(true);
});

test('Open shows the PDF in a tab, and signing out forgets it', async () => {
  const { page } = await openCertificate();
  const [tab] = await Promise.all([page.waitForEvent('popup'), button(page, 'Open').click()]);
  await expect.poll(() => tab.evaluate(() => document.contentType)).toBe('application/pdf');
  await tab.close();
  await shown(page, 'Opens offline').waitFor();

  const keptFiles = () =>
    page.evaluate(
      () =>
        new Promise((resolve) => {
          const opening = indexedDB.open('makerspace-downloads');
          opening.onsuccess = () => {
            const counting = opening.result.transaction('files').objectStore('files').count();
            counting.onsuccess = () => resolve(counting.result);
          };
        }),
    );
  expect(await keptFiles()).toBe(1);
  await button(page, 'Back').click();
  await signOut(page);
  await expect.poll(keptFiles).toBe(0);
});

test('a 404, a sign-in page, half a file or a cancel saves nothing, and a retry works', async () => {
  const { certificate, page } = await openCertificate();
  const { bytes } = await world.parent.get(`/certificates/${certificate.id}/pdf`);
  let downloads = 0;
  page.on('download', () => downloads++);

  const nextDownload = await holdRequests(page, PDF_ROUTE);
  await button(page, 'Save').click();
  await nextDownload();
  await page.getByRole('progressbar', { name: 'Downloading' }).waitFor();
  await button(page, 'Cancel').click();

  for (const [reply, message] of [
    [{ body: '<html>Sign in to the Wi-Fi</html>' }, 'did not arrive whole'],
    [{ status: 404, json: { code: 'not_found', message: 'Gone' } }, 'no longer exists'],
    [{ body: bytes.subarray(0, bytes.length / 2) }, 'did not arrive whole'],
  ] as const) {
    await button(page, 'Save').click();
    await (await nextDownload()).fulfill(reply);
    await shown(page, message).waitFor();
  }
  await screenshot(page, 'certificate-failed');
  expect(downloads).toBe(0);
  const retry = save(page, 'Try again');
  await (await nextDownload()).continue();
  expect((await retry).sha256).toBe(certificate.pdfSha256);
});

test('Share copies the verification link where the browser has no share sheet', async () => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const { certificate, page } = await openCertificate({ permissions });
  await button(page, 'Share').click();
  await shown(page, 'Link copied').waitFor();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(certificate.verifyUrl);
});

test('a child with 1 of 10 sessions marked is left unticked, and excused-only shows a dash', async () => {
  const { course, students } = await endedCourse(server, world, ['P.........', 'EEE.......']);
  const path = `/issue-certificates/${course.id}`;
  const page = await openPhone(server, { as: world.coordinator, path });
  const box = page.getByRole('checkbox', { name: /100%.*1 of 10 marked/ });
  expect(await box.isChecked()).toBe(false);
  expect(await button(page, 'Issue certificates').isDisabled()).toBe(true);
  await button(page, new RegExp(`${students[1].publicCode} · –`)).waitFor();

  await box.click();
  await button(page, 'Issue 1 certificate').click();
  await shown(page, '1 certificate issued.').waitFor();
});

test("a manual issue and its revocation each take a reason, and reach the parent's open app", async () => {
  const { course } = await endedCourse(server, world, ['AAAP']);
  const parent = await openPhone(server, { as: world.parent, path: '/certificates' });
  await shown(parent, 'No certificates yet').waitFor();
  const path = `/issue-certificates/${course.id}`;
  const page = await openPhone(server, { as: world.coordinator, path });

  await button(page, named(world.student)).click();
  await button(page, 'Issue certificate').click();
  await shown(page, 'Fill this in.').waitFor();
  await page.getByLabel('Reason').fill('Was in hospital');
  await button(page, 'Issue certificate').click();
  await shown(parent, /^Valid$/).click();
  await button(parent, 'Save').waitFor();

  await button(page, /Issued by hand/).click();
  await shown(page, 'Was in hospital').waitFor();
  await button(page, 'Revoke certificate').click();
  await page.getByLabel('Reason').fill('Wrong course');
  await button(page, 'Revoke').click();
  await shown(parent, 'The hub revoked this certificate').waitFor();
  expect(await button(parent, 'Save').count()).toBe(0);
  await screenshot(page, 'certificate-revoked', { whole: true });
});

test.each(LANGUAGES)('every state of the screens is sound in %s', async (language) => {
  const registers = ['PPPPL', 'PPPPA', 'PPPPP', 'PP...', 'PAAAE'];
  const title = 'Robotics and Electronics for Young Makers';
  const { course, students, sessions, issue } = await endedCourse(server, world, registers, {
    title,
  });
  const [{ certificate }] = await issue(students.slice(0, 2));
  const later = { clientMarkedAt: toIso(server.clock.now()) };
  await sendItems(world.coordinator, [markItem(sessions[0], students[1], 'absent', later)]);
  await world.coordinator.ok('PATCH', `/courses/${course.id}`, { summary: SAMPLE_JOB.summary });
  const words = { en, si, ta }[language];
  const phone = { language, width: 360, ...(language === 'ta' && { width: 320, textScale: 2 }) };
  async function check(page: Page, name: string) {
    await expectSoundScreen(page);
    await screenshot(page, `${name}-${language}`, { whole: true });
  }

  const page = await openPhone(server, {
    as: world.coordinator,
    path: '/issue-certificates',
    ...phone,
  });
  await shown(page, title).waitFor();
  await check(page, 'issue-courses');
  await page.goto(`/issue-certificates/${course.id}`);
  await shown(page, words.groups.review.hint).waitFor();
  await check(page, 'issue-students');
  await button(page, named(students[4])).click();
  await page.getByRole('textbox').waitFor();
  await check(page, 'issue-by-hand');
  await page.reload();
  await button(page, words.correct.title).click();
  await page.getByLabel(words.correct.courseTitle).waitFor();
  await check(page, 'correct');
  await page.goto('/hub');
  await shown(page, words.hub.noContact).click();
  await shown(page, words.hub.contactHint).waitFor();
  await check(page, 'hub-details');

  const parent = await openPhone(server, { as: world.parent, path: '/certificates', ...phone });
  await shown(parent, title).waitFor();
  await check(parent, 'certificates');
  await shown(parent, groupVerifyCode(certificate.verifyCode)).click();
  await shown(parent, words.page).waitFor();
  await check(parent, 'certificate');
  await shown(parent, words.proof.title).click();
  await parent.getByRole('timer').waitFor();
  await check(parent, 'proof');
});
