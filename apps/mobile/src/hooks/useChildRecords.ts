import type { StudentAttendance } from '@makerspace/domain/attendance/report-schemas';
import type { ChildSession } from '@makerspace/domain/family/schemas';
import type { List } from '@makerspace/domain/fields';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from './useApi';

/** Past and coming sessions, with their marks and notes, earliest first. */
export function useChildSessions(studentId: string): UseQueryResult<List<ChildSession>> {
  return useApiQuery(`/students/${studentId}/sessions`);
}

export function useChildAttendance(studentId: string): UseQueryResult<StudentAttendance> {
  return useApiQuery(`/students/${studentId}/attendance`);
}
