import { codeEmailedTo, expect, test, unusedEmail } from './support';

test('a new user signs in with the code from their email', async ({ openPhone }) => {
  const email = unusedEmail();
  const phone = await openPhone();

  await phone.getByLabel('Email').fill(email);
  await phone.getByRole('button', { name: 'Send code' }).tap();
  await expect(phone.getByText('Check your email')).toBeVisible();
  await phone.getByLabel('Sign-in code').fill(await codeEmailedTo(email));

  await expect(phone.getByText('Tell us who you are')).toBeVisible();
});
