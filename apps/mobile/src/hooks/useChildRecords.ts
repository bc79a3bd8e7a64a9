import type { Term } from '@makerspace/domain/attendance/report-schemas';

import { type PagedQuery, useApiPages } from './useApiPages';
import { useInbox } from './useInbox';

export type CalendarQuery = PagedQuery<'GET /students/:id/calendar'>;

/** The one source of a child's calendar, term summary and homework, so they cannot disagree. */
export function useChildCalendar(studentId: string): CalendarQuery {
  return useApiPages('GET /students/:id/calendar', {
    params: { id: studentId },
    cursor: 'before',
    reads: ['courses', 'feedback', 'invitations', 'registers', 'rosters', 'sessions'],
  });
}

/** Each course once, though one that runs across two pages is on both. */
export function termsOf({ data }: CalendarQuery): Term[] {
  return [...new Map(data?.terms.map((term) => [term.courseId, term])).values()];
}

/** Counts a child's unread notifications, among the latest. */
export function useUnreadAbout(): (studentId: string) => number {
  const unread = useInbox().data?.items.filter(({ readAt }) => readAt === null) ?? [];
  return (studentId) => unread.filter((it) => it.studentId === studentId).length;
}
