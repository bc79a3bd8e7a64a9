import type { Notification } from '@makerspace/domain/notifications/schemas';
import { wordingOf } from '@makerspace/domain/notifications/wording';
import type { Language } from '@makerspace/domain/people';
import { bestEffort } from '@makerspace/sync/best-effort';
import { parseJson } from '@makerspace/sync/json';
import { AppState, Platform } from 'react-native';

import { linkOf } from '@/lib/notification-link';

import { askToAlert, mayAlert, showAlert } from './alerts.service';
import { api } from './api.service';
import { device } from './device.service';
import { isReady, subscribe } from './realtime.service';
import { storage } from './storage.service';
import { lock } from './tabs.service';

/** A browser that holds the phones' key was asked with no tap, and may have shown nothing. */
const ASKED = Platform.OS === 'web' ? 'alerts-asked-on-tap' : 'alerts-asked';
/** Among the caches, so that it goes when its user does. */
const HEARD = 'cache/heard/';
/** When the inbox was last read for alerts, by the device's clock. */
const LOOKED_AT = 'cache/inbox-looked-at/';
const HEARD_KEPT = 200;

type Listener = (notification: Notification) => void;
const listeners = new Set<Listener>();
let stopWatching = (): void => {};

export interface PushGateway {
  /** Asks for permission, once on each device. Resolves with whether alerts may be shown. */
  register(): Promise<boolean>;
  /** Hears each notification that arrives from now on. Returns the function that stops it. */
  onMessage(listener: Listener): () => void;
}

async function askOnce(): Promise<boolean> {
  const [asked] = await storage.read([ASKED]);
  if (!asked) {
    await askToAlert();
    await storage.write([[ASKED, 'true']]);
  }
  return mayAlert();
}

/**
 * The unread notifications that this device has not heard of, oldest first. The first call after a
 * sign-in only learns what is there already, which the bell counts. Given the time of the user's
 * last event, it makes no request if it has looked since.
 */
export function takeUnheard(lastEventAt = Infinity): Promise<Notification[]> {
  const userId = device.account.store.getState().user?.id;
  return lock(HEARD, async () => {
    if (!userId) return [];
    const [heardText, lookedAt] = await storage.read([HEARD + userId, LOOKED_AT + userId]);
    if (lookedAt && Number(lookedAt) > lastEventAt) return [];
    const askedAt = String(Date.now());
    const { items } = await api.call('GET /notifications');
    const heard = parseJson<string[]>(heardText);
    if (device.account.store.getState().user?.id !== userId) return [];
    const fresh = items.filter(({ id }) => !heard?.includes(id));
    const ids = [...fresh.map(({ id }) => id), ...(heard ?? [])].slice(0, HEARD_KEPT);
    await storage.write([
      [HEARD + userId, JSON.stringify(ids)],
      [LOOKED_AT + userId, askedAt],
    ]);
    return heard ? fresh.filter(({ readAt }) => readAt === null).reverse() : [];
  });
}

export async function raiseAlert(notification: Notification, language: Language): Promise<void> {
  // Read each time, since the user can change it in the system's settings.
  if (await mayAlert()) await showAlert(wordingOf(notification, language), linkOf(notification));
}

/** The socket says when to look, and the inbox says what is new. Returns the way to stop. */
function watchInbox(): () => void {
  // Whoever has just opened the app needs no alerts for what came before. iOS also starts the whole
  // app for a background task, and then nobody is looking.
  let isCatchingUp = AppState.currentState !== 'background';

  async function deliver(lastEventAt?: number): Promise<void> {
    const unheard = await takeUnheard(lastEventAt);
    if (!isCatchingUp) for (const each of unheard) listeners.forEach((listener) => listener(each));
    isCatchingUp = false;
  }

  // An earlier look would only compete with the first screen's own requests.
  if (isReady()) void bestEffort(deliver());
  return subscribe((event) => {
    if (event.type === 'notification') void bestEffort(deliver());
    if (event.type === 'ready') void bestEffort(deliver(Date.now() - event.quietMs));
  });
}

export const pushGateway: PushGateway = {
  register: () => askOnce().catch(() => false),

  onMessage(listener) {
    if (listeners.add(listener).size === 1) stopWatching = watchInbox();
    return () => {
      if (listeners.delete(listener) && !listeners.size) stopWatching();
    };
  },
};
