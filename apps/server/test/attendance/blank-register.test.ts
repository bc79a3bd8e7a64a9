import { PDFiumLibrary } from '@hyzyla/pdfium';
import { DAY_MS } from '@makerspace/domain/time';
import { expect, test } from 'vitest';

import { seedHub } from '../support/hub';
import { serverForFile } from '../support/use-server';

const server = await serverForFile({ now: '2027-01-06T04:00:00Z' });
const world = await seedHub(server, { studentCount: 25 });

async function sheetsOf({ id }) {
  const { bytes } = await world.trainer.get(`/courses/${id}/blank-register`);
  const library = await PDFiumLibrary.init();
  const texts = [...(await library.loadDocument(bytes)).pages()].map((page) => page.getText());
  library.destroy();
  return texts;
}

test('a class of 25 fits one sheet for each ten sessions that are not yet locked', async () => {
  for (let week = -2; week < 10; week++)
    await world.addSession(server.clock.now() + (7 * week + 1) * DAY_MS);
  const sheets = await sheetsOf(world.course);
  const codes = world.students.map(({ publicCode }) => publicCode).sort();
  expect(sheets.map((text) => text.match(/DS-\w{5}/g))).toEqual([codes, codes]);
  expect(sheets.map((text) => text.match(/\d\d\/\d\d/g).join(' '))).toEqual([
    '31/12 06/01 07/01 14/01 21/01 28/01 04/02 11/02 18/02 25/02',
    '04/03 11/03',
  ]);
});

test('a course with no sessions or students prints one sheet, and its title stays text', async () => {
  const title = 'රොබෝ ரோபோ #panic("x") $y$';
  const sheets = await sheetsOf(await world.addCourse({ title }));
  expect(sheets).toEqual([expect.stringContaining('#panic("x") $y$')]);
});
