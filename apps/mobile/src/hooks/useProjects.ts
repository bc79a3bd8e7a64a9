import type { AvatarKey } from '@makerspace/domain/avatars/keys';
import type { ChangeKind } from '@makerspace/domain/events';
import type { Portfolio, Project, PublicConsentState } from '@makerspace/domain/projects/schemas';
import type { ApiError } from '@makerspace/sync/api-error';
import type { UseQueryResult } from '@tanstack/react-query';

import { api } from '@/services/api.service';

import { type Mutation, useApiMutation, useApiQuery } from './useApi';

const PROJECT_KINDS: ChangeKind[] = ['projects', 'consents', 'guardians', 'students'];

export function usePortfolio(studentId: string): UseQueryResult<Portfolio, ApiError> {
  return useApiQuery('GET /students/:id/projects', {
    params: { id: studentId },
    reads: PROJECT_KINDS,
    enabled: studentId !== '',
  });
}

/** Given its student, a project is read from their list, and so opens at once and offline. */
export function useProject(
  id: string,
  studentId: string | undefined,
): { data: Project | null | undefined; error: unknown; refetch: () => unknown } {
  const listed = usePortfolio(studentId ?? '');
  const single = useApiQuery('GET /projects/:id', {
    params: { id },
    reads: PROJECT_KINDS,
    enabled: !studentId,
  });
  const { data, error, refetch } = studentId ? listed : single;
  if (error?.code === 'not_found') return { data: null, error, refetch };
  const project = data && 'items' in data ? (data.items.find((it) => it.id === id) ?? null) : data;
  return { data: project, error, refetch };
}

export function usePublishProject(id: string): Mutation {
  return useApiMutation(() =>
    api.call('PATCH /projects/:id', { params: { id }, body: { isPublic: true } }),
  );
}

export function useDeleteProject(id: string): Mutation {
  return useApiMutation(() => api.call('DELETE /projects/:id', { params: { id } }));
}

export function usePublicConsent(studentId: string): Mutation<boolean, PublicConsentState> {
  return useApiMutation((granted) =>
    api.call('PUT /students/:id/consents/public-projects', {
      params: { id: studentId },
      body: { granted },
    }),
  );
}

export function useChooseAvatar(studentId: string): Mutation<AvatarKey> {
  return useApiMutation((avatarKey) =>
    api.call('PUT /students/:id/avatar', { params: { id: studentId }, body: { avatarKey } }),
  );
}
