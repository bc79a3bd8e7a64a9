import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCramped } from '@/hooks/useCramped';
import { colors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

interface Props extends FieldProps {
  hideLabel?: boolean;
  counter?: string;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, hideLabel, counter, children }: Props): ReactElement {
  const cramped = useCramped();
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {note || counter ? (
        <View style={cramped ? styles.stacked : styles.foot}>
          <Text
            variant="caption"
            role={error ? 'alert' : undefined}
            aria-live={error ? 'polite' : undefined}
            color={error ? colors.danger.text : colors.text.secondary}
            style={!cramped && styles.note}
          >
            {note}
          </Text>
          {counter ? (
            <Text variant="caption" muted>
              {counter}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

/** The box that every typed or picked value sits in. */
export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 56,
    paddingHorizontal: space.md,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.teal[100]}` },
  invalid: { borderColor: colors.danger.text },
  disabled: { borderColor: colors.border, backgroundColor: colors.well },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
  foot: { flexDirection: 'row', gap: space.sm },
  stacked: { flexDirection: 'column-reverse' },
  note: { flex: 1 },
});
