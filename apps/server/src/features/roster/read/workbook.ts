import { type CellObject, read, SSF, utils, type WorkSheet } from '@e965/xlsx';
import { strFromU8, unzipSync } from 'fflate';

import { LAST_ROW } from './headings';
import { Refusal } from './refusal';
import { MAX_CELLS, type Sheet } from './sheet';

const MAX_UNPACKED_BYTES = 40 * 2 ** 20;
const HIDDEN_IN_ODS =
  /table:visibility="(collapse|filter)"|table-properties[^>]*table:display="false"/;

/** A part never unpacks to more than the size that it declares, so the declared sizes bound it. */
function checkArchive(bytes: Uint8Array): void {
  const names = new Set<string>();
  let total = 0;
  const { 'content.xml': ods } = unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      names.add(name);
      total += Math.max(size, originalSize);
      if (total > MAX_UNPACKED_BYTES) throw new Refusal('too_large');
      return name === 'content.xml';
    },
  });
  if (!ods && !names.has('xl/workbook.xml')) throw new Refusal('type');
  // The reader would show what an .ods file hides.
  if (ods && HIDDEN_IN_ODS.test(strFromU8(ods))) throw new Refusal('hidden');
}

/** A number keeps all its digits, however it is shown. */
function textOf({ t: type, v: value, w: shown, z: format }: CellObject): string {
  if (type === 'e') return shown ?? '#VALUE!';
  const isDate = type === 'n' && typeof format === 'string' && SSF.is_date(format);
  return ((isDate && shown) || String(value ?? '')).trim();
}

function toSheet(name: string, worksheet: WorkSheet): Sheet {
  const cells = Object.keys(worksheet)
    .filter((address) => !address.startsWith('!'))
    .map((address) => ({ ...utils.decode_cell(address), text: textOf(worksheet[address]) }))
    .filter(({ text }) => text);
  const height = cells.reduce((most, { r }) => Math.max(most, r + 1), 0);
  const width = cells.reduce((most, { c }) => Math.max(most, c + 1), 0);
  if (height > LAST_ROW || height * width > MAX_CELLS) throw new Refusal('too_large');

  const rows = Array.from({ length: height }, () => Array<string>(width).fill(''));
  for (const { r, c, text } of cells) rows[r]?.fill(text, c, c + 1);
  const spans: Sheet['spans'] = [];
  for (const { s: start, e: end } of worksheet['!merges'] ?? []) {
    for (let row = start.r; row <= Math.min(end.r, height - 1); row++) {
      rows[row]?.fill('', start.c + 1, end.c + 1);
      rows[row]?.fill(rows[start.r]?.[start.c] ?? '', start.c, start.c + 1);
      if (end.c > start.c) spans.push({ row, first: start.c, last: end.c });
    }
  }

  const isRowHidden = (row: number): boolean => Boolean(worksheet['!rows']?.[row]?.hidden);
  const isColumnHidden = (column: number): boolean => Boolean(worksheet['!cols']?.[column]?.hidden);
  return {
    name,
    spans,
    rows: rows.map((texts, row) =>
      texts.map((text, column) => (isRowHidden(row) || isColumnHidden(column) ? '' : text)),
    ),
    hidden: {
      rows: new Set(cells.map(({ r }) => r).filter(isRowHidden)).size,
      columns: new Set(cells.map(({ c }) => c).filter(isColumnHidden)).size,
    },
  };
}

/** The visible sheets of an .xlsx, .xls or .ods file. */
export function readWorkbook(
  bytes: Buffer,
  isArchive: boolean,
): { sheets: Sheet[]; hiddenSheets: number } {
  try {
    if (isArchive) checkArchive(bytes);
    // Hidden rows and columns come with the styles.
    const book = read(bytes, { cellStyles: true, cellHTML: false, sheetRows: LAST_ROW + 1 });
    const visible = book.SheetNames.filter((_, at) => !book.Workbook?.Sheets?.[at]?.Hidden);
    return {
      hiddenSheets: book.SheetNames.length - visible.length,
      sheets: visible.flatMap((name) => {
        const worksheet = book.Sheets[name];
        if (!worksheet) throw new Refusal('damaged');
        return worksheet['!type'] === 'chart' ? [] : toSheet(name, worksheet);
      }),
    };
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(String(error).includes('password') ? 'password' : 'damaged');
  }
}
