import { useWindowDimensions } from 'react-native';

import { textScale } from '@/theme/fonts';

/** True when the user's text is so large for this screen that side-by-side parts should stack. */
export function useCramped(): boolean {
  return useWindowDimensions().width / textScale() < 280;
}
