import { type ReactElement, type ReactNode, useState } from 'react';

import { useOnline } from '@/hooks/useOnline';
import { useOwnConsents } from '@/hooks/usePrivacy';

import { TakingPartSheet } from './TakingPartSheet';

/**
 * Asks a guardian about each child in turn, over screens that load meanwhile. It never stands in
 * their way: offline it waits, and questions that are put off come back at the next launch.
 * One sheet serves all the children, since iOS cannot open a modal while another is closing.
 */
export function ConsentGate({ children }: { children: ReactNode }): ReactElement {
  const online = useOnline();
  const [isPutOff, setPutOff] = useState(false);
  const [answered, setAnswered] = useState<string[]>([]);
  const child = useOwnConsents().data?.items.find(
    ({ needsAnswer, student }) => needsAnswer && !answered.includes(student.id),
  );
  return (
    <>
      {children}
      {online && !isPutOff && child && (
        <TakingPartSheet
          child={child}
          onAnswered={() => setAnswered((earlier) => [...earlier, child.student.id])}
          onClose={() => setPutOff(true)}
        />
      )}
    </>
  );
}
