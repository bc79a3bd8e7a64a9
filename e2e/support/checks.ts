import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';

import { settled } from './actions';
import { uncaughtErrors } from './device';

/** WCAG 2.2 A and AA failures, one line for each element. */
export async function axeViolations(page: Page): Promise<string[]> {
  await page.evaluate(`if (!window.axe) { ${axe.source} }`);
  const tags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ runOnly: ${JSON.stringify(tags)}, resultTypes: ['violations'] })`,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => {
      const element = html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160);
      return `${id}: ${element} ${failureSummary?.split('\n')[1] ?? ''}`;
    }),
  );
}

/** Text that is cut off, runs off the screen or spills out of the box that holds it. */
export async function clippedText(page: Page): Promise<string[]> {
  // A row that the browser skips while it is off the screen has only a guessed height.
  await page.evaluate(() => {
    // The public pages' content policy would refuse a style tag.
    const sheet = new CSSStyleSheet();
    sheet.replaceSync('* { content-visibility: visible !important }');
    document.adoptedStyleSheets = [sheet];
  });
  return page.evaluate(() => {
    const found = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const holder = node.parentElement!;
      if (!node.textContent?.trim() || !holder.checkVisibility()) continue;
      if (holder.closest('textarea') || /^[\ue000-\uf8ff]$/.test(node.textContent)) continue;
      const range = document.createRange();
      range.selectNodeContents(node);
      const text = range.getBoundingClientRect();
      // Glyph boxes of tall scripts overhang their line, and wrapped lines end in a hanging space.
      const slack = parseFloat(getComputedStyle(holder).fontSize) / 3;
      let [across, down] = [true, true];
      for (let box: Element | null = holder; box; box = box.parentElement) {
        const { display, position, overflowX, overflowY } = getComputedStyle(box);
        if (display === 'inline' || display === 'contents') continue;
        if (overflowX === 'auto' || overflowX === 'scroll') across = false;
        if (overflowY === 'auto' || overflowY === 'scroll') down = false;
        const { left, right, top, bottom } = box.getBoundingClientRect();
        const spillsAcross = across && (text.left < left - 1 || text.right > right + slack);
        const spillsDown = down && (text.top < top - slack || text.bottom > bottom + slack);
        if (spillsAcross || spillsDown) {
          found.push(`clipped: ${node.textContent.slice(0, 60)}`);
          break;
        }
        if (position === 'fixed') break;
      }
    }
    return found;
  });
}

/** Words that are split over two lines, because their box is narrower than they are. */
export function brokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const found = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: word, index } of node.textContent!.matchAll(/[\p{L}\p{M}\u200d]+/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const tops = [...range.getClientRects()].map(({ top }) => top);
        if (Math.max(...tops) - Math.min(...tops) > 8) found.push(`broken word: ${word}`);
      }
    }
    return found;
  });
}

/** Controls under 48 dp. Where seven of those do not fit, a calendar's day is a seventh of the screen. */
export function smallTargets(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const roles = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'];
    const controls = document.querySelectorAll(
      `input, textarea, [role=${roles.join('], [role=')}]`,
    );
    return [...controls].flatMap((control) => {
      const { width, height } = control.getBoundingClientRect();
      const isDay = control.matches('[data-testid^=day-]');
      const leastWidth = Math.min(48, isDay ? innerWidth / 7 : 48) - 0.5;
      if (!control.checkVisibility() || (width >= leastWidth && height >= 47.5)) return [];
      const name = control.getAttribute('aria-label') ?? control.textContent;
      return `small target: ${name} is ${Math.round(width)}×${Math.round(height)}`;
    });
  });
}

/** Translation keys, placeholders and missing values that reached the screen. */
export async function rawText(page: Page): Promise<string[]> {
  const text = await page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label]')].map((each) => each.ariaLabel);
    return [document.body.innerText, ...labels].join('\n');
  });
  const features =
    'account|attendance|certificates|common|family|files|hub|privacy|projects|reports|staff';
  const raw = new RegExp(
    `(?<![\\w@/.])(${features})\\.[a-z][\\w.]+|{{\\w+}}|\\b(undefined|NaN)\\b`,
    'g',
  );
  return (text.match(raw) ?? []).map((match) => `raw text: ${match}`);
}

export async function screenFaults(page: Page): Promise<string[]> {
  await settled(page);
  return [
    ...(uncaughtErrors.get(page)?.splice(0) ?? []).map(({ message }) => `uncaught: ${message}`),
    ...(await clippedText(page)),
    ...(await smallTargets(page)),
    ...(await rawText(page)),
    ...(await axeViolations(page)),
  ];
}

/** What every screen must meet, in any language and at any text size. */
export async function expectSoundScreen(page: Page) {
  expect(await screenFaults(page)).toEqual([]);
}
