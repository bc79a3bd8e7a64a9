// Takes the pictures in docs/images from the demo. After `npm run build`, run
// `npx tsx --tsconfig bench/tsconfig.json scripts/make-doc-pictures.ts [NAME...]`.
import type { Language, Role } from '@makerspace/domain/people';
import type { Page } from 'playwright-core';
import sharp, { type Sharp } from 'sharp';

import { bundle as en } from '../apps/mobile/src/locales/en';
import { bundle as si } from '../apps/mobile/src/locales/si';
import { bundle as ta } from '../apps/mobile/src/locales/ta';
import { DEMO_PHONES } from '../apps/server/src/features/auth/demo-accounts';
import { packagePath } from '../apps/server/src/platform/paths';
import { readPdf } from '../apps/server/test/certificates/support';
import { startServer } from '../apps/server/test/support/server';
import { button, settled, shown } from '../e2e/support/actions';
import { launchBrowser } from '../e2e/support/browser';
import { preparePage, seedDevice } from '../e2e/support/device';
import { demoScreens } from '../e2e/support/screens';

/** `route` is a key of that role's table in `demoScreens`. */
type Shot = [role: Role, route: string, language: Language, act?: typeof markOffline];

const WORDS = { en, ta, si };

async function markOffline(page: Page, language: Language): Promise<void> {
  const { attendance, common } = WORDS[language];
  await page.context().setOffline(true);
  await button(page, attendance.register.allPresent).click();
  for (const [index, mark] of [common.marks.late, common.marks.absent].entries()) {
    const tile = page.getByTestId('student-tile').nth(2 + 4 * index);
    await page.getByRole('radio', { name: mark, exact: true }).check();
    await tile.click();
    await tile.and(page.getByLabel(mark)).waitFor();
  }
  const toast = attendance.register.nowGives.replace('{{mark}}', common.marks.absent);
  await shown(page, toast).waitFor({ state: 'detached' });
}

async function keepAvatar(page: Page, language: Language): Promise<void> {
  const keep = button(page, WORDS[language].projects.avatar.keep);
  await keep.click();
  await keep.waitFor({ state: 'detached' });
}

const PICTURES: Record<string, Shot[]> = {
  app: [
    ['parent', '(family)/(tabs)/home', 'en', keepAvatar],
    ['trainer', '(staff)/session/[id]', 'en', markOffline],
    ['parent', '(family)/(tabs)/attendance', 'ta'],
    ['parent', '(account)/certificate/[id]', 'si'],
  ],
  'family-home': [
    ['parent', '(family)/(tabs)/home', 'en', keepAvatar],
    ['parent', '(family)/(tabs)/attendance', 'si'],
    ['parent', '(family)/(tabs)/work', 'ta'],
  ],
  'family-work': [
    ['parent', '(account)/project/[id]', 'en'],
    ['parent', '(account)/certificate/[id]', 'en'],
    ['parent', '(account)/my-data', 'en'],
  ],
  'trainer-register': [
    ['trainer', '(staff)/(tabs)/today', 'en'],
    ['trainer', '(staff)/session/[id]', 'en'],
    ['trainer', '(staff)/session/[id]', 'ta', markOffline],
  ],
  'trainer-projects': [
    ['trainer', '(staff)/portfolio/[studentId]', 'en'],
    ['trainer', '(staff)/project-editor', 'en'],
    ['trainer', '(staff)/(tabs)/timetable', 'si'],
  ],
  'coordinator-hub': [
    ['coordinator', '(staff)/(tabs)/hub', 'en'],
    ['coordinator', '(coordinator)/import-roster', 'en'],
    ['coordinator', '(coordinator)/courses/[id]', 'si'],
  ],
  'coordinator-attendance': [
    ['coordinator', '(coordinator)/held-marks', 'en'],
    ['coordinator', '(coordinator)/course-register/[id]', 'ta'],
    ['coordinator', '(coordinator)/issue-certificates/[courseId]', 'en'],
  ],
};

const server = await startServer({ demo: true });
const screens = await demoScreens(server);
const browser = await launchBrowser();

async function take([role, route, language, act]: Shot): Promise<Buffer> {
  const page = await browser.newPage({
    baseURL: server.url,
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
  await preparePage(page);
  await seedDevice(page, { as: await server.signIn(DEMO_PHONES[role]), role, language });
  await page.goto(screens[role][route]!, { waitUntil: 'networkidle' });
  await settled(page);
  await act?.(page, language);
  const picture = await page.screenshot();
  await page.close();
  return sharp(picture)
    .extend({ top: 1, bottom: 1, left: 1, right: 1, background: 'lightgrey' })
    .toBuffer();
}

async function sideBySide(shots: Shot[]): Promise<Sharp> {
  const taken: Buffer[] = [];
  for (const shot of shots) taken.push(await take(shot));
  return sharp(taken, { join: { across: taken.length, shim: 16, background: 'white' } });
}

async function specimen(): Promise<Sharp> {
  const parent = await server.signIn(DEMO_PHONES.parent);
  const { items } = await parent.ok('GET', '/certificates');
  const { bytes } = await parent.get(`/certificates/${items[0].id}/pdf`);
  const { data, width, height } = (await readPdf(bytes, 1.25)).picture!;
  return sharp(data, { raw: { width, height, channels: 4 } });
}

try {
  const named = process.argv.slice(2);
  for (const name of named.length ? named : ['certificate', ...Object.keys(PICTURES)]) {
    const picture = await (name === 'certificate' ? specimen() : sideBySide(PICTURES[name]!));
    await picture
      .png({ palette: true, dither: 0 })
      .toFile(packagePath('docs/images', `${name}.png`));
  }
} finally {
  await browser.close();
  await server.stop();
}
