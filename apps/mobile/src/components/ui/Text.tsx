import type { Language } from '@makerspace/domain/people';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { useLanguage } from '@/hooks/useLanguage';
import { colors } from '@/theme/colors';
import { textStyle, type TextVariant, typeScale } from '@/theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  /** Shorthand for the secondary text colour. */
  muted?: boolean;
  center?: boolean;
  /** Announces the text as a heading of this level. */
  heading?: 1 | 2 | 3;
  /** For text that is in a language other than the chosen one. */
  language?: Language;
  /** Caps enlargement, for text in a grid that cannot reflow. */
  growth?: number;
}

export function Text({
  variant = 'body',
  muted = false,
  color = muted ? colors.text.secondary : colors.text.primary,
  center = false,
  heading,
  language,
  growth = typeScale[variant].growth,
  style,
  ...rest
}: Props): ReactElement {
  const chosen = useLanguage();
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...(language && { lang: language, accessibilityLanguage: language })}
      maxFontSizeMultiplier={growth}
      style={[
        styles.text,
        textStyle(variant, language ?? chosen, growth),
        { color },
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  center: { textAlign: 'center' },
});
