import { MB } from '@pinweek/contract';
import { act, waitFor } from '@testing-library/react-native';
import {
  goOffline,
  goOnline,
  leaveApp,
  returnToApp,
  sample,
  see,
  seeNo,
  tap,
} from '../../../../dev/testing/app';
import { downloadAttachment, shareAttachment } from '../../../shared/attachments/handOver';
import { device } from '../../../shared/device';
import { endSession } from '../../../shared/session';
import { useHandOverStore } from '../../../store/handOvers';
import { useToastStore } from '../../../store/toast';
import {
  findProgress,
  holdDownloads,
  studentOpens,
  studentReads,
  studentSeesCard,
  tooLargeToKeep,
} from './testing';

const file = { ...sample('timetable.pdf'), name: 'Lab #2 [final] 75%.pdf' };

const handOversEnded = () =>
  waitFor(() => expect(useHandOverStore.getState().handOvers).toEqual({}));

/** What the system is given, read at the moment that it is given. */
function watchGiven(how = 'saveFile') {
  const given = [];
  device().sharing[how].mockImplementation(async ({ path, name }) => {
    given.push({ name, bytes: Buffer.from(await device().files.read(path)) });
    return 'unknown';
  });
  return given;
}

test('Download gives the saved copy under its real name, with no connection', async () => {
  const given = watchGiven();
  await studentReads(file);
  await goOffline();

  await tap('Download');

  await waitFor(() => expect(given).toHaveLength(1));
  expect(given).toEqual([file]);
});

test('a download made offline is counted once the phone is back', async () => {
  await studentReads(file);
  await goOffline();
  await tap('Download');

  await goOnline();

  await see('1 download');
});

test('a notice that was never opened has its file fetched to be shared', async () => {
  const given = watchGiven('shareFile');
  const { notice } = await studentSeesCard(file);

  await shareAttachment(notice);

  expect(given).toEqual([file]);
});

test('a file fetched only to be handed over is not kept', async () => {
  const { notice } = await studentSeesCard(file);

  await downloadAttachment(notice);

  const [{ path }] = device().sharing.saveFile.mock.lastCall;
  expect(await device().files.size(path)).toBeNull();
});

test('a double tap saves once', async () => {
  const { notice } = await studentSeesCard(file);

  await Promise.all([downloadAttachment(notice), downloadAttachment(notice)]);

  expect(device().sharing.saveFile).toHaveBeenCalledTimes(1);
});

test("Download waits for the cache's transfer rather than starting another", async () => {
  const downloads = holdDownloads();
  await studentOpens(file);
  await tap('Download');
  await findProgress(`Downloading ${file.name}`);

  downloads.release();

  await waitFor(() => expect(device().sharing.saveFile).toHaveBeenCalled());
  expect(device().transfers.download).toHaveBeenCalledTimes(1);
});

test('a long download shows how far it has come', async () => {
  const downloads = holdDownloads();
  await studentOpens(tooLargeToKeep());
  await tap('Download');

  await downloads.reportProgress(13 * MB);

  await see('13 MB of 26 MB');
  await tap('Cancel');
});

test('Cancel ends a download with nothing saved and nothing said', async () => {
  holdDownloads();
  const { notice } = await studentSeesCard(file);
  const downloading = downloadAttachment(notice);

  await tap('Cancel');

  await downloading;
  expect(device().sharing.saveFile).not.toHaveBeenCalled();
  expect(useToastStore.getState().toast).toBeNull();
});

test('Cancel does not stop an open notice from being saved for offline', async () => {
  const downloads = holdDownloads();
  await studentOpens(file);
  await tap('Download');

  await tap('Cancel');
  await handOversEnded();
  downloads.release();

  await see(/Available offline/);
  expect(device().sharing.saveFile).not.toHaveBeenCalled();
});

test('signing out stops a download', async () => {
  holdDownloads();
  const { notice } = await studentSeesCard(file);
  const downloading = downloadAttachment(notice);

  await endSession();

  await downloading;
  expect(device().sharing.saveFile).not.toHaveBeenCalled();
  expect(useToastStore.getState().toast).toBeNull();
});

test('a download that ends in the background is handed over on return', async () => {
  const downloads = holdDownloads();
  await studentOpens(file);
  await tap('Download');
  await leaveApp();
  downloads.release();
  await see(/Available offline/);
  expect(device().sharing.saveFile).not.toHaveBeenCalled();

  await returnToApp();

  await waitFor(() => expect(device().sharing.saveFile).toHaveBeenCalled());
});

test('offline with no copy, Download says why it cannot', async () => {
  const { notice } = await studentSeesCard(file);
  await goOffline();

  await downloadAttachment(notice);

  await see("You're offline. Check your connection and try again.");
});

test('a save that the system refuses is shown', async () => {
  await studentReads(file);
  device().sharing.saveFile.mockRejectedValue(new Error('No space left on device'));

  await tap('Download');

  await see(/This file couldn't be saved/);
});

test.each([
  ['is confirmed when the system says so', 'saved', see],
  ['is not claimed when the system does not say', 'unknown', seeNo],
])('a save %s', async (_, outcome, check) => {
  const { notice } = await studentReads(file);
  device().sharing.saveFile.mockResolvedValue(outcome);

  await act(() => downloadAttachment(notice));

  await check(`Saved “${file.name}”`);
});
