import { sharedWorld } from '../../../test/server';
import { givenRecords, tablesOf } from '../../../test/server/given';
import { refreshStandings } from '../progress/refreshStandings';

const world = sharedWorld();

const refresh = () => refreshStandings.run(null, { db: world.owner });

async function givenProgram() {
  const { given } = world;
  const program = await given.program();
  const plan = await given.plan(program, { A: { credits: 4 }, B: {} });
  const [first, second] = [await given.term(), await given.term()];
  const { reports } = program.director.api;
  const list = async query =>
    (
      await reports.listLowAverages({ query: { termId: first.id, ...query } })
    ).items.map(({ fullName, average }) => `${fullName} ${average}`);
  return {
    ...{ ...plan.courses, first, second, reports },
    student: fullName => given.student(plan, first, { fullName }),
    /** The list must be the same whether or not the job has caught up. */
    async low(query = {}) {
      const before = await list(query);
      await refresh();
      expect(await list(query)).toEqual(before);
      return before;
    },
  };
}

test("lists the transcript's averages that are below 3.0, the lowest first", async () => {
  const { given } = world;
  const { A, B, first, second, student, low, reports } = await givenProgram();
  const [ana, beto, caro] = [
    await student('Ana'),
    await student('Beto'),
    await student('Caro'),
  ];
  await student('Without results');
  await given.result(ana, A, first, 2);
  await given.result(ana, B, first, 4);
  await given.result(beto, A, first, 1.5);
  await given.result(beto, B, first, null);
  // 2.9968, which the transcript shows as 3.00.
  await given.result(caro, { ...A, credits: 30 }, first, 3);
  await given.result(caro, { ...B, credits: 1 }, first, 2.9);
  expect(await low()).toEqual(['Beto 1.5', 'Ana 2.86']);

  await given.result(ana, A, second, 3.5);
  expect(await low()).toEqual(['Beto 1.5']);
  expect(await low({ basis: 'term' })).toEqual(['Beto 1.5', 'Ana 2.86']);
  expect(await low({ basis: 'term', termId: second.id })).toEqual([]);
  const { lowAverages } = await reports.getReportSummary({
    query: { termId: first.id },
  });
  expect(lowAverages.map(band => band.students)).toEqual([1, 0, 0, 1, 0, 1]);
});

test('follows a result that is changed or removed, and a student who leaves', async () => {
  const { given, owner } = world;
  const { A, B, first, student, low } = await givenProgram();
  const ana = await student('Ana');
  await given.result(ana, A, first, 2);
  const { id } = await given.result(ana, B, first, 5);
  expect(await low()).toEqual([]);

  await owner
    .updateTable('courseResults')
    .set({ finalScore: 4 })
    .where('id', '=', id)
    .execute();
  expect(await low()).toEqual(['Ana 2.86']);
  await owner.deleteFrom('courseResults').where('id', '=', id).execute();
  expect(await low()).toEqual(['Ana 2']);

  await tablesOf(owner).setStatus('studentRecords', ana.record, 'withdrawn');
  expect(await low()).toEqual([]);
  expect(await low({ basis: 'term' })).toEqual(['Ana 2']);
});

test('an open transaction holds up neither other results nor the job, and is counted once it commits', async () => {
  const { A, B, first, student, low } = await givenProgram();
  const ana = await student('Ana');
  await world.owner.transaction().execute(async open => {
    await givenRecords(tablesOf(open), world.signedIn).result(ana, A, first, 2);
    await world.given.result(ana, B, first, 4);
    expect(await low()).toEqual([]);
  });
  expect(await low()).toEqual(['Ana 2.86']);
});
