import { useEffect, useState } from 'react';

export interface Countdown {
  running: boolean;
  /** The time left, as `m:ss`. */
  text: string;
  start: (ms: number) => void;
}

/** Counts against the clock, so that time spent in the messages app counts too. */
export function useCountdown(): Countdown {
  const [{ endsAt, now }, setTimes] = useState({ endsAt: 0, now: 0 });
  const seconds = Math.max(Math.ceil((endsAt - now) / 1000), 0);
  const running = seconds > 0;

  useEffect(() => {
    if (!running) return;
    const timer = setInterval(() => setTimes({ endsAt, now: Date.now() }), 1000);
    return () => clearInterval(timer);
  }, [endsAt, running]);

  return {
    running,
    text: `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
    start: (ms) => {
      const startedAt = Date.now();
      setTimes({ endsAt: startedAt + ms, now: startedAt });
    },
  };
}
