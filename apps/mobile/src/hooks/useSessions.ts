import type {
  NewSession,
  Session,
  SessionChange,
  SessionSummary,
} from '@makerspace/domain/sessions/schemas';
import type { Told } from '@makerspace/domain/texts/schemas';
import type { ApiError } from '@makerspace/sync/api-error';
import { byStart } from '@makerspace/sync/offline-updates';
import type { UseQueryResult } from '@tanstack/react-query';

import { withRecords } from '@/lib/records';
import { api } from '@/services/api.service';
import { updateReplies } from '@/services/queries.service';
import { updateOfflineCopy } from '@/store/offline.store';
import { withQuestions } from '@/store/questions';

import { type Mutation, useApiMutation, useApiQuery, useCreation } from './useApi';
import { noticeSince } from './useTexts';

export function useSession(id = ''): UseQueryResult<Session, ApiError> {
  return useApiQuery('GET /sessions/:id', {
    params: { id },
    reads: ['sessions', 'courses', 'registers'],
    enabled: id !== '',
  });
}

/** A reply leaves these out once they are cleared. */
const CLEARED = {
  title: undefined,
  description: undefined,
  plannedAt: undefined,
  closureReason: undefined,
};

/** A new session joins the timetable at the next refresh, which brings its roster. */
export function showSessions(saved: SessionSummary[]): void {
  const id = saved[0]?.courseId;
  if (!id) return;
  const latest = <Old extends SessionSummary>(old: Old): Old => {
    const session = saved.find((it) => it.id === old.id);
    return session ? { ...old, ...CLEARED, ...session } : old;
  };
  updateReplies('GET /sessions/:id', latest);
  updateReplies('GET /sessions', ({ items }) => ({ items: items.map(latest).sort(byStart) }));
  updateReplies(
    'GET /courses/:id',
    (course) => ({ ...course, sessions: withRecords(course.sessions, saved).sort(byStart) }),
    { id },
  );
  updateOfflineCopy(({ sessions }) => ({ sessions: sessions.map(latest).sort(byStart) }));
}

export function useAddSession(): Mutation<NewSession, Session> {
  return useCreation(
    (fields, id) =>
      withQuestions((query) => api.call('POST /sessions', { query, body: { ...fields, id } })),
    { onSuccess: (saved) => showSessions([saved]) },
  );
}

/** `andLater` also changes the later sessions in its weekly slot. */
type Change = SessionChange & { id: string; andLater?: boolean };

export function useChangeSession(): Mutation<Change, Session & Told> {
  return useApiMutation(
    async ({ id, andLater, ...body }, lostAt) => {
      const route = andLater ? 'PATCH /sessions/:id/series' : 'PATCH /sessions/:id';
      const saved = await withQuestions((query) =>
        api.call(route, { params: { id }, query, body }),
      );
      return { ...(await noticeSince(lostAt, saved.hubId)), ...saved };
    },
    { onSuccess: (saved) => showSessions([saved]) },
  );
}
