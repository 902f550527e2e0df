import type { Route } from '@aulario/contract';
import { sql } from 'kysely';
import type { Database } from '../../server/src/platform/database/connections';
import { chance, pick } from '../seededRandom';
import { UNKNOWN_ID, type Chooser, type Place } from './sampleInput';

/** A few real ids of each table that has any. */
export type KnownIds = Record<string, string[]>;

const IDS_PER_TABLE = 8;

// Any other name is that of a table: `sectionId` and `/sections/:id` lead to `sections`.
const TABLES: [name: RegExp, table: string][] = [
  [/teacher|member|owner|director/, 'users'],
  [/^plans$/, 'study_plans'],
  [/^records$/, 'student_records'],
  [/results$/, 'course_results'],
  [/^devices$/, 'sessions'],
];

/** Prefers the records that name `userId`, where a table has any. */
export async function readKnownIds(
  owner: Database,
  userId = UNKNOWN_ID,
): Promise<KnownIds> {
  const tables = await sql<{ name: string }>`
    select relname as name from pg_class c join pg_attribute on attrelid = c.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r'
      and attname = 'id' and atttypid = 'uuid'::regtype
    order by relname`.execute(owner);
  const known: KnownIds = {};
  for (const { name } of tables.rows) {
    const { rows } = await sql<{ id: string; own: boolean }>`
      select id, strpos(t::text, ${userId}) > 0 and id <> ${userId} as own
      from ${sql.table(name)} t order by ctid desc`.execute(owner);
    const own = rows.filter(row => row.own);
    if (rows.length > 0) {
      known[name] = (own.length > 0 ? own : rows)
        .slice(0, IDS_PER_TABLE)
        .map(({ id }) => id);
    }
  }
  return known;
}

function nameAt({ path }: Route, place: Place): string {
  const field = String(place.findLast(key => typeof key === 'string'));
  const name =
    field === 'id'
      ? (/([\w-]+)\/:id/.exec(path)?.[1] ?? '')
      : field.replace(/Ids?$/, 's').replace(/[A-Z]/g, '-$&');
  return name.toLowerCase().replaceAll('-', '_').replace(/sss$/, 'sses');
}

function tableAt(
  known: KnownIds,
  route: Route,
  place: Place,
): string | undefined {
  const name = nameAt(route, place);
  return [
    name,
    TABLES.find(([pattern]) => pattern.test(name))?.[1],
    name.split('_').at(-1),
  ].find(table => table && table in known);
}

/** Fills an input with real ids. Where a name tells no table, it takes an id of any. */
export function choosing(known: KnownIds, route: Route, seed: string): Chooser {
  const among: Chooser['among'] = (options, place) =>
    pick(options, seed, ...place);
  return {
    among,
    includes: place =>
      !place.includes('cursor') && chance(seed, 'has', ...place) < chance(seed),
    id: place => {
      const table =
        tableAt(known, route, place) ?? among(Object.keys(known), []);
      return among(known[table] ?? [], place);
    },
  };
}
