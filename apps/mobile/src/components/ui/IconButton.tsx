import { createContext, type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { radius } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** True inside the teal header, where buttons turn white. */
export const OnTeal = createContext(false);

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: 'tile' | 'outline' | 'plain';
  color?: string;
  /** Shown in a corner when above zero. Say it in `label` too. */
  count?: number;
  disabled?: boolean;
  repeatable?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'tile',
  color = colors.text.primary,
  count = 0,
  disabled = false,
  repeatable,
  testID,
}: Props): ReactElement {
  const onTeal = use(OnTeal);
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      repeatable={repeatable}
      testID={testID}
      style={[styles.center, disabled && styles.disabled]}
    >
      <View style={[styles.center, styles[variant], onTeal && styles.onTeal]}>
        <Icon name={icon} color={onTeal ? colors.text.inverse : color} />
      </View>
      {count > 0 && (
        <View style={[styles.center, styles.count]}>
          <Text variant="badge" language="en" growth={1}>
            {count > 99 ? `${99}+` : count}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  tile: { width: 44, height: 44, borderRadius: 14, backgroundColor: colors.well },
  outline: {
    width: 40,
    height: 40,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  plain: { width: 44, height: 44, borderRadius: 14 },
  onTeal: { backgroundColor: colors.onPrimary, borderWidth: 0 },
  disabled: { opacity: 0.4 },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.amber.main,
  },
});
