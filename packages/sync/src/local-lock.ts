import type { Lock } from './ports';

/** A lock for storage that only this process uses. */
export function createLocalLock(): Lock {
  const tails = new Map<string, Promise<unknown>>();
  return (name, task) => {
    const turn = (tails.get(name) ?? Promise.resolve()).then(task, task);
    tails.set(name, turn);
    return turn;
  };
}
