import { screen, waitFor } from '@testing-library/react-native';
import {
  colleagueOf,
  fakePush,
  goOffline,
  openAppAs,
  physics,
  restartApp,
  see,
  seeNo,
  tap,
  type,
} from '../../../dev/testing/app';
import { device } from '../../shared/device';
import { enqueue } from '../../shared/offline/queue';

async function openSettingsAs(person) {
  await openAppAs(person);
  await tap('Settings', 'tab');
}

async function colleagueWithWaitingAction() {
  const { staff } = await physics();
  await openSettingsAs(await colleagueOf(staff));
  await goOffline();
  await enqueue({ type: 'toggleComments', payload: { space: 'ug', commentsEnabled: false } });
}

test('a phone number and a student number are saved', async () => {
  const { ug } = await physics();
  await openSettingsAs(ug);

  await tap('Edit profile');
  await type('Phone (optional)', '+44 20 7946 0000');
  await type('Student number (optional)', 'PH24-031');
  await tap('Save');

  await see(`${ug.user.email} · PH24-031`);
  expect(await ug.me()).toMatchObject({ phone: '+44 20 7946 0000', memberNumber: 'PH24-031' });
});

test('a profile that cannot be saved keeps what was typed', async () => {
  const { ug } = await physics();
  await openSettingsAs(ug);
  await tap('Edit profile');
  await type('Name', 'Mira K.');
  await goOffline();

  await tap('Save');

  await see(/You're offline/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mira K.');
});

test('leaving an edited profile asks first', async () => {
  const { ug } = await physics();
  await openSettingsAs(ug);
  await tap('Edit profile');
  await type('Name', 'Mira K.');

  await tap('Back');

  await see('Discard what you typed?');
});

test('push can be turned off', async () => {
  const { ug } = await physics();
  await openSettingsAs(ug);

  await tap(/Push notifications/, 'switch');

  await waitFor(async () => expect(await ug.me()).toMatchObject({ pushEnabled: false }));
});

test("a refused permission shows a way to the phone's settings", async () => {
  const { ug } = await physics();
  fakePush().permission = 'blocked';

  await openSettingsAs(ug);

  await see('This phone does not let Pinweek show notifications.');
  await see('Open Settings');
});

test('Clear empties what is saved on this phone', async () => {
  const { staff, ug } = await physics();
  await staff.post({ title: 'Lab moved' });
  await openAppAs(ug);
  await tap(/^(?!Actions).*Lab moved/);
  await see(/^Expires/);
  await tap('Back');
  await tap('Settings', 'tab');
  await see(/^1 notice/);

  await tap('Clear');
  await see('Clear saved notices?');
  await tap('Clear');

  await see('Notices that you open work offline');
});

test('a student can leave the department', async () => {
  const { ug } = await physics();
  await openSettingsAs(ug);

  await tap('Leave department');
  await tap('Leave');

  await seeNo('Leave department');
  await waitFor(async () => expect(await ug.me()).toMatchObject({ departmentId: null }));
});

test('leaving warns that waiting actions will be discarded', async () => {
  await colleagueWithWaitingAction();

  await tap('Leave department');

  await see(/1 action hasn't been sent yet, and will be lost/);
});

test('signing out warns that actions are waiting', async () => {
  await colleagueWithWaitingAction();

  await tap('Sign out');

  await see(/1 action has not been sent/);
});

async function signOut() {
  await tap('Sign out');
  await see('Sign out?');
  await tap('Sign out');
  await see('Send code');
}

test('signing out ends the session on the server', async () => {
  const { ug } = await physics();
  await openSettingsAs(ug);

  await signOut();

  await waitFor(() => expect(ug.me()).rejects.toThrow('401'));
});

test('signing out deletes the copies that were made for other apps', async () => {
  const { ug } = await physics();
  await openSettingsAs(ug);
  device().sharing.removeCopies.mockClear();

  await signOut();

  await waitFor(() => expect(device().sharing.removeCopies).toHaveBeenCalled());
});

test('signing out works offline', async () => {
  const { ug } = await physics();
  await openSettingsAs(ug);
  await goOffline();

  await signOut();
  await restartApp();

  await see('Send code');
});

test('deleting the account ends at Sign in', async () => {
  const { ug } = await physics();
  await openSettingsAs(ug);

  await tap('Delete account');
  await see('Delete your account?');
  await tap('Delete account');

  await see('Your account was deleted.');
  await see('Send code');
});

test('an owner is led to their colleagues before deleting their account', async () => {
  const { staff } = await physics();
  await colleagueOf(staff, 'Dr Erik Lind');
  await openSettingsAs(staff);

  await tap('Delete account');
  await tap('Choose a new owner');

  await see('Dr Erik Lind');
});
