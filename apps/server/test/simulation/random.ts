import { createHash } from 'node:crypto';

/** The same choices, every time, for the same seed. */
export function createRandom(seed: number) {
  let drawn = 0;
  const bytes = (count: number) =>
    createHash('sha256').update(`${seed}/${drawn++}`).digest().subarray(0, count);
  const below = (limit: number) => bytes(4).readUInt32BE() % limit;
  return {
    bytes,
    below,
    chance: (percent: number) => below(100) < percent,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)],
    take: <Item>(items: Item[]) => items.splice(below(items.length), 1)[0],
  };
}

export type Random = ReturnType<typeof createRandom>;
