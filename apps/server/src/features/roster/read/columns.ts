import { parsePublicCode } from '@makerspace/domain/students/public-code';

import { STUDENT_ID_LABEL } from '../../students/id-label';
import type { Headings } from './headings';
import { hasMobile } from './phones';
import { comparable } from './words';

/** Positions, counted from 0. `otherPhone` holds mobile numbers that are not taken as guardians'. */
export type Columns = Record<'phone' | 'name' | 'course' | 'studentId' | 'otherPhone', number[]>;

const OUR_ID_HEADINGS = Object.values(STUDENT_ID_LABEL).map(comparable);

/** Settles from the cells below them what the headings leave open. */
export function findColumns({ kinds, index }: Headings, rows: string[][], width: number): Columns {
  const body = rows.slice(index + 1);
  const columns: Columns = { phone: [], name: [], course: [], studentId: [], otherPhone: [] };

  for (let column = 0; column < width; column++) {
    const kind = kinds[column];
    const heading = comparable(rows[index]?.[column] ?? '');
    const cells = body.flatMap((row) => row[column] || []);

    if (kind === 'studentId') {
      // A hub's own admission numbers may stand under the same heading as ours.
      const isWaiting = cells.length === 0 && OUR_ID_HEADINGS.includes(heading);
      if (isWaiting || cells.some(parsePublicCode)) columns.studentId.push(column);
    } else if (kind && kind !== 'guardian') {
      columns[kind].push(column);
    } else if (cells.some(hasMobile)) {
      // A heading merged across two columns is stored in the first alone.
      const continuesPhones = !heading && columns.phone.at(-1) === column - 1;
      columns[kind || continuesPhones ? 'phone' : 'otherPhone'].push(column);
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
