import { role } from '@aulario/contract';
import { outcomeOf, refusalOf, sharedWorld } from '../../../test/server';
import { historyOf } from '../../../test/server/feeds';
import { on } from '../../../test/server/offices';
import {
  draftRequest,
  givenRequester,
  moveRequest,
  openProcesses,
  publishedProcess,
  readRequest,
  sentRequest,
  stepsOf,
  TRAVEL,
} from '../../../test/server/requests';

const world = sharedWorld();
let registrar, processes, student, director;
beforeAll(async () => {
  registrar = await world.given.person(['registrar']);
  processes = registrar.api.processes;
  ({ student, director } = await givenRequester(world));
});

const namesFor = async person =>
  (await openProcesses(person)).map(({ name }) => name);
const discard = ({ id }) => processes.discardDraft({ params: { id } });
const field = (key, type, more = {}) => ({ key, label: key, type, ...more });

it('starts with four processes, in the language of each student', async () => {
  expect(await namesFor(student)).toEqual([
    'Extra seat',
    'Grade appeal',
    'Late drop',
    'Leave of absence',
  ]);
  const [, leave] = await openProcesses(
    await world.given.person(['student'], { language: 'es' }),
  );
  expect(leave).toMatchObject({
    name: 'Reserva de cupo',
    fields: [{ label: 'Motivo' }, { label: 'Soporte' }],
  });
  expect(await namesFor(director)).toEqual([]);
});

it('lets a built-in process be retired, restored and given other days, and no more', async () => {
  const [seat] = await openProcesses(student);
  await processes.retireProcess(on(seat));
  expect(await namesFor(student)).not.toContain('Extra seat');
  await processes.restoreProcess(on(seat));

  for (const change of [
    { fields: [] },
    { name: 'Seat' },
    stepsOf('director'),
  ]) {
    expect(await outcomeOf(processes.updateProcess(on(seat, change)))).toBe(
      'built_in_process',
    );
  }
  const steps = seat.steps.map(step => ({ ...step, days: 2 }));
  await processes.updateProcess(
    on(seat, { name: seat.name, fields: seat.fields, steps }),
  );
  await processes.publishProcess(on(seat));
  expect((await openProcesses(student))[0]).toEqual({
    ...seat,
    steps,
    version: 2,
  });
});

it.each([
  [{ openTo: [] }, 'open_to_nobody', 'openTo'],
  [{ steps: [] }, 'no_steps', 'steps'],
  [stepsOf('student'), 'invalid_value', 'steps.0.role'],
  [stepsOf('teacher'), 'teacher_step_needs_course', 'steps.0.role'],
  [{ steps: [{ role: 'director', days: 0 }] }, 'too_low', 'steps.0.days'],
  [
    { fields: [field('a', 'text'), field('a', 'date')] },
    'invalid_field_key',
    'fields.1.key',
  ],
  [
    { fields: [field('constructor', 'text')] },
    'invalid_field_key',
    'fields.0.key',
  ],
  [
    { fields: [field('a', 'section'), field('b', 'section')] },
    'second_course_field',
    'fields.1.type',
  ],
  [
    { fields: [field('a', 'choice', { options: ['Bus', ' Bus', ''] })] },
    'too_few_options',
    'fields.0.options',
  ],
])(
  'refuses a faulty definition (%#), new or as a change',
  async (parts, code, at) => {
    const draft = await processes.createProcess({ body: TRAVEL });
    for (const send of [
      () => processes.createProcess({ body: { ...TRAVEL, ...parts } }),
      () => processes.updateProcess(on(draft, parts)),
    ]) {
      expect((await refusalOf(send())).reasons).toMatchObject([
        { code, field: at },
      ]);
    }
    await discard(draft);
  },
);

it('takes requests only while it is published, and lets those under way end', async () => {
  const process = await processes.createProcess({ body: TRAVEL });
  expect(await outcomeOf(draftRequest(student, process))).toBe('not_found');
  await processes.publishProcess(on(process));
  expect(await outcomeOf(draftRequest(director, process))).toBe('forbidden');
  expect(await outcomeOf(discard(process))).toBe('version_published');

  const draft = await draftRequest(student, process);
  const sent = await sentRequest(student, process);
  await processes.retireProcess(on(process));
  expect(await outcomeOf(draftRequest(student, process))).toBe(
    'process_closed',
  );
  expect(await outcomeOf(moveRequest(student, 'submit', draft))).toBe(
    'process_closed',
  );
  await moveRequest(director, 'return', sent, { comment: 'Which one?' });
  expect((await moveRequest(student, 'submit', sent)).status).toBe('submitted');
});

it('makes a version of each change, which drafts follow and sent requests do not', async () => {
  const by = options => field('by', 'choice', { options });
  const process = await publishedProcess(registrar, {
    fields: [...TRAVEL.fields, by(['Bus', 'Plane']), field('when', 'text')],
  });
  const answers = { purpose: 'A fair', by: 'Plane', when: 'Soon' };
  const sent = await sentRequest(student, process, answers);
  expect(await processes.updateProcess(on(process, process))).toEqual(process);

  const change = {
    name: 'Mobility grant',
    fields: [...TRAVEL.fields, by(['Bus', 'Train']), field('when', 'date')],
    ...stepsOf('legal_officer'),
  };
  await processes.updateProcess(on(process, change));
  await discard(process);
  expect(await processes.getProcess({ params: process })).toEqual(process);
  expect(await processes.updateProcess(on(process, change))).toMatchObject({
    state: 'revised',
    version: 2,
  });
  const draft = await draftRequest(student, process, answers);
  expect(draft.process.version).toBe(1);

  await processes.publishProcess(on(process));
  expect(await readRequest(student, sent)).toEqual(sent);
  const renewed = await moveRequest(student, 'submit', draft);
  expect(renewed).toMatchObject({
    name: 'Mobility grant',
    approverRole: 'legal_officer',
  });
  expect(renewed.answers).toEqual({ purpose: 'A fair' });
  expect((await historyOf(registrar, process))[1].changes).toEqual([
    { field: 'publishedVersion', old: 1, new: 2 },
  ]);
});

it('cannot be written by any other role, which reads only what is published', async () => {
  const other = await world.given.person(
    role.options.filter(each => each !== 'registrar'),
  );
  const draft = await processes.createProcess({ body: TRAVEL });
  const process = await publishedProcess(registrar);
  await processes.updateProcess(on(process, { name: 'Not yet' }));
  const versionsFor = person =>
    person.sql(
      'select version from process_versions where process_id in ($1, $2)',
      [draft.id, process.id],
    );
  expect(await versionsFor(registrar)).toHaveLength(3);
  expect(await versionsFor(other)).toEqual([{ version: 1 }]);
  expect(await versionsFor(world.anonymous)).toEqual([]);

  for (const [call, values] of [
    ['create_process($1)', [TRAVEL]],
    ['update_process($1, $2)', [process.id, TRAVEL]],
    ['discard_process_draft($1)', [process.id]],
    [`make_move('process', $1, 'publish', null)`, [process.id]],
  ]) {
    await expect(other.sql(`select app.${call}`, values)).rejects.toThrow(
      'forbidden',
    );
  }
  await expect(
    registrar.sql(`update process_versions set name = 'x'`),
  ).rejects.toThrow('permission denied');
});
