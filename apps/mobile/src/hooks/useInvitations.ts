import type { GuestList, Invitation } from '@makerspace/domain/invitations/schemas';
import type { Answer } from '@makerspace/domain/invitations/status';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { ApiError } from '@/lib/api-error';
import { api } from '@/services/api.service';

import { useApiMutation, useApiQuery } from './useApi';

/** The reply holds whichever guardian's answer came first. */
export function useRespond(invitationId: string): UseMutationResult<Invitation, ApiError, Answer> {
  return useApiMutation((status: Answer) =>
    api.post<Invitation>(`/invitations/${invitationId}/response`, { status }),
  );
}

export function useGuestList(sessionId: string): UseQueryResult<GuestList> {
  return useApiQuery(`/sessions/${sessionId}/invitations`);
}

export function useInvite(sessionId: string): UseMutationResult<unknown, ApiError, string[]> {
  return useApiMutation((studentIds: string[]) =>
    api.post(`/sessions/${sessionId}/invitations`, { studentIds }),
  );
}
