const ORIENTATION_TAG = 0x0112;
const UPRIGHT = 1;
const ENTRY_BYTES = 12;

/** Viewers show a picture whose EXIF block is cut short as it is stored, and so does this. */
function readOrientation(exif: Buffer): number {
  if (exif.length < 8) return UPRIGHT;
  const view = new DataView(exif.buffer, exif.byteOffset, exif.length);
  const littleEndian = exif.toString('latin1', 0, 2) === 'II';
  const directory = view.getUint32(4, littleEndian);
  const firstEntry = directory + 2;
  if (firstEntry > exif.length) return UPRIGHT;

  const entryCount = view.getUint16(directory, littleEndian);
  const end = Math.min(firstEntry + entryCount * ENTRY_BYTES, exif.length);
  for (let entry = firstEntry; entry + ENTRY_BYTES <= end; entry += ENTRY_BYTES) {
    const tag = view.getUint16(entry, littleEndian);
    if (tag === ORIENTATION_TAG) return view.getUint16(entry + 8, littleEndian);
  }
  return UPRIGHT;
}

/** Comes before the block in a JPEG. Some programs write it in PNG and WebP too. */
export const EXIF_LABEL = 'Exif\0\0';

/** An EXIF block that says which way up the picture is, as the given one does, and nothing else. */
export function orientationOnly(exif: Buffer): Buffer {
  const isLabelled = exif.toString('latin1', 0, EXIF_LABEL.length) === EXIF_LABEL;
  const orientation = readOrientation(isLabelled ? exif.subarray(EXIF_LABEL.length) : exif);

  const block = Buffer.alloc(26);
  block.write('MM\0*', 'latin1');
  block.writeUInt32BE(8, 4); // where the directory starts
  block.writeUInt16BE(1, 8); // it has one entry,
  block.writeUInt16BE(ORIENTATION_TAG, 10);
  block.writeUInt16BE(3, 12); // of 16-bit numbers,
  block.writeUInt32BE(1, 14); // holding one number
  block.writeUInt16BE(orientation, 18);
  return block;
}
