import { rmdirSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { MB } from '@pinweek/contract';
import { expect, onTestFinished, test } from 'vitest';
import { anotherServer, filesDir, inParallel, newDepartment, refusalOf, server } from '../testing';

async function serverWithoutVolume() {
  const volume = join(filesDir, 'unmounted');
  const other = await anotherServer({ settings: { filesDir: volume } });
  rmdirSync(volume);
  return other;
}

/** Like a phone, it looks at no reply until it has sent everything, or can send no more. */
function sendWithoutListening(staff, { port }, sizeBytes) {
  const part = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n';
  const head = [
    'POST /uploads HTTP/1.1',
    'Host: localhost',
    `Authorization: Bearer ${staff.token}`,
    'Content-Type: multipart/form-data; boundary=edge',
    `Content-Length: ${part.length + sizeBytes}`,
  ];
  const socket = connect(port, '127.0.0.1').on('error', () => {});
  onTestFinished(() => socket.destroy());

  socket.write([...head, '', part].join('\r\n'));
  return new Promise((resolve) => {
    socket.write(Buffer.alloc(sizeBytes), (error) =>
      resolve(error || socket.destroyed ? 'cut off' : 'sent'),
    );
  });
}

test('a volume that has gone away gives 503', async () => {
  const { staff } = await newDepartment();

  const upload = staff.through(await serverWithoutVolume()).upload();

  expect(await refusalOf(upload)).toMatchObject({ status: 503, code: 'unavailable' });
});

test('a sender can finish, and so come to the refusal, after the volume has failed', async () => {
  const { staff } = await newDepartment();
  const broken = await serverWithoutVolume();

  const outcomes = await inParallel(8, () => sendWithoutListening(staff, broken, 20 * MB));

  expect(outcomes).toEqual(Array(8).fill('sent'));
});

test('a sender of too much is cut off, rather than left waiting to send the rest', async () => {
  const { staff } = await newDepartment();

  expect(await sendWithoutListening(staff, server, 150 * MB)).toBe('cut off');
});
