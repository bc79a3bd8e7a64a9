import type {
  Course,
  CourseChange,
  CourseRecord,
  Enrollment,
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

import { withoutRecord, withRecords } from '@/lib/records';
import { api } from '@/services/api.service';
import { updateReplies } from '@/services/queries.service';
import { updateHubDetails, updateOfflineCopy, useOfflineStore } from '@/store/offline.store';
import { withQuestions } from '@/store/questions';

import { type Mutation, useApiMutation, useApiQuery, useCreation, useRemoval } from './useApi';
import { showSessions } from './useSessions';
import { noticeSince } from './useTexts';

export function useCourseRecord(id = ''): UseQueryResult<CourseRecord, ApiError> {
  return useApiQuery('GET /courses/:id', {
    params: { id },
    reads: ['courses', 'registers', 'rosters', 'sessions', 'students'],
    enabled: id !== '',
  });
}

function showCourse(saved: Course): void {
  const { id, hubId } = saved;
  updateReplies('GET /courses/:id', (old) => ({ ...old, ...saved }), { id });
  updateHubDetails(
    ({ courses }) => ({
      courses: withRecords(courses, [{ ...courses.find((it) => it.id === id), ...saved }]),
    }),
    hubId,
  );
}

/** A course lists its enrolments by child, and a child by course. The offline copy names both. */
function showEnrollments(saved: Enrollment[]): void {
  const { hubs } = useOfflineStore.getState();
  const students = new Map(hubs.flatMap((hub) => hub.students).map((it) => [it.id, it]));
  const course = hubs.flatMap((hub) => hub.courses).find(({ id }) => id === saved[0]?.courseId);
  if (!course) return;
  const named = saved.flatMap((enrollment) => {
    const student = students.get(enrollment.studentId);
    return student ? { ...student, ...enrollment, courseTitle: course.title } : [];
  });
  updateReplies(
    'GET /courses/:id',
    (old) => ({ ...old, enrollments: withRecords(old.enrollments, named) }),
    { id: course.id },
  );
  updateReplies('GET /students/:id', (old) => {
    const own = named.filter(({ studentId }) => studentId === old.id);
    return { ...old, enrollments: withRecords(old.enrollments, own) };
  });
}

export function useAddCourse(): Mutation<NewCourse, Course> {
  return useCreation(
    (course, id) =>
      withQuestions((query) => api.call('POST /courses', { query, body: { ...course, id } })),
    { onSuccess: showCourse },
  );
}

export function useChangeCourse(id: string): Mutation<CourseChange, Course & Told> {
  return useApiMutation(
    async (body, lostAt) => {
      const saved = await api.call('PATCH /courses/:id', { params: { id }, body });
      return { ...(await noticeSince(lostAt, saved.hubId)), ...saved };
    },
    { onSuccess: showCourse },
  );
}

export function useDeleteCourse(id: string): Mutation {
  return useRemoval(() => api.call('DELETE /courses/:id', { params: { id } }), {
    onSuccess() {
      updateHubDetails(({ courses }) => ({ courses: withoutRecord(courses, id) }));
      updateOfflineCopy(({ sessions }) => ({
        sessions: sessions.filter((it) => it.courseId !== id),
      }));
    },
  });
}

export function useAddWeeklySessions(courseId: string): Mutation<Weekly, List<SessionSummary>> {
  const params = { id: courseId };
  return useCreation(
    (weekly, id) =>
      withQuestions((query) =>
        api.call('POST /courses/:id/weekly-sessions', { params, query, body: { ...weekly, id } }),
      ),
    { onSuccess: ({ items }) => showSessions(items) },
  );
}

export function useEnroll(): Mutation<NewEnrollments & { courseId: string }, List<Enrollment>> {
  return useCreation(
    ({ courseId, ...body }, id) =>
      api.call('POST /courses/:id/enrollments', {
        params: { id: courseId },
        body: { ...body, id },
      }),
    { onSuccess: ({ items }) => showEnrollments(items) },
  );
}

export function useChangeEnrollment(id: string): Mutation<EnrollmentChange, Enrollment> {
  return useApiMutation(
    (body) =>
      withQuestions((query) => api.call('PATCH /enrollments/:id', { params: { id }, query, body })),
    { onSuccess: (saved) => showEnrollments([saved]) },
  );
}

export function useDeleteEnrollment(id: string): Mutation<void> {
  const without = <Owner extends { enrollments: Enrollment[] }>(owner: Owner): Owner => ({
    ...owner,
    enrollments: withoutRecord(owner.enrollments, id),
  });
  return useRemoval(() => api.call('DELETE /enrollments/:id', { params: { id } }), {
    onSuccess() {
      updateReplies('GET /courses/:id', without);
      updateReplies('GET /students/:id', without);
    },
  });
}
