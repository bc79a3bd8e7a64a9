import { utils } from '@e965/xlsx';
import { COLUMN_ROLES, type ColumnRole } from '@makerspace/domain/roster/answers';
import type { RosterColumn } from '@makerspace/domain/roster/schemas';
import { parsePublicCode } from '@makerspace/domain/students/public-code';

import { STUDENT_ID_LABEL } from '../../students/id-label';
import { findGuardianColumns } from './guardian-columns';
import { type Heading, type Headings, headingsOf } from './headings';
import { type Sense, sensesOf, speaksOf, speaksOnlyOf } from './meaning';
import { hasMobile, resemblesPhone } from './phones';
import { type Sheet, widthOf } from './sheet';
import { comparable } from './words';

export interface Column extends RosterColumn {
  /** Counted from 0. */
  index: number;
  /** Of its own heading and its groups together. */
  senses: Set<Sense>;
  /** Its filled cells, below the headings. */
  cells: string[];
}

const OUR_ID_HEADINGS = Object.values(STUDENT_ID_LABEL).map(comparable);
const MAX_HEADING_LENGTH = 120;

/** The role of a column that holds no phone numbers. */
function roleOf({ own, groups }: Heading, cells: string[]): ColumnRole {
  const senses = sensesOf(own);
  if (speaksOf(senses, 'guardian', 'stranger', 'place', 'detail', 'phone')) return 'ignored';
  if (senses.has('course'))
    return speaksOnlyOf(senses, 'course', 'name', 'child') ? 'course' : 'ignored';
  if (senses.has('id') || (senses.has('child') && senses.has('number'))) {
    // A hub's own admission numbers may stand under the same heading as ours.
    const isWaiting = cells.length === 0 && OUR_ID_HEADINGS.includes(comparable(own));
    return isWaiting || cells.some(parsePublicCode) ? 'studentId' : 'ignored';
  }
  const group = sensesOf(groups.join(' '));
  const isChilds = group.has('child') || speaksOnlyOf(group, 'name');
  const isName = senses.has('name') || (senses.has('child') && speaksOnlyOf(senses, 'child'));
  return isName && isChilds ? 'name' : 'ignored';
}

/** Each column that holds anything, with the role that was chosen for it, or else a proposed one. */
export function findColumns(
  sheet: Sheet,
  headings: Headings,
  chosen: Map<string, string>,
): Column[] {
  const body = sheet.rows.slice(headings.last + 1);
  const found = headingsOf(sheet, headings, widthOf(sheet.rows)).map((heading, index) => {
    const cells = body.flatMap((row) => row[index] || []);
    const senses = sensesOf([...heading.groups, heading.own].join(' '));
    const isForNumbers = senses.has('phone')
      ? speaksOnlyOf(senses, 'phone', 'guardian') || cells.some(resemblesPhone)
      : cells.some(hasMobile);
    return { heading, index, cells, senses, isForNumbers, isUnheaded: !heading.own };
  });
  const isGuardians = findGuardianColumns(found);

  return found
    .filter(({ isUnheaded, cells }) => !isUnheaded || cells.length > 0)
    .map(({ heading, index, cells, senses, isForNumbers }): Column => {
      const letter = utils.encode_col(index);
      const choice = COLUMN_ROLES.find((role) => role === chosen.get(letter));
      const proposed = isGuardians[index] ? 'phone' : roleOf(heading, cells);
      return {
        index,
        letter,
        senses,
        cells,
        heading: [...heading.groups, heading.own].join(' · ').slice(0, MAX_HEADING_LENGTH),
        role: choice ?? proposed,
        isDoubtful: !choice && proposed === 'ignored' && isForNumbers && cells.some(hasMobile),
      };
    });
}

export function withRole(columns: Column[], role: ColumnRole): Column[] {
  return columns.filter((column) => column.role === role);
}

/** A row's filled cells in these columns. */
export function cellsUnder(columns: Column[], cells: string[]): string[] {
  return columns.flatMap(({ index }) => cells[index] || []);
}
