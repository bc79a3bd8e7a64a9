import { create } from 'zustand';

import type { Persistence } from './persistence.service';

export const usePersistenceStore = create<Persistence>(() => ({ risk: null }));

/**
 * Asks the browser to keep the queue. Otherwise any may evict it when space is short, and Safari
 * does after 7 days without a visit. Plain HTTP cannot ask.
 */
export async function protectStorage(): Promise<void> {
  const isKept = await navigator.storage?.persist?.();
  const canInstall = isSecureContext && !matchMedia('(display-mode: standalone)').matches;
  usePersistenceStore.setState({ risk: isKept ? null : canInstall ? 'untilInstalled' : 'lasting' });
}
