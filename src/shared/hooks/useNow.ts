import { useEffect, useState } from 'react';
import { useOnForeground } from './useOnForeground';

/** The phone's clock, read again at an interval, so that ages and countdowns keep moving. */
export function useNow(everyMs = 30_000): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const tick = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(tick);
  }, [everyMs]);
  useOnForeground(() => setNow(Date.now()));

  return now;
}
