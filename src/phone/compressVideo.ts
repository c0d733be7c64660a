import type { CompressVideo } from '../shared/device/media';
import { oneAtATime } from '../shared/utils/oneAtATime';
import { files } from './files';

/** The library's default of 640 makes slides and whiteboards unreadable. */
const LONG_SIDE_PX = 1280;
const PROGRESS_STEP_PERCENT = 5;

/** On Android, cancelling one job stops them all. */
const inTurn = oneAtATime();

const cancelled = () => new Error('Compression was cancelled.');

const compress: CompressVideo = async (uri, { signal, onProgress }) => {
  const { Video } = await import('react-native-compressor');
  if (signal.aborted) throw cancelled();

  const cancelOnAbort = (id: string) =>
    signal.addEventListener('abort', () => Video.cancelCompression(id));
  const options = {
    maxSize: LONG_SIDE_PX,
    progressDivider: PROGRESS_STEP_PERCENT,
    getCancellationId: cancelOnAbort,
  };
  const result = await Video.compress(uri, options, onProgress);

  if (signal.aborted && result !== uri) await files.discardTemporary(result);
  return result;
};

/** A job cancelled just as it starts may run on, or never answer, so nobody waits for it. */
const rejectOnAbort = (signal: AbortSignal) =>
  new Promise<never>((_, reject) => signal.addEventListener('abort', () => reject(cancelled())));

export const compressVideo: CompressVideo = (uri, options) =>
  inTurn(() => Promise.race([rejectOnAbort(options.signal), compress(uri, options)]));
