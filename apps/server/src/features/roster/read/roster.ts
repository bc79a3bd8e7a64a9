import { ROSTER_MAX_ROWS } from '@makerspace/domain/roster/limits';
import type { RosterLayout } from '@makerspace/domain/roster/schemas';
import { fileTypeFromBuffer } from 'file-type';

import type { Fault } from '../remarks';
import { columnLetters, type Columns, findColumns } from './columns';
import { readCsv } from './csv';
import { type Entry, readEntries } from './entries';
import { findHeadings, HEADING_SEARCH_ROWS, type Headings } from './headings';
import { Refusal, type RefusalReason } from './refusal';
import { hasLostWords } from './words';
import { MAX_CELLS, readXlsx, type Sheet } from './xlsx';

/** The sheet as it was uploaded, for giving it back. */
export interface Table {
  rows: string[][];
  headingRow: number;
  idColumn: number | undefined;
}

export interface Roster {
  entries: Entry[];
  problems: Fault[];
  layout: RosterLayout;
  table: Table;
}

interface RosterSheet extends Sheet {
  headings: Headings;
  columns: Columns;
}

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

function asRosterSheet(sheet: Sheet): RosterSheet[] {
  const headings = findHeadings(sheet.rows);
  if (!headings) return [];
  const width = sheet.rows.reduce((widest, cells) => Math.max(widest, cells.length), 0);
  if (width * sheet.rows.length > MAX_CELLS) throw new Refusal('too_large');
  const columns = findColumns(headings, sheet.rows, width);
  return columns.phone.length > 0 ? [{ ...sheet, headings, columns }] : [];
}

async function whyNoHeadings(bytes: Buffer, sheets: Sheet[]): Promise<RefusalReason> {
  const type = (await fileTypeFromBuffer(bytes))?.ext;
  if (type === 'cfb') return 'old_excel';
  if (type && type !== 'xlsx' && type !== 'zip') return 'type';
  const top = sheets.flatMap(({ rows }) => rows.slice(0, HEADING_SEARCH_ROWS).flat());
  if (top.some((cell) => hasLostWords(cell) || cell.includes('\0'))) return 'encoding';
  return top.some(Boolean) ? 'no_headings' : 'no_rows';
}

/** Reads a CSV or XLSX file, whatever its name says. Throws a `Refusal` if no row can be trusted. */
export async function readRoster(bytes: Buffer, sheetIndex = 0): Promise<Roster> {
  const isZip = bytes.subarray(0, 4).equals(ZIP_SIGNATURE);
  const sheets = isZip ? await readXlsx(bytes) : [{ name: '', rows: readCsv(bytes) }];

  const rosters = sheets.flatMap(asRosterSheet);
  if (rosters.length === 0) throw new Refusal(await whyNoHeadings(bytes, sheets));
  const filled = rosters.filter(({ rows, headings }) => rows.length > headings.index + 1);
  const sheet = filled[sheetIndex];
  if (!sheet) throw new Refusal(filled.length === 0 ? 'no_rows' : 'no_such_sheet');

  const { rows, headings, columns } = sheet;
  const headingRow = headings.index + 1;
  if (rows.length - headingRow > ROSTER_MAX_ROWS) throw new Refusal('too_large');
  // A lost heading may have stood above the names, which are what tells siblings apart.
  if (rows[headings.index]?.some((cell) => hasLostWords(cell) && !/\p{L}/u.test(cell))) {
    throw new Refusal('encoding', headingRow);
  }

  const { entries, problems } = readEntries(rows, headings.index, columns);
  if (entries.length + problems.length === 0) throw new Refusal('no_rows');

  const letters = (kind: keyof Columns): string[] => columns[kind].map(columnLetters);
  return {
    entries,
    problems,
    layout: {
      sheets: isZip ? filled.map(({ name }) => name) : [],
      headingRow,
      columns: {
        phone: letters('phone'),
        name: letters('name'),
        course: letters('course'),
        studentId: letters('studentId'),
        otherPhone: letters('otherPhone'),
      },
    },
    table: { rows, headingRow, idColumn: columns.studentId[0] },
  };
}
