import { routes, type Routes } from '@aulario/contract';
import { handlers } from './handlers';
import { createImporter } from './imports/importer';
import { jobs } from './jobs';
import {
  openPool,
  ownerLogin,
  queryBuilder,
  requestLogin,
} from './platform/database/connections';
import { shedExcessLoad } from './platform/http/capacity';
import { createHttpServer } from './platform/http/createHttpServer';
import { serveRoute, type AnyHandler } from './platform/http/serveRoute';
import { startJobs } from './platform/jobs';
import { createMailer } from './platform/mail';
import type { Settings } from './platform/settings';

export interface RunningServer {
  url: string;
  /** Finishes the requests and jobs under way, then closes everything. */
  stop(): Promise<void>;
}

const JOB_CONNECTIONS = 3;

/** Serves the API and runs background jobs, on a database that is already prepared. */
export async function startServer(
  settings: Settings,
  { runsJobs = true } = {},
): Promise<RunningServer> {
  const app = await createHttpServer(settings);
  const warn = (error: Error): void => app.log.warn(error);
  const pool = openPool(
    {
      ...requestLogin(settings),
      max: settings.DATABASE_POOL_SIZE,
      // A new connection has planned nothing, so its first requests take several times as long.
      idleTimeoutMillis: 0,
    },
    warn,
  );
  const jobPool = openPool(
    { ...ownerLogin(settings), max: JOB_CONNECTIONS },
    warn,
  );
  const mailer = createMailer(settings);
  const importer = createImporter(settings, warn);
  const services = { settings, mailer, importer, pool, db: queryBuilder(pool) };
  shedExcessLoad(app, pool, settings.MAX_WAITING_REQUESTS);

  const byArea = handlers as Record<string, Record<string, unknown>>;
  for (const [area, areaRoutes] of Object.entries<Routes>(routes)) {
    for (const [name, route] of Object.entries(areaRoutes)) {
      serveRoute(
        app,
        { area, route, handler: byArea[area]?.[name] as AnyHandler },
        services,
      );
    }
  }

  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  const runner = runsJobs
    ? startJobs(jobs, {
        settings,
        mailer,
        pool: jobPool,
        log: app.log,
      })
    : undefined;
  return {
    url,
    stop: async () => {
      await Promise.all([app.close(), runner?.stop()]);
      await Promise.all([importer.stop(), pool.end(), jobPool.end()]);
    },
  };
}
