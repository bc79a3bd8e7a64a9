import { type ChangeKind, OFFLINE_KINDS, type ServerEvent } from '@makerspace/domain/events';
import { MINUTE_MS } from '@makerspace/domain/time';
import type { SessionState } from '@makerspace/sync/account';
import { bestEffort } from '@makerspace/sync/best-effort';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { device } from './device.service';
import { forgetDownloads } from './downloads.service';
import { protectStorage } from './persistence.service';
import { forgetPictures } from './pictures.service';
import { refreshQueries, refreshQueriesAskedBefore, refreshQueriesOf } from './queries.service';
import { connect, subscribe } from './realtime.service';
import { loadServerUrl } from './server-address.service';
import { onAnnouncement } from './tabs.service';
import { askToBeWoken } from './wake.service';

const RETRY_MS = 10_000;
/** Covers a network that lets no socket through, and the window's move at midnight. */
const CHECK_MS = 5 * MINUTE_MS;

const { account, queue, sync } = device;
/** When the app last opened or returned, by the device's clock. */
let openedAt = -Infinity;
let started: Promise<void> | undefined;

/** The files that were fetched for a user go when the user does. */
function forgetOthersFiles({ hydrated, user }: SessionState, previous: SessionState): void {
  const hasLeft = previous.user !== null && user?.id !== previous.user.id;
  if (hasLeft) void forgetPictures();
  // At launch this finishes a sign-out that was cut short.
  if (hasLeft || hydrated !== previous.hydrated) void bestEffort(forgetDownloads(user?.id));
}

/** Reads what the device holds, once, and then sets the session store's `hydrated`. */
export function hydrate(): Promise<void> {
  started ??= bestEffort(loadServerUrl()).then(() => {
    onAnnouncement(() => void device.reload());
    account.store.subscribe(forgetOthersFiles);
    return device.start();
  });
  return started;
}

function onChange(kinds: ChangeKind[]): void {
  refreshQueriesOf(kinds);
  if (kinds.includes('registers') || OFFLINE_KINDS.some((kind) => kinds.includes(kind)))
    void sync.sync();
}

/** A role's screens check their replies, which covers the account and its phone too. */
function catchUp(): void {
  openedAt = Date.now();
  void (account.store.getState().activeRole ? sync.sync() : sync.check());
}

/** Whatever was read before the user's last event may have missed it. */
function onSocketReady(quietMs: number): void {
  const lastEventAt = Date.now() - quietMs;
  if (openedAt < lastEventAt || sync.store.getState().error) void sync.sync();
  refreshQueriesAskedBefore(lastEventAt);
}

function onServerEvent(event: ServerEvent): void {
  if (event.type === 'changed') return onChange(event.kinds);
  if (event.type === 'notification') return onChange(['inbox']);
  if (event.type === 'ready') return onSocketReady(event.quietMs);
  // Even `device_changed` leads to the check, which pushes the queue before it signs out.
  void sync.check();
  if (event.type === 'access_changed') refreshQueries();
}

/** Keeps the device in step for as long as one user, or nobody, is signed in. */
export function startAutoSync(): () => void {
  const token = account.credentials()?.token;
  const connection = token ? connect(token) : null;
  if (account.store.getState().user?.hubIds.length)
    void bestEffort(Promise.all([protectStorage(), queue.sweepFiles()]));

  function resume(): void {
    connection?.reconnect();
    catchUp();
    refreshQueries();
  }

  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'inactive') return;
    // A register that is put away unsaved may never be opened again.
    void bestEffort(queue.save()).then(state === 'active' ? resume : sync.send);
  });
  const stopOnline = onlineManager.subscribe((isOnline) => isOnline && resume());
  const stopEvents = subscribe(onServerEvent);
  const stopAsking = askToBeWoken();
  const timers = [setInterval(sync.catchUp, RETRY_MS), setInterval(sync.check, CHECK_MS)];
  catchUp();

  return () => {
    timers.forEach(clearInterval);
    appState.remove();
    stopOnline();
    stopEvents();
    stopAsking();
    connection?.close();
  };
}
