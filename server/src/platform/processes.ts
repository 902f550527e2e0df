import cluster from 'node:cluster';
import { setTimeout as pause } from 'node:timers/promises';

const RESTART_DELAY_MS = 1000;

// Under larger limits, V8 lets the heap grow to four times what is in use before it collects.
const HEAP_LIMITS = ['--max-old-space-size=1024', '--max-semi-space-size=8'];

// Or glibc keeps, for each thread, the memory that a photo took.
const MALLOC_LIMIT = { MALLOC_ARENA_MAX: 2 };

/** In the form of the workers' own lines. */
function logError(msg: string): void {
  console.log(
    JSON.stringify({ level: 50, time: Date.now(), pid: process.pid, msg }),
  );
}

/** Later signals are ignored, since a terminal or systemd sends one to every process. */
export function stopRequested(): Promise<unknown> {
  return new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
}

/** From 0. A replacement has the number of the worker that died. */
export function workerNumber(): number {
  return Number(process.env.AULARIO_WORKER);
}

/**
 * Keeps `count` processes running `entry` on one port, until a signal asks them to finish.
 * It fails if one of the first cannot start, as when the port is taken.
 */
export async function superviseWorkers(
  entry: string,
  count: number,
): Promise<void> {
  let isStopping = false;
  let couldNotStart = false;

  function stop(): void {
    isStopping = true;
    for (const worker of Object.values(cluster.workers ?? {})) {
      worker?.process.kill('SIGTERM');
    }
  }

  async function keepRunning(number: number): Promise<void> {
    let hasListened = false;
    while (!isStopping) {
      const worker = cluster.fork({ ...MALLOC_LIMIT, AULARIO_WORKER: number });
      worker.once('listening', () => (hasListened = true));
      // A message to a dying worker fails, and its exit is reported below.
      worker.on('error', () => {});
      const cause = await new Promise(resolve =>
        worker.once('exit', (code, signal) => resolve(signal ?? code)),
      );
      if (isStopping) {
        return;
      }
      // One that was killed while starting says nothing about the rest.
      if (!hasListened && cause !== 'SIGKILL') {
        couldNotStart = true;
        return stop();
      }
      logError(
        `Process ${worker.process.pid} ended (${cause}), and will be replaced`,
      );
      await pause(RESTART_DELAY_MS);
    }
  }

  // Workers inherit the environment, so they need not look for .env again.
  const flags = process.execArgv.filter(flag => !flag.startsWith('--env-file'));
  cluster.setupPrimary({
    exec: entry,
    execArgv: [...HEAP_LIMITS, ...flags],
  });
  stopRequested().then(stop);
  await Promise.all([...Array(count).keys()].map(keepRunning));
  if (couldNotStart) {
    throw new Error('The server could not start');
  }
}
