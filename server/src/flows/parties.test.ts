import { sql } from 'kysely';
import { eventually, sharedWorld } from '../../../test/server';

// A flow of the test's own, in which every party can be set at will.
const MEMO = {
  ownerRole: 'legal_officer',
  states: { open: { pending: true }, done: {} },
  moves: {
    approve: { from: ['open'], to: 'done', by: ['approver'] },
    close: { from: ['open'], to: 'done', by: ['owner'], comment: 'required' },
  },
};

const world = sharedWorld();
let registrar, lawyer, officer;
beforeAll(async () => {
  await sql`
    create table memos (
      id uuid default gen_random_uuid(), state text default 'open', name text default 'Memo', steps int default 1,
      since timestamptz default now(), owner_id uuid, approver_role text, watcher_ids uuid[]
    );
    create view internal.memo_flow as select * from memos;
    create function internal.move_memo(uuid, text, text, text) returns void language sql as $$
      update memos set steps = steps - 1, since = now(), state = case steps when 1 then $3 else state end
      where id = $1
    $$;
    create or replace function internal.flow_definition(p_subject text) returns jsonb language sql immutable
    return ${sql.lit(JSON.stringify({ memo: MEMO }))}::jsonb -> p_subject;
    call internal.unite_views('flow');
    call internal.write_flow_record()`.execute(world.owner);
  registrar = await world.given.person(['registrar']);
  lawyer = await world.given.person(['legal_officer']);
  officer = await world.given.person(['research_officer']);
});

const memoWith = fields =>
  world.owner
    .insertInto('memos')
    .values(fields)
    .returning('id')
    .executeTakeFirst();
const move = (person, name, { id }, comment = null, since = null) =>
  person
    .sql(`select app.make_move('memo', $1, $2, $3, $4)`, [
      id,
      name,
      comment,
      since,
    ])
    .then(
      () => 'ok',
      error => error.message,
    );
const logOf = (person, { id }) =>
  person.sql('select from change_log where subject_id = $1', [id]);

it('keeps a record without an owner within its office', async () => {
  const former = await world.given.person(['teacher']);
  const memo = await memoWith({ watcherIds: [former.id] });
  expect(await move(registrar, 'approve', memo)).toBe('forbidden');
  expect(await move(lawyer, 'close', memo, ' ')).toBe('required');
  expect(await move(lawyer, 'close', memo, 'Settled')).toBe('ok');
  expect(await logOf(lawyer, memo)).toHaveLength(1);
  for (const outsider of [registrar, former]) {
    expect(await logOf(outsider, memo)).toEqual([]);
    expect(await outsider.sql('select from notifications')).toEqual([]);
  }
});

it('cannot be moved by an owner who lacks the role', async () => {
  const owner = await world.given.person(['teacher']);
  expect(
    await move(owner, 'close', await memoWith({ ownerId: owner.id }), 'Done'),
  ).toBe('forbidden');
});

it("lets an office decide, and the registrar on its only member's record", async () => {
  const approverRole = 'research_officer';
  const others = await memoWith({ approverRole, ownerId: lawyer.id });
  const own = await memoWith({ approverRole, ownerId: officer.id });
  expect(await move(registrar, 'approve', others)).toBe('forbidden');
  expect(await move(officer, 'approve', others)).toBe('ok');
  expect(await move(officer, 'approve', own)).toBe('forbidden');
  expect(await move(registrar, 'approve', own)).toBe('ok');
});

it('passes one step for an approval sent twice, and tells the watchers', async () => {
  const watcher = await world.given.person(['student']);
  const memo = await memoWith({
    steps: 2,
    approverRole: 'registrar',
    ownerId: lawyer.id,
    watcherIds: [watcher.id],
  });
  const both = await world.owner.transaction().execute(async holder => {
    await sql`select from memos for update`.execute(holder);
    const sent = [1, 2].map(() => move(registrar, 'approve', memo));
    const blocked = sql`select from pg_stat_activity where datname = current_database() and pg_blocking_pids(pid) <> '{}'`;
    await eventually(async () =>
      expect((await blocked.execute(world.owner)).rows).toHaveLength(2),
    );
    return sent;
  });
  expect((await Promise.all(both)).sort()).toEqual(['move_out_of_order', 'ok']);
  expect(await move(registrar, 'approve', memo)).toBe('step_repeated');
  const { since } = await world.owner
    .selectFrom('memos')
    .select('since')
    .where('id', '=', memo.id)
    .executeTakeFirst();
  expect(await move(registrar, 'approve', memo, null, since)).toBe('ok');
  expect(
    await watcher.sql('select kind from notifications order by created_at'),
  ).toEqual([{ kind: 'step_passed' }, { kind: 'state_changed' }]);
});
