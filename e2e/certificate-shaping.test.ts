import { readFileSync } from 'node:fs';

import sharp, { type Sharp } from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { typesetCertificate } from '../apps/server/src/features/certificates/typeset';
import { FONT_NAMES, fontPath } from '../apps/server/src/platform/typesetting/fonts';
import { HARD_WORDS, readPdf, SAMPLE_JOB } from '../apps/server/test/certificates/support';
import { launchBrowser } from './support/browser';

const HEIGHT = 48;
const SCALE = 3;

let browser;
let page;
beforeAll(async () => {
  browser = await launchBrowser();
  page = await browser.newPage({ viewport: { width: 3200, height: 400 } });
  const faces = FONT_NAMES.map((family, index) => {
    const font = readFileSync(fontPath(family, '700Bold'), 'base64');
    return `@font-face { font-family: f${index}; src: url(data:font/ttf;base64,${font}) }`;
  });
  const families = FONT_NAMES.map((_, index) => `f${index}`);
  await page.setContent(`<style>${faces.join('')}
    p { position: absolute; margin: 0; padding: 0 40px; font: 96px/2.5 ${families}; color: #0d7377;
      white-space: pre; text-rendering: geometricPrecision; font-variant-emoji: text }</style><p>`);
  await page.evaluate(() =>
    Promise.all([...document.fonts].map((face) => face.load())).then(() => 0),
  );
});
afterAll(() => browser.close());

const inkOf = (picture: Sharp) => picture.removeAlpha().trim({ threshold: 60 }).png().toBuffer();

async function asPrinted(courseTitle: string) {
  const { picture } = await readPdf(
    typesetCertificate({ ...SAMPLE_JOB, courseTitle, summary: '' }),
    SCALE,
  );
  const [left, top, width, height] = [28, 103, 241, 27].map((mm) =>
    Math.round((mm * 72 * SCALE) / 25.4),
  );
  const sheet = sharp(picture.data, {
    raw: { width: picture.width, height: picture.height, channels: 4 },
  });
  return inkOf(sharp(await sheet.extract({ left, top, width, height }).png().toBuffer()));
}

async function asChromiumDraws(text: string) {
  await page.evaluate((words) => void (document.querySelector('p').textContent = words), text);
  return inkOf(sharp(await page.locator('p').screenshot()));
}

/** The largest local difference between two pictures at one small size, from 0 to 255. */
async function difference(first: Buffer, second: Buffer) {
  const { width, height } = await sharp(first).metadata();
  const size = {
    width: Math.round((width * HEIGHT) / height),
    height: HEIGHT,
    fit: 'fill' as const,
  };
  const [a, b] = await Promise.all(
    [first, second].map((ink) => sharp(ink).resize(size).greyscale().blur(2).raw().toBuffer()),
  );
  return a.reduce((largest, value, index) => Math.max(largest, Math.abs(value - b[index])), 0);
}

/** Smoothing alone gives up to about 50, and a wrong or missing mark about 150. */
const SAME = 80;

/** One title is long enough to be set on two lines, and each is compared alone. */
const LINES = HARD_WORDS.flatMap((title) => title.split(/(?<=–) /));

test.each(LINES)('the certificate shapes %s as Chromium does', async (title) => {
  expect(await difference(await asPrinted(title), await asChromiumDraws(title))).toBeLessThan(SAME);
});

test.each([
  ['ක්‍රියාකාරකම්', 'ක්රියාකාරකම්'],
  ['කාර්‍මික', 'කාර්මික'],
  ['ක්‍රෝ', 'ක්‍රො'],
])('the comparison tells %s from %s', async (right, wrong) => {
  expect(await difference(await asPrinted(right), await asChromiumDraws(wrong))).toBeGreaterThan(
    SAME,
  );
});
