import type { List } from '@makerspace/domain/fields';
import type {
  AuditLine,
  ChildConsents,
  ConsentChoice,
  ConsentSummary,
  DataRequest,
  NewDataRequest,
  NoticeFacts,
  RequestAnswer,
} from '@makerspace/domain/privacy/schemas';
import type { UseQueryResult } from '@tanstack/react-query';

import type { ApiError } from '@/lib/api-error';
import { api } from '@/services/api.service';
import { signOut } from '@/services/auth.service';
import { useServerStore } from '@/store/server.store';

import { type Mutation, useApiMutation, useApiQuery } from './useApi';

type Read<Reply> = UseQueryResult<Reply, ApiError>;

export function useNoticeFacts(): Read<NoticeFacts> {
  const hasServer = useServerStore(({ url }) => url !== '');
  return useApiQuery(hasServer ? '/privacy-notice' : null);
}

export function useOwnConsents(): Read<List<ChildConsents>> {
  return useApiQuery('/me/consents');
}

export function useConsentSummary(studentId: string): Read<ConsentSummary> {
  return useApiQuery(`/students/${studentId}/consents`);
}

export function useAnswerConsent(
  studentId: string,
  how: 'taking-part' | 'paper',
): Mutation<ConsentChoice> {
  return useApiMutation((choice) => api.put(`/students/${studentId}/consents/${how}`, choice));
}

export function useOwnRequests(): Read<List<DataRequest>> {
  return useApiQuery('/me/data-requests');
}

export function useHubRequests(hubId: string): Read<List<DataRequest>> {
  return useApiQuery(hubId ? `/hubs/${hubId}/data-requests` : null);
}

export function useMakeRequest(studentId: string): Mutation<NewDataRequest> {
  return useApiMutation((request) => api.post(`/students/${studentId}/data-requests`, request));
}

export function useAnswerRequest(id: string): Mutation<RequestAnswer> {
  return useApiMutation((answer) => api.post(`/data-requests/${id}/answer`, answer));
}

export function useEraseChild(studentId: string): Mutation {
  return useApiMutation(() => api.delete(`/students/${studentId}`));
}

export function useCloseAccount(): Mutation {
  return useApiMutation(() => api.delete('/me').then(() => signOut()));
}

export function useAuditPage(hubId: string, before?: string): Read<List<AuditLine>> {
  return useApiQuery(hubId ? `/hubs/${hubId}/audit-log` : null, before ? { before } : undefined);
}
