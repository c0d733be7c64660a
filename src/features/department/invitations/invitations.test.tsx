import {
  colleagueOf,
  newcomer,
  openAppAs,
  ownerOf,
  restartApp,
  see,
  seeNo,
  studentOf,
  tap,
  type,
  unusedEmail,
} from '../../../../dev/testing/app';
import { openMembersAs, seeBoardOf } from '../testing/steps';

let owner;
beforeEach(async () => {
  owner = await ownerOf('Physics');
});

describe('inviting', () => {
  async function invite(email) {
    await tap('Invite a colleague');
    await type("Colleague's email", email);
    await tap('Send invitation');
  }

  test('a sent invitation is listed with the staff', async () => {
    const email = unusedEmail();
    await openMembersAs(owner, 'Staff');

    await invite(` ${email.toUpperCase()} `);

    await see(email);
  });

  test('inviting somebody who is on the staff says so', async () => {
    await openMembersAs(owner, 'Staff');

    await invite(owner.user.email);

    await see(`${owner.user.email} is already on the staff.`);
  });

  test('a withdrawn invitation leaves the list', async () => {
    const { email } = await owner.invite(unusedEmail());
    await openMembersAs(owner, 'Staff');

    await tap(`Withdraw the invitation to ${email}`);
    await tap('Withdraw');

    await see('Invite a colleague');
    await seeNo(email);
  });

  test('only the owner is offered it', async () => {
    await openMembersAs(await colleagueOf(owner), 'Staff');

    await see('Owner');
    await seeNo('Invite a colleague');
  });
});

describe('somebody with no department', () => {
  let invited;
  beforeEach(async () => {
    invited = await newcomer('staff');
    await openAppAs(invited);
    await see('A colleague can invite you instead');
  });

  test('joins as staff from an invitation that arrives while they wait', async () => {
    await owner.invite(invited.user.email);

    await tap('Join');

    await seeBoardOf('Physics');
    expect(await invited.me()).toMatchObject({ role: 'staff', isOwner: false });
  });

  test('can decline', async () => {
    await owner.invite(invited.user.email);

    await tap('Decline');

    await see('Invitation declined');
    await seeNo('Join Physics as staff');
  });
});

describe('a member of a department', () => {
  test('is offered the invitation, and asked before leaving', async () => {
    const invited = await studentOf(await ownerOf('Chemistry'), 'pg');
    await openAppAs(invited);
    await owner.invite(invited.user.email);

    await tap('Join');
    await see(/You'll leave Chemistry/);
    await tap('Leave and join');

    await seeBoardOf('Physics');
  });

  test('goes from student to staff of the same department in one step', async () => {
    const invited = await studentOf(owner, 'pg');
    await owner.invite(invited.user.email);
    await openAppAs(invited);

    await tap('Join');

    await see('Post your first notice');
  });

  test('finds an invitation that they put off on the Join screen', async () => {
    const invited = await studentOf(owner, 'pg');
    await owner.invite(invited.user.email);
    await openAppAs(invited);
    await tap('Not now');

    await restartApp();
    await tap('Settings', 'tab');
    await tap(/^Join/);

    await see('Dr Anita Rao invited you');
  });
});
