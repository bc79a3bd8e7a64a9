import type { BulletinReport, TextSetting, Told } from '@makerspace/domain/texts/schemas';
import { router } from 'expo-router';

import { api } from '@/services/api.service';
import { updateReplies } from '@/services/queries.service';

import { type Mutation, type Query, useApiMutation, useApiQuery } from './useApi';

/** Follows an act with the offer to text or share its news, if it has any for families. */
export function offerToTell({ bulletinId }: Told): void {
  if (bulletinId) router.push(`/family-notices/${bulletinId}`);
}

/** How far the device's idea of the server's time may be out. */
const CLOCK_DOUBT_MS = 10_000;

/** A repeated act has no news of its own, so this finds the notice that the lost try made. */
export async function noticeSince(lostAt: number | undefined, hubId: string): Promise<Told> {
  if (lostAt === undefined) return {};
  const { bulletins } = await api.call('GET /hubs/:id/texts', { params: { id: hubId } });
  const newest = bulletins.find(({ createdAt }) => Date.parse(createdAt) > lostAt - CLOCK_DOUBT_MS);
  return { bulletinId: newest?.id };
}

export function useBulletin(id: string): Query<'GET /bulletins/:id'> {
  return useApiQuery('GET /bulletins/:id', {
    params: { id },
    reads: ['texts', 'sessions'],
    staleTime: 0,
  });
}

export function useTextBulletin(id: string): Mutation<void, BulletinReport> {
  return useApiMutation(() => api.call('POST /bulletins/:id/texts', { params: { id } }), {
    onSuccess: (report) => updateReplies('GET /bulletins/:id', () => report, { id }),
  });
}

export function useHubTexts(hubId: string): Query<'GET /hubs/:id/texts'> {
  return useApiQuery('GET /hubs/:id/texts', {
    params: { id: hubId },
    reads: ['texts', 'guardians', 'students'],
  });
}

export function useTextSetting(): Query<'GET /me/texts'> {
  return useApiQuery('GET /me/texts', { reads: ['texts'] });
}

export function useChooseTexts(): Mutation<boolean, TextSetting> {
  return useApiMutation((wanted) => api.call('PUT /me/texts', { body: { wanted } }), {
    onSuccess: (setting) => updateReplies('GET /me/texts', () => setting),
  });
}
