/** A double tap's second half comes 100 to 400 ms after its first. */
const SECOND_TAP_MS = 450;
/** How far, in dp, a finger drifts between the two. Neighbouring targets are 48 dp apart. */
const DRIFT = 20;

/** A press by a key or a screen reader has no place, which a browser gives as 0, 0. */
export interface TapEvent {
  timeStamp: number;
  nativeEvent?: { pageX?: number; pageY?: number };
}

let last = { at: -Infinity, x: 0, y: 0, control: undefined as unknown, repeatable: false };

/**
 * Notes a tap, and says whether it only echoes the one before: soon after it, and on the same
 * control or on whatever is now in that place. Among `repeatable` controls every tap counts.
 */
export function isSecondTap(event: TapEvent, control: unknown, repeatable = false): boolean {
  const { pageX: x = 0, pageY: y = 0 } = event.nativeEvent ?? {};
  const before = last;
  last = { at: event.timeStamp, x, y, control, repeatable };
  if (Math.abs(last.at - before.at) > SECOND_TAP_MS || (repeatable && before.repeatable))
    return false;
  const isSamePlace = x + y > 0 && Math.hypot(x - before.x, y - before.y) <= DRIFT;
  return isSamePlace || control === before.control;
}
