import { SaveFormat } from 'expo-image-manipulator';
import { device } from '../../../shared/device';
import { throwStorageError } from '../../../shared/utils/errors';
import { redrawImage } from '../../../shared/utils/redrawImage';
import type { Picture } from '../../../store/scan';
import { WORKING_PHOTO } from './workingPhoto';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

/** As a JPEG, a PNG's transparent parts could turn black. */
async function formatFor(path: string): Promise<SaveFormat> {
  const start = await device().files.read(path, { offset: 0, length: PNG_SIGNATURE.length });
  const isPng = PNG_SIGNATURE.every((byte, index) => start[index] === byte);
  return isPng ? SaveFormat.PNG : SaveFormat.JPEG;
}

/** Turns what a camera or gallery gave, perhaps sideways, huge or HEIC, into a photo to work from. */
export async function saveUpright(fromPath: string, path: string): Promise<Picture> {
  const { files } = device();
  const { maxPixels, quality } = WORKING_PHOTO;
  const saveAs = { format: await formatFor(fromPath), compress: quality };
  const { uri, width, height } = await redrawImage(files.uriOf(fromPath), maxPixels, saveAs);

  try {
    await files.copyIn(uri, path).catch(throwStorageError);
    return { path, width, height };
  } finally {
    await files.discardTemporary(uri);
  }
}
