import type { Mark } from '@makerspace/domain/attendance/marks';
import type { OfflineSession } from '@makerspace/domain/attendance/offline-schemas';
import { OFFLINE_KINDS } from '@makerspace/domain/events';
import type { ApiError } from '@makerspace/sync/api-error';
import type { Register } from '@makerspace/sync/offline-data';
import { groupOf } from '@makerspace/sync/queue-items';
import type { Row } from '@makerspace/sync/register-rows';
import { useEffect, useMemo, useState } from 'react';

import { marksOf } from '@/lib/marks';
import { device } from '@/services/device.service';
import { useOfflineStore } from '@/store/offline.store';
import { useQueueStore } from '@/store/queue.store';
import { useLaggingRows, useRows } from '@/store/rows.store';

import { useApiQuery } from './useApi';

const BLANK: Row = { value: null };

export interface RegisterQuery {
  data: Register | undefined;
  error: ApiError | null;
  refetch(): unknown;
}

/** A session from the device, or from the server if it lies outside the device's window. */
export function useRegister(askedId: string): RegisterQuery {
  const [sessionId, setSessionId] = useState(askedId);
  const session = useOfflineStore(({ sessions, mergedInto }) =>
    sessions.find(({ id }) => id === (mergedInto[sessionId] ?? sessionId)),
  );
  const details = useOfflineStore((state) =>
    state.hubs.find(({ hub }) => hub.id === session?.hubId),
  );
  const visited = useOfflineStore((state) => state.visited[sessionId]);
  const held = useMemo(() => session && details && { session, details }, [session, details]);
  const { data, error, refetch } = useApiQuery('GET /sessions/:id/register', {
    params: { id: sessionId },
    reads: [...OFFLINE_KINDS, 'registers'],
    enabled: !held,
  });
  // The server answers for an extra class with the one that it was merged into.
  if (data && data.session.id !== sessionId) setSessionId(data.session.id);
  useEffect(() => data && device.offline.visit(data), [data]);
  return { data: held ?? (error?.code === 'not_found' ? undefined : visited), error, refetch };
}

export function useHasUnsaved(sessionId: string, { drafts = false } = {}): boolean {
  return useQueueStore(({ unsaved }) =>
    unsaved.some((item) => groupOf(item) === sessionId && (!drafts || item.isDraft)),
  );
}

/** What the register shows for one student or note. A change to another does not redraw it. */
export function useRow(sessionId: string, subject: string): Row {
  return useRows(sessionId, (rows) => rows[subject] ?? BLANK);
}

export function useRosterMarks({ id, roster }: OfflineSession): (Mark | null)[] {
  return marksOf(roster, useLaggingRows(id));
}
