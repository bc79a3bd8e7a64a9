import type {
  Candidate,
  Candidates,
  Certificate,
  CertificateCourses,
  HolderProof,
  IssueReply,
  IssueResult,
} from '@makerspace/domain/certificates/schemas';
import { cautionsOf, isHolder } from '@makerspace/domain/certificates/standing';
import type { CourseChange } from '@makerspace/domain/courses/schemas';
import type { ChangeKind } from '@makerspace/domain/events';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/services/api.service';
import { updateReplies } from '@/services/queries.service';

import { type Mutation, useApiMutation, useApiQuery, useCreation } from './useApi';
import { type PagedQuery, useApiPages } from './useApiPages';

const CANDIDATE_KINDS: ChangeKind[] = [
  'certificates',
  'consents',
  'courses',
  'guardians',
  'hub',
  'registers',
  'rosters',
  'sessions',
  'students',
];

/** Those of all the user's children, the newest first. The first page fills a small phone. */
export function useCertificates(): PagedQuery<'GET /certificates'> {
  return useApiPages('GET /certificates', {
    query: { first: 3 },
    cursor: 'before',
    reads: ['certificates'],
  });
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

/** Shows certificates that the server has just made or changed, ahead of any refresh. */
function showSaved(saved: Certificate[]): void {
  const id = saved[0]?.courseId;
  if (!id) return;
  function withSaved(candidate: Candidate): Candidate {
    const own = saved.find(({ studentId }) => studentId === candidate.student.id);
    if (!own) return candidate;
    const certificate = { id: own.id, status: own.status, source: own.source, isOutdated: false };
    return { ...candidate, certificate, isHeldBack: false };
  }
  const latest = (old: Certificate): Certificate => saved.find((it) => it.id === old.id) ?? old;
  updateReplies('GET /certificates/:id', latest);
  updateReplies('GET /certificates', (page) => ({ ...page, items: page.items.map(latest) }));
  updateReplies(
    'GET /courses/:id/certificate-candidates',
    (roll) => ({ ...roll, items: roll.items.map(withSaved) }),
    { id },
  );
}

const showResults = ({ results }: IssueReply): void =>
  showSaved(results.flatMap(({ certificate }) => certificate ?? []));

export type Issuing = Mutation<Record<'ticked' | 'heldBack', Candidate[]>, IssueResult['status'][]>;

/** With nobody ticked it issues nothing, and only asks which certificates exist. */
export function useIssuing(courseId: string): Issuing {
  const params = { id: courseId };
  return useApiMutation(async ({ ticked, heldBack }, lostAt) => {
    if (ticked.length === 0) {
      const { items } = await api.call('GET /courses/:id/certificate-candidates', { params });
      return items.filter(isHolder).map(() => 'exists' as const);
    }
    const body = {
      studentIds: ticked.map(({ student }) => student.id),
      heldBackIds: heldBack.map(({ student }) => student.id),
      seenCautions: Object.fromEntries(ticked.map((it) => [it.student.id, cautionsOf(it)])),
    };
    const reply = await api.call('POST /courses/:id/certificates', { params, body });
    showResults(reply);
    // None of the ticked had one before the lost try.
    return reply.results.map(({ status }) => (lostAt && status === 'exists' ? 'issued' : status));
  });
}

export function useManualIssue(courseId: string, studentId: string): Mutation<string, Certificate> {
  return useCreation(
    (reason: string, id) =>
      api.call('POST /courses/:id/certificates/manual', {
        params: { id: courseId },
        body: { id, studentId, reason },
      }),
    { onSuccess: (saved) => showSaved([saved]) },
  );
}

/** Corrects the course, and then its certificates. Either step is harmless to repeat. */
export function useReplacement(
  courseId: string,
): Mutation<{ change: CourseChange; certificateIds: string[] }, IssueReply> {
  const params = { id: courseId };
  return useApiMutation(
    async ({ change, ...body }) => {
      if (Object.keys(change).length > 0)
        await api.call('PATCH /courses/:id', { params, body: change });
      return api.call('POST /courses/:id/certificates/replace', { params, body });
    },
    { onSuccess: showResults },
  );
}

export function useRevocation(id: string): Mutation<string, Certificate> {
  return useApiMutation(
    (reason: string) =>
      api.call('POST /certificates/:id/revoke', { params: { id }, body: { reason } }),
    { onSuccess: (saved) => showSaved([saved]) },
  );
}

export function useHolderProof(id: string): Mutation<void, HolderProof> {
  return useApiMutation(() => api.call('POST /certificates/:id/proof', { params: { id } }));
}
