import type { Apology } from '@makerspace/domain/absences/schemas';
import type { PaperForms, PaperFormsReply } from '@makerspace/domain/directory/schemas';

import { api } from '@/services/api.service';
import { updateReplies } from '@/services/queries.service';

import { type Mutation, type Query, useApiMutation, useApiQuery } from './useApi';

function showApology({ sessionId, studentId, hasApology }: Apology): void {
  const updated = <Session extends { id: string }>(sessions: Session[]): Session[] =>
    sessions.map((session) => (session.id === sessionId ? { ...session, hasApology } : session));
  updateReplies('GET /family', ({ items }) => ({
    items: items.map((child) =>
      child.id === studentId ? { ...child, upcoming: updated(child.upcoming) } : child,
    ),
  }));
  updateReplies('GET /students/:id/calendar', (page) => ({ ...page, items: updated(page.items) }), {
    id: studentId,
  });
}

export function useSetApology(id: string, studentId: string): Mutation<boolean, Apology> {
  const params = { id, studentId };
  return useApiMutation(
    (hasApology) =>
      hasApology
        ? api.call('PUT /sessions/:id/apologies/:studentId', { params })
        : api.call('DELETE /sessions/:id/apologies/:studentId', { params }),
    { onSuccess: showApology },
  );
}

export function useAbsentees(hubId: string): Query<'GET /hubs/:id/absentees'> {
  return useApiQuery('GET /hubs/:id/absentees', {
    params: { id: hubId },
    reads: ['courses', 'guardians', 'registers', 'rosters', 'sessions', 'students'],
    enabled: hubId !== '',
  });
}

export function useDirectory(hubId: string, enabled: boolean): Query<'GET /hubs/:id/directory'> {
  return useApiQuery('GET /hubs/:id/directory', {
    params: { id: hubId },
    reads: ['consents', 'courses', 'guardians', 'rosters', 'students'],
    enabled,
  });
}

export function useRecordForms(hubId: string): Mutation<PaperForms, PaperFormsReply> {
  return useApiMutation(
    (body) => api.call('PUT /hubs/:id/paper-consents', { params: { id: hubId }, body }),
    {
      onSuccess: ({ recorded }) =>
        updateReplies('GET /hubs/:id/directory', ({ items }) => ({
          items: items.map((entry) =>
            recorded.includes(entry.id) ? { ...entry, takingPart: 'granted' as const } : entry,
          ),
        })),
    },
  );
}
