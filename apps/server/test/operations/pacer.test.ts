import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createPacer } from '../../src/features/realtime/pacer';

beforeEach(() => void vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }));
afterEach(() => void vi.useRealTimers());

test('two families hear at once, a hub within five seconds, and a crowd as it can be served', async () => {
  const pace = createPacer();
  const told: number[] = [];
  function tell(count: number) {
    told.length = 0;
    const turns = Array.from({ length: count }, (_, index) => () => told.push(index));
    [...turns, ...turns].forEach(pace);
  }
  const toldAfter = async (ms: number) => (await vi.advanceTimersByTimeAsync(ms)) && told.length;

  tell(30);
  expect([await toldAfter(0), await toldAfter(800), await toldAfter(2000)]).toEqual([2, 12, 30]);

  tell(250);
  expect(await toldAfter(0)).toBe(2);
  expect(await toldAfter(2500)).toBeLessThan(140);
  expect(await toldAfter(2700)).toBe(250);

  tell(5000);
  expect(await toldAfter(8000)).toBe(502);
  await toldAfter(80_000);
  expect(told).toEqual(Array.from({ length: 5000 }, (_, index) => index));
});
