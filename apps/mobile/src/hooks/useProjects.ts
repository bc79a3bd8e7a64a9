import type { AvatarKey } from '@makerspace/domain/avatars/keys';
import type { Portfolio, Project, PublicConsentState } from '@makerspace/domain/projects/schemas';
import type { UseQueryResult } from '@tanstack/react-query';

import type { ApiError } from '@/lib/api-error';
import { api } from '@/services/api.service';

import { type Mutation, useApiMutation, useApiQuery } from './useApi';

export function usePortfolio(studentId: string): UseQueryResult<Portfolio, ApiError> {
  return useApiQuery(`/students/${studentId}/projects`);
}

/** Given its student, a project is read from their list, and so opens at once and offline. */
export function useProject(
  id: string,
  studentId: string | undefined,
): { data: Project | null | undefined; error: unknown; refetch: () => unknown } {
  const { data, error, refetch } = useApiQuery<Portfolio | Project>(
    studentId ? `/students/${studentId}/projects` : `/projects/${id}`,
  );
  if (error?.code === 'not_found') return { data: null, error, refetch };
  const project = data && 'items' in data ? (data.items.find((it) => it.id === id) ?? null) : data;
  return { data: project, error, refetch };
}

export function usePublishProject(id: string): Mutation {
  return useApiMutation(() => api.patch(`/projects/${id}`, { isPublic: true }));
}

export function useDeleteProject(id: string): Mutation {
  return useApiMutation(() => api.delete(`/projects/${id}`));
}

export function usePublicConsent(studentId: string): Mutation<boolean, PublicConsentState> {
  return useApiMutation((granted) =>
    api.put(`/students/${studentId}/consents/public-projects`, { granted }),
  );
}

export function useChooseAvatar(studentId: string): Mutation<AvatarKey> {
  return useApiMutation((avatarKey) => api.put(`/students/${studentId}/avatar`, { avatarKey }));
}
