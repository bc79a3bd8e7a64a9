export type RefusalCode =
  | 'not_a_pdf'
  | 'pdf_password'
  | 'pdf_truncated'
  | 'pdf_damaged'
  | 'pdf_unsupported'
  | 'not_an_image'
  | 'image_heic'
  | 'image_damaged'
  | 'image_too_many_pixels';

/** The file is at fault, and the person who sent it can be told how. */
export class Refusal extends Error {
  constructor(readonly code: RefusalCode) {
    super(code);
  }
}

/** The size of the largest picture, and for a PDF its pages and its bytes once cleaned. */
export interface Measures {
  width: number;
  height: number;
  pages?: number;
  bytes?: number;
}

export type CleaningResult = Measures | { refused: RefusalCode };

/**
 * A job is a scratch folder, so no file passes through the server's memory. Cleaning reads `upload`
 * there, and writes one file for each picture size, and `pdf` if it is one. Drawing reads `pdf`,
 * and writes `public` and a `page-N` for each page.
 */
export interface PdfTask {
  step: 'clean' | 'draw';
  folder: string;
}

/** A worker's errors lose their class on the way to the server, so a refusal goes as a result. */
export function asResult(error: unknown): CleaningResult {
  if (error instanceof Refusal) return { refused: error.code };
  throw error;
}
