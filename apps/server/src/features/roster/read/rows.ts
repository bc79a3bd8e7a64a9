import type { ColumnRole } from '@makerspace/domain/roster/answers';

import { cellsUnder, type Column, withRole } from './columns';
import type { Headings } from './headings';
import type { Sheet } from './sheet';
import { comparable, hasLostWords } from './words';

export interface Row {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
  /** For comparing only, and empty if the row has none. It must never be stored or logged. */
  name: string;
}

const TOTAL = /^(grand)?total$|^(මුළු)?එකතුව$|^மொத்தம்$/;

/** The rows that are about somebody. */
export function bodyRows({ rows }: Sheet, { last }: Headings, columns: Column[]): Row[] {
  const indexesOf = (role: ColumnRole): number[] => withRole(columns, role).map((it) => it.index);
  const [phones, ids, names] = [
    indexesOf('phone'),
    indexesOf('studentId'),
    withRole(columns, 'name'),
  ];

  /** A total, a ruled line, an empty row, or one numbered in advance and never filled in. */
  function isNobody(cells: string[]): boolean {
    const contents = cells.map(comparable);
    if (TOTAL.test(contents.find(Boolean) ?? '')) return true;
    return (
      !cells.some(hasLostWords) &&
      contents.every((text, at) => (phones.includes(at) ? /^0?$/ : /^\d{0,5}$/).test(text))
    );
  }

  // Titles and headings are often repeated for the next printed page, without the column of IDs.
  const wording = (cells: string[]): string =>
    comparable(cells.filter((_, at) => !ids.includes(at)).join());
  const headings = new Set(
    rows
      .slice(0, last + 1)
      .map(wording)
      .filter(Boolean),
  );

  return rows.flatMap((cells, index) => {
    if (index <= last || isNobody(cells) || headings.has(wording(cells))) return [];
    // Sorted, so that the order of "First name" and "Surname" columns does not matter.
    const name = cellsUnder(names, cells).map(comparable).sort().join('');
    return { row: index + 1, cells, name };
  });
}
