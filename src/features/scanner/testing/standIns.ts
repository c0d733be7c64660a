/**
 * Stands in for the image work, which has tests of its own. A photo is a file holding a word, and
 * a drawn page is that word with its edits, so a test can read what reached the printer.
 */
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { temporaryFile } from '../../../../dev/testing/phone';
import { mapCorners, WHOLE_PHOTO } from '../detection/corners';

export const FOUND_CORNERS = mapCorners(WHOLE_PHOTO, ({ x, y }) => ({
  x: x ? 0.9 : 0.1,
  y: y ? 0.9 : 0.1,
}));

/** No page is found in a photo of "blur", and one of "damage" cannot be decoded. */
export const photoOf = (word) => temporaryFile({ name: 'photo.jpg', bytes: Buffer.from(word) });

const wordIn = (bytes) => Buffer.from(bytes).toString();

function renderPage(photo, edits) {
  const [width, height] = edits.quarterTurns % 2 ? [297, 210] : [210, 297];
  return { width, height, jpeg: Buffer.from(JSON.stringify({ word: wordIn(photo), ...edits })) };
}

function findPage(photo) {
  const sure = wordIn(photo) !== 'blur';
  const corners = sure ? FOUND_CORNERS : WHOLE_PHOTO;
  const edits = { corners, quarterTurns: 0, finish: 'document' };
  return { sure, edits, preview: renderPage(photo, edits) };
}

export const imaging = { findPage: jest.fn(findPage), renderPage };

function manipulate(uri) {
  const word = wordIn(readFileSync(fileURLToPath(uri)));
  const size = { width: 900, height: 1200 };
  const image = { ...size, release() {}, saveAsync: async () => ({ ...size, uri: photoOf(word) }) };

  async function renderAsync() {
    if (word === 'damage') throw new Error('Could not load the image.');
    return image;
  }

  return { release() {}, renderAsync };
}

export const manipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
};
