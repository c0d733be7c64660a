import { PAGE_SIZE } from '@pinweek/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  colleagueOf,
  goOffline,
  ownerOf,
  see,
  seeNo,
  studentOf,
  tap,
  type,
} from '../../../../dev/testing/app';
import { openMembersAs } from '../testing/steps';

let owner, mira;
beforeEach(async () => {
  owner = await ownerOf('Physics');
  mira = await studentOf(owner, 'ug', 'Mira Patel');
});

async function chooseFor(name, action) {
  await tap(`Actions for ${name}`);
  await tap(action, 'menuitem');
}

describe('the list', () => {
  test('shows contact details', async () => {
    await mira.call('PATCH', '/me', { phone: '020 7946 0000', memberNumber: 'PH24-031' });

    await openMembersAs(owner);

    await see(mira.user.email);
    await see('PH24-031 · 020 7946 0000');
  });

  test('holds one space at a time', async () => {
    await studentOf(owner, 'pg', 'Jonas Weber');

    await openMembersAs(owner, 'PG');

    await see('Jonas Weber');
    await seeNo('Mira Patel');
  });

  test('narrows to a search', async () => {
    await studentOf(owner, 'ug', 'Zoë Müller');
    await openMembersAs(owner);
    await see('Mira Patel');

    await type('Search members', 'zoe');

    await seeNo('Mira Patel');
    await see('Zoë Müller');
  });

  test('loads the next page at its end', async () => {
    await Promise.all(Array.from({ length: PAGE_SIZE }, () => studentOf(owner, 'ug')));
    await openMembersAs(owner);
    await see('Mira Patel');
    const list = screen.getByTestId('member-list');

    fireEvent(list, 'endReached');

    await waitFor(() => expect(list.props.data).toHaveLength(PAGE_SIZE + 1));
  });

  test('stays on screen offline', async () => {
    await openMembersAs(owner);
    await see('Mira Patel');

    await goOffline();

    await see("You're offline. Changes need a connection.");
    await see('Mira Patel');
  });

  test("of an empty space leads to that space's QR code", async () => {
    await openMembersAs(owner, 'Alumni');

    await tap('Show the QR code');

    expect(await screen.findByLabelText('Alumni QR code')).toBeOnTheScreen();
  });
});

describe("a member's menu", () => {
  test('opens on a long press', async () => {
    await openMembersAs(owner);

    fireEvent(await screen.findByText('Mira Patel'), 'longPress');

    await see('Move to Postgraduates');
  });

  test('dials their number', async () => {
    await mira.call('PATCH', '/me', { phone: '+44 (0)20 7946-0000' });
    await openMembersAs(owner);

    await chooseFor('Mira Patel', 'Call');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+442079460000');
  });

  test('moves a student to another space', async () => {
    await openMembersAs(owner);

    await chooseFor('Mira Patel', 'Move to Alumni');

    await see('Nobody has joined yet');
    expect(await mira.me()).toMatchObject({ space: 'alumni' });
  });

  test('removes a student after asking', async () => {
    await openMembersAs(owner);

    await chooseFor('Mira Patel', 'Remove');
    await tap('Remove');

    await see('Nobody has joined yet');
    expect(await mira.me()).toMatchObject({ departmentId: null });
  });

  test('undoes a move', async () => {
    await openMembersAs(owner);
    await chooseFor('Mira Patel', 'Move to Alumni');

    await tap('Undo');

    await see('Mira Patel is now in Undergraduates');
    await see('Mira Patel');
  });

  test('says so when the student has left meanwhile', async () => {
    await openMembersAs(owner);
    await tap('Actions for Mira Patel');
    await mira.call('POST', '/leave');

    await tap('Move to Alumni', 'menuitem');

    await see('This person is not in the department.');
    await see('Nobody has joined yet');
  });

  test("passes ownership to a colleague, along with the owner's controls", async () => {
    const colleague = await colleagueOf(owner, 'Dr Ben Cole');
    await openMembersAs(owner, 'Staff');

    await chooseFor('Dr Ben Cole', 'Make owner');
    await tap('Make owner');

    await see('Dr Ben Cole is now the owner');
    await seeNo('Invite a colleague');
    expect(await colleague.me()).toMatchObject({ isOwner: true });
  });

  test('lets staff who are not the owner do no more than contact a colleague', async () => {
    await openMembersAs(await colleagueOf(owner), 'Staff');

    await tap('Actions for Dr Anita Rao');

    expect(await screen.findByRole('menuitem')).toHaveTextContent(/Send email/);
  });
});
