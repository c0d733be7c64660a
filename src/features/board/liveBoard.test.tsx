import { act, screen, waitFor } from '@testing-library/react-native';
import { openAppAs, physics, returnToApp } from '../../../dev/testing/app';
import {
  expectListed,
  holdReplies,
  listedTitles,
  openLiveAppAs,
} from '../../../dev/testing/reading';
import { queryClient } from '../../shared/api/queryClient';
import { socketOpened } from '../../shared/api/socket';
import * as avatar from '../../shared/components/Avatar';
import { device } from '../../shared/device';
import * as noticeService from '../../shared/services/notices';

afterEach(() => jest.restoreAllMocks());

async function openBoardWithNotice() {
  const { staff, ug } = await physics();
  const notice = await staff.post();
  await openLiveAppAs(ug);
  await expectListed(['Lab moved']);
  return { staff, ug, notice };
}

test('a new notice appears on an open board with no refetch', async () => {
  const { staff } = await openBoardWithNotice();
  const fetchBoard = jest.spyOn(noticeService, 'fetchNotices');

  await staff.post({ title: 'Exams' });

  await expectListed(['Exams', 'Lab moved']);
  expect(fetchBoard).not.toHaveBeenCalled();
});

test('an edit changes a read card, and leaves it read', async () => {
  const { staff, ug } = await physics();
  const notice = await staff.post();
  await ug.view(notice);
  await openLiveAppAs(ug);

  await staff.edit(notice, { title: 'Lab moved again' });

  await expectListed(['Lab moved again']);
  expect(screen.queryByLabelText('Unread')).toBeNull();
});

test('a deleted notice leaves the board', async () => {
  const { staff, notice } = await openBoardWithNotice();

  await staff.deleteNotice(notice);

  await expectListed([]);
});

test('a notice moved into the space takes its place by age', async () => {
  const { staff, ug } = await physics();
  await staff.post({ title: 'Oldest' });
  const moved = await staff.post({ title: 'Moved', spaces: ['pg'] });
  await staff.post({ title: 'Newest' });
  await openLiveAppAs(ug);

  await staff.edit(moved, { spaces: ['ug'] });

  await expectListed(['Newest', 'Moved', 'Oldest']);
});

test.each(['ug', 'staff'])('a notice moved to PG leaves the UG board of %s', async (reader) => {
  const people = await physics();
  const notice = await people.staff.post();
  await openLiveAppAs(people[reader]);
  await expectListed(['Lab moved']);

  await people.staff.edit(notice, { spaces: ['pg'] });

  await expectListed([]);
});

test('events that arrive while a fetch is in flight outlive its older reply', async () => {
  const { staff, notice } = await openBoardWithNotice();
  const replies = holdReplies('fetchNotices');
  const refetched = queryClient.invalidateQueries();
  await replies.untilAnswered();
  await staff.post({ title: 'Exams' });
  await staff.deleteNotice(notice);
  await expectListed(['Exams']);

  replies.release();
  await refetched;
  await staff.post({ title: 'Later' });

  await expectListed(['Later', 'Exams']);
});

test('a notice posted between the first fetch and the opening of the socket is not missed', async () => {
  const { staff, ug } = await physics();
  jest.spyOn(device(), 'openSocket').mockReturnValue({ close() {} });
  const replies = holdReplies('fetchNotices');
  await openAppAs(ug);
  await replies.untilAnswered();
  await staff.post();

  socketOpened.emit();
  replies.release();

  await expectListed(['Lab moved']);
});

test('a count change draws one card again', async () => {
  const { staff, ug } = await physics();
  const [notice] = await Promise.all([staff.post(), staff.post(), staff.post()]);
  const drawAvatar = jest.spyOn(avatar, 'Avatar');
  await openLiveAppAs(staff);
  await waitFor(() => expect(screen.getAllByTestId('notice-card')).toHaveLength(3));
  drawAvatar.mockClear();

  await ug.view(notice);

  await screen.findByLabelText('1 view');
  expect(drawAvatar).toHaveBeenCalledTimes(1);
});

test('a notice drops off the screen as it expires', async () => {
  const { notice } = await openBoardWithNotice();
  jest.useFakeTimers({ now: Date.parse(notice.expiresAt) - 12_000 });
  await returnToApp();
  expect(listedTitles()).toEqual(['Lab moved']);

  await act(() => jest.advanceTimersByTimeAsync(12_000));

  expect(listedTitles()).toEqual([]);
});
