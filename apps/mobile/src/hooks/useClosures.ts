import type { Closure, NewClosure } from '@makerspace/domain/closures/schemas';
import type { List } from '@makerspace/domain/fields';
import type { Told } from '@makerspace/domain/texts/schemas';

import { api } from '@/services/api.service';
import { updateReplies } from '@/services/queries.service';
import { showFailure } from '@/store/show-failure';

import { type Mutation, type Query, useApiMutation, useApiQuery, useCreation } from './useApi';
import { offerToTell } from './useTexts';

export function useClosures(hubId: string): Query<'GET /hubs/:id/closures'> {
  return useApiQuery('GET /hubs/:id/closures', { params: { id: hubId }, reads: ['sessions'] });
}

function withoutClosure(id: string, { items }: List<Closure>): Closure[] {
  return items.filter((closure) => closure.id !== id);
}

export function useCloseHub(hubId: string): Mutation<NewClosure, Closure & Told> {
  const params = { id: hubId };
  return useCreation(
    (closure, id) => api.call('POST /hubs/:id/closures', { params, body: { ...closure, id } }),
    {
      onSuccess: (saved) =>
        updateReplies(
          'GET /hubs/:id/closures',
          (list) => ({ items: [saved, ...withoutClosure(saved.id, list)] }),
          params,
        ),
    },
  );
}

export function useReopenHub(id: string): Mutation<void, Told> {
  return useApiMutation(() => api.call('DELETE /closures/:id', { params: { id } }), {
    onSuccess(told) {
      updateReplies('GET /hubs/:id/closures', (list) => ({ items: withoutClosure(id, list) }));
      offerToTell(told);
    },
    onError: showFailure,
  });
}
