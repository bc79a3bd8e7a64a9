// A browser that has no page notifications rejects these calls, and is left with the inbox.
import type { Wording } from '@makerspace/domain/notifications/wording';

import type { NotificationLink } from '@/lib/notification-link';

const listeners = new Set<(link: NotificationLink) => void>();
const shown: Notification[] = [];

export async function prepareAlerts(): Promise<void> {}

export async function askToAlert(): Promise<void> {
  await Notification.requestPermission();
}

export async function mayAlert(): Promise<boolean> {
  return Notification.permission === 'granted';
}

export async function showAlert({ title, body }: Wording, link: NotificationLink): Promise<void> {
  // The tag makes several open tabs raise one alert between them.
  const alert = new Notification(title, { body, tag: link.id });
  alert.onclick = () => {
    window.focus();
    alert.close();
    for (const listener of listeners) listener(link);
  };
  shown.push(alert);
}

export function onAlertTap(listener: (link: NotificationLink) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export async function clearAlerts(): Promise<void> {
  for (const alert of shown.splice(0)) alert.close();
}
