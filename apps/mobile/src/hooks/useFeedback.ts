import type { Child } from '@makerspace/domain/family/schemas';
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
import { updateReplies } from '@/services/queries.service';

import { useApiMutation, useApiQuery } from './useApi';
import { type PagedQuery, useApiPages } from './useApiPages';

function updateChild(studentId: string, change: (child: Child) => Partial<Child>): void {
  updateReplies('GET /family', ({ items }) => ({
    items: items.map((child) => (child.id === studentId ? { ...child, ...change(child) } : child)),
  }));
}

function showSessionFeedback({ studentId, sessionId, stars, note }: SessionFeedback): void {
  const rate = <Session extends { id: string }>(session: Session): Session =>
    session.id === sessionId ? { ...session, feedback: { stars, note } } : session;
  updateChild(studentId, ({ attended }) => ({ attended: attended.map(rate) }));
  updateReplies(
    'GET /students/:id/calendar',
    (page) => ({ ...page, items: page.items.map(rate) }),
    { id: studentId },
  );
}

function showCourseFeedback(feedback: CourseFeedback): void {
  updateChild(feedback.studentId, ({ endedCourses }) => ({
    endedCourses: endedCourses.map((it) =>
      it.id === feedback.courseId ? { ...it, feedback } : it,
    ),
  }));
}

export function useRateSession(id: string): (rating: SessionRating) => Promise<SessionFeedback> {
  return useApiMutation(
    (rating: SessionRating) =>
      api.call('PUT /sessions/:id/feedback', { params: { id }, body: rating }),
    { onSuccess: showSessionFeedback },
  ).mutateAsync;
}

export function useRateCourse(id: string): (rating: CourseRating) => Promise<CourseFeedback> {
  return useApiMutation(
    (rating: CourseRating) =>
      api.call('PUT /courses/:id/feedback', { params: { id }, body: rating }),
    { onSuccess: showCourseFeedback },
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
