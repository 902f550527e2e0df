import { STAFF_ROLES } from '@aulario/contract';
import { outcomeOf, sharedWorld } from '../../../test/server';
import { givenFinalist } from '../../../test/server/graduates';

const world = sharedWorld();
const lastYear = new Date().getFullYear() - 1;
let angela, beto, registrar;

async function graduated(fullName, year, profile) {
  const finalist = await givenFinalist(world, {
    fullName,
    termStart: `${year}-08-01`,
  });
  const degree = await finalist.confer({
    conferredOn: `${year}-12-31`,
    ...profile,
  });
  return { ...finalist, params: { id: degree.id } };
}

beforeAll(async () => {
  angela = await graduated('Ángela Núñez', lastYear, {
    employer: 'EPM',
    phone: '300 123 4567',
  });
  beto = await graduated('Beto Núñez', lastYear, { occupation: 'seeking' });
  await graduated('Carla Paz', lastYear - 3, {});
  registrar = angela.registrar;
});

it.each(STAFF_ROLES)('a %s searches by name, program and year', async role => {
  const { api } = await world.given.person([role]);
  const initials = async query =>
    (await api.graduates.listGraduates({ query })).items
      .map(({ fullName }) => fullName[0])
      .join('');
  const { nextCursor: cursor } = await api.graduates.listGraduates({
    query: { limit: 2 },
  });

  expect(await initials({ search: 'NUNEZ ang' })).toBe('Á');
  expect(await initials({ programId: beto.program.id })).toBe('B');
  expect(await initials({ year: lastYear })).toBe('ÁB');
  expect(await initials({ cursor })).toBe('C');
  expect(await initials({ search: 'university.example' })).toBe('');
  expect((await api.graduates.listYears()).items).toEqual([
    lastYear,
    lastYear - 3,
  ]);
});

it('the graduate, the registrar and their director can read the details', async () => {
  for (const person of [angela.student, registrar, angela.program.director]) {
    expect(await person.api.graduates.getGraduate(angela)).toMatchObject({
      showsDetails: true,
      employer: 'EPM',
      phone: '300 123 4567',
    });
  }
});

it('other staff cannot, even in SQL', async () => {
  const colleague = await world.given.person([
    'teacher',
    'research_officer',
    'legal_officer',
  ]);
  for (const person of [colleague, beto.program.director]) {
    expect(await person.api.graduates.getGraduate(angela)).toMatchObject({
      showsDetails: false,
      employer: null,
      contactEmail: null,
    });
    expect(
      await person.sql('select from graduate_profiles where id = $1', [
        angela.student.id,
      ]),
    ).toEqual([]);
    expect(
      await person.sql('select from app.employment_by_year($1)', [
        angela.program.id,
      ]),
    ).toEqual([]);
  }
});

it('students, other graduates and the anonymous cannot read the list', async () => {
  const student = await world.given.person(['applicant', 'student']);
  for (const person of [student, beto.student, world.anonymous]) {
    expect(
      await person.sql('select from graduates where id = $1', [
        angela.params.id,
      ]),
    ).toEqual([]);
    await expect(
      person.sql(
        'select app.search_graduates(null, null, null, null, null, 9)',
      ),
    ).rejects.toThrow('forbidden');
  }
});

it("counts employment by year, within a director's programs", async () => {
  const years = async ({ api }) =>
    (await api.graduates.getEmployment({ query: {} })).items;

  expect(await years(registrar)).toEqual([
    { year: lastYear, graduates: 2, reported: 2, working: 1 },
    { year: lastYear - 3, graduates: 1, reported: 0, working: 0 },
  ]);
  expect(await years(beto.program.director)).toEqual([
    { year: lastYear, graduates: 1, reported: 1, working: 0 },
  ]);
});

it('only the graduate and the registrar can change the details', async () => {
  const change = ({ api }, body = { city: 'Tunja' }) =>
    outcomeOf(api.graduates.updateGraduate({ params: angela.params, body }));
  const colleague = await world.given.person(['graduate', 'teacher']);

  expect(await change(angela.student)).toBe('ok');
  expect(await change(registrar)).toBe('ok');
  expect(await change(angela.student, { phone: 'ask me' })).toBe(
    'invalid_phone',
  );
  expect(await change(colleague)).toBe('not_found');
  expect(
    await angela.program.director.sql(
      `update graduate_profiles set city = 'Cali' returning id`,
    ),
  ).toEqual([]);
});

it('takes edits by the graduate and the registrar at the same moment', async () => {
  const { params, student } = await graduated('Dora Gil', lastYear - 5, {});
  const edit = ({ api }, body) =>
    outcomeOf(api.graduates.updateGraduate({ params, body }));
  for (let day = 10; day < 22; day++) {
    expect(
      await Promise.all([
        edit(registrar, {
          conferredOn: `${lastYear - 5}-12-${day}`,
          city: 'Cali',
        }),
        edit(student, { occupation: day % 2 ? 'studying' : 'seeking' }),
      ]),
    ).toEqual(['ok', 'ok']);
  }
});

it('a second degree shares the details of the first', async () => {
  await beto.confer({ userId: angela.student.id, reason: 'Book 7' });
  const { items } = await angela.student.api.graduates.listMyDegrees();

  expect(items.map(degree => [degree.programId, degree.employer])).toEqual([
    [beto.program.id, 'EPM'],
    [angela.program.id, 'EPM'],
  ]);
  const employment = await beto.program.director.api.graduates.getEmployment({
    query: {},
  });
  expect(employment.items.reduce((sum, year) => sum + year.working, 0)).toBe(1);
});

it("keeps a graduate's occupation from other staff", async () => {
  const teacher = await world.given.person(['teacher']);
  await expect(teacher.sql('select occupation from graduates')).rejects.toThrow(
    'permission denied',
  );
});
