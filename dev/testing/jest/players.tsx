/** Players that make no sound, but keep their state and refuse calls once released, as a phone's do. */
import { EventEmitter } from 'node:events';
import { useEvent } from 'expo';
import { useEffect, useImperativeHandle, useMemo } from 'react';
import { View } from 'react-native';

/** Every player made in this test file, oldest first. */
export const players = [];

function createPlayer(source: object) {
  const events = new EventEmitter();
  const player = {
    source,
    isReleased: false,
    status: 'readyToPlay',
    currentStatus: { isLoaded: true, playing: false, currentTime: 0, duration: 0, playbackRate: 1 },

    play: () => player.report({ playing: true }),
    pause: () => player.report({ playing: false }),
    seekTo: async (currentTime: number) => player.report({ currentTime }),
    setPlaybackRate: (playbackRate: number) => player.report({ playbackRate }),
    addListener(event: string, listener: () => void) {
      events.on(event, listener);
      return { remove: () => void events.off(event, listener) };
    },

    report(change: object) {
      if (player.isReleased) throw new Error('This player has been released.');
      player.currentStatus = { ...player.currentStatus, ...change };
      events.emit('playbackStatusUpdate', player.currentStatus);
    },
    /** Video stays failed. Audio says so in one update, and not in the next. */
    fail() {
      player.status = 'error';
      events.emit('statusChange', { status: 'error' });
      player.report({ playing: false, error: 'Cannot decode' });
      player.report({ error: null });
    },
    release() {
      player.pause();
      player.isReleased = true;
    },
  };
  players.push(player);
  return player;
}

/** Another source gets another player. */
function usePlayer(source: object) {
  const json = JSON.stringify(source);
  const player = useMemo(() => createPlayer(JSON.parse(json)), [json]);
  useEffect(() => player.release, [player]);
  return player;
}

export const exitFullscreen = jest.fn(async () => {});

function VideoView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ exitFullscreen }), []);
  return <View testID="video-view" {...props} />;
}

export const video = { useVideoPlayer: usePlayer, VideoView };

export const audio = {
  RecordingPresets: {},
  setAudioModeAsync: jest.fn(async () => {}),
  useAudioPlayer: usePlayer,
  useAudioPlayerStatus: (player) => useEvent(player, 'playbackStatusUpdate', player.currentStatus),
};
