import type { DOMAttributes, MouseEvent } from 'react';

import { isSecondTap } from '@/components/ui/second-tap';

/** A touch this soon after a scroll may only be meant to stop it. */
const SETTLE_MS = 100;

let scrolledAt = -Infinity;
/** False once the touch has moved, or been joined by another. */
let isStill = false;

addEventListener('scroll', ({ timeStamp }) => (scrolledAt = timeStamp), true);

/**
 * A browser lays out and paints the page again between a finger's lifting and its click. So one
 * still finger on a still page presses as it lifts, and the browser judges every other touch.
 */
export function pressHandlers(
  onPress: () => void,
  onLongPress?: () => void,
): DOMAttributes<HTMLButtonElement> {
  function press(event: MouseEvent<HTMLButtonElement>): void {
    if (!event.currentTarget.disabled && !isSecondTap(event, event.currentTarget)) onPress();
  }
  return {
    onClick: press,
    onContextMenu: (event) => {
      if (!onLongPress) return;
      event.preventDefault();
      isStill = false;
      onLongPress();
    },
    onTouchStart: ({ touches, timeStamp }) => {
      isStill = touches.length === 1 && timeStamp - scrolledAt > SETTLE_MS;
    },
    onTouchMove: () => (isStill = false),
    onPointerUp: (event) => isStill && event.pointerType === 'touch' && press(event),
    // No click follows, so a search also keeps its keyboard.
    onTouchEnd: (event) => isStill && event.cancelable && event.preventDefault(),
  };
}
