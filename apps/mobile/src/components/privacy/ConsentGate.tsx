import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useOnline } from '@/hooks/useOnline';
import { useOwnConsents } from '@/hooks/usePrivacy';
import { useIsScreenClear } from '@/store/overlay.store';

import { TakingPartSheet } from './TakingPartSheet';

/** Lets iOS finish closing a modal, and keeps a second tap on it from landing on an answer. */
const PAUSE_MS = 600;

/** Waits until no overlay is open. Its own child then opens one, so it does not look again. */
function WhenClear({ children }: { children: ReactElement }): ReactElement | null {
  const isClear = useIsScreenClear();
  const [wasClear, setWasClear] = useState(isClear);
  useEffect(() => {
    if (!isClear) return;
    const timer = setTimeout(() => setWasClear(true), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isClear]);
  return wasClear ? children : null;
}

/**
 * Asks a guardian about each child in turn, over screens that load meanwhile. It never stands in
 * their way: it waits while they are offline or busy elsewhere, and a question that is put off
 * comes back at the next launch.
 */
export function ConsentGate({ children }: { children: ReactNode }): ReactElement {
  const online = useOnline();
  const isFocused = useIsFocused();
  const [asked, setAsked] = useState<string[]>([]);
  const child = useOwnConsents().data?.items.find(
    ({ needsAnswer, student }) => needsAnswer && !asked.includes(student.id),
  );
  return (
    <>
      {children}
      {online && isFocused && child && (
        <WhenClear key={child.student.id}>
          <TakingPartSheet
            child={child}
            onClose={() => setAsked((earlier) => [...earlier, child.student.id])}
          />
        </WhenClear>
      )}
    </>
  );
}
