import { act, render, screen } from '@testing-library/react-native';

import { GrowingBranch } from '../GrowingBranch';
import { FRAME, growthAt } from '../growth';
import { FULL_GROWTH } from '../plant';

let mockReducedMotion = false;
jest.mock('@/hooks/useReducedMotion', () => ({ useReducedMotion: () => mockReducedMotion }));

test('each session adds a leaf and every fifth a flower, all within the frame', () => {
  for (let sessions = 0; sessions <= FULL_GROWTH; sessions++) {
    const { leaves, flowers, stems, zoom } = growthAt(sessions);
    expect([leaves.length, flowers.length]).toEqual([sessions, Math.floor(sessions / 5)]);
    expect(stems.join()).not.toContain('NaN');
    for (const { at } of [...leaves, ...flowers]) {
      expect(Math.abs(at[0]) * zoom).toBeLessThan(FRAME.width / 2);
      expect(-at[1] * zoom).toBeLessThan(FRAME.height);
    }
  }
});

test('it grows from a seedling', () => {
  jest.useFakeTimers();
  mockReducedMotion = false;
  render(<GrowingBranch sessions={7} />);
  expect(screen.queryAllByTestId('leaf')).toHaveLength(0);
  act(() => jest.advanceTimersByTime(5000));
  expect(screen.queryAllByTestId('leaf')).toHaveLength(7);
  jest.useRealTimers();
});

test('under reduced motion it is whole at once, and stops at full growth', () => {
  mockReducedMotion = true;
  render(<GrowingBranch sessions={500} />);
  expect(screen.queryAllByTestId('leaf')).toHaveLength(FULL_GROWTH);
});
