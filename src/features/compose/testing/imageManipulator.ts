/** Stands in for expo-image-manipulator. It decodes nothing, and saves a fixed picture of each format. */
import { readFileSync } from 'node:fs';
import { paddedTo, sample } from '../../../../dev/testing/files';
import { temporaryFile } from '../../../../dev/testing/phone';

const PICTURES = {
  jpeg: { name: 'saved.jpg', bytes: readFileSync('dev/server/seed/media/observatory-night.jpg') },
  png: sample('transparent.png'),
};

/** Tests set what the next image measures, and read what was done with it. */
export const encoder = {};

beforeEach(() => {
  Object.assign(encoder, {
    width: 1200,
    height: 900,
    bytesPerPixel: 0,
    canDecode: true,
    saved: [],
    bitmapsHeld: 0,
  });
});

function bitmap() {
  encoder.bitmapsHeld += 1;
  return { release: () => (encoder.bitmapsHeld -= 1) };
}

function imageOf(width) {
  const height = Math.round((width * encoder.height) / encoder.width);

  async function saveAsync({ format }) {
    encoder.saved.push({ format, width, height });
    const picture = PICTURES[format];
    const size = Math.max(picture.bytes.length, width * height * encoder.bytesPerPixel);
    return { uri: temporaryFile(paddedTo(size, picture)) };
  }

  return { ...bitmap(), width, height, saveAsync };
}

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

export const ImageManipulator = {
  manipulate() {
    let { width } = encoder;
    return {
      ...bitmap(),
      resize: (size) => (width = size.width),
      async renderAsync() {
        if (!encoder.canDecode) throw new Error('Could not load the image.');
        return imageOf(width);
      },
    };
  },
};
