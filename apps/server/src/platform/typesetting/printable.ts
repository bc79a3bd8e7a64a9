import { create, type Font } from 'fontkit';

import { readFonts } from './fonts';

const fonts = readFonts().map((file) => create(file) as Font);
const graphemes = new Intl.Segmenter('en', { granularity: 'grapheme' });

/** Invisible characters, but for the joiners that shape Sinhala, Tamil and emoji. */
const INVISIBLE = /(?![\u200c\u200d])[\p{Default_Ignorable_Code_Point}\p{Cc}]/gu;

/** Forty characters with no space, up to a point that is not inside a conjunct. */
const LONG_RUN = /(\S{40,}?(?<![\u200d\u0dca\u0bcd])(?=[\p{L}\p{N}\p{Extended_Pictographic}]))/u;

/** A letter and its marks are shaped together, so one font has to hold them all. */
function canDraw(grapheme: string): boolean {
  const characters = [...grapheme.replace(/[\u200c\u200d]/g, '')];
  return (
    !/\p{Co}/u.test(grapheme) &&
    fonts.some((font) =>
      characters.every((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)),
    )
  );
}

/** PDF/A forbids a missing glyph, so whatever no font can draw becomes U+FFFD. */
export function printable(text: string): string {
  return Array.from(graphemes.segment(text.replace(INVISIBLE, '')), ({ segment }) =>
    canDraw(segment) ? segment : '\ufffd',
  ).join('');
}

/** Words with their spaces, each in pieces that are short enough for a line. */
export function breakable(text: string): string[][] {
  return text.split(/(?<= )/).map((word) => word.split(LONG_RUN).filter(Boolean));
}
