import { LANGUAGES } from '@makerspace/domain/people';
import { expect, test } from 'vitest';

import { bundle as en } from '@/locales/en';
import { bundle as si } from '@/locales/si';
import { bundle as ta } from '@/locales/ta';

import { csv, workbook } from '../apps/server/test/roster/files';
import { importer } from '../apps/server/test/roster/importer';
import { seedHub } from '../apps/server/test/support/hub';
import { serverForFile } from '../apps/server/test/support/use-server';
import { button, screenshot, shown } from './support/actions';
import { screenFaults } from './support/checks';
import { chooseFile } from './support/coordinator';
import { openPhone } from './support/phone';

const server = await serverForFile();

test.each(LANGUAGES)("next term's file is corrected in its preview, in %s", async (language) => {
  const { roster: words, common } = { en, ta, si }[language];
  const world = await seedHub(server, { studentCount: 1 });
  const { load, phonesOf, coursesOf } = importer(() => world);
  const [code] = (await load(csv('Name,Phone', 'A,0770000199'))).codes;
  const size = process.env.SCREENSHOTS ? { width: 360 } : { width: 320, textScale: 2 };
  const page = await openPhone(server, {
    as: world.coordinator,
    path: '/import-roster',
    language,
    ...size,
  });
  async function choose(name: string) {
    await page.getByRole('radio', { name, exact: true }).first().click();
    await page.getByRole('radio', { name, exact: true, checked: true }).first().waitFor();
  }

  const rows = [
    ['Name', 'Next of kin', 'Course'],
    ['A', '0770000101 / 0112000107', 'Robots'],
    ['B', '', 'Robots'],
  ];
  const file = await workbook({ Juniors: rows, Seniors: rows });
  await chooseFile(page, words.choose, 'Saturday robotics 2027.xlsx', file);
  await shown(page, words.remarks.phone_unconfirmed).waitFor();
  expect(await button(page, words.import).isDisabled()).toBe(true);

  await button(page, /B: Next of kin/).click();
  await page.getByRole('radio', { name: words.columns.phone }).click();
  await choose(words.isChild.replace('{{publicCode}}', code));
  await choose(words.unlinkWrong);
  await choose('Robotics');
  expect(await screenFaults(page)).toEqual([]);
  await screenshot(page, `roster-preview-${language}`, { whole: true });

  await button(page, words.import).click();
  await shown(page, words.imported).waitFor();
  expect(await screenFaults(page)).toEqual([]);
  expect([await phonesOf(code), await coursesOf(code)]).toEqual([
    ['+94770000101'],
    [world.course.id],
  ]);
  await button(page, common.back).click();
  await shown(page, words.leaveTitle).waitFor();
});
