import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { space } from '@/theme/layout';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => unknown };
  tone?: Tone;
  /** For one section of a screen. */
  compact?: boolean;
}

export function Empty({ icon, title, message, action, tone, compact }: EmptyProps): ReactElement {
  return (
    <View style={[styles.empty, compact && styles.compact]}>
      <IconTile icon={icon} tone={tone} size={compact ? 56 : 96} round />
      <View style={styles.text}>
        <Text variant={compact ? 'strong' : 'heading'} center>
          {title}
        </Text>
        {message ? (
          <Text variant="small" muted center>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} variant={compact ? 'secondary' : 'primary'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.lg, paddingVertical: 40, paddingHorizontal: space.sm },
  compact: { gap: space.md, paddingVertical: space.lg },
  text: { alignSelf: 'stretch', gap: space.xs },
});
