import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import {
  fakePush,
  goOffline,
  goOnline,
  openApp,
  openAppAs,
  physics,
  quitApp,
  signInPhoneAs,
} from '../../../../dev/testing/app';
import { catchUpOnPushes } from '../../push';
import { signOut } from '../account/useAccount';
import { usePushTaps } from './usePushes';

const trayComesToHold = (titles) =>
  waitFor(() => expect(fakePush().tray.map(({ title }) => title)).toEqual(titles));

async function listeningStudent() {
  const people = await physics();
  await openAppAs(people.ug);
  await waitFor(() => expect(fakePush().token).not.toBeNull());
  return people;
}

async function studentWithPush() {
  const people = await listeningStudent();
  const notice = await people.staff.post({ title: 'Lab moved' });
  await trayComesToHold(['Lab moved']);
  return { ...people, notice };
}

describe('a push', () => {
  test('names the notice, its author and the department', async () => {
    const { notice } = await studentWithPush();

    expect(fakePush().shown).toEqual([
      { noticeId: notice.id, title: 'Lab moved', body: 'Dr Anita Rao · Physics' },
    ]);
  });

  test('that was missed offline comes on reconnect', async () => {
    const { staff } = await listeningStudent();
    await goOffline();
    await staff.post({ title: 'Lab moved' });

    await goOnline();

    await trayComesToHold(['Lab moved']);
  });

  test('that was missed comes at the next launch, without repeating earlier ones', async () => {
    const { staff } = await studentWithPush();
    await quitApp();
    await staff.post({ title: 'Exam timetable' });

    await openApp();

    await trayComesToHold(['Lab moved', 'Exam timetable']);
  });

  test('is withdrawn when its notice is deleted', async () => {
    const { staff, notice } = await studentWithPush();

    await staff.deleteNotice(notice);

    await trayComesToHold([]);
  });

  test('is withdrawn when the student moves to another space', async () => {
    const { staff, ug } = await studentWithPush();

    await ug.call('POST', '/join', { code: await staff.joinCode('pg'), leaveCurrent: true });

    await trayComesToHold([]);
  });

  test('comes again once push is turned back on', async () => {
    const { staff, ug } = await studentWithPush();
    await ug.call('PATCH', '/me', { pushEnabled: false });
    await trayComesToHold([]);

    await ug.call('PATCH', '/me', { pushEnabled: true });
    await waitFor(() => expect(fakePush().token).not.toBeNull());
    await staff.post({ title: 'Exam timetable' });

    await trayComesToHold(['Exam timetable']);
  });
});

test.each([
  ['signing out offline', () => goOffline().then(signOut)],
  ['leaving the department', (student) => student.call('POST', '/leave')],
  ['turning push off', (student) => student.call('PATCH', '/me', { pushEnabled: false })],
])('%s unregisters the phone and empties its tray', async (_, step) => {
  const { ug } = await studentWithPush();

  await step(ug);

  await waitFor(() => expect(fakePush()).toMatchObject({ token: null, tray: [] }));
});

describe('with a board and a notice screen', () => {
  const Stack = createNativeStackNavigator();
  const navigation = createNavigationContainerRef();
  const Blank = () => null;
  const Taps = () => void usePushTaps();
  const openScreens = () => navigation.getRootState().routes;

  function TwoScreens() {
    const [isReady, setIsReady] = useState(false);
    return (
      <NavigationContainer ref={navigation} onReady={() => setIsReady(true)}>
        <Stack.Navigator>
          <Stack.Screen name="Tabs" component={Blank} />
          <Stack.Screen name="Notice" component={Blank} />
        </Stack.Navigator>
        {isReady && <Taps />}
      </NavigationContainer>
    );
  }

  test('a tap opens its notice', async () => {
    await renderAsync(<TwoScreens />);

    await act(async () => fakePush().tap('n1'));

    expect(openScreens()).toMatchObject([{ name: 'Tabs' }, { params: { noticeId: 'n1' } }]);
  });

  test('the tap that starts the app opens its notice above the board', async () => {
    fakePush().tap('n1');

    await renderAsync(<TwoScreens />);

    expect(openScreens()).toMatchObject([{ name: 'Tabs' }, { params: { noticeId: 'n1' } }]);
  });

  test('opening a notice from the board takes its push down', async () => {
    const { staff, ug } = await physics();
    await signInPhoneAs(ug);
    await catchUpOnPushes();
    const notice = await staff.post({ title: 'Lab moved' });
    await staff.post({ title: 'Exam timetable' });
    await catchUpOnPushes();
    await renderAsync(<TwoScreens />);

    await act(async () => navigation.navigate('Notice', { noticeId: notice.id }));

    await trayComesToHold(['Exam timetable']);
  });
});
