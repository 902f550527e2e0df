import { role } from '@aulario/contract';
import { outcomeOf, refusalOf, sharedWorld } from '../../../test/server';
import {
  apply,
  moveApplication as move,
} from '../../../test/server/admissions';

const world = sharedWorld();
let registrar, program, plan, term;
beforeAll(async () => {
  registrar = await world.given.person(['registrar']);
  program = await world.given.program();
  await world.given.plan(program);
  plan = await world.given.plan(program, undefined, { version: 2 });
  await world.given.plan(program, undefined, { version: 3, status: 'draft' });
  term = await world.given.term({ admissionsOpen: true });
});

const applicant = (fields?) => world.given.person(['applicant'], fields);

it('keeps a draft until the application is sent', async () => {
  const person = await applicant();
  const { admissions } = person.api;
  await admissions.saveDraft({ body: { priorSchool: 'Lic' } });
  await admissions.saveDraft({
    body: { priorSchool: 'Liceo', programId: program.id },
  });
  expect(
    await refusalOf(apply(person, program, term, { consent: false })),
  ).toMatchObject({
    reasons: [{ code: 'consent_required', field: 'consent' }],
  });
  expect((await admissions.getDraft()).draft).toMatchObject({
    priorSchool: 'Liceo',
    termId: null,
  });
  expect(await registrar.sql('select from application_drafts')).toEqual([]);

  const sent = await apply(person, program, term);
  expect(sent).toMatchObject({
    status: 'submitted',
    docPhotoPath: `/applications/${sent.id}/photo`,
  });
  expect(await admissions.getDraft()).toEqual({ draft: null });
  expect((await admissions.listMyApplications({ query: {} })).items).toEqual([
    sent,
  ]);
});

it('takes none for a closed term, or from a student of the program', async () => {
  expect(
    await outcomeOf(
      apply(await applicant(), program, await world.given.term()),
    ),
  ).toBe('admissions_closed');
  expect(
    await outcomeOf(
      apply(await world.given.student(plan, term), program, term),
    ),
  ).toBe('already_studying');
});

it('allows one active application per program and term', async () => {
  const person = await applicant();
  const outcomes = await Promise.all(
    [1, 2, 3].map(() => outcomeOf(apply(person, program, term))),
  );
  expect(outcomes.sort()).toEqual(['already_applied', 'already_applied', 'ok']);

  const [first] = await person.sql('select id from applications');
  expect(await move(person, 'withdraw', first)).toMatchObject({
    status: 'submitted',
    state: 'withdrawn',
    withdrawnAt: expect.any(String),
  });
  const second = await apply(person, program, term);
  expect(
    await move(program.director, 'reject', second, 'Unreadable'),
  ).toMatchObject({ status: 'rejected', note: 'Unreadable' });
  expect(await outcomeOf(apply(person, program, term))).toBe('ok');
});

describe('matriculating', () => {
  const admitted = async (person, to = program) =>
    move(to.director, 'admit', await apply(person, to, term));

  it('puts a graduate on the current plan, with the name and document that they gave', async () => {
    const person = await world.given.person(['graduate'], { fullName: 'Caro' });
    await world.given.record(
      person,
      await world.given.plan(await world.given.program()),
      term,
      { status: 'graduated' },
    );
    const application = await admitted({
      ...person,
      fullName: 'Carolina Díaz',
    });
    expect(await outcomeOf(move(person, 'matriculate', application))).toBe(
      'self_approval',
    );
    const { studentRecordId } = await move(
      registrar,
      'matriculate',
      application,
    );

    expect(await person.api.accounts.getMe()).toMatchObject({
      fullName: 'Carolina Díaz',
      docNumber: '1.020.304',
      roles: ['graduate', 'student'],
    });
    expect((await person.api.registry.listMyRecords()).items).toMatchObject([
      {
        id: studentRecordId,
        planId: plan.id,
        termId: term.id,
        status: 'active',
      },
      { status: 'graduated' },
    ]);
    expect(await outcomeOf(move(person, 'withdraw', application))).toBe(
      'move_out_of_order',
    );
  });

  it('the registrar releases the place of one who never comes', async () => {
    const person = await applicant();
    const application = await admitted(person);
    expect(await outcomeOf(move(person, 'lapse', application))).toBe(
      'self_approval',
    );
    expect(await move(registrar, 'lapse', application)).toMatchObject({
      status: 'admitted',
      state: 'withdrawn',
      moves: [],
    });
    expect(await apply(person, program, term)).toMatchObject({
      state: 'submitted',
    });
  });

  it('many at once adopts a record made by hand, and reports a program without a plan', async () => {
    const early = await applicant();
    const ready = await admitted(early);
    const record = await world.given.record(early, plan, term);
    const planless = await admitted(
      await applicant(),
      await world.given.program(),
    );
    const body = {
      subject: 'application',
      move: 'matriculate',
      ids: [ready.id, planless.id],
    };

    expect(await registrar.api.flows.moveMany({ body })).toMatchObject({
      moved: [ready.id],
      refused: [{ id: planless.id, code: 'plan_not_published' }],
    });
    expect(
      await early.sql('select student_record_id as id from applications'),
    ).toEqual([{ id: record.id }]);
  });
});

it("searches, pages and counts within a director's own programs", async () => {
  const own = await world.given.program();
  const first = await apply(
    await applicant({ fullName: 'Íñigo Peña' }),
    own,
    term,
    { docNumber: '98.765.432' },
  );
  const second = await apply(await applicant(), own, term);
  await apply(await applicant({ fullName: 'Íñigo Ajeno' }), program, term);
  await move(own.director, 'review', second);
  const { listApplications, countApplications } = own.director.api.admissions;
  const found = async query =>
    (await listApplications({ query })).items.map(({ id }) => id);

  for (const search of ['INIGO', '98765432', '98.765', first.reference]) {
    expect(await found({ search })).toEqual([first.id]);
  }
  expect(await found({ state: 'under_review' })).toEqual([second.id]);
  expect(await found({ programId: program.id })).toEqual([]);
  const { nextCursor } = await listApplications({ query: { limit: 1 } });
  expect(await found({ cursor: nextCursor })).toEqual([second.id]);
  expect(
    (await countApplications({ query: { termId: term.id } })).items,
  ).toEqual([
    { state: 'submitted', count: 1 },
    { state: 'under_review', count: 1 },
  ]);
});

describe('in SQL', () => {
  let owner, id;
  beforeAll(async () => {
    owner = await applicant();
    ({ id } = await apply(owner, program, term));
  });
  const rowsReadBy = async person =>
    (
      await person.sql(
        `select from applications where id = $1
         union all select from application_photos where application_id = $1
         union all select from change_log where subject_id = $1`,
        [id],
      )
    ).length;

  it('the applicant, their director and the registrar can read the application, its photo and its log', async () => {
    for (const reader of [owner, program.director, registrar]) {
      expect(await rowsReadBy(reader)).toBe(3);
    }
  });

  it('anyone else cannot', async () => {
    const stranger = await world.given.person(
      role.options.filter(each => each !== 'registrar'),
    );
    await world.given.program({ directorId: stranger.id });
    for (const person of [stranger, world.anonymous]) {
      expect(await rowsReadBy(person)).toBe(0);
      expect(
        await person.sql(
          'select app.search_applications(null, null, null, null, null, null, 9)',
        ),
      ).toEqual([]);
      expect(
        await person.sql('select app.count_applications($1, null)', [term.id]),
      ).toEqual([]);
    }
    expect(
      await outcomeOf(stranger.api.admissions.getPhoto({ params: { id } })),
    ).toBe('not_found');
    await expect(
      world.anonymous.sql(
        `select app.submit_application($1, $2, 'A', '1', 'B', 'image/png', '')`,
        [program.id, term.id],
      ),
    ).rejects.toThrow('forbidden');
  });

  it.each([
    `update applications set status = 'admitted'`,
    'delete from applications',
    `update application_photos set bytes = ''`,
  ])('nobody can %s', async statement => {
    for (const person of [owner, program.director, registrar]) {
      await expect(person.sql(statement)).rejects.toThrow('permission denied');
    }
  });
});
