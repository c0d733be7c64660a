import { useEffect, useEffectEvent } from 'react';
import { isOffline, useConnectionStore } from '../../../store/connection';
import { throttle } from '../../utils/throttle';

/** A server that answers only some calls seems to come back with each one, which would loop. */
const PAUSE_BETWEEN_RETURNS_MS = 10_000;

/** Runs when the phone joins a network, and when the server answers again after a silence. */
export function useOnReconnect(run: () => void): void {
  const onReconnect = useEffectEvent(run);

  useEffect(() => {
    const serverReturn = throttle(async () => onReconnect(), PAUSE_BETWEEN_RETURNS_MS);
    const unsubscribe = useConnectionStore.subscribe((now, before) => {
      if (!isOffline(before) || isOffline(now)) return;
      if (before.hasNetwork) serverReturn.request();
      else onReconnect();
    });
    return () => {
      unsubscribe();
      serverReturn.stop();
    };
  }, []);
}
