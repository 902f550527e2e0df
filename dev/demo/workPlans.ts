import { cycle } from '../seededRandom';
import type { University } from './academicYears';
import type { Demo } from './demo';

/** By teacher, the test teacher first. The second is the director, whose plan goes to the registrar. */
const OUTCOMES = [
  'returned',
  'submitted',
  'submitted',
  'approved',
  'approved',
  'submitted',
];

const WITHOUT_HOME = 2;
const FULL_TIME = 40;

export async function addWorkPlans(
  demo: Demo,
  { systems, teachers, liveTerm }: University,
): Promise<void> {
  const termId = liveTerm.id;
  const reviews = systems.director.api.workPlans;

  for (const { id } of teachers.slice(0, -WITHOUT_HOME)) {
    await demo.logins.registrar.api.workPlans.setHomeProgram({
      params: { id },
      body: { programId: systems.id },
    });
  }

  for (const [turn, outcome] of OUTCOMES.entries()) {
    const { workPlans } = cycle(teachers, turn).api;
    const researchH = cycle([10, 6, 12], turn);
    const extensionH = cycle([4, 2], turn);
    const adminH = cycle([2, 8, 4], turn);
    const teachingH = FULL_TIME - researchH - extensionH - adminH;
    const { id } = await workPlans.createWorkPlan({
      body: { termId, teachingH, researchH, extensionH, adminH },
    });
    const params = { id };
    await workPlans.submitWorkPlan({ params, body: {} });
    if (outcome === 'approved') {
      await reviews.approveWorkPlan({ params, body: {} });
    } else if (outcome === 'returned') {
      await reviews.returnWorkPlan({
        params,
        body: { comment: 'Faltan las dos horas del comité de currículo.' },
      });
    } else {
      demo.show(['WorkPlan'], params);
    }
  }
  demo.show(['EditWorkPlan'], { termId });
}
