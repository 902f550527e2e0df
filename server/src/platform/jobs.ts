import { Logger, run, type Runner } from 'graphile-worker';
import type { Pool } from 'pg';
import { queryBuilder, type Database } from './database/connections';
import type { Mailer } from './mail';
import type { Settings } from './settings';

export interface JobContext {
  /** The owner's connection: a job acts for nobody, so no policy applies. */
  db: Database;
  mailer: Mailer;
  settings: Settings;
}

/** A job that throws is tried again later, with growing waits. */
export interface Job {
  /** A crontab schedule in UTC, for a job that recurs. */
  schedule?: string;
  run(payload: unknown, context: JobContext): Promise<void>;
}

interface WarningLog {
  warn(message: string): void;
}

export function jobLogger(log: WarningLog): Logger {
  return new Logger(() => (level, message) => {
    if (['error', 'warning'].includes(level)) {
      log.warn(message);
    }
  });
}

export function startJobs(
  jobs: Record<string, Job>,
  {
    pool,
    log,
    ...services
  }: Omit<JobContext, 'db'> & { pool: Pool; log: WarningLog },
): Promise<Runner> {
  const context = { ...services, db: queryBuilder(pool) };
  const named = Object.entries(jobs);
  return run({
    pgPool: pool,
    concurrency: 3,
    noHandleSignals: true,
    // Stopping waits for a job to be marked as done only when the marks go in batches.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: jobLogger(log),
    taskList: Object.fromEntries(
      named.map(([name, job]) => [
        name,
        (payload: unknown) => job.run(payload, context),
      ]),
    ),
    crontab: named
      .flatMap(([name, { schedule }]) =>
        schedule ? `${schedule} ${name}` : [],
      )
      .join('\n'),
  });
}
