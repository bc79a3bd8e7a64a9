import { type ReactElement, useId } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { TARGET } from '@/theme/layout';

import { isSecondTap } from './second-tap';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** It is meant to be tapped in quick succession, as a calendar's arrows are. */
  repeatable?: boolean;
}

/** The base of all that is tapped: it fits a thumb, shows the press, and takes a double tap as one. */
export function Tappable({
  style,
  role = 'button',
  repeatable,
  onPress,
  ...rest
}: Props): ReactElement {
  const id = useId();
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={(event) => (isSecondTap(event, id, repeatable) ? undefined : onPress?.(event))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  pressed: { opacity: 0.65 },
});
