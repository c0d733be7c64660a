import { device } from '../../device';
import { fileOf } from './actions';
import { discardAction, takeBack } from './commands';
import { findAction, savedActions } from './storage';
import {
  draftFile,
  drain,
  holdCalls,
  outboxOf,
  pdfNamed,
  queued,
  setNetwork,
  staffOnPhone,
  states,
  sweepUpload,
} from './testing';

async function uploadUnderWay() {
  const staff = await staffOnPhone();
  const calls = holdCalls();
  const id = await queued.post({ file: await draftFile('Old.pdf') });
  const { request } = await calls.nextCall();
  return { staff, calls, id, upload: request };
}

test('a post that is edited before it leaves the phone is posted as edited', async () => {
  const staff = await staffOnPhone();
  setNetwork(false);
  const id = await queued.post({ title: 'Lab mvoed' });

  await queued.edit({ id }, { title: 'Lab moved' });
  setNetwork(true);
  await drain();

  expect(await staff.board()).toMatchObject([{ title: 'Lab moved', editedAt: null }]);
});

test("editing a post's text leaves its upload running", async () => {
  const { staff, calls, id } = await uploadUnderWay();

  await queued.edit({ id }, { title: 'Lab cancelled' });
  await calls.deliver();
  await calls.deliver();

  expect(await staff.board()).toMatchObject([
    { title: 'Lab cancelled', attachment: { name: 'Old.pdf' } },
  ]);
});

test('a file that is replaced during its upload gives way to the new one', async () => {
  const { staff, calls, id } = await uploadUnderWay();

  await queued.edit({ id }, { file: await draftFile('New.pdf') });
  calls.release();
  await drain();

  expect(await staff.board()).toMatchObject([{ attachment: { name: 'New.pdf' } }]);
});

test('a post whose file was refused goes once an edit removes the file', async () => {
  const staff = await staffOnPhone();
  const file = await draftFile();
  await device().files.write(file.path, Buffer.from('<html></html>'));
  const id = await queued.post({ file });
  await drain();
  expect(findAction(id).lastError).toMatch("This type of file can't be attached");

  await queued.edit({ id }, { file: null });
  await drain();

  expect(await staff.board()).toMatchObject([{ id, attachment: null }]);
});

test('the later of two edits wins when the post turns out never to have arrived', async () => {
  const { staff, calls, id } = await uploadUnderWay();
  await calls.deliver();
  await calls.answer503();
  await queued.edit({ id }, { title: 'Earlier', body: 'Room 214' });
  await sweepUpload(staff, findAction(id).fileKey);
  await calls.deliver();

  await queued.edit({ id }, { title: 'Later' });
  calls.release();
  await drain();

  expect(await staff.board()).toMatchObject([{ title: 'Later', body: 'Room 214' }]);
});

test('discarding a post stops its upload, and leaves nothing behind', async () => {
  const { staff, id, upload } = await uploadUnderWay();
  await queued.switchComments({ id }, false);

  await discardAction(id);

  expect(upload.signal.aborted).toBe(true);
  expect(savedActions()).toEqual([]);
  expect(await outboxOf(staff)).toEqual([]);
});

test('discarding a post whose reply was lost takes it off the board', async () => {
  const staff = await staffOnPhone();
  const calls = holdCalls();
  const id = await queued.post();
  await calls.loseReply();

  await discardAction(id);
  await calls.deliver();

  expect(await staff.board()).toEqual([]);
});

test('discarding a post while its call is out takes it off the board', async () => {
  const staff = await staffOnPhone();
  const calls = holdCalls();
  const id = await queued.post();
  await calls.nextCall();

  await discardAction(id);
  calls.release();
  await drain();

  expect(await staff.board()).toEqual([]);
});

test('discarding an action that has just gone says that it is too late', async () => {
  await staffOnPhone();
  const id = await queued.post();
  await drain();

  await expect(discardAction(id)).rejects.toThrow('Too late to discard');
});

test('a post that is taken back hands over its file before it leaves the queue', async () => {
  const { id } = await uploadUnderWay();
  const { files } = device();

  await takeBack(id, (action) => files.copy(fileOf(action).path, 'kept.pdf'));

  expect(pdfNamed('Old.pdf').equals(await files.read('kept.pdf'))).toBe(true);
  expect(savedActions()).toEqual([]);
});

test('a post that was taken back can be posted again under its id', async () => {
  const { staff, calls, id } = await uploadUnderWay();
  await takeBack(id, async () => {});

  await queued.post({ noticeId: id, title: 'Second thoughts' });
  await calls.deliver();

  expect(await staff.board()).toMatchObject([{ id, title: 'Second thoughts' }]);
});

test('a post stays queued if its draft cannot be saved again', async () => {
  const { id } = await uploadUnderWay();

  await expect(takeBack(id, () => Promise.reject(new Error('Full')))).rejects.toThrow('Full');

  expect(states()).toEqual(['uploading']);
});

test('a post that the server may have cannot be taken back', async () => {
  const { calls, id } = await uploadUnderWay();
  await calls.deliver();

  expect(await takeBack(id, async () => {})).toBe(false);
  expect(states()).toEqual(['sending']);
});
