import { accounts } from './accounts';
import { admissions } from './admissions';
import { calls } from './calls';
import { calendar } from './calendar';
import { certificates } from './certificates';
import { common } from './common';
import { demand } from './demand';
import { enrollment } from './enrollment';
import { evaluations } from './evaluations';
import { exportTexts } from './exports';
import { flows } from './flows';
import { grades } from './grades';
import { graduates } from './graduates';
import { history } from './history';
import { home } from './home';
import { imports } from './imports';
import { inbox } from './inbox';
import { legal } from './legal';
import { offer } from './offer';
import { people } from './people';
import { planner } from './planner';
import { plans } from './plans';
import { progress } from './progress';
import { processes } from './processes';
import { projects } from './projects';
import { registration } from './registration';
import { registry } from './registry';
import { reminders } from './reminders';
import { reports } from './reports';
import { requests } from './requests';
import { schedule } from './schedule';
import { transcript } from './transcript';
import { workPlans } from './workPlans';
import { waitlists } from './waitlists';

export const en = {
  accounts,
  admissions,
  calls,
  calendar,
  certificates,
  common,
  demand,
  enrollment,
  evaluations,
  exports: exportTexts,
  flows,
  grades,
  graduates,
  history,
  home,
  imports,
  inbox,
  legal,
  offer,
  people,
  planner,
  plans,
  progress,
  processes,
  projects,
  registration,
  registry,
  reminders,
  reports,
  requests,
  schedule,
  transcript,
  workPlans,
  waitlists,
};
