import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useSetting = create(() => false);
const update = (reduced: boolean): void => useSetting.setState(reduced, true);

void AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener('reduceMotionChanged', update);

export function useReducedMotion(): boolean {
  return useSetting();
}
