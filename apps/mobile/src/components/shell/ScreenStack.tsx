import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { colors } from '@/theme/colors';

/** A stack whose screens draw their own headers. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
      {children}
    </Stack>
  );
}
