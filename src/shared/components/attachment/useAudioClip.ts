import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useEffectEvent, useState } from 'react';
import { usePauseOnLeaving } from './usePauseOnLeaving';
import { usePlayerValue } from './usePlayerValue';
import type { ViewerProps } from './viewer';

export type AudioProps = Pick<ViewerProps, 'uri' | 'durationSec' | 'onError'>;

const SPEEDS = [1, 1.25, 1.5, 2, 0.75];
/** A player can stop a moment short of the length that it reports. */
const END_MARGIN_SEC = 0.1;

export function useAudioClip({ uri, durationSec, onError }: AudioProps) {
  const player = useAudioPlayer({ uri }, { updateInterval: 200 });
  const status = useAudioPlayerStatus(player);
  const duration = usePlayerValue(
    player,
    'playbackStatusUpdate',
    () => player.currentStatus.duration,
  );
  const [speed, setSpeed] = useState(1);
  const fail = useEffectEvent(onError);
  usePauseOnLeaving(player);

  // An error is in one update only, and the next can replace it before anything renders.
  useEffect(() => {
    const updates = player.addListener('playbackStatusUpdate', ({ error }) => error && fail());
    return () => updates.remove();
  }, [player]);

  const length = duration || durationSec || 0;
  const isAtEnd = length > 0 && status.currentTime >= length - END_MARGIN_SEC;

  // Without the zero tolerances, iOS may land anywhere near.
  const seekTo = (seconds: number) => player.seekTo(seconds, 0, 0);

  async function play() {
    // Each time, because recording changes the mode. iOS is mute on silent unless told otherwise.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    if (isAtEnd || status.didJustFinish) await seekTo(0);
    player.play();
  }

  function changeSpeed() {
    const next = SPEEDS[SPEEDS.indexOf(speed) + 1] ?? 1;
    player.setPlaybackRate(next);
    setSpeed(next);
  }

  return {
    // Android is "not loaded" again during each seek.
    isLoading: !status.isLoaded && duration === 0,
    isPlaying: status.playing,
    elapsed: status.currentTime,
    length,
    speed,
    play: () => play().catch(onError),
    pause: () => player.pause(),
    seekTo: (seconds: number) => seekTo(seconds).catch(onError),
    changeSpeed,
  };
}
