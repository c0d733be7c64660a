/** Players that play nothing, so that any screen can render. Their own tests mock them in full. */
import { useState } from 'react';
import { View } from 'react-native';

const silentPlayer = () => ({
  play: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(async () => {}),
  addListener: () => ({ remove() {} }),
});

const usePlayer = () => useState(silentPlayer)[0];

export const video = {
  useVideoPlayer: usePlayer,
  VideoView: (props: object) => <View testID="video-view" {...props} />,
};

export const audio = {
  RecordingPresets: {},
  setAudioModeAsync: jest.fn(async () => {}),
  useAudioPlayer: usePlayer,
  useAudioPlayerStatus: () => ({ isLoaded: true, playing: false, currentTime: 0, duration: 0 }),
};
