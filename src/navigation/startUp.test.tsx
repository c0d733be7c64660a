import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import {
  goOffline,
  openApp,
  openAppAs,
  physics,
  quitApp,
  restartApp,
  see,
  signInPhoneAs,
  tap,
} from '../../dev/testing/app';
import { openLiveAppAs, openNotice, readNotice } from '../../dev/testing/reading';
import { device } from '../shared/device';
import * as dates from '../shared/utils/dates';

function expectAnError() {
  jest.spyOn(console, 'error').mockImplementation();
  device().reportError.mockImplementation();
}

async function signedInEarlier() {
  const { ug } = await physics();
  await signInPhoneAs(ug);
  await quitApp();
  return ug;
}

test('a sign-in that the server has ended leads back to Sign in', async () => {
  const student = await signedInEarlier();
  await student.call('POST', '/auth/sign-out');

  await openApp();

  await see('Your sign-in has ended. Sign in again.');
  await see('Send code');
});

test('a token left in the keychain by an earlier install is dropped', async () => {
  await signedInEarlier();
  await AsyncStorage.clear();

  await openApp();

  await waitFor(async () => expect(await device().tokens.read()).toBeNull());
});

test('a keychain that cannot be read does not sign the user out', async () => {
  await signedInEarlier();
  expectAnError();
  jest.spyOn(device().tokens, 'read').mockRejectedValueOnce(new Error('The keychain is locked'));
  await openApp();

  await tap('Try again');

  await see('Physics');
});

test('an offline start knows the size of each space', async () => {
  const { staff } = await physics();
  const notice = await staff.post();
  await openLiveAppAs(staff);
  await readNotice(notice);
  await goOffline();

  await restartApp();
  await openNotice(notice);

  await see(/Seen by 0 of 1 student/);
});

test('a render error is reported, and shows the recovery screen', async () => {
  const { staff, ug } = await physics();
  await staff.post();
  const fault = new Error('A fault in a card');
  expectAnError();
  jest.spyOn(dates, 'formatTimeLeft').mockImplementation(() => {
    throw fault;
  });

  await openAppAs(ug);

  await see('Something went wrong');
  expect(device().reportError).toHaveBeenCalledWith(fault);
});
