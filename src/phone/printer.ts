import { printAsync, printToFileAsync } from 'expo-print';
import type { Printer } from '../shared/device/media';
import { hasCode } from './nativeError';

/** When the system kills the web view that lays the pages out, the library never answers. */
const GIVE_UP_AFTER_MS = 90_000;

export const printer: Printer = {
  toPdf: (html, paper) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(new Error('The PDF took too long.')), GIVE_UP_AFTER_MS);
      printToFileAsync({ html, ...paper })
        .then(({ uri }) => resolve(uri), reject)
        .finally(() => clearTimeout(timer));
    }),

  async print(html, paper) {
    try {
      await printAsync({ html, ...paper });
    } catch (error) {
      // iOS reports a closed dialog as a failure.
      if (!hasCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },
};
