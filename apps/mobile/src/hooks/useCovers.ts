import type { CoverRequest } from '@makerspace/domain/covers/schemas';
import type { List } from '@makerspace/domain/fields';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';

import type { ApiError } from '@/lib/api-error';
import { refreshQueries } from '@/lib/query-client';
import { showFailure } from '@/lib/show-failure';
import { api } from '@/services/api.service';
import { toast } from '@/store/toast.store';

import { useApiMutation, useApiQuery } from './useApi';

export function useOpenCovers(): UseQueryResult<List<CoverRequest>, ApiError> {
  return useApiQuery('/cover-requests');
}

/** Each takes an id: a session's to ask, and otherwise a request's. */
const STEPS = {
  ask: (sessionId: string) => api.post('/cover-requests', { sessionId }),
  accept: (id: string) => api.post(`/cover-requests/${id}/accept`),
  withdraw: (id: string) => api.post(`/cover-requests/${id}/withdraw`),
};

export function useCoverStep(step: keyof typeof STEPS): UseMutationResult<void, ApiError, string> {
  return useApiMutation(STEPS[step], {
    onSuccess: () => toast.success(t(`staff.cover.done.${step}`)),
    onError(error) {
      showFailure(error);
      // A refusal means that someone else acted first, so what is on screen is out of date.
      refreshQueries();
    },
  });
}
