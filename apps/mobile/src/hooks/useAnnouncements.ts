import type { Announcement, NewAnnouncement } from '@makerspace/domain/announcements/schemas';
import type { List } from '@makerspace/domain/fields';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { ApiError } from '@/lib/api-error';
import { api } from '@/services/api.service';

import { useApiMutation, useApiQuery } from './useApi';

export function useAnnouncements(): UseQueryResult<List<Announcement>, ApiError> {
  return useApiQuery('/announcements');
}

export function useAnnounce(): UseMutationResult<void, ApiError, NewAnnouncement> {
  return useApiMutation((fields: NewAnnouncement) => api.post('/announcements', fields));
}
