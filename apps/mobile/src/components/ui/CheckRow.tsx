import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/layout';

import { Tappable } from './Tappable';
import { Text } from './Text';

export interface CheckProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

interface Props extends CheckProps {
  role: 'checkbox' | 'switch';
  before?: ReactNode;
  after?: ReactNode;
  children?: ReactNode;
}

/** What a checkbox and a toggle share: the whole line is the target. */
export function CheckRow(props: Props): ReactElement {
  const { label, hint, value, onChange, disabled, role, before, after, children } = props;
  return (
    <Tappable
      role={role}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && styles.disabled]}
    >
      {before}
      <View style={styles.text}>
        <Text variant="label">{label}</Text>
        {hint ? (
          <Text variant="caption" muted>
            {hint}
          </Text>
        ) : null}
        {children}
      </View>
      {after}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  text: { flex: 1, gap: 2 },
  disabled: { opacity: 0.6 },
});
