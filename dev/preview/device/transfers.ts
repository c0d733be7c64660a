import axios from 'axios';
import type { Transfers } from '../../../src/shared/device/files';
import { uploadBlob } from '../../standIns/uploadBlob';
import type { BrowserFileStore } from './files';

export function createTransfers(files: BrowserFileStore): Transfers {
  return {
    upload: async (transfer) => uploadBlob(files.blobAt(transfer.path), transfer),

    async download({ url, path, headers, signal, onProgress }) {
      const { data } = await axios.get<Blob>(url, {
        headers,
        signal,
        responseType: 'blob',
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });
      await files.put(path, data);
    },
  };
}
