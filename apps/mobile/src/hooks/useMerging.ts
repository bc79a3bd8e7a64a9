import type { Admission } from '@makerspace/domain/merging/schemas';
import type { StudentRecord } from '@makerspace/domain/students/schemas';

import { api } from '@/services/api.service';
import { updateReplies } from '@/services/queries.service';

import { type Mutation, type Query, useApiMutation, useApiQuery } from './useApi';

export function useNewcomers(hubId: string): Query<'GET /hubs/:id/newcomers'> {
  return useApiQuery('GET /hubs/:id/newcomers', {
    params: { id: hubId },
    reads: ['courses', 'registers', 'sessions', 'students'],
  });
}

function showReviewed(record: StudentRecord): void {
  const gone = [...(record.formerly ?? []), ...(record.isNewcomer ? [] : [record])];
  updateReplies('GET /students/:id', () => record, { id: record.id });
  updateReplies('GET /hubs/:id/newcomers', ({ items }) => ({
    items: items.filter(({ student }) => !gone.some(({ id }) => id === student.id)),
  }));
}

export function useAdmitNewcomer(id: string): Mutation<Admission, StudentRecord> {
  return useApiMutation(
    (body) => api.call('POST /students/:id/admission', { params: { id }, body }),
    { onSuccess: showReviewed },
  );
}

export function useMergeStudents(): Mutation<{ id: string; intoId: string }, StudentRecord> {
  return useApiMutation(
    ({ id, ...body }) => api.call('POST /students/:id/merge', { params: { id }, body }),
    { onSuccess: showReviewed },
  );
}
