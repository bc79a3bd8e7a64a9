import { type FileKind, MAX_PUBLIC_PAGES } from '@makerspace/domain/projects/limits';

import { createWorkerPool } from '../../../platform/workers/pool';
import { hitLimit } from '../../../platform/workers/protocol';
import { projectProblems } from '../problems';
import type { CleaningResult, Measures, PdfTask } from './job';

// One pool each, so that a slow PDF holds up nobody's photos.
const pdfs = createWorkerPool<PdfTask, CleaningResult>({
  name: 'project-pdf',
  memoryLimitMb: 512,
  timeLimitMs: 90_000,
  concurrency: 1,
});
const images = createWorkerPool<string, CleaningResult>({
  name: 'project-image',
  memoryLimitMb: 384,
  timeLimitMs: 45_000,
  concurrency: 1,
});

/** What is known of a cleaned file. An image's `pages`, `bytes` and `publicBytes` are 0. */
export interface Cleaned extends Required<Measures> {
  kind: FileKind;
  publicBytes: number;
}

/** Resolves with the public copy's size, or 0 if the PDF is too long or too complex to have one. */
export async function drawPages(folder: string, pages: number): Promise<number> {
  if (pages > MAX_PUBLIC_PAGES) return 0;
  try {
    const result = await pdfs.run({ step: 'draw', folder });
    return 'refused' in result ? 0 : (result.bytes ?? 0);
  } catch (error) {
    if (hitLimit(error)) return 0;
    throw error;
  }
}

/** Cleans the upload in a scratch folder, or throws the problem that names what is wrong with it. */
export async function cleanUpload(kind: FileKind, folder: string): Promise<Cleaned> {
  const cleaning = kind === 'pdf' ? pdfs.run({ step: 'clean', folder }) : images.run(folder);
  const result = await cleaning.catch((error: unknown) => {
    throw hitLimit(error) ? projectProblems.file_too_complex() : error;
  });
  if ('refused' in result) throw projectProblems[result.refused]();
  const { width, height, pages = 0, bytes = 0 } = result;
  const publicBytes = kind === 'pdf' ? await drawPages(folder, pages) : 0;
  return { kind, width, height, pages, bytes, publicBytes };
}
