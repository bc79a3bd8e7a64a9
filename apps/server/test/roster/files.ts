import { readFileSync } from 'node:fs';

import { writeWorkbook } from '../../src/platform/files/spreadsheet';

export const fixture = (name: string) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));

export const csv = (...lines: string[]) => Buffer.from(lines.join('\n'));

export const workbook = (sheets: Record<string, (string | number | null)[][]>) =>
  writeWorkbook(Object.entries(sheets).map(([name, rows]) => ({ name, rows, headingRow: 1 })));
