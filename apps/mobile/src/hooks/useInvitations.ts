import type { GuestList, Invitation } from '@makerspace/domain/invitations/schemas';
import type { Answer } from '@makerspace/domain/invitations/status';
import type { ApiError } from '@makerspace/sync/api-error';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { api } from '@/services/api.service';

import { type Mutation, useApiMutation, useApiQuery } from './useApi';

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

export function useInvite(sessionId: string): UseMutationResult<unknown, ApiError, string[]> {
  return useApiMutation((studentIds: string[]) =>
    api.call('POST /sessions/:id/invitations', { params: { id: sessionId }, body: { studentIds } }),
  );
}

export function useRenewInvitation(id: string): Mutation<void, Invitation> {
  return useApiMutation(() => api.call('POST /invitations/:id/renewal', { params: { id } }));
}

export function useWithdrawInvitation(id: string): Mutation {
  return useApiMutation(() => api.call('DELETE /invitations/:id', { params: { id } }));
}
