import { AVATAR_KEYS } from '@makerspace/domain/avatars/keys';
import { line } from '@makerspace/domain/fields';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { typesetCertificate } from '../../src/features/certificates/typeset';
import { HARD_WORDS, readPdf, SAMPLE_JOB, scanQrCode } from './support';

const typeset = (fields = {}) => typesetCertificate({ ...SAMPLE_JOB, ...fields });
const run = (first: number, length: number) =>
  String.fromCodePoint(...Array.from({ length }, (_, index) => first + index));
const unspaced = (text: string) => text.replace(/\s/g, '');

test('it is one tagged PDF/A page of A4, under 100 kB, with a link to its page', async () => {
  const pdf = typeset();
  const { pages, originalWidth, originalHeight } = await readPdf(pdf);
  expect([pages, Math.round(originalWidth), Math.round(originalHeight)]).toEqual([1, 842, 595]);
  expect(pdf.length).toBeLessThan(100_000);
  const source = Buffer.from(pdf).toString('latin1');
  expect(source).toMatch(/pdfaid:part>2<.*pdfaid:conformance>A</s);
  expect(source).toMatch(/\/Marked true/);
  expect(source).toContain('/StructTreeRoot');
  expect(source).toContain('/Alt (Peacock)');
  expect(source).toContain(`/URI (${SAMPLE_JOB.verifyUrl})`);
});

test("it prints each field as text, in three languages and in Colombo's dates", async () => {
  const { text } = await readPdf(typeset());
  for (const printed of [
    ...['Certificate', 'சான்றிதழ்', 'සහතිකය', 'DS-4K7Q2', 'Robotics and Electronics'],
    ...['Kandy Makerspace, Kandy', '7 September – 18 December 2026', '6 January 2027'],
    ...['2027 ජනවාරි 6', '7K2M-9QXD-4TB0-HW3E', 'hub.example/verify'],
  ]) {
    expect(unspaced(text)).toContain(unspaced(printed));
  }
  expect(text).not.toMatch(/%|SPECIMEN/);
  expect((await readPdf(typeset({ isSpecimen: true }))).text).toContain('SPECIMEN');
});

test('its QR code scans, for a long address too', async () => {
  const verifyUrl = `https://${'makerspace.'.repeat(8)}example/verify/${SAMPLE_JOB.verifyCode}`;
  expect(await scanQrCode(typeset())).toBe(SAMPLE_JOB.verifyUrl);
  expect(await scanQrCode(typeset({ verifyUrl }))).toBe(verifyUrl);
});

test('every avatar prints', () => {
  const files = AVATAR_KEYS.map((avatarKey) => Buffer.from(typeset({ avatarKey })).toString('hex'));
  expect(new Set(files).size).toBe(AVATAR_KEYS.length);
});

test.each([...HARD_WORDS, '#panic("x") $x$ *b* <l> @r \\ // `c` ]', '"Quotes" -- and ... dots'])(
  'the title %s comes back as text',
  async (courseTitle) => {
    const { text } = await readPdf(typeset({ courseTitle }));
    expect(unspaced(text)).toContain(unspaced(courseTitle));
  },
);

test('what no font can draw is marked, and the rest is kept', async () => {
  const { text } = await readPdf(typeset({ courseTitle: 'Origami 折紙 club' }));
  expect(unspaced(text)).toContain('Origami\ufffd\ufffdclub');
});

test.each([
  ['one long word', 'W'.repeat(160)],
  ['wide Tamil with no spaces', 'ணௌ'.repeat(80)],
  ['Sinhala conjuncts with no spaces', 'ක්‍රෞ'.repeat(32)],
  ['many words', 'Robotics ரோபோட்டிக்ஸ் තාක්ෂණය '.repeat(5)],
  ['a different emoji for each character', run(0x1f400, 160)],
])('%s stays inside its place, and under the size limit', async (_, title) => {
  const pdf = typeset({ courseTitle: title, hubName: [...title].slice(-120).join('') });
  expect(pdf.length).toBeLessThan(100_000);
  const [long, short] = [await readPdf(pdf, 1), await readPdf(typeset(), 1)];
  expect(long.pages).toBe(1);

  const { width, data } = long.picture;
  const trespasses = data.filter((value, index) => {
    const [x, y] = [(index >> 2) % width, (index >> 2) / width].map((pt) => (pt * 25.4) / 72);
    const inTitle = x > 28 && x < 269 && y > 114 && y < 146;
    const inHub = x > 28 && x < 168 && y > 156.5 && y < 169;
    return value !== short.picture.data[index] && !inTitle && !inHub;
  });
  expect(trespasses.length).toBe(0);
});

test('no title or hub name that the app accepts can make it fail', () => {
  const between = (min: number, max: number) =>
    fc.integer({ min, max }).map((point) => String.fromCodePoint(point));
  const unit = fc.oneof(
    between(0x20, 0x36f),
    between(0xb80, 0xbff),
    between(0xd80, 0xdff),
    between(0x1f1e6, 0x1faff),
    between(0, 0xffff),
    between(0, 0x10ffff),
    fc.constantFrom(...' \u200c\u200d\ufe0f\u0dca\u0bcd\u20e3\u202e\ufeff\ufffe\u00ad\ue000'),
  );
  const accepted = (maxLength: number) =>
    fc
      .oneof(fc.string({ unit, maxLength: 3 }), fc.string({ unit, maxLength, size: 'max' }))
      .map((typed) => line(maxLength).safeParse(typed).data)
      .filter(Boolean);
  fc.assert(
    fc.property(accepted(160), accepted(120), (courseTitle, hubName) => {
      expect(typeset({ courseTitle, hubName }).length).toBeLessThan(100_000);
    }),
    { seed: 4, numRuns: 150, examples: [['\u200d', '\u200b']] },
  );
});
