import type { NewSession, Session, SessionChange } from '@makerspace/domain/sessions/schemas';
import type { ApiError } from '@makerspace/sync/api-error';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { api } from '@/services/api.service';

import { useApiMutation, useApiQuery } from './useApi';

export function useSession(id = ''): UseQueryResult<Session, ApiError> {
  return useApiQuery('GET /sessions/:id', {
    params: { id },
    reads: ['sessions', 'courses', 'registers'],
    enabled: id !== '',
  });
}

export function useAddSession(): UseMutationResult<Session, ApiError, NewSession> {
  return useApiMutation((fields: NewSession) => api.call('POST /sessions', { body: fields }));
}

type Change = SessionChange & { id: string };

export function useChangeSession(): UseMutationResult<Session, ApiError, Change> {
  return useApiMutation(({ id, ...change }: Change) =>
    api.call('PATCH /sessions/:id', { params: { id }, body: change }),
  );
}
