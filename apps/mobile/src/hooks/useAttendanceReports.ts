import type {
  CourseRegister,
  HeldDecision,
  HeldSession,
  MissingRegister,
} from '@makerspace/domain/attendance/report-schemas';
import type { List } from '@makerspace/domain/fields';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { ApiError } from '@/lib/api-error';
import { api } from '@/services/api.service';

import { useApiMutation, useApiQuery } from './useApi';

export function useHeldMarks(hubId: string): UseQueryResult<List<HeldSession>, ApiError> {
  return useApiQuery(`/hubs/${hubId}/held-marks`);
}

export function useDecideHeld(hubId: string): UseMutationResult<unknown, ApiError, HeldDecision> {
  return useApiMutation((decision) => api.post(`/hubs/${hubId}/held-marks/decision`, decision));
}

export function useMissingRegisters(
  hubId: string,
): UseQueryResult<List<MissingRegister>, ApiError> {
  return useApiQuery(`/hubs/${hubId}/missing-registers`);
}

export function useCourseRegister(courseId: string): UseQueryResult<CourseRegister, ApiError> {
  return useApiQuery(`/courses/${courseId}/register`);
}
