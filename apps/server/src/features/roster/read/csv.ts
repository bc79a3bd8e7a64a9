import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { CsvError, parse } from 'csv-parse/sync';

import { findHeadings, HEADING_SEARCH_ROWS, LAST_ROW } from './headings';
import { sensesOf, speaksOf } from './meaning';
import { hasMobile } from './phones';
import { Refusal } from './refusal';
import type { Sheet } from './sheet';

const SEPARATORS = [',', ';', '\t', '|'];
/** Excel reads this first line and hides it, so it has no row number. */
const SEPARATOR_LINE = /^"?sep=(.)"?(?:\r\n?|\n)/i;
const BLANK = /[\s,;|]/;

/** Excel can write a million rows of bare separators below the data. */
function withoutBlankEnd(text: string): string {
  let end = text.length;
  while (end > 0 && BLANK.test(text.charAt(end - 1))) end--;
  return text.slice(0, end);
}

/** The first rows, and the row at which a quotation mark was opened and never closed. */
function split(
  text: string,
  delimiter: string,
  maxRows: number,
): { rows: string[][]; openQuoteRow?: number } {
  const rows: string[][] = [];
  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      to: maxRows,
      on_record: (cells) => {
        rows.push(cells.map((cell) => cell.trim()));
        return null;
      },
    });
    return { rows };
  } catch (error) {
    if (error instanceof CsvError) return { rows, openQuoteRow: rows.length + 1 };
    throw error;
  }
}

/** Two stray quotation marks, such as ditto marks, fold the rows between them into one cell. */
function holdsOtherRows(cell: string, separator: string): boolean {
  const [, ...laterLines] = cell.split(/[\r\n]+/);
  return laterLines.some((line) => {
    const [first = '', ...rest] = line.split(separator);
    return !hasMobile(first) && rest.some((part) => part.trim() === '' || hasMobile(part));
  });
}

export function readCsv(bytes: Uint8Array): Sheet {
  const decoded = legacyHookDecode(bytes, 'utf-8');
  const [declaration = '', declared] = SEPARATOR_LINE.exec(decoded) ?? [];
  const text = withoutBlankEnd(decoded.slice(declaration.length));

  // The right separator is the one under which the headings make most sense.
  const { separator } = (declared ? [declared] : SEPARATORS)
    .map((separator) => ({
      separator,
      score: findHeadings(split(text, separator, HEADING_SEARCH_ROWS).rows)?.score ?? 0,
    }))
    .reduce((best, next) => (next.score > best.score ? next : best));

  const { rows, openQuoteRow } = split(text, separator, LAST_ROW + 1);
  const headings = findHeadings(rows);
  const sheet = { name: '', rows, spans: [], hidden: { rows: 0, columns: 0 } };
  if (!headings) return sheet;
  const isRead = (rows[headings.last] ?? [])
    .map(sensesOf)
    .map(
      (senses) =>
        speaksOf(senses, 'phone', 'guardian', 'child', 'name', 'course') && !senses.has('detail'),
    );

  const folded = rows.findIndex((cells) =>
    cells.some((cell, column) => isRead[column] && holdsOtherRows(cell, separator)),
  );
  if (folded >= 0) throw new Refusal('quote', folded + 1);
  if (openQuoteRow) throw new Refusal('quote', openQuoteRow);
  return sheet;
}
