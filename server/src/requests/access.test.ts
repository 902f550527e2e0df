import { role } from '@aulario/contract';
import { letterSaying } from '../../../dev/demo/letter';
import { outcomeOf, sharedWorld } from '../../../test/server';
import { change } from '../../../test/server/enrollment';
import {
  attach,
  draftRequest,
  fileField,
  givenRequester,
  moveRequest,
  publishedProcess,
  readRequest,
  stepsOf,
  TRAVEL,
} from '../../../test/server/requests';

const world = sharedWorld();
let people, request;

beforeEach(async () => {
  const { student, director } = await givenRequester(world);
  people = {
    student,
    director,
    lawyer: await world.given.person(['legal_officer']),
    colleague: await world.given.person(['legal_officer']),
    stranger: await world.given.person(
      role.options.filter(each => each !== 'legal_officer'),
    ),
    anonymous: world.anonymous,
  };
  request = await draftRequest(
    student,
    await publishedProcess(people.stranger, {
      fields: [...TRAVEL.fields, fileField('proof')],
      ...stepsOf('director', 'legal_officer'),
    }),
  );
  await attach(student, request, 'proof', letterSaying('Invited'));
});

/** Also checks that each person reads all of it or none. */
async function readers() {
  const names = [];
  for (const [name, person] of Object.entries(people)) {
    const [seen] = await person.sql(
      `select exists (select from requests where id = $1) as request,
        exists (select from request_attachments where request_id = $1) as file,
        exists (select from change_log where subject_id = $1) as log,
        exists (select from app.request_parties($1)) as parties`,
      [request.id],
    );
    expect(new Set(Object.values(seen)).size).toBe(1);
    if (seen.request) {
      names.push(name);
    }
  }
  return names;
}

it('can be read by each approver from their step on, and not by the registrar', async () => {
  const { student, director, lawyer, stranger } = people;
  expect(await readers()).toEqual(['student']);
  await moveRequest(student, 'submit', request);
  expect(await readers()).toEqual(['student', 'director']);
  await moveRequest(director, 'approve', request);
  expect(await readers()).toEqual([
    'student',
    'director',
    'lawyer',
    'colleague',
  ]);
  await moveRequest(lawyer, 'return', request, { comment: 'Unsigned' });
  await moveRequest(student, 'submit', request);
  expect(await readers()).toEqual(['student', 'director', 'lawyer']);
  expect(await outcomeOf(readRequest(stranger, request))).toBe('not_found');
});

it('cannot be read by an approver who has lost the role', async () => {
  const { student, director } = people;
  const decided = () =>
    director.sql(
      'select id from app.search_decided_requests(null, null, null, 9)',
    );
  await moveRequest(student, 'submit', request);
  await moveRequest(director, 'approve', request);
  expect(await decided()).toEqual([{ id: request.id }]);
  await change(world, 'users', director, { roles: ['teacher'] });
  expect(await readers()).not.toContain('director');
  expect(await decided()).toEqual([]);
});

it('cannot be changed by anyone else, nor decided out of turn', async () => {
  const { student, director, lawyer, stranger } = people;
  const run = (person, text) => person.sql(text, [request.id]);
  await moveRequest(student, 'submit', request);
  for (const person of [lawyer, stranger]) {
    await expect(
      run(person, `select app.make_move('request', $1, 'approve', null)`),
    ).rejects.toThrow('forbidden');
  }

  await moveRequest(director, 'return', request, { comment: 'Unsigned' });
  for (const person of [director, stranger]) {
    for (const write of [
      `update requests set answers = '{}' where id = $1`,
      'delete from requests where id = $1',
      'delete from request_attachments where request_id = $1',
    ]) {
      expect(await run(person, `${write} returning id`)).toEqual([]);
    }
    await expect(
      run(
        person,
        `insert into request_attachments (request_id, key, name, mime_type, content)
        values ($1, 'proof', 'x.pdf', 'application/pdf', '')`,
      ),
    ).rejects.toThrow('row-level security');
  }
});

it('cannot be steered by its requester', async () => {
  for (const write of [
    `update requests set status = 'approved'`,
    'update requests set step = 2',
    'update requests set program_id = null',
    'update requests set version = 1',
    `update request_attachments set content = ''`,
    'insert into requests default values',
    'insert into request_decisions default values',
  ]) {
    await expect(people.student.sql(write)).rejects.toThrow(
      'permission denied',
    );
  }
});
