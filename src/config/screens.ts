import type { MenuItem } from '../hooks/useShell';
import { accountsScreens } from '../screens/accounts/table';
import { admissionsScreens } from '../screens/admissions/table';
import { callsScreens } from '../screens/calls/table';
import { calendarScreens } from '../screens/calendar/table';
import { certificatesScreens } from '../screens/certificates/table';
import { demandScreens } from '../screens/demand/table';
import { enrollmentScreens } from '../screens/enrollment/table';
import { evaluationsScreens } from '../screens/evaluations/table';
import { flowsScreens } from '../screens/flows/table';
import { gradesScreens } from '../screens/grades/table';
import { graduatesScreens } from '../screens/graduates/table';
import { historyScreens } from '../screens/history/table';
import { homeScreens } from '../screens/home/table';
import { importsScreens } from '../screens/imports/table';
import { inboxScreens } from '../screens/inbox/table';
import { legalScreens } from '../screens/legal/table';
import { offerScreens } from '../screens/offer/table';
import { peopleScreens } from '../screens/people/table';
import { plannerScreens } from '../screens/planner/table';
import { plansScreens } from '../screens/plans/table';
import { progressScreens } from '../screens/progress/table';
import { processesScreens } from '../screens/processes/table';
import { projectsScreens } from '../screens/projects/table';
import { registrationScreens } from '../screens/registration/table';
import { registryScreens } from '../screens/registry/table';
import { reportsScreens } from '../screens/reports/table';
import { requestsScreens } from '../screens/requests/table';
import { scheduleScreens } from '../screens/schedule/table';
import { transcriptScreens } from '../screens/transcript/table';
import { workPlansScreens } from '../screens/workPlans/table';
import type { ScreenName } from '../types/screens';

/** Every screen, in the menu's order. The stack, menu, guard and links derive from it. */
export const screenTable = {
  ...homeScreens,
  ...scheduleScreens,
  ...calendarScreens,
  ...flowsScreens,
  ...requestsScreens,
  ...peopleScreens,
  ...registryScreens,
  ...enrollmentScreens,
  ...plannerScreens,
  ...plansScreens,
  ...offerScreens,
  ...demandScreens,
  ...admissionsScreens,
  ...transcriptScreens,
  ...gradesScreens,
  ...progressScreens,
  ...workPlansScreens,
  ...callsScreens,
  ...evaluationsScreens,
  ...reportsScreens,
  ...registrationScreens,
  ...graduatesScreens,
  ...certificatesScreens,
  ...processesScreens,
  ...historyScreens,
  ...projectsScreens,
  ...legalScreens,
  ...importsScreens,
  ...inboxScreens,
  ...accountsScreens,
};

export const screenEntries: MenuItem[] = Object.entries(screenTable).map(
  ([name, entry]) => ({ ...entry, name: name as ScreenName }),
);
