import type { List } from '@makerspace/domain/fields';
import type {
  ChildConsents,
  ConsentChoice,
  ConsentSummary,
  DataRequest,
  NewDataRequest,
  NoticeFacts,
  RequestAnswer,
} from '@makerspace/domain/privacy/schemas';
import type { ApiError } from '@makerspace/sync/api-error';
import type { UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, useState } from 'react';

import { withoutRecord } from '@/lib/records';
import { api } from '@/services/api.service';
import { signOut } from '@/services/auth.service';
import { updateReplies } from '@/services/queries.service';
import { useServerStore } from '@/services/server-url.service';
import { updateHubDetails } from '@/store/offline.store';
import { useSessionStore } from '@/store/session.store';
import { toast } from '@/store/toast.store';

import {
  isRefusal,
  type Mutation,
  useApiMutation,
  useApiQuery,
  useCreation,
  useRemoval,
} from './useApi';
import { type PagedQuery, useApiPages } from './useApiPages';

type Read<Reply> = UseQueryResult<Reply, ApiError>;

export function useNoticeFacts(): Read<NoticeFacts> {
  const hasServer = useServerStore(({ url }) => url !== '');
  return useApiQuery('GET /privacy-notice', { reads: [], enabled: hasServer });
}

export function useOwnConsents(): Read<List<ChildConsents>> {
  return useApiQuery('GET /me/consents', {
    reads: ['consents', 'guardians', 'hub', 'students', 'rosters', 'courses'],
  });
}

export function useConsentSummary(studentId: string): Read<ConsentSummary> {
  return useApiQuery('GET /students/:id/consents', {
    params: { id: studentId },
    reads: ['consents', 'guardians', 'students'],
  });
}

export function useAnswerConsent(
  studentId: string,
  how: 'taking-part' | 'paper',
): Mutation<ConsentChoice, ConsentSummary> {
  const params = { id: studentId };
  return useApiMutation((body) => api.call(`PUT /students/:id/consents/${how}`, { params, body }), {
    onSuccess(summary, { granted }) {
      updateReplies('GET /students/:id/consents', () => summary, params);
      if (how === 'paper') return;
      const answered = (child: ChildConsents): ChildConsents => ({
        ...child,
        takingPart: { consent: summary.takingPart, ownConsent: granted },
        publicProjects: { ...child.publicProjects, consent: summary.publicProjects },
      });
      updateReplies('GET /me/consents', ({ items }) => ({
        items: items.map((child) => (child.student.id === studentId ? answered(child) : child)),
      }));
    },
  });
}

export function useOwnRequests(): Read<List<DataRequest>> {
  return useApiQuery('GET /me/data-requests', { reads: ['data_requests'] });
}

export function useHubRequests(hubId: string): Read<List<DataRequest>> {
  return useApiQuery('GET /hubs/:id/data-requests', {
    params: { id: hubId },
    reads: ['data_requests', 'guardians', 'students'],
    enabled: hubId !== '',
  });
}

function showRequest(saved: DataRequest): void {
  for (const route of ['GET /me/data-requests', 'GET /hubs/:id/data-requests'] as const) {
    updateReplies(route, ({ items }) => ({
      items: items.map((it) => (it.id === saved.id ? saved : it)),
    }));
  }
}

export function useMakeRequest(studentId: string): Mutation<NewDataRequest, DataRequest> {
  const params = { id: studentId };
  return useCreation(
    (request, id) =>
      api.call('POST /students/:id/data-requests', { params, body: { ...request, id } }),
    {
      onSuccess: (saved) =>
        updateReplies('GET /me/data-requests', ({ items }) => ({
          items: [...items.filter(({ id }) => id !== saved.id), saved],
        })),
    },
  );
}

export function useWithdrawRequest(id: string): Mutation<void, DataRequest> {
  return useApiMutation(() => api.call('POST /data-requests/:id/withdraw', { params: { id } }), {
    onSuccess: showRequest,
  });
}

export function useAnswerRequest(id: string): Mutation<RequestAnswer, DataRequest> {
  return useApiMutation(
    (body) => api.call('POST /data-requests/:id/answer', { params: { id }, body }),
    { onSuccess: showRequest },
  );
}

export function useEraseChild(studentId: string, requestId?: string): Mutation {
  return useRemoval(
    () => api.call('DELETE /students/:id', { params: { id: studentId }, query: { requestId } }),
    {
      onSuccess() {
        updateHubDetails(({ students }) => ({ students: withoutRecord(students, studentId) }));
        updateReplies('GET /hubs/:id/data-requests', ({ items }) => ({
          items: items.filter(({ student }) => student.id !== studentId),
        }));
      },
    },
  );
}

const sayClosed = (): void => toast.success(t('privacy.close.done'));

export function useCloseAccount(): Mutation {
  const [isInDoubt, setIsInDoubt] = useState(false);
  // If the reply was lost, the first sign of success is that the server refuses the token.
  useEffect(() => {
    if (!isInDoubt) return;
    return useSessionStore.subscribe(({ ended }) => {
      if (ended?.reason !== 'unauthorized') return;
      useSessionStore.setState({ ended: null });
      sayClosed();
    });
  }, [isInDoubt]);
  return useApiMutation(() => api.call('DELETE /me').then(() => signOut()), {
    onSuccess: sayClosed,
    onError: (error) => setIsInDoubt(!isRefusal(error)),
  });
}

export function useAuditLog(hubId: string): PagedQuery<'GET /hubs/:id/audit-log'> {
  return useApiPages('GET /hubs/:id/audit-log', {
    params: { id: hubId },
    cursor: 'before',
    reads: ['students'],
    enabled: hubId !== '',
    staleTime: 0,
  });
}
