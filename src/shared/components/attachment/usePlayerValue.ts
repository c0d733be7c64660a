import { useCallback, useSyncExternalStore } from 'react';

interface Player<Event> {
  addListener(event: Event, listener: () => void): { remove(): void };
}

/**
 * Reads a value from a player, afresh at each event. The players' own hooks only listen, and so
 * miss a file that loads between the first render and their listening.
 */
export function usePlayerValue<const Event, Value extends string | number>(
  player: Player<NoInfer<Event>>,
  event: Event,
  read: () => Value,
): Value {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = player.addListener(event, onChange);
      return () => subscription.remove();
    },
    [player, event],
  );
  return useSyncExternalStore(subscribe, read);
}
