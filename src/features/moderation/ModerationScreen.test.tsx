import { screen, waitFor } from '@testing-library/react-native';
import {
  goOffline,
  goOnline,
  openAppAs,
  restartApp,
  see,
  seeNo,
  studentOf,
  tap,
} from '../../../dev/testing/app';
import { http } from '../../shared/api/http';
import {
  boardWithNotice,
  chooseFor,
  QUESTION,
  REFUSAL,
  serverHas,
} from '../../shared/menus/testing/steps';
import { holdCalls } from '../../shared/offline/queue/testing/network';

let staff, mira, tom, notice, comment;
beforeEach(async () => {
  ({ staff, mira, tom, notice } = await boardWithNotice());
  comment = await mira.comment(notice, QUESTION);
});

const moderation = () => staff.call('GET', '/moderation');
const decide = (button) => tap(`${button}: Mira Patel's comment`);

async function openModeration() {
  await openAppAs(staff);
  await tap(/Moderation/, 'tab');
  await see(QUESTION);
}

test('students have no Moderation tab', async () => {
  await openAppAs(mira);
  await see('Lab moved');

  expect(screen.queryByRole('tab', { name: /Moderation/ })).toBeNull();
});

test('the tab counts a new report', async () => {
  await openAppAs(staff);
  await see('Lab moved');

  await tom.report(comment);

  expect(await screen.findByRole('tab', { name: 'Moderation, 1 waiting' })).toBeOnTheScreen();
});

describe('a reported comment', () => {
  beforeEach(async () => {
    await tom.report(comment);
    await openModeration();
  });

  test('shows its notice and its reports', async () => {
    expect(screen.getByTestId('reported-comment')).toHaveTextContent(/On “Lab moved”.*1 report/);
  });

  test.each([
    ['Keep', 'visible'],
    ['Hide', 'hidden'],
  ])('moves among the latest on %s', async (button, status) => {
    await decide(button);

    await serverHas(moderation, { reported: [], latest: [{ status }] });
    expect(screen.getByTestId('latest-comment')).toHaveTextContent(/Which room/);
  });

  test('is deleted from its menu', async () => {
    await chooseFor("Mira Patel's comment", 'Delete');
    await tap('Delete');

    await serverHas(moderation, { reported: [], latest: [] });
    await seeNo(QUESTION);
  });

  test('can be dealt with offline', async () => {
    await goOffline();
    await decide('Hide');
    await see('No reports are waiting');

    await goOnline();

    await serverHas(moderation, { latest: [{ status: 'hidden' }] });
  });

  test('comes back if the decision is refused', async () => {
    const calls = holdCalls();
    await decide('Keep');
    await see('No reports are waiting');

    await calls.answer(403, REFUSAL);

    await see(REFUSAL.message);
    await see('1 reported comment');
  });

  test('goes with its notice', async () => {
    await staff.deleteNotice(notice);

    await see('No reports are waiting');
  });
});

test.each([
  ['Restore', 'visible'],
  ['Keep hidden', 'hidden'],
])('%s settles a comment that three students hid', async (button, status) => {
  const others = await Promise.all([studentOf(staff, 'ug'), studentOf(staff, 'ug')]);
  await Promise.all([tom, ...others].map((student) => student.report(comment)));
  await openModeration();
  await see('Hidden automatically');

  await decide(button);

  await serverHas(moderation, { reported: [], latest: [{ status }] });
});

test('a comment leads to its notice', async () => {
  await openModeration();

  await tap(QUESTION);

  expect(await screen.findByRole('heading', { name: 'Lab moved' })).toBeOnTheScreen();
});

test("a switch turns one space's comments off", async () => {
  await openModeration();

  await tap('Undergraduates', 'switch');

  await waitFor(() =>
    expect(screen.getByRole('switch', { name: 'Undergraduates' })).not.toBeChecked(),
  );
  await serverHas(() => staff.call('GET', `/departments/${staff.user.departmentId}`), {
    spaces: { ug: { commentsEnabled: false }, pg: { commentsEnabled: true } },
  });
});

test('a flood of comments costs a few fetches, and its last one shows', async () => {
  await openModeration();
  const get = jest.spyOn(http, 'get');

  await Promise.all(Array.from({ length: 40 }, () => tom.comment(notice, 'Me too')));
  await tom.comment(notice, 'The last word');

  await see('The last word');
  expect(get.mock.calls.filter(([url]) => url === '/moderation').length).toBeLessThan(10);
});

test('the comment switches are there after a start with no connection', async () => {
  await openModeration();
  await screen.findByRole('switch', { name: /Alumni/ });
  await goOffline();
  await restartApp();

  await tap(/Moderation/, 'tab');

  expect(await screen.findByRole('switch', { name: /Alumni/ })).toBeChecked();
});
