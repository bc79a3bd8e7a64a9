import type { NewSession, Session, SessionChange } from '@makerspace/domain/sessions/schemas';
import type { Told } from '@makerspace/domain/texts/schemas';
import type { ApiError } from '@makerspace/sync/api-error';
import type { UseQueryResult } from '@tanstack/react-query';

import { api } from '@/services/api.service';
import { withQuestions } from '@/store/questions';

import { type Mutation, useApiMutation, useApiQuery, useCreation } from './useApi';

export function useSession(id = ''): UseQueryResult<Session, ApiError> {
  return useApiQuery('GET /sessions/:id', {
    params: { id },
    reads: ['sessions', 'courses', 'registers'],
    enabled: id !== '',
  });
}

export function useAddSession(): Mutation<NewSession, Session> {
  return useCreation((fields, id) =>
    withQuestions((query) => api.call('POST /sessions', { query, body: { ...fields, id } })),
  );
}

/** `andLater` also changes the later sessions in its weekly slot. */
type Change = SessionChange & { id: string; andLater?: boolean };

export function useChangeSession(): Mutation<Change, Session & Told> {
  return useApiMutation(({ id, andLater, ...body }) => {
    const route = andLater ? 'PATCH /sessions/:id/series' : 'PATCH /sessions/:id';
    return withQuestions((query) => api.call(route, { params: { id }, query, body }));
  });
}
