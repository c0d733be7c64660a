import axios from 'axios';
import type { Transfers } from '../../src/shared/device/files';

type Upload = Parameters<Transfers['upload']>[0];

export async function uploadBlob(
  blob: Blob,
  { url, name, mime, headers, signal, onProgress }: Upload,
) {
  const form = new FormData();
  form.append('name', name);
  form.append('file', new Blob([blob], { type: mime }), 'upload');

  const { status, data } = await axios.post<string>(url, form, {
    headers,
    signal,
    responseType: 'text',
    validateStatus: null,
    onUploadProgress: ({ loaded }) => onProgress(Math.min(loaded, blob.size)),
  });
  return { status, body: data };
}
