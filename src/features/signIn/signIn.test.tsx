import { screen, waitFor } from '@testing-library/react-native';
import { openApp, restartApp, see, setPhoneDate, tap, type } from '../../../dev/testing/app';
import { EMAILED_CODE, startFakeAccountServer } from '../../../dev/testing/fakeAccountServer';
import { device } from '../../shared/device';

let server;

beforeEach(async () => {
  server = await startFakeAccountServer();
  device().apiUrl = server.url;
});

afterEach(() => server.stop());

async function askForCode(email = 'mira@example.edu') {
  await openApp();
  await type('Email', email);
  await tap('Send code');
}

async function signIn() {
  await askForCode();
  await type('Sign-in code', EMAILED_CODE);
  await see('Tell us who you are');
}

test('the code goes to the tidied address', async () => {
  await askForCode(' Mira@Example.edu ');

  await see('We sent a 6-digit code to mira@example.edu');
  expect(server.codeRequests).toEqual(['mira@example.edu']);
});

test('something that is not an email is refused beside the field', async () => {
  await askForCode('mira');

  await see('Enter an email address, like you@example.edu.');
});

test('an unreachable server keeps the email for Retry', async () => {
  server.stop();
  await askForCode();
  await see(/The server did not answer/);

  await server.start();
  await tap('Retry');

  await see('We sent a 6-digit code to mira@example.edu');
});

test("a Wi-Fi login page is not taken for the server's reply", async () => {
  server.replyOnceWith(200, '<html>Log in to the campus network</html>');

  await askForCode();

  await see(/The server did not answer/);
});

test('a pasted code with spaces signs in without a tap', async () => {
  await askForCode();

  await type('Sign-in code', ' 048 159 ');

  await see('Tell us who you are');
});

test('a code pasted after a typed digit replaces it', async () => {
  await askForCode();
  await type('Sign-in code', '7');

  await type('Sign-in code', `7${EMAILED_CODE}`);

  await see('Tell us who you are');
});

test("a wrong code shows the server's message and empties the boxes", async () => {
  await askForCode();

  await type('Sign-in code', '111111');

  await see('That code is wrong.');
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('a locked email is told how long to wait', async () => {
  await askForCode();
  await see('Check your email');
  server.replyOnceWith(429, { code: 'too_many_requests', message: 'Try again in 15 minutes.' });

  await type('Sign-in code', EMAILED_CODE);

  await see('Try again in 15 minutes.');
});

test('an unreachable server keeps the code for Retry', async () => {
  await askForCode();
  await see('Check your email');
  server.stop();
  await type('Sign-in code', EMAILED_CODE);
  await see(/The server did not answer/);

  await server.start();
  await tap('Retry');

  await see('Tell us who you are');
});

test('a new code can be asked for after half a minute', async () => {
  await askForCode();
  await see(/Resend in/);

  setPhoneDate(Date.now() + 30_000);
  await tap('Resend code');

  await see('We sent a new code.');
  expect(server.codeRequests).toHaveLength(2);
});

test('Change email goes back to what was typed', async () => {
  await askForCode();

  await tap('Change email');

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('mira@example.edu');
});

test('a sign-in survives a restart', async () => {
  await signIn();

  await restartApp();

  await see('Tell us who you are');
});

test("a new user's name and role are saved", async () => {
  await signIn();

  await type('Your name', ' Mira Patel ');
  await tap(/I'm staff/, 'radio');
  await tap('Continue');

  await waitFor(() =>
    expect(server.user()).toMatchObject({ displayName: 'Mira Patel', role: 'staff' }),
  );
});

test('a new user must choose a role', async () => {
  await signIn();

  await type('Your name', 'Mira Patel');
  await tap('Continue');

  await see('Choose staff or student.');
});
