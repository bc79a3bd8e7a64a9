// A phone's browser raises alerts only through the service worker, which also hears the taps.
import type { Wording } from '@makerspace/domain/notifications/wording';

import type { NotificationLink } from '@/lib/notification-link';

export async function prepareAlerts(): Promise<void> {}

/** Resolves once the app has handled the tap, since sharing or opening a file needs it first. */
function nextTap(): Promise<void> {
  return new Promise((resolve) =>
    addEventListener('click', () => setTimeout(resolve), { capture: true, once: true }),
  );
}

/**
 * Safari and Firefox show the prompt only on a tap that nothing else has used. Rejects, like
 * `mayAlert`, in a browser that has no notifications. It is left with the inbox.
 */
export async function askToAlert(): Promise<void> {
  if (Notification.permission !== 'default') return;
  do await nextTap();
  while (navigator.userActivation?.isActive === false);
  await Notification.requestPermission();
}

export async function mayAlert(): Promise<boolean> {
  return Notification.permission === 'granted';
}

export async function showAlert({ title, body }: Wording, link: NotificationLink): Promise<void> {
  const worker = await navigator.serviceWorker.ready;
  // The tag makes several open tabs raise one alert between them.
  await worker.showNotification(title, {
    body,
    tag: link.id,
    data: link,
    icon: '/icons/icon-192.png',
  });
}

export function onAlertTap(listener: (link: NotificationLink) => void): () => void {
  const hear = ({ data }: MessageEvent<NotificationLink>): void => listener(data);
  // Plain HTTP has no service workers.
  navigator.serviceWorker?.addEventListener('message', hear);
  return () => navigator.serviceWorker?.removeEventListener('message', hear);
}

export async function clearAlerts(): Promise<void> {
  const worker = await navigator.serviceWorker?.getRegistration();
  for (const alert of (await worker?.getNotifications()) ?? []) alert.close();
}
