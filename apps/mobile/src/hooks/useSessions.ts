import type { NewSession, Session, SessionChange } from '@makerspace/domain/sessions/schemas';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { ApiError } from '@/lib/api-error';
import { api } from '@/services/api.service';

import { useApiMutation, useApiQuery } from './useApi';

export function useSession(id: string | undefined): UseQueryResult<Session, ApiError> {
  return useApiQuery(id ? `/sessions/${encodeURIComponent(id)}` : null);
}

export function useAddSession(): UseMutationResult<Session, ApiError, NewSession> {
  return useApiMutation((fields: NewSession) => api.post<Session>('/sessions', fields));
}

type Change = SessionChange & { id: string };

export function useChangeSession(): UseMutationResult<void, ApiError, Change> {
  return useApiMutation(({ id, ...change }: Change) => api.patch(`/sessions/${id}`, change));
}
