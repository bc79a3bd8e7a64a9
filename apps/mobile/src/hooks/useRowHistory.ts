import type { NoteField } from '@makerspace/domain/attendance/marks';

import { type Query, useApiQuery } from './useApi';

export function useRowHistory(
  sessionId: string,
  query: { studentId: string } | { field: NoteField },
): Query<'GET /sessions/:id/attendance/history'> {
  return useApiQuery('GET /sessions/:id/attendance/history', {
    params: { id: sessionId },
    query,
    reads: ['registers', 'staff'],
    refetchOnMount: 'always',
  });
}
