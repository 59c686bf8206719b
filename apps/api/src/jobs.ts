import PgBoss from 'pg-boss';
import { whileMigrationLocked } from './database/data-source';
import { watchedPool } from './database/watched-client';
import { forgetExpiredSignIns } from './modules/auth/sessions.service';
import { billFinishedMonths } from './modules/passes/passes.service';
import { clearAbandonedUploads } from './modules/photos/photo-files.service';
import { purgeOldHistory } from './modules/retention/retention.service';
import { flagMissingPhotos } from './modules/review/missing-photos.service';
import { sendQueuedStatements } from './modules/statements/letters.service';
import { enterDueBookings } from './modules/waits/bookings.service';
import type { Context } from './shared/context';
import { jobRuns } from './shared/metrics';
import { forgetLapsedLimits } from './shared/rate-limit';

/** Each catches up on all that is due, so a run that fails or is missed needs no retry of its own. */
const jobs = [
  { name: 'enter-due-bookings', cron: '* * * * *', run: enterDueBookings },
  { name: 'send-statements', cron: '* * * * *', run: sendQueuedStatements },
  { name: 'flag-missing-photos', cron: '*/5 * * * *', run: flagMissingPhotos },
  { name: 'bill-passes', cron: '7 * * * *', run: billFinishedMonths },
  { name: 'purge-old-history', cron: '17 * * * *', run: purgeOldHistory },
  { name: 'clear-abandoned-uploads', cron: '27 * * * *', run: clearAbandonedUploads },
  { name: 'forget-expired-sign-ins', cron: '37 * * * *', run: forgetExpiredSignIns },
  { name: 'forget-lapsed-limits', cron: '47 * * * *', run: forgetLapsedLimits },
];

/** Every server offers to run the scheduled jobs, and pg-boss hands each run to one of them. */
export async function startJobs(context: Context) {
  const { db, log, settings } = context;
  const boss = new PgBoss({
    connectionString: settings.DATABASE_URL,
    application_name: 'keystand-jobs',
    max: 2,
    ...watchedPool,
  });
  boss.on('error', (error) => log.warn({ err: error }, 'The job queue failed; trying again'));

  // pg-boss makes tables here, which servers that start together could deadlock over.
  await whileMigrationLocked(db, async () => {
    await boss.start();
    for (const { name, cron } of jobs) {
      await boss.createQueue(name, { name, policy: 'stately', retryLimit: 0, expireInMinutes: 50 });
      await boss.schedule(name, cron);
    }
  });

  for (const { name, run } of jobs) {
    await boss.work(name, async ([job]) => {
      try {
        await run(context);
        jobRuns.inc({ name, outcome: 'done' });
        log.info({ job: name, runId: job?.id }, 'Job done');
      } catch (error) {
        jobRuns.inc({ name, outcome: 'failed' });
        log.error({ job: name, runId: job?.id, err: error }, 'Job failed');
      }
    });
  }
  return boss;
}
