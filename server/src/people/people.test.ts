import { outcomeOf, sharedWorld } from '../../../test/server';
import { nameRegistrar } from './nameRegistrar';

const world = sharedWorld();
let registrar;
beforeAll(async () => {
  registrar = await world.signedIn({
    id: await nameRegistrar(world.owner, 'first@university.example'),
  });
  await registrar.api.accounts.updateMe({ body: { fullName: 'Marta Gil' } });
});

const setRoles = (by, { id }, roles) =>
  by.api.people.setRoles({ params: { id }, body: { roles } });
const namesFound = async (by, query) =>
  (await by.api.people.listPeople({ query })).items.map(
    person => person.fullName,
  );

it('keeps a registrar, even when two remove each other at once', async () => {
  expect(await outcomeOf(setRoles(registrar, registrar, []))).toBe(
    'last_registrar',
  );

  const second = await world.given.person(['registrar']);
  const outcomes = await Promise.all([
    outcomeOf(setRoles(registrar, second, [])),
    outcomeOf(setRoles(second, registrar, [])),
  ]);
  expect(outcomes.filter(outcome => outcome === 'ok')).toHaveLength(1);
  await nameRegistrar(world.owner, 'first@university.example');
});

it('lets people give their document number until the registrar keeps it', async () => {
  const give = (person, docNumber) =>
    outcomeOf(person.api.accounts.updateMe({ body: { docNumber } }));
  const applicant = await world.given.person(['applicant']);
  const teacher = await world.given.person(['teacher']);
  const student = await world.given.student(
    await world.given.plan(await world.given.program(), { A: {} }),
    await world.given.term(),
  );
  expect(await give(applicant, '1')).toBe('ok');
  expect(await give(applicant, '2')).toBe('ok');
  expect((await applicant.api.accounts.getMe()).docNumber).toBe('2');
  expect(await give(teacher, '3')).toBe('ok');
  expect(await give(teacher, '3')).toBe('ok');
  expect(await give(teacher, '4')).toBe('document_on_record');
  expect(await give(student, '5')).toBe('document_on_record');
});

it('applies a change of roles at the next request, logs it and tells the person', async () => {
  const person = await world.given.person(['director']);
  await setRoles(registrar, person, ['teacher', 'student', 'teacher']);

  expect(await outcomeOf(person.api.people.listPeople({ query: {} }))).toBe(
    'forbidden',
  );
  const history = await registrar.api.history.listHistory({
    query: { subjectId: person.id },
  });
  expect(history.items[0]).toMatchObject({
    actorName: 'Marta Gil',
    changes: [
      { field: 'roles', old: ['director'], new: ['student', 'teacher'] },
    ],
  });
  const inbox = await person.api.inbox.listNotifications({ query: {} });
  expect(inbox.items).toMatchObject([
    { body: 'Your roles are now: Student, Teacher.' },
  ]);
});

it('shuts a disabled account out at once, and says why only to its owner', async () => {
  const { id, email, api } = await world.given.person(['teacher']);
  await registrar.api.people.updatePerson({
    params: { id },
    body: { disabled: true },
  });
  expect(await outcomeOf(api.accounts.getMe())).toBe('unauthenticated');

  await api.accounts.requestCode({ body: { email } });
  expect(
    await outcomeOf(
      api.accounts.signIn({ body: { email, code: world.lastCode(email) } }),
    ),
  ).toBe('account_disabled');
});

it('lets an added person find their roles at the first sign-in', async () => {
  const body = {
    email: 'New.Teacher@university.example',
    fullName: ' Iván   Peña ',
    roles: ['teacher'],
  };
  const { email } = await registrar.api.people.createPerson({ body });
  expect(await outcomeOf(registrar.api.people.createPerson({ body }))).toBe(
    'email_taken',
  );

  const { accounts } = world.anonymous.api;
  await accounts.requestCode({ body: { email } });
  const { accessToken } = await accounts.signIn({
    body: { email, code: world.lastCode(email) },
  });
  expect(await world.apiWith(accessToken).accounts.getMe()).toMatchObject({
    fullName: 'Iván Peña',
    roles: ['teacher'],
  });
});

describe('search', () => {
  beforeAll(async () => {
    await world.given.person(['teacher'], {
      fullName: 'José Ángel Muñoz',
      docNumber: '1.020.345',
    });
    await world.given.person(['student'], { fullName: 'Ángela Muñoz' });
  });

  it('ignores case, accents and the order of words', async () => {
    expect(await namesFound(registrar, { search: 'MUNOZ angel' })).toEqual([
      'Ángela Muñoz',
      'José Ángel Muñoz',
    ]);
    expect(
      await namesFound(registrar, { search: 'muñoz', role: 'student' }),
    ).toEqual(['Ángela Muñoz']);
  });

  it('pages through a common name in order, missing nobody', async () => {
    const names = [
      'Ana Tomás',
      'Luis Tomás',
      ...Array.from({ length: 700 }, (_, n) => `Tomás ${100 + n}`),
      'Zoe Tomás',
    ];
    await world.owner
      .insertInto('users')
      .values(
        names
          .map((fullName, n) => ({
            fullName,
            email: `${n}@university.example`,
          }))
          .reverse(),
      )
      .execute();
    const found = [];
    let cursor;
    do {
      const page = await registrar.api.people.listPeople({
        query: { search: 'tomas', cursor, limit: 100 },
      });
      found.push(...page.items.map(person => person.fullName));
      cursor = page.nextCursor;
    } while (cursor);
    expect(found).toEqual(names);
  });

  it('finds a document however it is punctuated', async () => {
    expect(await namesFound(registrar, { search: '1020345' })).toEqual([
      'José Ángel Muñoz',
    ]);
  });

  it('shows a director teachers only, and never by document', async () => {
    const director = await world.given.person(['director']);
    expect(await namesFound(director, { search: 'munoz' })).toEqual([
      'José Ángel Muñoz',
    ]);
    expect(await namesFound(director, { search: '1020345' })).toEqual([]);
  });
});

describe('in SQL', () => {
  it('a user can read and rename only themselves', async () => {
    const { id, sql } = await world.given.person(['teacher', 'director']);
    expect(await sql('select id from users')).toEqual([{ id }]);
    expect(
      await sql(`update users set full_name = 'Renamed' returning id`),
    ).toEqual([{ id }]);
    expect(await sql('select from change_log')).toEqual([]);
  });

  it('a user cannot give themselves a role, add a user or search people', async () => {
    const { sql } = await world.given.person(['student']);
    await expect(sql(`update users set roles = '{registrar}'`)).rejects.toThrow(
      'forbidden',
    );
    await expect(
      sql(
        `insert into users (email, roles) values ('me@x.example', '{registrar}')`,
      ),
    ).rejects.toThrow('row-level security');
    await expect(
      sql('select app.search_people(null, null, null, null, 9)'),
    ).rejects.toThrow('forbidden');
  });

  it('the anonymous cannot read a user or a name', async () => {
    expect(await world.anonymous.sql('select from users')).toEqual([]);
    expect(
      await world.anonymous.sql('select app.person_name($1) as name', [
        registrar.id,
      ]),
    ).toEqual([{ name: null }]);
  });

  it('nobody can edit the log, its owner included', async () => {
    await expect(registrar.sql('delete from change_log')).rejects.toThrow(
      'permission denied',
    );
    await expect(
      world.owner.updateTable('changeLog').set({ reason: 'edited' }).execute(),
    ).rejects.toThrow('forbidden');
  });
});
