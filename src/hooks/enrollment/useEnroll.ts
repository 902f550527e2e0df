import {
  describeReason,
  obstaclesOf,
  routes,
  type OfferedSection,
  type Reason,
} from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import { refusalIn } from '../../services/apiError';
import type { WriteState } from '../../types/loadable';
import { useLanguage } from '../useLanguage';
import { useWrite } from '../useWrite';

export type SeatRequest = 'enroll' | 'join' | 'leave';

interface Enrolling extends WriteState {
  ask(request: SeatRequest): void;
  /** What is known to be in the way before the tap. The server's refusal replaces it. */
  obstacles: string[];
  error: Error | null;
}

interface Tap {
  request: SeatRequest;
  on: OfferedSection;
}

export function useEnroll(
  section: OfferedSection,
  recordId?: string,
): Enrolling {
  const { t } = useTranslation();
  const language = useLanguage();
  const { mutate, variables, error, isPending } = useWrite(
    async ({ request, on: { id, courseName: course } }: Tap, call) => {
      if (request === 'enroll') {
        await call(routes.enrollment.enroll, {
          body: { sectionId: id, recordId },
        });
        return t('enrollment.enrolledIn', { course });
      }
      if (request === 'join') {
        await call(routes.waitlists.join, {
          params: { id },
          body: { recordId },
        });
        return t('waitlists.joined', { course });
      }
      await call(routes.waitlists.leave, { params: { id } });
      return t('waitlists.left');
    },
    { success: (message: string) => message },
  );
  const inWords = (reasons: Reason[]): string[] =>
    reasons.map(reason => describeReason(reason, language));

  // A failure stays until newer data contradicts it: the clash is gone, or the lost reply was a seat.
  const tapped = variables?.on;
  const refusal = refusalIn(error);
  const failureStands = refusal
    ? section === tapped ||
      inWords(refusal.reasons).join() === inWords(section.reasons).join()
    : !section.enrollment && !section.waitlistPlace === !tapped?.waitlistPlace;

  return {
    isPending,
    ask: request => mutate({ request, on: section }),
    error: failureStands ? error : null,
    obstacles: refusal && failureStands ? [] : inWords(obstaclesOf(section)),
  };
}
