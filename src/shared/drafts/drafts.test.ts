import { MB } from '@pinweek/contract';
import { paddedTo, sample } from '../../../dev/testing/files';
import { ownerOf } from '../../../dev/testing/people';
import { quitApp, signInPhoneAs, temporaryFile } from '../../../dev/testing/phone';
import { device } from '../device';
import { enqueue } from '../offline/queue';
import { endSession, restoreSession } from '../session';
import { eraseAccountData } from '../session/accountData';
import { attachScan, findDraft, keptDraft, newDraft, saveDraft, setErrand, textOf } from '.';

const timetable = sample('timetable.pdf');
const scan = (name, file = timetable) => attachScan({ uri: temporaryFile(file), name });
const draftFiles = () => device().files.list(`drafts/${staff.user.id}`);
let staff;

beforeEach(async () => {
  staff = await ownerOf('Physics');
  await signInPhoneAs(staff);
});

test('a scan is on disk by the time it has been handed over', async () => {
  await scan('Scan.pdf');

  await quitApp();
  await restoreSession();

  expect(await device().files.size(keptDraft().file.path)).toBe(timetable.bytes.length);
});

test('a scan goes to the edit that opened the scanner', async () => {
  const edit = newDraft({ mode: 'edit', notice: await staff.post() });
  await saveDraft(edit);
  await setErrand({ noticeId: edit.noticeId, to: 'scanner' });

  await scan('Scan.pdf');

  expect(findDraft(edit.noticeId).file).toMatchObject({ name: 'Scan.pdf' });
  expect(keptDraft()).toBeUndefined();
});

test('a scan over the limit is refused, and the draft keeps its file', async () => {
  await scan('First.pdf');

  await expect(scan('Second.pdf', paddedTo(26 * MB, timetable))).rejects.toThrow('25 MB');

  expect(keptDraft().file).toMatchObject({ name: 'First.pdf' });
});

test('a draft that the queue already has is not offered again', async () => {
  const draft = { ...newDraft({ mode: 'new', space: 'ug' }), title: 'Lab moved' };
  await saveDraft(draft);

  await enqueue({
    type: 'createNotice',
    payload: { ...textOf(draft), noticeId: draft.noticeId, file: null },
  });

  expect(keptDraft()).toBeUndefined();
});

test('a file that no draft names goes at launch', async () => {
  await device().files.write(`drafts/${staff.user.id}/stray.pdf`, timetable.bytes);

  await quitApp();
  await restoreSession();

  expect(await draftFiles()).toEqual([]);
});

test('a deleted account leaves no draft file', async () => {
  await scan('Scan.pdf');

  await endSession();
  await eraseAccountData(staff.user.id);

  expect(await draftFiles()).toEqual([]);
});
