import type {
  Course,
  CourseChange,
  CourseRecord,
  EnrollmentChange,
  NewCourse,
  NewEnrollments,
  Weekly,
} from '@makerspace/domain/courses/schemas';
import type { UseQueryResult } from '@tanstack/react-query';

import type { ApiError } from '@/lib/api-error';
import { api } from '@/services/api.service';

import { type Mutation, useApiMutation, useApiQuery } from './useApi';

export function useCourseRecord(id: string): UseQueryResult<CourseRecord, ApiError> {
  return useApiQuery(`/courses/${id}`);
}

export function useAddCourse(): Mutation<NewCourse, Course> {
  return useApiMutation((course) => api.post<Course>('/courses', course));
}

export function useChangeCourse(id: string): Mutation<CourseChange> {
  return useApiMutation((change) => api.patch(`/courses/${id}`, change));
}

export function useAddWeeklySessions(courseId: string): Mutation<Weekly> {
  return useApiMutation((weekly) => api.post(`/courses/${courseId}/weekly-sessions`, weekly));
}

export function useEnroll(): Mutation<NewEnrollments & { courseId: string }> {
  return useApiMutation(({ courseId, ...body }) =>
    api.post(`/courses/${courseId}/enrollments`, body),
  );
}

export function useChangeEnrollment(id: string): Mutation<EnrollmentChange> {
  return useApiMutation((change) => api.patch(`/enrollments/${id}`, change));
}

export function useDeleteEnrollment(id: string): Mutation<void> {
  return useApiMutation(() => api.delete(`/enrollments/${id}`));
}
