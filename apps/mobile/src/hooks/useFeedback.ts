import type {
  CourseFeedback,
  CourseRating,
  FeedbackSummary,
  ReviewFilter,
  SessionFeedback,
  SessionRating,
} from '@makerspace/domain/feedback/schemas';
import type { UseQueryResult } from '@tanstack/react-query';

import { api } from '@/services/api.service';

import { useApiMutation, useApiQuery } from './useApi';
import { type PagedQuery, useApiPages } from './useApiPages';

export function useRateSession(id: string): (rating: SessionRating) => Promise<SessionFeedback> {
  return useApiMutation((rating: SessionRating) =>
    api.call('PUT /sessions/:id/feedback', { params: { id }, body: rating }),
  ).mutateAsync;
}

export function useRateCourse(id: string): (rating: CourseRating) => Promise<CourseFeedback> {
  return useApiMutation((rating: CourseRating) =>
    api.call('PUT /courses/:id/feedback', { params: { id }, body: rating }),
  ).mutateAsync;
}

export function useFeedbackSummary(
  hubId: string,
  filter: ReviewFilter,
): UseQueryResult<FeedbackSummary> {
  return useApiQuery('GET /hubs/:id/feedback', {
    params: { id: hubId },
    query: filter,
    reads: ['feedback', 'hub', 'students'],
  });
}

export function useFeedbackNotes(
  hubId: string,
  filter: ReviewFilter,
): PagedQuery<'GET /hubs/:id/feedback/notes'> {
  return useApiPages('GET /hubs/:id/feedback/notes', {
    params: { id: hubId },
    query: filter,
    cursor: 'after',
    reads: ['feedback', 'hub', 'students'],
  });
}
