import { daysFromToday } from '../server';
import { change, enroll, givenOffer, seatsOf } from '../server/enrollment';
import { planOf, savePlan } from '../server/planner';
import { expect, test } from './support';

const at = (weekday, hour, fields = {}) => ({
  slots: [{ weekday, startMin: hour * 60, endMin: (hour + 2) * 60 }],
  ...fields,
});

async function swipeLeft(phone) {
  const { y } = await phone.card('Monday').area.boundingBox();
  const input = await phone.page.context().newCDPSession(phone.page);
  for (let x = 300; x >= 80; x -= 20) {
    await input.send('Input.dispatchTouchEvent', {
      type: { 300: 'touchStart', 80: 'touchEnd' }[x] ?? 'touchMove',
      touchPoints: [{ x, y: y + 80 }],
    });
  }
}

test('a student plans before enrollment, loses a seat on the day and takes the next best timetable', async ({
  world,
  open,
}) => {
  const { given } = world;
  const { student, plan, term, sections } = await givenOffer(
    world,
    {
      ALG: { name: 'Algebra' },
      ART: { name: 'Art', semester: 3 },
      LAB: { name: 'Laboratory', co: ['PHY'] },
      PHY: { name: 'Physics' },
      TOP: { name: 'Topology', pre: ['ALG'], semester: 2 },
    },
    {
      ALG: at(1, 8, { capacity: 1, groupLabel: 'A' }),
      LAB: at(1, 12),
      PHY: at(1, 10),
    },
  );
  const algebra = (...time) =>
    given.section(plan.courses.ALG, term, at(...time));
  await algebra(1, 16, { groupLabel: 'B' });
  await algebra(3, 8, { groupLabel: 'C' });
  const twin = await algebra(3, 8, { groupLabel: 'D' });
  await change(world, 'terms', term, { enrollOpen: false });
  await change(world, 'sections', sections.ART, { status: 'closed' });

  const phone = await open(student, '/enrollment', { hasTouch: true });
  await phone.tap('Plan my timetable');
  await phone.sees(`${term.name} · 9 credits`);
  await phone.tap('1 course not available');
  await phone.dialog().sees('Missing prerequisite: Algebra');
  await phone.dialog().button('Close').last().click();
  await phone.chip(/^Physics/);
  await phone.sees('Missing corequisite: Physics');
  await phone.chip(/^Physics/);

  await phone.tap('Block hours for work');
  await phone.chip('Mon');
  await phone.fill('Starts', '17');
  await phone.fill('Ends', '20');
  await phone.tap('See timetables');
  await phone.sees('Option 1 of 3');
  await phone.sees('1 day · no gaps');
  await swipeLeft(phone);
  await phone.sees('2 days · no gaps');
  await phone.tap('Next timetable');
  await phone.sees('1 day · 2 h of gaps');
  await phone.sees('1 h of class in your blocked hours');
  await phone.tap('Previous timetable');
  await phone.tap('Previous timetable');
  await expect(phone.button(/^Enroll in/)).toHaveCount(0);
  await phone.tap('Save');
  await phone.sees('Saved');
  expect((await planOf(student, term)).sectionIds).toContain(sections.ALG.id);

  await change(world, 'terms', term, { enrollOpen: true });
  const onTheDay = await open(student, '/planner');
  await onTheDay.tap(/^Your saved timetable/);
  await onTheDay.sees('Saved');
  await enroll(await given.student(plan, term), sections.ALG);
  await onTheDay.tap('Enroll in 3 courses');
  await onTheDay.sees(
    'Group A of Algebra has filled. Nothing was enrolled. This is the next best timetable.',
  );
  await onTheDay.card('Wednesday').sees('Algebra');
  expect(await seatsOf(student)).toEqual([]);

  await onTheDay.tap(/^Algebra, Wed/);
  await onTheDay.dialog().card('Group D').tap('Use this group');
  await onTheDay.tap('Enroll in 3 courses');
  await onTheDay.sees('My schedule');
  expect(await seatsOf(student)).toEqual([
    twin.id,
    sections.LAB.id,
    sections.PHY.id,
  ]);

  const next = await given.term({
    start: daysFromToday(100),
    end: daysFromToday(200),
  });
  await given.section(plan.courses.TOP, next, at(2, 8));
  const art = await given.section(plan.courses.ART, next, at(2, 10));
  const ahead = await open(student, `/planner?termId=${next.id}`);
  await ahead.sees('If you pass Algebra');
  await ahead.tap('See timetables');
  await ahead.sees(/^You can enroll in Topology once you pass/);
  await ahead.tap('Enroll in 1 course');
  await ahead.sees('My schedule');
  expect(await seatsOf(student)).toContain(art.id);
  expect((await planOf(student, next)).courseCodes).toEqual(['ART', 'TOP']);
});

test('the planner names the courses that collide, and says when it stops short', async ({
  world,
  open,
}) => {
  const { given } = world;
  const codes = [...'ABCDEFGHIJKL'];
  const { student, plan, term } = await givenOffer(
    world,
    Object.fromEntries(codes.map(code => [code, {}])),
    { A: at(1, 8), B: at(2, 8), C: at(1, 9), D: { capacity: 0 } },
  );
  await savePlan(student, term, codes.slice(0, 4));
  const crowded = await given.term();
  for (const course of Object.values(plan.courses)) {
    for (let hour = 0; hour < 22; hour += 2) {
      await given.section(course, crowded, at(1, hour));
    }
  }

  const phone = await open(student, `/planner?termId=${term.id}`);
  await phone.tap('See timetables');
  await phone.sees(/Leave one out:\s+A\s+C$/);
  await phone.tap('Change courses');
  await phone.chip(/^C Semester/);
  await phone.tap('See timetables');
  await phone.sees(/^D is left out. No seats left/);
  await phone.sees('Enroll in 2 courses');

  await phone.tap('Back');
  await phone.chip(/^B Semester/);
  await phone.chip(crowded.name);
  await phone.dialog().tap('Discard changes');
  await phone.sees(`${crowded.name} · 36 credits`);
  await phone.tap('See timetables');
  await phone.sees(/the search stopped before finding one/);
});
