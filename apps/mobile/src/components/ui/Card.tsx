import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors } from '@/theme/colors';
import { radius, shadow, space } from '@/theme/layout';

interface Props extends ViewProps {
  /** Without padding or gaps, to hold a group of flat rows. */
  flush?: boolean;
}

export function Card({ flush = false, style, ...rest }: Props): ReactElement {
  return <View style={[styles.card, !flush && styles.padded, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radius.card, ...shadow.row },
  padded: { padding: space.lg, gap: space.md },
});
