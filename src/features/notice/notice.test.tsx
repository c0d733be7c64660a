import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  physics,
  returnToApp,
  sample,
  setPhoneDate,
  studentOf,
  tap,
} from '../../../dev/testing/app';
import {
  expectListed,
  goBack,
  holdReplies,
  openLiveAppAs,
  openNotice,
} from '../../../dev/testing/reading';
import { device } from '../../shared/device';

async function studentOpens(fields = {}) {
  const { staff, ug } = await physics();
  const notice = await staff.post(fields);
  await openLiveAppAs(ug);
  await openNotice(notice);
  return { staff, ug, notice };
}

afterEach(() => jest.restoreAllMocks());

test('a notice opens from the board without waiting for the server', async () => {
  holdReplies('fetchNotice');

  await studentOpens({ body: 'Now in Room 214.' });

  expect(screen.getByText('Now in Room 214.')).toHaveProp('selectable', true);
  expect(screen.getByText('Dr Anita Rao · Just now')).toBeOnTheScreen();
  expect(screen.getByText(/^Expires \w{3} \d+ \w{3}$/)).toBeOnTheScreen();
});

test('opening a notice twice counts one view', async () => {
  const { staff, notice } = await studentOpens();
  await screen.findByText('1 view');

  await goBack();
  await openNotice(notice);

  expect(await staff.notice(notice)).toMatchObject({ viewCount: 1 });
});

test('a student sees how many downloaded the file', async () => {
  const { ug, notice } = await studentOpens({ file: sample('timetable.pdf') });

  await ug.download(notice);

  expect(await screen.findByText('1 download')).toBeOnTheScreen();
});

test("staff see how many of the notice's students have seen it", async () => {
  const { staff, ug } = await physics();
  await studentOf(staff, 'ug');
  const notice = await staff.post({ spaces: ['ug', 'pg'] });
  await ug.view(notice);
  await openLiveAppAs(staff);

  await openNotice(notice);

  expect(await screen.findByText('Seen by 1 of 3 students')).toBeOnTheScreen();
});

test('an edit shows on the open notice, marked Edited', async () => {
  const { staff, notice } = await studentOpens();

  await staff.edit(notice, { body: 'Room 12 after all.' });

  expect(await screen.findByText('Room 12 after all.')).toBeOnTheScreen();
  expect(screen.getByText(/· Edited$/)).toBeOnTheScreen();
});

test('a link in the text opens when tapped', async () => {
  await studentOpens({ body: 'Sign up at https://example.edu/lab.' });

  fireEvent.press(screen.getByRole('link'));

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.edu/lab');
});

test('a notice deleted while open says so, and leads back to the board', async () => {
  const { staff, notice } = await studentOpens();

  await staff.deleteNotice(notice);
  await screen.findByText('This notice is no longer here');
  await tap('Back to the board');

  await expectListed([]);
});

test('a notice that expires while open says so', async () => {
  const { notice } = await studentOpens();

  setPhoneDate(Date.parse(notice.expiresAt));
  await returnToApp();

  expect(await screen.findByText('This notice has expired')).toBeOnTheScreen();
});

test('an opened notice says that it is available offline', async () => {
  await studentOpens();

  expect(await screen.findByText('Available offline')).toBeOnTheScreen();
});

test('with the storage full, a notice is still read and counted, and is not called available offline', async () => {
  const { staff, ug } = await physics();
  const notice = await staff.post();
  await openLiveAppAs(ug);
  const full = new Error('database or disk is full');
  jest.spyOn(device().database, 'run').mockRejectedValue(full);
  AsyncStorage.setItem.mockRejectedValueOnce(full);
  device().reportError.mockImplementation();

  await openNotice(notice);

  expect(await screen.findByText('1 view')).toBeOnTheScreen();
  await waitFor(() => expect(device().reportError).toHaveBeenCalledWith(full));
  expect(screen.queryByText('Available offline')).toBeNull();
});
