import type { ColumnRole } from '@makerspace/domain/roster/answers';
import { MAX_GUARDIANS } from '@makerspace/domain/students/limits';
import { parsePublicCode } from '@makerspace/domain/students/public-code';

import type { Fault } from '../remarks';
import type { Arrangement } from './arrangement';
import { cellsUnder, type Column, withRole } from './columns';
import { hasMobile, type PhoneCell, type PhoneFault, readPhones } from './phones';
import type { Row } from './rows';
import { comparable, hasLostLetters, hasLostWords } from './words';

/** One child's usable row. */
export interface Entry {
  /** As a spreadsheet numbers it. */
  row: number;
  /** The child's further rows, in a list with a row for each guardian. */
  moreRows: number[];
  /** For comparing only, and empty if the row has none. It must never be stored or logged. */
  name: string;
  nameHasLostLetters: boolean;
  phones: string[];
  /** Whether the row also holds a landline or a foreign number. */
  skippedPhone: boolean;
  courses: string[];
  publicCode: string | null;
}

/** As a workbook holds it, and as a CSV file that was saved from one does. */
const ERROR_CELL = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!|CALC!|ERROR!)$/;
const COUNTRY_CODE = /country.?code/i;

/** A real number that cannot receive a sign-in code. Beside a mobile, it spoils nothing. */
const isUnreachable = (fault: PhoneFault): boolean =>
  fault === 'phone_landline' || fault === 'phone_foreign';

/** Without the country's code from the column before it, a foreign number could pass for ours. */
function numbersIn({ cells }: Row, columns: Column[]): PhoneCell[] {
  return columns.flatMap(({ role, index }, at) => {
    const typed = cells[index];
    if (role !== 'phone' || !typed) return [];
    const hasCode = COUNTRY_CODE.test(columns[at - 1]?.heading ?? '');
    const code = hasCode ? Number(cells[index - 1]?.replace(/\D/g, '')) : 0;
    return code && code !== 94 ? { mobiles: [], faults: ['phone_foreign'] } : readPhones(typed);
  });
}

function readEntry(first: Row, more: Row[], columns: Column[]): Entry | Fault['code'] {
  const rows = [first, ...more];
  const textsIn = (some: Column[]): string[] =>
    rows.flatMap(({ cells }) => cellsUnder(some, cells));
  const under = (role: ColumnRole): string[] => textsIn(withRole(columns, role));
  const used = columns.filter(({ role }) => role !== 'ignored');
  if (textsIn(used).some((cell) => ERROR_CELL.test(cell))) return 'cell_error';

  const [typedCode] = under('studentId').filter(comparable);
  const publicCode = typedCode ? parsePublicCode(typedCode) : null;
  if (typedCode && !publicCode) return 'id_unknown';

  const numbers = rows.flatMap((row) => numbersIn(row, columns));
  const phones = [...new Set(numbers.flatMap(({ mobiles }) => mobiles))];
  const faults = numbers.flatMap(({ faults }) => faults);
  const fault = faults.find((fault) => phones.length === 0 || !isUnreachable(fault));
  if (fault) return fault;
  if (phones.length === 0 && !publicCode) {
    const doubtful = textsIn(columns.filter(({ isDoubtful }) => isDoubtful));
    return doubtful.some(hasMobile) ? 'phone_unconfirmed' : 'phone_missing';
  }
  if (phones.length > MAX_GUARDIANS) return 'phone_too_many';

  const isNameLost = under('name').some(hasLostWords);
  if (isNameLost && !publicCode) return 'name_unreadable';
  return {
    row: first.row,
    moreRows: more.map(({ row }) => row),
    name: isNameLost ? '' : first.name,
    nameHasLostLetters: under('name').some(hasLostLetters),
    phones,
    skippedPhone: faults.length > 0,
    courses: [...new Set(under('course'))].filter((cell) => comparable(cell) || hasLostWords(cell)),
    publicCode,
  };
}

export function readEntries(
  { doubt, children, strangers }: Arrangement,
  columns: Column[],
): { entries: Entry[]; problems: Fault[] } {
  const entries: Entry[] = [];
  const problems = strangers.map(({ row }): Fault => ({ row, code: 'not_guardian' }));
  for (const [first, ...more] of children) {
    if (!first) continue;
    const entry = doubt ?? readEntry(first, more, columns);
    if (typeof entry !== 'string') entries.push(entry);
    else for (const { row } of [first, ...more]) problems.push({ row, code: entry });
  }
  return { entries, problems };
}
