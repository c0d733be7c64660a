import { ownerOf } from '../../../../dev/testing/people';
import { useConnectionStore } from '../../../store/connection';
import { retryAction } from './commands';
import { findAction } from './storage';
import {
  drain,
  holdCalls,
  killAndLaunch,
  letQueueReact,
  queued,
  setNetwork,
  signInAndRun,
  states,
  toast,
} from './testing';

const FORBIDDEN = { code: 'forbidden', message: 'Only staff can do that.' };

/** A post whose first call is being held. */
async function postUnderWay() {
  const staff = await ownerOf('Physics');
  const queue = await signInAndRun(staff);
  const calls = holdCalls();
  const id = await queued.post();
  await calls.nextCall();
  return { staff, queue, calls, id };
}

const secondsToNextTry = (id) => (Date.parse(findAction(id).nextTryAt) - Date.now()) / 1000;

async function reconnect() {
  setNetwork(false);
  setNetwork(true);
  await letQueueReact();
}

test('an action backs off for 5 s, 30 s, 2 min and 10 min, and then fails', async () => {
  const { calls, id } = await postUnderWay();

  const waits = [];
  await calls.dropRequest();
  while (findAction(id).state !== 'failed') {
    await letQueueReact();
    waits.push(secondsToNextTry(id));
    await calls.dropRequest();
  }

  expect(waits).toEqual([5, 30, 120, 600]);
  expect(findAction(id).lastError).toBe('The server did not answer');
});

test.each([
  [429, { code: 'too_many_requests', message: 'Wait a few minutes.' }],
  [500, { code: 'server_error', message: 'Something went wrong.' }],
  [502, '<h1>Bad gateway</h1>'],
  [404, '<h1>No such site</h1>'],
  [200, '<h1>Sign in to campus Wi-Fi</h1>'],
])('a %i of %j is tried again', async (status, body) => {
  const { calls, id } = await postUnderWay();

  await calls.answer(status, body);

  expect(secondsToNextTry(id)).toBe(5);
});

test('a call that breaks because the phone lost its network spends no attempt', async () => {
  const { calls, id } = await postUnderWay();
  const call = await calls.nextCall();

  setNetwork(false);
  call.settle(Promise.reject(new Error('No network')));
  await letQueueReact();

  expect(findAction(id)).toMatchObject({ state: 'queued', attempts: 0, lastError: null });
});

test("a refusal fails the action at once, and shows the server's message", async () => {
  const { calls, id } = await postUnderWay();

  await calls.answer(403, FORBIDDEN);
  await letQueueReact();

  expect(findAction(id)).toMatchObject({ state: 'failed', lastError: FORBIDDEN.message });
  expect(toast()).toBe(FORBIDDEN.message);
});

test('a refused action stays failed through a reconnect and a launch', async () => {
  const { calls } = await postUnderWay();
  await calls.answer(403, FORBIDDEN);

  await killAndLaunch(calls);
  await reconnect();

  expect(states()).toEqual(['failed']);
});

test.each([
  ['Retry', ({ id }) => retryAction(id)],
  ['a reconnect', reconnect],
  ['a launch', () => killAndLaunch()],
  ['a return to the app', ({ queue }) => queue.resume()],
])('%s sends an action that ran out of tries', async (_, resume) => {
  const scene = await postUnderWay();
  await scene.calls.stayDown();
  scene.calls.release();

  await resume(scene);
  await drain();

  expect(await scene.staff.board()).toHaveLength(1);
});

test('the time of the next try outlives a restart', async () => {
  const { calls, id } = await postUnderWay();
  await calls.answer503();
  await calls.answer503();

  jest.advanceTimersByTime(10_000);
  await killAndLaunch(calls);
  await letQueueReact();

  expect(secondsToNextTry(id)).toBe(20);
});

test.each([
  ['fell due while timers stood still', 60_000],
  ['seems far off because the clock was set back', -7 * 24 * 3_600_000],
])('a return to the app makes a try that %s', async (_, clockChange) => {
  const { calls, queue } = await postUnderWay();
  await calls.answer503();

  jest.setSystemTime(Date.now() + clockChange);
  queue.resume();
  await letQueueReact();

  expect(states()).toEqual(['sending']);
});

test('a backoff ends when the server answers again after a silence', async () => {
  const { calls } = await postUnderWay();
  await calls.answer503();

  useConnectionStore.setState({ serverAnswers: false });
  useConnectionStore.setState({ serverAnswers: true });
  await letQueueReact();

  expect(states()).toEqual(['sending']);
});

test('a post whose reply is lost appears once, and the next action runs', async () => {
  const { staff, calls } = await postUnderWay();
  await queued.post({ title: 'Next' });

  await calls.loseReply();
  calls.release();
  await drain();

  expect(await staff.board()).toMatchObject([{ title: 'Next' }, { title: 'Lab moved' }]);
  expect(states()).toEqual(['done', 'done']);
});

test('repeating a post does not bring back a notice that a colleague has deleted', async () => {
  const { staff, calls, id } = await postUnderWay();
  await calls.loseReply();

  await staff.deleteNotice({ id });
  await calls.deliver();

  expect(await staff.board()).toEqual([]);
  expect(states()).toEqual(['done']);
});
