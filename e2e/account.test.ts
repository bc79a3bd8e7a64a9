import { formatPhone } from '@makerspace/domain/phone';
import { beforeEach, expect, test } from 'vitest';

import { newPhone, seedHub, type TestHub } from '../apps/server/test/support/hub';
import { textingServerForFile } from '../apps/server/test/support/use-server';
import { button, screenshot, shown } from './support/actions';
import { expectSoundScreen } from './support/checks';
import { openPhone } from './support/phone';

const { server, gateway } = await textingServerForFile();
let hub: TestHub;
beforeEach(async () => {
  hub = await seedHub(server, { studentCount: 1 });
});

const openAccount = (options = {}) =>
  openPhone(server, { as: hub.parent, path: '/account', ...options });
const me = () => hub.parent.ok('GET', '/me');

test('an email address is added, changed and removed', async () => {
  const page = await openAccount();
  async function save(email: string) {
    await page.getByRole('textbox').fill(email);
    await button(page, 'Save').click();
  }
  await button(page, 'Add email').click();
  await save('one.example.org');
  await shown(page, 'Enter an email address').waitFor();
  await save('one@example.org');
  await button(page, 'Change email').click();
  await save('two@example.org');
  await shown(page, 'two@example.org').waitFor();
  expect((await me()).email).toBe('two@example.org');

  await button(page, 'Remove email').click();
  await button(page, 'Remove').click();
  await shown(page, 'No email address').waitFor();
  expect((await me()).email).toBeNull();
});

test('the number changes with the code sent to it, and a wrong code signs nobody out', async () => {
  const page = await openAccount();
  const phone = newPhone();
  await button(page, 'Change number').click();
  await page.getByRole('textbox').fill(formatPhone(phone));
  await button(page, 'Send code').click();
  const code = await gateway.codeSentTo(phone);
  await page.getByLabel('6-digit code').fill(code === '000000' ? '000001' : '000000');
  await shown(page, '4 tries left').waitFor();

  await page.getByLabel('6-digit code').fill(code);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await shown(page, formatPhone(phone)).waitFor();
  expect((await me()).phone).toBe(phone);
});

test('removing the number is refused with the reason, and an offer to close the account', async () => {
  const page = await openAccount();
  await button(page, 'Remove number').click();
  await shown(page, 'It is the only way to sign in').waitFor();
  await button(page, 'Close my account').click();
  await page.waitForURL('/my-data');
  expect((await me()).phone).toBe(hub.parent.phone);
});

test('signing out everywhere ends this browser and another', async () => {
  const other = await openPhone(server, {
    as: await server.signIn(hub.parent.phone),
    path: '/inbox',
  });
  await shown(other, 'No notifications yet').waitFor();
  const page = await openAccount();
  await button(page, 'Sign out everywhere').click();
  await button(page, 'Sign out').click();
  for (const each of [page, other]) await each.waitForURL('/sign-in');
  expect((await hub.parent.get('/me')).status).toBe(401);
});

test.each([
  ['en', 390, 1],
  ['ta', 320, 2],
  ['si', 320, 2],
] as const)('the account and its sheet are sound in %s', async (language, width, textScale) => {
  await hub.parent.ok('PATCH', '/me', { email: 'a.rather.long.address.for.a.phone@example.org' });
  const page = await openAccount({ language, width, textScale });
  await shown(page, '@example.org').waitFor();
  await expectSoundScreen(page);
  await screenshot(page, `account-${language}`, { whole: true });

  await page.getByTestId('phone-card').getByRole('button').first().click();
  await page.getByRole('textbox').fill(newPhone());
  await page.keyboard.press('Enter');
  await page.locator('[autocomplete=one-time-code]').waitFor();
  await expectSoundScreen(page);
  await screenshot(page, `phone-code-${language}`);
});
