import type { Language } from '@makerspace/domain/people';
import type { TextStyle } from 'react-native';

import { fontFor, textScale, USER_SCALE_IS_AUTOMATIC } from './fonts';

/** `growth` caps how far the user's text size enlarges a style: large type needs less. */
export const typeScale = {
  display: { size: 28, weight: '700', growth: 1.25 },
  title: { size: 22, weight: '800', growth: 1.3 },
  heading: { size: 18, weight: '700', growth: 1.6 },
  strong: { size: 15, weight: '700', growth: 1.8 },
  button: { size: 16, weight: '600', growth: 1.75 },
  body: { size: 16, weight: '400', growth: 2 },
  small: { size: 14, weight: '400', growth: 2 },
  label: { size: 14, weight: '600', growth: 1.8 },
  caption: { size: 12, weight: '400', growth: 2 },
  badge: { size: 12, weight: '600', growth: 2 },
} as const;
export type TextVariant = keyof typeof typeScale;

/** Tamil runs wide, and both scripts need room above and below the line. */
const SCRIPTS = {
  en: { size: 1, leading: 1.35 },
  ta: { size: 0.92, leading: 1.55 },
  si: { size: 1, leading: 1.5 },
};

export function textStyle(
  variant: TextVariant,
  language: Language,
  growth: number = typeScale[variant].growth,
): TextStyle {
  const { size, weight } = typeScale[variant];
  const userScale = USER_SCALE_IS_AUTOMATIC ? 1 : Math.min(textScale(), growth);
  const fontSize = size * SCRIPTS[language].size * userScale;
  const lineHeight = Math.round(fontSize * SCRIPTS[language].leading);
  return { fontSize, lineHeight, ...fontFor(language, weight) };
}
