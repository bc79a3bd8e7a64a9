import type { Notification } from '@makerspace/domain/notifications/schemas';
import { wordingOf } from '@makerspace/domain/notifications/wording';
import { bestEffort } from '@makerspace/sync/best-effort';
import { t } from 'i18next';
import { useEffect } from 'react';

import { linkOf } from '@/lib/notification-link';
import {
  clearAlerts,
  mayAlert,
  onAlertTap,
  prepareAlerts,
  showAlert,
} from '@/services/alerts.service';
import { pushGateway } from '@/services/push.service';
import { useLanguageStore } from '@/store/language.store';
import { useSessionStore } from '@/store/session.store';

import { followLink } from './useInbox';

async function raise(notification: Notification): Promise<void> {
  // Read each time, since the user can change it in the system's settings.
  if (!(await mayAlert())) return;
  const wording = wordingOf(notification, useLanguageStore.getState().language);
  await showAlert(wording, linkOf(notification));
}

/** For the root layout: turns the signed-in user's new notifications into the system's alerts. */
export function usePushAlerts(): void {
  const userId = useSessionStore(({ user }) => user?.id);

  useEffect(() => {
    // Whoever holds the phone next must not read the last user's alerts.
    if (!userId) return void bestEffort(clearAlerts());
    void bestEffort(prepareAlerts(t('staff.inbox.title'))).then(pushGateway.register);
    const stops = [
      pushGateway.onMessage((notification) => void bestEffort(raise(notification))),
      onAlertTap(followLink),
    ];
    return () => stops.forEach((stop) => stop());
  }, [userId]);
}
