import {
  openPool,
  ownerLogin,
  queryBuilder,
} from '../../server/src/platform/database/connections';
import type { Settings } from '../../server/src/platform/settings';
import { runTerms, type University } from './academicYears';
import { addAdmissions } from './admissions';
import { addCalendar } from './calendar';
import { addCampus } from './campus';
import { addCertificates } from './certificates';
import { addRegistrar, startDemo, type Demo, type Installation } from './demo';
import { addGraduates } from './graduates';
import { addProgress } from './progress';
import { addTimetablePlans } from './planner';
import { addImports } from './imports';
import { addProjects } from './projects';
import { addLegalCases } from './legal';
import { addCalls } from './calls';
import { addEvaluations } from './evaluations';
import { addRegistrationRules } from './registration';
import { showReports } from './reports';
import { addWaitlist } from './waitlists';
import { addRequests } from './requests';
import { addWorkInProgress } from './workInProgress';
import { addWorkPlans } from './workPlans';

async function withOwner<Result>(
  settings: Settings,
  apiUrl: string,
  load: (installation: Installation) => Promise<Result>,
): Promise<Result> {
  const db = queryBuilder(
    openPool({ ...ownerLogin(settings), max: 2 }, console.error),
  );
  return load({ db, settings, apiUrl }).finally(() => db.destroy());
}

export function loadRegistrarOnly(
  settings: Settings,
  apiUrl: string,
): Promise<unknown> {
  return withOwner(settings, apiUrl, addRegistrar);
}

/** Each adds its area's records to the university, in this order. */
const AREAS: ((demo: Demo, university: University) => Promise<void>)[] = [
  addWorkInProgress,
  addAdmissions,
  addTimetablePlans,
  addImports,
  addProjects,
  addLegalCases,
  addProgress,
  addRequests,
  addWorkPlans,
  addCalls,
  addEvaluations,
  addWaitlist,
  addRegistrationRules,
  addGraduates,
  addCertificates,
  addCalendar,
  showReports,
];

export function loadDemo(settings: Settings, apiUrl: string): Promise<Demo> {
  return withOwner(settings, apiUrl, async installation => {
    const demo = await startDemo(installation);
    const university = await runTerms(demo, await addCampus(demo));
    for (const addArea of AREAS) {
      await addArea(demo, university);
    }
    await Promise.all(
      Object.values(demo.logins).map(({ api }) =>
        api.accounts.updateMe({ body: { mailNotices: true } }),
      ),
    );
    return demo;
  });
}
