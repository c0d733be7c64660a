import { useEffect, useState } from 'react';
import { useOnForeground } from './useOnForeground';

const TICK_MS = 1_000;

/** The time, to the second, for a countdown. Ages follow the slower `useClockStore`. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const tick = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(tick);
  }, []);
  useOnForeground(() => setNow(Date.now()));

  return now;
}
