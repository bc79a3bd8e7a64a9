import type {
  Candidates,
  Certificate,
  CertificateCourses,
  IssueResult,
} from '@makerspace/domain/certificates/schemas';
import type { ChangeKind } from '@makerspace/domain/events';
import type { List } from '@makerspace/domain/fields';
import type { ApiError } from '@makerspace/sync/api-error';
import {
  keepPreviousData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '@/services/api.service';

import { useApiMutation, useApiQuery } from './useApi';

/** Few enough for a steady progress bar, and for a slow server to answer well within the time-out. */
const STUDENTS_A_REQUEST = 10;

const CANDIDATE_KINDS: ChangeKind[] = [
  'certificates',
  'consents',
  'courses',
  'registers',
  'rosters',
  'sessions',
  'students',
];

/** Those of all the user's children, the newest first. */
export function useCertificates(): UseQueryResult<List<Certificate>> {
  return useApiQuery('GET /certificates', { reads: ['certificates'] });
}

/** The list holds whole records, so a certificate that was only ever listed still shows offline. */
export function useCertificate(
  id: string,
): Omit<UseQueryResult<Certificate>, 'data'> & { data: Certificate | undefined } {
  const listed = useCertificates().data?.items.find((certificate) => certificate.id === id);
  const query = useApiQuery('GET /certificates/:id', {
    params: { id },
    reads: ['certificates', 'students'],
  });
  return { ...query, data: query.error?.status === 404 ? undefined : (listed ?? query.data) };
}

export function useCertificateCourses(
  hubId: string,
  ended: number,
): UseQueryResult<CertificateCourses> {
  return useApiQuery('GET /hubs/:id/certificate-courses', {
    params: { id: hubId },
    query: { ended },
    reads: CANDIDATE_KINDS,
    enabled: hubId !== '',
    placeholderData: keepPreviousData,
  });
}

export function useCandidates(courseId: string): UseQueryResult<Candidates> {
  return useApiQuery('GET /courses/:id/certificate-candidates', {
    params: { id: courseId },
    reads: CANDIDATE_KINDS,
  });
}

export interface Issuing {
  mutation: UseMutationResult<void, ApiError, string[]>;
  /** Those answered so far. They stand even if a later request fails. */
  results: IssueResult[];
}

export function useIssuing(courseId: string): Issuing {
  const [results, setResults] = useState<IssueResult[]>([]);
  const mutation = useApiMutation(
    async (everyone: string[]) => {
      for (let from = 0; from < everyone.length; from += STUDENTS_A_REQUEST) {
        const studentIds = everyone.slice(from, from + STUDENTS_A_REQUEST);
        const reply = await api.call('POST /courses/:id/certificates', {
          params: { id: courseId },
          body: {
            studentIds,
          },
        });
        setResults((earlier) => [...earlier, ...reply.results]);
      }
    },
    { onMutate: () => setResults([]) },
  );
  return { mutation, results };
}

export function useManualIssue(
  courseId: string,
  studentId: string,
): UseMutationResult<Certificate, ApiError, string> {
  return useApiMutation((reason: string) =>
    api.call('POST /courses/:id/certificates/manual', {
      params: { id: courseId },
      body: { studentId, reason },
    }),
  );
}

export function useRevocation(id: string): UseMutationResult<Certificate, ApiError, string> {
  return useApiMutation((reason: string) =>
    api.call('POST /certificates/:id/revoke', { params: { id }, body: { reason } }),
  );
}
