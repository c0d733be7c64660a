import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAppAs, physics, sample, tap } from '../../../dev/testing/app';
import { madeUpBoard, madeUpNotice } from '../../../dev/testing/notices';
import {
  expectListed,
  listedTitles,
  noticeList,
  openLiveAppAs,
  pullToRefresh,
  readNotice,
} from '../../../dev/testing/reading';
import { ApiError } from '../../shared/api/errors';
import * as noticeService from '../../shared/services/notices';
import { tones } from '../../shared/theme';

const busy = new ApiError('The server is busy.', 503, 'unavailable');
const cannedBoard = () => jest.spyOn(noticeService, 'fetchNotices');
const pageOf = (...notices) => ({ notices, nextCursor: null });

afterEach(() => jest.restoreAllMocks());

test("a student sees their own space's notices, newest first", async () => {
  const { staff, ug } = await physics();
  await staff.post({ title: 'First' });
  await staff.post({ title: 'For PG', spaces: ['pg'] });
  await staff.post({ title: 'Second', spaces: ['ug', 'pg'] });

  await openAppAs(ug);

  await expectListed(['Second', 'First']);
});

test('staff switch between the spaces', async () => {
  const { staff } = await physics();
  await staff.post({ title: 'For UG' });
  await staff.post({ title: 'For PG', spaces: ['pg'] });
  await openAppAs(staff);
  await expectListed(['For UG']);

  await tap('PG', 'radio');

  await expectListed(['For PG']);
});

test("a student's card shows the notice and its talk, but not views or downloads", async () => {
  const { staff, ug } = await physics();
  const notice = await staff.post({ file: sample('timetable.pdf') });
  await ug.react(notice, '👍');
  await ug.comment(notice, 'Which room?');

  await openAppAs(ug);

  expect(await screen.findByTestId('notice-card')).toHaveTextContent(
    /Dr Anita Rao.*Just now.*Lab moved.*timetable\.pdf.*6 days left/,
  );
  expect(screen.getByLabelText('1 reaction')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 comment')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/\d (view|download)/)).toBeNull();
});

test('a staff card also shows views and downloads', async () => {
  const { staff, ug } = await physics();
  const notice = await staff.post({ file: sample('timetable.pdf') });
  await ug.view(notice);
  await ug.download(notice);

  await openAppAs(staff);

  expect(await screen.findByLabelText('1 view')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 download')).toBeOnTheScreen();
});

test('the time left turns amber on the last day', async () => {
  const { ug } = await physics();
  cannedBoard().mockResolvedValue(pageOf(madeUpNotice({ minutesOld: 7 * 24 * 60 - 270 })));

  await openAppAs(ug);

  expect(await screen.findByText(/\d h left/)).toHaveStyle({ color: tones.amber.color });
});

test('the unread dot goes once the notice is opened', async () => {
  const { staff, ug } = await physics();
  const notice = await staff.post();
  await openAppAs(ug);
  await screen.findByLabelText('Unread');

  await readNotice(notice);

  await waitFor(() => expect(screen.queryByLabelText('Unread')).toBeNull());
});

test('an empty board invites staff to post', async () => {
  const { staff } = await physics();

  await openAppAs(staff);

  expect(await screen.findByRole('button', { name: 'Post your first notice' })).toBeOnTheScreen();
});

test('an empty board offers a student nothing that only staff can do', async () => {
  const { ug } = await physics();

  await openAppAs(ug);

  expect(await screen.findByText('No notices in the last 7 days')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Post|New notice|QR|Pending/ })).toBeNull();
});

test('a board that failed to load says why, and Retry loads it', async () => {
  const { staff, ug } = await physics();
  await staff.post();
  const board = cannedBoard().mockRejectedValue(busy);
  await openLiveAppAs(ug);
  await screen.findByText('The server is busy.');

  board.mockRestore();
  await tap('Retry');

  await expectListed(['Lab moved']);
});

test('pulling down fetches the board again', async () => {
  const { ug } = await physics();
  await openLiveAppAs(ug);
  cannedBoard().mockResolvedValue(pageOf(madeUpNotice()));

  await pullToRefresh();

  await expectListed(['Lab moved']);
});

describe('a board of more than one page', () => {
  async function openLongBoard() {
    const { ug } = await physics();
    const { pageAt } = madeUpBoard(70);
    const board = cannedBoard().mockImplementation(async ({ cursor }) => pageAt(cursor));
    await openLiveAppAs(ug);
    await waitFor(() => expect(listedTitles()).toHaveLength(50));
    return board;
  }

  test('loads the next page near its end', async () => {
    await openLongBoard();

    fireEvent(noticeList(), 'endReached');

    await waitFor(() => expect(listedTitles()).toHaveLength(70));
  });

  test('offers Retry when the next page fails', async () => {
    const board = await openLongBoard();
    board.mockRejectedValueOnce(busy);
    fireEvent(noticeList(), 'endReached');

    await tap('Retry');

    await waitFor(() => expect(listedTitles()).toHaveLength(70));
  });
});
