import { hide, preventAutoHideAsync } from 'expo-splash-screen';

void preventAutoHideAsync();

/** Called once the first screen can be drawn. */
export function finishLaunch(): void {
  hide();
}
