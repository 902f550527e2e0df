import { role } from '@aulario/contract';
import {
  daysFromToday,
  outcomeOf,
  refusalOf,
  sharedWorld,
} from '../../../test/server';
import { noticeTitles } from '../../../test/server/feeds';
import { givenFinalist } from '../../../test/server/graduates';

const VALID = 'This certificate is valid';
const CHANGED = 'What this certificate says has since changed';

const world = sharedWorld();
const issue = (person, kind, more = {}) =>
  person.api.certificates.issueCertificate({ body: { kind, ...more } });
const check = ({ code }, lang = 'en') =>
  world.anonymous.api.certificates.checkCertificate({ query: { code, lang } });
const kindsOffered = async ({ api }) =>
  (await api.certificates.getOffer()).options.map(option => option.kind);

beforeEach(() =>
  world.owner.updateTable('institution').set({ name: 'Altiplano' }).execute(),
);

it('needs the names of the institution and the holder', async () => {
  const { student, registrar } = await givenFinalist(world, { fullName: '' });
  await world.owner.updateTable('institution').set({ name: null }).execute();
  expect(await outcomeOf(issue(student, 'grades'))).toBe('holder_unnamed');
  await student.api.accounts.updateMe({ body: { fullName: 'Ana Paz' } });
  expect(await outcomeOf(issue(student, 'grades'))).toBe('institution_unnamed');
  await registrar.api.registry.updateInstitution({
    body: { name: 'Altiplano' },
  });
  expect(await outcomeOf(issue(student, 'grades'))).toBe('ok');
});

it('certifies only what is true of the caller', async () => {
  const { student, plan, term } = await givenFinalist(world, { passed: [] });
  const other = await givenFinalist(world, { termStart: '2024-08-01' });
  expect(await kindsOffered(student)).toEqual([]);
  expect((await refusalOf(issue(student, 'degree'))).detail).toBe(
    'You have no degree to certify yet',
  );
  expect(
    await outcomeOf(
      issue(student, 'grades', { recordId: other.student.record.id }),
    ),
  ).toBe('nothing_to_certify');

  await world.given.enrollment(
    student,
    await world.given.section(plan.courses.A, term),
  );
  expect(await kindsOffered(student)).toEqual(['enrollment']);
  expect(await check(await issue(student, 'enrollment'))).toMatch(
    new RegExp(`for term ${term.name}.*Credits enrolled: 3`, 's'),
  );

  await other.confer({ conferredOn: '2025-03-01' });
  expect(await kindsOffered(other.student)).toEqual(['degree', 'grades']);
  expect(await check(await issue(other.student, 'degree'), 'es')).toContain(
    'otorgado el 1 de marzo de 2025',
  );
});

it('keeps what it said at issue, and repeats itself only for the same facts', async () => {
  const { student, plan, term } = await givenFinalist(world, { passed: ['A'] });
  const [first, twin] = await Promise.all([
    issue(student, 'grades'),
    issue(student, 'grades'),
  ]);
  await world.given.result(student, plan.courses.B, term, 2.5);
  const later = await issue(student, 'grades');

  expect(twin.id).toBe(first.id);
  expect(first.code).toMatch(/^(\w{4}-){3}\w{4}$/);
  expect(await check(first)).toContain('Cumulative average: 4.20');
  expect(await check(later, 'es')).toContain('Promedio acumulado: 3,35');
});

it.each(['withdrawn', 'on_leave'])(
  'says that an enrollment has changed once the student is %s',
  async status => {
    const { student, registrar, plan, term } = await givenFinalist(world, {
      passed: [],
    });
    const enroll = async course =>
      world.given.enrollment(student, await world.given.section(course, term));
    await enroll(plan.courses.A);
    const certificate = await issue(student, 'enrollment');
    await enroll(plan.courses.B);
    expect(await check(certificate)).toContain(VALID);

    const setStatus = to =>
      registrar.api.progress.changeStatus({
        params: { id: student.record.id },
        body: { status: to, reason: 'Asked for' },
      });
    await setStatus(status);
    expect(await check(certificate)).toContain(CHANGED);
    // Coming back restores no seat.
    await setStatus('active');
    expect(await check(certificate)).not.toContain(VALID);
  },
);

it('says that grades have changed after a correction, but not after a further result', async () => {
  const { student, plan, term } = await givenFinalist(world, { passed: [] });
  const { id } = await world.given.result(student, plan.courses.A, term, 4);
  const certificate = await issue(student, 'grades');
  await world.given.result(student, plan.courses.B, term, 2.5);
  expect(await check(certificate)).toContain(VALID);

  await world.owner
    .updateTable('courseResults')
    .set({ finalScore: 3.5 })
    .where('id', '=', id)
    .execute();
  expect(await check(certificate)).toContain(CHANGED);
});

it('stays valid when the student code, the term or the program is renamed', async () => {
  const { student, registrar, plan, term } = await givenFinalist(world, {
    passed: [],
  });
  await world.given.result(student, plan.courses.A, term, 4);
  await world.given.enrollment(
    student,
    await world.given.section(plan.courses.B, term),
  );
  const issued = [
    await issue(student, 'enrollment'),
    await issue(student, 'grades'),
  ];

  const { registry } = registrar.api;
  await registry.updateStudentRecord({
    params: student.record,
    body: { studentCode: 'RECODED' },
  });
  await registry.updateTerm({ params: term, body: { name: 'Renamed' } });
  await registry.updateProgram({
    params: { id: plan.programId },
    body: { name: 'Renamed' },
  });
  for (const certificate of issued) {
    const page = await check(certificate);
    expect(page).toContain(VALID);
    expect(page).toContain(term.name);
  }
});

it("says that a degree's certificate has changed once its date is corrected", async () => {
  const { student, registrar, confer } = await givenFinalist(world);
  const { id } = await confer();
  const certificate = await issue(student, 'degree');
  expect(await check(certificate)).toContain(VALID);

  await registrar.api.graduates.updateGraduate({
    params: { id },
    body: { conferredOn: daysFromToday(-1) },
  });
  expect(await check(certificate)).toContain(CHANGED);
  expect(await check(await issue(student, 'degree'))).toContain(VALID);
});

it('takes a new name only once the registrar has saved it', async () => {
  const { student, registrar } = await givenFinalist(world, {
    fullName: 'Ana Paz',
  });
  const body = { fullName: 'Luis Mora' };
  await student.api.accounts.updateMe({ body });
  await student.sql(
    `update users set full_name = '' returning set_config('aulario.token', '', true)`,
  );
  await student.api.accounts.updateMe({ body });
  expect((await issue(student, 'grades')).fullName).toBe('Ana Paz');

  await registrar.api.people.updatePerson({ params: { id: student.id }, body });
  expect((await issue(student, 'grades')).fullName).toBe('Luis Mora');
});

it('gives a PDF, with more pages for a long record', async () => {
  const { student, term } = await givenFinalist(world);
  const pages = async () => {
    const file = await student.api.certificates.getPdf({
      params: await issue(student, 'grades'),
    });
    const source = Buffer.from(file.base64, 'base64').toString('latin1');
    expect(source).toMatch(/^%PDF.*\/verify\?code=.*%%EOF\s$/s);
    return source.match(/\/Type \/Page\b/g).length;
  };
  expect(await pages()).toBe(1);

  for (let number = 0; number < 60; number++) {
    await world.given.result(
      student,
      { code: `X${number}`, name: 'Ética', credits: 2 },
      term,
      4,
    );
  }
  expect(await pages()).toBe(3);
});

it("shows people's text as text, and finds a code however it is typed", async () => {
  const { student } = await givenFinalist(world, {
    fullName: `<b>O'Neil</b> & "Hijos"`,
  });
  const { code } = await issue(student, 'grades');
  const typed = code
    .toLowerCase()
    .replaceAll('-', ' ')
    .replaceAll('0', 'o')
    .replaceAll('1', 'l');

  expect(await check({ code: typed })).toContain(
    '&#60;b&#62;O&#39;Neil&#60;/b&#62; &#38; &#34;Hijos&#34;',
  );
});

it("answers an unknown code with a page in the browser's language", async () => {
  const reply = await fetch(`${world.url}/verify?code=1234`, {
    headers: { 'accept-language': 'es-CO' },
  });

  expect(reply.status).toBe(404);
  expect(reply.headers.get('content-type')).toBe('text/html; charset=utf-8');
  expect(await reply.text()).toContain('Ningún certificado tiene este código');
});

it('is found and revoked by the registrar, once and with a reason', async () => {
  const { student, registrar, history } = await givenFinalist(world, {
    fullName: 'Íngrid Zuluaga',
  });
  const params = await issue(student, 'grades');
  const { listCertificates, revokeCertificate } = registrar.api.certificates;
  const revoke = reason =>
    outcomeOf(revokeCertificate({ params, body: { reason } }));
  for (const search of [
    'zuluaga ingrid',
    params.code.replaceAll('-', '').toLowerCase(),
  ]) {
    expect((await listCertificates({ query: { search } })).items).toEqual([
      params,
    ]);
  }

  expect(await revoke(' ')).toBe('required');
  expect(await revoke('Wrong grade')).toBe('ok');
  expect(await revoke('Again')).toBe('certificate_revoked');

  const page = await check(params);
  expect(page).toContain('This certificate was revoked');
  expect(page).not.toMatch(/Zuluaga|Wrong grade/);
  expect(await outcomeOf(student.api.certificates.getPdf({ params }))).toBe(
    'certificate_revoked',
  );
  expect(await noticeTitles(student)).toEqual([
    'Certificate of grades revoked',
  ]);
  expect(await history(params)).toMatchObject([{ reason: 'Wrong grade' }]);
  expect((await issue(student, 'grades')).code).not.toBe(params.code);

  const query = { search: 'zuluaga', limit: 1 };
  const { nextCursor: cursor } = await listCertificates({ query });
  expect(
    (await listCertificates({ query: { ...query, cursor } })).items,
  ).toMatchObject([{ id: params.id }]);
});

it('cannot be written in SQL, by its holder or the registrar', async () => {
  const { student, registrar } = await givenFinalist(world);
  for (const person of [student, registrar]) {
    for (const statement of [
      `insert into certificates (facts) values ('{}')`,
      `update certificates set facts = '{}'`,
      'update certificates set revoked_at = null',
      'delete from certificates',
      'delete from registered_names',
    ]) {
      await expect(person.sql(statement)).rejects.toThrow('permission denied');
    }
  }
});

it('cannot be read, searched or revoked by any other role', async () => {
  const { student, program } = await givenFinalist(world);
  const { id } = await issue(student, 'grades');
  const other = await world.given.person(role.exclude(['registrar']).options);

  expect(
    await outcomeOf(other.api.certificates.getPdf({ params: { id } })),
  ).toBe('not_found');
  for (const person of [other, program.director, world.anonymous]) {
    expect(await person.sql('select from certificates')).toEqual([]);
    await expect(
      person.sql('select app.search_certificates(null, null, null, null, 9)'),
    ).rejects.toThrow('forbidden');
    await expect(
      person.sql(`select app.revoke_certificate($1, 'Why not')`, [id]),
    ).rejects.toThrow('forbidden');
  }
});
