import { OFFLINE_DAYS } from '@makerspace/domain/attendance/windows';
import { firstOfMonth } from '@makerspace/domain/months';
import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import { addDays, type Day, dayOf } from '@makerspace/domain/time';
import type { ApiError } from '@makerspace/sync/api-error';

import { useOfflineStore } from '@/store/offline.store';

import { useApiQuery } from './useApi';

export interface MonthSessions {
  /** Earliest first. Undefined for a day that neither the device nor the server has told of. */
  on: (day: Day) => SessionSummary[] | undefined;
  /** Why some of the month's days are unknown. */
  error: ApiError | null;
  refetch: () => unknown;
}

/** The device answers for the days that it holds, and the server for the rest of the month. */
export function useMonthSessions(month: Day): MonthSessions {
  const held = useOfflineStore((state) => state.sessions);
  const heldAround = useOfflineStore(({ refreshedAt }) => refreshedAt && dayOf(refreshedAt));
  const isHeld = (day: Day): boolean =>
    !!heldAround &&
    day >= addDays(heldAround, -OFFLINE_DAYS) &&
    day <= addDays(heldAround, OFFLINE_DAYS);

  const from = firstOfMonth(month);
  const to = addDays(firstOfMonth(month, 1), -1);
  const needsServer = Boolean(heldAround) && !(isHeld(from) && isHeld(to));
  const { data, error, refetch } = useApiQuery('GET /sessions', {
    query: { from, to },
    reads: ['sessions', 'courses', 'registers'],
    enabled: needsServer,
  });
  return {
    on: (day) => (isHeld(day) ? held : data?.items)?.filter((it) => dayOf(it.startsAt) === day),
    error: data ? null : error,
    refetch,
  };
}
