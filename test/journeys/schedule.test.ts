import { expect, test } from './support';

const slot = (weekday, from, to, dates = {}) => ({
  weekday,
  startMin: from * 60,
  endMin: to * 60,
  ...dates,
});

async function atCampusTime({ page }, time) {
  await page.clock.setFixedTime(new Date(`${time}-05:00`));
  await page.reload();
}

async function spreadFingers({ page }) {
  const input = await page.context().newCDPSession(page);
  const touch = (type, ...xs) =>
    input.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((x, id) => ({ id, x, y: 450 })),
    });
  await touch('touchStart', 150, 210);
  for (let reach = 35; reach <= 110; reach += 5) {
    await touch('touchMove', 180 - reach, 180 + reach);
  }
  await touch('touchEnd');
}

test('a student and a teacher find their classes', async ({ world, open }) => {
  const { given } = world;
  const plan = await given.plan(await given.program(), {
    ALG: { name: 'Algebra' },
    ETH: { name: 'Ethics' },
    THE: { name: 'Thesis' },
  });
  const term = await given.term({ start: '2021-02-01', end: '2021-06-04' });
  await given.term({ name: '2020-2', start: '2020-08-03', end: '2020-11-27' });
  const teacher = await given.person(['teacher'], { fullName: 'Luz Mejía' });
  const student = await given.student(plan, term);
  const sections = {
    ALG: {
      teacherId: teacher.id,
      roomId: (await given.room({ name: '19-204' })).id,
      slots: [slot(2, 10, 12), slot(4, 10, 12)],
    },
    ETH: { slots: [slot(6, 8, 11, { startDate: '2021-04-03' })] },
    THE: {},
  };

  // The phone is in Tokyo, and the campus in Bogotá.
  const phone = await open(student, undefined, {
    timezoneId: 'Asia/Tokyo',
    hasTouch: true,
  });
  const card = phone.card('My schedule');
  await card.sees('Nothing here yet');
  await card.tap('See the offer');
  await phone.sees('Enrollment');

  for (const [code, fields] of Object.entries(sections)) {
    const section = await given.section(plan.courses[code], term, fields);
    await given.enrollment(student, section);
  }
  await atCampusTime(phone, '2021-02-09T09:25');
  await card.sees('Next at 10:00');
  await card.sees('19-204 · 10:00–12:00');
  await card.tap(/Algebra/);

  const nowLine = phone.card('Tuesday').area.getByTestId('now');
  await expect(nowLine).toBeVisible();
  await phone.doesNotSee('Sun');
  await phone.card('Saturday').sees('Ethics');
  await phone.card('Only on some dates').sees('Not this week');
  await phone.card('No times yet').sees('Thesis');

  const algebra = 'Algebra, 19-204, Tue 10:00–12:00';
  const width = async () => (await phone.button(algebra).boundingBox()).width;
  const fitted = await width();
  await spreadFingers(phone);
  await expect.poll(width).toBeGreaterThan(fitted * 1.5);
  await phone.tap('Zoom out');
  await expect.poll(width).toBe(fitted);
  await phone.tap('Zoom in');
  await expect.poll(width).toBeGreaterThan(fitted * 1.5);

  await phone.chip('List');
  await phone.card('Tuesday').sees('Today');
  await phone.card('Thursday').tap(/Algebra/);
  await phone.dialog().sees('Luz Mejía');
  await phone.dialog().tap('My grades');
  await phone.sees('The teacher has not set the assessments yet.');

  await atCampusTime(phone, '2021-06-08T10:30');
  await card.tap(/No classes are left this term/);
  await phone.sees('This term ended on 4 Jun 2021');
  await expect(nowLine).toHaveCount(0);
  await phone.chip('2020-2');
  await phone.sees('Nothing here yet');

  const teachersPhone = await open(teacher, `/schedule?termId=${term.id}`);
  await teachersPhone.tap(algebra);
  await teachersPhone.dialog().tap('Grade book');
  await teachersPhone.sees(student.fullName);
});
