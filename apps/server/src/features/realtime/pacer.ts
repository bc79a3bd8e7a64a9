/** A class of thirty hears within about two and a half seconds. */
const GAP_MS = 80;
/** A whole hub's families hear within this. */
const LONGEST_WAIT_MS = 5000;
/** About what one process can answer. Told any faster, a national crowd's requests would time out. */
const MOST_IN_A_TURN = 5;
/** This many can go at once after a pause, which covers one child's guardians. */
const BURST = 2;

/** Runs a turn soon. One that is already waiting is not added again. */
export type Pacer = (turn: () => void) => void;

/**
 * Every app that hears an event asks for its records at once. Told together, a class's families
 * would keep the server from a trainer's sync, so they are told one after another.
 */
export function createPacer(): Pacer {
  /** Oldest first, each with the tick by which it must have run. */
  const waiting = new Map<() => void, number>();
  let tick = 0;
  let allowance = BURST;
  let timer: NodeJS.Timeout | undefined;

  function runNext(count: number): void {
    for (const turn of [...waiting.keys()].slice(0, count)) {
      waiting.delete(turn);
      turn();
    }
  }

  function onTick(): void {
    // The slowest even pace that keeps every deadline.
    const pace = [...waiting.values()].reduce(
      (most, deadline, place) =>
        Math.max(most, Math.ceil((place + 1) / Math.max(deadline - tick, 1))),
      0,
    );
    tick += 1;
    if (pace > 0) return runNext(Math.min(pace, MOST_IN_A_TURN));
    clearInterval(timer);
    timer = undefined;
    allowance = BURST;
  }

  return (turn) => {
    timer ??= setInterval(onTick, GAP_MS).unref();
    if (waiting.has(turn)) return;
    waiting.set(turn, tick + Math.floor(LONGEST_WAIT_MS / GAP_MS));
    // One act's events come together, and share a turn.
    if (allowance-- > 0) queueMicrotask(() => runNext(1));
  };
}
