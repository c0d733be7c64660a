import { expect, test } from 'vitest';
import { fetchFile, watchDisk } from './files/testing/disk';
import { beginUpload } from './files/testing/uploads';
import { boardWithNotice, db, emptyBoard, eventually } from './testing';
import { startProcess } from './testing/processes';

test('a server killed while posting loses nothing that it acknowledged, and no file', async () => {
  const [{ staff, student }, doomed] = await Promise.all([emptyBoard(), startProcess()]);
  const acknowledged = [];
  async function keepPosting() {
    for (;;) {
      acknowledged.push(await staff.through(doomed).postFile());
      if (acknowledged.length === 12) await doomed.kill();
    }
  }

  await Promise.allSettled([keepPosting(), keepPosting(), keepPosting(), keepPosting()]);

  const board = await student.board();
  expect(acknowledged.length).toBeGreaterThanOrEqual(12);
  expect(board).toEqual(expect.arrayContaining(acknowledged));
  for (const notice of board) {
    expect((await fetchFile(student, notice)).bytes).toHaveLength(notice.attachment.sizeBytes);
  }
});

test('an upload that was acknowledged just before a kill can still be posted', async () => {
  const [{ staff, student }, doomed] = await Promise.all([emptyBoard(), startProcess()]);
  const { fileKey, sizeBytes } = await staff.through(doomed).upload();

  await doomed.kill();

  const notice = await staff.postNotice({ fileKey });
  expect((await fetchFile(student, notice)).bytes).toHaveLength(sizeBytes);
});

test('a kill in the middle of an upload leaves only a part file, for the sweep', async () => {
  const [{ staff }, doomed] = await Promise.all([emptyBoard(), startProcess()]);
  const newFiles = watchDisk();
  beginUpload(staff, { through: doomed });
  await eventually(() => expect(newFiles()).toHaveLength(1));

  await doomed.kill();

  expect(newFiles()).toEqual([expect.stringMatching(/\.part$/)]);
});

test('a server killed in a rush of views keeps each that it acknowledged, and the count', async () => {
  const [{ notice, addStudents }, doomed] = await Promise.all([boardWithNotice(), startProcess()]);
  const students = await addStudents(20);
  const acknowledged = [];
  async function view(student) {
    await student.through(doomed).view(notice);
    acknowledged.push(student.id);
    if (acknowledged.length === 1) await doomed.kill();
  }

  await Promise.allSettled(students.map(view));

  // One statement, since PostgreSQL may still be finishing the dead server's last one.
  const { count, viewers } = await db.one(
    `SELECT view_count AS count,
            ARRAY(SELECT user_id FROM engagements WHERE notice_id = $1) AS viewers
     FROM notices
     WHERE id = $1`,
    [notice.id],
  );
  expect(acknowledged).not.toEqual([]);
  expect(viewers).toEqual(expect.arrayContaining(acknowledged));
  expect(viewers).toHaveLength(count);
});
