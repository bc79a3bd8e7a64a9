import { MARK_NAMES } from '@makerspace/domain/attendance/mark-names';
import { MARKS } from '@makerspace/domain/attendance/marks';
import type { CourseRegister } from '@makerspace/domain/attendance/report-schemas';
import type { Language } from '@makerspace/domain/people';
import { dayOf, timeOf } from '@makerspace/domain/time';

import { writeWorkbook } from '../../platform/files/spreadsheet';

const WORDS: Record<Language, Record<'sheet' | 'student' | 'visitors', string>> = {
  en: { sheet: 'Attendance', student: 'Student ID', visitors: 'Not enrolled' },
  ta: { sheet: 'வருகைப்பதிவு', student: 'மாணவர் இலக்கம்', visitors: 'சேராதவர்கள்' },
  si: { sheet: 'පැමිණීම', student: 'ශිෂ්‍ය අංකය', visitors: 'ලියාපදිංචි නැති අය' },
};

/** A cell is empty where the child was not on the roster, and so is a percentage of nothing. */
export function writeRegisterWorkbook(
  { course, sessions, rows, visitors }: CourseRegister,
  language: Language,
): Promise<Buffer> {
  const { none, ...marks } = MARK_NAMES[language];
  const words = { ...WORDS[language], ...marks, unmarked: none };
  const dates = sessions.map(({ startsAt }) => `${dayOf(startsAt)} ${timeOf(startsAt)}`);
  const headings = [words.student, '%', ...MARKS.map((mark) => words[mark]), ...dates];
  const body = rows.map(({ student, percentage, counts, cells }) => [
    student.publicCode,
    percentage,
    ...MARKS.map((mark) => counts[mark]),
    ...cells.map((cell) => cell && words[cell]),
  ]);
  const visits = visitors.map(({ student, cells }) => [
    student.publicCode,
    ...cells.map((cell) => cell && words[cell]),
  ]);
  const sheets = [{ name: words.sheet, rows: [[course.title], headings, ...body], headingRow: 2 }];
  if (visits.length > 0) {
    sheets.push({
      name: words.visitors,
      rows: [[course.title], [words.student, ...dates], ...visits],
      headingRow: 2,
    });
  }
  return writeWorkbook(sheets);
}
