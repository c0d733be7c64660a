import { Cron } from 'croner';
import { deleteIdleSignInCodes } from './auth/codeQueries';
import { deleteLapsedSessions } from './auth/sessions';
import type { Context } from './context';
import { sweepFiles } from './files/cleanUp';
import { expireNotices } from './notices/expiry';
import { rebuildSummaries } from './summary/summary';

interface Job {
  name: string;
  schedule: string;
  /** Must be safe to run on several servers at once. */
  run(context: Context): Promise<void>;
}

const JOBS: Job[] = [
  { name: 'expiry', schedule: '*/15 * * * *', run: expireNotices },
  { name: 'unused files', schedule: '@hourly', run: sweepFiles },
  { name: 'summaries', schedule: '@hourly', run: rebuildSummaries },
  { name: 'lapsed sessions', schedule: '@hourly', run: ({ db }) => deleteLapsedSessions(db) },
  { name: 'idle sign-in codes', schedule: '@hourly', run: ({ db }) => deleteIdleSignInCodes(db) },
];

/** Runs each job now and then on its schedule, one at a time. A failed one waits for its next turn. */
export async function startJobs(context: Context) {
  let lastRun = Promise.resolve();

  function runInTurn(job: Job) {
    lastRun = lastRun
      .then(() => job.run(context))
      .catch((err) => context.log.error({ err, job: job.name }, 'A job failed'));
    return lastRun;
  }

  await Promise.all(JOBS.map(runInTurn));
  const timers = JOBS.map((job) => new Cron(job.schedule, { protect: true }, () => runInTurn(job)));

  return {
    async close() {
      timers.forEach((timer) => timer.stop());
      await lastRun;
    },
  };
}
