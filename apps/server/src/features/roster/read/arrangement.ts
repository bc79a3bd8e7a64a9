// What a row stands for. Most lists have one for each child, but forms and exports often do not.
import type { RowsAre } from '@makerspace/domain/roster/answers';

import { groupBy } from '../../../platform/db/bulk';
import { cellsUnder, type Column, withRole } from './columns';
import { HEADING_SEARCH_ROWS } from './headings';
import { type Sense, sensesOf, speaksOf, speaksOnlyOf } from './meaning';
import { readPhones } from './phones';
import type { Row } from './rows';
import { comparable } from './words';

/** Of a column's cells, the share that must be words such as "Mother" or "Student". */
const MOSTLY = 0.6;
/** More of the rows than this repeat a name only if it is the same child's. */
const MOST_NAMESAKES = 0.1;

const isRole = (cell: string, ...roles: Sense[]): boolean => {
  const senses = sensesOf(cell);
  return speaksOf(senses, ...roles) && speaksOnlyOf(senses, ...roles, 'phone');
};

/** The column that says whose row it is, as "Mother", "Student" or "Teacher". */
function roleColumn(columns: Column[]): Column | undefined {
  return withRole(columns, 'ignored').find(({ cells }) => {
    const sample = cells.slice(0, HEADING_SEARCH_ROWS);
    const roles = sample.filter((cell) => isRole(cell, 'guardian', 'child', 'stranger'));
    return roles.length > 0 && roles.length >= sample.length * MOSTLY;
  });
}

function hasSeveralChildren(columns: Column[]): boolean {
  const names = withRole(columns, 'name').filter(({ cells }) => cells.length > 0);
  const headings = new Set(names.map(({ heading }) => comparable(heading)));
  if (headings.size < names.length) return true;
  // "Second name" and "Other names" are still the one child's.
  const isFurtherChild = ({ heading, senses }: Column): boolean =>
    /sibling|\d/i.test(heading) || (senses.has('ordinal') && senses.has('child'));
  const listsChildren = ({ heading, cells }: Column): boolean =>
    /children|kids|\(s\)|\(ren\)|names/i.test(heading) &&
    cells.some((cell) => /[,;&/\n]| and /.test(cell));
  return names.length > 1 ? names.some(isFurtherChild) : names.some(listsChildren);
}

export interface Arrangement {
  /** Why no row can be imported as it stands. */
  doubt?: 'layout_family' | 'layout_person' | 'layout_guardian';
  /** The rows of each child. */
  children: Row[][];
  /** Rows of a contact who is not said to be a guardian. */
  strangers: Row[];
}

/** Joins the rows that have one name and admission number. A row with no name continues the last. */
function joinRows(rows: Row[], admission: Column[]): Row[][] {
  let key = '';
  const keyOf = ({ row, name, cells }: Row): string =>
    (key = name ? [name, ...cellsUnder(admission, cells)].join() : key || String(row));
  return [...groupBy(rows, keyOf).values()];
}

export function arrange(rows: Row[], columns: Column[], rowsAre?: RowsAre): Arrangement {
  const asListed = { children: rows.map((row) => [row]), strangers: [] };
  if (rowsAre === 'children') return asListed;

  const roles = roleColumn(columns);
  const kinds = [...new Set(roles?.cells)];
  const listsPeople =
    kinds.some((kind) => isRole(kind, 'child')) && kinds.some((kind) => !isRole(kind, 'child'));
  if (listsPeople) return { ...asListed, doubt: 'layout_person' };
  if (hasSeveralChildren(columns)) return { ...asListed, doubt: 'layout_family' };
  if (!rows.some(({ name }) => name)) return asListed;

  const admission = columns.filter(
    ({ senses, role }) =>
      role === 'studentId' ||
      (speaksOf(senses, 'admission', 'id') && speaksOnlyOf(senses, 'admission', 'id', 'child')),
  );
  const phones = withRole(columns, 'phone');
  const hasOwnNumbers = (child: Row[]): boolean => {
    const numbers = child.flatMap(({ cells }) => [
      ...new Set(cellsUnder(phones, cells).flatMap((cell) => readPhones(cell).mobiles)),
    ]);
    return child.length > 1 && numbers.length > 1 && new Set(numbers).size === numbers.length;
  };
  const joined = joinRows(rows, admission);
  const spread = joined.filter(hasOwnNumbers);
  if (spread.length === 0) return asListed;

  const isNumbered = spread
    .flat()
    .every(({ name, cells }) => name && cellsUnder(admission, cells).some(comparable));
  if (!isNumbered && !rowsAre) {
    const isCommon = spread.length > joined.length * MOST_NAMESAKES;
    const namesAdults = withRole(columns, 'ignored').some(({ senses }) => senses.has('guardian'));
    const isLikely = isCommon && (roles || namesAdults || spread.length > 1);
    return isLikely ? { ...asListed, doubt: 'layout_guardian' } : asListed;
  }
  const isStranger = ({ cells }: Row): boolean =>
    roles !== undefined && !isRole(cells[roles.index] ?? '', 'guardian');
  return {
    children: joined.map((child) => child.filter((row) => !isStranger(row))),
    strangers: rows.filter(isStranger),
  };
}
