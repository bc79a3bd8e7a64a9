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

import { withoutRecord, withRecords } from '@/lib/records';
import { api } from '@/services/api.service';
import { updateReplies } from '@/services/queries.service';
import { updateHubDetails } from '@/store/offline.store';

import { type Mutation, useApiMutation, useApiQuery, useCreation, useRemoval } from './useApi';

export function useStudentRecord(id: string): UseQueryResult<StudentRecord, ApiError> {
  return useApiQuery('GET /students/:id', {
    params: { id },
    reads: ['students', 'guardians', 'rosters', 'courses'],
  });
}

export function useAddStudent(): Mutation<NewStudent, Student> {
  return useCreation((student, id) => api.call('POST /students', { body: { ...student, id } }), {
    onSuccess: (saved) =>
      updateHubDetails(
        ({ students }) => ({ students: withRecords(students, [saved]) }),
        saved.hubId,
      ),
  });
}

export function useGuardians(studentId: string): UseQueryResult<List<Guardian>, ApiError> {
  return useApiQuery('GET /students/:id/guardians', {
    params: { id: studentId },
    reads: ['guardians', 'students'],
  });
}

function updateGuardians(id: string, update: (guardians: Guardian[]) => Guardian[]): void {
  updateReplies('GET /students/:id/guardians', ({ items }) => ({ items: update(items) }), { id });
}

export function useLinkGuardian(studentId: string): Mutation<{ phone: string }, Guardian> {
  return useApiMutation(
    (guardian) =>
      api.call('POST /students/:id/guardians', { params: { id: studentId }, body: guardian }),
    { onSuccess: (saved) => updateGuardians(studentId, (all) => withRecords(all, [saved])) },
  );
}

export function useUnlinkGuardian(studentId: string, userId: string): Mutation<Unlinking> {
  const params = { id: studentId, userId };
  return useRemoval(
    (query) => api.call('DELETE /students/:id/guardians/:userId', { params, query }),
    { onSuccess: () => updateGuardians(studentId, (all) => withoutRecord(all, userId)) },
  );
}
