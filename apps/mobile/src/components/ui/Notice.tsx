import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCramped } from '@/hooks/useCramped';
import { type Tone, tones } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  brand: 'information-circle',
  neutral: 'information-circle',
  info: 'information-circle',
  amber: 'bulb',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface Props {
  /** Nothing is drawn without one, so an absent error can be passed as it is. */
  message: string | null | undefined;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice(props: Props): ReactElement | null {
  const { message, title, tone = 'info', icon = TONE_ICONS[tone], children } = props;
  const cramped = useCramped();
  if (!message) return null;
  const { fill, text } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live={tone === 'danger' ? 'assertive' : undefined}
      style={[styles.notice, { backgroundColor: fill }]}
    >
      {!cramped && <Icon name={icon} size={20} color={text} />}
      <View style={styles.text}>
        {title ? (
          <Text variant="label" color={text}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" color={text}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.control },
  text: { flex: 1, gap: space.xs },
});
