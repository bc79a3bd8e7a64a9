// Never run. The type check fails if any call that is marked as a mistake is accepted.
import { api } from '@/services/api.service';
import { updateReplies } from '@/services/queries.service';

import { useApiQuery } from './useApi';
import { useApiPages } from './useApiPages';

export async function mistakenCalls(id: string): Promise<unknown[]> {
  const params = { id };
  const saved = await api.call('PUT /sessions/:id/feedback', {
    params,
    body: { studentId: id, stars: 4 },
  });
  return [
    // @ts-expect-error No such path.
    api.call('GET /families'),
    // @ts-expect-error No such method.
    api.call('DELETE /family'),
    // @ts-expect-error The path's id is missing.
    api.call('GET /students/:id/calendar'),
    // @ts-expect-error No such query parameter.
    api.call('GET /students/:id/calendar', { params, query: { until: '2027-01-01' } }),
    // @ts-expect-error A field of the body has the wrong type.
    api.call('PUT /sessions/:id/feedback', { params, body: { studentId: id, stars: '4' } }),
    // @ts-expect-error No such field in the reply.
    saved.rating,
    // @ts-expect-error Another route's reply.
    updateReplies('GET /family', () => saved),
  ];
}

export function useMistakenQueries(): unknown[] {
  return [
    // @ts-expect-error No such field in the reply.
    useApiQuery('GET /family', { reads: [] }).data?.children,
    // @ts-expect-error The inbox is paged by `before`.
    useApiPages('GET /notifications', { cursor: 'after', reads: [] }),
  ];
}
