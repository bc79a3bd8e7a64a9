import type { Notification } from '@makerspace/domain/notifications/schemas';
import { bestEffort } from '@makerspace/sync/best-effort';
import { t } from 'i18next';
import { useEffect } from 'react';

import { clearAlerts, onAlertTap, prepareAlerts } from '@/services/alerts.service';
import { pushGateway, raiseAlert } from '@/services/push.service';
import { useLanguageStore } from '@/store/language.store';
import { useSessionStore } from '@/store/session.store';

import { followLink } from './useInbox';

function raise(notification: Notification): void {
  void bestEffort(raiseAlert(notification, useLanguageStore.getState().language));
}

/** For the root layout: turns the signed-in user's new notifications into the system's alerts. */
export function usePushAlerts(): void {
  const userId = useSessionStore(({ user }) => user?.id);

  useEffect(() => {
    // Whoever holds the phone next must not read the last user's alerts.
    if (!userId) return void bestEffort(clearAlerts());
    void bestEffort(prepareAlerts(t('staff.inbox.title'))).then(pushGateway.register);
    const stops = [pushGateway.onMessage(raise), onAlertTap(followLink)];
    return () => stops.forEach((stop) => stop());
  }, [userId]);
}
