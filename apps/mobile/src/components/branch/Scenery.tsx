import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { colors } from '@/theme/colors';

const SUNLIGHT = '#8CF5DC';
const POLLEN = '#FFE3A1';

/** Specks of light, as x, y and radius. */
const MOTES = [
  [14, 24, 0.7],
  [27, 11, 0.45],
  [83, 12, 0.8],
  [93, 31, 0.5],
  [7, 52, 0.5],
  [95, 66, 0.65],
  [71, 5, 0.4],
] as const;

/** The morning sun behind the branch. It fills its parent. */
export function Sun(): ReactElement {
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id="sunlight">
          <Stop offset={0} stopColor={SUNLIGHT} stopOpacity={0.16} />
          <Stop offset={1} stopColor={SUNLIGHT} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill="url(#sunlight)" />
      <Circle cx={50} cy={50} r={41} fill={SUNLIGHT} opacity={0.05} />
      <Circle cx={50} cy={50} r={29} fill={SUNLIGHT} opacity={0.05} />
      {MOTES.map(([x, y, radius]) => (
        <Circle key={x} cx={x} cy={y} r={radius} fill={POLLEN} opacity={0.8} />
      ))}
    </Svg>
  );
}

const RIDGES = {
  far: [
    ['M0 34C30 22 52 20 84 28S140 12 176 14 240 34 290 20 340 4 360 8V64H0z', 0.22],
    ['M0 40C40 32 70 46 120 40S190 28 240 38 330 30 360 26V64H0z', 0.3],
  ],
  near: [['M0 56C60 48 110 60 170 52S260 40 360 52V64H0z', 1]],
} as const;

/** Hill country along the foot of its parent. The near ridge hides the root. */
export function Hills({ distance }: { distance: keyof typeof RIDGES }): ReactElement {
  return (
    <View style={styles.hills}>
      <Svg width="100%" height="100%" viewBox="0 0 360 64" preserveAspectRatio="none">
        {RIDGES[distance].map(([outline, opacity]) => (
          <Path key={outline} d={outline} fill={colors.teal[800]} opacity={opacity} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  hills: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 64 },
});
