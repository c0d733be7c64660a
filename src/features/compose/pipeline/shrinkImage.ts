import { SaveFormat } from 'expo-image-manipulator';
import { device } from '../../../shared/device';
import { t } from '../../../shared/i18n';
import { failWith } from '../../../shared/utils/errors';
import { redrawImage } from '../../../shared/utils/redrawImage';
import { takeResult } from './copyIn';
import { fitsLimit, type InspectedFile } from './inspect';

/** A limit on pixels rather than on the longer side keeps a long screenshot readable. */
const MAX_PIXELS = 5_000_000;
/** At four bytes a pixel, this many are under the image limit with no compression at all. */
const PIXELS_THAT_ALWAYS_FIT = 2_500_000;
const QUALITY = 0.8;

/** As a JPEG, their transparent parts would turn black. */
const TRANSPARENT_FORMATS: Record<string, SaveFormat> = {
  png: SaveFormat.PNG,
  gif: SaveFormat.PNG,
  webp: SaveFormat.WEBP,
};

/** Small images go through it too, since that is what takes out where they were taken. */
export async function shrinkImage(image: InspectedFile, folder: string): Promise<InspectedFile> {
  const uri = device().files.uriOf(image.path);
  const format = TRANSPARENT_FORMATS[image.extension] ?? SaveFormat.JPEG;
  const explainBadImage = failWith(t('compose.attachment.badImage'));

  async function shrinkTo(maxPixels: number) {
    const saveAs = { format, compress: QUALITY };
    const redrawn = await redrawImage(uri, maxPixels, saveAs).catch(explainBadImage);
    return takeResult(redrawn.uri, `${folder}/shrunk`);
  }

  const shrunk = await shrinkTo(MAX_PIXELS);
  return fitsLimit(shrunk) ? shrunk : shrinkTo(PIXELS_THAT_ALWAYS_FIT);
}
