import { useEffect, useState } from 'react';

import { device } from '@/services/device.service';
import { useClockStore } from '@/store/offline.store';

const TICK_MS = 20_000;

/** The server's time as best the device knows it, kept current to within a minute. */
export function useNow(): number {
  const [now, setNow] = useState(device.clock.now);
  useEffect(() => {
    const tick = (): void => setNow(device.clock.now());
    const timer = setInterval(tick, TICK_MS);
    const stop = useClockStore.subscribe(tick);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, []);
  return now;
}
