import { device } from '../../../shared/device';
import type { JobContext } from '../attaching/jobs';
import { takeResult } from './copyIn';
import type { InspectedFile } from './inspect';

async function compress(video: InspectedFile, { folder, signal, onProgress }: JobContext) {
  const { files, compressVideo } = device();
  const uri = files.uriOf(video.path);

  onProgress('compressing', 0);
  const result = await compressVideo(uri, {
    signal,
    onProgress: (fraction) => onProgress('compressing', fraction),
  });
  return result === uri ? video : takeResult(result, `${folder}/shrunk`);
}

/** Keeps the video as it came if the compressor fails, enlarges it or, as Android's can, drops its sound. */
export async function shrinkVideo(
  video: InspectedFile,
  context: JobContext,
): Promise<InspectedFile> {
  const shrunk = await compress(video, context).catch(() => video);
  const isWhole = shrunk.hasPicture && shrunk.hasSound === video.hasSound;
  return isWhole && shrunk.sizeBytes < video.sizeBytes ? shrunk : video;
}
