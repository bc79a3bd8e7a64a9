// The system's own alerts, raised by the app or its background task. No push token is ever asked for.
import type { Wording } from '@makerspace/domain/notifications/wording';
import { parseJson } from '@makerspace/sync/json';
import * as Notifications from 'expo-notifications';

import type { NotificationLink } from '@/lib/notification-link';

const CHANNEL = 'inbox';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android lists alerts by channel in its settings, and asks for no permission without one. */
export async function prepareAlerts(name: string): Promise<void> {
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNEL, { name, importance });
}

export async function askToAlert(): Promise<void> {
  await Notifications.requestPermissionsAsync();
}

export async function mayAlert(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

export async function showAlert(wording: Wording, link: NotificationLink): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: link.id,
    content: { ...wording, data: { link: JSON.stringify(link) } },
    trigger: { channelId: CHANNEL },
  });
}

/** Also reports the tap that started the app. Returns the function that stops listening. */
export function onAlertTap(listener: (link: NotificationLink) => void): () => void {
  function report(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const link = parseJson<NotificationLink>(
      String(response.notification.request.content.data?.link),
    );
    if (link) listener(link);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  report(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function clearAlerts(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}
