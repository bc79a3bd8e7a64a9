import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { homeOf } from '@/store/navigation';
import { useSessionStore } from '@/store/session.store';

/** Every guard that refuses a screen sends the user here, to be sent on to their own start. */
export default function Start(): ReactElement {
  const signedIn = useSessionStore(({ user }) => user !== null);
  const role = useSessionStore(({ activeRole }) => activeRole);
  if (!signedIn) return <Redirect href="/sign-in" />;
  if (role === null) return <Redirect href="/choose-role" />;
  return <Redirect href={homeOf(role)} />;
}
