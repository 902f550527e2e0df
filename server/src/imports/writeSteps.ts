import { sql } from 'kysely';
import { reasonsOf } from '../platform/http/errors';
import type { PlacedStep, Run } from './planBatch';

/**
 * Writes the steps at once. If the database refuses, each half is tried by
 * itself, until every refusal is down to its row and all other rows are in.
 */
export async function writeSteps(steps: PlacedStep[], run: Run): Promise<void> {
  const { kind, sheet, context, tally } = run;
  const [first] = steps;
  if (!first || tally.isFull) {
    return;
  }
  await sql`savepoint steps`.execute(context.db);
  try {
    await kind.write(
      steps.map(step => step.write),
      context,
    );
    await sql`release steps`.execute(context.db);
  } catch (error) {
    const reasons = reasonsOf(error as Error);
    if (!reasons) {
      throw error;
    }
    await sql`rollback to steps`.execute(context.db);
    await sql`release steps`.execute(context.db);
    if (steps.length > 1) {
      const middle = Math.ceil(steps.length / 2);
      await writeSteps(steps.slice(0, middle), run);
      await writeSteps(steps.slice(middle), run);
    } else {
      tally.fault(reasons.map(reason => sheet.place(reason, first.line)));
    }
  }
}
