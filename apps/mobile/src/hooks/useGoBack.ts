import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { askBeforeUnload, holdBrowserBack } from '@/services/leaving.service';
import { confirm, confirmDiscard, type Question } from '@/store/confirm.store';

/** Goes back, or to the start when the screen was opened by its address. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

function confirmLeaving(question?: Question): Promise<boolean> {
  return question ? confirm(question) : confirmDiscard();
}

async function askThenGoBack(question?: Question): Promise<void> {
  if (await confirmLeaving(question)) goBack();
}

/** The back button's action. While `dirty`, leaving by the system's own means asks first too. */
export function useGoBack(dirty: boolean, question?: Question): () => void {
  const navigation = useNavigation();
  // A screen under the top one still holds its text, so this does not wait for focus.
  useEffect(() => (dirty ? askBeforeUnload() : undefined), [dirty]);

  useFocusEffect(
    useCallback(() => {
      if (!dirty) return;
      if (Platform.OS === 'web') {
        return holdBrowserBack(async (proceed) => {
          if (await confirmLeaving(question)) proceed();
        });
      }
      // On a group's first screen, iOS's swipe belongs to the stack that holds the group.
      const allowSwipe = (gestureEnabled: boolean): void => {
        navigation.setOptions({ gestureEnabled });
        navigation.getParent()?.setOptions({ gestureEnabled });
      };
      allowSwipe(false);
      const hardwareBack = BackHandler.addEventListener('hardwareBackPress', () => {
        void askThenGoBack(question);
        return true;
      });
      return () => {
        allowSwipe(true);
        hardwareBack.remove();
      };
    }, [dirty, question, navigation]),
  );

  return dirty ? () => askThenGoBack(question) : goBack;
}
