import { expect, test } from 'vitest';
import {
  emptyBoard,
  mailTo,
  newDepartment,
  newEmail,
  newUser,
  refusalOf,
  signIn,
} from '../testing';

const accept = (user, invitation, body) => user.post(`/invitations/${invitation.id}/accept`, body);

async function departmentWithInvitation() {
  const physics = await newDepartment();
  const invited = await newUser({ role: 'student' });
  const waiting = async () => (await physics.staff.get(`${physics.path}/invitations`)).invitations;
  return { ...physics, invited, waiting, invitation: await physics.invite(invited.email) };
}

test('the invited person gets a mail', async () => {
  const { invite } = await newDepartment();
  const email = newEmail();

  await invite(email);

  expect(mailTo(email)).toMatchObject([{ subject: 'Join Physics on Pinweek' }]);
});

test('the offer waits for somebody who has no account yet', async () => {
  const { invite } = await newDepartment();
  const email = newEmail();
  await invite(` ${email.toUpperCase()}`);

  const newcomer = await signIn(email);

  expect(await newcomer.get('/me/invitations')).toMatchObject({
    invitations: [{ email, departmentName: 'Physics', ownerName: 'Dr Rao' }],
  });
});

test('an open app hears of its invitation', async () => {
  const { invite } = await newDepartment();
  const user = await newUser();
  const phone = await user.listen();

  await invite(user.email);

  expect(await phone.allHeard()).toEqual([{ type: 'account.changed' }]);
});

test('accepting makes staff, whatever role was picked', async () => {
  const { invited, invitation } = await departmentWithInvitation();

  expect(await accept(invited, invitation)).toMatchObject({
    departmentName: 'Physics',
    role: 'staff',
    space: null,
    isOwner: false,
  });
});

test('an invitation works once', async () => {
  const { invited, invitation } = await departmentWithInvitation();
  await accept(invited, invitation);
  await invited.post('/leave');

  expect(await refusalOf(accept(invited, invitation))).toMatchObject({ status: 404 });
});

test('inviting an address again keeps one invitation', async () => {
  const { invited, invitation, invite, waiting } = await departmentWithInvitation();

  await invite(invited.email);

  expect(await waiting()).toMatchObject([{ id: invitation.id }]);
});

test('somebody already on the staff cannot be invited', async () => {
  const { addColleague, invite } = await newDepartment();
  const colleague = await addColleague();

  expect(await refusalOf(invite(colleague.email))).toMatchObject({ status: 409 });
});

test('a withdrawn invitation cannot be accepted', async () => {
  const { staff, invited, invitation } = await departmentWithInvitation();

  await staff.delete(`/invitations/${invitation.id}`);

  expect(await refusalOf(accept(invited, invitation))).toMatchObject({ status: 404 });
});

test("a declined invitation leaves the owner's list", async () => {
  const { invited, invitation, waiting } = await departmentWithInvitation();

  await invited.delete(`/invitations/${invitation.id}`);

  expect(await waiting()).toEqual([]);
});

test('a member of another department confirms leaving it', async () => {
  const { student } = await emptyBoard();
  const invitation = await (await newDepartment('Chemistry')).invite(student.email);

  expect(await refusalOf(accept(student, invitation))).toMatchObject({ code: 'leave_first' });
  expect(await accept(student, invitation, { leaveCurrent: true })).toMatchObject({
    departmentName: 'Chemistry',
  });
});

test('the owner of another department cannot accept', async () => {
  const { staff } = await newDepartment();
  const invitation = await (await newDepartment('Chemistry')).invite(staff.email);

  const refusal = await refusalOf(accept(staff, invitation, { leaveCurrent: true }));

  expect(refusal.code).toBe('owner_must_transfer');
});
