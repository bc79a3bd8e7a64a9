import type { List } from '@makerspace/domain/fields';
import type { GuestList, Invitation } from '@makerspace/domain/invitations/schemas';
import type { Answer } from '@makerspace/domain/invitations/status';
import type { ApiError } from '@makerspace/sync/api-error';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { withoutRecord, withRecords } from '@/lib/records';
import { api } from '@/services/api.service';
import { updateReplies } from '@/services/queries.service';

import { type Mutation, useApiMutation, useApiQuery, useRemoval } from './useApi';

/** The reply holds whichever guardian's answer came first. */
export function useRespond(invitationId: string): UseMutationResult<Invitation, ApiError, Answer> {
  return useApiMutation((status: Answer) =>
    api.call('POST /invitations/:id/response', { params: { id: invitationId }, body: { status } }),
  );
}

export function useGuestList(sessionId: string): UseQueryResult<GuestList> {
  return useApiQuery('GET /sessions/:id/invitations', {
    params: { id: sessionId },
    reads: ['invitations', 'rosters', 'sessions', 'students'],
  });
}

function showInvitations(saved: Invitation[]): void {
  updateReplies('GET /sessions/:id/invitations', (list) => {
    const own = saved.filter(({ sessionId }) => sessionId === list.session.id);
    return { ...list, invitations: withRecords(list.invitations, own) };
  });
}

export function useInvite(sessionId: string): Mutation<string[], List<Invitation>> {
  return useApiMutation(
    (studentIds) =>
      api.call('POST /sessions/:id/invitations', {
        params: { id: sessionId },
        body: { studentIds },
      }),
    { onSuccess: ({ items }) => showInvitations(items) },
  );
}

export function useRenewInvitation(id: string): Mutation<void, Invitation> {
  return useApiMutation(() => api.call('POST /invitations/:id/renewal', { params: { id } }), {
    onSuccess: (saved) => showInvitations([saved]),
  });
}

export function useWithdrawInvitation(id: string): Mutation {
  return useRemoval(() => api.call('DELETE /invitations/:id', { params: { id } }), {
    onSuccess: () =>
      updateReplies('GET /sessions/:id/invitations', (list) => ({
        ...list,
        invitations: withoutRecord(list.invitations, id),
      })),
  });
}
