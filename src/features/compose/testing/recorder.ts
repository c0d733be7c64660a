/** Stands in for expo-audio's recorder. Like the real one, it makes its file when it is prepared. */
import { useSyncExternalStore } from 'react';
import { createStore } from 'zustand';
import { sample } from '../../../../dev/testing/files';
import { temporaryFile } from '../../../../dev/testing/phone';

const status = createStore(() => ({ durationMillis: 0 }));

export const speakFor = (seconds) => status.setState({ durationMillis: seconds * 1000 });

export const recorder = {
  uri: null,
  async prepareToRecordAsync() {
    recorder.uri = temporaryFile(sample('voice.m4a'));
    speakFor(0);
  },
  record() {},
  async stop() {},
};

export const useAudioRecorder = () => recorder;
export const useAudioRecorderState = () => useSyncExternalStore(status.subscribe, status.getState);
export const RecordingPresets = {};
