import { type PagedQuery, useApiPages } from './useApiPages';

export type CalendarQuery = PagedQuery<'GET /students/:id/calendar'>;

/** The one source of a child's calendar, term summary and homework, so they cannot disagree. */
export function useChildCalendar(studentId: string): CalendarQuery {
  return useApiPages('GET /students/:id/calendar', {
    params: { id: studentId },
    cursor: 'before',
    reads: ['courses', 'feedback', 'invitations', 'registers', 'rosters', 'sessions'],
  });
}
