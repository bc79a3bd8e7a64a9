import { read, write } from '@e965/xlsx';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeEach, describe, expect, test } from 'vitest';

import { readRoster } from '../../src/features/roster/read/roster';
import { seedHub, type TestHub } from '../support/hub';
import { serverForFile } from '../support/use-server';
import { csv, fixture } from './files';
import { importer } from './importer';

const server = await serverForFile({ now: '2027-01-06T04:00:00Z' });
let world: TestHub;
const { load, phonesOf } = importer(() => world);

const EXPECTED = JSON.parse(fixture('layouts/expected.json').toString());
const savedAs = (name: string, bookType) =>
  write(read(fixture(`layouts/${name}`), { cellStyles: true }), { type: 'buffer', bookType });

/** Each child's guardians by their last three digits, and then each problem. */
async function outcome(file: Buffer, reading?) {
  const { entries, problems } = await readRoster(file, reading);
  return [
    ...entries.map(({ phones }) => phones.map((phone) => phone.slice(-3)).join('+')),
    ...new Set(problems.map(({ code }) => code)),
  ].join(' ');
}

/** Three digits stand for a mobile number. */
const table = (...lines: string[]) =>
  csv(...lines.map((line) => line.replace(/\b\d{3}\b/g, '0770000$&')));

describe('a sample layout', () => {
  beforeEach(async () => {
    world = await seedHub(server, { studentCount: 1 });
    await world.addCourse({ title: 'Coding' });
  });
  const STOPPED = {
    'two-children-in-a-row.csv': 'one row per family',
    'one-row-per-person.csv': 'one row per person',
  };

  test.each(Object.keys(EXPECTED).filter((name) => !(name in STOPPED)))(
    '%s links only guardians, and its returned sheet adds nothing',
    async (name) => {
      const result = await load(fixture(`layouts/${name}`));
      const { children, enrolled, problemRows } = EXPECTED[name];
      expect(await Promise.all([...new Set(result.codes)].map(phonesOf))).toEqual(children);
      expect(result).toMatchObject({ enrolled, notices: [] });
      expect(result.problems.map(({ row }) => row)).toEqual(problemRows);
      expect(await load(result.sheet)).toMatchObject({
        ...{ counts: [0, children.length], linked: 0, enrolled: 0 },
        ...{ remarks: result.remarks, codes: result.codes },
      });
    },
  );

  test.each(Object.entries(STOPPED))(
    '%s imports nobody, and names its layout',
    async (name, cause) => {
      const { created, problems } = await load(fixture(`layouts/${name}`));
      expect(created).toBe(0);
      expect(problems[0].message).toContain(cause);
    },
  );

  test('says what was hidden', async () => {
    const hidden = async (name) => (await load(fixture(name), '?dryRun=true')).layout.hidden;
    expect(await hidden('layouts/hidden-rows.xlsx')).toEqual({ rows: 3, columns: 0, sheets: 0 });
    expect(await hidden('layouts/hidden-sheet.xlsx')).toEqual({ rows: 0, columns: 0, sheets: 1 });
  });

  test('shows each heading with its role, and takes the roles that are chosen', async () => {
    const file = fixture('layouts/grouped-headings.xlsx');
    const { roles } = (await load(file, '?dryRun=true')).layout;
    expect(roles.map(Object.values)).toEqual([
      ['A', 'Student · Name', 'name', false],
      ['B', 'Student · Mobile', 'ignored', true],
      ['C', 'Guardian · Name', 'ignored', false],
      ['D', 'Guardian · Mobile', 'phone', false],
      ['E', 'Class teacher · Name', 'ignored', false],
      ['F', 'Class teacher · Mobile', 'ignored', true],
    ]);
    const { codes, remarks } = await load(file, '?columns=B:phone,D:ignored');
    expect([await phonesOf(codes[0]), remarks]).toEqual([
      ['+94770000901'],
      ['4 phone_unconfirmed'],
    ]);
  });

  test('with headings repeated for each page comes back with nothing to report', async () => {
    const { sheet } = await load(
      table('Juniors', 'Name,Phone', 'A,101', 'Juniors', 'Name,Phone', 'B,102'),
    );
    expect(await load(sheet)).toMatchObject({ counts: [0, 2], remarks: [] });
  });
});

test.each([
  [
    '101',
    'Student,,Guardian,,Teacher,',
    'Name,Mobile,Name,Mobile,Name,Mobile',
    'A,901,B,101,T,950',
  ],
  ['101', ',Parent,,Pick-up,', 'Name,Name,Phone,Name,Phone', 'A,B,101,C,950'],
  ['101', ',,Emergency contact,', 'Name,Parent phone,Who,Mobile', 'A,101,C,950'],
  ['101', 'Name,Contact numbers,,', ',Mother,Student,Emergency', 'A,101,901,950'],
  ['101', 'மாணவர்,,பெற்றோர்,,ஆசிரியர்,', 'பெயர்,கைபேசி,பெயர்,கைபேசி,பெயர்,கைபேசி', 'A,901,B,101,T,950'],
  ['101', 'Name,Mobile,Guardian name,Mobile,Van driver,Mobile', 'A,901,B,101,D,950'],
  ['101', 'Name,Mother phone,Mobile', 'A,101,901'],
  ['101', 'Name,Parent phone,Mother’s employer phone,Grandmother', 'A,101,950,951'],
  ['101', 'Name,Phone,Teacher,Teacher phone', 'A,101,T,950'],
  ['101', 'Class teacher:,Mrs T', 'Name,Guardian phone', 'A,101'],
  ['101', 'Galle Central College,,Term 1', 'Name,School,Contact No.', 'A,S,101'],
  ['101+102', 'Name,Parent name,Mobile,WhatsApp', 'A,B,101,102'],
  ['101', 'Name,Parent/Guardian phone,May we contact you by phone?', 'A,101,Yes after 5'],
  ['phone_unconfirmed', 'Name,Mobile,Guardian name', 'A,901,B'],
  ['phone_unconfirmed', 'Name,Emergency contact,Phone', 'A,C,950'],
  ['phone_unconfirmed', 'Naam,Nummer', 'A,101'],
  ['101 phone_foreign', 'Name,Country code,Parent phone', 'A,+94,101', 'B,+0962,790000102'],
  ['101 cell_error', 'Name,Phone', 'A,101', '#REF!,102', 'C,#N/A'],
  ['layout_family', 'Parent phone,Name,Sibling name', '101,A,B'],
  ['layout_family', 'Parent phone,Child,Age,Child,Age', '101,A,9,B,11'],
  ['layout_family', 'Parent phone,Children', '101,A and B'],
  ['layout_person', 'Type,Name,Phone', 'Student,A,901', 'Parent,B,101'],
  ['layout_guardian', 'Name,Relation,Phone', 'A,Mother,101', 'A,Father,102', 'B,Mother,103'],
  ['layout_guardian', 'Child,Parent,Phone', 'A,M,101', ',F,102', 'B,N,103'],
  [
    '101+102 not_guardian',
    'Admission no,Name,Relation,Phone',
    '7,A,Mother,101',
    '7,A,Father,102',
    '7,A,Neighbour,950',
  ],
  ['101 102', 'Admission no,Name,Relation,Phone', '7,A,Mother,101', '8,A,Father,102'],
])('%s comes of %s', async (expected, ...lines) => {
  expect(await outcome(table(...lines))).toBe(expected);
});

test('the coordinator says whether rows of one name are one child', async () => {
  const file = table('Child,Parent,Phone', 'A,M,101', 'A,F,102', 'B,N,103');
  expect(await outcome(file, { rowsAre: 'guardians' })).toBe('101+102 103');
  expect(await outcome(file, { rowsAre: 'children' })).toBe('101 102 103');
});

test.each(['xls', 'ods', 'csv'])('grouped headings mean the same in a .%s file', async (type) => {
  expect(await outcome(savedAs('grouped-headings.xlsx', type))).toBe('101 102 103');
  expect(await outcome(savedAs('split-headings.xlsx', type))).toBe('101+102 101+102 103+104');
});

test('an .ods file with a hidden row is refused, since its reader would show the row', async () => {
  const parts = unzipSync(savedAs('merged-cells.xlsx', 'ods'));
  const content = strFromU8(parts['content.xml']).replace(
    '<table:table-row',
    '$& table:visibility="collapse"',
  );
  const file = Buffer.from(zipSync({ ...parts, 'content.xml': strToU8(content) }));
  await expect(readRoster(file)).rejects.toMatchObject({ reason: 'hidden' });
});
