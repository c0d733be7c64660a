import { expect, test } from 'vitest';
import { emptyBoard, refusalOf, signedOut } from './testing';

test('no cache may keep a reply', async () => {
  const { student } = await emptyBoard();

  const { headers } = await student.fetch('/notices');

  expect(headers.get('cache-control')).toBe('no-store');
});

test("the preview's cookie opens nothing on the real server", async () => {
  const { staff, student } = await emptyBoard();
  const { attachment } = await staff.postFile();

  const headers = { cookie: `pinweek_preview_token=${student.token}` };
  const reply = await signedOut.fetch(attachment.url, { headers });

  expect(reply.status).toBe(401);
});

test('the real server has no inbox', async () => {
  const { staff, student } = await emptyBoard();

  expect(await refusalOf(student.get(`/dev/inbox/${staff.email}`))).toMatchObject({ status: 404 });
});
