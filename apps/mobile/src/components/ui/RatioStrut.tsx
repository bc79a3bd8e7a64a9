import type { ReactElement } from 'react';
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

/**
 * Chrome ignores `aspectRatio` before version 88, and a frame would have no height. As the frame's
 * child this gives it one, since padding in per cent is reckoned from the parent's width.
 */
export function RatioStrut({ frame }: { frame: StyleProp<ViewStyle> }): ReactElement | null {
  if (Platform.OS !== 'web' || CSS.supports('aspect-ratio', '1')) return null;
  const { aspectRatio } = StyleSheet.flatten(frame);
  return aspectRatio ? <View style={{ paddingTop: `${100 / Number(aspectRatio)}%` }} /> : null;
}
