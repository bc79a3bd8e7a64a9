import { bestEffort } from '@makerspace/sync/best-effort';
import { useEffect, useState } from 'react';

import { storage } from '@/services/storage.service';

/** Whether this device has still to offer the avatar chooser for a child, and how to end the offer. */
export function useAvatarOffer(studentId: string): [isDue: boolean, end: () => void] {
  // This much of the id tells a family's children apart, and leads to none of them after an erasure.
  const key = `avatar-offered/${studentId.slice(-4)}`;
  const [dueKey, setDueKey] = useState<string>();
  useEffect(() => {
    void bestEffort(storage.read([key]).then(([ended]) => ended === null && setDueKey(key)));
  }, [key]);

  function end(): void {
    setDueKey(undefined);
    void bestEffort(storage.write([[key, 'yes']]));
  }
  return [dueKey === key, end];
}
