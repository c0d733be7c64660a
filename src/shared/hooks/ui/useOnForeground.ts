import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs each time the app comes back. Timers may have stood still while it was away. */
export function useOnForeground(run: () => void): void {
  const onForeground = useEffectEvent(run);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onForeground();
    });
    return () => subscription.remove();
  }, []);
}
