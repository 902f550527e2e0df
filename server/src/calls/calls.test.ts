import { campusTime } from '@aulario/contract';
import { daysFromToday, outcomeOf, sharedWorld } from '../../../test/server';
import { noticeTitles } from '../../../test/server/feeds';
import { givenCall, setRoles } from '../../../test/server/teaching';

const world = sharedWorld();

const setZone = timeZone =>
  world.owner.updateTable('institution').set({ timeZone }).execute();

it('needs only a program, a profile and a deadline that has not passed', async () => {
  const { call, edit } = await givenCall(world);
  expect(call).toMatchObject({
    title: 'Lecturer in databases',
    vacancies: 1,
    status: 'open',
    moves: ['close'],
  });
  const past = { deadline: daysFromToday(-2) };
  expect(await outcomeOf(givenCall(world, past))).toBe('call_deadline_in_past');
  expect(await outcomeOf(edit(past))).toBe('call_deadline_in_past');
});

it("takes applications to the end of the deadline's day at the institution", async () => {
  // These zones are 25 hours apart, so they never share a date.
  await setZone('Pacific/Pago_Pago');
  const { apply, move, edit } = await givenCall(world, {
    deadline: campusTime(new Date(), 'Pacific/Pago_Pago').date,
  });
  const inTime = await apply();
  await setZone('Pacific/Kiritimati');
  expect(await outcomeOf(apply())).toBe('call_deadline_passed');
  expect(await edit({ vacancies: 2 })).toMatchObject({
    status: 'open',
    accepting: false,
  });
  expect((await move('select', inTime)).status).toBe('selected');
  await setZone('America/Bogota');
});

it('takes one application per teacher, withdrawn or not', async () => {
  const { apply, move } = await givenCall(world);
  const first = await apply();
  expect(await outcomeOf(apply(first.teacher))).toBe('already_applied_to_call');
  expect(await move('withdraw', first, first.teacher)).toMatchObject({
    status: 'applied',
    state: 'withdrawn',
  });
  expect(await outcomeOf(apply(first.teacher))).toBe('already_applied_to_call');
  expect(await outcomeOf(move('select', first))).toBe('move_out_of_order');
});

it('selects no more than there are vacancies, even at the same moment', async () => {
  const { apply, move, edit, tally } = await givenCall(world, { vacancies: 2 });
  const applications = await Promise.all([1, 2, 3, 4, 5].map(() => apply()));
  const outcomes = await Promise.all(
    applications.map(each => outcomeOf(move('select', each))),
  );
  expect(outcomes.sort()).toEqual([
    ...Array(3).fill('no_vacancy_left'),
    'ok',
    'ok',
  ]);
  expect(await tally()).toEqual({ received: 5, waiting: 3, selected: 2 });
  expect(await outcomeOf(edit({ vacancies: 1 }))).toBe(
    'vacancies_below_selected',
  );
});

it('does not both fill and remove the last vacancy', async () => {
  for (let round = 0; round < 5; round++) {
    const { apply, move, edit } = await givenCall(world, { vacancies: 2 });
    await move('select', await apply());
    const last = await apply();
    const outcomes = await Promise.all(
      [move('select', last), edit({ vacancies: 1 })].map(outcomeOf),
    );
    expect(outcomes.filter(outcome => outcome === 'ok')).toHaveLength(1);
  }
});

it('answers everyone who still waits when it closes', async () => {
  const { apply, move, close, edit } = await givenCall(world);
  const [chosen, shortlisted, unread, gone] = await Promise.all(
    [1, 2, 3, 4].map(() => apply()),
  );
  await move('select', chosen);
  await move('shortlist', shortlisted);
  await move('withdraw', gone, gone.teacher);
  expect(await close('Thank you')).toMatchObject({
    status: 'closed',
    tally: { waiting: 0, selected: 1 },
  });

  for (const { id, teacher } of [shortlisted, unread]) {
    const { items } = await teacher.api.inbox.listNotifications({ query: {} });
    expect(items[0]).toMatchObject({
      title: 'Teaching application: not selected',
      body: `${chosen.callTitle}\nThank you`,
      link: `/call-applications/${id}`,
    });
  }
  expect(await noticeTitles(chosen.teacher)).toEqual([
    'Teaching application: selected',
  ]);
  expect(await noticeTitles(gone.teacher)).toEqual([]);
  expect(await outcomeOf(apply())).toBe('call_closed');
  expect(await outcomeOf(edit({ vacancies: 3 }))).toBe('call_closed');
});

it('leaves nobody waiting who applies or is selected while it closes', async () => {
  const late = await world.given.person(['teacher']);
  for (let round = 0; round < 8; round++) {
    const { apply, move, close, tally } = await givenCall(world);
    const early = await apply();
    const outcomes = await Promise.all(
      [close(), apply(late), move('select', early)].map(outcomeOf),
    );
    expect(outcomes).not.toContain('server_error');
    expect((await tally()).waiting).toBe(0);
  }
});

it("sends a director's own application to the registrar", async () => {
  const { director, apply, move } = await givenCall(world);
  const registrar = await world.given.person(['registrar']);
  await setRoles(world, director, ['director', 'teacher']);
  const own = await apply(director);
  expect(await outcomeOf(move('select', own))).toBe('self_approval');
  expect((await move('select', own, registrar)).status).toBe('selected');
});

it('finds calls and applicants without regard to case or accents', async () => {
  const { call, director, params, apply } = await givenCall(world, {
    title: 'Cátedra de Óptica',
  });
  const teacher = await world.given.person(['teacher'], {
    fullName: 'Íñigo Peña',
  });
  const found = async (person, query) =>
    (
      await person.api.calls.listCalls({
        query: { search: 'optica', ...query },
      })
    ).items.map(({ id }) => id);
  expect(await found(teacher, { accepting: true, applied: false })).toEqual([
    call.id,
  ]);
  await Promise.all([apply(teacher), apply()]);
  expect(await found(teacher, { applied: false })).toEqual([]);
  expect(await found(teacher, { applied: true })).toEqual([call.id]);
  expect(await found(director, { mine: true, status: 'closed' })).toEqual([]);
  const { items } = await director.api.calls.listCallApplications({
    params,
    query: { search: 'INIGO', state: 'applied' },
  });
  expect(items).toMatchObject([{ teacherName: 'Íñigo Peña' }]);
});
