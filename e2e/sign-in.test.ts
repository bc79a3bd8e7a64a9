import { LOCK_MS, RESEND_AFTER_MS } from '@makerspace/domain/auth/limits';
import { LANGUAGES } from '@makerspace/domain/people';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';

import { bundle as ta } from '../apps/mobile/src/locales/ta';
import { newPhone, seedHub } from '../apps/server/test/support/hub';
import { textingServerForFile } from '../apps/server/test/support/use-server';
import { button, screenshot, shown, signIn, signOut, tab } from './support/actions';
import { expectSoundScreen } from './support/checks';
import { openPhone } from './support/phone';

const { server, gateway } = await textingServerForFile();
const hub = await seedHub(server);

const codeField = (page: Page) => page.getByLabel('6-digit code');

async function askForCode(page: Page, typed: string) {
  await page.getByLabel('Mobile number').fill(typed);
  await button(page, 'Send code').click();
  await codeField(page).waitFor();
}

async function newGuardian(phone = newPhone()) {
  return { phone, student: await hub.addStudent({ guardianPhones: [phone] }) };
}

test.each(LANGUAGES)('sign-in and the profile are sound in %s', async (language) => {
  const page = await openPhone(server, { language });
  await expectSoundScreen(page);
  await screenshot(page, `sign-in-${language}`);
  await page.getByRole('textbox').fill(newPhone());
  await page.keyboard.press('Enter');
  await page.locator('[autocomplete=one-time-code]').waitFor();
  await expectSoundScreen(page);
  await screenshot(page, `code-${language}`);

  const profile = await openPhone(server, { as: await hub.addStaff(), language, path: '/profile' });
  await expectSoundScreen(profile);
  await screenshot(profile, `profile-${language}`);
});

test('a number typed in any local form, and a pasted code, reach one account', async () => {
  const { student } = await newGuardian('+94741234567');
  for (const typed of ['074 123 4567', '94741234567']) {
    const page = await openPhone(server);
    await askForCode(page, typed);
    const code = await server.codeFor('+94741234567');
    await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);
    await page.waitForURL('/home');
    await shown(page, student.publicCode).waitFor();
  }
});

test('a landline is refused beside the field, and what was typed stays', async () => {
  const page = await openPhone(server);
  await page.getByLabel('Mobile number').fill('011 234 5678');
  await button(page, 'Send code').click();
  await shown(page, 'Enter a Sri Lankan mobile number').waitFor();
  expect(await page.getByLabel('Mobile number').inputValue()).toBe('011 234 5678');
});

test('a new code can be asked for after a minute, which clears the field', async () => {
  const page = await openPhone(server, { path: null });
  await page.clock.install();
  await page.goto('/');
  await askForCode(page, (await newGuardian()).phone);
  await codeField(page).fill('123');
  expect(await button(page, /^New code in/).isDisabled()).toBe(true);

  server.clock.advance(RESEND_AFTER_MS);
  await page.clock.fastForward(RESEND_AFTER_MS);
  await button(page, 'Send a new code').click();
  await button(page, /^New code in/).waitFor();
  expect(await codeField(page).inputValue()).toBe('');
});

test('wrong codes count down to a lock, which ends after 15 minutes', async () => {
  const { phone } = await newGuardian();
  const page = await openPhone(server, { path: null });
  await page.clock.install();
  await page.goto('/');
  await askForCode(page, phone);
  const right = await server.codeFor(phone);
  const wrong = (step: number) => String((Number(right) + step) % 1e6).padStart(6, '0');

  for (const [step, left] of ['4 tries', '3 tries', '2 tries', '1 try'].entries()) {
    await codeField(page).fill(wrong(step + 1));
    await shown(page, `${left} left`).waitFor();
  }
  await codeField(page).fill(wrong(5));
  await shown(page, /locked for 1[45]:\d\d/).waitFor();
  expect(await button(page, 'Sign in').isDisabled()).toBe(true);

  server.clock.advance(LOCK_MS);
  await page.clock.fastForward(LOCK_MS);
  await codeField(page).fill(await server.codeFor(phone));
  await page.waitForURL('/home');
});

test('an unreachable server offers a retry, and signs nobody in', async () => {
  const { phone } = await newGuardian();
  const page = await openPhone(server);
  await askForCode(page, phone);
  await page.route('**/api/auth/verify', (route) => route.abort());
  await codeField(page).fill(await server.codeFor(phone));
  await shown(page, 'The server could not be reached').waitFor();
  expect(new URL(page.url()).pathname).toBe('/sign-in');

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await page.waitForURL('/home');
});

test('an account with two roles chooses one, keeps it, and can switch', async () => {
  const { phone } = await hub.addStaff();
  const { student } = await newGuardian(phone);
  const page = await openPhone(server);
  await signIn(page, server, phone, 'trainer');
  await page.reload();
  await tab(page, 'Timetable').waitFor();
  expect(await tab(page, 'Hub').count()).toBe(0);

  await button(page, 'Profile').click();
  await button(page, 'Switch role').click();
  await page.getByTestId('role-parent').click();
  await shown(page, student.publicCode).waitFor();
  expect(await page.getByRole('tab').allInnerTexts()).toHaveLength(4);
  expect(await page.getByText('Timetable').count()).toBe(0);
});

test('a screen of another role, or of nobody signed in, leads to the right start', async () => {
  await (await openPhone(server, { path: '/profile' })).waitForURL('/sign-in');
  await (await openPhone(server, { as: hub.parent, path: '/today' })).waitForURL('/home');
  for (const path of ['/home', '/hub', '/staff', '/sign-in']) {
    await (await openPhone(server, { as: hub.trainer, path })).waitForURL('/today');
  }
});

test('the next parent never sees the last one’s child, even briefly', async () => {
  const [first, second] = [await newGuardian(), await newGuardian()];
  const page = await openPhone(server);
  await signIn(page, server, first.phone);
  await shown(page, first.student.publicCode).waitFor();
  await signOut(page);

  const sightings = await page.evaluateHandle((code) => {
    const seen: string[] = [];
    new MutationObserver(() => {
      if (document.body.innerHTML.includes(code)) seen.push(location.pathname);
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
    return seen;
  }, first.student.publicCode);
  await signIn(page, server, second.phone);
  await shown(page, second.student.publicCode).waitFor();
  expect(await sightings.jsonValue()).toEqual([]);
});

test('the language follows the account, and a choice made offline reaches it later', async () => {
  const trainer = await hub.addStaff();
  const saved = async () => (await trainer.ok('GET', '/me')).language;
  const page = await openPhone(server, { as: trainer, path: '/profile' });
  await page.getByRole('radio', { name: 'සිංහල' }).click();
  await expect.poll(saved, { timeout: 30_000 }).toBe('si');

  const elsewhere = await openPhone(server);
  await signIn(elsewhere, server, trainer.phone);
  await tab(elsewhere, 'කාලසටහන').waitFor();

  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'English' }).click();
  await button(page, 'Sign out').waitFor();
  await page.context().setOffline(false);
  await expect.poll(saved, { timeout: 60_000 }).toBe('en');
});

test('on a phone that shows Tamil, a second guardian starts in Tamil', async () => {
  const [first, second] = [newPhone(), newPhone()];
  await hub.addStudent({ guardianPhones: [first] });
  await hub.addStudent({ guardianPhones: [second], consented: false });
  await (await server.signIn(first)).ok('PATCH', '/me', { language: 'ta' });
  const page = await openPhone(server);
  await signIn(page, server, first);
  await page.goto('/profile');
  await button(page, ta.common.profile.signOut).click();

  await page.getByLabel(ta.common.signIn.phone).fill(second);
  await page.keyboard.press('Enter');
  await expect
    .poll(() => gateway.texts.find(({ to }) => to === second)?.text, { timeout: 30_000 })
    .toContain('குறியீடு');
  await page.getByLabel(ta.common.signIn.code).fill(await gateway.codeSentTo(second));
  await button(page, ta.privacy.consent.agree).waitFor();
  expect((await server.signIn(second)).user.language).toBe('ta');
});
