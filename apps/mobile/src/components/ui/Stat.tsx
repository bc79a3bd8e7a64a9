import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCramped } from '@/hooks/useCramped';
import type { Tone } from '@/theme/colors';
import { space } from '@/theme/layout';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  value: string | number;
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A figure with its label. Several inside an `Inline` make two columns. */
export function Stat({ value, label, icon, tone }: Props): ReactElement {
  const cramped = useCramped();
  return (
    <Card accessible style={[styles.stat, cramped && styles.whole]}>
      <View style={styles.figure}>
        {icon && <IconTile icon={icon} tone={tone} size={36} />}
        <Text variant="title">{value}</Text>
      </View>
      <Text variant="caption" muted>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, flexBasis: '40%', alignSelf: 'stretch', gap: space.sm },
  whole: { flexBasis: '100%' },
  figure: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
