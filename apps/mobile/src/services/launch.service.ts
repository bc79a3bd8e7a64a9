import { hide, preventAutoHideAsync } from 'expo-splash-screen';

/** Holds the splash screen until the session, the fonts and the language are ready. */
export function beginLaunch(): void {
  void preventAutoHideAsync();
}

export function finishLaunch(): void {
  hide();
}
