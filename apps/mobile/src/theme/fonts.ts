import { NotoSansSinhala_400Regular } from '@expo-google-fonts/noto-sans-sinhala/400Regular';
import { NotoSansSinhala_700Bold } from '@expo-google-fonts/noto-sans-sinhala/700Bold';
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_700Bold } from '@expo-google-fonts/noto-sans-tamil/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { Language } from '@makerspace/domain/people';
import { loadAsync } from 'expo-font';
import { PixelRatio, type TextStyle } from 'react-native';

/** Phones enlarge text to the user's setting by themselves. */
export const USER_SCALE_IS_AUTOMATIC: boolean = true;

export function textScale(): number {
  return PixelRatio.getFontScale();
}

export function loadFonts(): Promise<void> {
  return loadAsync({
    ...Ionicons.font,
    'si-regular': NotoSansSinhala_400Regular,
    'si-bold': NotoSansSinhala_700Bold,
    'ta-regular': NotoSansTamil_400Regular,
    'ta-bold': NotoSansTamil_700Bold,
  });
}

export function fontFor(language: Language, fontWeight: TextStyle['fontWeight']): TextStyle {
  if (language === 'en') return { fontWeight };
  // Android falls back to the system font when a loaded family is also given a weight.
  return { fontFamily: `${language}-${fontWeight === '400' ? 'regular' : 'bold'}` };
}
