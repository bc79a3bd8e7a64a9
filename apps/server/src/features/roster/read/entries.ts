import { MAX_GUARDIANS } from '@makerspace/domain/students/limits';
import { parsePublicCode } from '@makerspace/domain/students/public-code';

import type { Fault } from '../remarks';
import type { Columns } from './columns';
import { type PhoneFault, readPhones } from './phones';
import { comparable, hasLostLetters, hasLostWords } from './words';

/** One usable row. */
export interface Entry {
  /** As a spreadsheet numbers it. */
  row: number;
  /** For comparing only, and empty if the row has none. It must never be stored or logged. */
  name: string;
  nameHasLostLetters: boolean;
  phones: string[];
  /** Whether the row also holds a landline or a foreign number. */
  skippedPhone: boolean;
  courses: string[];
  publicCode: string | null;
}

/** A real number that cannot receive a sign-in code. Beside a mobile, it spoils nothing. */
const isUnreachable = (fault: PhoneFault): boolean =>
  fault === 'phone_landline' || fault === 'phone_foreign';

function readEntry(row: number, cells: string[], columns: Columns): Entry | Fault['code'] {
  const under = (kind: keyof Columns): string[] =>
    columns[kind].flatMap((column) => cells[column] || []);

  const [typedCode] = under('studentId').filter(comparable);
  const publicCode = typedCode ? parsePublicCode(typedCode) : null;
  if (typedCode && !publicCode) return 'id_unknown';

  const numbers = under('phone').map(readPhones);
  const phones = [...new Set(numbers.flatMap(({ mobiles }) => mobiles))];
  const faults = numbers.flatMap(({ faults }) => faults);
  const fault = faults.find((fault) => phones.length === 0 || !isUnreachable(fault));
  if (fault) return fault;
  if (phones.length === 0 && !publicCode) return 'phone_missing';
  if (phones.length > MAX_GUARDIANS) return 'phone_too_many';

  const names = under('name');
  const isNameLost = names.some(hasLostWords);
  if (isNameLost && !publicCode) return 'name_unreadable';

  return {
    row,
    // Sorted, so that the order of "First name" and "Surname" columns does not matter.
    name: isNameLost ? '' : names.map(comparable).sort().join(''),
    nameHasLostLetters: names.some(hasLostLetters),
    phones,
    skippedPhone: faults.length > 0,
    courses: under('course').filter((cell) => comparable(cell) || hasLostWords(cell)),
    publicCode,
  };
}

const TOTAL = /^(grand)?total$|^(මුළු)?එකතුව$|^மொத்தம்$/;

/** A total, a ruled line, an empty row, or one numbered in advance and never filled in. */
function isNoChild(cells: string[], columns: Columns): boolean {
  const contents = cells.map(comparable);
  if (TOTAL.test(contents.find(Boolean) ?? '')) return true;
  return (
    !cells.some(hasLostWords) &&
    contents.every((text, at) => (columns.phone.includes(at) ? /^0?$/ : /^\d{0,5}$/).test(text))
  );
}

export function readEntries(
  rows: string[][],
  headingIndex: number,
  columns: Columns,
): { entries: Entry[]; problems: Fault[] } {
  const headings = comparable(rows[headingIndex]?.join() ?? '');
  const entries: Entry[] = [];
  const problems: Fault[] = [];

  for (const [index, cells] of rows.entries()) {
    if (index <= headingIndex) continue;
    // Headings are often repeated for the next printed page.
    if (isNoChild(cells, columns) || comparable(cells.join()) === headings) continue;
    const entry = readEntry(index + 1, cells, columns);
    if (typeof entry === 'string') problems.push({ row: index + 1, code: entry });
    else entries.push(entry);
  }
  return { entries, problems };
}
