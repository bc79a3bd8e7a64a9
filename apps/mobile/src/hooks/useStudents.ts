import type { List } from '@makerspace/domain/fields';
import type {
  Guardian,
  NewStudent,
  Student,
  StudentRecord,
  Unlinking,
} from '@makerspace/domain/students/schemas';
import type { ApiError } from '@makerspace/sync/api-error';
import type { UseQueryResult } from '@tanstack/react-query';

import { api } from '@/services/api.service';

import { type Mutation, useApiMutation, useApiQuery, useCreation } from './useApi';

export function useStudentRecord(id: string): UseQueryResult<StudentRecord, ApiError> {
  return useApiQuery('GET /students/:id', {
    params: { id },
    reads: ['students', 'guardians', 'rosters', 'courses'],
  });
}

export function useAddStudent(): Mutation<NewStudent, Student> {
  return useCreation((student, id) => api.call('POST /students', { body: { ...student, id } }));
}

export function useGuardians(studentId: string): UseQueryResult<List<Guardian>, ApiError> {
  return useApiQuery('GET /students/:id/guardians', {
    params: { id: studentId },
    reads: ['guardians', 'students'],
  });
}

export function useLinkGuardian(studentId: string): Mutation<{ phone: string }> {
  return useApiMutation((guardian) =>
    api.call('POST /students/:id/guardians', { params: { id: studentId }, body: guardian }),
  );
}

export function useUnlinkGuardian(studentId: string, userId: string): Mutation<Unlinking> {
  return useApiMutation((query) =>
    api.call('DELETE /students/:id/guardians/:userId', {
      params: { id: studentId, userId },
      query,
    }),
  );
}
