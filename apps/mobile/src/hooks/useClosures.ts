import type { Closure, NewClosure } from '@makerspace/domain/closures/schemas';
import type { Told } from '@makerspace/domain/texts/schemas';

import { withoutRecord } from '@/lib/records';
import { api } from '@/services/api.service';
import { updateReplies } from '@/services/queries.service';
import { showFailure } from '@/store/show-failure';

import {
  type Mutation,
  type Query,
  unlessRemoved,
  useApiMutation,
  useApiQuery,
  useCreation,
} from './useApi';
import { noticeSince, offerToTell } from './useTexts';

export function useClosures(hubId: string): Query<'GET /hubs/:id/closures'> {
  return useApiQuery('GET /hubs/:id/closures', { params: { id: hubId }, reads: ['sessions'] });
}

export function useCloseHub(hubId: string): Mutation<NewClosure, Closure & Told> {
  const params = { id: hubId };
  return useCreation(
    (closure, id) => api.call('POST /hubs/:id/closures', { params, body: { ...closure, id } }),
    {
      onSuccess: (saved) =>
        updateReplies(
          'GET /hubs/:id/closures',
          (list) => ({ items: [saved, ...withoutRecord(list.items, saved.id)] }),
          params,
        ),
    },
  );
}

export function useReopenHub({ id, hubId }: Closure): Mutation<void, Told> {
  return useApiMutation(
    async (_, lostAt) =>
      (await api.call('DELETE /closures/:id', { params: { id } }).catch(unlessRemoved(lostAt))) ??
      noticeSince(lostAt, hubId),
    {
      onSuccess(told) {
        updateReplies('GET /hubs/:id/closures', ({ items }) => ({
          items: withoutRecord(items, id),
        }));
        offerToTell(told);
      },
      onError: showFailure,
    },
  );
}
