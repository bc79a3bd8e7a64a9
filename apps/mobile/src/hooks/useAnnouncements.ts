import type { Announcement, NewAnnouncement } from '@makerspace/domain/announcements/schemas';
import type { List } from '@makerspace/domain/fields';
import type { Told } from '@makerspace/domain/texts/schemas';
import type { ApiError } from '@makerspace/sync/api-error';
import type { UseQueryResult } from '@tanstack/react-query';

import { withoutRecord } from '@/lib/records';
import { api } from '@/services/api.service';
import { updateReplies } from '@/services/queries.service';

import { type Mutation, useApiQuery, useCreation } from './useApi';

export function useAnnouncements(): UseQueryResult<List<Announcement>, ApiError> {
  return useApiQuery('GET /announcements', { reads: ['announcements'] });
}

export function useAnnounce(): Mutation<NewAnnouncement, Announcement & Told> {
  return useCreation((fields, id) => api.call('POST /announcements', { body: { ...fields, id } }), {
    onSuccess: (saved) =>
      updateReplies('GET /announcements', ({ items }) => ({
        items: [saved, ...withoutRecord(items, saved.id)],
      })),
  });
}
