import { act, screen } from '@testing-library/react-native';
import { goOffline, see, tap } from '../../../dev/testing/app';
import { serverEvents } from '../../shared/api/socket';
import { boardWithNotice, openNoticeAs, serverHas } from '../../shared/menus/testing/steps';
import { holdCalls } from '../../shared/offline/queue/testing/network';

const NONE = { '👍': 0, '❤️': 0, '😮': 0, '✅': 0 };

let mira, tom, notice;
beforeEach(async () => {
  ({ mira, tom, notice } = await boardWithNotice());
  await mira.view(notice);
  await openNoticeAs(mira);
});

const react = (name) => tap(name, 'checkbox');
const seeReaction = async (name, { mine }) =>
  expect(await screen.findByRole('checkbox', { name, checked: mine })).toBeOnTheScreen();

test('a reaction shows before the server answers', async () => {
  holdCalls();

  await react('Thumbs up, 0');

  await seeReaction('Thumbs up, 1', { mine: true });
});

test('a second tap takes it back', async () => {
  await react('Thumbs up, 0');
  await serverHas(mira.board, [{ myReaction: '👍' }]);

  await react('Thumbs up, 1');

  await serverHas(mira.board, [{ myReaction: null, reactionCounts: NONE }]);
  await seeReaction('Thumbs up, 0', { mine: false });
});

test('the last of several quick taps stands', async () => {
  const calls = holdCalls();
  await react('Thumbs up, 0');
  await react('Heart, 0');
  await react('Noted, 0');

  calls.release();

  await serverHas(mira.board, [{ myReaction: '✅', reactionCounts: { ...NONE, '✅': 1 } }]);
  await seeReaction('Noted, 1', { mine: true });
  await seeReaction('Heart, 0', { mine: false });
});

test('a reaction is not counted twice when its event beats its reply', async () => {
  holdCalls();
  await react('Thumbs up, 0');
  const counts = { viewCount: 7, reactionCounts: { ...NONE, '👍': 1 } };

  act(() => serverEvents.emit({ type: 'counts.changed', noticeId: notice.id, ...counts }));

  await see('7 views');
  await seeReaction('Thumbs up, 1', { mine: true });
});

test("somebody else's reaction at the same moment is counted too", async () => {
  await Promise.all([react('Heart, 0'), tom.react(notice, '❤️')]);

  await seeReaction('Heart, 2', { mine: true });
});

test('a reaction that fails is rolled back', async () => {
  const calls = holdCalls();
  await react('Thumbs up, 0');
  await calls.untilHeld();

  await calls.answer503();

  await see('The server is busy.');
  await seeReaction('Thumbs up, 0', { mine: false });
});

test('reacting needs a connection', async () => {
  await goOffline();

  await react('Thumbs up, 0');

  await see("You're offline");
  await seeReaction('Thumbs up, 0', { mine: false });
});
