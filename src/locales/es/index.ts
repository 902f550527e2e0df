import { accounts } from './accounts';
import { admissions } from './admissions';
import { common } from './common';
import { enrollment } from './enrollment';
import { flows } from './flows';
import { grades } from './grades';
import { history } from './history';
import { home } from './home';
import { inbox } from './inbox';
import { offer } from './offer';
import { people } from './people';
import { plans } from './plans';
import { registry } from './registry';
import { schedule } from './schedule';
import { transcript } from './transcript';

export const es = {
  accounts,
  admissions,
  common,
  enrollment,
  flows,
  grades,
  history,
  home,
  inbox,
  offer,
  people,
  plans,
  registry,
  schedule,
  transcript,
};
