import { joinLink } from '@pinweek/contract';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  codeEmailedTo,
  followLink,
  newcomer,
  openApp,
  openAppAs,
  ownerOf,
  restartApp,
  see,
  seeNo,
  tap,
  type,
  unusedEmail,
} from '../../../../dev/testing/app';
import { seeBoardOf } from '../testing/steps';

let link;
beforeEach(async () => {
  const staff = await ownerOf('Physics');
  link = joinLink(await staff.joinCode('ug'));
});

async function signUpAsStudent() {
  const email = unusedEmail();
  await type('Email', email);
  await tap('Send code');
  await see('Check your email');
  await type('Sign-in code', await codeEmailedTo(email));
  await type('Your name', 'Mira Patel');
  await tap("I'm a student", 'radio');
  await tap('Continue');
}

test('a link followed while the app runs leads to the board', async () => {
  await openAppAs(await newcomer('student'));

  await followLink(link);
  await tap('Join');

  await seeBoardOf('Physics');
});

test('the link that started the app waits through sign-up', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(link);
  await openApp();

  await signUpAsStudent();

  await see('Join Physics?');
});

test('a link outlives the app being closed before sign-in', async () => {
  await openApp();
  await followLink(link);

  await restartApp();
  await signUpAsStudent();

  await see('Join Physics?');
});

test("the share extension's link does not replace a waiting one", async () => {
  await openApp();
  await followLink(link);

  await followLink('pinweek://dataUrl=pinweekShareKey?nonce=2345678923#file');
  await signUpAsStudent();

  await see('Join Physics?');
});

test('a link that was cut short says what is wrong with it', async () => {
  await openAppAs(await newcomer('student'));

  await followLink(link.slice(0, -3));

  await see(/A code has 10 letters and digits/);
});

test('the camera stays off for somebody who came by a link', async () => {
  await openAppAs(await newcomer('student'));

  await followLink(link);

  await see('Join Physics?');
  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('a declined link is not offered at the next launch', async () => {
  await openAppAs(await newcomer('student'));
  await followLink(link);
  await tap('Cancel');

  await restartApp();

  await screen.findByTestId('camera');
  await seeNo('Join Physics?');
});
