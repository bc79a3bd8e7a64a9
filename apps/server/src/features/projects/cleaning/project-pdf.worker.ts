import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { serveJobs } from '../../../platform/workers/serve';
import { asResult, type Measures, type PdfTask, Refusal } from './job';
import { drawPublicCopy } from './pdf-drawing';
import { drawFirstPage, readPages } from './pdf-reading';
import { rewritePdf } from './pdf-rewriting';
import { writePictures } from './pictures';

/** Both PDF libraries accept many files that were cut short, so the ending is checked here. */
function checkWhole(file: Buffer): void {
  if (!file.subarray(0, 1024).includes('%PDF-')) throw new Refusal('not_a_pdf');
  const end = file.lastIndexOf('%%EOF');
  // Each font's character map ends with the same marker, but only the file's follows `startxref`.
  const isTrailer = file.subarray(Math.max(0, end - 256), Math.max(0, end)).includes('startxref');
  // Padding may follow the marker. Objects may not: they are a later part whose own end is lost.
  if (!isTrailer || /^%%EOF\s*\d|obj|xref/.test(file.toString('latin1', end)))
    throw new Refusal('pdf_truncated');
}

async function clean(folder: string): Promise<Measures> {
  const upload = await readFile(join(folder, 'upload'));
  checkWhole(upload);
  const before = await readPages(upload);

  const cleaned = await rewritePdf(upload);
  // A second library confirms that the cleaning has lost nothing of the work.
  if (!isDeepStrictEqual(await readPages(cleaned), before)) throw new Refusal('pdf_unsupported');

  await writeFile(join(folder, 'pdf'), cleaned);
  const preview = await writePictures(folder, await drawFirstPage(cleaned), 'top');
  return { ...preview, pages: before.count, bytes: cleaned.length };
}

const STEPS = { clean, draw: drawPublicCopy };
serveJobs(({ step, folder }: PdfTask) => STEPS[step](folder).catch(asResult));
