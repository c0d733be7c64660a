import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

/** For a screen that is covered by another. One that closes releases its player, which stops it. */
export function usePauseOnLeaving(player: { pause(): void }): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);
}
