import { File, UploadType } from 'expo-file-system';
import type { Transfers } from '../shared/device/files';
import { fileToWrite, storedFile } from './files';

export const transfers: Transfers = {
  async upload({ url, path, name, mime, headers, signal, onProgress }) {
    const file = storedFile(path);
    const { size } = file;
    const { status, body } = await file.upload(url, {
      uploadType: UploadType.MULTIPART,
      parameters: { name },
      fieldName: 'file',
      mimeType: mime,
      headers,
      signal,
      // A background session waits for the network instead of failing, and would stall the queue.
      sessionType: 'foreground',
      // The count includes the form around the file.
      onProgress: ({ bytesSent }) => onProgress(Math.min(bytesSent, size)),
    });
    return { status, body };
  },

  async download({ url, path, headers, signal, onProgress }) {
    await File.downloadFileAsync(url, fileToWrite(path), {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  },
};
