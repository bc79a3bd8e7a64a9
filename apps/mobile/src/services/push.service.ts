import type { Notification } from '@makerspace/domain/notifications/schemas';
import { bestEffort } from '@makerspace/sync/best-effort';

import { askToAlert, mayAlert } from './alerts.service';
import { api } from './api.service';
import { isReady, subscribe } from './realtime.service';
import { storage } from './storage.service';

const ASKED = 'alerts-asked';

export interface PushGateway {
  /** Asks for permission, once on each device. Resolves with whether alerts may be shown. */
  register(): Promise<boolean>;
  /** Hears each notification that arrives from now on. Returns the function that stops it. */
  onMessage(listener: (notification: Notification) => void): () => void;
}

async function askOnce(): Promise<boolean> {
  const [asked] = await storage.read([ASKED]);
  if (!asked) {
    await storage.write([[ASKED, 'true']]);
    await askToAlert();
  }
  return mayAlert();
}

/** The socket says when to look, and the inbox says what is new. A closed app hears nothing. */
export const pushGateway: PushGateway = {
  register: () => askOnce().catch(() => false),

  onMessage(listener) {
    let known: Set<string> | undefined;
    let listening = true;
    let looking: Promise<unknown> = Promise.resolve();

    // The first look only learns what is there already, which the bell counts.
    async function deliver(): Promise<void> {
      if (!listening) return;
      const { items } = await api.call('GET /notifications');
      const fresh = items.filter(({ id, readAt }) => known && !known.has(id) && readAt === null);
      known = new Set([...(known ?? []), ...items.map(({ id }) => id)]);
      if (listening) for (const notification of fresh.reverse()) listener(notification);
    }
    function look(): void {
      looking = bestEffort(looking.then(deliver));
    }

    const unsubscribe = subscribe(({ type }) => {
      if (type === 'notification' || type === 'ready') look();
    });
    // An earlier look would only compete with the first screen's own requests.
    if (isReady()) look();
    return () => {
      listening = false;
      unsubscribe();
    };
  },
};
