import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { driver } from '@/theme/motion';

import { BranchDrawing } from './BranchDrawing';
import { FULL_GROWTH } from './plant';

const GROW_MS = 2200;
/** Motion ends within five seconds, so it needs no pause button and leaves the battery alone. */
const SWAY_MS = 4800;

/** Grows from what it last showed to `sessions`, and sways to rest. */
export function GrowingBranch({ sessions }: { sessions: number }): ReactElement {
  const still = useReducedMotion();
  const target = Math.min(sessions, FULL_GROWTH);
  const [growth] = useState(() => new Animated.Value(0));
  const [breeze] = useState(() => new Animated.Value(0));
  const [grown, setGrown] = useState(0);

  useEffect(() => {
    if (still) return;
    const listener = growth.addListener(({ value }) => setGrown(value));
    breeze.setValue(0);
    const motion = Animated.parallel([
      Animated.timing(growth, {
        toValue: target,
        duration: GROW_MS,
        easing: Easing.inOut(Easing.quad),
        useNativeDriver: false,
      }),
      Animated.timing(breeze, { toValue: 1, duration: SWAY_MS, easing: Easing.linear, ...driver }),
    ]);
    motion.start();
    return () => {
      motion.stop();
      growth.removeListener(listener);
    };
  }, [still, target, growth, breeze]);

  const rotate = breeze.interpolate(SWAY);
  return (
    <Animated.View style={[styles.branch, !still && { transform: [{ rotate }] }]}>
      <BranchDrawing sessions={still ? target : grown} />
    </Animated.View>
  );
}

/** A wave that dies away, as a table, since the native driver only interpolates. */
const MOMENTS = Array.from({ length: 49 }, (_, step) => step / 48);
const SWAY = {
  inputRange: MOMENTS,
  outputRange: MOMENTS.map((t) => `${(3 * (1 - t) * Math.sin(t * 4 * Math.PI)).toFixed(2)}deg`),
};

const styles = StyleSheet.create({ branch: { flex: 1, transformOrigin: 'bottom' } });
