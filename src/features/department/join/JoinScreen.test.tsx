import { joinLink } from '@pinweek/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import {
  goOffline,
  goOnline,
  newcomer,
  openAppAs,
  ownerOf,
  returnToApp,
  see,
  seeNo,
  setCameraAccess,
  tap,
  type,
} from '../../../../dev/testing/app';
import { scan, seeBoardOf } from '../testing/steps';

let staff, student, pgCode;
beforeEach(async () => {
  [staff, student] = await Promise.all([ownerOf('Physics'), newcomer('student')]);
  pgCode = await staff.joinCode('pg');
});

describe('scanning', () => {
  test('a code shows its department and space before anything is joined', async () => {
    await openAppAs(student);

    await scan(joinLink(pgCode));

    await see('Join Physics?');
    await see("You'll see its notices for Postgraduates.");
    expect(await student.me()).toMatchObject({ departmentId: null });
  });

  test("confirming opens that space's board", async () => {
    await openAppAs(student);

    await scan(joinLink(pgCode));
    await tap('Join');

    await seeBoardOf('Physics');
    await see('PG');
  });

  test('two codes in view ask one question', async () => {
    const codes = [pgCode, await staff.joinCode('ug')];
    await openAppAs(student);
    const { onBarcodeScanned } = (await screen.findByTestId('camera')).props;

    act(() => codes.forEach((code) => onBarcodeScanned({ data: joinLink(code) })));
    await tap('Cancel');

    await see('Scan again');
    await seeNo('Join Physics?');
  });

  test('Scan again takes a code that was declined', async () => {
    await openAppAs(student);
    await scan(joinLink(pgCode));
    await tap('Cancel');

    await tap('Scan again');
    await scan(joinLink(pgCode));

    await see('Join Physics?');
  });

  test('a QR code that is not ours says so, and the camera keeps looking', async () => {
    await openAppAs(student);

    await scan('https://example.edu/canteen-menu');
    await see("That QR code isn't from Pinweek");
    await scan(joinLink(pgCode));

    await see('Join Physics?');
  });

  test('a regenerated code says that it is no longer valid', async () => {
    await staff.regenerateCode('pg');
    await openAppAs(student);

    await scan(joinLink(pgCode));

    await see('This code is no longer valid — ask staff for a new one.');
  });

  test('a code scanned offline can be retried without the poster', async () => {
    await openAppAs(student);
    await goOffline();
    await scan(joinLink(pgCode));
    await see("Couldn't join");
    await goOnline();

    await tap('Retry');

    await see('Join Physics?');
  });
});

describe('entering a code', () => {
  async function enter(text) {
    await type('Or enter the code', text);
    await tap('Continue');
  }

  test('case, spaces and dashes do not matter', async () => {
    await openAppAs(student);

    await enter(` ${pgCode.slice(0, 5)} - ${pgCode.slice(5)}`.toLowerCase());

    await see('Join Physics?');
  });

  test('Paste takes the code out of a copied message', async () => {
    await setStringAsync(`Hi all,\nplease join: ${joinLink(pgCode)} Thanks!`);
    await openAppAs(student);

    await tap('Paste');

    expect(await screen.findByDisplayValue(pgCode)).toBeOnTheScreen();
  });

  test('text that is no code says what a code looks like', async () => {
    await openAppAs(student);

    await enter('physics');

    await see(/A code has 10 letters and digits/);
  });

  test('an unknown code is refused, and stays in the field', async () => {
    await openAppAs(student);

    await enter('2222233333');

    await see('No department has this code. Check it and try again.');
    expect(screen.getByLabelText('Or enter the code')).toHaveDisplayValue('2222233333');
  });

  test('it works when the camera is refused', async () => {
    setCameraAccess('refused');
    await openAppAs(student);
    await see(/Pinweek needs the camera to scan/);

    await enter(pgCode);
    await tap('Join');

    await seeBoardOf('Physics');
  });
});

describe('the camera', () => {
  test("refused for good, it leads to the system's settings", async () => {
    setCameraAccess('refusedForGood');
    await openAppAs(student);

    await tap('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test("allowed in the system's settings, it starts when the user comes back", async () => {
    setCameraAccess('refusedForGood');
    await openAppAs(student);
    await see('Camera access is off');

    setCameraAccess('allowed');
    await returnToApp();

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  test('when it fails to start, the screen says so', async () => {
    await openAppAs(student);

    fireEvent(await screen.findByTestId('camera'), 'mountError', { message: 'In use' });

    await see("The camera didn't start");
  });

  test('it is off while another screen covers Join', async () => {
    await openAppAs(student);
    await screen.findByTestId('camera');

    await tap('Settings');

    await see('Sign out');
    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});
