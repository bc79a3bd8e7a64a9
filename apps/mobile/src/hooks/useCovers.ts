import type { CoverRequest } from '@makerspace/domain/covers/schemas';
import type { List } from '@makerspace/domain/fields';
import type { ApiError } from '@makerspace/sync/api-error';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';

import { withRecords } from '@/lib/records';
import { api } from '@/services/api.service';
import { updateReplies } from '@/services/queries.service';
import { withQuestions } from '@/store/questions';
import { showFailure } from '@/store/show-failure';
import { toast } from '@/store/toast.store';

import { useApiQuery, useCreation } from './useApi';
import { showSessions } from './useSessions';

export function useOpenCovers(): UseQueryResult<List<CoverRequest>, ApiError> {
  return useApiQuery('GET /cover-requests', { reads: ['covers', 'courses'] });
}

/** Each takes an id: a session's to ask, and otherwise a request's. */
const STEPS = {
  ask: (sessionId: string, id: string) =>
    api.call('POST /cover-requests', { body: { id, sessionId } }),
  accept: (id: string) =>
    withQuestions(
      (query) => api.call('POST /cover-requests/:id/accept', { params: { id }, query }),
      ['trainer_busy'],
    ),
  withdraw: (id: string) => api.call('POST /cover-requests/:id/withdraw', { params: { id } }),
};

export function useCoverStep(
  step: keyof typeof STEPS,
): UseMutationResult<CoverRequest, ApiError, string> {
  return useCreation(STEPS[step], {
    onSuccess(cover) {
      updateReplies('GET /cover-requests', ({ items }) => ({
        items: withRecords(items, [cover]).filter(({ status }) => status === 'open'),
      }));
      showSessions([cover.session]);
      toast.success(t(`staff.cover.done.${step}`));
    },
    onError: showFailure,
  });
}
