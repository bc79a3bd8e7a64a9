import type {
  Course,
  CourseChange,
  CourseRecord,
  EnrollmentChange,
  NewCourse,
  NewEnrollments,
  Weekly,
} from '@makerspace/domain/courses/schemas';
import type { ApiError } from '@makerspace/sync/api-error';
import type { UseQueryResult } from '@tanstack/react-query';

import { api } from '@/services/api.service';

import { type Mutation, useApiMutation, useApiQuery } from './useApi';

export function useCourseRecord(id: string): UseQueryResult<CourseRecord, ApiError> {
  return useApiQuery('GET /courses/:id', {
    params: { id },
    reads: ['courses', 'registers', 'rosters', 'sessions', 'students'],
  });
}

export function useAddCourse(): Mutation<NewCourse, Course> {
  return useApiMutation((course) => api.call('POST /courses', { body: course }));
}

export function useChangeCourse(id: string): Mutation<CourseChange> {
  return useApiMutation((change) =>
    api.call('PATCH /courses/:id', { params: { id }, body: change }),
  );
}

export function useAddWeeklySessions(courseId: string): Mutation<Weekly> {
  return useApiMutation((weekly) =>
    api.call('POST /courses/:id/weekly-sessions', { params: { id: courseId }, body: weekly }),
  );
}

export function useEnroll(): Mutation<NewEnrollments & { courseId: string }> {
  return useApiMutation(({ courseId, ...body }) =>
    api.call('POST /courses/:id/enrollments', { params: { id: courseId }, body }),
  );
}

export function useChangeEnrollment(id: string): Mutation<EnrollmentChange> {
  return useApiMutation((change) =>
    api.call('PATCH /enrollments/:id', { params: { id }, body: change }),
  );
}

export function useDeleteEnrollment(id: string): Mutation<void> {
  return useApiMutation(() => api.call('DELETE /enrollments/:id', { params: { id } }));
}
