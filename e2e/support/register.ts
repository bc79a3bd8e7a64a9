import type { Page } from 'playwright-core';
import { expect } from 'vitest';

import type { TestHub } from '../../apps/server/test/support/hub';

type Student = { publicCode: string };

export const SMALL_PHONE = { viewport: { width: 360, height: 640 } };

export const tiles = (page: Page) => page.getByTestId('student-tile');

export const tile = (page: Page, student: Student, mark = '') =>
  tiles(page).and(page.getByLabel(`${student.publicCode}, ${mark}`));

/** Chooses a mark, taps a child in the grid, and waits until the screen confirms it. */
export async function tapMark(page: Page, student: Student, mark: string) {
  await page.getByRole('radio', { name: mark, exact: true }).check();
  await tile(page, student).click();
  await expectMark(page, student, mark);
}

export function expectMark(page: Page, student: Student, mark: string) {
  return tile(page, student, mark).waitFor();
}

/** Opens the sheet with a session's cover, change and cancel buttons. */
export const openSessionMenu = (page: Page) =>
  page.getByTestId('session-menu').filter({ visible: true }).click();

export const queueBadge = (page: Page) => page.getByTestId('queue-badge').filter({ visible: true });

/** The badge must say this within the 30 seconds that a reconnection is allowed. */
export function expectBadge(page: Page, text: string) {
  return expect
    .poll(() => queueBadge(page).getAttribute('aria-label'), { timeout: 30_000 })
    .toContain(text);
}

/** Waits until the server holds exactly these marks and notes, by subject. */
export function expectStored(hub: TestHub, values: object, session = hub.session) {
  async function stored() {
    const { entries } = (await hub.trainer.ok('GET', `/sessions/${session.id}/register`)).session;
    return Object.fromEntries(Object.keys(entries).map((key) => [key, entries[key].value]));
  }
  return expect.poll(stored, { timeout: 30_000 }).toEqual(values);
}
