import type { List } from '@makerspace/domain/fields';
import type {
  Guardian,
  NewStudent,
  Student,
  StudentRecord,
} from '@makerspace/domain/students/schemas';
import type { UseQueryResult } from '@tanstack/react-query';

import type { ApiError } from '@/lib/api-error';
import { api } from '@/services/api.service';

import { type Mutation, useApiMutation, useApiQuery } from './useApi';

export function useStudentRecord(id: string): UseQueryResult<StudentRecord, ApiError> {
  return useApiQuery(`/students/${id}`);
}

export function useAddStudent(): Mutation<NewStudent, Student> {
  return useApiMutation((student) => api.post<Student>('/students', student));
}

export function useGuardians(studentId: string): UseQueryResult<List<Guardian>, ApiError> {
  return useApiQuery(`/students/${studentId}/guardians`);
}

export function useLinkGuardian(studentId: string): Mutation<{ phone: string }> {
  return useApiMutation((guardian) => api.post(`/students/${studentId}/guardians`, guardian));
}

export function useUnlinkGuardian(studentId: string): Mutation<string> {
  return useApiMutation((userId) => api.delete(`/students/${studentId}/guardians/${userId}`));
}
