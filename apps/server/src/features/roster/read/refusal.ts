export type RefusalReason =
  | 'type'
  | 'password'
  | 'hidden'
  | 'damaged'
  | 'encoding'
  | 'quote'
  | 'no_headings'
  | 'no_rows'
  | 'no_such_sheet'
  | 'too_large';

/** The whole file is unusable. It carries no text from the file, so it is safe to log. */
export class Refusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly row?: number,
  ) {
    super(reason);
  }
}
