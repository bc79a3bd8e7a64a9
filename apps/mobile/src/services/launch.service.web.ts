/** Called once the first screen is drawn, so that storing the app for offline use never delays it. */
export function finishLaunch(): void {
  // Browsers allow service workers only on HTTPS and localhost. Elsewhere the app needs a network to start.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/sw.js').catch(console.warn);
}
