import { screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import {
  goOffline,
  goOnline,
  openAppAs,
  restartApp,
  sample,
  see,
  seeNo,
  tap,
  type,
} from '../../../dev/testing/app';
import { openNotice } from '../../../dev/testing/reading';
import { device } from '../device';
import { holdCalls } from '../offline/queue/testing/network';
import { queued } from '../offline/queue/testing/requests';
import {
  boardWithNotice,
  chooseFor,
  menuLabels,
  openMenuOf,
  REFUSAL,
  seeNoMenu,
  serverHas,
} from './testing/steps';

const TEXT = 'Lab moved\n\nIt is in Room 214.';

let staff, mira, notice;
beforeEach(async () => {
  ({ staff, mira, notice } = await boardWithNotice());
});

describe('a student', () => {
  beforeEach(() => openAppAs(mira));

  test('can only copy and share', async () => {
    await openMenuOf('Lab moved');

    expect(await menuLabels()).toEqual(['Copy text', 'Share text']);
  });

  test('copies the title and the body', async () => {
    await chooseFor('Lab moved', 'Copy text');

    await see('Text copied');
    expect(await getStringAsync()).toBe(TEXT);
  });

  test('shares the text of a notice with no file', async () => {
    await chooseFor('Lab moved', 'Share text');

    expect(device().sharing.shareText).toHaveBeenCalledWith(TEXT);
  });

  test.each([
    ['Share attachment', 'shareFile'],
    ['Download', 'saveFile'],
  ])('gets the file with %s', async (action, handOver) => {
    await staff.post({ title: 'Exams', file: sample('timetable.pdf') });

    await chooseFor('Exams', action);

    const file = expect.objectContaining({ name: 'timetable.pdf' });
    await waitFor(() => expect(device().sharing[handOver]).toHaveBeenCalledWith(file));
  });
});

describe('staff', () => {
  beforeEach(() => openAppAs(staff));

  test('get every action, under the audience', async () => {
    await openMenuOf('Lab moved');

    expect(await menuLabels()).toEqual([
      'Edit',
      'Post again',
      'Turn comments off',
      'Copy text',
      'Share text',
      'Delete',
    ]);
    await see(/Seen by 0/);
  });

  test('edit a notice without extending its week', async () => {
    await chooseFor('Lab moved', 'Edit');
    await type('Title', 'Lab cancelled');
    await tap('Save');

    await serverHas(mira.board, [{ title: 'Lab cancelled', expiresAt: notice.expiresAt }]);
  });

  test('post it again as a new notice with its own counts', async () => {
    await mira.view(notice);

    await chooseFor('Lab moved', 'Post again');
    await screen.findByDisplayValue('Lab moved');
    await tap('Post');

    await serverHas(staff.board, [
      { body: notice.body, viewCount: 0 },
      { id: notice.id, viewCount: 1 },
    ]);
  });

  test('turn comments off', async () => {
    await chooseFor('Lab moved', 'Turn comments off');

    await serverHas(mira.board, [{ commentsEnabled: false }]);
  });

  test('turn comments on again', async () => {
    await staff.edit(notice, { commentsEnabled: false });
    await restartApp();

    await chooseFor('Lab moved', 'Turn comments on');

    await serverHas(mira.board, [{ commentsEnabled: true }]);
  });

  test('see a refused switch rolled back', async () => {
    const calls = holdCalls();
    await chooseFor('Lab moved', 'Turn comments off');
    await see('Comments turned off');

    await calls.answer(403, REFUSAL);

    await see(REFUSAL.message);
    await openMenuOf('Lab moved');
    expect(await menuLabels()).toContain('Turn comments off');
  });

  test('delete a notice after a question', async () => {
    await chooseFor('Lab moved', 'Delete');
    await tap('Delete');

    await serverHas(mira.board, []);
  });

  test('return to the board after deleting an open notice', async () => {
    await openNotice(notice);

    await chooseFor('this notice', 'Delete');
    await tap('Delete');

    await see('No notices in the last 7 days');
  });

  test('keep the notice by cancelling the question', async () => {
    await chooseFor('Lab moved', 'Delete');
    await see('Delete this notice?');

    await tap('Cancel');

    expect(await mira.board()).toHaveLength(1);
    await see('Lab moved');
  });

  test('see a notice go at once, and come back if the delete is refused', async () => {
    const calls = holdCalls();
    await chooseFor('Lab moved', 'Delete');
    await tap('Delete');
    await see('No notices in the last 7 days');

    await calls.answer(403, REFUSAL);

    await see(REFUSAL.message);
    await see('Lab moved');
  });
});

describe('a notice not yet sent', () => {
  beforeEach(async () => {
    await openAppAs(staff);
    await see('Lab moved');
    await goOffline();
    await queued.post({ title: 'Guest lecture' });
  });

  test('has its own three actions', async () => {
    await openMenuOf('Guest lecture');

    expect(await menuLabels()).toEqual(['Edit', 'Retry', 'Discard']);
  });

  test('is posted as edited', async () => {
    await chooseFor('Guest lecture', 'Edit');
    await type('Title', 'Guest lecture at 4');
    await tap('Save');
    await see('Guest lecture at 4');

    await goOnline();

    await serverHas(mira.board, [{ title: 'Guest lecture at 4' }, { id: notice.id }]);
  });

  test('is posted by Retry after a refusal', async () => {
    const calls = holdCalls();
    await goOnline();
    await calls.answer(403, REFUSAL);
    await see('Not sent');
    calls.release();

    await chooseFor('Guest lecture', 'Retry');

    await serverHas(mira.board, [{ title: 'Guest lecture' }, { id: notice.id }]);
  });

  test('is discarded after a question', async () => {
    await chooseFor('Guest lecture', 'Discard');
    await tap('Discard');

    await see('Lab moved');
    await seeNo('Guest lecture');
  });

  test('closes its menu once it is posted', async () => {
    await openMenuOf('Guest lecture');

    await goOnline();

    await see('That notice has just been posted.');
    await seeNoMenu();
  });
});
