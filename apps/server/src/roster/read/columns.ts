import { parsePublicCode } from '@makerspace/domain/students/public-code';

import type { Headings } from './headings';
import { hasMobile } from './phones';

/** Positions, counted from 0. */
export type Columns = Record<'phone' | 'name' | 'course' | 'studentId', number[]>;

/** Settles from the cells below them what the headings leave open. */
export function findColumns({ kinds, index }: Headings, rows: string[][], width: number): Columns {
  const body = rows.slice(index + 1);
  const columns: Columns = { phone: [], name: [], course: [], studentId: [] };

  for (let column = 0; column < width; column++) {
    const kind = kinds[column];
    const filled = (): string[] => body.flatMap((cells) => cells[column] || []);
    // A heading merged across two columns is stored in the first alone.
    const continuesPhones = !rows[index]?.[column] && columns.phone.at(-1) === column - 1;

    if (kind === 'guardian' || continuesPhones) {
      if (filled().some(hasMobile)) columns.phone.push(column);
    } else if (kind === 'studentId') {
      // A hub's own admission numbers may stand under the same heading as ours.
      const cells = filled();
      if (cells.length === 0 || cells.some(parsePublicCode)) columns.studentId.push(column);
    } else if (kind) {
      columns[kind].push(column);
    }
  }
  return columns;
}

/** A column as a spreadsheet letters it: 0 is A, and 26 is AA. */
export function columnLetters(column: number): string {
  const last = String.fromCharCode(65 + (column % 26));
  return column < 26 ? last : columnLetters(Math.floor(column / 26) - 1) + last;
}

export function columnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}
