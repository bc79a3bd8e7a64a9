import { readdirSync, readFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { crc32, deflateSync } from 'node:zlib';

import { PDFDocument, PDFHexString, PDFName, PDFString } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { cleanUpload } from '../../src/features/projects/cleaning/clean';
import { blankJpeg2000 } from '../../src/features/projects/cleaning/photo-metadata';
import { withScratchFolder } from '../../src/platform/files/scratch';
import { CANARY, everythingIn, fixture, lookOf, makePdf, makePhoto } from './files';

const clean = (kind, upload) =>
  withScratchFolder(async (folder) => {
    await writeFile(join(folder, 'upload'), upload);
    const measures = await cleanUpload(kind, folder);
    const read = (name) => readFile(join(folder, name)).catch(() => undefined);
    const [pdf, thumb, medium, full] = await Promise.all(
      ['pdf', 'thumb', 'medium', 'full'].map(read),
    );
    return { ...measures, pdf, thumb, medium, full };
  });

const canary = PDFString.of(CANARY);
const photo = fixture('photo-with-gps.jpg');
const set = (pdf, dictionary, entries) => {
  for (const [key, value] of pdf.context.obj(entries).entries()) dictionary.set(key, value);
};
const onCatalog = (entries) => (pdf) => set(pdf, pdf.catalog, entries(pdf));
const onPage = (entries) => (pdf) => set(pdf, pdf.getPage(0).node, entries(pdf));
const stream = (pdf, content, entries = {}) =>
  pdf.context.register(pdf.context.stream(content, entries));
const note = (entries) =>
  onPage((pdf) => ({ Annots: [{ Rect: [9, 9, 40, 40], ...entries(pdf) }] }));
const draw = (pdf, commands) => pdf.getPage(0).node.addContentStream(stream(pdf, commands));
const drawPhoto = (content, entries) => (pdf) => {
  const image = { Subtype: 'Image', Width: 400, Height: 300, BitsPerComponent: 8 };
  const ref = stream(pdf, content, { ...image, ColorSpace: 'DeviceRGB', ...entries });
  pdf.getPage(0).node.setXObject(PDFName.of('AA'), ref);
  draw(pdf, 'q 120 0 0 90 0 0 cm /AA Do Q');
};
const inlinePhoto = (filter, content) =>
  Buffer.concat([
    Buffer.from(`q 120 0 0 90 0 0 cm BI /W 400 /H 300 /BPC 8 /CS /RGB /F ${filter} ID `),
    content,
    Buffer.from('\nEI Q'),
  ]);
const script = { S: 'JavaScript', JS: canary };

const HIDING_PLACES = {
  'the document info': (pdf) => pdf.setAuthor(CANARY),
  "a page's XMP": onPage((pdf) => ({ Metadata: stream(pdf, CANARY) })),
  'an object that nothing links to': (pdf) => stream(pdf, CANARY),
  "an editor's private data": onPage(() => ({ PieceInfo: { Editor: { Private: canary } } })),
  'a key that nobody has heard of': onCatalog(() => ({ Owner: canary })),
  'an attachment': (pdf) => pdf.attach(Buffer.from(CANARY), `${CANARY}.txt`),
  'a script': (pdf) => pdf.addJavaScript('main', `alert("${CANARY}")`),
  'a script that runs on opening': onCatalog(() => ({ OpenAction: script })),
  "a note's author": note(() => ({ Subtype: 'Square', T: PDFHexString.fromText(CANARY) })),
  "a note's private data": note(() => ({ Subtype: 'Square', 'AAPL:AKExtras': { By: canary } })),
  'a file pinned to a page': note((pdf) => ({
    Subtype: 'FileAttachment',
    Contents: canary,
    FS: { F: canary, EF: { F: stream(pdf, CANARY) } },
    AP: { N: stream(pdf, '0 0 9 9 re f', { Subtype: 'Form', BBox: [0, 0, 9, 9] }) },
  })),
  "a link's script": note(() => ({ Subtype: 'Link', A: script, AA: { E: script } })),
  'a script after a link': note(() => ({ Subtype: 'Link', A: { S: 'GoTo', Next: script } })),
  'a link to a local file': note(() => ({
    Subtype: 'Link',
    Contents: PDFString.of(`file:///home/${CANARY}/a.txt`),
    A: { S: 'URI', URI: PDFString.of(`file:///home/${CANARY}/a.txt`) },
  })),
  'a signature': note(() => ({
    Subtype: 'Widget',
    FT: 'Sig',
    V: { Type: 'Sig', Name: canary, Location: canary, ByteRange: [0, 0, 0, 0] },
  })),
  "a picture's description by its file name": onCatalog(() => ({
    StructTreeRoot: {
      K: { S: 'Figure', Alt: PDFHexString.fromText(`C:\\Users\\${CANARY}\\a.png`) },
    },
  })),
  'a deleted page that a bookmark links to': onCatalog((pdf) => ({
    Outlines: {
      First: {
        Dest: [
          pdf.context.register(pdf.context.obj({ Type: 'Page', Contents: stream(pdf, CANARY) })),
        ],
      },
    },
  })),
  "a photo's EXIF": drawPhoto(photo, { Filter: 'DCTDecode' }),
  "a photo's source path": drawPhoto(photo, { Filter: 'DCTDecode', 'PTEX.FileName': canary }),
  "what follows a photo's end": drawPhoto(Buffer.concat([photo, photo]), { Filter: ['DCTDecode'] }),
  'a compressed photo': drawPhoto(deflateSync(photo), { Filter: ['FlateDecode', 'DCTDecode'] }),
  'a photo among the drawing commands': (pdf) => draw(pdf, inlinePhoto('/DCT', photo)),
};

async function expectCleaned(upload) {
  expect(await everythingIn(upload)).toContain(CANARY);
  const { pdf } = await clean('pdf', upload);
  const found = await everythingIn(pdf);
  expect(found).not.toContain(CANARY);
  expect(found).not.toMatch(/Exif|xmpmeta|JavaScript|EmbeddedFile/);
  expect(await lookOf(pdf)).toEqual(await lookOf(upload));
  return found;
}

describe('a cleaned PDF looks the same, and keeps nothing of', () => {
  test.each(Object.entries(HIDING_PLACES))('%s', async (_, hide) => {
    await expectCleaned(await makePdf(hide));
  });

  test('the sample with a located photo', () => expectCleaned(fixture('photo-with-gps.pdf')));

  test('an earlier revision', async () => {
    const first = await makePdf(onPage((pdf) => ({ Contents: stream(pdf, `% ${CANARY}`) })));
    const pdf = await PDFDocument.load(first, { forIncrementalUpdate: true });
    onPage(() => ({ Contents: stream(pdf, '0 0 50 50 re f') }))(pdf);
    const revised = Buffer.from(await pdf.save());
    expect(revised.subarray(0, first.length)).toEqual(first);
    await expectCleaned(revised);
  });

  test('a file that is encrypted but opens without a password', async () => {
    expect(await expectCleaned(fixture('printing-forbidden.pdf'))).toContain('a) b\\ c');
  });
});

test('web links, the words of notes and descriptions of pictures stay', async () => {
  const upload = await makePdf((pdf) => {
    const A = { S: 'URI', URI: PDFString.of('https://example.org/robot') };
    note(() => ({ Subtype: 'Link', A, Contents: PDFString.of('Well done') }))(pdf);
    onCatalog(() => ({ StructTreeRoot: { K: { S: 'Figure', Alt: PDFString.of('A motor') } } }))(
      pdf,
    );
  });
  const found = await everythingIn((await clean('pdf', upload)).pdf);
  for (const kept of ['example.org/robot', 'Well done', 'A motor']) expect(found).toContain(kept);
});

test("a JPEG 2000 photo's boxes and comments are blanked, and its picture is not", () => {
  const box = (type, body) =>
    Buffer.concat([Buffer.of(0, 0, 0, body.length + 8), Buffer.from(type + body, 'latin1')]);
  const codestream = `\xff\x4f\xff\x64\0\x0d\0\x01${CANARY}\xff\x90pixels`;
  const file = Buffer.concat([box('jp2h', 'size'), box('uuid', CANARY), box('jp2c', codestream)]);
  blankJpeg2000(file);
  expect(file.toString('latin1')).toMatch(/jp2hsize.{4}free\0{9}.{4}jp2c.{8} {9}\xff\x90pixels$/s);
});

describe('a refusal names its cause', () => {
  const hugePng = async () => {
    const png = await sharp(await makePhoto())
      .png()
      .toBuffer();
    png.writeUInt32BE(30_000, 16);
    png.writeUInt32BE(30_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    return png;
  };
  const cutAfterFontMap = async () => {
    const map = '%%EndResource\n%%EOF\n';
    const whole = Buffer.from(await makePdf(onPage((pdf) => ({ Contents: stream(pdf, map) }))));
    return whole.subarray(0, whole.indexOf(map) + map.length);
  };
  const hexPhoto = Buffer.from(`${photo.toString('hex')}>`);

  test.each([
    ['pdf', 'pdf_password', () => fixture('needs-password.pdf')],
    ['pdf', 'not_a_pdf', () => photo],
    ['pdf', 'pdf_damaged', () => Buffer.from('%PDF-1.7\nnothing here\nstartxref\n9\n%%EOF\n')],
    ['pdf', 'pdf_truncated', cutAfterFontMap],
    [
      'pdf',
      'pdf_truncated',
      async () => Buffer.concat([await makePdf(), Buffer.from('\n9 0 obj <<')]),
    ],
    [
      'pdf',
      'pdf_unsupported',
      () => makePdf((pdf) => draw(pdf, inlinePhoto('[/AHx /DCT]', hexPhoto))),
    ],
    ['image', 'not_an_image', () => makePdf()],
    ['image', 'not_an_image', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ['image', 'image_heic', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['image', 'image_damaged', () => photo.subarray(0, -200)],
    ['image', 'image_too_many_pixels', hugePng],
  ])('%s: %s', async (kind, code, make) => {
    await expect(clean(kind, await make())).rejects.toMatchObject({ code });
  });

  test('a PDF cut off anywhere is truncated', () => {
    const whole = fixture('photo-with-gps.pdf');
    const refused = fc.asyncProperty(
      fc.integer({ min: 8, max: whole.length - 3 }),
      async (length) => {
        await expect(clean('pdf', whole.subarray(0, length))).rejects.toThrow('truncated');
      },
    );
    return fc.assert(refused, { seed: 5, numRuns: 40 });
  });

  test.each(['pdf', 'image'])(
    'a corrupted %s is cleaned or refused, and never fails the server',
    (kind) => {
      const whole = kind === 'pdf' ? fixture('photo-with-gps.pdf') : photo;
      const damage = fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), {
        minLength: 1,
        maxLength: 40,
      });
      const answered = fc.asyncProperty(fc.noBias(damage), async (changes) => {
        const upload = Buffer.from(whole);
        for (const [at, byte] of changes) upload[at] = byte;
        const status = await clean(kind, upload).then(
          () => 200,
          (error) => error.statusCode ?? error,
        );
        expect(status).toBeOneOf([200, 415, 422]);
      });
      return fc.assert(answered, { seed: 11, numRuns: 25 });
    },
  );

  test('a PDF that unpacks to more than the memory limit is stopped, and the next is cleaned', async () => {
    const packed = deflateSync(deflateSync(Buffer.alloc(700 * 2 ** 20, ' '), { level: 1 }));
    const Filter = ['FlateDecode', 'FlateDecode'];
    const upload = await makePdf(onPage((pdf) => ({ Contents: stream(pdf, packed, { Filter }) })));
    await expect(clean('pdf', upload)).rejects.toMatchObject({ code: 'file_too_complex' });
    await expect(clean('pdf', await makePdf(undefined, 3))).resolves.toMatchObject({ pages: 3 });
  });
});

describe('a picture', () => {
  test('keeps no metadata in any size', async () => {
    const { thumb, medium, full } = await clean('image', photo);
    for (const picture of [thumb, medium, full]) {
      expect(picture.includes(CANARY)).toBe(false);
      const { exif, xmp, iptc, icc } = await sharp(picture).metadata();
      expect([exif, xmp, iptc, icc].filter(Boolean)).toEqual([]);
    }
  });

  test('is turned upright and shrunk', async () => {
    const sideways = sharp(await makePhoto('red', 4000, 3000)).withMetadata({ orientation: 6 });
    const { width, height, full } = await clean('image', await sideways.toBuffer());
    expect([width, height]).toEqual([1200, 1600]);
    expect(await sharp(full).metadata()).toMatchObject({ width, height });
  });

  test.each(['png', 'webp', 'gif'])(
    'in %s, transparent and grey, lies on white',
    async (format) => {
      const clear = sharp({ create: { width: 9, height: 9, channels: 4, background: '#0000' } });
      const { full } = await clean(
        'image',
        await clear.toColourspace('b-w').toFormat(format).toBuffer(),
      );
      expect([...(await sharp(full).raw().toBuffer()).subarray(0, 3)]).toEqual([255, 255, 255]);
    },
  );

  test('of pure noise still fits its budgets', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 70 };
    const busy = sharp({ create: { width: 1600, height: 1200, channels: 3, noise } });
    const { thumb, medium, full } = await clean('image', await busy.jpeg().toBuffer());
    expect(thumb.length).toBeLessThanOrEqual(8500);
    expect(medium.length).toBeLessThanOrEqual(50_000);
    expect(full.length).toBeLessThanOrEqual(290_000);
  });
});

const samples = process.env.PDF_SAMPLES_DIR;
describe.runIf(samples)('the PDFs in PDF_SAMPLES_DIR', () => {
  const names = samples ? readdirSync(samples).filter((name) => name.endsWith('.pdf')) : [];
  test.each(names)('%s', async (name) => {
    const upload = readFileSync(join(samples, name));
    if (name.includes('password')) return expect(clean('pdf', upload)).rejects.toThrow(/password/);
    const { pdf, publicBytes } = await clean('pdf', upload);
    expect(publicBytes).toBeGreaterThan(0);
    expect(await lookOf(pdf)).toEqual(await lookOf(upload));
    expect(await everythingIn(pdf)).not.toMatch(/\/(Author|Producer|Creator|EmbeddedFile)|xmpmeta/);
  });
});
