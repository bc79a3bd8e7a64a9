import type {
  CourseRegister,
  HeldDecision,
  HeldSession,
  MissingRegister,
} from '@makerspace/domain/attendance/report-schemas';
import type { List } from '@makerspace/domain/fields';
import type { ApiError } from '@makerspace/sync/api-error';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { api } from '@/services/api.service';

import { useApiMutation, useApiQuery } from './useApi';

export function useHeldMarks(hubId: string): UseQueryResult<List<HeldSession>, ApiError> {
  return useApiQuery('GET /hubs/:id/held-marks', {
    params: { id: hubId },
    reads: ['registers', 'sessions', 'students'],
  });
}

export function useDecideHeld(hubId: string): UseMutationResult<unknown, ApiError, HeldDecision> {
  return useApiMutation((decision) =>
    api.call('POST /hubs/:id/held-marks/decision', { params: { id: hubId }, body: decision }),
  );
}

export function useMissingRegisters(
  hubId: string,
): UseQueryResult<List<MissingRegister>, ApiError> {
  return useApiQuery('GET /hubs/:id/missing-registers', {
    params: { id: hubId },
    reads: ['courses', 'registers', 'rosters', 'sessions'],
  });
}

export function useCourseRegister(courseId: string): UseQueryResult<CourseRegister, ApiError> {
  return useApiQuery('GET /courses/:id/register', {
    params: { id: courseId },
    reads: ['courses', 'registers', 'rosters', 'sessions', 'students'],
  });
}
