import { expect, test } from './support';

const semester = (phone, number) =>
  phone.card(new RegExp(`^Semester ${number}\\b`));

async function startCourse(phone, name, code, credits) {
  await phone.fill('Name', name);
  await phone.fill('Code', code);
  await phone.fill('Credits', credits);
}

/** With a finger, from the course's handle. With no `target`, it only swipes upwards. */
async function drag(phone, course, target?) {
  const input = await phone.page.context().newCDPSession(phone.page);
  const touch = (type, ...touchPoints) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints });
  const row = phone.card(new RegExp(`^${course}$`)).area;
  await row.scrollIntoViewIfNeeded();
  const box = await row.boundingBox();
  const handle = { x: box.x + box.width - 14, y: box.y + box.height / 2 };

  await touch('touchStart', handle);
  for (const distance of [20, 40]) {
    await touch('touchMove', { ...handle, y: handle.y - distance });
  }
  await phone.sees('Drop it on a semester');
  if (target) {
    const cell = phone.page.getByLabel(`Move to semester ${target}`, {
      exact: true,
    });
    const { x, y } = await cell.boundingBox();
    await touch('touchMove', { x: x + 30, y: y + 30 });
    await expect(cell.locator('> *')).toHaveCSS(
      'border-color',
      'rgb(26, 35, 126)',
    );
  }
  await touch('touchEnd');
  await phone.doesNotSee('Drop it on a semester');
}

test('a director builds a plan from nothing, publishes it and tries a new version', async ({
  world,
  open,
}) => {
  const director = await world.given.person(['director']);
  const phone = await open(director);
  await phone.sees(/^You do not direct a program yet/);
  await world.given.program({ name: 'Physics', directorId: director.id });
  await phone.tap('Check again');
  await phone.tap('Start the study plan');

  await phone.tap('New course');
  await startCourse(phone, 'Algebra', 'mat-1', '12');
  await phone.chip('1');
  await phone.tap('Save');
  await phone.sees(/^Credits run from 1 to 10. The registrar can widen/);
  await phone.fill('Credits', '4');
  await phone.tap('Save');

  await phone.tap('Add to semester 1');
  await startCourse(phone, 'Calculus', 'MAT-2', '3');
  await phone.tap('Add a prerequisite');
  await phone.dialog().chip(/^Algebra/);
  await phone.tap('Save');
  await phone.sees('Algebra comes too late, in semester 1');
  await phone.tap(/^Calculus/);
  await phone.chip('2');
  await phone.tap('Save');
  await semester(phone, 2).sees('Prerequisites: Algebra');

  await phone.tap(/^Algebra/);
  await phone.tap('Add a corequisite');
  await phone.dialog().chip(/^Calculus/);
  await phone.tap('Save');
  await phone.sees(
    'Requisites cannot form a cycle: Algebra → Calculus → Algebra',
  );
  await phone.tap('Clear Calculus');
  await phone.tap('Save');

  await phone.chip('Electives');
  await phone.tap('New group');
  await phone.fill('Name', 'Humanities');
  await phone.fill('Credits needed', '2');
  await phone.tap('Save');
  await phone.tap('Publish');
  await phone.dialog().sees('This cannot be undone.');
  await phone.dialog().tap('Publish');
  await phone.dialog().sees(/^Humanities lacks credits/);
  await phone.dialog().tap('Not now');
  await phone.tap('Add an elective');
  await startCourse(phone, 'Ethics', 'HUM-1', '3');
  await phone.chip('2');
  await phone.fill('Minimum earned credits', '4');
  await phone.tap('Save');
  await phone.card('Humanities').sees('Needs 4 earned credits');

  await phone.tap('Publish');
  await phone.dialog().sees('9 credits to graduate');
  await phone.dialog().tap('Publish');
  await phone.sees('New students join this version');
  await expect(phone.button(/^Ethics/)).toHaveCount(0);
  await phone.tap('History');
  await phone.sees('Draft → Published');
  await phone.tap('Back');

  await phone.tap('New version');
  await phone.dialog().tap('Create the draft');
  await phone.tap(/^Algebra/);
  await phone.fill('Name', 'Unsaved');
  await phone.tap('Delete the course');
  await phone.dialog().sees(/stops being a requisite of: Calculus$/);
  await phone.dialog().tap('Delete');
  await phone.sees('Version 2 · 5 credits');
  await phone.tap('Delete the draft');
  await phone.dialog().tap('Delete');
  await phone
    .card('Physics, Study plan · Version 1')
    .sees('3 courses · 9 credits to graduate');
});

test('a course is dragged across a long plan, which the registrar can only read', async ({
  world,
  open,
}) => {
  const program = await world.given.program({ name: 'Medicine' });
  const outline = Object.fromEntries(
    Array.from({ length: 80 }, (_, index) => [
      `C${index}`,
      { name: `Course ${index}`, semester: Math.floor(index / 8) + 1 },
    ]),
  );
  const plan = await world.given.plan(program, outline, { status: 'draft' });
  const phone = await open(program.director, `/plans/${plan.id}`, {
    hasTouch: true,
  });

  await drag(phone, 'Course 11');
  await drag(phone, 'Course 12', 10);
  await phone.sees('Course 12 moved to semester 10');
  await semester(phone, 2).sees('21 credits');

  const desk = await open(await world.given.person(['registrar']));
  await desk.menu('Study plans');
  await desk.chip('Draft');
  await desk.tap(/^Medicine/);
  await desk.fill('Course name or code', 'c12');
  await semester(desk, 10).sees('Course 12');
  await semester(desk, 10).sees('27 credits');
  await expect(desk.button(/^(Course 12|Publish|Delete)/)).toHaveCount(0);
});
