import { elementsOf, WEBM_ID, type WebmElement } from '@pinweek/contract';
import type { PatchableFile } from './patchableFile';

const FOUR_BYTE_SIZE = 0x10000000;

/** Turns an element into a void one of the same size, so that no offset in the file moves. */
function blankElement(file: PatchableFile, element: WebmElement): Promise<void> {
  const header = Buffer.from([WEBM_ID.void, 0, 0, 0, 0]);
  header.writeUInt32BE(FOUR_BYTE_SIZE + element.end - element.start - header.length, 1);
  return file.blank(element, header);
}

/** Converters copy a phone video's location into the tags. Works in place. */
export async function removeWebmLocation(file: PatchableFile): Promise<void> {
  for await (const element of elementsOf(file)) {
    if (element.id === WEBM_ID.tags || element.id === WEBM_ID.attachments)
      await blankElement(file, element);
  }
}
