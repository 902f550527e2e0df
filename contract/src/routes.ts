import { accountsRoutes } from './accounts/routes';
import { admissionsRoutes } from './admissions/routes';
import { callsRoutes } from './calls/routes';
import { calendarRoutes } from './calendar/routes';
import { certificatesRoutes } from './certificates/routes';
import { demandRoutes } from './demand/routes';
import { enrollmentRoutes } from './enrollment/routes';
import { evaluationsRoutes } from './evaluations/routes';
import { exportsRoutes } from './exports/routes';
import { flowsRoutes } from './flows/routes';
import { gradesRoutes } from './grades/routes';
import { graduatesRoutes } from './graduates/routes';
import { historyRoutes } from './history/routes';
import { importsRoutes } from './imports/routes';
import { inboxRoutes } from './inbox/routes';
import { legalRoutes } from './legal/routes';
import { offerRoutes } from './offer/routes';
import { peopleRoutes } from './people/routes';
import { plannerRoutes } from './planner/routes';
import { plansRoutes } from './plans/routes';
import { processesRoutes } from './processes/routes';
import { progressRoutes } from './progress/routes';
import { projectsRoutes } from './projects/routes';
import { registrationRoutes } from './registration/routes';
import { registryRoutes } from './registry/routes';
import { bindRoutes, type Calls, type Send } from './core';
import { remindersRoutes } from './reminders/routes';
import { reportsRoutes } from './reports/routes';
import { requestsRoutes } from './requests/routes';
import { scheduleRoutes } from './schedule/routes';
import { serviceRoutes } from './service/routes';
import { transcriptRoutes } from './transcript/routes';
import { workPlansRoutes } from './workPlans/routes';
import { waitlistsRoutes } from './waitlists/routes';

export const routes = {
  accounts: accountsRoutes,
  admissions: admissionsRoutes,
  calls: callsRoutes,
  calendar: calendarRoutes,
  certificates: certificatesRoutes,
  demand: demandRoutes,
  enrollment: enrollmentRoutes,
  evaluations: evaluationsRoutes,
  exports: exportsRoutes,
  flows: flowsRoutes,
  grades: gradesRoutes,
  graduates: graduatesRoutes,
  history: historyRoutes,
  imports: importsRoutes,
  inbox: inboxRoutes,
  legal: legalRoutes,
  offer: offerRoutes,
  people: peopleRoutes,
  planner: plannerRoutes,
  plans: plansRoutes,
  processes: processesRoutes,
  progress: progressRoutes,
  projects: projectsRoutes,
  registration: registrationRoutes,
  registry: registryRoutes,
  reminders: remindersRoutes,
  reports: reportsRoutes,
  requests: requestsRoutes,
  schedule: scheduleRoutes,
  service: serviceRoutes,
  transcript: transcriptRoutes,
  workPlans: workPlansRoutes,
  waitlists: waitlistsRoutes,
};

type Areas = typeof routes;

export type Api<Options = object> = {
  [Area in keyof Areas]: Calls<Areas[Area], Options>;
};

/** The whole API as typed functions over one way of sending. */
export function bindApi<Options = object>(send: Send<Options>): Api<Options> {
  const areas = Object.entries(routes).map(([name, area]) => [
    name,
    bindRoutes(area, send),
  ]);
  return Object.fromEntries(areas) as Api<Options>;
}
