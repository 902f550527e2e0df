import {
  daysFromToday,
  outcomeOf,
  refusalOf,
  sharedWorld,
} from '../../../test/server';
import { change } from '../../../test/server/enrollment';
import { inboxOf, noticeTitles } from '../../../test/server/feeds';
import { on, remindAt } from '../../../test/server/offices';
import {
  draftRequest,
  givenRequester,
  moveRequest,
  publishedProcess,
  readRequest,
  sentRequest,
  stepsOf,
  TRAVEL,
} from '../../../test/server/requests';

const world = sharedWorld();
let registrar, travel, student, director, program;
beforeAll(async () => {
  registrar = await world.given.person(['registrar']);
  travel = await publishedProcess(registrar, {
    openTo: ['student', 'teacher'],
    fields: [
      ...TRAVEL.fields,
      { key: 'total_cost', label: 'Cost', type: 'number' },
    ],
    steps: [{ role: 'director', days: 3 }, { role: 'registrar' }],
  });
});
beforeEach(async () => {
  ({ student, director, program } = await givenRequester(world));
});

const pendingFor = async person =>
  (await person.api.flows.listPending({ query: {} })).items;
const answer = (request, answers) =>
  student.api.requests.updateRequest(on(request, { answers }));

it('goes through each step to its approval', async () => {
  const answers = { purpose: 'A congress', total_cost: 350.5 };
  const request = await sentRequest(student, travel, answers);
  expect(request).toMatchObject({
    answers,
    step: 1,
    due: daysFromToday(3),
    deciderName: director.fullName,
    moves: ['withdraw'],
  });
  expect(await pendingFor(director)).toMatchObject([
    { id: request.id, name: 'Travel grant' },
  ]);

  expect(await moveRequest(director, 'approve', request)).toMatchObject({
    status: 'submitted',
    step: 2,
    due: daysFromToday(5),
    moves: [],
  });
  expect(await pendingFor(director)).toEqual([]);
  await moveRequest(registrar, 'approve', request);
  expect(await readRequest(student, request)).toMatchObject({
    status: 'approved',
    due: null,
  });
  expect(await noticeTitles(student)).toEqual([
    'Request: approved',
    'Request: on to the next step',
  ]);
  expect((await inboxOf(student))[0].body).not.toContain(student.fullName);

  const found = async search =>
    (await director.api.requests.listDecidedRequests({ query: { search } }))
      .items;
  expect(await found(`travel ${request.reference}`)).toMatchObject([
    { id: request.id },
  ]);
  expect(await found('housing')).toEqual([]);
});

it('checks the answers of a draft, and that none is missing however it is submitted', async () => {
  expect(
    (await refusalOf(draftRequest(student, travel, { total_cost: 'a lot' })))
      .reasons,
  ).toMatchObject([{ code: 'not_a_number', field: 'answers.total_cost' }]);
  const draft = await student.api.requests.createRequest({
    body: { processId: travel.id },
  });
  expect(await outcomeOf(answer(draft, { other: 1 }))).toBe('unknown_answer');
  await answer(draft, { purpose: '  ' });
  expect(await refusalOf(moveRequest(student, 'submit', draft))).toMatchObject({
    status: 400,
    detail: '“Purpose” is required',
  });
  expect(
    await student.api.flows.moveMany({
      body: { subject: 'request', move: 'submit', ids: [draft.id] },
    }),
  ).toMatchObject({ refused: [{ code: 'answer_required' }] });

  const listed = async query =>
    (await student.api.requests.listMyRequests({ query })).items;
  expect(await listed({ search: 'travel' })).toMatchObject([{ id: draft.id }]);
  expect(await listed({ underWay: true })).toEqual([]);
  await student.api.requests.deleteRequest({ params: draft });
  expect(await listed({})).toEqual([]);
});

it('changes only when returned, and then starts over', async () => {
  const request = await sentRequest(student, travel);
  await moveRequest(director, 'approve', request);
  expect(await outcomeOf(answer(request, { purpose: 'A beach' }))).toBe(
    'request_locked',
  );
  expect(await outcomeOf(moveRequest(registrar, 'return', request))).toBe(
    'required',
  );
  await moveRequest(registrar, 'return', request, { comment: 'Which one?' });
  expect(
    await outcomeOf(student.api.requests.deleteRequest({ params: request })),
  ).toBe('request_not_draft');

  await answer(request, { purpose: 'The botany congress' });
  expect((await moveRequest(student, 'submit', request)).step).toBe(1);
  expect(
    await outcomeOf(
      moveRequest(director, 'approve', request, { since: request.since }),
    ),
  ).toBe('move_out_of_order');
  await moveRequest(student, 'withdraw', request);
  expect(await outcomeOf(moveRequest(director, 'approve', request))).toBe(
    'move_out_of_order',
  );
});

it('passes one step for a repeated approval by someone who holds both roles', async () => {
  await change(world, 'users', director, { roles: ['director', 'registrar'] });
  for (const namesItsStep of [true, false]) {
    const request = await sentRequest(student, travel);
    const approve = () =>
      outcomeOf(
        moveRequest(
          director,
          'approve',
          request,
          namesItsStep ? { since: request.since } : {},
        ),
      );
    const outcomes = [
      ...(await Promise.all([approve(), approve()])),
      await approve(),
    ];
    expect(outcomes.filter(outcome => outcome === 'ok')).toHaveLength(1);

    const { step, status, since } = await readRequest(director, request);
    expect([step, status]).toEqual([2, 'submitted']);
    expect(
      (await moveRequest(director, 'approve', request, { since })).status,
    ).toBe('approved');
  }
});

it("goes to the director of the record that is named, or of a teacher's home program", async () => {
  const second = await world.given.program();
  await world.given.record(
    student,
    await world.given.plan(second),
    await world.given.term(),
  );
  const deciderOf = async (person, more) =>
    (await sentRequest(person, travel, undefined, more)).deciderName;
  expect(await deciderOf(student)).toBe(second.director.fullName);
  expect(await deciderOf(student, { recordId: student.record.id })).toBe(
    director.fullName,
  );

  const teacher = await world.given.person(['teacher']);
  await registrar.api.workPlans.setHomeProgram(
    on(teacher, { programId: program.id }),
  );
  expect(await deciderOf(teacher)).toBe(director.fullName);
  expect(
    await outcomeOf(deciderOf(teacher, { recordId: student.record.id })),
  ).toBe('broken_reference');
});

it('is never approved by its requester', async () => {
  await change(world, 'users', student, {
    roles: ['student', 'director', 'registrar'],
  });
  await change(world, 'programs', program, { directorId: student.id });
  let request = await sentRequest(student, travel);
  for (const step of [1, 2]) {
    expect(request).toMatchObject({ step, deciderRole: 'registrar' });
    const seen = { since: request.since };
    expect(
      await outcomeOf(moveRequest(student, 'approve', request, seen)),
    ).toBe('self_approval');
    request = await moveRequest(registrar, 'approve', request, seen);
  }
  expect(request.status).toBe('approved');
});

it('reminds whoever decides an overdue step, and no one else', async () => {
  const lawyer = await world.given.person(['legal_officer']);
  const requests = [
    await sentRequest(student, travel),
    await sentRequest(
      student,
      await publishedProcess(registrar, stepsOf('legal_officer')),
    ),
  ];
  const remindersOf = async person =>
    (await inboxOf(person)).filter(
      ({ title, link }) =>
        title === 'Request: deadline missed' &&
        requests.some(({ id }) => link.endsWith(id)),
    ).length;
  const countsOn = async days => {
    await remindAt(world, `${daysFromToday(days)} 09:00 America/Bogota`);
    return Promise.all([director, lawyer, registrar, student].map(remindersOf));
  };
  await change(world, 'requests', requests[1], { due: daysFromToday(0) });
  await change(world, 'requests', requests[0], { due: daysFromToday(-1) });
  expect(await countsOn(0)).toEqual([1, 0, 0, 0]);
  await change(world, 'requests', requests[1], { due: daysFromToday(-1) });
  expect(await countsOn(0)).toEqual([1, 1, 0, 0]);
  await moveRequest(lawyer, 'reject', requests[1], { comment: 'No funds' });
  expect(await countsOn(6)).toEqual([2, 1, 0, 0]);
});
