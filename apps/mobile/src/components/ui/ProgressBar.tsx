import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Tone, tones } from '@/theme/colors';
import { radius } from '@/theme/layout';

interface Props {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ value, label, tone = 'brand' }: Props): ReactElement {
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].main }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, backgroundColor: colors.border },
  bar: { height: 8, borderRadius: radius.pill },
});
