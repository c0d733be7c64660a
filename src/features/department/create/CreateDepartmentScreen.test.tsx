import { screen } from '@testing-library/react-native';
import {
  loseServer,
  newcomer,
  openAppAs,
  regainServer,
  restartApp,
  see,
  tap,
  type,
} from '../../../../dev/testing/app';
import { seeBoardOf } from '../testing/steps';

async function create(name) {
  await type('Department name', name);
  await tap('Create department');
}

test('a new department opens on its three QR codes', async () => {
  await openAppAs(await newcomer('staff'));

  await create('Physics');

  for (const space of ['UG', 'PG', 'Alumni']) {
    expect(await screen.findByLabelText(`${space} QR code`)).toBeOnTheScreen();
  }
});

test('the next launch opens on the board instead', async () => {
  await openAppAs(await newcomer('staff'));
  await create('Physics');
  await see('Undergraduates');

  await restartApp();

  await seeBoardOf('Physics');
});

test('a name of two letters is refused beside the field', async () => {
  await openAppAs(await newcomer('staff'));

  await create(' Ph ');

  await see("The department's name needs at least 3 characters.");
});

test('when the server does not answer, Retry sends the same name', async () => {
  const staff = await newcomer('staff');
  await openAppAs(staff);
  loseServer();
  await create('Physics');
  await see(/The server did not answer/);
  regainServer();

  await tap('Retry');

  await see('Undergraduates');
  expect(await staff.me()).toMatchObject({ departmentName: 'Physics' });
});

test('somebody who picked "I\'m a student" can still create a department', async () => {
  const person = await newcomer('student');
  await openAppAs(person);

  await tap('Create a department');
  await create('Physics');

  await see('Undergraduates');
  expect(await person.me()).toMatchObject({ role: 'staff', isOwner: true });
});

test('a user with no department can reach Sign out', async () => {
  await openAppAs(await newcomer('staff'));

  await tap('Settings');

  await see('Sign out');
});
