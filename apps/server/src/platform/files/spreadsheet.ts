import writeExcelFile, { type Cell } from 'write-excel-file/node';

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface Worksheet {
  /** At most 31 characters, and none of `[]/\:*?`. */
  name: string;
  rows: (string | number | null)[][];
  /** The row, counted from 1, that is set in bold and stays in view with those above it. */
  headingRow: number;
}

const MIN_WIDTH = 6;
const MAX_WIDTH = 40;

/** Strings become text cells, so that `=1+1` is never a formula and `077…` keeps its zero. */
function toCell(value: string | number | null, isHeading: boolean): Cell {
  if (value === null || value === '') return null;
  const style = isHeading ? { fontWeight: 'bold' as const } : {};
  if (typeof value === 'number') return { type: Number, value, ...style };
  // The library indexes strings in a plain object, so "constructor" alone would corrupt the file.
  return { type: String, format: '@', value: value in {} ? `${value} ` : value, ...style };
}

function columnWidths({ rows, headingRow }: Worksheet): { width: number }[] {
  const widths: number[] = [];
  for (const row of rows.slice(Math.max(headingRow - 1, 0))) {
    for (const [column, value] of row.entries()) {
      widths[column] = Math.max(widths[column] ?? MIN_WIDTH, String(value ?? '').length + 3);
    }
  }
  return widths.map((width) => ({ width: Math.min(width, MAX_WIDTH) }));
}

export function writeWorkbook(sheets: Worksheet[]): Promise<Buffer> {
  return writeExcelFile(
    sheets.map((sheet) => ({
      sheet: sheet.name,
      data: sheet.rows.map((row, index) =>
        row.map((value) => toCell(value, index + 1 === sheet.headingRow)),
      ),
      columns: columnWidths(sheet),
      stickyRowsCount: sheet.headingRow,
    })),
  ).toBuffer();
}
