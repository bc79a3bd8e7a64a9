import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { PDFDocument } from '@cantoo/pdf-lib';

import type { Measures } from './job';
import { drawPage, withDocument } from './pdf-reading';
import { encode, type Rendition } from './pictures';

/** 200 dots an inch, which prints small type cleanly. */
const DOTS_PER_POINT = 200 / 72;

/** In points. A small page gets as many dots as A4 does, and a poster as many as A3. */
const [A4_SIDE, A3_SIDE] = [842, 1191];

/** A busy page gives up dots to stay near this many bytes for each, but never goes under 170 an inch. */
const A4_BUDGET = 300_000;
const MIN_SCALE = 0.85;

const PREVIEW: Rendition = {
  side: 1400,
  fit: 'inside',
  format: 'webp',
  budget: 120_000,
  minScale: 1,
};

/**
 * Makes a new PDF of one picture for each page. Nothing else of the original goes into it, so what
 * is covered, cropped away, white on white or off the page cannot be recovered.
 */
export async function drawPublicCopy(folder: string): Promise<Measures> {
  const copy = await PDFDocument.create({ updateMetadata: false });
  await withDocument(await readFile(join(folder, 'pdf')), async (document) => {
    for (const page of document.pages()) {
      const { originalWidth: width, originalHeight: height } = page.getOriginalSize();
      const points = Math.min(Math.max(width, height, A4_SIDE), A3_SIDE);
      const side = Math.round(points * DOTS_PER_POINT);
      const budget = A4_BUDGET * (points / A4_SIDE) ** 2;
      const pixels = await drawPage(page, side);
      const picture = await encode(pixels, {
        side,
        fit: 'inside',
        format: 'jpeg',
        budget,
        minScale: MIN_SCALE,
      });
      copy.addPage([width, height]).drawImage(await copy.embedJpg(picture), { width, height });
      await writeFile(join(folder, `page-${page.number + 1}`), await encode(pixels, PREVIEW));
    }
  });
  const bytes = await copy.save();
  await writeFile(join(folder, 'public'), bytes);
  return { ...copy.getPage(0).getSize(), pages: copy.getPageCount(), bytes: bytes.length };
}
