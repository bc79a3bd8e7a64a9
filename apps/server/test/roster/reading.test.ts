import { ROSTER_MAX_ROWS } from '@makerspace/domain/roster/limits';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { readRoster } from '../../src/features/roster/read/roster';
import { csv, fixture, workbook } from './files';

const CLEAN = fixture('clean.csv').toString().replaceAll('\r', '');
const THE_FIVE = [
  ['childa', '+94770000101', '+94710000102'],
  ['childb', '+94770000101', '+94710000102'],
  ['ළමයා3', '+94740000103'],
  ['பிள்ளை4', '+94760000104'],
  ['childe', '+94700000105'],
];

async function read(file: Buffer | string, sheet?: number) {
  const { entries, problems } = await readRoster(Buffer.from(file), { sheet });
  return {
    children: entries.map(({ name, phones }) => [name, ...phones]),
    problems: problems.map(({ row, code }) => [row, code]),
  };
}

const headed = (headings: string) => CLEAN.replace(/^.*/, headings);
const utf16 = () => Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le');

function withSheetXml(change: (xml: string) => string) {
  const parts = unzipSync(fixture('numbers-as-numbers.xlsx'));
  const path = 'xl/worksheets/sheet1.xml';
  const changed = strToU8(change(strFromU8(parts[path]!)));
  return Buffer.from(zipSync({ ...parts, [path]: changed }, { level: 1 }));
}

describe('the same five children', () => {
  it.each<[string, Buffer | string]>([
    ['a clean file', CLEAN],
    ['Excel’s semicolons', fixture('excel-semicolons.csv')],
    ['a workbook with numbers as numbers', fixture('numbers-as-numbers.xlsx')],
    ['tabs', CLEAN.replaceAll(',', '\t')],
    ['bars', CLEAN.replaceAll(',', '|')],
    ['Excel’s Unicode text', utf16()],
    ['big-endian UTF-16', utf16().swap16()],
    ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
    ['mixed line ends', CLEAN.replace('\n', '\r\n')],
    ['a sep= line', `sep=;\n${CLEAN.replaceAll(',', ';')}`],
    ['quotes after spaces', CLEAN.replace(/[^,\n]+/g, '"$&"').replaceAll(',', ', ')],
    ['a title that reads like a heading', `Parent contact list, 2027\n\n${CLEAN}`],
    ['a contact above the table', `Name:,Galle hub,Phone:,077 999 9999\n${CLEAN}`],
    ['group headings', `Student,Guardians,\n${CLEAN}`],
    ['headings repeated for a new page', CLEAN.replace('Child E', `${CLEAN.split('\n')[0]}\n$&`)],
    ['a ruled line and a total below', `${CLEAN}-----\nTotal,,710000102`],
    ['many rows of bare separators', CLEAN + ',,\r\n'.repeat(200_000)],
    ['Sinhala headings', headed('ශිෂ්‍යයාගේ නම,භාරකරුගේ දුරකථන අංකය,දෙවන ජංගම දුරකථනය')],
    ['Tamil headings', headed('மாணவர் பெயர்,பெற்றோரின் தொலைபேசி இலக்கம்,கைப்பேசி 2')],
    ['headings from a program', headed('studentName,guardian_phone,guardianPhone2')],
    ['parents as headings', headed('Child,Mother,Father')],
    ['a heading merged over two columns', headed('NAME,T.P. No,')],
    ['two numbers in one cell', headed('Name,Phone').replace(/0101,/g, '0101 / ')],
  ])('come from %s', async (_, file) => {
    expect(await read(file)).toEqual({ children: THE_FIVE, problems: [] });
  });
});

describe('headings', () => {
  it.each([
    'Emergency contact',
    'Student mobile',
    'Child’s phone',
    'School phone',
    'Contact person',
    'Contact email',
    'Guardian NIC',
    'Parent name',
    'School name',
    'මවගේ නම',
    'அவசர தொடர்பு',
  ])('leave %s alone', async (heading) => {
    const file = csv(
      `Name,Guardian phone,${heading}`,
      'A,0770000101,0710000102',
      'B,0740000103,Text',
    );
    expect((await read(file)).children).toEqual([
      ['a', '+94770000101'],
      ['b', '+94740000103'],
    ]);
  });

  it('leave a hub’s own admission numbers and its guardians’ names alone', async () => {
    const { layout } = await readRoster(
      csv('Student ID,Name,Guardian,Phone,Course name', '1041,Child A,A. Parent,0770000101,Clay'),
    );
    expect(layout.columns).toEqual({
      studentId: [],
      name: ['B'],
      phone: ['D'],
      course: ['E'],
      otherPhone: [],
    });
  });

  it('report numbers that are not taken, such as those grouped under an emergency', async () => {
    const { layout, entries } = await readRoster(
      csv(
        ',Parent,Emergency,,Other',
        'Name,Phone,Name,Phone,Alt,Postal code',
        'A,0770000101,B,0710000102,0740000103',
      ),
    );
    expect(layout.columns).toMatchObject({ phone: ['B'], otherPhone: ['D', 'E'], studentId: [] });
    expect(entries).toMatchObject([{ name: 'a', phones: ['+94770000101'] }]);
  });
});

describe('rows', () => {
  it('with problems are named as a spreadsheet numbers them', async () => {
    expect(await read(fixture('with-problems.csv'))).toEqual({
      children: [['childa', '+94770000101']],
      problems: [
        [3, 'phone_rounded'],
        [4, 'phone_landline'],
        [5, 'phone_missing'],
      ],
    });
    const spaced = csv(
      'sep=,',
      'Title',
      '',
      'No,Name,Phone',
      '1,"A\nB",0770000101',
      '',
      '2,C,1',
      '3',
    );
    expect((await read(spaced)).problems).toEqual([[6, 'phone_invalid']]);
  });

  it('whose names an encoding has destroyed are left out, but one lost accent is not', async () => {
    const legacy = Buffer.from('Name,Phone\n????? ????,0770000101\nRené,0740000103', 'latin1');
    expect(await read(legacy)).toEqual({
      children: [['ren', '+94740000103']],
      problems: [[2, 'name_unreadable']],
    });
  });

  it('may hold numbers on several lines of one cell', async () => {
    const file = csv('Name,Phone', 'A,"0770000101,', '0710000102, 0740000103"');
    expect((await read(file)).children[0]).toHaveLength(4);
  });
});

describe('a workbook', () => {
  it('is read one roster sheet at a time', async () => {
    const file = await workbook({
      Notes: [['Bring a torch']],
      Juniors: [['Phone'], [770000101]],
      Blank: [['Phone']],
      Seniors: [['Phone'], [710000102]],
    });
    expect((await readRoster(file)).layout.sheets).toEqual(['Juniors', 'Seniors']);
    expect((await read(file, 1)).children).toEqual([['', '+94710000102']]);
    await expect(read(file, 2)).rejects.toMatchObject({ reason: 'no_such_sheet' });
  });
});

describe('a whole file is refused, with the cause,', () => {
  const cfb = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(512)]);
  const far = '<row r="9000"><c r="XFD9000"><v>1</v></c></row></sheetData>';

  it.each<[string, string, () => Buffer | string, number?]>([
    ['no_headings', 'without headings', () => CLEAN.replace(/^.*\n/, '')],
    ['no_rows', 'with headings only', () => 'Name,Phone\n'],
    ['no_rows', 'when blank', () => ' \n,,\n'],
    ['encoding', 'with lost headings', () => headed('??,?????? ????,??????')],
    ['encoding', 'with a lost name heading', () => headed('?????,Phone,Phone 2'), 1],
    ['encoding', 'in UTF-16 without a mark', () => Buffer.from(CLEAN, 'utf16le')],
    ['quote', 'with an unclosed quote', () => CLEAN.replace('Child B', '"Child B'), 3],
    ['quote', 'with ditto marks', () => 'Name,Phone\nA,0770000101\nB,"\nC,0740000103\nD,"\n', 3],
    ['type', 'as a PDF', () => '%PDF-1.7\n1 0 obj'],
    ['type', 'as another kind of zip', () => Buffer.from(zipSync({ 'a.xml': strToU8('<a/>') }))],
    ['damaged', 'as an empty .xls', () => cfb],
    ['damaged', 'when cut short', () => fixture('numbers-as-numbers.xlsx').subarray(0, 900)],
    ['too_large', 'past the row limit', () => `Phone${'\n0770000101'.repeat(ROSTER_MAX_ROWS + 1)}`],
    [
      'too_large',
      'when very wide',
      () => `Phone\n${','.repeat(20_000)}${'\n0770000101'.repeat(99)}`,
    ],
    ['too_large', 'as a zip bomb', () => withSheetXml((xml) => xml + ' '.repeat(41 * 2 ** 20))],
    [
      'too_large',
      'with one far-off cell',
      () => withSheetXml((xml) => xml.replace('</sheetData>', far)),
    ],
  ])('%s: %s', async (reason, _, file, row) => {
    await expect(read(file())).rejects.toMatchObject({ reason, row });
  });
});
