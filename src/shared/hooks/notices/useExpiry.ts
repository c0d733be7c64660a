import { hasExpired, type Notice } from '@pinweek/contract';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { readClock, useClockStore } from '../../../store/clock';
import { useOnForeground } from '../ui/useOnForeground';

const TICK_MS = 30_000;

type Expiring = Pick<Notice, 'expiresAt'>;

/** Keeps the clock store moving. */
export function useClockTicks(): void {
  useOnForeground(readClock);
  useEffect(() => {
    readClock();
    const tick = setInterval(readClock, TICK_MS);
    return () => clearInterval(tick);
  }, []);
}

/** The notices that are still live by the phone's clock. Each drops out at the moment it expires. */
export function useUnexpired<Item extends Expiring>(notices: Item[]): Item[] {
  const live = useClockStore(
    useShallow(({ now }) => notices.filter((notice) => !hasExpired(notice, now))),
  );
  const nextExpiry = Math.min(...live.map((notice) => Date.parse(notice.expiresAt)));
  const lastReading = useClockStore(({ now }) => (nextExpiry - now <= TICK_MS ? now : null));

  useEffect(() => {
    if (lastReading === null) return;
    const timer = setTimeout(readClock, nextExpiry - Date.now());
    return () => clearTimeout(timer);
  }, [nextExpiry, lastReading]);

  return live;
}

export function useHasExpired(notice: Expiring | undefined): boolean {
  const notices = notice ? [notice] : [];
  return useUnexpired(notices).length < notices.length;
}
