import type { HubDetails } from '@makerspace/domain/attendance/offline-schemas';
import type { User } from '@makerspace/domain/auth/schemas';
import type { List } from '@makerspace/domain/fields';
import type {
  Hub,
  HubSettings,
  NewStaff,
  StaffDuty,
  StaffMember,
} from '@makerspace/domain/hubs/schemas';
import type { StaffRole } from '@makerspace/domain/people';
import type { ApiError } from '@makerspace/sync/api-error';
import type { UseQueryResult } from '@tanstack/react-query';

import { withRecords } from '@/lib/records';
import { api } from '@/services/api.service';
import { updateReplies } from '@/services/queries.service';
import { updateHubDetails } from '@/store/offline.store';
import { withQuestions } from '@/store/questions';
import { useSyncStore } from '@/store/queue.store';

import { type Mutation, useApiMutation, useApiQuery, useRemoval } from './useApi';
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
  return useApiMutation(
    (settings) => api.call('PATCH /hubs/:id', { params: { id: hubId }, body: settings }),
    { onSuccess: (hub) => updateHubDetails(() => ({ hub }), hubId) },
  );
}

export function useStaffDuties(hubId: string): UseQueryResult<List<StaffDuty>, ApiError> {
  return useApiQuery('GET /hubs/:id/staff', {
    params: { id: hubId },
    reads: ['staff', 'sessions'],
  });
}

export function useAddStaff(hubId: string): Mutation<NewStaff, User> {
  const params = { id: hubId };
  return useApiMutation((body) => api.call('POST /hubs/:id/staff', { params, body }), {
    onSuccess({ id, phone, staffRoles }) {
      const roles = staffRoles.filter((it) => it.hubId === hubId).map(({ role }) => role);
      const member = { id, phone, roles };
      updateHubDetails(({ staff }) => ({ staff: withRecords(staff, [member]) }), hubId);
      updateReplies(
        'GET /hubs/:id/staff',
        ({ items }) => {
          const upcomingSessions = items.find((it) => it.id === id)?.upcomingSessions ?? 0;
          return { items: withRecords(items, [{ ...member, upcomingSessions }]) };
        },
        params,
      );
    },
  });
}

function withoutRole<Member extends StaffMember>(
  staff: Member[],
  id: string,
  role: StaffRole,
): Member[] {
  return staff
    .map((it) => (it.id === id ? { ...it, roles: it.roles.filter((held) => held !== role) } : it))
    .filter(({ roles }) => roles.length > 0);
}

export function useRemoveStaff(
  hubId: string,
  userId: string,
): Mutation<{ role: StaffRole; successorId?: string }> {
  return useRemoval(
    ({ role, successorId }) =>
      withQuestions(
        (query) =>
          api.call('DELETE /hubs/:id/staff/:userId/:role', {
            params: { id: hubId, userId, role },
            query: { ...query, successorId },
          }),
        ['trainer_busy'],
      ),
    {
      onSuccess(_, { role }) {
        updateHubDetails(({ staff }) => ({ staff: withoutRole(staff, userId, role) }), hubId);
        updateReplies(
          'GET /hubs/:id/staff',
          ({ items }) => ({ items: withoutRole(items, userId, role) }),
          { id: hubId },
        );
      },
    },
  );
}
