import { daysFromToday, sharedWorld } from '../../../test/server';
import { bytesOf } from '../../../test/server/exports';
import { givenClass } from '../../../test/server/givenClass';
import { givenFinalist } from '../../../test/server/graduates';
import { imported, runImport } from '../../../test/server/imports';

const world = sharedWorld();

/** In each format and language, the file imports back as that many unchanged rows. */
async function expectNoChange(person, exported, input, [kind, target], rows) {
  for (const [format, language] of [
    ['xlsx', 'es'],
    ['csv', 'es'],
    ['csv', 'en'],
  ]) {
    const file = await person.api.exports[exported]({
      ...input,
      query: { ...input.query, format },
      headers: { 'accept-language': language },
    });
    expect(await imported(person, kind, bytesOf(file), target)).toEqual([
      0,
      0,
      rows,
    ]);
  }
}

test('students and graduates import back, though two programs share a name', async () => {
  const { given } = world;
  const { program, plan, term, registrar, confer } = await givenFinalist(world);
  await given.program({ name: program.name });
  await confer({ employer: '=Acme, "Norte"', phone: '+57 300 123 4567' });
  await given.record(await given.person(['student']), plan, term, {
    studentCode: '00731',
    status: 'on_leave',
  });

  const input = { query: { programId: program.id } };
  await expectNoChange(registrar, 'students', input, ['student-records'], 2);
  await expectNoChange(registrar, 'graduates', input, ['graduates'], 1);
});

test('sections and their slots import back, in whatever state', async () => {
  const { given } = world;
  const { program, plan, term, teacher } = await givenClass(world);
  const { director } = program;
  const [hall, lab] = [
    await given.room(),
    await given.room({ name: '-1 Lab' }),
  ];
  const draft = body =>
    director.api.offer.createSection({
      body: {
        courseId: plan.courses.A.id,
        termId: term.id,
        capacity: 20,
        ...body,
      },
    });
  const coTeacher = await given.person(['teacher'], { fullName: 'Mora, Inés' });
  await draft({
    groupLabel: '02',
    teacherId: teacher.id,
    coTeacherIds: [coTeacher.id],
    roomId: hall.id,
    slots: [
      { weekday: 1, startMin: 480, endMin: 600 },
      {
        weekday: 7,
        startMin: 1320,
        endMin: 1440,
        roomId: lab.id,
        startDate: daysFromToday(1),
        endDate: daysFromToday(30),
      },
    ],
  });
  const params = {
    id: (
      await draft({
        teacherId: coTeacher.id,
        slots: [{ weekday: 2, startMin: 0, endMin: 60 }],
      })
    ).id,
  };
  await director.api.offer.publishSection({ params });
  await director.api.offer.cancelSection({ params, body: { reason: 'Empty' } });

  const query = { termId: term.id };
  const input = { params: { id: program.id }, query };
  await expectNoChange(director, 'sections', input, ['sections', query], 3);
  await expectNoChange(director, 'slots', input, ['slots', query], 3);
});

test('a grade sheet imports back with its blanks, and so does an edit of it', async () => {
  const { teacher, section, fill, read, assessments } = await givenClass(
    world,
    {
      weights: { '=Quiz': 40, 'Nota final': 60 },
    },
  );
  await fill([[3.3, 0], [4.5]]);
  const params = { id: section.id };
  const target = { sectionId: section.id };
  await expectNoChange(teacher, 'scores', { params }, ['scores', target], 2);

  const file = await teacher.api.exports.scores({
    params,
    query: { format: 'csv' },
  });
  await runImport(
    teacher,
    'scores',
    String(bytesOf(file)).replace('3.3,0', '3.4,1'),
    target,
  );
  const [{ scores }] = (await read()).roster;
  expect(assessments.map(({ id }) => scores[id])).toEqual([3.4, 1]);
});
