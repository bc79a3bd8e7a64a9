import type { Page } from 'playwright-core';

import { button, chooseFiles } from './actions';

/** Picks a file of no stated type, as a phone often does. */
export const chooseFile = (page: Page, buttonName: string, name: string, buffer: Buffer) =>
  chooseFiles(page, buttonName, { name, buffer, mimeType: 'application/octet-stream' });

/** On the import screen, in English: previews a file, imports it, and returns the saved sheet. */
export async function importRoster(page: Page, name: string, content: Buffer): Promise<Buffer> {
  await chooseFile(page, 'Choose a file', name, content);
  await button(page, 'Import').click();
  const download = page.waitForEvent('download');
  await button(page, 'Save the sheet').click();
  return Buffer.concat(await (await (await download).createReadStream()).toArray());
}

/** Sets a date field, in English, turning the calendar's pages as far as needed. */
export async function pickDay(page: Page, label: string, day: string) {
  await button(page, new RegExp(`^${label}:`)).click();
  const days = page.getByTestId(/^day-\d{4}-\d\d-15$/).filter({ visible: true });
  for (;;) {
    const month = (await days.getAttribute('data-testid'))!.slice(4, 11);
    if (day.startsWith(month)) break;
    await button(page, month < day ? 'Next month' : 'Previous month').click();
  }
  await page.getByTestId(`day-${day}`).filter({ visible: true }).click();
}
