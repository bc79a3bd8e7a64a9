import { create, type Font } from 'fontkit';

import { Problem } from '../http/problem';
import { readFonts } from './fonts';

let fonts: Font[] | undefined;
const graphemes = new Intl.Segmenter('en', { granularity: 'grapheme' });

/** Invisible characters, but for the joiners that shape Sinhala, Tamil and emoji. */
const INVISIBLE = /(?![\u200c\u200d])[\p{Default_Ignorable_Code_Point}\p{Cc}]/gu;

/** Forty characters with no space, up to a point that is not inside a conjunct. */
const LONG_RUN = /(\S{40,}?(?<![\u200d\u0dca\u0bcd])(?=[\p{L}\p{N}\p{Extended_Pictographic}]))/u;

/** A letter and its marks are shaped together, so one font has to hold them all. */
function canDraw(grapheme: string): boolean {
  const characters = [...grapheme.replace(/[\u200c\u200d]/g, '')];
  fonts ??= readFonts().map((file) => create(file) as Font);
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

/** Refuses texts that a PDF could not show, naming the characters. Unchanged ones may stay. */
export function requirePrintable<Name extends string>(
  texts: Record<Name, string>,
  before?: Record<NoInfer<Name>, string>,
): void {
  const refused = (Object.keys(texts) as Name[])
    .filter((name) => texts[name] !== before?.[name])
    .flatMap((name) =>
      Array.from(graphemes.segment(texts[name].replace(INVISIBLE, '')))
        .filter(({ segment }) => !canDraw(segment))
        .map(({ segment }) => ({ name, segment })),
    );
  if (refused.length === 0) return;
  const fields = [...new Set(refused.map(({ name }) => name))];
  const characters = [...new Set(refused.map(({ segment }) => segment))].join(' ');
  const message = `A certificate cannot print these characters: ${characters}`;
  throw new Problem(400, 'unprintable', message, { fields, characters });
}

/** Words with their spaces, each in pieces that are short enough for a line. */
export function breakable(text: string): string[][] {
  return text.split(/(?<= )/).map((word) => word.split(LONG_RUN).filter(Boolean));
}
