import type { StudentAttendance } from '@makerspace/domain/attendance/report-schemas';
import type { ChildSession } from '@makerspace/domain/family/schemas';
import type { List } from '@makerspace/domain/fields';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from './useApi';

/** Past and coming sessions, with their marks and notes, earliest first. */
export function useChildSessions(studentId: string): UseQueryResult<List<ChildSession>> {
  return useApiQuery('GET /students/:id/sessions', {
    params: { id: studentId },
    reads: ['courses', 'registers', 'rosters', 'sessions'],
  });
}

export function useChildAttendance(studentId: string): UseQueryResult<StudentAttendance> {
  return useApiQuery('GET /students/:id/attendance', {
    params: { id: studentId },
    reads: ['courses', 'registers', 'rosters', 'sessions'],
  });
}
