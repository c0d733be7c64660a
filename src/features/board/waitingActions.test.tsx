import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { goOffline, goOnline, openAppAs, physics, sample, tap } from '../../../dev/testing/app';
import {
  expectListed,
  listedTitles,
  openLiveAppAs,
  openNotice,
  readNotice,
  searchFor,
} from '../../../dev/testing/reading';
import { ApiError } from '../../shared/api/errors';
import { device } from '../../shared/device';
import { readSavedNotice } from '../../shared/offline/cache';
import { enqueue } from '../../shared/offline/queue';
import * as noticeService from '../../shared/services/notices';

const queue = (type, payload) => act(() => enqueue({ type, payload }));
const target = ({ id, title }) => ({ noticeId: id, noticeTitle: title });
const post = (file = null) =>
  queue('createNotice', { noticeId: randomUUID(), title: 'Exams', body: '', spaces: ['ug'], file });

async function openStaffBoard() {
  const { staff } = await physics();
  const notice = await staff.post();
  await openLiveAppAs(staff);
  return notice;
}

afterEach(() => jest.restoreAllMocks());

test('a notice posted offline shows first as queued, and the header counts it', async () => {
  await openStaffBoard();
  await goOffline();

  await post();

  await expectListed(['Exams', 'Lab moved']);
  expect(screen.getByText('Queued')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pending sync, 1 waiting' })).toBeOnTheScreen();
});

test('a queued notice shows only in its own spaces', async () => {
  await openStaffBoard();
  await goOffline();
  await post();

  await tap('PG', 'radio');

  await expectListed([]);
});

test('a queued notice that is open becomes the posted one', async () => {
  await openStaffBoard();
  await goOffline();
  await post();
  await openNotice({ title: 'Exams' });

  await goOnline();

  expect(await screen.findByText('Seen by 0 of 1 student')).toBeOnTheScreen();
});

test('a sent notice stays on the board, once, even with no socket to announce it', async () => {
  const { staff } = await physics();
  jest.spyOn(device(), 'openSocket').mockReturnValue({ close() {} });
  await openAppAs(staff);
  await screen.findByText('No notices in the last 7 days');

  await post();

  await screen.findByLabelText('0 views');
  expect(listedTitles()).toEqual(['Exams']);
});

test('a notice shows how far its upload has come', async () => {
  await openStaffBoard();
  const { name, bytes } = sample('timetable.pdf');
  await device().files.write('picked.pdf', bytes);
  jest.spyOn(device().transfers, 'upload').mockImplementation(({ onProgress }) => {
    onProgress(Math.ceil(bytes.length / 2));
    return new Promise(() => {});
  });

  await post({ path: 'picked.pdf', name, kind: 'pdf', sizeBytes: bytes.length });

  expect(await screen.findByText('Uploading · 50%')).toBeOnTheScreen();
});

test("a refused notice stays on the board with the server's reason", async () => {
  await openStaffBoard();
  const refusal = new ApiError('Only staff can do that.', 403, 'forbidden');
  jest.spyOn(noticeService, 'createNotice').mockRejectedValue(refusal);

  await post();

  await screen.findByText('Not sent');
  expect(screen.getAllByTestId('notice-card')[0]).toHaveTextContent(/Only staff can do that/);
});

test('a waiting edit shows on the open notice, and stays out of the saved copy', async () => {
  const notice = await openStaffBoard();
  await openNotice(notice);
  await goOffline();

  await queue('editNotice', { ...target(notice), changes: { title: 'Lab closed' } });

  expect(await screen.findByRole('heading', { name: 'Lab closed' })).toBeOnTheScreen();
  expect(await readSavedNotice(notice.id)).toMatchObject({ title: 'Lab moved' });
});

test('a waiting delete takes the notice out of search results', async () => {
  const notice = await openStaffBoard();
  await readNotice(notice);
  await goOffline();
  await searchFor('lab');
  await expectListed(['Lab moved']);

  await queue('deleteNotice', target(notice));

  await expectListed([]);
});
