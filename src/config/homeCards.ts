import { admissionsHomeCards } from '../components/admissions/homeCards';
import { callsHomeCards } from '../components/calls/homeCards';
import { enrollmentHomeCards } from '../components/enrollment/homeCards';
import { evaluationsHomeCards } from '../components/evaluations/homeCards';
import { flowsHomeCards } from '../components/flows/homeCards';
import { gradesHomeCards } from '../components/grades/homeCards';
import { graduatesHomeCards } from '../components/graduates/homeCards';
import { legalHomeCards } from '../components/legal/homeCards';
import { offerHomeCards } from '../components/offer/homeCards';
import { plansHomeCards } from '../components/plans/homeCards';
import { projectsHomeCards } from '../components/projects/homeCards';
import {
  holdHomeCards,
  registrationHomeCards,
} from '../components/registration/homeCards';
import { registryHomeCards } from '../components/registry/homeCards';
import { requestsHomeCards } from '../components/requests/homeCards';
import { scheduleHomeCards } from '../components/schedule/homeCards';
import { transcriptHomeCards } from '../components/transcript/homeCards';
import { workPlansHomeCards } from '../components/workPlans/homeCards';
import type { HomeCard } from '../types/screens';

/** In the order in which Home shows them. */
export const homeCards: HomeCard[] = [
  ...flowsHomeCards,
  ...admissionsHomeCards,
  ...registryHomeCards,
  ...holdHomeCards,
  ...scheduleHomeCards,
  ...graduatesHomeCards,
  ...transcriptHomeCards,
  ...enrollmentHomeCards,
  ...registrationHomeCards,
  ...evaluationsHomeCards,
  ...workPlansHomeCards,
  ...gradesHomeCards,
  ...callsHomeCards,
  ...requestsHomeCards,
  ...offerHomeCards,
  ...plansHomeCards,
  ...projectsHomeCards,
  ...legalHomeCards,
];
