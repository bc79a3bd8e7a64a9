import type { HistoryEntry } from '@makerspace/domain/attendance/schemas';
import type { List } from '@makerspace/domain/fields';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from './useApi';

export function useMarkHistory(
  sessionId: string,
  studentId: string,
): UseQueryResult<List<HistoryEntry>> {
  return useApiQuery('GET /sessions/:id/attendance/history', {
    params: { id: sessionId },
    query: { studentId },
    reads: ['registers', 'staff'],
    staleTime: 0,
  });
}
