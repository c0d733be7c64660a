import { throttle } from './throttle';

const PAUSE_MS = 2_000;

let task, throttled;
beforeEach(() => {
  jest.useFakeTimers();
  task = jest.fn(async () => {});
  throttled = throttle(task, PAUSE_MS);
  throttled.request();
});

test('the first request runs at once', () => {
  expect(task).toHaveBeenCalledTimes(1);
});

test('a flood of requests runs it once more, after the pause', async () => {
  for (let asked = 0; asked < 100; asked += 1) throttled.request();

  await jest.advanceTimersByTimeAsync(10 * PAUSE_MS);

  expect(task).toHaveBeenCalledTimes(2);
});

test('a slow run is not overtaken', async () => {
  task.mockReturnValue(new Promise(() => {}));
  throttled.request();
  await jest.advanceTimersByTimeAsync(PAUSE_MS);

  throttled.request();
  await jest.advanceTimersByTimeAsync(10 * PAUSE_MS);

  expect(task).toHaveBeenCalledTimes(2);
});

test('nothing runs after a stop', async () => {
  throttled.request();

  throttled.stop();
  await jest.advanceTimersByTimeAsync(10 * PAUSE_MS);

  expect(task).toHaveBeenCalledTimes(1);
});
