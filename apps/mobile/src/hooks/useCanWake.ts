import { bestEffort } from '@makerspace/sync/best-effort';
import { useEffect, useState } from 'react';

import { canWake } from '@/services/wake.service';

/** Whether the system can send the queue while the app is closed. False until that is known. */
export function useCanWake(): boolean {
  const [isAble, setAble] = useState(false);
  useEffect(() => void bestEffort(canWake().then(setAble)), []);
  return isAble;
}
