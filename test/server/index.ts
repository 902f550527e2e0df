import { setTimeout as pause } from 'node:timers/promises';
import { RefusedCall } from '../../dev/apiClient';
import { startWorld, type World } from './world';

export { outcomeOf } from '../../dev/apiClient';
export { daysFromToday } from './given';

/** One world for the whole test file. */
export function sharedWorld(): World {
  const world = {} as World;
  beforeAll(async () => {
    Object.assign(world, await startWorld());
  });
  afterAll(() => world.stop());
  return world;
}

/** The problem with which a call is refused. Fails if the call succeeds. */
export async function refusalOf(call: Promise<unknown>) {
  const outcome = await call.catch(error =>
    error instanceof RefusedCall ? error : Promise.reject(error),
  );
  if (!(outcome instanceof RefusedCall)) {
    throw new Error(`Expected a refusal, but got ${JSON.stringify(outcome)}`);
  }
  return outcome.problem;
}

/** Repeats assertions until they hold, for what a background job does. */
export async function eventually(check: () => unknown, tries = 200) {
  try {
    return await check();
  } catch (error) {
    if (tries === 0) {
      throw error;
    }
    await pause(100);
    return eventually(check, tries - 1);
  }
}
