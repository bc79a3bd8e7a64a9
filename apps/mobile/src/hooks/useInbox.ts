import type { Notification, Reading } from '@makerspace/domain/notifications/schemas';
import { toIso } from '@makerspace/domain/time';
import { bestEffort } from '@makerspace/sync/best-effort';
import { router } from 'expo-router';

import { type NotificationLink, roleFor } from '@/lib/notification-link';
import { api } from '@/services/api.service';
import { device } from '@/services/device.service';
import { refreshQueriesOf, updateReplies } from '@/services/queries.service';
import { switchRole } from '@/store/navigation';
import { useSessionStore } from '@/store/session.store';

import { type Mutation, useApiMutation } from './useApi';
import { type PagedQuery, useApiPages } from './useApiPages';

export function useInbox(): PagedQuery<'GET /notifications'> {
  return useApiPages('GET /notifications', { cursor: 'before', reads: ['inbox'] });
}

const markRead = (reading: Reading): Promise<void> =>
  api.call('POST /notifications/read', { body: reading });

/** Takes the newest notification on screen, so that one which has not been seen stays unread. */
export function useMarkAllRead(): Mutation<Notification, void> {
  return useApiMutation(({ id }) => markRead({ upTo: id }), {
    onSuccess: (_, newest) =>
      updateReplies('GET /notifications', (page) => {
        const readAt = toIso(device.clock.now());
        const items = page.items.map((it) =>
          it.readAt || it.createdAt > newest.createdAt ? it : { ...it, readAt },
        );
        return { ...page, items, unread: items.filter((it) => !it.readAt).length };
      }),
  });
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
