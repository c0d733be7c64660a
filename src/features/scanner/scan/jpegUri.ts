import { fromByteArray } from 'base64-js';

export const jpegUri = (jpeg: Uint8Array) => `data:image/jpeg;base64,${fromByteArray(jpeg)}`;
