import { expect, test } from 'vitest';
import { fetchFile } from '../../../server/src/files/testing/disk';
import { context, signIn } from '../../../server/src/testing';
import { TEST_LOGINS } from '../testLogins';
import { seed } from './seed';

test('the seeded UG board has a file of each kind to open', async () => {
  await seed(context);
  const student = await signIn(TEST_LOGINS.ug);

  const notices = (await student.board()).filter((notice) => notice.attachment);

  const kinds = notices.map((notice) => notice.attachment.kind);
  expect(new Set(kinds)).toEqual(new Set(['pdf', 'image', 'audio', 'video']));
  for (const notice of notices) {
    expect((await fetchFile(student, notice)).bytes).toHaveLength(notice.attachment.sizeBytes);
  }
});
