import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colors } from '@/theme/colors';

/** The web build keeps only the icons whose names appear in the source as whole strings. */
export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: whatever holds an icon carries the label. */
export function Icon({ name, size = 22, color = colors.text.secondary }: Props): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.icon, { color, fontSize: size, lineHeight: size, width: size }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: 'ionicons', textAlign: 'center', flexShrink: 0 },
});
