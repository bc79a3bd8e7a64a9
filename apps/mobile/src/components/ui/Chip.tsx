import type { Language } from '@makerspace/domain/people';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  onPress: () => unknown;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  /** In place of the icon, such as a small avatar. */
  leading?: ReactNode;
  language?: Language;
  /** A word after the label that asks for attention. */
  badge?: string;
  /** Shares the line's width with its neighbours. */
  grow?: boolean;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, selected = false, role = 'button', icon, leading, language } = props;
  const color = selected ? colors.text.inverse : colors.text.primary;
  return (
    <Tappable
      role={role}
      aria-label={props.badge ? `${label}, ${props.badge}` : label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        leading !== undefined && styles.led,
        selected && styles.selected,
        props.grow && styles.grow,
      ]}
    >
      {leading ??
        (icon && <Icon name={icon} size={18} color={selected ? color : colors.primary} />)}
      <Text variant="label" color={color} language={language}>
        {label}
      </Text>
      {props.badge && (
        <View>
          <Badge tone="amber" label={props.badge} />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  grow: { flexGrow: 1 },
  led: { paddingLeft: space.sm },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
