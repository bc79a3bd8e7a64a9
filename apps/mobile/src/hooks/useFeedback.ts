import type {
  CourseFeedback,
  CourseRating,
  FeedbackNote,
  FeedbackSummary,
  NotesQuery,
  ReviewFilter,
  SessionFeedback,
  SessionRating,
} from '@makerspace/domain/feedback/schemas';
import type { List } from '@makerspace/domain/fields';
import type { UseQueryResult } from '@tanstack/react-query';

import { api } from '@/services/api.service';

import { useApiMutation, useApiQuery } from './useApi';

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
  page: NotesQuery,
): UseQueryResult<List<FeedbackNote>> {
  return useApiQuery('GET /hubs/:id/feedback/notes', {
    params: { id: hubId },
    query: page,
    reads: ['feedback', 'hub', 'students'],
  });
}
