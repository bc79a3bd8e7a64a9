import { ROSTER_MAX_ROWS } from '@makerspace/domain/roster/limits';

import { sensesOf, speaksOf, speaksOnlyOf } from './meaning';
import { hasMobile } from './phones';
import type { Sheet } from './sheet';
import { comparable } from './words';

export interface Headings {
  /** The first and last row of headings, counted from 0. Those above the last name groups. */
  first: number;
  last: number;
  /** Higher for rows that are more surely the headings, and not a title above them. */
  score: number;
}

export interface Heading {
  own: string;
  /** From the rows above, outermost first. */
  groups: string[];
}

export const HEADING_SEARCH_ROWS = 50;
/** No roster within the limits reaches past this row. */
export const LAST_ROW = HEADING_SEARCH_ROWS + ROSTER_MAX_ROWS;

function isUnderstood(cell: string): boolean {
  const senses = sensesOf(cell);
  return !senses.has('unknown') && !speaksOnlyOf(senses);
}

function scoreOf(cells: string[]): number {
  const filled = cells.filter(Boolean);
  const named = filled.filter((cell) =>
    speaksOf(sensesOf(cell), 'phone', 'guardian', 'child', 'name', 'course'),
  );
  if (named.length === 0) return 0;
  return named.length + named.filter(isUnderstood).length + Math.min(filled.length, 2) / 4;
}

/** Tells a row of group names from a title, or a line such as "Teacher: …", above the headings. */
function namesGroups(above: string[], below: string[]): boolean {
  const start = below.findIndex(Boolean);
  const others = above.filter((cell, column) => cell && column !== start);
  if (others.length === 0 || above.some(hasMobile)) return false;
  const headings = below.filter(Boolean).map(comparable);
  if (new Set(headings).size < headings.length) return true;
  if (above.some((cell) => cell.includes(':'))) return false;
  return others.some((cell) => isUnderstood(cell) || sensesOf(cell).has('stranger'));
}

/** The rows of headings, below any titles. Where no word is known, those just above the numbers. */
export function findHeadings(rows: string[][]): Headings | null {
  const top = rows.slice(0, HEADING_SEARCH_ROWS);
  const hasNumbers = top.map((cells) => cells.some(hasMobile));
  const scores = top.map((cells, at) => (hasNumbers[at] ? 0 : scoreOf(cells)));
  const score = Math.max(0, ...scores);
  const aboveNumbers = top.slice(0, Math.max(hasNumbers.indexOf(true), 0));
  const best = score
    ? scores.indexOf(score)
    : aboveNumbers.findLastIndex((cells) => cells.some(comparable));
  if (best < 0) return null;

  const isContinued =
    !hasNumbers[best + 1] && (top[best + 1] ?? []).filter(isUnderstood).length > 1;
  let first = best;
  while (namesGroups(top[first - 1] ?? [], top[first] ?? [])) first--;
  return { first, last: isContinued ? best + 1 : best, score };
}

/** A row of group names, with each name over all its columns: as merged, or else up to the next. */
export function spreadGroups({ rows, spans }: Sheet, row: number, width: number): string[] {
  const cells = rows[row] ?? [];
  const merged = spans.filter((span) => span.row === row);
  let latest = '';
  return Array.from({ length: width }, (_, column) => {
    if (merged.length === 0) return (latest = cells[column] || latest);
    const span = merged.find(({ first, last }) => first <= column && column <= last);
    return cells[span?.first ?? column] ?? '';
  });
}

export function headingsOf(sheet: Sheet, { first, last }: Headings, width: number): Heading[] {
  const above = Array.from({ length: last - first }, (_, at) =>
    spreadGroups(sheet, first + at, width),
  );
  return Array.from({ length: width }, (_, column) => {
    const texts = [...above, sheet.rows[last]].flatMap((cells) => cells?.[column] || []);
    const groups = [...new Set(texts)];
    return { own: groups.pop() ?? '', groups };
  });
}
