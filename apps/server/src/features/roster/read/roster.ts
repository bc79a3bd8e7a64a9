import { answersByKey } from '@makerspace/domain/roster/answers';
import { ROSTER_MAX_COLUMNS, ROSTER_MAX_ROWS } from '@makerspace/domain/roster/limits';
import type { RosterLayout, RosterQuery } from '@makerspace/domain/roster/schemas';
import { fileTypeFromBuffer } from 'file-type';

import type { Fault } from '../remarks';
import { arrange } from './arrangement';
import { type Column, findColumns, withRole } from './columns';
import { readCsv } from './csv';
import { type Entry, readEntries } from './entries';
import { findHeadings, HEADING_SEARCH_ROWS, type Headings, spreadGroups } from './headings';
import { sensesOf } from './meaning';
import { hasMobile } from './phones';
import { Refusal, type RefusalReason } from './refusal';
import { bodyRows } from './rows';
import { MAX_CELLS, type Sheet, widthOf } from './sheet';
import { hasLostWords } from './words';
import { readWorkbook } from './workbook';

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

/** The coordinator's answers that change how the file is read. */
export type Reading = Partial<Pick<RosterQuery, 'sheet' | 'columns' | 'rowsAre'>>;

interface RosterSheet extends Sheet {
  headings: Headings;
}

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

function asRosterSheet(sheet: Sheet): RosterSheet[] {
  const headings = findHeadings(sheet.rows);
  if (!headings) return [];
  const width = sheet.rows.reduce((widest, cells) => Math.max(widest, cells.length), 0);
  if (width * sheet.rows.length > MAX_CELLS) throw new Refusal('too_large');
  const words = sensesOf(sheet.rows.slice(headings.first, headings.last + 1).join());
  const hasPhones =
    words.has('phone') || sheet.rows.slice(headings.last + 1).some((row) => row.some(hasMobile));
  return hasPhones ? [{ ...sheet, headings }] : [];
}

function whyNoHeadings(sheets: Sheet[]): RefusalReason {
  const top = sheets.flatMap(({ rows }) => rows.slice(0, HEADING_SEARCH_ROWS).flat());
  if (top.some((cell) => hasLostWords(cell) || cell.includes('\0'))) return 'encoding';
  return top.some(Boolean) ? 'no_headings' : 'no_rows';
}

/** The sheets that hold a roster, whatever the file's name says that it is. */
async function readSheets(bytes: Buffer): Promise<{ sheets: RosterSheet[]; hiddenSheets: number }> {
  const type = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.ext;
  const isArchive = bytes.subarray(0, 4).equals(ZIP_SIGNATURE);
  const isWorkbook = isArchive || type === 'cfb';
  const { sheets, hiddenSheets } = isWorkbook
    ? readWorkbook(bytes, isArchive)
    : { sheets: [readCsv(bytes)], hiddenSheets: 0 };
  const rosters = sheets.flatMap(asRosterSheet);
  if (rosters.length === 0) throw new Refusal(type && !isWorkbook ? 'type' : whyNoHeadings(sheets));
  const filled = rosters.filter(({ rows, headings }) => rows.length > headings.last + 1);
  return { sheets: filled, hiddenSheets };
}

/** The sheet that goes back has no merged cells, so each group's name is over all its columns. */
function tableOf(sheet: RosterSheet, columns: Column[]): Table {
  const { first, last } = sheet.headings;
  const width = widthOf(sheet.rows);
  const isMergedGroup = (at: number): boolean =>
    first <= at && at < last && sheet.spans.some(({ row }) => row === at);
  return {
    rows: sheet.rows.map((cells, at) =>
      isMergedGroup(at) ? spreadGroups(sheet, at, width) : cells,
    ),
    headingRow: last + 1,
    idColumn: withRole(columns, 'studentId')[0]?.index,
  };
}

/** Throws a `Refusal` if no row can be trusted. */
export async function readRoster(bytes: Buffer, reading: Reading = {}): Promise<Roster> {
  const { sheets, hiddenSheets } = await readSheets(bytes);
  const sheet = sheets[reading.sheet ?? 0];
  if (!sheet) throw new Refusal(sheets.length === 0 ? 'no_rows' : 'no_such_sheet');

  const { rows, headings } = sheet;
  const headingRow = headings.last + 1;
  if (rows.length - headingRow > ROSTER_MAX_ROWS) throw new Refusal('too_large');
  if (widthOf(rows) > ROSTER_MAX_COLUMNS) throw new Refusal('too_large');
  // A lost heading may have stood above the names, which are what tells siblings apart.
  if (rows[headings.last]?.some((cell) => hasLostWords(cell) && !/\p{L}/u.test(cell))) {
    throw new Refusal('encoding', headingRow);
  }

  const columns = findColumns(sheet, headings, answersByKey(reading.columns));
  const arrangement = arrange(bodyRows(sheet, headings, columns), columns, reading.rowsAre);
  const { entries, problems } = readEntries(arrangement, columns);
  if (entries.length + problems.length === 0) throw new Refusal('no_rows');

  const letters = (some: Column[]): string[] => some.map(({ letter }) => letter);
  return {
    entries,
    problems,
    layout: {
      sheets: sheets.flatMap(({ name }) => name || []),
      headingRow,
      hidden: { ...sheet.hidden, sheets: hiddenSheets },
      roles: columns.map(({ index, senses, cells, ...column }) => column),
      columns: {
        phone: letters(withRole(columns, 'phone')),
        name: letters(withRole(columns, 'name')),
        course: letters(withRole(columns, 'course')),
        studentId: letters(withRole(columns, 'studentId')),
        otherPhone: letters(columns.filter(({ isDoubtful }) => isDoubtful)),
      },
    },
    table: tableOf(sheet, columns),
  };
}
