import { MARK_NAMES } from '@makerspace/domain/attendance/mark-names';
import { MARKS } from '@makerspace/domain/attendance/marks';
import type { CourseRegister } from '@makerspace/domain/attendance/report-schemas';
import type { Language } from '@makerspace/domain/people';
import { dayOf, timeOf } from '@makerspace/domain/time';

import { writeWorkbook } from '../../platform/files/spreadsheet';

const WORDS: Record<Language, Record<'sheet' | 'student', string>> = {
  en: { sheet: 'Attendance', student: 'Student ID' },
  ta: { sheet: 'வருகைப்பதிவு', student: 'மாணவர் இலக்கம்' },
  si: { sheet: 'පැමිණීම', student: 'ශිෂ්‍ය අංකය' },
};

/** A cell is empty where the child was not on the roster, and so is a percentage of nothing. */
export function writeRegisterWorkbook(
  { course, sessions, rows }: CourseRegister,
  language: Language,
): Promise<Buffer> {
  const { none, ...marks } = MARK_NAMES[language];
  const words = { ...WORDS[language], ...marks, unmarked: none };
  const headings = [
    words.student,
    '%',
    ...MARKS.map((mark) => words[mark]),
    ...sessions.map(({ startsAt }) => `${dayOf(startsAt)} ${timeOf(startsAt)}`),
  ];
  const body = rows.map(({ student, percentage, counts, cells }) => [
    student.publicCode,
    percentage,
    ...MARKS.map((mark) => counts[mark]),
    ...cells.map((cell) => cell && words[cell]),
  ]);
  return writeWorkbook([
    { name: words.sheet, rows: [[course.title], headings, ...body], headingRow: 2 },
  ]);
}
