import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import { confirmDiscard } from '@/store/confirm.store';

/** Goes back, or to the start when the screen was opened by its address. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

async function askThenGoBack(): Promise<void> {
  if (await confirmDiscard()) goBack();
}

/** The back button's action. While `dirty`, leaving by the system's own means asks first too. */
export function useGoBack(dirty: boolean): () => void {
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => {
      if (!dirty) return;
      if (Platform.OS === 'web') {
        const warn = (event: Event): void => event.preventDefault();
        addEventListener('beforeunload', warn);
        return () => removeEventListener('beforeunload', warn);
      }
      navigation.setOptions({ gestureEnabled: false });
      const hardwareBack = BackHandler.addEventListener('hardwareBackPress', () => {
        void askThenGoBack();
        return true;
      });
      return () => {
        navigation.setOptions({ gestureEnabled: true });
        hardwareBack.remove();
      };
    }, [dirty, navigation]),
  );

  return dirty ? askThenGoBack : goBack;
}
