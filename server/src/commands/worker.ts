import cluster from 'node:cluster';
import { stopRequested, workerNumber } from '../platform/processes';
import { startServer } from '../startServer';
import { runCommand } from './runCommand';

// One of the processes that start.ts supervises.
runCommand(async settings => {
  const stopping = stopRequested();
  const shareOf = (total: number): number =>
    Math.max(1, Math.floor(total / settings.PROCESSES));
  const server = await startServer(
    {
      ...settings,
      DATABASE_POOL_SIZE: shareOf(settings.DATABASE_POOL_SIZE),
      MAX_WAITING_REQUESTS: shareOf(settings.MAX_WAITING_REQUESTS),
    },
    { runsJobs: workerNumber() === 0 },
  );
  await stopping;
  await server.stop();
  cluster.worker?.disconnect();
});
