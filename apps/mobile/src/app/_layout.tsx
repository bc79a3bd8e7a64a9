import '@/lib/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { type ErrorBoundaryProps, Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { Crash } from '@/components/shell/Crash';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { Messages } from '@/components/ui/Messages';
import { useAccountLanguage } from '@/hooks/useAccountLanguage';
import { useBackgroundServices } from '@/hooks/useBackgroundServices';
import { useLaunch } from '@/hooks/useLaunch';
import { usePushAlerts } from '@/hooks/usePushAlerts';
import { queryClient } from '@/services/queries.service';
import { beginLaunch, finishLaunch } from '@/services/launch.service';
import { useSessionStore } from '@/store/session.store';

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
  usePushAlerts();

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

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  // The splash screen would otherwise hide a failure to start.
  useEffect(finishLaunch, []);
  return <Crash onRetry={retry} />;
}
