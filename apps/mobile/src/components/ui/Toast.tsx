import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToastStore } from '@/store/toast.store';
import { tones } from '@/theme/colors';
import { column, radius, shadow, space, TARGET } from '@/theme/layout';

import { Icon } from './Icon';
import { TONE_ICONS } from './Notice';
import { Text } from './Text';

const SHOWN_MS = { success: 3000, info: 4000, danger: 6000 };

export function Toast(): ReactElement | null {
  const message = useToastStore((state) => state.message);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(dismissToast, SHOWN_MS[message.tone]);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  const { fill, text, main } = tones[message.tone];
  return (
    <View style={[styles.layer, { top: top + space.sm }]}>
      <View role="alert" style={[styles.toast, { backgroundColor: fill, borderColor: main }]}>
        <Icon name={TONE_ICONS[message.tone]} size={28} color={text} />
        <Text variant="strong" color={text}>
          {message.text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...column,
    position: 'absolute',
    // Leaves the header's back button in sight.
    paddingLeft: space.md + TARGET + space.xs,
    paddingRight: space.md,
    pointerEvents: 'none',
  },
  toast: {
    ...shadow.hero,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
