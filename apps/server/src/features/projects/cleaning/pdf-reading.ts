import { type PDFiumDocument, PDFiumLibrary, type PDFiumPage } from '@hyzyla/pdfium';
import { FULL_IMAGE_SIDE } from '@makerspace/domain/projects/limits';

import { Refusal } from './job';
import type { Pixels } from './pictures';

/** Reading a page is slow, so a long document is sampled evenly. */
const SAMPLED_PAGES = 24;

const library = await PDFiumLibrary.init();

export async function withDocument<Result>(
  bytes: Uint8Array,
  use: (document: PDFiumDocument) => Result | Promise<Result>,
): Promise<Result> {
  const document = await library.loadDocument(bytes).catch((error: Error) => {
    throw new Refusal(/password|security/i.test(error.message) ? 'pdf_password' : 'pdf_damaged');
  });
  try {
    return await use(document);
  } finally {
    document.destroy();
  }
}

/** What a reader finds in a document, in a form that can be compared. */
export function readPages(bytes: Uint8Array): Promise<{ count: number; sample: unknown[] }> {
  return withDocument(bytes, (document) => {
    const count = document.getPageCount();
    if (count === 0) throw new Refusal('pdf_damaged');
    const length = Math.min(count, SAMPLED_PAGES);
    const sample = Array.from({ length }, (_, step) => {
      const page = document.getPage(Math.round((step * (count - 1)) / Math.max(1, length - 1)));
      const size = page.getOriginalSize();
      // A page that cannot be loaded has no size.
      if (!(size.originalWidth > 0)) throw new Refusal('pdf_damaged');
      return [size, page.getObjectCount(), page.getText()];
    });
    return { count, sample };
  });
}

/** The page as a reader shows it, `side` pixels along its longer edge. This closes the page. */
export async function drawPage(page: PDFiumPage, side: number): Promise<Pixels> {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  if (!(originalWidth > 0)) throw new Refusal('pdf_damaged');
  const scale = side / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({
    width: Math.max(1, Math.round(originalWidth * scale)),
    height: Math.max(1, Math.round(originalHeight * scale)),
    renderFormFields: true,
  });
  return { data, info: { width, height, channels: 4 } };
}

export function drawFirstPage(bytes: Uint8Array): Promise<Pixels> {
  return withDocument(bytes, (document) => drawPage(document.getPage(0), FULL_IMAGE_SIDE));
}
