import { sql } from 'kysely';
import { sharedWorld } from '../../../../test/server';
import { imported, placesOf, runImport } from '../../../../test/server/imports';

const world = sharedWorld();
let registrar, plan, term;

beforeAll(async () => {
  const { given } = world;
  registrar = await given.person(['registrar']);
  plan = await given.plan(
    await given.program({ code: 'SIS', name: 'Ingeniería' }),
    { A: {}, B: {} },
  );
  term = await given.term({ name: '2020-1' });
});

const load = (kind, lines, query?) => imported(registrar, kind, lines, query);
const userWith = async email =>
  (await registrar.sql('select * from users where email = $1', [email]))[0];
const logLength = async () =>
  (await registrar.sql('select count(*) from change_log'))[0].count;

async function expectNoChangeFrom(kind, lines) {
  const before = await logLength();
  expect(await load(kind, lines)).toEqual([0, 0, lines.length - 1]);
  expect(await logLength()).toBe(before);
}

test('people gain roles and lose none, and a blank keeps what was there', async () => {
  const known = await world.given.person(['teacher'], { docNumber: '0042' });
  const file = [
    'Correo electrónico;Nombres;Apellidos;Cédula;Rol',
    ' ANA@U.example;Ana María;Pérez;007;Docente, Directora',
    'beto@u.example;Beto;;;',
    `${known.email};New;Name;;legal_officer`,
  ];
  expect(await load('people', file)).toEqual([2, 1, 0]);
  expect(await userWith('ana@u.example')).toMatchObject({
    full_name: 'Ana María Pérez',
    doc_number: '007',
    roles: ['teacher', 'director'],
  });
  expect(await userWith('beto@u.example')).toMatchObject({
    roles: ['applicant'],
  });
  expect(await userWith(known.email)).toMatchObject({
    full_name: 'New Name',
    doc_number: '0042',
    roles: ['teacher', 'legal_officer'],
  });
  await expectNoChangeFrom('people', file);
});

test('students arrive without mail, and a first sign-in finds the record', async () => {
  const header = 'student_code,full_name,email,program,entry_term,status';
  const file = [
    header,
    '001,Cata,cata@u.example,sis,2020-1,',
    '002,Cata,cata@u.example,SIS,2020-1,Retirada',
    ',Dani,dani@u.example,ingenieria,2020-1,Graduado',
  ];
  const report = await runImport(registrar, 'student-records', file);
  expect([report.added, ...placesOf(report.notes)]).toEqual([
    3,
    '4 status awaits_conferral',
  ]);
  await expectNoChangeFrom('student-records', file);
  const queued =
    await sql`select from graphile_worker.jobs where task_identifier = 'mail_notification'`.execute(
      world.owner,
    );
  expect([...queued.rows, ...world.mailbox.mails]).toEqual([]);

  const email = 'cata@u.example';
  await world.anonymous.api.accounts.requestCode({ body: { email } });
  const { accessToken } = await world.anonymous.api.accounts.signIn({
    body: { email, code: world.lastCode(email) },
  });
  expect(await world.apiWith(accessToken).accounts.getMe()).toMatchObject({
    fullName: 'Cata',
    roles: ['student'],
  });

  expect(
    await load('student-records', [header, '001,,,SIS,2020-1,On leave']),
  ).toEqual([0, 1, 0]);
  expect(
    await load('student-records', [
      header,
      '001,,dani@u.example,SIS,2020-1,',
      '003,,cata@u.example,SIS,2020-1,',
      '004,,eva@u.example,SIS,2020-1,',
      '005,Eva,eva@u.example,SIS,1999,',
      '006,Eva,eva@u.example,SIS,2020-1,Gone',
    ]),
  ).toEqual([
    '2 email differs_from_record',
    '3 program already_in_program',
    '4 full_name required',
    '5 entry_term unknown_term',
    '6 status unknown_word',
  ]);
});

test('a new student brings their document, and a known one keeps theirs', async () => {
  const known = await world.given.person([], { docNumber: '0043' });
  expect(
    await load('student-records', [
      'Nombres;Apellidos;Cédula;Correo;Programa;Cohorte',
      'Flor;Mejía;1000200;flor@u.example;SIS;2020-1',
      `Otro;Nombre;999;${known.email};SIS;2020-1`,
    ]),
  ).toEqual([2, 0, 0]);
  expect((await userWith('flor@u.example')).doc_number).toBe('1000200');
  expect(await userWith(known.email)).toMatchObject({
    doc_number: '0043',
    roles: ['student'],
  });
});

test('past results are recognised, corrected, and left alone by a blank', async () => {
  const student = await world.given.student(plan, term);
  const own = await world.given.record(registrar, plan, term);
  const file = (...lines) => [
    'Código;Periodo;Código asignatura;Nota',
    ...lines.map(line => `${student.record.studentCode};2020-1;${line}`),
  ];
  const results = () =>
    student
      .sql(
        'select course_code, final_score, passed from course_results order by 1',
      )
      .then(rows => rows.map(Object.values));

  expect(
    await load('results', [
      ...file('A;3,55', 'B;4', 'Z;4'),
      'X;2020-1;A;4',
      `${own.studentCode};2020-1;A;5`,
    ]),
  ).toEqual([
    '2 Nota score_too_precise',
    '4 Código asignatura course_not_described',
    '5 Código unknown_student',
    '6 Código own_record',
  ]);
  expect(
    await load('results', ['code,term,course code,NF', 'X,2020-1,A,1']),
  ).toEqual(['1 Final score column_missing']);
  expect(await results()).toEqual([]);

  expect(
    placesOf(
      (await runImport(registrar, 'results', file('A;2,9', 'B;'))).notes,
    ),
  ).toEqual(['3 Nota pass_without_score']);
  expect(await results()).toEqual([
    ['A', 2.9, false],
    ['B', null, true],
  ]);
  await expectNoChangeFrom('results', file('A;2,9', 'B;'));
  expect(await load('results', file('A;', 'B;4'))).toEqual([0, 1, 1]);
  expect(await results()).toEqual([
    ['A', 2.9, false],
    ['B', 4, true],
  ]);
});

test('graduates get their degree and details, and an ambiguous date is never guessed', async () => {
  const student = await world.given.student(plan, term);
  const header = 'name,email,program,Fecha de grado,employer';
  const fabio = 'Fabio,fabio@u.example,SIS,01/02/2015,Acme';
  expect(
    await load('graduates', [
      header,
      fabio,
      'Gina,gina@u.example,SIS,2190-01-01,',
    ]),
  ).toEqual([
    '2 Fecha de grado ambiguous_date',
    '3 Fecha de grado conferred_in_future',
  ]);
  expect(
    await load('graduates', [header, fabio], { dateOrder: 'mdy' }),
  ).toEqual([1, 0, 0]);

  const file = [header, fabio, `,${student.email},SIS,28/08/2024,`];
  expect(await load('graduates', file)).toEqual([1, 1, 0]);
  expect(
    (await registrar.api.graduates.listGraduates({ query: {} })).items,
  ).toMatchObject([
    {
      fullName: 'Fabio',
      conferredOn: '2015-02-01',
      employer: 'Acme',
      occupation: 'employed',
    },
    { recordId: student.record.id, conferredOn: '2024-08-28', updatedAt: null },
  ]);
  await expectNoChangeFrom('graduates', file);
});

test('a file that would lock too many students is refused', async () => {
  const file = status => [
    'code,name,email,program,term,status',
    ...Array.from(
      { length: 2001 },
      (_, n) => `M${n},M,m${n}@u.example,SIS,2020-1,${status}`,
    ),
  ];
  expect(await load('student-records', file('active'))).toEqual([2001, 0, 0]);
  expect(await load('student-records', file('withdrawn'))).toEqual([
    'too_many_students_changed',
  ]);
});
