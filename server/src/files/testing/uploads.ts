import { request } from 'node:http';
import { onTestFinished } from 'vitest';
import { server } from '../../testing';
import { sample } from './samples';

/** An upload that has sent the start of a video, and goes on only as the test says. */
export function beginUpload(staff, { through = server, headers = {} } = {}) {
  const upload = request(`${through.url}/uploads`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${staff.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
      ...headers,
    },
  });
  upload.on('error', () => {});
  upload.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.mp4"\r\n\r\n');
  upload.write(sample('clip-with-gps.mp4'));
  onTestFinished(() => upload.destroy());
  return upload;
}
