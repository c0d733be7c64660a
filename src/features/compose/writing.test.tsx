import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { device } from '../../shared/device';
import {
  colleagueOf,
  goOffline,
  goOnline,
  openAppAs,
  ownerOf,
  physics,
  quitApp,
  restartApp,
  button,
  composeCloses,
  field,
  keepDraft,
  postAs,
  staffComposing,
  see,
  studentOf,
  tap,
  tapSpace,
  type,
} from './testing';

/** Returns how to free the storage again. */
function fillStorage() {
  // What the app saves behind the screens fails too, and is reported.
  device().reportError.mockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error('The disk is full.'));
}

const saveItem = AsyncStorage.setItem.getMockImplementation();
const freeStorage = () => void AsyncStorage.setItem.mockImplementation(saveItem);
afterEach(freeStorage);

describe('posting', () => {
  test('a notice reaches the server with its tidied text and chosen spaces', async () => {
    const staff = await staffComposing();
    await type('Details', 'Room 214\n');
    tapSpace('Alumni');

    const notice = await postAs(staff, ' Lab moved ');

    expect(notice).toMatchObject({
      title: 'Lab moved',
      body: 'Room 214',
      spaces: ['ug', 'alumni'],
    });
  });

  test("the board's space is chosen to begin with", async () => {
    await openAppAs(await ownerOf('Physics'));
    fireEvent.press(await screen.findByRole('radio', { name: 'PG' }));

    await tap('New notice');

    expect(await screen.findByRole('checkbox', { checked: true })).toHaveTextContent(/PG/);
  });

  test('the board turns to the space that a notice was posted to', async () => {
    const staff = await staffComposing();
    tapSpace('UG');
    tapSpace('PG');

    await postAs(staff);

    expect(await screen.findByRole('radio', { name: 'PG' })).toBeChecked();
  });

  test('the footer counts the students in the chosen spaces', async () => {
    await staffComposing((await physics()).staff);

    tapSpace('PG');

    await see('Reaches 2 students · expires in 7 days');
  });

  test('the footer counts a student who has only just joined', async () => {
    const staff = await staffComposing();
    await see('No students here yet · expires in 7 days');
    await tap('Close');
    await studentOf(staff, 'ug');

    await tap('New notice');

    await see('Reaches 1 student · expires in 7 days');
  });

  test('each field says what is wrong with it', async () => {
    await staffComposing();
    await type('Details', 'x'.repeat(5001));
    tapSpace('UG');

    await tap('Post');

    expect(screen.getByText("The title can't be empty.")).toBeOnTheScreen();
    expect(screen.getByText('The details can have at most 5000 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one space.')).toBeOnTheScreen();
  });

  test('a double tap on Post makes one notice', async () => {
    const staff = await staffComposing();
    await type('Title', 'Lab moved');

    const post = await button('Post');
    fireEvent.press(post);
    fireEvent.press(post);

    await see('Notice posted');
    expect(await staff.board()).toHaveLength(1);
  });

  test('offline, Compose closes and the notice goes once the phone is back', async () => {
    const staff = await staffComposing();
    await type('Title', 'Lab moved');
    await goOffline();

    await tap('Post');
    await see("Queued. It will send once you're back online.");
    await goOnline();

    await see(/days left/);
    expect(await staff.board()).toMatchObject([{ title: 'Lab moved' }]);
  });

  test('the next notice starts empty', async () => {
    await postAs(await staffComposing());

    await tap('New notice');

    expect(await field('Title')).toHaveDisplayValue('');
  });
});

describe('the draft', () => {
  test('an empty one closes without a question', async () => {
    await staffComposing();

    await tap('Close');

    expect(await button('New notice')).toBeOnTheScreen();
  });

  test('a kept one is there next time', async () => {
    await staffComposing();
    await type('Title', 'Lab moved');

    await keepDraft();
    await tap('New notice');

    expect(await field('Title')).toHaveDisplayValue('Lab moved');
  });

  test('a discarded one is gone', async () => {
    await staffComposing();
    await type('Title', 'Lab moved');

    await tap('Close');
    await tap('Discard');
    await composeCloses();
    await tap('New notice');

    expect(await field('Title')).toHaveDisplayValue('');
  });

  test('it survives the app being killed', async () => {
    await staffComposing();
    await type('Details', 'Room 214');

    await restartApp();
    await tap('New notice');

    expect(await field('Details')).toHaveDisplayValue('Room 214');
  });

  test('a colleague on the same phone does not see it', async () => {
    const staff = await staffComposing();
    await type('Title', 'Lab moved');
    await quitApp();

    await staffComposing(await colleagueOf(staff));

    expect(await field('Title')).toHaveDisplayValue('');
  });

  test('a full phone says that the draft is not saved', async () => {
    await staffComposing();
    fillStorage();

    await type('Title', 'Lab moved');

    await see(/This draft isn't saved/);
  });

  test('a post that a full phone refused can be sent once there is room', async () => {
    const staff = await staffComposing();
    fillStorage();
    await type('Title', 'Lab moved');
    await tap('Post');
    expect(await screen.findByRole('alert')).toHaveTextContent(/storage may be full/);

    freeStorage();
    await tap('Post');

    await see('Notice posted');
    expect(await staff.board()).toMatchObject([{ title: 'Lab moved' }]);
  });

  test('one that a full phone cannot keep stays on screen', async () => {
    await staffComposing();
    fillStorage();
    await type('Title', 'Lab moved');

    await tap('Close');
    await tap('Keep draft');
    await see(/This couldn't be saved/);

    expect(await field('Title')).toHaveDisplayValue('Lab moved');
  });
});
