import '@/lib/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { ScreenStack } from '@/components/shell/ScreenStack';
import { Messages } from '@/components/ui/Messages';
import { useAccountLanguage } from '@/hooks/useAccountLanguage';
import { useBackgroundServices } from '@/hooks/useBackgroundServices';
import { useLaunch } from '@/hooks/useLaunch';
import { queryClient } from '@/lib/query-client';
import { beginLaunch } from '@/services/launch.service';
import { useSessionStore } from '@/store/session.store';

export { Crash as ErrorBoundary } from '@/components/shell/Crash';

beginLaunch();

export default function Root(): ReactElement | null {
  useBackgroundServices();
  return useLaunch() ? <GuardedGroups /> : null;
}

/** A group whose guard fails leaves the history too, so going back never shows another role's screen. */
function GuardedGroups(): ReactElement {
  const signedIn = useSessionStore(({ user }) => user !== null);
  const role = useSessionStore(({ activeRole }) => activeRole);
  useAccountLanguage();

  const guards = {
    '(auth)': !signedIn,
    '(account)': signedIn,
    '(family)': role === 'parent',
    '(staff)': role === 'trainer' || role === 'coordinator',
    '(coordinator)': role === 'coordinator',
  };
  return (
    <QueryClientProvider client={queryClient}>
      <ScreenStack>
        <Stack.Screen name="index" />
        {Object.entries(guards).map(([group, guard]) => (
          <Stack.Protected key={group} guard={guard}>
            <Stack.Screen name={group} />
          </Stack.Protected>
        ))}
      </ScreenStack>
      <Messages />
    </QueryClientProvider>
  );
}
