import { readJoinCode } from '@pinweek/contract';
import { waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { goOffline, goOnline, ownerOf, see, studentOf, tap } from '../../../../dev/testing/app';
import { device } from '../../../shared/device';
import { A4 } from '../../../shared/device/media';
import { openQrCodesAs } from '../testing/steps';
import { formatCode } from './formatCode';

let staff;
beforeEach(async () => {
  staff = await ownerOf('Physics');
});

test('a card shows its code and how many have joined', async () => {
  await studentOf(staff, 'pg');

  await openQrCodesAs(staff);

  await see(formatCode(await staff.joinCode('pg')));
  await see('1 member');
});

test('Regenerate replaces the code once it is confirmed', async () => {
  const oldCode = await staff.joinCode('ug');
  await openQrCodesAs(staff);

  await tap('Regenerate the UG code');
  await tap('Regenerate');

  await see('The UG space has a new code');
  const newCode = await staff.joinCode('ug');
  expect(newCode).not.toBe(oldCode);
  await see(formatCode(newCode));
});

test('cancelling Regenerate keeps the code', async () => {
  const code = await staff.joinCode('ug');
  await openQrCodesAs(staff);

  await tap('Regenerate the UG code');
  await tap('Cancel');

  await see(formatCode(code));
  expect(await staff.joinCode('ug')).toBe(code);
});

test('a full-screen code follows a regeneration made elsewhere', async () => {
  await openQrCodesAs(staff);
  await tap('Undergraduates');
  await see('Scan with Pinweek to join');

  const { code } = await staff.regenerateCode('ug');

  await see(formatCode(code));
});

test('Copy code puts the code on the clipboard', async () => {
  await openQrCodesAs(staff);

  await tap('Postgraduates');
  await tap('Copy code');

  await see('Code copied');
  expect(await getStringAsync()).toBe(await staff.joinCode('pg'));
});

test('the whole shared message can be pasted into Join', async () => {
  await openQrCodesAs(staff);

  await tap('Share the Alumni code');

  const [message] = device().sharing.shareText.mock.lastCall;
  expect(readJoinCode(message)).toBe(await staff.joinCode('alumni'));
});

test("Print poster prints the chosen space's code on A4", async () => {
  const poster = expect.stringContaining(formatCode(await staff.joinCode('pg')));
  await openQrCodesAs(staff);

  await tap('Print poster');
  await tap('Postgraduates', 'menuitem');

  await waitFor(() => expect(device().printer.print).toHaveBeenCalledWith(poster, A4));
});

test('codes that could not load offline appear on reconnecting', async () => {
  await goOffline();
  await openQrCodesAs(staff);
  await see("This didn't load");

  await goOnline();

  await see('Undergraduates');
});
