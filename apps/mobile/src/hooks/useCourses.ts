import type {
  Course,
  CourseChange,
  CourseRecord,
  EnrollmentChange,
  NewCourse,
  NewEnrollments,
  Weekly,
} from '@makerspace/domain/courses/schemas';
import type { List } from '@makerspace/domain/fields';
import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import type { Told } from '@makerspace/domain/texts/schemas';
import type { ApiError } from '@makerspace/sync/api-error';
import type { UseQueryResult } from '@tanstack/react-query';

import { api } from '@/services/api.service';
import { withQuestions } from '@/store/questions';

import { type Mutation, useApiMutation, useApiQuery, useCreation } from './useApi';

export function useCourseRecord(id = ''): UseQueryResult<CourseRecord, ApiError> {
  return useApiQuery('GET /courses/:id', {
    params: { id },
    reads: ['courses', 'registers', 'rosters', 'sessions', 'students'],
    enabled: id !== '',
  });
}

export function useAddCourse(): Mutation<NewCourse, Course> {
  return useCreation((course, id) =>
    withQuestions((query) => api.call('POST /courses', { query, body: { ...course, id } })),
  );
}

export function useChangeCourse(id: string): Mutation<CourseChange, Told> {
  return useApiMutation((body) => api.call('PATCH /courses/:id', { params: { id }, body }));
}

export function useDeleteCourse(id: string): Mutation {
  return useApiMutation(() => api.call('DELETE /courses/:id', { params: { id } }));
}

export function useAddWeeklySessions(courseId: string): Mutation<Weekly, List<SessionSummary>> {
  const params = { id: courseId };
  return useCreation((weekly, id) =>
    withQuestions((query) =>
      api.call('POST /courses/:id/weekly-sessions', { params, query, body: { ...weekly, id } }),
    ),
  );
}

export function useEnroll(): Mutation<NewEnrollments & { courseId: string }> {
  return useCreation(({ courseId, ...body }, id) =>
    api.call('POST /courses/:id/enrollments', { params: { id: courseId }, body: { ...body, id } }),
  );
}

export function useChangeEnrollment(id: string): Mutation<EnrollmentChange> {
  return useApiMutation((body) =>
    withQuestions((query) => api.call('PATCH /enrollments/:id', { params: { id }, query, body })),
  );
}

export function useDeleteEnrollment(id: string): Mutation<void> {
  return useApiMutation(() => api.call('DELETE /enrollments/:id', { params: { id } }));
}
