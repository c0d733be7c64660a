import { useEffect, useEffectEvent } from 'react';
import { isOffline, useConnectionStore } from '../../store/connection';

/** Runs when the phone joins a network, and when the server answers again after a silence. */
export function useOnReconnect(run: () => void): void {
  const onReconnect = useEffectEvent(run);

  useEffect(
    () =>
      useConnectionStore.subscribe((now, before) => {
        if (isOffline(before) && !isOffline(now)) onReconnect();
      }),
    [],
  );
}
