import { paced } from './paced';

const REST_MS = 2_000;

let task, pace;
beforeEach(() => {
  jest.useFakeTimers();
  task = jest.fn(async () => {});
  pace = paced(task, REST_MS);
  pace.ask();
});

test('the first request runs at once', () => {
  expect(task).toHaveBeenCalledTimes(1);
});

test('a flood of requests runs it once more, after the rest', async () => {
  for (let asked = 0; asked < 100; asked += 1) pace.ask();

  await jest.advanceTimersByTimeAsync(10 * REST_MS);

  expect(task).toHaveBeenCalledTimes(2);
});

test('a slow run is not overtaken', async () => {
  task.mockReturnValue(new Promise(() => {}));
  pace.ask();
  await jest.advanceTimersByTimeAsync(REST_MS);

  pace.ask();
  await jest.advanceTimersByTimeAsync(10 * REST_MS);

  expect(task).toHaveBeenCalledTimes(2);
});

test('nothing runs after a stop', async () => {
  pace.ask();

  pace.stop();
  await jest.advanceTimersByTimeAsync(10 * REST_MS);

  expect(task).toHaveBeenCalledTimes(1);
});
