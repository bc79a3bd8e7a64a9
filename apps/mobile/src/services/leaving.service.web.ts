import type { BackListener } from './leaving.service';

/** Only the newest is told, so a sheet comes before the screen under it. */
const listeners: BackListener[] = [];

/** The browser asks, in its own words, before a reload, a closed tab or a move to another site. */
export function askBeforeUnload(): () => void {
  function ask(event: BeforeUnloadEvent): void {
    event.preventDefault();
    // Chrome heeds only this before version 119.
    event.returnValue = true;
  }
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}

/** The router's own moves pass. A browser also lets a second press through, so no page traps it. */
function hold(event: NavigateEvent): void {
  const listener = listeners.at(-1);
  const isButton = event.navigationType === 'traverse' && event.userInitiated;
  if (!listener || !isButton || !event.cancelable) return;
  event.preventDefault();
  const { key } = event.destination;
  listener(() => navigation.traverseTo(key));
}

/**
 * Hands the Back and Forward buttons to `listener`. The router hears of them only once the address
 * has changed, and so cannot refuse; the Navigation API can, in the browsers that have it.
 */
export function holdBrowserBack(listener: BackListener): () => void {
  if ('navigation' in window) navigation.addEventListener('navigate', hold);
  listeners.push(listener);
  return () => void listeners.splice(listeners.indexOf(listener), 1);
}
