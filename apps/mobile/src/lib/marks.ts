import { type Mark, MARKS } from '@makerspace/domain/attendance/marks';

/** An entry's value is a mark or a note's text. */
export function asMark(value: string | null | undefined): Mark | null {
  return MARKS.find((mark) => mark === value) ?? null;
}

export function marksOf(
  roster: string[],
  entries: Record<string, { value: string | null }>,
): (Mark | null)[] {
  return roster.map((studentId) => asMark(entries[studentId]?.value));
}
