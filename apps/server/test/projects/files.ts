import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { decodePDFRawStream, PDFDocument, PDFRawStream, StandardFonts } from '@cantoo/pdf-lib';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';

/** The fixtures hide this word, beside a location, wherever a file can hide something. */
export const CANARY = 'CANARYKID';

export const fixture = (name: string) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));

/** A PDF that says `My robot` on each page, after `edit` has done what it likes to it. */
export async function makePdf(edit: (pdf: PDFDocument) => unknown = () => {}, pages = 1) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (let page = 0; page < pages; page++)
    pdf.addPage([300, 200]).drawText('My robot', { x: 40, y: 150, font });
  await edit(pdf);
  return Buffer.from(await pdf.save({ useObjectStreams: false, updateFieldAppearances: false }));
}

export const makePhoto = (background = 'teal', width = 640, height = 480) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** All that can be dug out of a PDF: its bytes, its streams unpacked, and its hex strings. */
export async function everythingIn(bytes: Buffer) {
  const { context } = await PDFDocument.load(bytes, { updateMetadata: false, password: '' });
  const objects = context.enumerateIndirectObjects().map(([, object]) => {
    if (!(object instanceof PDFRawStream)) return object.toString();
    const outer = object.dict.clone();
    const filter = String(outer.lookup(context.obj('Filter')));
    const packing = filter.match(/FlateDecode|ASCIIHexDecode/g) ?? [];
    outer.set(context.obj('Filter'), context.obj(packing));
    const content = decodePDFRawStream(PDFRawStream.of(outer, object.contents)).decode();
    return object.dict.toString() + Buffer.from(content).toString('latin1');
  });
  return [bytes.toString('latin1'), ...objects]
    .join('\n')
    .replace(/<([\da-f]+)>/gi, (_, hex) => Buffer.from(hex, 'hex').toString('latin1'))
    .replaceAll('\0', '');
}

const pdfium = PDFiumLibrary.init();

/** The text and the pixels of every page. */
export async function lookOf(bytes: Buffer) {
  const document = await (await pdfium).loadDocument(bytes);
  const pages = [];
  for (const page of document.pages()) {
    const text = page.getText();
    const { data } = await page.render({ renderFormFields: true });
    pages.push({ text, pixels: hash('sha256', data) });
  }
  document.destroy();
  return pages;
}

/** Each page's size, and its pixels at 32 by 32, which two renderings of it agree on. */
export async function greyPages(bytes: Buffer) {
  const document = await (await pdfium).loadDocument(bytes);
  const pages = [];
  for (const page of document.pages()) {
    const { data, width, height } = await page.render({ renderFormFields: true });
    const small = sharp(data, { raw: { width, height, channels: 4 } }).resize(32, 32, {
      fit: 'fill',
    });
    pages.push({ size: [width, height], pixels: await small.greyscale().raw().toBuffer() });
  }
  document.destroy();
  return pages;
}

/** A page that shows a detailed photo far smaller than it was taken. */
export async function photoReport(width = 1600) {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  const photo = await sharp({ create: { width, height: width, channels: 3, noise } })
    .jpeg()
    .toBuffer();
  return makePdf(async (pdf) =>
    pdf.getPage(0).drawImage(await pdf.embedJpg(photo), { x: 40, y: 40, width: 40, height: 40 }),
  );
}
