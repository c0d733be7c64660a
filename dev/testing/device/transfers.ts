import fs from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import axios from 'axios';
import type { FileStore, Transfers } from '../../../src/shared/device/files';
import { uploadBlob } from '../../standIns/uploadBlob';

export function createTransfers(files: FileStore): Transfers {
  const onDisk = (path: string) => fileURLToPath(files.uriOf(path));

  return {
    upload: async (transfer) => uploadBlob(await fs.openAsBlob(onDisk(transfer.path)), transfer),

    /** Writes straight to the destination, as Android does, so an interruption leaves a part. */
    async download({ url, path, headers, signal, onProgress }) {
      const reply = await axios.get(url, {
        headers,
        signal,
        responseType: 'stream',
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });
      await files.write(path, new Uint8Array());
      await pipeline(reply.data, fs.createWriteStream(onDisk(path)));
    },
  };
}
