import type { DOMAttributes, SyntheticEvent } from 'react';

import { isSecondTap, type TapEvent } from '@/components/ui/second-tap';

/** A touch this soon after a scroll may only be meant to stop it. */
const SETTLE_MS = 100;

let scrolledAt = -Infinity;
/** Unset once the touch has moved, or been joined by another. */
let touchedAt: number | undefined;

addEventListener('scroll', ({ timeStamp }) => (scrolledAt = timeStamp), true);

/**
 * A browser lays out and paints the page again between a finger's lifting and its click. So one
 * still finger on a still page presses as it lifts, and the browser judges every other touch.
 */
export function pressHandlers(
  onPress: () => void,
  onLongPress?: () => void,
): DOMAttributes<HTMLButtonElement> {
  function press(
    { timeStamp, currentTarget }: SyntheticEvent,
    place: TapEvent['nativeEvent'],
  ): void {
    if (!isSecondTap({ timeStamp, nativeEvent: place }, currentTarget)) onPress();
  }
  return {
    onClick: (event) => press(event, event.nativeEvent),
    onContextMenu: (event) => {
      if (!onLongPress) return;
      event.preventDefault();
      touchedAt = undefined;
      onLongPress();
    },
    onTouchStart: ({ touches, timeStamp }) => {
      touchedAt = touches.length === 1 ? timeStamp : undefined;
    },
    onTouchMove: () => (touchedAt = undefined),
    onTouchEnd: (event) => {
      const isStill = touchedAt !== undefined && touchedAt - scrolledAt > SETTLE_MS;
      if (!isStill || event.touches.length || !event.cancelable || event.currentTarget.disabled)
        return;
      // No click follows.
      event.preventDefault();
      press(event, event.changedTouches[0]);
    },
  };
}
