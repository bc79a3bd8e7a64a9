import type { Announcement, NewAnnouncement } from '@makerspace/domain/announcements/schemas';
import type { List } from '@makerspace/domain/fields';
import type { ApiError } from '@makerspace/sync/api-error';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { api } from '@/services/api.service';

import { useApiMutation, useApiQuery } from './useApi';

export function useAnnouncements(): UseQueryResult<List<Announcement>, ApiError> {
  return useApiQuery('GET /announcements', { reads: ['announcements'] });
}

export function useAnnounce(): UseMutationResult<Announcement, ApiError, NewAnnouncement> {
  return useApiMutation((fields: NewAnnouncement) =>
    api.call('POST /announcements', { body: fields }),
  );
}
