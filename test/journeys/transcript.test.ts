import { readFile } from 'node:fs/promises';
import { expect, test } from './support';

/** Ana failed Calculus and then passed it, and has one released score in Physics. */
async function givenAna({ given }) {
  const program = await given.program({ name: 'Biology' });
  const plan = await given.plan(program, {
    A: { name: 'Calculus', credits: 4 },
    B: { name: 'Botany' },
    C: { name: 'Physics' },
  });
  const { A, B, C } = plan.courses;
  const past = (name, start, end) =>
    given.term({ name, start, end, enrollOpen: false, gradesOpen: false });
  const first = await past('2020-1', '2020-02-03', '2020-06-05');
  const second = await past('2020-2', '2020-08-03', '2020-11-27');
  const ana = await given.student(plan, first, { fullName: 'Ana Ruiz' });
  await given.result(ana, A, first, 2);
  await given.result(ana, B, first, 4);
  await given.result(ana, A, second, 3.5);

  const teacher = await given.person(['teacher']);
  const section = await given.section(C, await given.term(), {
    teacherId: teacher.id,
    slots: [{ weekday: 3, startMin: 480, endMin: 600 }],
  });
  const { id: enrollmentId } = await given.enrollment(ana, section);
  const { grades } = teacher.api;
  const { items } = await grades.setAssessments({
    params: { id: section.id },
    body: { items: [{ name: 'Midterm', weight: 40 }] },
  });
  const [{ id }] = items;
  await grades.saveScores({
    body: {
      sectionId: section.id,
      scores: [{ enrollmentId, assessmentId: id, score: 4 }],
    },
  });
  await grades.releaseAssessment({ params: { id }, body: { released: true } });
  return { ana, program };
}

/** As on a phone, the app itself still loads: only the network is gone. */
async function restartOffline({ page }) {
  await page.route('**/api/**', route => route.abort());
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false }),
  );
  await page.reload();
}

const storedOn = ({ page }) =>
  page.evaluate(() => JSON.stringify(localStorage));

test('after Home alone, schedule, grades and transcript open offline from a cold start', async ({
  world,
  open,
}) => {
  const phone = await open((await givenAna(world)).ana);
  const seesHome = async () => {
    await phone.card('My schedule').sees('Physics');
    await phone.card('My grades').sees('4.0');
    await phone.sees('3.09');
    await phone.sees('7 / 10');
  };
  const opensStored = async screen => {
    await phone.menu(screen);
    await phone.sees(/^Offline · last updated/);
  };
  await seesHome();
  await restartOffline(phone);
  await seesHome();

  await opensStored('My schedule');
  await phone.card('Wednesday').sees('Physics');

  await opensStored('My grades');
  await phone.card('Physics').sees('Provisional');
  await phone.sees('You need 2.3 in the remaining 60% to pass');

  await opensStored('Transcript');
  await phone.card('Term 2020-1').sees('Average 2.86');
  await phone.card('Term 2020-1').sees('Failed');
  await phone.card('Term 2020-2').sees('Transferred or earlier result');

  const shared = phone.page.waitForEvent('download');
  await phone.tap('Share as text');
  const text = await readFile(await (await shared).path(), 'utf8');
  expect(text).toContain('Student: Ana Ruiz');
  expect(text).toContain('- Calculus (A · 4 credits): 3.5 Passed');
});

test("staff read a student's transcript, and their phone does not keep it", async ({
  world,
  open,
}) => {
  const { ana, program } = await givenAna(world);
  const record = `/students/${ana.record.id}`;

  const registrar = await open(await world.given.person(['registrar']), record);
  await registrar.tap('Transcript');
  await registrar.sees('3.09');
  expect(await storedOn(registrar)).not.toContain('Ana Ruiz');

  const director = await open(program.director);
  await director.menu('Transcripts');
  await director.tap(/^Ana Ruiz/);
  await director.card('Ana Ruiz').sees('7 / 10');

  const outsider = await open(
    (await world.given.program()).director,
    `${record}/transcript`,
  );
  await outsider.sees('This record is not available');
});
