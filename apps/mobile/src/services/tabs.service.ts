import { createLocalLock } from '@makerspace/sync/local-lock';

/** A phone runs one copy of the app, so there is no other tab to wait for or to tell. */
export const lock = createLocalLock();

export function announce(): void {}

export function onAnnouncement(_listener: () => void): void {}
