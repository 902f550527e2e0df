import type { routes } from '@aulario/contract';
import { accountsHandlers } from './accounts/handlers';
import { admissionsHandlers } from './admissions/handlers';
import { callsHandlers } from './calls/handlers';
import { calendarHandlers } from './calendar/handlers';
import { certificatesHandlers } from './certificates/handlers';
import { demandHandlers } from './demand/handlers';
import { enrollmentHandlers } from './enrollment/handlers';
import { evaluationsHandlers } from './evaluations/handlers';
import { exportsHandlers } from './exports/handlers';
import { flowsHandlers } from './flows/handlers';
import { gradesHandlers } from './grades/handlers';
import { graduatesHandlers } from './graduates/handlers';
import { historyHandlers } from './history/handlers';
import { importsHandlers } from './imports/handlers';
import { inboxHandlers } from './inbox/handlers';
import { legalHandlers } from './legal/handlers';
import { offerHandlers } from './offer/handlers';
import { peopleHandlers } from './people/handlers';
import { plannerHandlers } from './planner/handlers';
import { plansHandlers } from './plans/handlers';
import { processesHandlers } from './processes/handlers';
import { progressHandlers } from './progress/handlers';
import { projectsHandlers } from './projects/handlers';
import { registrationHandlers } from './registration/handlers';
import { registryHandlers } from './registry/handlers';
import { remindersHandlers } from './reminders/handlers';
import { reportsHandlers } from './reports/handlers';
import { requestsHandlers } from './requests/handlers';
import { scheduleHandlers } from './schedule/handlers';
import { serviceHandlers } from './service/handlers';
import { transcriptHandlers } from './transcript/handlers';
import { workPlansHandlers } from './workPlans/handlers';
import { waitlistsHandlers } from './waitlists/handlers';
import type { Handlers } from './platform/http/handler';

type Areas = typeof routes;

export const handlers: { [Area in keyof Areas]: Handlers<Areas[Area]> } = {
  accounts: accountsHandlers,
  admissions: admissionsHandlers,
  calls: callsHandlers,
  calendar: calendarHandlers,
  certificates: certificatesHandlers,
  demand: demandHandlers,
  enrollment: enrollmentHandlers,
  evaluations: evaluationsHandlers,
  exports: exportsHandlers,
  flows: flowsHandlers,
  grades: gradesHandlers,
  graduates: graduatesHandlers,
  history: historyHandlers,
  imports: importsHandlers,
  inbox: inboxHandlers,
  legal: legalHandlers,
  offer: offerHandlers,
  people: peopleHandlers,
  planner: plannerHandlers,
  plans: plansHandlers,
  processes: processesHandlers,
  progress: progressHandlers,
  projects: projectsHandlers,
  registration: registrationHandlers,
  registry: registryHandlers,
  reminders: remindersHandlers,
  reports: reportsHandlers,
  requests: requestsHandlers,
  schedule: scheduleHandlers,
  service: serviceHandlers,
  transcript: transcriptHandlers,
  workPlans: workPlansHandlers,
  waitlists: waitlistsHandlers,
};
