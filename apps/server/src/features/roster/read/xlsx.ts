import { strFromU8, type Unzipped, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';

import { columnNumber } from './columns';
import { LAST_ROW } from './headings';
import { Refusal } from './refusal';

export interface Sheet {
  name: string;
  rows: string[][];
}

const MAX_UNPACKED_BYTES = 40 * 2 ** 20;
/** Rows times columns, up to each sheet's farthest value, summed over the sheets. */
export const MAX_CELLS = 1_000_000;

const CELL_WITH_VALUE = /<(?:\w+:)?c\s(?:[^<>]*\s)?r=["']([A-Z]+)(\d+)["'][^<>]*(?<!\/)>/g;

/** A part never unpacks to more than the size that it declares, so the declared sizes bound it. */
function unpack(bytes: Uint8Array): Unzipped {
  let total = 0;
  return unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      total += Math.max(size, originalSize);
      if (total > MAX_UNPACKED_BYTES) throw new Refusal('too_large');
      return true;
    },
  });
}

/** The library fills in the whole rectangle, so one far-off value would cost gigabytes. */
function cellsSpanned(part: Uint8Array): number {
  let rows = 0;
  let columns = 0;
  for (const [, letters = '', row] of strFromU8(part).matchAll(CELL_WITH_VALUE)) {
    rows = Math.max(rows, Number(row));
    if (rows > LAST_ROW) throw new Refusal('too_large');
    columns = Math.max(columns, columnNumber(letters));
  }
  return rows * columns;
}

function asText(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? '');
  // A phone number in a cell that is formatted as a date is beyond the range of dates.
  return Number.isNaN(value.getTime()) ? '####' : value.toISOString().replace('T00:00:00.000Z', '');
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = unpack(bytes);
    if (!parts['xl/workbook.xml']) throw new Refusal('type');
    const cells = Object.values(parts).reduce((sum, part) => sum + cellsSpanned(part), 0);
    if (cells > MAX_CELLS) throw new Refusal('too_large');

    // Packed afresh, so that the library reads exactly what was measured.
    const sheets = await readExcelFile(Buffer.from(zipSync(parts, { level: 0 })));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(asText)),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('damaged');
  }
}
