import type { Role } from '@makerspace/domain/people';
import type { Page } from 'playwright-core';

import type { TestServer } from '../../apps/server/test/support/server';

/** Screens under the top one stay in the page, so text is looked for among what is visible. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

/** Presses a button that opens the file picker, and picks these. */
export async function chooseFiles(page: Page, name: string | RegExp, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, name).click(),
  ]);
  await chooser.setFiles(files);
}

/** Signs in through the screens, in English. Give `role` for an account that has several. */
export async function signIn(page: Page, server: TestServer, phone: string, role?: Role) {
  await page.getByLabel('Mobile number').fill(phone);
  await page.getByLabel('Mobile number').press('Enter');
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await server.codeFor(phone));
  if (role) await page.getByTestId(`role-${role}`).click();
  await page.getByRole('tablist').waitFor();
}

/** Signs out from a tab's screen, in English, with nothing waiting to be sent. */
export async function signOut(page: Page) {
  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await page.getByLabel('Mobile number').waitFor();
}

/** Waits until a screen is drawn, with its fonts, and nothing on it is loading. */
export async function settled(page: Page) {
  await page.getByRole('heading').first().waitFor();
  await page
    .getByTestId('loading')
    .filter({ visible: true })
    .first()
    .waitFor({ state: 'detached' });
  await page.evaluate(() => document.fonts.ready.then(() => undefined));
}

/** Saves a picture when SCREENSHOTS names a folder. `whole` stretches the page to its content. */
export async function screenshot(page: Page, name: string, { whole = false } = {}) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  await settled(page);
  const size = page.viewportSize()!;
  if (whole) {
    const hidden = await page.evaluate(() =>
      Math.max(
        ...[...document.querySelectorAll('div')].map((e) => e.scrollHeight - e.clientHeight),
      ),
    );
    await page.setViewportSize({ ...size, height: Math.min(size.height + hidden, 2400) });
  }
  await page.screenshot({ path: `${folder}/${name}.png` });
  if (whole) await page.setViewportSize(size);
}
