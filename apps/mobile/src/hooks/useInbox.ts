import type { Reading } from '@makerspace/domain/notifications/schemas';
import type { ApiError } from '@makerspace/sync/api-error';
import { bestEffort } from '@makerspace/sync/best-effort';
import type { UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { type NotificationLink, roleFor } from '@/lib/notification-link';
import { api } from '@/services/api.service';
import { refreshQueriesOf } from '@/services/queries.service';
import { switchRole } from '@/store/navigation';
import { useSessionStore } from '@/store/session.store';

import { useApiMutation } from './useApi';
import { type PagedQuery, useApiPages } from './useApiPages';

export function useInbox(): PagedQuery<'GET /notifications'> {
  return useApiPages('GET /notifications', { cursor: 'before', reads: ['inbox'] });
}

const markRead = (reading: Reading): Promise<void> =>
  api.call('POST /notifications/read', { body: reading });

export function useMarkRead(): UseMutationResult<void, ApiError, Reading> {
  return useApiMutation(markRead);
}

/** Goes to a notification's item, in a role that can see it. Offline, it stays unread. */
export function followLink(link: NotificationLink, { unread = true } = {}): void {
  const { user, activeRole } = useSessionStore.getState();
  if (user?.id !== link.userId) return;
  if (unread) void bestEffort(markRead({ id: link.id }).then(() => refreshQueriesOf(['inbox'])));

  if (!link.isAboutAccount) {
    const role = roleFor(link, user.roles, activeRole);
    if (!role) return;
    if (role !== activeRole) switchRole(role);
  }
  if (link.isTab) router.dismissTo(link.href);
  else router.push(link.href);
}
