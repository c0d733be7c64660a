/** How the phone and the server both read an attachment, so that they judge it alike. */
export * from './fileTypes';
export * from './mp4';
export * from './mp4Boxes';
export * from './webm';
export {
  lettersIn,
  numbersIn,
  readableFile,
  type ByteRange,
  type ReadableFile,
} from './readableFile';
export { elementsOf, WEBM_ID, type WebmElement } from './webmElements';
