import { type ReactElement, type ReactNode, useState } from 'react';

import { useOnline } from '@/hooks/useOnline';
import { useOwnConsents } from '@/hooks/usePrivacy';

import { TakingPartSheet } from './TakingPartSheet';

/**
 * Asks a guardian about each child in turn, over screens that load meanwhile. It never stands in
 * their way: offline it waits, and a question that is put off comes back at the next launch.
 */
export function ConsentGate({ children }: { children: ReactNode }): ReactElement {
  const online = useOnline();
  const [asked, setAsked] = useState<string[]>([]);
  const child = useOwnConsents().data?.items.find(
    ({ needsAnswer, student }) => needsAnswer && !asked.includes(student.id),
  );
  return (
    <>
      {children}
      {online && child && (
        <TakingPartSheet
          key={child.student.id}
          child={child}
          onClose={() => setAsked((earlier) => [...earlier, child.student.id])}
        />
      )}
    </>
  );
}
