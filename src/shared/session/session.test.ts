import AsyncStorage from '@react-native-async-storage/async-storage';
import { MutationObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { sample } from '../../../dev/testing/files';
import { physics } from '../../../dev/testing/people';
import { loseServer, quitApp, regainServer, signInPhoneAs } from '../../../dev/testing/phone';
import { isOffline } from '../../store/connection';
import { currentSession } from '../../store/session';
import { queryClient } from '../api/queryClient';
import { device } from '../device';
import { signOut } from '../hooks/account/useAccount';
import { cachedFilePath, openCache, saveNotice } from '../offline/cache';
import { holdCalls } from '../offline/queue/testing/network';
import { updateMe } from '../services/account';
import { endSession, finishSignOut, restoreSession, updateSessionUser } from '.';

const writes = [AsyncStorage.setItem, AsyncStorage.removeItem];
const realWrites = writes.map((write) => write.getMockImplementation());
let people;

function fillDisk() {
  device().reportError.mockImplementation();
  writes.forEach((write) => write.mockRejectedValue(new Error('database or disk is full')));
}

async function relaunch() {
  await quitApp();
  await restoreSession();
}

async function signOutOffline() {
  loseServer();
  await signOut();
  await waitFor(() => expect(isOffline()).toBe(true));
}

beforeEach(async () => {
  people = await physics();
  await signInPhoneAs(people.ug);
});

afterEach(() => writes.forEach((write, index) => write.mockImplementation(realWrites[index])));

describe('a sign-out made offline', () => {
  test('holds across a restart', async () => {
    await signOutOffline();

    await relaunch();

    expect(currentSession()).toBeNull();
  });

  test('reaches the server at the next contact', async () => {
    await signOutOffline();
    await relaunch();

    regainServer();
    await finishSignOut();

    await expect(people.ug.me()).rejects.toThrow();
    expect(await device().tokens.read()).toBeNull();
  });
});

test('a kill half way through signing out leaves no notice on the phone', async () => {
  const notice = await people.staff.post({ file: sample('timetable.pdf') });
  await openCache(people.ug.user);
  await saveNotice(notice);
  await cachedFilePath(notice);

  await device().tokens.clear();
  await relaunch();

  expect(await device().database.all('SELECT id FROM notices', [])).toEqual([]);
  expect(await device().files.list('notices')).toEqual([]);
});

describe('a full phone', () => {
  test('starts signed in', async () => {
    fillDisk();

    await relaunch();

    expect(currentSession().user.id).toBe(people.ug.user.id);
  });

  test('can sign in', async () => {
    await endSession();
    fillDisk();

    await signInPhoneAs(people.pg);

    expect(currentSession().user.id).toBe(people.pg.user.id);
  });

  test('takes in a move to another space', async () => {
    fillDisk();

    await updateSessionUser({ ...people.ug.user, space: 'alumni' });

    expect(currentSession().user.space).toBe('alumni');
  });

  test.each([
    ['a sign-out', signOut],
    ['a lapsed sign-in', endSession],
  ])('stays signed out after %s', async (_name, end) => {
    fillDisk();

    await end();
    await relaunch();

    expect(currentSession()).toBeNull();
  });

  test("never starts as one user with another's token", async () => {
    fillDisk();
    await endSession();
    await signInPhoneAs(people.pg);

    await relaunch();

    expect(currentSession()).toBeNull();
  });
});

describe('once somebody else has signed in', () => {
  async function switchAccount() {
    await endSession();
    await signInPhoneAs(people.pg);
  }

  test("a late reply to the last user's call is not taken in", async () => {
    const network = holdCalls();
    const reply = updateMe({ phone: '555 0100' });
    await network.untilHeld();

    await switchAccount();
    network.release();

    await expect(reply).rejects.toThrow();
  });

  test("the last user's change that was waiting its turn is not sent", async () => {
    const change = (mutationFn) =>
      new MutationObserver(queryClient, { mutationFn, scope: { id: 'user' } }).mutate();
    const waitingCall = jest.fn();
    const slow = change(switchAccount);
    void change(waitingCall);

    await slow;
    await people.pg.me();

    expect(waitingCall).not.toHaveBeenCalled();
  });
});
