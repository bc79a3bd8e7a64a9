import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBrowserDismiss } from '@/hooks/useBrowserDismiss';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { confirmDiscard } from '@/store/confirm.store';
import { colors } from '@/theme/colors';
import { column, radius, space } from '@/theme/layout';
import { driver } from '@/theme/motion';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Scroll } from './Scroll';
import { isSecondTap } from './second-tap';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Asks before a drag, a tap outside, the back button or a reload throws typed text away. */
  dirty?: boolean;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;

/** A panel that slides up over the screen, and is dragged down by its head to close. */
export function Sheet({ title, subtitle, onClose, dirty, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : 260;
  const [offset] = useState(() => new Animated.Value(duration ? height : 0));

  useEffect(() => slide(offset, 0, duration).start(), [offset, duration]);

  const dismiss = async (): Promise<void> => {
    if (dirty && !(await confirmDiscard())) slide(offset, 0, duration).start();
    else slide(offset, height, duration / 1.5).start(() => onClose());
  };

  useBrowserDismiss(dirty, dismiss);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.setValue(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) void dismiss();
      else slide(offset, 0, duration).start();
    });

  const opacity = offset.interpolate({ inputRange: [0, height], outputRange: [1, 0] });
  return (
    <Overlay label={title} onDismiss={dismiss}>
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View
          style={[styles.scrim, { opacity }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => isSecondTap(event, 'scrim') || dismiss()}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.dock, { paddingTop: insets.top + space.xxxl }]}
        >
          <Animated.View
            style={[
              styles.sheet,
              { paddingBottom: insets.bottom, transform: [{ translateY: offset }] },
            ]}
          >
            <GestureDetector gesture={drag}>
              <View collapsable={false} testID="sheet-handle">
                <View style={styles.handle} />
                <View style={styles.head}>
                  <View style={styles.fill}>
                    <Text variant="heading" heading={2} growth={1.3}>
                      {title}
                    </Text>
                    {subtitle ? (
                      <Text variant="small" muted growth={1.3}>
                        {subtitle}
                      </Text>
                    ) : null}
                  </View>
                  <IconButton
                    icon="close"
                    variant="outline"
                    label={t('common.close')}
                    onPress={dismiss}
                  />
                </View>
              </View>
            </GestureDetector>
            <Scroll contentContainerStyle={styles.content}>{children}</Scroll>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Overlay>
  );
}

function slide(
  value: Animated.Value,
  toValue: number,
  duration: number,
): Animated.CompositeAnimation {
  return Animated.timing(value, { toValue, duration, easing: Easing.out(Easing.cubic), ...driver });
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  dock: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    ...column,
    flexShrink: 1,
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingLeft: space.xl,
    paddingRight: space.lg,
  },
  content: { gap: space.lg, padding: space.xl, paddingTop: space.xs },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingBottom: space.lg,
    paddingTop: space.sm,
  },
});
