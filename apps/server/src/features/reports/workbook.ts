import { MARK_NAMES } from '@makerspace/domain/attendance/mark-names';
import { MARKS } from '@makerspace/domain/attendance/marks';
import { type MarkCounts, tally } from '@makerspace/domain/attendance/tally';
import type { Language } from '@makerspace/domain/people';
import type { ReportRange } from '@makerspace/domain/reports/schemas';
import { dayOf, timeOf } from '@makerspace/domain/time';

import { type Worksheet, writeWorkbook } from '../../platform/files/spreadsheet';
import type { HubReport } from './report';
import { roundHours, TOTALS, totalsOf } from './totals';
import { WORDS } from './words';

const inOrder = (counts: MarkCounts): number[] => MARKS.map((mark) => counts[mark]);

export function writeReportWorkbook(
  hubName: string,
  { from, to }: ReportRange,
  report: HubReport,
  language: Language,
): Promise<Buffer> {
  const words = { ...WORDS[language], ...MARK_NAMES[language] };
  type Word = keyof typeof words;
  const table = (name: Word, headings: Word[], rows: Worksheet['rows']): Worksheet => ({
    name: words[name],
    rows: [headings.map((heading) => words[heading]), ...rows],
    headingRow: 1,
  });
  const totals = totalsOf(report);
  const figures = TOTALS.map((total) => [words[total], totals[total]]);

  return writeWorkbook([
    {
      name: words.summary,
      rows: [[hubName], [words.from, from], [words.to, to], ...figures],
      headingRow: 1,
    },
    table(
      'sessions',
      ['day', 'time', 'course', 'title', 'state', 'hours', ...MARKS, 'classwork', 'outcomes'],
      report.sessions.map((session) => [
        dayOf(session.startsAt),
        timeOf(session.startsAt),
        session.courseTitle,
        session.title ?? null,
        words[session.state],
        roundHours(session.hours),
        ...inOrder(session.counts),
        session.classwork,
        session.outcomes,
      ]),
    ),
    table(
      'children',
      ['student', ...MARKS, 'attendancePct', 'joiners', 'leavers'],
      report.children.map(({ publicCode, counts, counted, joined, left }) => [
        publicCode,
        ...inOrder(counts),
        tally(counted).percentage,
        joined,
        left,
      ]),
    ),
    table(
      'certificates',
      ['day', 'student', 'course'],
      report.certificates.map(({ day, publicCode, courseTitle }) => [day, publicCode, courseTitle]),
    ),
  ]);
}
