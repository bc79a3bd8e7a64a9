import { pathOf } from '@makerspace/domain/api/address';
import type { AvatarKey } from '@makerspace/domain/avatars/keys';
import type { ChangeKind } from '@makerspace/domain/events';
import type { Portfolio, Project, PublicConsentState } from '@makerspace/domain/projects/schemas';
import type { HubStudent } from '@makerspace/domain/students/schemas';
import { findStudent } from '@makerspace/sync/additions';
import { bestEffort } from '@makerspace/sync/best-effort';
import { useEffect, useMemo, useRef } from 'react';

import { withFields, withoutRecord } from '@/lib/records';
import { api } from '@/services/api.service';
import { forgetDownloadsUnder } from '@/services/downloads.service';
import { forgetPictures } from '@/services/pictures.service';
import { type PendingProject, pendingProjects, showProject } from '@/services/projects.service';
import { updateReplies } from '@/services/queries.service';
import { updateHubDetails, useOfflineStore } from '@/store/offline.store';
import { useQueueStore } from '@/store/queue.store';
import { useSessionStore } from '@/store/session.store';

import { type Mutation, useApiMutation, useApiQuery, useRemoval } from './useApi';
import { type PagedQuery, useApiPages } from './useApiPages';

const PROJECT_KINDS: ChangeKind[] = ['projects', 'consents', 'guardians', 'students'];

const PAGE_SIZE = 20;
/** About a term's work, since families pay for their data. */
const FAMILY_FIRST_PAGE = 4;

function forgetFilesOf(id: string): void {
  void bestEffort(forgetDownloadsUnder(pathOf('GET /projects/:id', { params: { id } })));
  void forgetPictures();
}

/** A project that is missing from among the older ones has only moved to a later page. */
function removedFrom({ items, next }: Portfolio, earlier: Project[]): Project[] {
  const oldest = (next && items.at(-1)?.createdAt) || '';
  return earlier.filter(
    ({ id, createdAt }) => createdAt > oldest && !items.some((it) => it.id === id),
  );
}

export function usePortfolio(studentId: string): PagedQuery<'GET /students/:id/projects'> {
  const isFamily = useSessionStore(({ activeRole }) => activeRole === 'parent');
  const portfolio = useApiPages('GET /students/:id/projects', {
    params: { id: studentId },
    query: { limit: PAGE_SIZE, first: isFamily ? FAMILY_FIRST_PAGE : undefined },
    cursor: 'before',
    reads: PROJECT_KINDS,
    enabled: studentId !== '',
  });

  const { data } = portfolio;
  const previous = useRef(data);
  useEffect(() => {
    if (data && previous.current?.student.id === data.student.id)
      for (const { id } of removedFrom(data, previous.current.items)) forgetFilesOf(id);
    previous.current = data;
  }, [data]);
  return portfolio;
}

export interface ProjectQuery {
  /** Null once the server has said that there is none. */
  data: Project | null | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Given its student, a project is read from their list, and so opens at once and offline. */
export function useProject(id: string | undefined, studentId = ''): ProjectQuery {
  const listed = usePortfolio(id ? studentId : '');
  const project = listed.data?.items.find((it) => it.id === id);
  const { data, error, refetch } = useApiQuery('GET /projects/:id', {
    params: { id: id ?? '' },
    reads: PROJECT_KINDS,
    enabled: !!id && !project && !listed.isLoading,
  });
  return { data: project ?? (error?.code === 'not_found' ? null : data), error, refetch };
}

/** The drafts and the saves that are still on this device. */
export function usePendingProjects(): PendingProject[] {
  const contents = useQueueStore();
  return useMemo(() => pendingProjects(contents), [contents]);
}

/** From the device's own copy of its hubs, so it knows newcomers too. An erased child is left out. */
export function useMakers(studentIds: string[]): HubStudent[] {
  const copy = useOfflineStore();
  return [...new Set(studentIds.flatMap((id) => findStudent(copy, id) ?? []))];
}

/** Takes the version that was shown in the preview. */
export function usePublishProject(id: string): Mutation<string, Project> {
  return useApiMutation(
    (version) =>
      api.call('PATCH /projects/:id', { params: { id }, body: { isPublic: true, version } }),
    { onSuccess: showProject },
  );
}

export function useDeleteProject(id: string): Mutation {
  return useRemoval(() => api.call('DELETE /projects/:id', { params: { id } }), {
    onSuccess() {
      forgetFilesOf(id);
      updateReplies('GET /students/:id/projects', (page) => ({
        ...page,
        items: withoutRecord(page.items, id),
      }));
    },
  });
}

function showPublicConsent(id: string, answer: PublicConsentState): void {
  updateReplies(
    'GET /students/:id/projects',
    (old) => ({ ...old, ...answer, items: old.items.map((item) => ({ ...item, ...answer })) }),
    { id },
  );
  updateReplies('GET /projects/:id', (old) => (old.studentId === id ? { ...old, ...answer } : old));
  updateReplies('GET /me/consents', ({ items }) => ({
    items: items.map((it) => (it.student.id === id ? { ...it, publicProjects: answer } : it)),
  }));
}

export function usePublicConsent(studentId: string): Mutation<boolean, PublicConsentState> {
  const params = { id: studentId };
  return useApiMutation(
    (granted) =>
      api.call('PUT /students/:id/consents/public-projects', { params, body: { granted } }),
    { onSuccess: (answer) => showPublicConsent(studentId, answer) },
  );
}

export function useChooseAvatar(id: string): Mutation<AvatarKey> {
  const params = { id };
  return useApiMutation(
    (avatarKey) => api.call('PUT /students/:id/avatar', { params, body: { avatarKey } }),
    {
      onSuccess(_, avatarKey) {
        updateReplies('GET /family', ({ items }) => ({
          items: withFields(items, { id, avatarKey }),
        }));
        updateReplies('GET /students/:id', (old) => ({ ...old, avatarKey }), params);
        updateReplies(
          'GET /students/:id/projects',
          (old) => ({ ...old, student: { ...old.student, avatarKey } }),
          params,
        );
        updateHubDetails(({ students }) => ({ students: withFields(students, { id, avatarKey }) }));
      },
    },
  );
}
