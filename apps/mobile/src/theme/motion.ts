import { Platform } from 'react-native';

/** Spread into every animation's settings. Browsers have no native driver. */
export const driver = { useNativeDriver: Platform.OS !== 'web' };
