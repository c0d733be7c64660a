import { Cron } from 'croner';
import { deleteIdleSignInCodes } from './auth/codeQueries';
import { deleteLapsedSessions } from './auth/sessions';
import type { Context } from './context';
import type { Db } from './db/database';
import { sweepFiles } from './files/cleanUp';
import { expireNotices } from './notices/expiry';
import { rebuildSummaries } from './summary/summary';

interface Job {
  name: string;
  schedule: string;
  run(context: Context): Promise<void>;
}

/** Servers in different time zones must agree on when a job is due. */
const IN_UTC = { timezone: 'UTC' };

const JOBS: Job[] = [
  { name: 'expiry', schedule: '*/15 * * * *', run: expireNotices },
  { name: 'unused files', schedule: '@hourly', run: sweepFiles },
  { name: 'summaries', schedule: '@hourly', run: rebuildSummaries },
  { name: 'lapsed sessions', schedule: '@hourly', run: ({ db }) => deleteLapsedSessions(db) },
  { name: 'idle sign-in codes', schedule: '@hourly', run: ({ db }) => deleteIdleSignInCodes(db) },
];

/**
 * A turn lasts until the job is next due, or until a server is launched. Of all the servers, the
 * first to ask for it gets it.
 */
async function claimTurn(db: Db, job: Job, nextDue: Date | null) {
  const claimed = await db.run(
    `INSERT INTO job_turns (job, next_due) VALUES ($1, $2)
     ON CONFLICT (job) DO UPDATE SET next_due = excluded.next_due, claimed_at = now()
     WHERE job_turns.next_due <> excluded.next_due
       OR job_turns.claimed_at < now() - make_interval(secs => $3)`,
    [job.name, nextDue, process.uptime()],
  );
  return claimed > 0;
}

async function takeTurn(context: Context, job: Job) {
  const nextDue = new Cron(job.schedule, IN_UTC).nextRun();
  if (!(await claimTurn(context.db, job, nextDue))) return;
  await job.run(context);
  context.log.info({ job: job.name, nextDue }, 'Ran a job');
}

/** Runs each job now and then on its schedule, one at a time. A failed one waits for its next turn. */
export async function startJobs(context: Context) {
  let lastRun = Promise.resolve();

  function enqueue(job: Job) {
    lastRun = lastRun
      .then(() => takeTurn(context, job))
      .catch((err) => context.log.error({ err, job: job.name }, 'A job failed'));
    return lastRun;
  }

  await Promise.all(JOBS.map(enqueue));
  const timers = JOBS.map(
    (job) => new Cron(job.schedule, { ...IN_UTC, protect: true }, () => enqueue(job)),
  );

  return {
    async close() {
      timers.forEach((timer) => timer.stop());
      await lastRun;
    },
  };
}
