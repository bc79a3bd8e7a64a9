import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';

import { type CheckProps, CheckRow } from './CheckRow';
import { Icon } from './Icon';

interface Props extends CheckProps {
  /** Between the box and the label, such as an avatar. */
  leading?: ReactNode;
  /** Further lines under the hint. */
  children?: ReactNode;
}

export function Checkbox({ leading, ...row }: Props): ReactElement {
  const before = (
    <>
      <View style={[styles.box, row.value && styles.checked]}>
        {row.value && <Icon name="checkmark" size={18} color={colors.text.inverse} />}
      </View>
      {leading}
    </>
  );
  return <CheckRow {...row} role="checkbox" before={before} />;
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
});
