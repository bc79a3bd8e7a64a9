import type { HistoryEntry } from '@makerspace/domain/attendance/schemas';
import type { List } from '@makerspace/domain/fields';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from './useApi';

export function useMarkHistory(
  sessionId: string,
  studentId: string,
): UseQueryResult<List<HistoryEntry>> {
  return useApiQuery(`/sessions/${sessionId}/attendance/history`, { studentId }, { staleTime: 0 });
}
