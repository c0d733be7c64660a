import { expect, newcomer, physics, test } from './support';

const tap = (phone, name, role = 'button') => phone.getByRole(role, { name, exact: true }).tap();

async function post(phone, title) {
  await tap(phone, 'New notice');
  await phone.getByLabel('Title').fill(title);
  await tap(phone, 'Post');
}

test('the board carries on after its owner hands over to a colleague and leaves for good', async ({
  openPhone,
}) => {
  const { staff, ug } = await physics();
  const erik = await newcomer('staff', 'Dr Erik Lind');
  await staff.post({ title: 'Lab moved' });
  const [owner, colleague, student] = await Promise.all([
    openPhone(staff),
    openPhone(erik),
    openPhone(ug),
  ]);

  await test.step('the owner invites a colleague', async () => {
    await tap(owner, 'Settings', 'tab');
    await tap(owner, /^Staff/);
    await tap(owner, /^Invite a colleague/);
    await owner.getByLabel("Colleague's email").fill(erik.user.email);
    await tap(owner, 'Send invitation');
  });

  await test.step('the colleague joins and posts', async () => {
    await tap(colleague, 'Join');
    await post(colleague, 'Guest lecture');
    await expect(student.getByText('Guest lecture')).toBeVisible();
  });

  await test.step('the owner hands the department over', async () => {
    await tap(owner, 'Actions for Dr Erik Lind');
    await tap(owner, 'Make owner', 'menuitem');
    await tap(owner, 'Make owner');
    await expect(colleague.getByText('You now own Physics')).toBeVisible();
    await tap(colleague, 'OK');
  });

  await test.step('the former owner deletes their account', async () => {
    await tap(owner, 'Back');
    await tap(owner, 'Delete account');
    await tap(owner.getByRole('dialog'), 'Delete account');
    await expect(owner.getByText('Send code')).toBeVisible();
  });

  await post(colleague, 'Exam dates');

  await expect(student.getByText('Exam dates')).toBeVisible();
  await student.restart();
  await expect(
    student.getByRole('button', { name: /Deleted user.*Lab moved|Lab moved.*Deleted user/ }),
  ).toBeVisible();
});
