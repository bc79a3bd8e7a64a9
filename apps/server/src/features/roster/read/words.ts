/**
 * The words of a cell, without case, punctuation or invisible characters. Joiners are dropped
 * because keyboards disagree about them. This is for comparing only, never for showing.
 */
export function wordsOf(cell: string): string[] {
  return (
    cell
      .replace(/\p{Cf}/gu, '')
      .normalize('NFKC')
      .toLowerCase()
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}

/** Equal for two spellings that differ only in case, spacing or punctuation. */
export function comparable(cell: string): string {
  return wordsOf(cell).join('');
}

/** Excel's plain CSV writes `?` for each Sinhala or Tamil letter; other code pages give U+FFFD. */
export function hasLostWords(cell: string): boolean {
  return /[?\ufffd]{2}/.test(cell);
}

export function hasLostLetters(cell: string): boolean {
  return /[?\ufffd]/.test(cell);
}
