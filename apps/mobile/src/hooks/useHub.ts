import type { HubDetails } from '@makerspace/domain/attendance/offline-schemas';
import type { List } from '@makerspace/domain/fields';
import type { Hub, HubSettings, NewStaff, StaffDuty } from '@makerspace/domain/hubs/schemas';
import type { StaffRole } from '@makerspace/domain/people';
import type { ApiError } from '@makerspace/sync/api-error';
import type { UseQueryResult } from '@tanstack/react-query';

import { api } from '@/services/api.service';
import { withQuestions } from '@/store/questions';
import { useSyncStore } from '@/store/queue.store';

import { type Mutation, useApiMutation, useApiQuery } from './useApi';
import { useOfflineData } from './useOfflineData';

export interface HubDetailsQuery {
  data: HubDetails | undefined;
  error: ApiError | null;
  refetch(): Promise<void>;
}

/** A hub's students, staff and courses, from the copy that the device keeps for offline use. */
export function useHubDetails(hubId: string): HubDetailsQuery {
  const { hubs, refetch } = useOfflineData();
  const error = useSyncStore((state) => state.error);
  return { data: hubs.find(({ hub }) => hub.id === hubId), error, refetch };
}

export function useChangeSettings(hubId: string): Mutation<HubSettings, Hub> {
  return useApiMutation((settings) =>
    api.call('PATCH /hubs/:id', { params: { id: hubId }, body: settings }),
  );
}

export function useStaffDuties(hubId: string): UseQueryResult<List<StaffDuty>, ApiError> {
  return useApiQuery('GET /hubs/:id/staff', {
    params: { id: hubId },
    reads: ['staff', 'sessions'],
  });
}

export function useAddStaff(hubId: string): Mutation<NewStaff> {
  return useApiMutation((staff) =>
    api.call('POST /hubs/:id/staff', { params: { id: hubId }, body: staff }),
  );
}

export function useRemoveStaff(
  hubId: string,
  userId: string,
): Mutation<{ role: StaffRole; successorId?: string }> {
  return useApiMutation(({ role, successorId }) =>
    withQuestions(
      (query) =>
        api.call('DELETE /hubs/:id/staff/:userId/:role', {
          params: { id: hubId, userId, role },
          query: { ...query, successorId },
        }),
      ['trainer_busy'],
    ),
  );
}
