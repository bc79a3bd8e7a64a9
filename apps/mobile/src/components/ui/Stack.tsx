import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/theme/layout';

interface Props extends ViewProps {
  gap?: keyof typeof space;
}

/** Children one under another. */
export function Stack({ gap = 'md', style, ...rest }: Props): ReactElement {
  return <View style={[{ gap: space[gap] }, style]} {...rest} />;
}

/** Children side by side, wrapping when they do not fit. */
export function Inline({ gap = 'sm', style, ...rest }: Props): ReactElement {
  return <View style={[styles.inline, { gap: space[gap] }, style]} {...rest} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
