import { AVATAR_KEYS } from '@makerspace/domain/avatars/keys';
import { line } from '@makerspace/domain/fields';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { typesetCertificate, typesetCourseFile } from '../../src/features/certificates/typeset';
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
    ...[SAMPLE_JOB.summary, 'Hours taught: 22.5', 'Signature', 'Stamp'],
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

test('with no summary or hours, neither is mentioned', async () => {
  const { text } = await readPdf(typeset({ summary: '', hoursTaught: null }));
  expect(text).toContain('Robotics and Electronics');
  expect(text).not.toMatch(/Hours|none|null/);
});

test('a course of 80 with long texts is one file under 2 MB, with its list at the end', async () => {
  const courseTitle = 'ரோபோட்டிக்ஸ் மற்றும் இலத்திரனியல் '.repeat(4);
  const certificates = Array.from({ length: 80 }, (_, index) => ({
    ...SAMPLE_JOB,
    courseTitle,
    summary: 'රොබෝ තාක්ෂණය සහ පරිපථ ගොඩනැගීම '.repeat(7),
    publicCode: `DS-${10_001 + index}`,
    avatarKey: AVATAR_KEYS[index % AVATAR_KEYS.length],
    verifyUrl: `${SAMPLE_JOB.verifyUrl.slice(0, -2)}${index + 10}`,
  }));
  const pdf = typesetCourseFile({ courseTitle, certificates });
  expect(pdf.length).toBeLessThan(2_000_000);
  const { pages, text } = await readPdf(pdf, 0, 81);
  expect(pages).toBe(82);
  expect(text).toContain('Hand-out list');
  expect(text.match(/DS-\d{5}/g)).toEqual(certificates.slice(40).map((it) => it.publicCode));
  expect(await scanQrCode(pdf, 79, 0.7)).toBe(certificates[79].verifyUrl);
});

test.each([
  ['one long word', 'W'.repeat(160)],
  ['wide Tamil with no spaces', 'ணௌ'.repeat(80)],
  ['Sinhala conjuncts with no spaces', 'ක්‍රෞ'.repeat(32)],
  ['many words', 'Robotics ரோபோட்டிக்ஸ் තාක්ෂණය '.repeat(5)],
  ['a different emoji for each character', run(0x1f400, 160)],
])('%s stays inside its place, and within what the file check reads', async (_, title) => {
  const pdf = typeset({
    courseTitle: title,
    summary: title + title,
    hubName: [...title].slice(-120).join(''),
  });
  expect(pdf.length).toBeLessThan(1_000_000);
  const [long, short] = [await readPdf(pdf, 1), await readPdf(typeset(), 1)];
  expect(long.pages).toBe(1);

  const { width, data } = long.picture;
  const trespasses = data.filter((value, index) => {
    const [x, y] = [(index >> 2) % width, (index >> 2) / width].map((pt) => (pt * 25.4) / 72);
    const inTitle = x > 28 && x < 269 && y > 102 && y < 131.5;
    const inHub = x > 24 && x < 159 && y > 146 && y < 158;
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
