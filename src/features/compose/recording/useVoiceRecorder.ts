import {
  RecordingPresets,
  setAudioModeAsync,
  useAudioRecorder,
  useAudioRecorderState,
} from 'expo-audio';
import { useEffect, useEffectEvent, useState } from 'react';
import { device } from '../../../shared/device';
import { useSingleTap } from '../../../shared/hooks/ui/useSingleTap';

/** Half an hour at this rate is under 15 MB, so a clip is never over the audio limit. */
export const MAX_MINUTES = 30;
const SPEECH = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

const TICK_MS = 100;
const SILENCE_DB = -50;

type Take =
  | { stage: 'ready' | 'failed'; uri?: undefined }
  | { stage: 'recording'; uri: string | null }
  | { stage: 'recorded'; uri: string; seconds: number };

/** While recording is allowed, iOS plays sound through the earpiece. */
const allowRecording = (allowsRecording: boolean) =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

/** One take at a time. Its temporary file goes on redo and on leaving. */
export function useVoiceRecorder() {
  const [take, setTake] = useState<Take>({ stage: 'ready' });
  const runAlone = useSingleTap();
  const fail = () => setTake({ stage: 'failed' });
  const recorder = useAudioRecorder(SPEECH, ({ hasError }) => hasError && fail());
  const { durationMillis, metering = SILENCE_DB } = useAudioRecorderState(recorder, TICK_MS);
  const seconds = take.stage === 'recording' ? durationMillis / 1000 : 0;

  const start = () =>
    runAlone(async () => {
      await allowRecording(true);
      await recorder.prepareToRecordAsync(SPEECH);
      recorder.record();
      setTake({ stage: 'recording', uri: recorder.uri });
    }).catch(fail);

  const stop = () =>
    runAlone(async () => {
      await recorder.stop();
      setTake(
        recorder.uri ? { stage: 'recorded', uri: recorder.uri, seconds } : { stage: 'failed' },
      );
    }).catch(fail);

  const stopAtLimit = useEffectEvent(stop);
  const isAtLimit = seconds >= MAX_MINUTES * 60;
  useEffect(() => {
    if (isAtLimit) void stopAtLimit();
  }, [isAtLimit]);

  useEffect(() => {
    if (take.stage !== 'recording') return;
    return () => void allowRecording(false).catch(device().reportError);
  }, [take.stage]);

  const { uri } = take;
  useEffect(() => {
    if (!uri) return;
    return () => void device().files.discardTemporary(uri).catch(device().reportError);
  }, [uri]);

  return {
    take,
    seconds,
    /** From 0 to 1. */
    loudness: Math.max(0, 1 - metering / SILENCE_DB),
    start,
    stop,
    redo: () => setTake({ stage: 'ready' }),
  };
}
