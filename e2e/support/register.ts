import type { Page } from 'playwright-core';
import { expect } from 'vitest';

export const markButton = (page: Page, student: { publicCode: string }, mark: string) =>
  page.getByRole('radio', { name: `${student.publicCode} ${mark}` });

/** Taps a mark, and waits until the screen confirms it. */
export async function tapMark(page: Page, student: { publicCode: string }, mark: string) {
  await markButton(page, student, mark).click();
  await expectMark(page, student, mark);
}

export function expectMark(page: Page, student: { publicCode: string }, mark: string) {
  return markButton(page, student, mark)
    .and(page.getByRole('radio', { checked: true }))
    .waitFor();
}

export const queueBadge = (page: Page) => page.getByTestId('queue-badge').filter({ visible: true });

/** The badge must say this within the 30 seconds that a reconnection is allowed. */
export function expectBadge(page: Page, text: string) {
  return expect.poll(() => queueBadge(page).innerText(), { timeout: 30_000 }).toContain(text);
}
