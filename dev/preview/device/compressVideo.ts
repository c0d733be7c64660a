import type { CompressVideo } from '../../../src/shared/device/media';

const STEPS = 10;
const STEP_MS = 100;

/** Shows progress for a second, and hands the video back as it was. */
export const compressVideo: CompressVideo = async (uri, { signal, onProgress }) => {
  for (let step = 1; step <= STEPS; step++) {
    await new Promise((resolve) => setTimeout(resolve, STEP_MS));
    signal.throwIfAborted();
    onProgress(step / STEPS);
  }
  return uri;
};
