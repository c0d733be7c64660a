import { MAX_LENGTH } from '@pinweek/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { goOffline, see, tap, type } from '../../../../dev/testing/app';
import { boardWithNotice, openNoticeAs, QUESTION } from '../../../shared/menus/testing/steps';
import { holdCalls } from '../../../shared/offline/queue/testing/network';

const FIELD = 'Add a comment';

let staff, mira, notice;
beforeEach(async () => {
  ({ staff, mira, notice } = await boardWithNotice());
  await mira.view(notice);
});

const seeInField = (text) =>
  waitFor(() => expect(screen.getByLabelText(FIELD)).toHaveDisplayValue(text));

async function send(text) {
  await type(FIELD, text);
  await tap('Send comment');
}

describe("a student's comment", () => {
  beforeEach(() => openNoticeAs(mira));

  test('moves from the field into the list', async () => {
    await send(`  ${QUESTION}\n`);

    await seeInField('');
    await see(QUESTION);
  });

  test('is posted once on a double tap', async () => {
    await type(FIELD, QUESTION);
    const button = screen.getByRole('button', { name: 'Send comment' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await seeInField('');
    expect(await staff.comments(notice)).toHaveLength(1);
  });

  test('stays in the field when sending fails', async () => {
    const calls = holdCalls();
    await send(QUESTION);
    await calls.untilHeld();

    await calls.answer503();

    await see('The server is busy.');
    await seeInField(QUESTION);
  });

  test('is posted once when it is sent again after a lost reply', async () => {
    const calls = holdCalls();
    await send(QUESTION);
    await calls.untilHeld();
    await calls.loseReply();
    await see(/The server did not answer/);
    calls.release();

    await tap('Send comment');

    await seeInField('');
    expect(await staff.comments(notice)).toHaveLength(1);
  });

  test('leaves in the field what was typed while it was on its way', async () => {
    const calls = holdCalls();
    await send(QUESTION);
    await type(FIELD, `${QUESTION} And when?`);

    calls.release();

    await seeInField('And when?');
  });

  test('is kept whole when it is too long, with the limit shown', async () => {
    const essay = 'a'.repeat(MAX_LENGTH.comment + 1);

    await type(FIELD, essay);

    await see('A comment can have at most 1000 characters.');
    expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
    await seeInField(essay);
  });

  test('needs a connection', async () => {
    await goOffline();

    await send(QUESTION);

    await see("You're offline");
    await seeInField(QUESTION);
  });

  test('is not left behind without a question', async () => {
    await type(FIELD, QUESTION);

    await tap('Back');
    await see('Discard what you typed?');
    await tap('Cancel');

    await seeInField(QUESTION);
  });

  test("can still be read when the notice's comments are turned off mid-sentence", async () => {
    await type(FIELD, QUESTION);

    await staff.edit(notice, { commentsEnabled: false });

    await see('Comments are off');
    await see(QUESTION);
  });

  test("has no field while the space's comments are off", async () => {
    const space = `/departments/${staff.user.departmentId}/spaces/ug`;

    await staff.call('PATCH', space, { commentsEnabled: false });

    await see('Comments are off');
    expect(screen.queryByLabelText(FIELD)).toBeNull();
  });
});

test('staff can reply while comments are off', async () => {
  await staff.edit(notice, { commentsEnabled: false });
  await openNoticeAs(staff);
  await see(/Comments are off for students/);

  await send('Closed: see my email.');

  await see('Closed: see my email.');
});
