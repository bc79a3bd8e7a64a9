import type { Language } from '@makerspace/domain/people';

import { writeWorkbook } from '../../platform/files/spreadsheet';
import { STUDENT_ID_LABEL } from '../students/id-label';
import type { Table } from './read/roster';
import { widthOf } from './read/sheet';

/** The uploaded rows, each where it was, with the student IDs given by row number. */
export function returnedSheet(
  { rows, headingRow, idColumn }: Table,
  codes: Map<number, string>,
  language: Language,
): Promise<Buffer> {
  const column = idColumn ?? widthOf(rows);

  const withIds = rows.map((cells, index) => {
    const isHeading = index + 1 === headingRow;
    const value = isHeading ? cells[column] || STUDENT_ID_LABEL[language] : codes.get(index + 1);
    if (!value) return cells;
    const length = Math.max(cells.length, column + 1);
    return Array.from({ length }, (_, at) => (at === column ? value : (cells[at] ?? null)));
  });
  return writeWorkbook([{ name: 'Roster', rows: withIds, headingRow }]);
}
