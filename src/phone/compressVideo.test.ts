import { waitFor } from '@testing-library/react-native';
import { compressVideo } from './compressVideo';
import { putFile, setUpStrictDisk } from './testing/disk';

let mockJobs = [];

/** Like Android just after a job starts: cancelling it neither stops it nor settles its promise. */
jest.mock('react-native-compressor', () => ({
  Video: {
    compress: (uri, options, report) =>
      new Promise((finish, fail) => {
        options.getCancellationId(String(mockJobs.length));
        mockJobs.push({ uri, options, report, finish, fail, isCancelled: false });
      }),
    cancelCompression: (id) => (mockJobs[id].isCancelled = true),
  },
}));

setUpStrictDisk();

const INPUT = 'file:///mock/document/store/drafts/a.mov';
const OUTPUT = 'file:///mock/cache/b.mp4';

let controllers = [];

function ask(onProgress = () => {}) {
  const controller = new AbortController();
  controllers.push(controller);
  const result = compressVideo(INPUT, { signal: controller.signal, onProgress });
  return { outcome: result.catch((error) => error.message), cancel: () => controller.abort() };
}

async function start(onProgress?) {
  const jobNumber = mockJobs.length;
  const request = ask(onProgress);
  await waitFor(() => expect(mockJobs[jobNumber]).toBeDefined());
  return { ...request, job: mockJobs[jobNumber] };
}

afterEach(() => {
  controllers.forEach((controller) => controller.abort());
  controllers = [];
  mockJobs = [];
});

test('the result is the compressed file', async () => {
  const { job, outcome } = await start();

  job.finish(OUTPUT);

  expect(await outcome).toBe(OUTPUT);
});

test('a video keeps enough pixels to read a slide', async () => {
  const { job } = await start();

  expect(job.options.maxSize).toBe(1280);
});

test('progress is passed on', async () => {
  const onProgress = jest.fn();
  const { job } = await start(onProgress);

  job.report(0.35);

  expect(onProgress).toHaveBeenCalledWith(0.35);
});

test('cancelling stops the job and rejects without waiting for it', async () => {
  const { job, outcome, cancel } = await start();

  cancel();

  expect(await outcome).toBe('Compression was cancelled.');
  expect(job.isCancelled).toBe(true);
});

test('what a cancelled job still makes is deleted', async () => {
  const { job, cancel } = await start();
  const output = putFile(OUTPUT);

  cancel();
  job.finish(OUTPUT);

  await waitFor(() => expect(output.exists).toBe(false));
});

test('a video cancelled while it waits for its turn is never started', async () => {
  const first = await start();
  const second = ask();

  second.cancel();
  first.job.finish(OUTPUT);

  expect(await second.outcome).toBe('Compression was cancelled.');
  expect(mockJobs).toMatchObject([{ isCancelled: false }]);
});

test('videos are compressed one at a time', async () => {
  ask();
  ask();
  await waitFor(() => expect(mockJobs).toHaveLength(1));

  mockJobs[0].fail(new Error('No video track'));

  await waitFor(() => expect(mockJobs).toHaveLength(2));
});
