import { bestEffort } from '@makerspace/sync/best-effort';
import * as BackgroundTask from 'expo-background-task';

import { device } from './device.service';

export const BACKGROUND_TASK = 'sync';
/** The least that Android allows. Left unset, the task would run once a day. */
const INTERVAL_MINUTES = 15;

/** False in Expo Go and in a simulator. */
export async function canWake(): Promise<boolean> {
  return (await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available;
}

/**
 * Asks the system to run the background task for this user. That outlasts the app, so only the web
 * twin has anything to stop.
 */
export function askToBeWoken(): () => void {
  const { user, ended } = device.account.store.getState();
  // A replaced phone may still send what it holds.
  const isNeeded = user !== null || (ended?.reason === 'device_changed' && ended.unsynced > 0);
  void bestEffort(
    isNeeded
      ? BackgroundTask.registerTaskAsync(BACKGROUND_TASK, { minimumInterval: INTERVAL_MINUTES })
      : BackgroundTask.unregisterTaskAsync(BACKGROUND_TASK),
  );
  return () => {};
}
