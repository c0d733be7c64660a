import { mkdtempSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStorage } from '../../../../dev/testing/device/files';
import { createTransfers } from '../../../../dev/testing/device/transfers';
import { quitApp, temporaryFile } from '../../../../dev/testing/phone';
import { device } from '../../device';
import { findAction, savedActions } from './storage';
import {
  bytesOf,
  draftFile,
  drain,
  holdCalls,
  killAndLaunch,
  launch,
  letQueueReact,
  outboxOf,
  pdfNamed,
  queued,
  setNetwork,
  staffOnPhone,
  states,
  sweepUpload,
  toast,
} from './testing';

const DISK_FULL = new Error('No space left on device');

/** The names of the attachments on the board whose bytes are as they were on the phone. */
async function intactFiles(staff) {
  const names = [];
  for (const notice of await staff.board()) {
    const { name } = notice.attachment;
    if (pdfNamed(name).equals(await bytesOf(notice, staff))) names.push(name);
  }
  return names;
}

function moveAppFolder() {
  const documents = fileURLToPath(device().files.uriOf(''));
  const newRoot = mkdtempSync(join(dirname(documents), 'updated-'));
  renameSync(documents, join(newRoot, 'documents'));
  const { files } = createStorage(newRoot);
  Object.assign(device(), { files, transfers: createTransfers(files) });
}

test('an upload that the app was killed in restarts, and posts once', async () => {
  const staff = await staffOnPhone();
  const calls = holdCalls();
  await queued.post({ file: await draftFile('Plan.pdf') });
  await calls.nextCall();

  await killAndLaunch(calls);
  calls.release();
  await drain();

  expect(await intactFiles(staff)).toEqual(['Plan.pdf']);
});

test('an interrupted upload leaves its action uploading', async () => {
  await staffOnPhone();
  const calls = holdCalls();
  const id = await queued.post({ file: await draftFile() });

  await calls.dropRequest();

  expect(findAction(id)).toMatchObject({ state: 'uploading', attempts: 1 });
});

test('a finished upload is not repeated after a restart', async () => {
  const staff = await staffOnPhone();
  const calls = holdCalls();
  await queued.post({ file: await draftFile('Plan.pdf') });
  await calls.deliver();

  await killAndLaunch(calls);
  await calls.deliver();

  expect(await intactFiles(staff)).toEqual(['Plan.pdf']);
});

test('an upload that the server has swept is made again', async () => {
  const staff = await staffOnPhone();
  const calls = holdCalls();
  const id = await queued.post({ file: await draftFile('Plan.pdf') });
  await calls.deliver();

  await sweepUpload(staff, findAction(id).fileKey);
  calls.release();
  await drain();

  expect(await intactFiles(staff)).toEqual(['Plan.pdf']);
});

test('two files posted offline from the same place both arrive intact', async () => {
  const staff = await staffOnPhone();
  setNetwork(false);
  await queued.post({ file: await draftFile('First.pdf') });
  await queued.post({ file: await draftFile('Second.pdf') });

  setNetwork(true);
  await drain();

  expect(await intactFiles(staff)).toEqual(['Second.pdf', 'First.pdf']);
});

test('a queued file posts after its draft and the cache folder have gone', async () => {
  const staff = await staffOnPhone();
  setNetwork(false);
  const picked = temporaryFile({ name: 'Plan.pdf', bytes: pdfNamed('Plan.pdf') });
  const file = await draftFile('Plan.pdf');
  await device().files.copyIn(picked, file.path);
  await queued.post({ file });

  await device().files.remove(file.path);
  rmSync(dirname(fileURLToPath(picked)), { recursive: true });
  await killAndLaunch();
  await drain();

  expect(await intactFiles(staff)).toEqual(['Plan.pdf']);
});

test("a queued file posts after an update has moved the app's folder", async () => {
  const staff = await staffOnPhone();
  setNetwork(false);
  await queued.post({ file: await draftFile('Plan.pdf') });

  await quitApp();
  moveAppFolder();
  await launch();
  await drain();

  expect(await intactFiles(staff)).toEqual(['Plan.pdf']);
});

test('a post whose file has vanished fails, and says what to do', async () => {
  const staff = await staffOnPhone();
  setNetwork(false);
  const id = await queued.post({ file: await draftFile() });

  await device().files.remove(`outbox/${staff.user.id}`);
  setNetwork(true);
  await drain();

  expect(findAction(id)).toMatchObject({
    state: 'failed',
    lastError: 'The attachment is no longer on this phone. Attach it again.',
  });
});

test("the queue's copy of a file goes once it is posted", async () => {
  const staff = await staffOnPhone();

  await queued.post({ file: await draftFile() });
  await drain();

  expect(await outboxOf(staff)).toEqual([]);
});

test('a copy that a kill left without its action goes at the next launch', async () => {
  const staff = await staffOnPhone();
  await device().files.write(`outbox/${staff.user.id}/orphan.pdf`, pdfNamed('Plan.pdf'));

  await killAndLaunch();

  expect(await outboxOf(staff)).toEqual([]);
});

test.each([
  ['its file', () => jest.spyOn(device().files, 'copy').mockRejectedValueOnce(DISK_FULL)],
  ['the action', () => AsyncStorage.setItem.mockRejectedValueOnce(DISK_FULL)],
])('with no room for %s, a post is refused and its draft keeps the file', async (_, fillDisk) => {
  const staff = await staffOnPhone();
  const file = await draftFile();
  fillDisk();

  await expect(queued.post({ file })).rejects.toThrow("Your phone's storage may be full");

  expect(await device().files.size(file.path)).toBe(file.sizeBytes);
  expect([...savedActions(), ...(await outboxOf(staff))]).toEqual([]);
});

test('a queue that cannot save its progress says so, rests, and then goes on', async () => {
  await staffOnPhone();
  setNetwork(false);
  await queued.post();

  AsyncStorage.setItem.mockRejectedValueOnce(DISK_FULL);
  setNetwork(true);
  await letQueueReact();
  expect([toast(), states()]).toEqual([expect.stringContaining('storage may be full'), ['queued']]);

  jest.advanceTimersByTime(120_000);
  await drain();
  expect(states()).toEqual(['done']);
});
