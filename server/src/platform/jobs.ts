import { Logger, run, type Runner } from 'graphile-worker';
import { sql } from 'kysely';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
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

/** A job that throws is tried again later, with growing waits. One that is cut short runs again. */
export interface Job {
  /** A crontab schedule in UTC, for a job that recurs. */
  schedule?: string;
  run(payload: unknown, context: JobContext): Promise<void>;
}

interface WarningLog {
  warn(message: string): void;
}

type JobServices = Omit<JobContext, 'db'> & { pool: Pool; log: WarningLog };

const RESTART_DELAY_MS = 2000;

export function jobLogger(log: WarningLog): Logger {
  return new Logger(() => (level, message) => {
    if (['error', 'warning'].includes(level)) {
      log.warn(message);
    }
  });
}

/** A job held for a minute is taken to have lost its process. The queue would wait four hours. */
export const releaseAbandoned: Job = {
  schedule: '* * * * *',
  run: async (_payload, { db }) => {
    await sql`select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_at < now() - interval '1 minute'
    ))`.execute(db);
  },
};

function startRunner(
  jobs: Record<string, Job>,
  { pool, log, ...services }: JobServices,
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

/** A runner gives up when it loses the database in the middle of a job, so another takes its place. */
export function startJobs(
  jobs: Record<string, Job>,
  services: JobServices,
): { stop(): Promise<void> } {
  const stopping = new AbortController();
  const { signal } = stopping;
  const stopped = once(signal, 'abort');

  async function runUntilEnded(): Promise<void> {
    const runner = await startRunner(jobs, services);
    await Promise.race([runner.promise, stopped]);
    if (signal.aborted) {
      await runner.stop();
    }
  }

  async function keepRunning(): Promise<void> {
    while (!signal.aborted) {
      await runUntilEnded().catch((error: Error) =>
        services.log.warn(`Jobs are not running: ${error.message}`),
      );
      await pause(RESTART_DELAY_MS, undefined, { signal }).catch(() => {});
    }
  }

  const running = keepRunning();
  return {
    stop: () => {
      stopping.abort();
      return running;
    },
  };
}
