import { once } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';

const MAX_HEAP_MEGABYTES = 256;
const MAX_WORKING_MS = 60_000;

/** Runs a file of this folder in a thread of its own, until its first message. */
export async function askThread<Answer>(
  file: string,
  workerData: unknown,
): Promise<Answer> {
  const worker = new Worker(join(__dirname, file), {
    workerData,
    execArgv: ['--require', require.resolve('tsx/cjs')],
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });
  const [answer] = await once(worker, 'message', {
    signal: AbortSignal.timeout(MAX_WORKING_MS),
  }).finally(() => worker.terminate());
  return answer as Answer;
}
