import type {
  CourseRegister,
  HeldDecision,
  HeldDecisionReply,
  MissingRegister,
} from '@makerspace/domain/attendance/report-schemas';
import type { List } from '@makerspace/domain/fields';
import type { Session } from '@makerspace/domain/sessions/schemas';
import type { ApiError } from '@makerspace/sync/api-error';
import type { UseQueryResult } from '@tanstack/react-query';

import { api } from '@/services/api.service';
import { updateReplies } from '@/services/queries.service';

import { type Mutation, type Query, useApiMutation, useApiQuery } from './useApi';
import { type PagedQuery, useApiPages } from './useApiPages';

export function useReviewCounts(hubId: string): Query<'GET /hubs/:id/reviews'> {
  return useApiQuery('GET /hubs/:id/reviews', {
    params: { id: hubId },
    reads: ['registers', 'sessions', 'students'],
  });
}

export function useHeldMarks(hubId: string): PagedQuery<'GET /hubs/:id/held-marks'> {
  return useApiPages('GET /hubs/:id/held-marks', {
    params: { id: hubId },
    cursor: 'before',
    reads: ['registers', 'sessions', 'students'],
  });
}

function dropDecided({ results }: HeldDecisionReply): void {
  const decided = new Set(results.map(({ id }) => id));
  updateReplies('GET /hubs/:id/held-marks', (page) => ({
    ...page,
    items: page.items
      .map(({ session, held }) => ({ session, held: held.filter(({ id }) => !decided.has(id)) }))
      .filter(({ held }) => held.length > 0),
  }));
}

export function useDecideHeld(hubId: string): Mutation<HeldDecision, HeldDecisionReply> {
  return useApiMutation(
    (body) => api.call('POST /hubs/:id/held-marks/decision', { params: { id: hubId }, body }),
    { onSuccess: dropDecided },
  );
}

export function useExtraClasses(hubId: string): Query<'GET /hubs/:id/extra-classes'> {
  return useApiQuery('GET /hubs/:id/extra-classes', {
    params: { id: hubId },
    reads: ['courses', 'registers', 'sessions', 'staff'],
  });
}

export function useCountExtraClass(id: string): Mutation<boolean, Session> {
  return useApiMutation(
    (counted) => api.call('PUT /sessions/:id/counted', { params: { id }, body: { counted } }),
    {
      onSuccess: (session) =>
        updateReplies('GET /hubs/:id/extra-classes', ({ items }) => ({
          items: items.map((item) => (item.session.id === id ? { ...item, session } : item)),
        })),
    },
  );
}

export function useMissingRegisters(
  hubId: string,
): UseQueryResult<List<MissingRegister>, ApiError> {
  return useApiQuery('GET /hubs/:id/missing-registers', {
    params: { id: hubId },
    reads: ['courses', 'registers', 'rosters', 'sessions'],
  });
}

export function useCourseRegister(courseId: string): UseQueryResult<CourseRegister, ApiError> {
  return useApiQuery('GET /courses/:id/register', {
    params: { id: courseId },
    reads: ['courses', 'registers', 'rosters', 'sessions', 'students'],
  });
}
