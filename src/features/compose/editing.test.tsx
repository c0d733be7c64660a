import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  attach,
  attachmentIsReady,
  composeCloses,
  field,
  goOffline,
  goOnline,
  holdUpload,
  keepDraft,
  openAppAs,
  ownerOf,
  restartApp,
  sample,
  storedFiles,
  see,
  tap,
  tapItem,
  type,
} from './testing';

let staff;
let notice;

beforeEach(async () => {
  staff = await ownerOf('Physics');
  notice = await staff.post({
    title: 'Lab moved',
    body: 'Room 214',
    file: sample('timetable.pdf'),
  });
  await openAppAs(staff);
  await see('Lab moved');
});

async function choose(action, title = 'Lab moved') {
  await tap(`Actions for ${title}`);
  await tapItem(action);
  await field('Title');
}

async function save() {
  await tap('Save');
  await see('Changes saved');
  return staff.notice(notice);
}

async function keepDraftTitled(title) {
  await tap('New notice');
  await type('Title', title);
  await keepDraft();
}

describe('editing', () => {
  test('changes what was edited, and leaves the rest as the server has it', async () => {
    await choose('Edit');
    await staff.edit(notice, { body: 'Room 215' });
    await type('Title', 'Lab moved again');

    const { attachment, expiresAt } = notice;
    expect(await save()).toMatchObject({
      title: 'Lab moved again',
      body: 'Room 215',
      attachment,
      expiresAt,
    });
  });

  test('can replace the attachment', async () => {
    await choose('Edit');
    await attach(sample('voice.mp3'));

    expect((await save()).attachment).toMatchObject({ name: 'voice.mp3', durationSec: 3 });
  });

  test('can remove the attachment', async () => {
    await choose('Edit');
    await tap('Remove');
    await see('Remove the attachment?');
    await tap('Remove');
    await waitFor(() =>
      expect(screen.queryByText('Replace', { hidden: true })).not.toBeOnTheScreen(),
    );

    expect((await save()).attachment).toBeNull();
  });

  test('a cancelled upload leaves the edit open, with its new file', async () => {
    await choose('Edit');
    await attach(sample('voice.mp3'));
    holdUpload();
    await tap('Save');
    await screen.findByRole('progressbar', { value: { now: 50 } });

    await tap('Cancel upload');

    expect((await save()).attachment).toMatchObject({ name: 'voice.mp3' });
  });

  test('saving with no change does not mark the notice as edited', async () => {
    await choose('Edit');

    await tap('Save');

    await composeCloses();
    expect((await staff.notice(notice)).editedAt).toBeNull();
  });

  test('leaves a kept draft alone', async () => {
    await keepDraftTitled('Guest lecture');
    await choose('Edit');
    await type('Title', 'Lab moved again');
    await save();

    await tap('New notice');

    expect(await field('Title')).toHaveDisplayValue('Guest lecture');
  });

  test('discarded changes are gone next time', async () => {
    await choose('Edit');
    await type('Title', 'Lab moved again');
    await tap('Close');
    await tap('Discard');

    await choose('Edit');

    expect(await field('Title')).toHaveDisplayValue('Lab moved');
  });

  test('opens again after the app is killed', async () => {
    await choose('Edit');
    await type('Title', 'Lab moved again');

    await restartApp();

    expect(await save()).toMatchObject({ title: 'Lab moved again' });
  });

  test('a post that has not been sent goes out as edited, with its file', async () => {
    await goOffline();
    await tap('New notice');
    await type('Title', 'Guest lectur');
    await attach(sample('voice.mp3'));
    await tap('Post');

    await choose('Edit', 'Guest lectur');
    await type('Title', 'Guest lecture');
    await tap('Save');
    await composeCloses();
    await goOnline();

    await waitFor(async () =>
      expect((await staff.board())[0]).toMatchObject({
        title: 'Guest lecture',
        editedAt: null,
        attachment: { name: 'voice.mp3' },
      }),
    );
  });
});

describe('posting again', () => {
  const copyArrives = () => screen.findByTestId('pdf-view', { hidden: true });

  test('makes a new notice whose file outlives the original', async () => {
    await choose(/Post again/);
    await copyArrives();
    await staff.deleteNotice(notice);

    await tap('Post');

    await see('Notice posted');
    expect(await staff.board()).toMatchObject([
      { title: 'Lab moved', body: 'Room 214', attachment: { name: 'timetable.pdf' } },
    ]);
  });

  test("offline, it takes the file from the phone's cache", async () => {
    fireEvent.press(screen.getByText('Lab moved'));
    await screen.findAllByText(/Available offline/);
    await tap('Back');
    await goOffline();

    await choose(/Post again/);

    await waitFor(() => expect(storedFiles()).toHaveLength(2));
    expect(await attachmentIsReady()).toBeOnTheScreen();
  });

  test('never posts without a file that could not be fetched', async () => {
    await goOffline();
    await choose(/Post again/);
    await tap('OK');

    await see(/isn't on this phone yet/);
    expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
  });

  test('a file that could not be fetched can be retried', async () => {
    await goOffline();
    await choose(/Post again/);
    await tap('OK');
    await goOnline();

    await tap('Retry');

    expect(await copyArrives()).toBeOnTheScreen();
  });

  test('says so before it is kept in place of another draft', async () => {
    await keepDraftTitled('Guest lecture');
    await choose(/Post again/);
    await copyArrives();

    await tap('Close');
    await see('It will replace the draft that you kept earlier.');
    await tap('Keep draft');
    await tap('New notice');

    expect(await field('Title')).toHaveDisplayValue('Lab moved');
  });
});
