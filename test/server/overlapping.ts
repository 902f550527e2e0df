import { sql } from 'kysely';
import { eventually, outcomeOf } from '.';

/** Holds a section's row until every call has started and is waiting, so that they truly overlap. */
export async function overlapping(world, section, calls) {
  const outcomes = [];
  await world.owner.transaction().execute(async db => {
    await sql`select from sections where id = ${section.id} for update`.execute(
      db,
    );
    for (const call of calls) {
      outcomes.push(outcomeOf(call()));
      await eventually(async () => {
        const waiting = await world.anonymous.sql(
          `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        );
        expect(waiting).toHaveLength(outcomes.length);
      });
    }
  });
  return Promise.all(outcomes);
}
