import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useCramped } from '@/hooks/useCramped';
import { colors } from '@/theme/colors';
import { radius, shadow, space } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const CLEAR = 'transparent';
const VARIANTS = {
  primary: { fill: colors.primary, edge: colors.primary, text: colors.text.inverse },
  secondary: { fill: colors.teal[50], edge: colors.teal[50], text: colors.primary },
  outline: { fill: colors.card, edge: colors.primary, text: colors.primary },
  ghost: { fill: CLEAR, edge: CLEAR, text: colors.primary },
  danger: { fill: colors.danger.fill, edge: colors.danger.fill, text: colors.danger.text },
};

interface Props {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Shares the width of an `Inline` with its neighbours. */
  grow?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  grow = false,
  accessibilityLabel = label,
  testID,
}: Props): ReactElement {
  const { fill, edge, text } = VARIANTS[variant];
  const cramped = useCramped();
  return (
    <Tappable
      onPress={() => onPress()}
      disabled={disabled || loading}
      aria-busy={loading}
      aria-label={accessibilityLabel}
      testID={testID}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: edge },
        variant === 'primary' && shadow.button,
        grow && styles.grow,
        disabled && styles.disabled,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        icon && !cramped && <Icon name={icon} size={20} color={text} />
      )}
      <Text variant="button" color={text} center>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1.5,
  },
  grow: { flexGrow: 1 },
  disabled: { opacity: 0.5 },
});
