import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import { lockOf } from '@makerspace/sync/register';
import { useState } from 'react';

import { useSessionStore } from '@/store/session.store';

import { useNow } from './useNow';
import { useHasUnsaved } from './useRegister';

export type Lock = ReturnType<typeof lockOf> | 'correcting';

/** A locked register is being corrected once the trainer says so, and while a draft is left. */
export function useRegisterLock(session: SessionSummary): [Lock, (isAsking: boolean) => void] {
  const user = useSessionStore((state) => state.user);
  const lock = lockOf(session, user, useNow());
  const hasDrafts = useHasUnsaved(session.id, { drafts: true });
  const [isAsking, setAsking] = useState(false);
  return [hasDrafts || (lock === 'locked' && isAsking) ? 'correcting' : lock, setAsking];
}
