import type { Language } from '@makerspace/domain/people';
import type { TextStyle } from 'react-native';

/** Browsers leave pixel sizes alone, so the theme applies the user's text size itself. */
export const USER_SCALE_IS_AUTOMATIC: boolean = false;

const USER_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function textScale(): number {
  return USER_SCALE;
}

/** The page declares its fonts, and the browser fetches each when its script first appears. */
export async function loadFonts(): Promise<void> {}

const FAMILIES = 'app-sinhala, app-tamil, system-ui, sans-serif';

export function fontFor(_language: Language, fontWeight: TextStyle['fontWeight']): TextStyle {
  return { fontFamily: FAMILIES, fontWeight };
}
