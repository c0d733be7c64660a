import { afterEach, expect, test, vi } from 'vitest';
import { startJobs } from './jobs';
import { age, boardWithNotice, context, missJobTurns, storedTextOf } from './testing';

afterEach(() => vi.useRealTimers());

/** Starts the jobs, makes a change after their first run, and lets the minutes pass. */
async function runJobsFor(minutes, change, jobContext = context) {
  await missJobTurns();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  const jobs = await startJobs(jobContext);
  await change();
  vi.advanceTimersByTime(minutes * 60_000);
  await jobs.close();
  vi.useRealTimers();
}

test('a notice is erased within 15 minutes of expiring', async () => {
  const { notice } = await boardWithNotice();

  await runJobsFor(15, () => age(notice, '7 days'));

  expect(await storedTextOf(notice)).toBe('');
});

test('the summary catches up within an hour', async () => {
  const { student, notice } = await boardWithNotice();

  await runJobsFor(60, () => student.react(notice, '👍'));

  expect(await student.get('/summary')).toMatchObject({ totalReactions: 1 });
});

test('a job that failed runs again at its next turn', async () => {
  const { notice } = await boardWithNotice();
  const transaction = vi.fn(context.db.transaction).mockRejectedValueOnce(new Error('Down'));
  const failingOnce = { ...context, db: { ...context.db, transaction } };

  await runJobsFor(15, () => age(notice, '7 days'), failingOnce);

  expect(await storedTextOf(notice)).toBe('');
});
