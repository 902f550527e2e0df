import { sql } from 'kysely';
import { choosing } from '../../dev/sweeps/knownIds';
import { labelOf, sendProbe } from '../../dev/sweeps/probe';
import { sampleInput, UNKNOWN_ID } from '../../dev/sweeps/sampleInput';

const mayCall = ({ roles }, { access }) =>
  access === 'signedIn' || roles.some(role => access.includes(role));

/** The calls that succeed when a person tries these routes on the known records. */
export async function acceptedCalls(world, person, routes, known, tries = 6) {
  const accepted = [];
  for (const route of routes.filter(each => mayCall(person, each))) {
    const inputs = Array.from({ length: tries }, (_input, seed) =>
      sampleInput(route, choosing(known, route, seed)),
    )
      // A PATCH that names no field only reads.
      .filter(
        ({ body }) => route.method !== 'PATCH' || Object.keys(body).length > 0,
      )
      // A workbook is compressed, which would hide what it holds.
      .map(input =>
        JSON.stringify({ ...input, query: { ...input.query, format: 'csv' } }),
      );
    // Afresh, since one of the routes signs out.
    const { accessToken } = (await world.signedIn(person)).tokens;
    const answers = await Promise.all(
      [...new Set(inputs)].map(async sent => ({
        label: labelOf(route),
        sent,
        ...(await sendProbe(world.url, accessToken, route, JSON.parse(sent))),
      })),
    );
    expect(
      answers.filter(({ status }) => status === 401 || status >= 500),
    ).toEqual([]);
    accepted.push(...answers.filter(({ status }) => status < 400));
  }
  return accepted;
}

export const rowsOf = async (world, query) =>
  (await sql.raw(query).execute(world.owner)).rows;

/** Each table or view on which requests have the privilege, with the columns that it covers. */
const grantedOn = (person, privilege) =>
  person.sql(
    `select c.oid::regclass::text as name, relkind = 'r' as "isTable",
      array_agg(quote_ident(attname)) as columns
    from pg_class c join pg_attribute on attrelid = c.oid and attnum > 0 and not attisdropped
    where relnamespace::regnamespace::text in ('public', 'app') and relkind in ('r', 'v', 'm', 'p')
      and case $1 when 'delete' then has_table_privilege(c.oid, $1)
        else has_column_privilege(c.oid, attnum, $1) end
    group by c.oid order by 1`,
    [privilege],
  );

const REFUSALS = ['42501', 'AU001'];

const unlessRefused = query =>
  query.catch(error =>
    REFUSALS.includes(error.code) ? [] : Promise.reject(error),
  );

/** Every table and view that requests may read, with the rows that a person gets, as text. */
export async function readableRows(person) {
  const relations = await grantedOn(person, 'select');
  for (const relation of relations) {
    const { name, columns } = relation;
    const found = await unlessRefused(
      person.sql(`select row(${columns})::text from ${name}`),
    );
    relation.rows = found.map(({ row }) => row);
  }
  return relations;
}

// No statement reads a column, which would also bring in the policies for reading.
const WRITES = {
  insert: ({ name, columns }, sample) => [
    `insert into ${name} (${columns}) select ${columns}
    from json_populate_recordset(null::${name}, $sample$${sample}$sample$)`,
  ],
  update: ({ name, columns }) =>
    columns.map(column => `update ${name} set ${column} = default`),
  delete: ({ name }) => [`delete from ${name}`],
};

/** The writes that get past the policies to a row, such as `delete rooms`. None is kept. */
export async function reachingWrites(world, person) {
  const reaching = new Set();
  for (const [privilege, statementsFor] of Object.entries(WRITES)) {
    for (const relation of await grantedOn(person, privilege)) {
      const [{ sample }] = await rowsOf(
        world,
        `select coalesce(json_agg(t), '[]')::text as sample from (table ${relation.name} limit 1) t`,
      );
      for (const statement of statementsFor(relation, sample)) {
        await unlessRefused(
          person.sql(
            `do $try$ begin ${statement}; assert not found; end $try$`,
          ),
        ).catch(() => reaching.add(`${privilege} ${relation.name}`));
      }
    }
  }
  return [...reaching];
}

/** The definer functions whose answer about one of these ids differs from that about an unknown one. */
export async function tellingFunctions(person, ids) {
  const functions = await person.sql(`
    select oid::regproc::text as name from pg_proc
    where pronamespace = 'app'::regnamespace and prosecdef
      and pronargs = 1 and proargtypes[0] = 'uuid'::regtype
    order by 1`);
  const telling = [];
  for (const { name } of functions) {
    await person
      .sql(
        `do $try$ declare v_id uuid; v_told text[]; v_usual text[]; begin
          foreach v_id in array '{${UNKNOWN_ID},${ids}}'::uuid[] loop
            begin
              v_told := array(select ${name}(v_id)::text);
            exception when sqlstate 'AU001' then
              v_told := '{refused}';
            end;
            v_usual := coalesce(v_usual, v_told);
            assert v_told = v_usual;
          end loop;
        end $try$`,
      )
      .catch(() => telling.push(name));
  }
  return telling;
}
