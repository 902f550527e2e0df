import { outcomeOf, sharedWorld } from '../../../../test/server';
import { givenClass } from '../../../../test/server/givenClass';
import {
  imported,
  placesOf,
  runImport,
  startImport,
} from '../../../../test/server/imports';

const world = sharedWorld();

async function givenDraft(outline) {
  const { director, ...program } = await world.given.program();
  const { id } = await world.given.plan(program, outline, { status: 'draft' });
  return {
    director,
    target: { planId: id },
    load: (kind, lines) => imported(director, kind, lines, { planId: id }),
    read: () => director.api.plans.getPlan({ params: { id } }),
  };
}

test("an elective with no usable semester goes in the plan's last one", async () => {
  const { director, target, load, read } = await givenDraft({});
  const header = 'code,name,credits,semester,elective_group';
  expect(
    await load('courses', [
      header,
      'A,A,0,1,',
      'B,B,3,99,',
      'C,C,3,1,',
      'D,D,12,1,',
    ]),
  ).toEqual([
    '2 credits credits_out_of_range',
    '3 semester too_high',
    '5 credits credits_out_of_range',
  ]);

  const file = [
    header,
    '01,Álgebra,3,1,',
    '02,Redes,3,8,',
    '03,Cine,2,99,Artes',
    '04,Danza,2,,ARTES',
  ];
  expect(
    placesOf((await runImport(director, 'courses', file, target)).notes),
  ).toEqual([
    '4 semester placed_in_last_semester',
    '4 elective_group new_elective_group',
    '5 semester placed_in_last_semester',
  ]);
  const { courses, electiveGroups } = await read();
  expect(
    courses.map(({ code, semester }) => `${code} ${semester}`).sort(),
  ).toEqual(['01 1', '02 8', '03 8', '04 8']);
  expect(electiveGroups).toMatchObject([{ name: 'Artes' }]);
  expect(await load('courses', file)).toEqual([0, 0, 4]);

  const stranger = await world.given.person(['director']);
  expect(await outcomeOf(startImport(stranger, 'courses', file, target))).toBe(
    'not_found',
  );
  await director.api.plans.publishPlan({ params: { id: target.planId } });
  expect(await outcomeOf(startImport(director, 'courses', file, target))).toBe(
    'plan_published',
  );
});

test('the row that closes a cycle of requisites is named', async () => {
  const { load, read } = await givenDraft({ A: {}, B: {}, C: {} });
  const file = [
    'course_code,kind,required_code,min_credits',
    'B,pre,A,',
    'C,Correquisito,b,',
    'C,credits,,40',
  ];
  expect(
    await load('requisites', [...file, 'A,pre,C,', 'A,pre,Z,', 'A,credits,,']),
  ).toEqual([
    '5 required_code requisite_cycle',
    '6 required_code unknown_course',
    '7 min_credits required',
  ]);
  expect(await load('requisites', [...file, 'C,credits,,40'])).toEqual([
    3, 0, 1,
  ]);
  expect(await load('requisites', file.with(1, 'B,co,A,'))).toEqual([0, 1, 2]);
  expect((await read()).courses).toMatchObject([
    { requisites: [] },
    { requisites: [{ kind: 'co' }] },
    { requisites: [{ kind: 'co' }], minCredits: 40 },
  ]);
});

test('an offer arrives as drafts with its clashes, and slots replace those of their section', async () => {
  const { given } = world;
  const { director, ...program } = await given.program();
  await given.plan(program, { OA: {}, OB: {} });
  await given.plan(await given.program(), { OTHER: {} });
  const term = await given.term({ start: '2031-02-01', end: '2031-06-01' });
  await given.room({ name: 'Lab' });
  const ana = await given.person(['teacher'], { fullName: 'Ana Díaz' });
  await given.person(['teacher'], { fullName: 'Luis', docNumber: 'T-01' });
  await given.person(['teacher'], { fullName: 'Luis' });
  const load = (kind, lines) =>
    imported(director, kind, lines, { termId: term.id });
  const read = async reference => {
    const [{ section_id: id }] = await director.sql(
      'select * from section_references where reference = $1',
      [reference],
    );
    return director.api.offer.getSection({ params: { id } });
  };

  const header = 'section_id,course_code,section,capacity,teachers,room';
  expect(
    await load('sections', [
      header,
      ',OTHER,1,9,,',
      ',OA,1,9,Luis,',
      ',OA,2,9,,Attic',
      '7,OA,3,9,,',
      '7,OA,4,9,,',
    ]),
  ).toEqual([
    '2 course_code course_not_offerable',
    '3 teachers unknown_teacher',
    '4 room unknown_room',
    '6 section_id reference_taken',
  ]);
  const sections = [
    header,
    `71,OA,01,30,t01|${ana.email},Lab`,
    '72,OB,01,30,ana diaz,TBA',
  ];
  expect(await load('sections', sections)).toEqual([2, 0, 0]);
  expect(await load('sections', sections)).toEqual([0, 0, 2]);
  expect(
    await load('sections', [header, ',OA,01,30,Luis | Ana Díaz,']),
  ).toEqual([0, 0, 1]);

  const slots = [
    'section_id,weekday,start_min,end_min,room,date_to',
    '71,1,480,600,Lab,2031-06-01',
    '71,3,480,600,,',
    '72,1,540,660,Lab,2031-04-01',
  ];
  expect(await load('slots', slots)).toEqual([3, 0, 0]);
  expect(await load('slots', slots)).toEqual([0, 0, 3]);
  expect(await read('71')).toMatchObject({
    status: 'draft',
    teacherName: 'Luis',
    coTeachers: [{ id: ana.id }],
    obstacles: [{ code: 'room_clash' }, { code: 'teacher_clash' }],
  });

  const byGroup = 'Asignatura;Grupo;Día;Inicio;Fin;Hasta';
  expect(
    await load('slots', [
      byGroup,
      'OA;09;Lunes;8;9;',
      'OA;01;Lunes;9;8;',
      'OB;01;Lunes;8;9;2032-01-01',
    ]),
  ).toEqual([
    '2 Grupo unknown_section',
    '3 Fin slot_ends_before_start',
    '4 Hasta slot_outside_term',
  ]);
  expect(
    await load('slots', [byGroup, 'OA;01;martes, Jue;2:00 PM;16:00;']),
  ).toEqual([0, 1, 0]);
  expect(await read('71')).toMatchObject({
    obstacles: [],
    slots: [2, 4].map(weekday => ({
      weekday,
      startMin: 840,
      endMin: 960,
      roomName: 'Lab',
    })),
  });

  const stranger = (await given.program()).director;
  expect(await stranger.sql('select * from section_references')).toEqual([]);
  await expect(
    stranger.sql(`insert into section_references values ($1, $2, 'X')`, [
      (await read('71')).id,
      term.id,
    ]),
  ).rejects.toThrow('row-level security');
});

test('the template of scores holds the roster, and a blank leaves the old score', async () => {
  const { teacher, section, students, assessments, fill, read, closeGrading } =
    await givenClass(world);
  const target = { sectionId: section.id };
  const template = (format, person = teacher) =>
    person.api.imports
      .getImportTemplate({
        params: { kind: 'scores' },
        query: { ...target, format },
      })
      .then(({ base64 }) => Buffer.from(base64, 'base64'));
  const load = content => imported(teacher, 'scores', content, target);
  const [ana, beto] = students.map(({ record }) => record.studentCode);
  await fill([[4.5, 2]]);

  expect(String(await template('csv'))).toBe(
    `\ufeffStudent code,Full name,Midterm,Final\n${ana},Ana,4.5,2\n${beto},Beto,,\n`,
  );
  expect(await load(await template('xlsx'))).toEqual([0, 0, 2]);
  expect(await load(['code;Quiz', `${ana};3`])).toEqual(['no_score_columns']);
  const header = 'Código;MIDTERM (40%);final';
  expect(await load([header, `${ana};5,1;3.55`, 'X;1;1'])).toEqual([
    '2 MIDTERM (40%) score_out_of_range',
    '2 final score_too_precise',
    '3 Código not_on_roster',
  ]);
  expect(await load([header, `${ana};;3,5`, `${beto};0;`])).toEqual([1, 1, 0]);
  expect(
    (await read()).roster.map(({ scores }) =>
      assessments.map(({ id }) => scores[id]),
    ),
  ).toEqual([
    [4.5, 3.5],
    [0, undefined],
  ]);

  await world.owner
    .updateTable('studentRecords')
    .set({ studentCode: '0070' })
    .where('studentCode', '=', beto)
    .execute();
  expect(await load([header, '70;0;'])).toEqual([0, 0, 1]);

  const stranger = await world.given.person(['teacher']);
  expect(await outcomeOf(template('csv', stranger))).toBe('not_found');
  expect(await outcomeOf(startImport(stranger, 'scores', 'x', target))).toBe(
    'forbidden',
  );
  await closeGrading();
  expect(await outcomeOf(startImport(teacher, 'scores', 'x', target))).toBe(
    'grades_closed',
  );
});
